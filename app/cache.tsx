import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { CacheScreen } from '@/components/cache/CacheScreen';
import { TOOL_ICONS } from '@/components/icons';

export default function CacheRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_ICONS.cache.title}>
      <CacheScreen />
    </RequireAccess>
  );
}
