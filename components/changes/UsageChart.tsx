import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCleanupsSince } from '@/hooks/useGrowth';
import { usePalette } from '@/hooks/usePalette';
import { useScanHistory } from '@/hooks/useScan';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatDateTime } from '@/locales/format';
import { isRightToLeft } from '@/locales/i18n';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { sumOf } from '@/services/platform/sums';
import { KEPT_SNAPSHOTS } from '@/services/storage/scan/scanHistory';
import { isUsable } from '@/services/storage/scan/snapshots';
import { space } from '@/theme/layout';

const HEIGHT = 88;
const MARGIN = 12;
/** The scale spans at least this much of the volume, so that a small change looks small. */
const LEAST_SPAN = 0.02;

function Chart({ scans }: { scans: ScanSnapshot[] }): ReactElement {
  const t = useWords();
  const { green, blue } = usePalette().tones;
  const [width, setWidth] = useState(0);
  const cleanups = useCleanupsSince(scans[0].startedAt);
  const latest = scans[scans.length - 1];
  const readings = scans.map(scan => ({ at: scan.startedAt, used: scan.measuredUsedBytes }));
  const cleanedAt = cleanups[cleanups.length - 1]?.createdAt;
  if (cleanedAt > latest.startedAt) readings.push({ at: cleanedAt, used: latest.usedBytes });

  const ends = [readings[0], readings[readings.length - 1]];
  const [least, most] = [Math.min, Math.max].map(pick => pick(...readings.map(({ used }) => used)));
  const span = Math.max(most - least, latest.totalBytes * LEAST_SPAN, 1);
  const xOf = (time: number): number =>
    MARGIN + ((time - ends[0].at) / Math.max(1, ends[1].at - ends[0].at)) * (width - 2 * MARGIN);
  const points = readings.map(({ at, used }) => [
    xOf(at),
    HEIGHT / 2 - ((used - (least + most) / 2) / span) * (HEIGHT - 2 * MARGIN),
  ]);
  const markers = cleanups.map(({ createdAt }) => `M${xOf(createdAt)} ${HEIGHT}V8l-5-7h10l-5 7`);

  return (
    <Card>
      <Text variant="strong">{t('changes.chart.title')}</Text>
      <View
        accessible
        role="img"
        aria-label={t('changes.chart.summary', {
          first: formatBytes(ends[0].used),
          last: formatBytes(ends[1].used),
        })}
        style={[styles.plot, isRightToLeft() && styles.mirrored]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          <Path d={markers.join('')} fill={blue.solid} stroke={blue.solid} />
          <Polyline points={points.join(' ')} fill="none" stroke={green.solid} strokeWidth={2} />
          {points.map(([x, y], position) => (
            <Circle key={position} cx={x} cy={y} r={3.5} fill={green.ink} />
          ))}
        </Svg>
      </View>
      <View style={styles.ends}>
        {ends.map(({ at, used }, position) => (
          <Text key={position} variant="caption" align={position === 0 ? 'start' : 'end'}>
            {`${formatBytes(used)}\n${formatDateTime(at)}`}
          </Text>
        ))}
      </View>
      {cleanups.length > 0 && (
        <View style={styles.key}>
          <Icon name="caret-down" color={blue.solid} size={16} />
          <Text variant="chip">
            {t('changes.chart.cleanups', {
              count: cleanups.length,
              size: formatBytes(sumOf(cleanups, job => job.freedBytes)),
            })}
          </Text>
        </View>
      )}
      <Text variant="caption">{t('changes.chart.kept', { count: KEPT_SNAPSHOTS })}</Text>
    </Card>
  );
}

/** Used space at each scan, spaced by time, with a mark at each cleanup. */
export function UsageChart(): ReactElement | null {
  const scans = useScanHistory()
    .filter(isUsable)
    .sort((a, b) => a.startedAt - b.startedAt);
  return scans.length > 1 ? <Chart scans={scans} /> : null;
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  mirrored: { transform: [{ scaleX: -1 }] },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.small },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
