import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import { isListed } from '@/services/storage/categories/visibility';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { NONE, ROOT } from '@/services/storage/fileIndex/folderTable';

/** A folder's tree, less the subfolders that have a `Growth` of their own. */
export interface Growth {
  path: string;
  outside: string[];
  /** Its new bytes, less those that others removed. */
  bytes: number;
  removedBytes: number;
  /** The new bytes in hidden files, which no list shows. */
  hiddenBytes: number;
}

/** By folder, for its own files. */
type OwnChanges = Record<'bytes' | 'removedBytes' | 'hiddenBytes', Float64Array>;

/** What a folder and all beneath it have to show. */
interface Explanation {
  /** The largest few. */
  named: { folder: number; bytes: number }[];
  namedBytes: number;
  /** Its whole change, shrinkage included. */
  netBytes: number;
}

export const NOTABLE_CHANGE_BYTES = 1_000_000;
const NAMED_FOLDERS = 3;
const FOLDERS_PER_STEP = 500;

function* ownChangesOf({ pages, folders, classes, scope, arrivals }: FileIndex): Steps<OwnChanges> {
  const [bytes, removedBytes, hiddenBytes] = [0, 1, 2].map(() => new Float64Array(folders.length));
  const { periodStart } = arrivals;
  const isShown = classes.maskOf(({ visibility }) => isListed(visibility, scope.showHidden));
  yield* eachInSteps(pages, 1, ({ newAt, sizes, classIds, folders: folderIds }) => {
    for (let slot = 0; newAt && slot < newAt.length; slot++) {
      if (newAt[slot] <= periodStart || sizes[slot] <= 0) continue;
      bytes[folderIds[slot]] += sizes[slot];
      if (!isShown[classIds[slot]]) hiddenBytes[folderIds[slot]] += sizes[slot];
    }
  });
  yield* eachInSteps(arrivals.losses, 10 * FOLDERS_PER_STEP, loss => {
    // What came and went within the period has changed nothing.
    if (loss.newAt > periodStart) return;
    bytes[loss.folder] -= loss.bytes;
    removedBytes[loss.folder] += loss.bytes;
  });
  return { bytes, removedBytes, hiddenBytes };
}

/**
 * A subfolder is named for itself while it explains more than a quarter of what is left to explain.
 * Growth that is spread more thinly than that is its parent's. The root explains nothing.
 */
function explain(folder: number, ownChange: number, children: Explanation[]): Explanation {
  const netBytes = children.reduce((sum, child) => sum + child.netBytes, ownChange);
  let unexplained = children.reduce((sum, child) => sum + child.namedBytes, Math.max(0, ownChange));
  const grown = children
    .filter(child => child.namedBytes > 0)
    .sort((a, b) => b.namedBytes - a.namedBytes);
  const named: Explanation['named'] = [];
  let namedBytes = 0;
  let rest = netBytes;
  for (const child of grown) {
    if (folder !== ROOT && child.namedBytes * (NAMED_FOLDERS + 1) <= unexplained) break;
    named.push(...child.named);
    namedBytes += child.namedBytes;
    unexplained -= child.namedBytes;
    rest -= child.netBytes;
  }
  if (rest >= NOTABLE_CHANGE_BYTES) {
    named.push({ folder, bytes: rest });
    namedBytes += rest;
  }
  return {
    named: named.sort((a, b) => b.bytes - a.bytes).slice(0, NAMED_FOLDERS),
    namedBytes,
    netBytes,
  };
}

function* foldersToName(parents: number[], changes: Float64Array): Steps<number[]> {
  const childrenOf = new Map<number, Explanation[]>();
  const last = changes.length - 1;
  yield* inRanges(changes.length, FOLDERS_PER_STEP, (start, end) => {
    for (let folder = last - start; folder > last - end; folder--) {
      const children = childrenOf.get(folder);
      if (!children && changes[folder] === 0) continue;
      childrenOf.delete(folder);
      const siblings = childrenOf.get(parents[folder]) ?? [];
      siblings.push(explain(folder, changes[folder], children ?? []));
      childrenOf.set(parents[folder], siblings);
    }
  });
  return childrenOf.get(NONE)?.[0].named.map(({ folder }) => folder) ?? [];
}

/** Each folder's changes count once, for the nearest of the named ones at or above it. */
function* growthOfEach({ folders }: FileIndex, named: number[], own: OwnChanges): Steps<Growth[]> {
  const { parents } = folders;
  const growth = named.map((id): Growth => ({
    path: folders.pathOf(id),
    outside: [],
    bytes: 0,
    removedBytes: 0,
    hiddenBytes: 0,
  }));
  // A position in `named`, counted from 1.
  const owners = new Uint8Array(own.bytes.length);
  named.forEach((id, position) => (owners[id] = position + 1));
  yield* inRanges(owners.length, 10 * FOLDERS_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) {
      const above = id === ROOT ? 0 : owners[parents[id]];
      if (above && owners[id]) growth[above - 1].outside.push(folders.pathOf(id));
      if (!(owners[id] ||= above)) continue;
      const owner = growth[owners[id] - 1];
      owner.bytes += own.bytes[id];
      owner.removedBytes += own.removedBytes[id];
      owner.hiddenBytes += own.hiddenBytes[id];
    }
  });
  return growth;
}

/** The deepest folders that explain the growth of the index's period, the largest first. */
export function* findGrowth(index: FileIndex): Steps<Growth[]> {
  yield* index.arrivals.settled();
  const own = yield* ownChangesOf(index);
  for (let named = yield* foldersToName(index.folders.parents, own.bytes); named.length > 0;) {
    const growth = yield* growthOfEach(index, named, own);
    named = named.filter((_, position) => growth[position].bytes >= NOTABLE_CHANGE_BYTES);
    if (named.length === growth.length) return growth.sort((a, b) => b.bytes - a.bytes);
  }
  return [];
}
