import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { TOOL_LOOKS } from '@/components/looks';
import { ShredderScreen } from '@/components/shred/ShredderScreen';

export default function ShredderRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_LOOKS.shredder.title}>
      <ShredderScreen />
    </RequireAccess>
  );
}
