import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { HeatmapScreen } from '@/components/heatmap/HeatmapScreen';
import { TOOL_ICONS } from '@/components/icons';

export default function HeatmapRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_ICONS.heatmap.title}>
      <HeatmapScreen />
    </RequireAccess>
  );
}
