import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';

import { Text } from './Text';

/** A strip of big figures. */
export function Figures({
  figures,
}: {
  figures: [label: string, value: string, tone?: Tone][];
}): ReactElement {
  const t = useWords();
  const { border, tones } = usePalette();
  const { isCramped } = useTextRoom();
  return (
    <View style={!isCramped && styles.strip}>
      {figures.map(([label, value, tone], position) => (
        <View
          key={position}
          accessible
          role="group"
          aria-label={t('common.figure', { label, value })}
          style={
            isCramped
              ? styles.line
              : [styles.cell, position > 0 && { borderStartWidth: 1, borderColor: border }]
          }
        >
          <Text variant="heading" color={tone && tones[tone].ink}>
            {value}
          </Text>
          <Text variant="caption" color={tone && tones[tone].ink}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingVertical: space.tight },
  line: { paddingVertical: space.tight },
});
