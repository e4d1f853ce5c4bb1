import type { ReactElement, ReactNode } from 'react';

import { LOCKED_ICON } from '@/components/icons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';
import { useWords } from '@/hooks/useWords';

import { AccessHelp } from './AccessHelp';

export function LockedState({ title, body }: { title: string; body: string }): ReactElement {
  const t = useWords();
  const { status, request } = useAccess();
  return (
    <>
      <EmptyState icon={LOCKED_ICON} title={title} body={body}>
        <Button title={t('access.grant')} onPress={request} />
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
  const t = useWords();
  if (useAccess().isGranted) return children;
  return (
    <Screen title={title}>
      <LockedState title={t('access.lockedTitle')} body={t('access.lockedBody')} />
    </Screen>
  );
}
