import type { ReactElement } from 'react';

import { Legend } from '@/components/ui/Legend';
import { usePalette } from '@/hooks/usePalette';
import { formatBytes } from '@/locales/format';
import { SIZE_BANDS } from '@/services/tools/heatmap/heatmapLevel';

export function HeatLegend(): ReactElement {
  const { heat } = usePalette();
  const labelOf = (band: number): string =>
    band === 0 ? `Under ${formatBytes(SIZE_BANDS[1])}` : `${formatBytes(SIZE_BANDS[band])}+`;
  return <Legend entries={heat.map(({ fill }, band) => ({ label: labelOf(band), color: fill }))} />;
}
