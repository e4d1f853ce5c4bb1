import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { SavedListScreen } from '@/components/savedLists/SavedListScreen';
import { useWords } from '@/hooks/useWords';

export default function SavedListRoute(): ReactElement {
  const t = useWords();
  const { id } = useLocalSearchParams();
  return (
    <RequireAccess title={t('savedLists.title')}>
      <SavedListScreen id={id} />
    </RequireAccess>
  );
}
