import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { FolderScreen } from '@/components/folders/FolderScreen';
import { pathOfFolderParam } from '@/hooks/useFolderTrail';

export default function FolderRoute(): ReactElement {
  const { at } = useLocalSearchParams();
  return (
    <RequireAccess title="Folder">
      <FolderScreen path={pathOfFolderParam(at)} />
    </RequireAccess>
  );
}
