import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { FolderScreen } from '@/components/folders/FolderScreen';
import { pathOfFolderParam } from '@/hooks/useFolderTrail';
import { useWords } from '@/hooks/useWords';

export default function FolderRoute(): ReactElement {
  const t = useWords();
  const { at } = useLocalSearchParams();
  return (
    <RequireAccess title={t('files.folder')}>
      <FolderScreen path={pathOfFolderParam(at)} />
    </RequireAccess>
  );
}
