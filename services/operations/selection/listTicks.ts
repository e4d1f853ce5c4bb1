import type { Steps } from '@/services/platform/steps/steps';
import { findOne, isSameVersion } from '@/services/storage/fileIndex/findFiles';
import { NONE } from '@/services/storage/fileIndex/folderTable';
import type { Period } from '@/services/storage/query/age';
import type { FileList } from '@/services/storage/query/fileList';
import {
  allFiles,
  datedWithin,
  matchesOf,
  narrow,
  type Matches,
} from '@/services/storage/query/matches';
import {
  holdsId,
  together,
  unchangedIn,
  within,
  without,
} from '@/services/storage/query/matchSets';
import type { FileEntry } from '@/types/storage';

import { folderOfferOf, folderTicksOf, type FolderOffer, type FolderTicks } from './folderTicks';
import type { ListChoices } from './listChoices';
import { isFile, type Item, type Tick } from './selection';

/**
 * A list with what is ticked in it. The ticks name their files, and never stand for a rule such as
 * "all": no scan, and no hour that passes, can then add one.
 */
export interface TickedList {
  list: FileList;
  /** Always among the list's removable files. */
  files: Matches;
  /** Null unless subfolders are listed, and something has been ticked. */
  folders: (FolderTicks & { offer: FolderOffer }) | null;
  /** Why the ticks are not what the user may expect. `resumed`: they are from before a restart. */
  note: 'filtered' | 'changed' | 'nothingToRemove' | 'resumed' | null;
  /** With the note `filtered`, what an Undo brings back. */
  cleared?: { ticks: TickedList; choices: ListChoices };
}

/** `seen` is the list that was on screen at the tap. A newer one may have come since. */
export type TickAction =
  | { type: 'listed'; list: FileList }
  | { type: 'items'; items: Item[]; isTicked: boolean; among?: FileEntry[] }
  | { type: 'toggled'; item: Item }
  | { type: 'period'; seen: FileList; period: Period; isTicked: boolean }
  | { type: 'all'; seen: FileList }
  | { type: 'filtered'; earlierChoices: ListChoices }
  | { type: 'resumed' | 'sparedElsewhere'; files: FileEntry[] }
  | { type: 'allBut'; keptAmong(files: Matches): Steps<Matches> }
  | { type: 'without'; files: Matches }
  | { type: 'filterUndone' | 'cleared' | 'noteDismissed' };

export function nothingTickedIn(list: FileList): TickedList {
  return { list, files: matchesOf(list.matches.index, []), folders: null, note: null };
}

export function folderTickOf({ folders }: TickedList, id: number): Tick {
  if (!folders?.itemCounts[id]) return false;
  return folders.itemCounts[id] === folders.offer.itemCounts[id] || 'mixed';
}

/** A finder's first look goes through a whole folder, so a list's rows share one. */
const finders = new WeakMap<FileList, (path: string) => number>();

function folderIdIn(list: FileList, path: string): number {
  const find = finders.get(list) ?? list.matches.index.folders.finder();
  finders.set(list, find);
  return find(path);
}

export function tickOf(state: TickedList, item: Item): Tick {
  const { index, fileCount } = state.files;
  if (!isFile(item))
    return Boolean(state.folders) && folderTickOf(state, folderIdIn(state.list, item.path));
  const id = fileCount > 0 ? findOne(index, item) : NONE;
  return holdsId(state.files, id) && isSameVersion(index, id, item);
}

export function hasTicks({ files, folders }: TickedList): boolean {
  return files.fileCount > 0 || Boolean(folders?.goes.includes(1));
}

/** `isWanted` is asked of each folder that these files would leave empty. */
function* withTicks(
  { list, folders }: TickedList,
  files: Matches,
  isWanted: (id: number) => boolean
): Steps<TickedList> {
  const { browsed, removable, protectedPaths } = list;
  if (!browsed?.subfolderIds.length) return { list, files, folders: null, note: null };
  const offer =
    folders?.offer ?? (yield* folderOfferOf(removable, browsed.subfolderIds, protectedPaths));
  return {
    list,
    files,
    folders: { offer, ...(yield* folderTicksOf(offer, files, isWanted)) },
    note: null,
  };
}

/** Ticks hold for the files that the new list has too, unchanged. */
function* carriedTo(list: FileList, state: TickedList): Steps<TickedList> {
  const empty = nothingTickedIn(list);
  // An Undo does not outlive its scan, whose index it would keep in memory.
  if (state.cleared && state.cleared.ticks.files.index !== list.matches.index) return empty;
  if (!hasTicks(state)) return { ...empty, note: state.note, cleared: state.cleared };
  const [earlier, later] = [state.files.index.folders, list.matches.index.folders];
  const findEarlier = earlier.finder();
  const files = yield* within(state.files, list.removable);
  const carried = yield* withTicks(
    empty,
    files,
    id => state.folders?.goes[earlier === later ? id : findEarlier(later.pathOf(id))] === 1
  );
  const hasLostSome = earlier !== later && files.fileCount < state.files.fileCount;
  return { ...carried, note: hasLostSome ? 'changed' : hasTicks(carried) ? state.note : null };
}

function* changed(
  state: TickedList,
  seenFiles: Matches,
  isInTappedFolder: Uint8Array | null,
  isTicked: boolean
): Steps<TickedList> {
  const tapped = yield* within(seenFiles, state.list.removable);
  const files = yield* (isTicked ? together : without)(state.files, tapped);
  return yield* withTicks(state, files, id =>
    isInTappedFolder?.[id] ? isTicked : state.folders?.goes[id] === 1
  );
}

function* withItems(
  state: TickedList,
  items: Item[],
  isTicked: boolean,
  among?: FileEntry[]
): Steps<TickedList> {
  const { removable } = state.list;
  const { folders } = removable.index;
  const files = yield* unchangedIn(removable.index, items.filter(isFile));
  if (items.every(isFile)) return yield* changed(state, files, null, isTicked);

  const findFolder = folders.finder();
  const ids = items
    .map(item => (isFile(item) ? NONE : findFolder(item.path)))
    .filter(id => id !== NONE);
  const isInside = yield* folders.maskBeneath(ids);
  const candidates = among ? yield* unchangedIn(removable.index, among) : removable;
  const inside = yield* narrow(candidates, page => slot => isInside[page.folders[slot]] === 1);
  const next = yield* changed(state, yield* together(files, inside), isInside, isTicked);
  const isInVain = isTicked && ids.every(id => !folderTickOf(next, id));
  return isInVain ? { ...next, note: 'nothingToRemove' } : next;
}

/** The one place where ticks change. It works in steps, since a tap can mean a million files. */
export function* reduceTicks(state: TickedList, action: TickAction): Steps<TickedList> {
  const { list } = state;
  switch (action.type) {
    case 'listed':
      return yield* carriedTo(action.list, state);
    case 'items':
      return yield* withItems(state, action.items, action.isTicked, action.among);
    case 'toggled':
      return yield* withItems(state, [action.item], tickOf(state, action.item) !== true);
    case 'period': {
      const { removable } = action.seen;
      const files = yield* narrow(removable, datedWithin(removable.index, action.period));
      return yield* changed(state, files, null, action.isTicked);
    }
    case 'all': {
      const ids = action.seen === list ? list.browsed?.subfolderIds : undefined;
      const isInside = ids ? yield* list.matches.index.folders.maskBeneath(ids) : null;
      return yield* changed(state, action.seen.removable, isInside, true);
    }
    case 'allBut': {
      const rest = yield* without(list.removable, yield* action.keptAmong(list.removable));
      return yield* changed(state, rest, null, true);
    }
    case 'without':
      return yield* changed(state, action.files, null, false);
    case 'filtered':
      return hasTicks(state)
        ? {
            ...nothingTickedIn(list),
            note: 'filtered',
            cleared: { ticks: state, choices: action.earlierChoices },
          }
        : state;
    case 'filterUndone':
      return state.cleared ? yield* carriedTo(list, state.cleared.ticks) : state;
    case 'resumed': {
      const next = yield* withItems(state, action.files, true);
      return { ...next, note: hasTicks(next) ? 'resumed' : null };
    }
    case 'sparedElsewhere': {
      const next = yield* withItems(state, action.files, false);
      return { ...next, note: hasTicks(next) ? state.note : null };
    }
    case 'cleared':
      return nothingTickedIn(list);
    case 'noteDismissed':
      return { ...state, note: null, cleared: undefined };
  }
}

/** What the user chose by one tap. */
export interface Choice {
  /** The files that it names one by one. */
  named: FileEntry[];
  areTicked: boolean;
  /** All that lost its tick, also with a folder or a month. */
  unticked: FileEntry[];
}

/** Null for an action that is no choice about certain files, such as clearing the selection. */
export function* choiceOf(
  action: TickAction,
  before: TickedList,
  after: TickedList
): Steps<Choice | null> {
  if (action.type !== 'items' && action.type !== 'toggled' && action.type !== 'period') return null;
  const items =
    action.type === 'items' ? action.items : action.type === 'toggled' ? [action.item] : [];
  return {
    named: items.filter(isFile),
    areTicked: action.type === 'toggled' ? tickOf(before, action.item) !== true : action.isTicked,
    unticked: yield* allFiles(yield* without(before.files, after.files)),
  };
}
