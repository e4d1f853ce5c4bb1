import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { EmptyFoldersScreen } from '@/components/emptyFolders/EmptyFoldersScreen';
import { TOOL_ICONS } from '@/components/icons';

export default function EmptyFoldersRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_ICONS['empty-folders'].title}>
      <EmptyFoldersScreen />
    </RequireAccess>
  );
}
