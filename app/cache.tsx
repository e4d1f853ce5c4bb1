import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { CacheScreen } from '@/components/cache/CacheScreen';
import { useWords } from '@/hooks/useWords';

export default function CacheRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('shell.tools.cache')}>
      <CacheScreen />
    </RequireAccess>
  );
}
