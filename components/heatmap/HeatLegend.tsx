import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { formatBytes } from '@/services/format/format';
import { SIZE_BANDS } from '@/services/heatmap/heatmapLevel';
import { space } from '@/theme/layout';

export function HeatLegend(): ReactElement {
  const { heat } = usePalette();
  return (
    <View style={styles.legend}>
      {SIZE_BANDS.map((bound, band) => (
        <View key={bound} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: heat[band].fill }]} />
          <Text variant="caption">
            {band === 0 ? `Under ${formatBytes(SIZE_BANDS[1])}` : `${formatBytes(bound)}+`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium, rowGap: space.tight },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
