import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { NotScannedScreen } from '@/components/notScanned/NotScannedScreen';
import { useWords } from '@/hooks/useWords';

export default function NotScannedRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('category.notScanned')}>
      <NotScannedScreen />
    </RequireAccess>
  );
}
