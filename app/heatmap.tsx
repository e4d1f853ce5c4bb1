import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { HeatmapScreen } from '@/components/heatmap/HeatmapScreen';
import { useWords } from '@/hooks/useWords';

export default function HeatmapRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('shell.tools.heatmap')}>
      <HeatmapScreen />
    </RequireAccess>
  );
}
