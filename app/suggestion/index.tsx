import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { SuggestionsScreen } from '@/components/suggestions/SuggestionsScreen';
import { useWords } from '@/hooks/useWords';

export default function SuggestionsRoute(): ReactElement {
  const t = useWords();
  return (
    <RequireAccess title={t('suggestions.title')}>
      <SuggestionsScreen />
    </RequireAccess>
  );
}
