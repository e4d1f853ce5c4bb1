import { joinPath } from '@/services/platform/device/paths';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import { NONE, ROOT } from '@/services/storage/fileIndex/folderTable';

import type { FolderSizes } from './folderSizes';

export interface Growth {
  path: string;
  bytes: number;
}

/** What a folder and all beneath it have to show. */
interface Explanation {
  /** The largest few, by row. */
  named: { row: number; bytes: number }[];
  namedBytes: number;
  /** Its whole change, shrinkage included. */
  netBytes: number;
}

export const NOTABLE_CHANGE_BYTES = 1_000_000;
const NAMED_FOLDERS = 3;
const ROWS_PER_STEP = 500;

function eachRow({ names }: FolderSizes, visit: (row: number) => void): Steps {
  return inRanges(names.length, ROWS_PER_STEP, (start, end) => {
    for (let row = start; row < end; row++) visit(row);
  });
}

/** For each folder of `after`, how its own files have grown. A folder that moved has not. */
function* ownChanges(before: FolderSizes, after: FolderSizes): Steps<Float64Array> {
  const rowsBefore = new Map<string, number>();
  yield* eachRow(before, row => rowsBefore.set(`${before.parents[row]}/${before.names[row]}`, row));
  const earlierRows = new Int32Array(after.names.length);
  const laterRows = new Int32Array(before.names.length).fill(NONE);
  yield* eachRow(after, row => {
    const key = `${earlierRows[after.parents[row]]}/${after.names[row]}`;
    const earlier = (earlierRows[row] = row === ROOT ? ROOT : (rowsBefore.get(key) ?? NONE));
    if (earlier !== NONE) laterRows[earlier] = row;
  });

  // Format 1 kept no fingerprints, and there an equal size has to do.
  const hasFingerprints = Array.prototype.some.call(before.fingerprints, Boolean);
  const markOf = (sizes: FolderSizes, row: number): number =>
    (hasFingerprints ? sizes.fingerprints : sizes.ownBytes)[row];
  const isInUse = (row: number): boolean => after.ownBytes[laterRows[row]] > 0;
  // An app makes its folder anew after a rename, so one that has other files now may have moved too.
  const vacated = new Map<number, number[]>();
  yield* eachRow(before, row => {
    const hasStayed =
      isInUse(row) && (!hasFingerprints || markOf(after, laterRows[row]) === markOf(before, row));
    if (before.ownBytes[row] === 0 || hasStayed) return;
    const alike = vacated.get(markOf(before, row));
    if (alike) alike.push(row);
    else vacated.set(markOf(before, row), [row]);
  });

  const unclaimed = new Float64Array(before.ownBytes);
  const changes = new Float64Array(after.ownBytes);
  function claim(row: number, earlier: number, most = Infinity): void {
    const bytes = Math.min(unclaimed[earlier], most);
    unclaimed[earlier] -= bytes;
    changes[row] -= bytes;
  }
  yield* eachRow(after, row => {
    if (after.ownBytes[row] === 0 || before.ownBytes[earlierRows[row]] > 0) return;
    const movedFrom = vacated.get(markOf(after, row))?.pop();
    if (movedFrom !== undefined)
      return claim(row, movedFrom, isInUse(movedFrom) ? after.ownBytes[row] : Infinity);
    // It may have been too small to list, and counted with a folder above it.
    let above = row;
    while (earlierRows[above] === NONE) above = after.parents[above];
    if (above !== row) claim(row, earlierRows[above], Math.min(before.floor, after.ownBytes[row]));
  });
  // What is left goes to the same folder or, if that is gone, to the nearest one above it.
  yield* eachRow(before, row => {
    if (laterRows[row] === NONE) laterRows[row] = laterRows[before.parents[row]];
    claim(laterRows[row], row);
  });
  return changes;
}

/**
 * A subfolder is named for itself while it explains more than a quarter of what is left to explain.
 * Growth that is spread more thinly than that is its parent's. The root explains nothing.
 */
function explain(row: number, ownChange: number, children: Explanation[]): Explanation {
  const netBytes = children.reduce((sum, child) => sum + child.netBytes, ownChange);
  let unexplained = children.reduce((sum, child) => sum + child.namedBytes, Math.max(0, ownChange));
  const grown = children
    .filter(child => child.namedBytes > 0)
    .sort((a, b) => b.namedBytes - a.namedBytes);
  const named: Explanation['named'] = [];
  let namedBytes = 0;
  let rest = netBytes;
  for (const child of grown) {
    if (row !== ROOT && child.namedBytes * (NAMED_FOLDERS + 1) <= unexplained) break;
    named.push(...child.named);
    namedBytes += child.namedBytes;
    unexplained -= child.namedBytes;
    rest -= child.netBytes;
  }
  if (rest >= NOTABLE_CHANGE_BYTES) {
    named.push({ row, bytes: rest });
    namedBytes += rest;
  }
  return {
    named: named.sort((a, b) => b.bytes - a.bytes).slice(0, NAMED_FOLDERS),
    namedBytes,
    netBytes,
  };
}

/** The deepest folders that explain the growth, the largest first. */
export function* findGrowth(
  root: string,
  before: FolderSizes,
  after: FolderSizes
): Steps<Growth[]> {
  const changes = yield* ownChanges(before, after);
  const childrenByRow = new Map<number, Explanation[]>();
  const last = after.names.length - 1;
  yield* eachRow(after, position => {
    const row = last - position;
    const children = childrenByRow.get(row);
    if (!children && changes[row] === 0) return;
    const siblings = childrenByRow.get(after.parents[row]) ?? [];
    siblings.push(explain(row, changes[row], children ?? []));
    childrenByRow.set(after.parents[row], siblings);
  });

  const pathOf = (row: number): string =>
    row === ROOT ? root : joinPath(pathOf(after.parents[row]), after.names[row]);
  const named = childrenByRow.get(NONE)?.[0].named ?? [];
  return named.map(({ row, bytes }) => ({ path: pathOf(row), bytes }));
}
