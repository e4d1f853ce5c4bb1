import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { EmptyFoldersScreen } from '@/components/emptyFolders/EmptyFoldersScreen';
import { TOOL_LOOKS } from '@/components/looks';

export default function EmptyFoldersRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_LOOKS['empty-folders'].title}>
      <EmptyFoldersScreen />
    </RequireAccess>
  );
}
