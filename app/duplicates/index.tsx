import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { DuplicatesScreen } from '@/components/duplicates/DuplicatesScreen';
import { TOOL_ICONS } from '@/components/icons';

export default function DuplicatesRoute(): ReactElement {
  return (
    <RequireAccess title={TOOL_ICONS.duplicates.title}>
      <DuplicatesScreen />
    </RequireAccess>
  );
}
