import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOCKED_ICON, TOOL_ICONS } from '@/components/icons';
import { Section } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/hooks/useAccess';
import { usePalette } from '@/hooks/usePalette';
import { useTextRoom } from '@/hooks/useTextRoom';
import { corners, space } from '@/theme/layout';

export function ToolTiles(): ReactElement {
  const { card, tones } = usePalette();
  const { isGranted } = useAccess();
  const { isCramped } = useTextRoom();
  return (
    <Section label="Tools">
      <View style={styles.grid}>
        {Object.entries(TOOL_ICONS).map(([route, { title, ...icon }]) => (
          <Tappable
            key={route}
            label={isGranted ? title : `${title}, locked, Grant access`}
            onPress={() => router.push(`/${route}`)}
            style={[styles.tile, { backgroundColor: card, flexBasis: isCramped ? '100%' : '30%' }]}
          >
            <IconSquare {...(isGranted ? icon : LOCKED_ICON)} />
            <Text variant="strong" align="center">
              {title}
            </Text>
            {!isGranted && (
              <Text variant="badge" color={tones.green.ink} align="center">
                Grant access
              </Text>
            )}
          </Tappable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.snug,
    paddingVertical: space.medium,
    paddingHorizontal: space.tight,
    borderRadius: corners.card,
  },
});
