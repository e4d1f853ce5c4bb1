import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { SuggestionScreen } from '@/components/suggestions/SuggestionScreen';
import { useWords } from '@/hooks/useWords';
import { ALL_SUGGESTIONS } from '@/types/storage';

export default function SuggestionRoute(): ReactElement {
  const t = useWords();
  const { id, from } = useLocalSearchParams();
  const suggestion = ALL_SUGGESTIONS.find(known => known === id);
  if (!suggestion) return <Redirect href="/" />;
  return (
    <RequireAccess title={t(`suggestions.lists.${suggestion}.title`)}>
      <SuggestionScreen suggestion={suggestion} fromCamera={from === 'camera'} />
    </RequireAccess>
  );
}
