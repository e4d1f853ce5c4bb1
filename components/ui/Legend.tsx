import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/layout';

import { Text } from './Text';

/** Names each colour of a bar or a map. */
export function Legend({ entries }: { entries: { label: string; color: string }[] }): ReactElement {
  const { border } = usePalette();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color }, position) => (
        <View key={position} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color, borderColor: border }]} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.tight, maxWidth: '100%' },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth },
});
