import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { TOOL_ICONS } from '@/components/icons';
import { ShredderScreen } from '@/components/shred/ShredderScreen';

export default function ShredderRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_ICONS.shredder.title}>
      <ShredderScreen />
    </RequireAccess>
  );
}
