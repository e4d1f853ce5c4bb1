import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { SuggestionsScreen, WORTH_A_LOOK } from '@/components/suggestions/SuggestionsScreen';

export default function SuggestionsRoute(): ReactElement {
  return (
    <RequireAccess title={WORTH_A_LOOK}>
      <SuggestionsScreen />
    </RequireAccess>
  );
}
