import { useMutation } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import {
  isNarrowed,
  NO_NARROWING,
  queryOf,
  type ListChoices,
  type ListScope,
} from '@/services/operations/selection/listChoices';
import { ListStore } from '@/services/operations/selection/listStore';
import type { Period, TickedList } from '@/services/operations/selection/listTicks';
import { selectionOfOne } from '@/services/operations/selection/oneFile';
import type { Item, Tick } from '@/services/operations/selection/selection';
import { dayOf, type AgeRange } from '@/services/storage/query/age';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { FileList } from '@/services/storage/query/fileList';
import type { Sort } from '@/services/storage/query/firstRows';
import { modifiedBetween, narrow } from '@/services/storage/query/matches';
import type { FileEntry, Total } from '@/types/storage';

import { services } from './appServices';
import { identityKeyOf, useIndexQuery } from './useIndexQuery';
import { openReview } from './useReview';
import { useVolume } from './useVolume';

export interface ListView extends ListChoices {
  /** The list's own filter with the choices added. */
  filter: FileFilter;
  isNarrowed: boolean;
  change(choices: Partial<ListChoices>): void;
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
  /** Opens the Review sheet on this file or, without one, on all that is ticked. */
  review(file?: FileEntry): void;
}

export interface List {
  view: ListView;
  list: FileList | undefined;
  /** The rows are still those of earlier choices. */
  isBehind: boolean;
  selection: FileSelection;
  showMore(): void;
}

function useListStore(scope: ListScope, firstSort: Sort | undefined): ListStore {
  const { shown } = useVolume();
  const [firstScope] = useState(scope);
  const store = useMemo(
    () => new ListStore(services, shown, firstScope, firstSort),
    [shown, firstScope, firstSort]
  );
  // The caller makes its scope anew each time that it draws.
  const scopeText = JSON.stringify(scope);
  useLayoutEffect(() => store.setScope(JSON.parse(scopeText) as ListScope), [store, scopeText]);
  useEffect(() => store.watch(), [store]);
  return store;
}

export function useList(scope: ListScope, firstSort?: Sort): List {
  const store = useListStore(scope, firstSort);
  const { choices, ticked, isBehind, error } = useStore(store.state);
  const { mutate: pickDate } = useMutation({
    async mutationFn(side: keyof AgeRange) {
      const day = await services.device.pickDate();
      if (day !== null) store.choose({ [side]: dayOf(day) });
    },
  });
  if (error) throw error;
  const seen = ticked?.list;

  return {
    list: seen,
    isBehind,
    showMore: () => store.showMore(),
    view: {
      ...choices,
      filter: queryOf(scope, choices).filter,
      isNarrowed: isNarrowed(choices),
      change: change => store.choose(change),
      pickDate,
      clearFilters: () => store.choose(NO_NARROWING),
    },
    selection: {
      ticked,
      tickOf: row => store.tickOf(row),
      toggle: row => store.set([row], store.tickOf(row) !== true),
      setPeriod: (period, isTicked) =>
        seen && store.dispatch({ type: 'period', seen, period, isTicked }),
      selectAll: () => seen && store.dispatch({ type: 'all', seen }),
      clear: () => store.dispatch({ type: 'cleared' }),
      dismissNote: () => store.dispatch({ type: 'noteDismissed' }),
      review: file => openReview(file ? selectionOfOne(file, store) : store),
    },
  };
}

/** How much of a month can be ticked, and how much of that is. */
export function usePeriod(
  { ticked }: FileSelection,
  { from, before }: Period
): (Total & { tick: Tick }) | undefined {
  const isInPeriod = modifiedBetween(from, before);
  const { data: total } = useIndexQuery(
    ['period', identityKeyOf(ticked?.list), from],
    ticked && (() => narrow(ticked.list.removable, isInPeriod))
  );
  const { data: chosen } = useIndexQuery(
    ['ticked', identityKeyOf(ticked?.files), from],
    ticked && (() => narrow(ticked.files, isInPeriod))
  );
  if (!total) return undefined;
  const { bytes, fileCount } = total;
  return {
    bytes,
    fileCount,
    tick: Boolean(chosen?.fileCount) && (chosen?.fileCount === fileCount || 'mixed'),
  };
}
