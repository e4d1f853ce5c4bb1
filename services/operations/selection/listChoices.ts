import type { Plan } from '@/services/operations/plan/plan';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { ListQuery } from '@/services/storage/query/fileList';
import type { Sort } from '@/services/storage/query/firstRows';

const NARROWINGS = ['type', 'source', 'since', 'before', 'largerThan', 'search'] as const;
type Narrowing = Pick<FileFilter, (typeof NARROWINGS)[number]>;

/** How the user has narrowed a list, and how they look at it. */
export interface ListChoices extends Narrowing {
  sort: Sort;
  isGrid: boolean;
}

/** What a list holds before the user narrows it. */
export interface ListScope {
  filter: FileFilter;
  /** By size and with no filter, the list shows this folder's subfolders and own files. */
  folder?: string;
}

export const NO_NARROWING: Narrowing = Object.fromEntries(NARROWINGS.map(key => [key, undefined]));

/** Only what was chosen, so that nothing empty takes the place of a part of the list's own filter. */
function narrowingOf(choices: ListChoices): Narrowing {
  const given = { ...choices, search: choices.search?.trim() || undefined };
  const keys = NARROWINGS.filter(key => given[key] !== undefined);
  return Object.fromEntries(keys.map(key => [key, given[key]]));
}

export function isNarrowed(choices: ListChoices): boolean {
  return Object.keys(narrowingOf(choices)).length > 0;
}

export function queryOf(scope: ListScope, choices: ListChoices): Omit<ListQuery, 'rowCount'> {
  const { sort, isGrid } = choices;
  return {
    filter: { ...scope.filter, ...narrowingOf(choices) },
    sort,
    browsing: sort === 'largest' && !isGrid && !isNarrowed(choices) ? scope.folder : undefined,
  };
}

/** What History calls an operation on this list. */
export function subjectOf({ filter, folder }: ListScope): Plan['subject'] {
  if (filter.inTrash) return 'trash';
  return filter.suggestion ?? filter.category ?? (folder ? 'folder' : 'allFiles');
}
