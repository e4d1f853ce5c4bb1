import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { LIST_ICONS } from '@/components/icons';
import { SuggestionScreen } from '@/components/suggestions/SuggestionScreen';
import { SUGGESTIONS } from '@/types/storage';

export default function SuggestionRoute(): ReactElement {
  const { id, from } = useLocalSearchParams();
  const suggestion = SUGGESTIONS.find(known => known === id);
  if (!suggestion) return <Redirect href="/" />;
  return (
    <RequireAccess title={LIST_ICONS[suggestion].title}>
      <SuggestionScreen suggestion={suggestion} fromCamera={from === 'camera'} />
    </RequireAccess>
  );
}
