import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { DuplicateGroupScreen } from '@/components/duplicates/DuplicateGroupScreen';
import { useWords } from '@/hooks/useWords';

export default function DuplicateGroupRoute(): ReactElement {
  const t = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccess title={t('shell.tools.duplicates')}>
      <DuplicateGroupScreen groupId={id} />
    </RequireAccess>
  );
}
