import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { ShredderScreen } from '@/components/shred/ShredderScreen';
import { TOOL_LOOKS } from '@/components/looks';

export default function ShredderRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_LOOKS.shredder.title}>
      <ShredderScreen />
    </RequireAccess>
  );
}
