import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { EmptyFoldersScreen } from '@/components/emptyFolders/EmptyFoldersScreen';
import { useWords } from '@/hooks/useWords';

export default function EmptyFoldersRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('shell.tools.emptyFolders')}>
      <EmptyFoldersScreen />
    </RequireAccess>
  );
}
