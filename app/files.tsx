import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { FileListScreen } from '@/components/files/FileListScreen';
import { useWords } from '@/hooks/useWords';

export default function FilesRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('files.allFiles')}>
      <FileListScreen
        isSearching
        title={t('files.allFiles')}
        filter={{}}
        whenEmpty={{ title: t('files.emptyTitle'), body: t('files.emptyStorage') }}
      />
    </RequireAccess>
  );
}
