import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { HeatmapScreen } from '@/components/heatmap/HeatmapScreen';
import { TOOL_LOOKS } from '@/components/looks';

export default function HeatmapRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_LOOKS.heatmap.title}>
      <HeatmapScreen />
    </RequireAccess>
  );
}
