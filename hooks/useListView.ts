import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { FileKind } from '@/services/categories/fileKinds';
import type { FileFilter } from '@/services/query/fileFilter';
import type { Sort } from '@/services/query/firstRows';
import { dateLimit, type Range } from '@/services/query/ranges';

import { services } from './appServices';

/** How the user has narrowed a list, and how they look at it. */
export interface ListChoices {
  type?: FileKind;
  source?: string | null;
  age?: Range;
  size?: Range;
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
  pickDate(side: 'Before' | 'Since'): void;
  clearFilters(): void;
}

const NO_FILTERS = {
  type: undefined,
  source: undefined,
  age: undefined,
  size: undefined,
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
    async mutationFn(side: 'Before' | 'Since') {
      const day = await services.device.pickDate();
      if (day !== null) change({ age: dateLimit(side, day) });
    },
  });
  const { type, source, age, size } = choices;
  const search = choices.search.trim() || undefined;
  return {
    ...choices,
    filter: { ...base, type, source, search, ...age?.filter, ...size?.filter },
    isNarrowed: [type, source, age, size, search].some(choice => choice !== undefined),
    change,
    pickDate,
    clearFilters: () => change(NO_FILTERS),
  };
}
