import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { corners, space } from '@/theme/layout';

const TABS = [
  { name: 'index', icon: 'pie-chart' },
  { name: 'history', icon: 'time' },
  { name: 'settings', icon: 'settings' },
] as const;

const BAR_HEIGHT = 64;

export function AppTabs(): ReactElement {
  const t = useWords();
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
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`shell.tabs.${name}`),
            tabBarAccessibilityLabel: t(`shell.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={inkOf(focused)} size={24} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text variant="badge" color={inkOf(focused)} maxFontSizeMultiplier={1.4}>
                {t(`shell.tabs.${name}`)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
