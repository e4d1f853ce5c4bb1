import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { FileKind } from '@/services/categories/fileKinds';
import { dayOf, type AgeRange } from '@/services/query/age';
import type { FileFilter } from '@/services/query/fileFilter';
import type { Sort } from '@/services/query/firstRows';

import { services } from './appServices';

/** How the user has narrowed a list, and how they look at it. */
export interface ListChoices extends AgeRange {
  type?: FileKind;
  source?: string | null;
  largerThan?: number;
  search: string;
  sort: Sort;
  isGrid: boolean;
}

export interface ListView extends ListChoices {
  /** The list's own filter with the choices added. */
  filter: FileFilter;
  isNarrowed: boolean;
  change(choices: Partial<ListChoices>): void;
  /** Opens the system's calendar. */
  pickDate(side: keyof AgeRange): void;
  clearFilters(): void;
}

const NO_FILTERS = {
  type: undefined,
  source: undefined,
  since: undefined,
  before: undefined,
  largerThan: undefined,
  search: '',
};

export function useListView(base: FileFilter, firstSort: Sort = 'largest'): ListView {
  const [choices, setChoices] = useState<ListChoices>({
    search: '',
    sort: firstSort,
    isGrid: false,
  });
  const change = (changed: Partial<ListChoices>): void =>
    setChoices(current => ({ ...current, ...changed }));
  const { mutate: pickDate } = useMutation({
    async mutationFn(side: keyof AgeRange) {
      const day = await services.device.pickDate();
      if (day !== null) change({ [side]: dayOf(day) });
    },
  });
  const { type, source, since, before, largerThan } = choices;
  const search = choices.search.trim() || undefined;
  return {
    ...choices,
    filter: { ...base, type, source, search, since, before, largerThan },
    isNarrowed: [type, source, since, before, largerThan, search].some(
      choice => choice !== undefined
    ),
    change,
    pickDate,
    clearFilters: () => change(NO_FILTERS),
  };
}
