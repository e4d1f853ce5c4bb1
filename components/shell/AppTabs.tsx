import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { corners, space } from '@/theme/layout';

const TABS = [
  { name: 'index', title: 'Storage', icon: 'pie-chart' },
  { name: 'history', title: 'History', icon: 'time' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

const BAR_HEIGHT = 64;

export function AppTabs(): ReactElement {
  const { card, background, muted, tones } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const inkOf = (focused: boolean): string => (focused ? tones.green.ink : muted);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: background },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: space.hair,
          backgroundColor: card,
          borderTopWidth: 0,
          borderTopLeftRadius: corners.sheet,
          borderTopRightRadius: corners.sheet,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={inkOf(focused)} size={24} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text variant="badge" color={inkOf(focused)} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
