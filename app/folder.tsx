import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { FolderScreen } from '@/components/folders/FolderScreen';
import { pathOfFolderParam } from '@/hooks/useFolderTrail';
import { SORTS } from '@/services/storage/query/firstRows';

export default function FolderRoute(): ReactElement {
  const { at, sort } = useLocalSearchParams();
  return (
    <RequireAccess title="Folder">
      <FolderScreen
        path={pathOfFolderParam(at)}
        sort={SORTS.find(known => known === sort) ?? 'largest'}
      />
    </RequireAccess>
  );
}
