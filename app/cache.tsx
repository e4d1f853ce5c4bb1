import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { CacheScreen } from '@/components/cache/CacheScreen';
import { TOOL_LOOKS } from '@/components/looks';

export default function CacheRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_LOOKS.cache.title}>
      <CacheScreen />
    </RequireAccess>
  );
}
