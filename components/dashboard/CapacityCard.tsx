import type { ReactElement } from 'react';

import { LIST_ICONS } from '@/components/icons';
import { Bar, type Segment } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useBreakdown, type ShownBreakdown } from '@/hooks/useBreakdown';
import { usePalette } from '@/hooks/usePalette';
import { useVolume } from '@/hooks/useVolume';
import { formatBytes, formatChange } from '@/services/format/format';
import { NOTABLE_CHANGE_BYTES } from '@/services/growth/findGrowth';
import { sumOf } from '@/services/sums';
import type { Palette } from '@/theme/colors';
import { CATEGORIES } from '@/types/storage';

/** The segments always add up to the used share, even when a scan found more than is used. */
function segmentsOf(
  breakdown: ShownBreakdown | null,
  usedShare: number,
  palette: Palette
): Segment[] {
  const wholeBytes = breakdown ? sumOf(breakdown.rows, row => row.bytes) : 0;
  if (!breakdown || wholeBytes === 0) return [{ share: usedShare, color: palette.unscanned }];
  const shareOf = (bytes: number): number => (bytes / wholeBytes) * usedShare;
  return [
    ...CATEGORIES.map(category => ({
      share: shareOf(breakdown.totals[category].bytes),
      color: palette.tones[LIST_ICONS[category].tone].solid,
    })),
    { share: shareOf(breakdown.unscannedBytes), color: palette.unscanned },
  ];
}

export function CapacityCard(): ReactElement {
  const palette = usePalette();
  const { volume } = useVolume();
  const breakdown = useBreakdown();
  const { usedBytes, freeBytes, totalBytes } = volume.capacity;
  const sinceScan = breakdown ? usedBytes - breakdown.usedBytes : 0;

  return (
    <Card>
      <Figures
        figures={[
          ['Used', formatBytes(usedBytes)],
          ['Free', formatBytes(freeBytes)],
          ['Total', formatBytes(totalBytes)],
        ]}
      />
      <Bar height={16} segments={segmentsOf(breakdown, usedBytes / totalBytes, palette)} />
      {Math.abs(sinceScan) >= NOTABLE_CHANGE_BYTES && (
        <Text variant="caption" color={palette.text}>
          {formatChange(sinceScan)} used since this scan
        </Text>
      )}
      <Text variant="caption">
        {volume.isPrimary
          ? 'The total is below the size on the box because Android keeps a part for itself.'
          : 'The total is below the size on the box because formatting takes a part.'}
      </Text>
    </Card>
  );
}
