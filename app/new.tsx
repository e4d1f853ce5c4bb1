import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { NewFilesScreen } from '@/components/changes/NewFilesScreen';
import { pathOfFolderParam } from '@/hooks/useFolderTrail';
import { useWords } from '@/hooks/useWords';

export default function NewFilesRoute(): ReactElement {
  const t = useWords();
  const { at } = useLocalSearchParams();
  return (
    <RequireAccess title={t('changes.newFiles')}>
      <NewFilesScreen path={pathOfFolderParam(at)} />
    </RequireAccess>
  );
}
