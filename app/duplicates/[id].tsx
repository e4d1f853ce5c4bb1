import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { DuplicateGroupScreen } from '@/components/duplicates/DuplicateGroupScreen';
import { TOOL_LOOKS } from '@/components/looks';

export default function DuplicateGroupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccess title={TOOL_LOOKS.duplicates.title}>
      <DuplicateGroupScreen groupId={id} />
    </RequireAccess>
  );
}
