import { useReducer, useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { isShred, useHistory, type HistoryEntry } from '@/hooks/useHistory';
import { countOf, formatCount } from '@/locales/format';
import { KEPT_JOBS } from '@/services/platform/records/collection';
import { flagsDamage } from '@/services/tools/shred/shredHistory';

import { HistoryRow } from './HistoryRow';

const VIEWS = [
  { value: 'shreds', title: 'Shreds' },
  { value: 'cleanups', title: 'Cleanups' },
] as const;
const WHEN_EMPTY = {
  shreds: {
    title: 'No shred jobs yet',
    body: 'Files that you destroy with the Shredder are listed here.',
  },
  cleanups: {
    title: 'No cleanups yet',
    body: 'Each removal that you confirm is listed here, with its result.',
  },
};

const isFlagged = (entry: HistoryEntry): boolean => isShred(entry) && flagsDamage(entry);

export function HistoryScreen(): ReactElement {
  const [view, setView] = useState<keyof typeof WHEN_EMPTY>('shreds');
  // A new key closes a row that was swiped open and then not deleted.
  const [rowsKey, closeRows] = useReducer((key: number) => key + 1, 0);
  const { remove, error, ...history } = useHistory(closeRows);
  const [inQuestion, setInQuestion] = useState<HistoryEntry[] | null>(null);
  const entries: HistoryEntry[] = history[view];

  const request = (doomed: HistoryEntry[]): void =>
    doomed.some(isFlagged) ? setInQuestion(doomed) : remove(doomed);
  function answer(doomed: HistoryEntry[]): void {
    setInQuestion(null);
    closeRows();
    remove(doomed);
  }

  const question = inQuestion && (
    <>
      <Banner
        kind="error"
        message={`History is the only record of ${countOf(inQuestion.filter(isFlagged).length, 'partly overwritten file')} still on this phone. Delete that record?`}
      />
      <ButtonRow>
        <Button grow kind="soft" title="Cancel" onPress={() => answer([])} />
        <Button grow kind="danger" title="Delete anyway" onPress={() => answer(inQuestion)} />
      </ButtonRow>
    </>
  );

  return (
    <ListScreen
      isTab
      title="History"
      eyebrow="Kept only on this phone"
      action={
        entries.length > 0 && (
          <Button kind="softDanger" title="Clear history" onPress={() => request(entries)} />
        )
      }
      footer={question ?? (error && <Banner kind="error" message={error} />)}
      items={entries}
      keyOf={entry => entry.id}
      renderRow={entry => (
        <HistoryRow
          key={`${entry.id}/${rowsKey}`}
          entry={entry}
          onDelete={() => request([entry])}
        />
      )}
      below={
        entries.length > 0 && (
          <Footnote>
            Swipe an entry to delete it. The last {formatCount(KEPT_JOBS)} are kept.
          </Footnote>
        )
      }
    >
      <Choice label="Kind of job" options={VIEWS} value={view} onChange={setView} />
      {entries.length === 0 && (
        <EmptyState icon={{ icon: 'time-outline', tone: 'green' }} {...WHEN_EMPTY[view]} />
      )}
    </ListScreen>
  );
}
