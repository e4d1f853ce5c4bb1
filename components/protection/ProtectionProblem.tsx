import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useProtection } from '@/hooks/useProtection';
import { useWords } from '@/hooks/useWords';

import { LostFolders } from './LostFolders';
import { ShredInProtectedFolder } from './ShredInProtectedFolder';

/** Shows wherever a folder is protected, and wherever a removal is confirmed. */
export function ProtectionProblem(): ReactElement {
  const t = useWords();
  const { problem, readAgain, startAgain } = useProtection();
  return (
    <>
      <Banner kind="error" message={problem && t(`protection.problems.${problem}`)} />
      {problem === 'unreadable' && (
        <ButtonRow>
          <Button grow kind="soft" title={t('protection.readAgain')} onPress={readAgain} />
          <Button grow kind="softDanger" title={t('protection.startAgain')} onPress={startAgain} />
        </ButtonRow>
      )}
      <ShredInProtectedFolder />
      <LostFolders />
    </>
  );
}
