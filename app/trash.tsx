import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { TrashScreen } from '@/components/trash/TrashScreen';
import { useWords } from '@/hooks/useWords';

export default function TrashRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('trash.title')}>
      <TrashScreen />
    </RequireAccess>
  );
}
