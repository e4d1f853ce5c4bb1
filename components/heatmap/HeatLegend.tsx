import type { ReactElement } from 'react';

import { Legend } from '@/components/ui/Legend';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { SIZE_BANDS } from '@/services/tools/heatmap/heatmapLevel';

export function HeatLegend(): ReactElement {
  const t = useWords();
  const { heat } = usePalette();
  const labelOf = (band: number): string =>
    band === 0
      ? t('heatmap.under', { size: formatBytes(SIZE_BANDS[1]) })
      : t('heatmap.from', { size: formatBytes(SIZE_BANDS[band]) });
  return <Legend entries={heat.map(({ fill }, band) => ({ label: labelOf(band), color: fill }))} />;
}
