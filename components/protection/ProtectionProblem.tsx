import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useProtection } from '@/hooks/useProtection';

import { LostFolders } from './LostFolders';

const MESSAGES = {
  unsaved:
    'Your list of protected folders could not be saved. The last change holds only until the app closes.',
  unreadable:
    'Your list of protected folders could not be read. Nothing can be removed until it is read, or you start a new list.',
};

/** Shows wherever a folder is protected, and wherever a removal is confirmed. */
export function ProtectionProblem(): ReactElement {
  const { problem, readAgain, startAgain } = useProtection();
  return (
    <>
      <Banner kind="error" message={problem && MESSAGES[problem]} />
      {problem === 'unreadable' && (
        <ButtonRow>
          <Button grow kind="soft" title="Read it again" onPress={readAgain} />
          <Button grow kind="softDanger" title="Start a new list" onPress={startAgain} />
        </ButtonRow>
      )}
      <LostFolders />
    </>
  );
}
