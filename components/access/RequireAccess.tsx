import type { ReactElement, ReactNode } from 'react';

import { LOCKED_ICON } from '@/components/icons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';

import { AccessHelp } from './AccessHelp';

export function LockedState({ title, body }: { title: string; body: string }): ReactElement {
  const { status, request } = useAccess();
  return (
    <>
      <EmptyState icon={LOCKED_ICON} title={title} body={body}>
        <Button title="Grant access" onPress={request} />
      </EmptyState>
      <AccessHelp status={status} />
    </>
  );
}

/** Without access the children are never mounted, so not even a deep link starts a read. */
export function RequireAccess({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  if (useAccess().isGranted) return children;
  return (
    <Screen title={title}>
      <LockedState
        title="Locked"
        body="This needs access to your storage. Nothing is read until you grant it."
      />
    </Screen>
  );
}
