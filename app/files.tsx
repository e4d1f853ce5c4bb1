import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { FileListScreen } from '@/components/files/FileListScreen';

const TITLE = 'All files';

export default function FilesRoute(): ReactElement {
  return (
    <RequireAccess title={TITLE}>
      <FileListScreen
        isSearching
        title={TITLE}
        filter={{}}
        whenEmpty={{ title: 'No files here', body: 'There is nothing to list on this storage.' }}
      />
    </RequireAccess>
  );
}
