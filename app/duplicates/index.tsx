import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { DuplicatesScreen } from '@/components/duplicates/DuplicatesScreen';
import { TOOL_LOOKS } from '@/components/looks';

export default function DuplicatesRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_LOOKS.duplicates.title}>
      <DuplicatesScreen />
    </RequireAccess>
  );
}
