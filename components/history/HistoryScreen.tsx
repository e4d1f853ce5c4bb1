import { useReducer, useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { isShred, useHistory, useHistoryView, type HistoryEntry } from '@/hooks/useHistory';
import { useWords } from '@/hooks/useWords';
import { KEPT_JOBS } from '@/services/platform/records/collection';

import { countFilesLostWith } from './damagedFiles';
import { HistoryRow } from './HistoryRow';

const VIEWS = ['shreds', 'cleanups'] as const;

export function HistoryScreen(): ReactElement {
  const t = useWords();
  const [view, setView] = useHistoryView();
  // A new key closes a row that was swiped open and then not deleted.
  const [rowsKey, closeRows] = useReducer((key: number) => key + 1, 0);
  const { remove, error, ...history } = useHistory(closeRows);
  const [inQuestion, setInQuestion] = useState<HistoryEntry[] | null>(null);
  const entries: HistoryEntry[] = history[view];

  const lostCountOf = (doomed: HistoryEntry[]): number =>
    countFilesLostWith(doomed.filter(isShred), history.shreds);
  function request(doomed: HistoryEntry[]): void {
    // Otherwise the other view would take its place once that has the latest entry.
    setView(view);
    if (lostCountOf(doomed) > 0) setInQuestion(doomed);
    else remove(doomed);
  }
  function answer(doomed: HistoryEntry[]): void {
    setInQuestion(null);
    closeRows();
    remove(doomed);
  }

  const question = inQuestion && (
    <>
      <Banner kind="error" message={t('history.onlyRecord', { count: lostCountOf(inQuestion) })} />
      <ButtonRow>
        <Button grow kind="soft" title={t('common.cancel')} onPress={() => answer([])} />
        <Button
          grow
          kind="danger"
          title={t('history.deleteAnyway')}
          onPress={() => answer(inQuestion)}
        />
      </ButtonRow>
    </>
  );

  return (
    <ListScreen
      isTab
      title={t('shell.tabs.history')}
      eyebrow={t('history.eyebrow')}
      action={
        entries.length > 0 && (
          <Button kind="softDanger" title={t('history.clear')} onPress={() => request(entries)} />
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
        entries.length > 0 && <Footnote>{t('history.swipeHint', { count: KEPT_JOBS })}</Footnote>
      }
    >
      <Choice
        label={t('history.kind')}
        options={VIEWS.map(value => ({ value, title: t(`history.views.${value}.title`) }))}
        value={view}
        onChange={setView}
      />
      {entries.length === 0 && (
        <EmptyState
          icon={{ icon: 'time-outline', tone: 'green' }}
          title={t(`history.views.${view}.emptyTitle`)}
          body={t(`history.views.${view}.emptyBody`)}
        />
      )}
    </ListScreen>
  );
}
