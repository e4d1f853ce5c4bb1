import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { canBeRestored } from '@/services/operations/plan/trashed';
import { selectionOf } from '@/services/operations/selection/givenFiles';
import {
  isNarrowed,
  lookOf,
  queryOf,
  subjectOf,
  type ListChoices,
  type ListScope,
  type Look,
} from '@/services/operations/selection/listChoices';
import type { ListStore } from '@/services/operations/selection/listStore';
import type { TickedList } from '@/services/operations/selection/listTicks';
import { onceStill, type Item, type Tick } from '@/services/operations/selection/selection';
import { filterInSteps, type Steps } from '@/services/platform/steps/steps';
import { dayOf, type AgeRange, type Period } from '@/services/storage/query/age';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { FileList } from '@/services/storage/query/fileList';
import { datedWithin, narrow, type Matches } from '@/services/storage/query/matches';
import { NO_NARROWING, type Narrowing } from '@/services/storage/query/narrowing';
import type { FileEntry, Total } from '@/types/storage';

import { services } from './appServices';
import { identityKeyOf, useIndexQuery } from './useIndexQuery';
import { openReview, restore } from './useReview';
import { useVolume } from './useVolume';

export interface ListView extends Narrowing, Look {
  /** The list's own filter with the choices added. */
  filter: FileFilter;
  isNarrowed: boolean;
  change(choices: ListChoices): void;
  /** Opens the system's calendar. */
  pickDate(side: keyof AgeRange): void;
  clearFilters(): void;
}

export interface FileSelection {
  ticked: TickedList | null;
  tickOf(row: Item): Tick;
  toggle(row: Item): void;
  setPeriod(period: Period, isTicked: boolean): void;
  selectAll(): void;
  clear(): void;
  dismissNote(): void;
  undoFilter(): void;
  /** Opens the Review sheet on this file or, without one, on all that is ticked. */
  review(file?: FileEntry): void;
  /** Opens the Review sheet on Move. */
  move(): void;
  restore(file?: FileEntry): void;
}

export interface List {
  store: ListStore;
  revealed: FileEntry | null;
  view: ListView;
  list: FileList | undefined;
  /** The rows are still those of earlier choices. */
  isBehind: boolean;
  selection: FileSelection;
  showMore(): void;
}

const FILES_PER_STEP = 1000;

async function restoreTicked(store: ListStore): Promise<void> {
  const { result } = await onceStill(store, services.device, function* () {
    const plan = yield* store.plan();
    return { ...plan, files: yield* filterInSteps(plan.files, FILES_PER_STEP, canBeRestored) };
  });
  restore(result.files, result.subject);
}

export function useList(scope: ListScope): List {
  const store = useVolume().lists.open(scope);
  useEffect(() => store.watch(), [store]);
  const { choices, ticked, revealed, isBehind, error } = useStore(store.state);
  const { mutate: pickDate } = useMutation({
    async mutationFn(side: keyof AgeRange) {
      const day = await services.device.pickDate();
      if (day !== null) store.choose({ [side]: dayOf(day) });
    },
  });
  if (error) throw error;
  const seen = ticked?.list;

  return {
    store,
    revealed,
    list: seen,
    isBehind,
    showMore: () => store.showMore(),
    view: {
      ...choices,
      ...lookOf(scope, choices),
      filter: queryOf(scope, choices).filter,
      isNarrowed: isNarrowed(choices),
      change: change => store.choose(change),
      pickDate,
      clearFilters: () => store.choose(NO_NARROWING),
    },
    selection: {
      ticked,
      tickOf: row => store.tickOf(row),
      toggle: row => store.dispatch({ type: 'toggled', item: row }),
      setPeriod: (period, isTicked) =>
        seen && store.dispatch({ type: 'period', seen, period, isTicked }),
      selectAll: () => seen && store.dispatch({ type: 'all', seen }),
      clear: () => store.dispatch({ type: 'cleared' }),
      dismissNote: () => store.dispatch({ type: 'noteDismissed' }),
      undoFilter: () => store.undoFilter(),
      review: file =>
        openReview(
          file
            ? selectionOf([file], {
                index: seen?.matches.index ?? null,
                subject: subjectOf(scope),
                onUnticked: files => store.set(files, false),
              })
            : store
        ),
      move: () => openReview(store, { action: 'move' }),
      restore: file => (file ? restore([file], subjectOf(scope)) : void restoreTicked(store)),
    },
  };
}

/** How much of a month can be ticked, and how much of that is. */
export function usePeriod(
  { ticked }: FileSelection,
  period: Period
): (Total & { tick: Tick }) | undefined {
  const { from } = period;
  const partOf = (files: Matches): Steps<Matches> =>
    narrow(files, datedWithin(files.index, period));
  const { data: total } = useIndexQuery(
    ['period', identityKeyOf(ticked?.list), from],
    ticked && (() => partOf(ticked.list.removable))
  );
  const { data: chosen } = useIndexQuery(
    ['ticked', identityKeyOf(ticked?.files), from],
    ticked && (() => partOf(ticked.files))
  );
  if (!total) return undefined;
  const { bytes, fileCount } = total;
  return {
    bytes,
    fileCount,
    tick: Boolean(chosen?.fileCount) && (chosen?.fileCount === fileCount || 'mixed'),
  };
}
