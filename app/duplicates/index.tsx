import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { DuplicatesScreen } from '@/components/duplicates/DuplicatesScreen';
import { useWords } from '@/hooks/useWords';

export default function DuplicatesRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('shell.tools.duplicates')}>
      <DuplicatesScreen />
    </RequireAccess>
  );
}
