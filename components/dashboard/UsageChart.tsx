import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatDateTime } from '@/locales/format';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { KEPT_SNAPSHOTS } from '@/services/storage/scan/scanHistory';
import { space } from '@/theme/layout';

const HEIGHT = 72;
const MARGIN = 6;
/** The scale spans at least this much of the volume, so that a small change looks small. */
const LEAST_SPAN = 0.02;

/** Used space at each scan, spaced by time. */
export function UsageChart({ scans }: { scans: ScanSnapshot[] }): ReactElement {
  const t = useWords();
  const history = [...scans].sort((a, b) => a.startedAt - b.startedAt);
  const { green } = usePalette().tones;
  const [width, setWidth] = useState(0);
  const ends = [history[0], history[history.length - 1]];
  const used = history.map(({ measuredUsedBytes }) => measuredUsedBytes);
  const middle = (Math.min(...used) + Math.max(...used)) / 2;
  const span = Math.max(Math.max(...used) - Math.min(...used), ends[1].totalBytes * LEAST_SPAN, 1);
  const duration = Math.max(1, ends[1].startedAt - ends[0].startedAt);
  const points = used.map((bytes, position) => [
    MARGIN + ((history[position].startedAt - ends[0].startedAt) / duration) * (width - 2 * MARGIN),
    HEIGHT / 2 - ((bytes - middle) / span) * (HEIGHT - 2 * MARGIN),
  ]);

  return (
    <Card>
      <Text variant="strong">{t('dashboard.chart.title')}</Text>
      <View
        accessible
        role="img"
        aria-label={t('dashboard.chart.summary', {
          first: formatBytes(ends[0].measuredUsedBytes),
          last: formatBytes(ends[1].measuredUsedBytes),
          count: used.length,
        })}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          <Polyline points={points.join(' ')} fill="none" stroke={green.solid} strokeWidth={2} />
          {points.map(([x, y], position) => (
            <Circle key={position} cx={x} cy={y} r={3.5} fill={green.ink} />
          ))}
        </Svg>
      </View>
      <View style={styles.ends}>
        {ends.map(({ id, measuredUsedBytes, startedAt }, position) => (
          <Text key={id} variant="caption" align={position === 0 ? 'left' : 'right'}>
            {`${formatBytes(measuredUsedBytes)}\n${formatDateTime(startedAt)}`}
          </Text>
        ))}
      </View>
      <Text variant="caption">{t('dashboard.chart.kept', { count: KEPT_SNAPSHOTS })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.small },
});
