import type { Plan } from '@/services/operations/plan/plan';
import { CAMERA, SCREENSHOTS } from '@/services/storage/categories/sources';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { ListQuery } from '@/services/storage/query/fileList';
import type { Sort } from '@/services/storage/query/firstRows';
import { narrowingOf, type Narrowing } from '@/services/storage/query/narrowing';
import type { Suggestion } from '@/types/storage';

/** How a list is looked at. */
export interface Look {
  sort: Sort;
  isGrid: boolean;
}

/** What the user has chosen in a list. */
export type ListChoices = Narrowing & Partial<Look>;

/** What a list holds before the user narrows it. */
export interface ListScope {
  filter: FileFilter;
  /** By size and with no filter, the list shows this folder's subfolders and own files. */
  folder?: string;
}

const BY_SIZE: Look = { sort: 'largest', isGrid: false };
export const BY_MONTH: Look = { sort: 'newest', isGrid: true };
const PHOTO_SUGGESTIONS: Suggestion[] = ['oldScreenshots', 'oldCameraPhotos', 'bursts'];

export const folderScopeOf = (folder: string): ListScope => ({
  filter: { beneath: [folder] },
  folder,
});

/** The same for equal scopes, in whatever order their parts are given. */
export function keyOf({ filter, folder }: ListScope): string {
  const parts = Object.entries(filter).filter(([, value]) => value !== undefined);
  return JSON.stringify([folder, ...parts.sort(([a], [b]) => (a < b ? -1 : 1))]);
}

function isOfPhotos({ type, source, suggestion }: FileFilter): boolean {
  if (type) return type === 'photo';
  return (
    source === CAMERA || source === SCREENSHOTS || PHOTO_SUGGESTIONS.some(id => id === suggestion)
  );
}

/** Until the user chooses, photos are a grid by month and all else is a list by size. */
export function lookOf(scope: ListScope, choices: ListChoices): Look {
  const usual = isOfPhotos({ ...scope.filter, ...narrowingOf(choices) }) ? BY_MONTH : BY_SIZE;
  return { sort: choices.sort ?? usual.sort, isGrid: choices.isGrid ?? usual.isGrid };
}

export function isNarrowed(choices: ListChoices): boolean {
  return Object.keys(narrowingOf(choices)).length > 0;
}

export function queryOf(scope: ListScope, choices: ListChoices): Omit<ListQuery, 'rowCount'> {
  const { sort, isGrid } = lookOf(scope, choices);
  const chosen = narrowingOf(choices);
  if (chosen.search && scope.filter.search) chosen.search += ` ${scope.filter.search}`;
  return {
    filter: { ...scope.filter, ...chosen },
    sort,
    browsing: sort === 'largest' && !isGrid && !isNarrowed(choices) ? scope.folder : undefined,
  };
}

/** What History calls an operation on this list. */
export function subjectOf({ filter, folder }: ListScope): Plan['subject'] {
  if (filter.inTrash) return 'trash';
  return filter.suggestion ?? filter.category ?? (folder ? 'folder' : 'allFiles');
}
