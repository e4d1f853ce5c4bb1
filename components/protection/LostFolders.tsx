import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useHasSettled } from '@/hooks/useHasSettled';
import { useProtection } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import { quoteName } from '@/locales/format';
import type { ProtectedFolder } from '@/services/platform/records/schemas';

interface QuestionProps {
  folder: ProtectedFolder;
  where: string;
  lostCount: number;
}

function Question({ folder, where, lostCount }: QuestionProps): ReactElement {
  const { acceptLost, unprotect } = useProtection();
  const hasSettled = useHasSettled(`${folder.volumeId}/${folder.path}`);
  const name = quoteName(folder.path);
  const problem =
    lostCount > 1
      ? `${lostCount} protected folders cannot be found. The first is ${name} on ${where}.`
      : `The protected folder ${name} cannot be found on ${where}.`;
  return (
    <>
      <Banner
        kind="error"
        message={`${problem} If you moved it, protect it again where it is now.`}
      />
      <ButtonRow>
        <Button
          grow
          kind="soft"
          title="Keep protection"
          disabled={!hasSettled}
          onPress={() => acceptLost(folder)}
        />
        <Button
          grow
          kind="softDanger"
          title="End protection"
          disabled={!hasSettled}
          onPress={() => unprotect(folder)}
        />
      </ButtonRow>
    </>
  );
}

/** Asks about one folder at a time, so that several cannot fill the screen. */
export function LostFolders(): ReactElement | null {
  const { protections } = useProtection();
  const questions = useVolume().mounted.flatMap(({ id, label }) =>
    protections
      .filter(({ volumeId, lost }) => volumeId === id && lost === 'unanswered')
      .map(folder => ({ folder, where: label }))
  );
  return questions.length > 0 ? <Question {...questions[0]} lostCount={questions.length} /> : null;
}
