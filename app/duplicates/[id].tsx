import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { DuplicateGroupScreen } from '@/components/duplicates/DuplicateGroupScreen';
import { TOOL_ICONS } from '@/components/icons';

export default function DuplicateGroupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccess title={TOOL_ICONS.duplicates.title}>
      <DuplicateGroupScreen groupId={id} />
    </RequireAccess>
  );
}
