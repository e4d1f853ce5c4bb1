import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useHasSettled } from '@/hooks/useHasSettled';
import { useProtection } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { quoteName } from '@/locales/format';
import { joinSentences, volumeNameOf } from '@/locales/phrases';
import type { ProtectedFolder } from '@/services/platform/records/schemas';

interface QuestionProps {
  folder: ProtectedFolder;
  where: string;
  lostCount: number;
}

function Question({ folder, where, lostCount }: QuestionProps): ReactElement {
  const t = useWords();
  const { acceptLost, unprotect } = useProtection();
  const hasSettled = useHasSettled(`${folder.volumeId}/${folder.path}`);
  const name = quoteName(folder.path);
  const problem =
    lostCount > 1
      ? t('protection.severalLost', { count: lostCount, name, volume: where })
      : t('protection.lost', { name, volume: where });
  return (
    <>
      <Banner kind="error" message={joinSentences([problem, t('protection.ifMoved')])} />
      <ButtonRow>
        <Button
          grow
          kind="soft"
          title={t('protection.keep')}
          disabled={!hasSettled}
          onPress={() => acceptLost(folder)}
        />
        <Button
          grow
          kind="softDanger"
          title={t('protection.end')}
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
  const questions = useVolume().mounted.flatMap(volume =>
    protections
      .filter(({ volumeId, lost }) => volumeId === volume.id && lost === 'unanswered')
      .map(folder => ({ folder, where: volumeNameOf(volume) }))
  );
  return questions.length > 0 ? <Question {...questions[0]} lostCount={questions.length} /> : null;
}
