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
import { useWords } from '@/hooks/useWords';
import { corners, space } from '@/theme/layout';

const TOOLS = [
  { tool: 'duplicates', route: '/duplicates' },
  { tool: 'heatmap', route: '/heatmap' },
  { tool: 'emptyFolders', route: '/empty-folders' },
  { tool: 'cache', route: '/cache' },
  { tool: 'shredder', route: '/shredder' },
] as const;

export function ToolTiles(): ReactElement {
  const t = useWords();
  const { card, tones } = usePalette();
  const { isGranted } = useAccess();
  const { isCramped } = useTextRoom();
  return (
    <Section label={t('dashboard.tools')}>
      <View style={styles.grid}>
        {TOOLS.map(({ tool, route }) => (
          <Tappable
            key={tool}
            label={
              isGranted
                ? t(`shell.tools.${tool}`)
                : t('dashboard.lockedTool', { tool: t(`shell.tools.${tool}`) })
            }
            onPress={() => router.push(route)}
            style={[styles.tile, { backgroundColor: card, flexBasis: isCramped ? '100%' : '30%' }]}
          >
            <IconSquare {...(isGranted ? TOOL_ICONS[tool] : LOCKED_ICON)} />
            <Text variant="strong" align="center">
              {t(`shell.tools.${tool}`)}
            </Text>
            {!isGranted && (
              <Text variant="badge" color={tones.green.ink} align="center">
                {t('access.grant')}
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
