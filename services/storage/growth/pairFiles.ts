import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { sumOf } from '@/services/platform/sums';
import { REMOVED_SIZE, setNewAt, type FilePage } from '@/services/storage/fileIndex/filePage';
import { NONE } from '@/services/storage/fileIndex/folderTable';

/** The files of one page that have no partner yet. */
export interface Unpaired {
  page: FilePage;
  slots: Uint16Array;
  /** 0 until one is needed. */
  nameHashes: Int32Array;
}

/** One scan's side of a round. Partners have the same size and the same key. */
export interface Side {
  pages: Unpaired[];
  /** By folder, its files' key, or `NONE` to leave them out. Without it, a file's key is its time. */
  folderKeys?: Int32Array;
}

export interface Moves {
  /** By earlier folder, a later folder that holds one of its files. */
  movedTo: Int32Array;
  /** Of each file that had been found new. */
  ofNewFiles: { from: number; to: number; bytes: number; newAt: number }[];
}

export interface Round {
  needsSameName: boolean;
  /** Puts only a few earlier files into the table, and pairs the runs that follow those. It misses some. */
  isRough?: boolean;
  moves?: Moves;
}

/** Up to this many of one size and key are told apart by comparing names, which is quicker than hashing them. */
const FEW = 4;
const ROUGH_STRIDE = 16;
const ALL_SLOTS = new Uint16Array(0x10000);

export function unpairedOn(page: FilePage): Unpaired {
  const { sizes } = page;
  for (let slot = sizes.length - 1; slot > 0 && ALL_SLOTS[slot] === 0; slot--)
    ALL_SLOTS[slot] = slot;
  const all = ALL_SLOTS.subarray(0, sizes.length);
  return {
    page,
    slots: sizes.includes(REMOVED_SIZE) ? all.filter(slot => sizes[slot] !== REMOVED_SIZE) : all,
    nameHashes: new Int32Array(sizes.length),
  };
}

function hashName({ page: { names, nameStarts }, nameHashes }: Unpaired, slot: number): number {
  let hash = 0;
  for (let at = nameStarts[slot] + 1, end = nameStarts[slot + 1]; at < end; at++)
    hash = (hash * 131 + names.charCodeAt(at)) & 0x7fffff;
  return (nameHashes[slot] = hash + 1);
}

/**
 * Pairs files one to one, hands each partner's `newAt` on, and leaves the others in their sides.
 * It is a hash table in typed arrays, with its arithmetic written out: on Hermes a Map of a million
 * names takes seconds, and each call counts.
 */
export function* pairFiles(
  earlier: Side,
  later: Side,
  { needsSameName, isRough, moves }: Round
): Steps {
  const count = sumOf(earlier.pages, ({ slots }) => slots.length);
  if (count === 0 || later.pages.every(({ slots }) => slots.length === 0)) return;
  const mask = 2 ** Math.ceil(Math.log2(1.5 * count + 1)) - 1;
  // Each earlier file is an entry, numbered from 1. Entries that are alike form a list in one cell.
  const entrySizes = new Float64Array(count + 2);
  yield;
  const entryKeys = new Float64Array(count + 2);
  const columns: Int32Array[] = [];
  for (const length of [count + 2, count + 2, count + 2, mask + 1, mask + 1]) {
    yield;
    columns.push(new Int32Array(length));
  }
  // A cell's founder is its first entry, which says what the cell is for. Its head is the first one left.
  const [entryHashes, entryPlaces, nextAlike, founders, heads] = columns;
  const isTaken = new Uint8Array(count + 2);
  // Roughly how many entries share each size and key. It is filled by the same sum as in `cellOf`.
  const crowds = new Uint8ClampedArray(mask + 1);
  isTaken[count + 1] = 1;

  /** The cell of the entries that are like this file, or the empty one where they would be. */
  function cellOf(
    size: number,
    key: number,
    unpaired: Unpaired,
    slot: number,
    entry: number
  ): number {
    let mixed = ((size | 0) * 40_503 + (key | 0) * 9973) | 0;
    mixed ^= mixed >>> 15;
    const hash =
      crowds[mixed & mask] > FEW ? unpaired.nameHashes[slot] || hashName(unpaired, slot) : 0;
    let cell = (mixed + hash * 40_503) & mask;
    for (let probes = 1, other; (other = founders[cell]); cell = (cell + probes++) & mask) {
      if (entryHashes[other] === hash && entrySizes[other] === size && entryKeys[other] === key)
        return cell;
    }
    if (entry) entryHashes[(founders[cell] = entry)] = hash;
    return cell;
  }

  const firstEntries = [1];
  yield* eachInSteps(earlier.pages, 1, ({ page: { sizes, modifiedTimes, folders }, slots }) => {
    const { folderKeys } = earlier;
    const place = (firstEntries.length - 1) << 16;
    let entry = firstEntries[firstEntries.length - 1];
    for (let i = 0, end = slots.length; i < end; i++, entry++) {
      const slot = slots[i];
      const size = (entrySizes[entry] = sizes[slot]);
      const key = (entryKeys[entry] = folderKeys ? folderKeys[folders[slot]] : modifiedTimes[slot]);
      entryPlaces[entry] = place | slot;
      const mixed = ((size | 0) * 40_503 + (key | 0) * 9973) | 0;
      if (needsSameName) crowds[(mixed ^ (mixed >>> 15)) & mask]++;
    }
    firstEntries.push(entry);
  });
  const positions = [...earlier.pages.keys()];
  yield* eachInSteps(positions, 1, position => {
    const unpaired = earlier.pages[position];
    const { slots } = unpaired;
    const leftOut = earlier.folderKeys ? NONE : NaN;
    const stride = isRough ? ROUGH_STRIDE : 1;
    const { folders } = unpaired.page;
    for (
      let i = 0, end = slots.length, entry = firstEntries[position], folder = NONE;
      i < end;
      i++, entry++
    ) {
      const previous = folder;
      folder = folders[slots[i]];
      if (folder === previous && i % stride !== 0) continue;
      const key = entryKeys[entry];
      if (key === leftOut) continue;
      const cell = cellOf(entrySizes[entry], key, unpaired, slots[i], entry);
      nextAlike[entry] = heads[cell];
      heads[cell] = entry;
    }
  });

  const earlierPages = earlier.pages.map(({ page }) => page);
  /** Makes them partners, if their names allow it. */
  function take(entry: number, page: FilePage, slot: number): boolean {
    const place = entryPlaces[entry];
    const { names, nameStarts, newAt, folders } = earlierPages[place >>> 16];
    const from = place & 0xffff;
    if (needsSameName) {
      const name = page.names.slice(page.nameStarts[slot], page.nameStarts[slot + 1]);
      if (names.slice(nameStarts[from], nameStarts[from + 1]) !== name) return false;
    }
    if (newAt && newAt[from]) {
      setNewAt(page, slot, newAt[from]);
      moves?.ofNewFiles.push({
        from: folders[from],
        to: page.folders[slot],
        bytes: page.sizes[slot],
        newAt: newAt[from],
      });
    }
    if (moves) moves.movedTo[folders[from]] = page.folders[slot];
    isTaken[entry] = 1;
    return true;
  }

  yield* eachInSteps(later.pages, 1, unpaired => {
    const { page, slots } = unpaired;
    const { sizes, modifiedTimes, folders } = page;
    const { folderKeys } = later;
    const left: number[] = [];
    for (let i = 0, end = slots.length, last = 0, misses = 0; i < end; i++) {
      const slot = slots[i];
      const size = sizes[slot];
      const key = folderKeys ? folderKeys[folders[slot]] : modifiedTimes[slot];
      if (folderKeys && key === NONE) {
        left[left.length] = slot;
        continue;
      }
      // Two walks mostly meet a folder's files in the same order, less one that has gone.
      let entry = misses > 1 ? last + 3 : last + 1;
      for (; entry <= last + 2; entry++) {
        const isAlike = entrySizes[entry] === size && entryKeys[entry] === key;
        if (isAlike && !isTaken[entry] && take(entry, page, slot)) break;
      }
      if (entry > last + 2) {
        // Where nothing has matched for a while, a rough round only samples.
        const isWorthALook = !isRough || misses % (8 * ROUGH_STRIDE) <= ROUGH_STRIDE;
        const cell = isWorthALook ? cellOf(size, key, unpaired, slot, 0) : NONE;
        entry = cell === NONE ? 0 : heads[cell];
        while (entry && isTaken[entry]) entry = heads[cell] = nextAlike[entry];
        while (entry && (isTaken[entry] || !take(entry, page, slot))) entry = nextAlike[entry];
      }
      misses = entry ? 0 : misses + 1;
      if (entry) last = entry;
      else left[left.length] = slot;
    }
    if (left.length === slots.length) return;
    unpaired.slots = new Uint16Array(left);
  });
  yield* eachInSteps(positions, 1, position => {
    const unpaired = earlier.pages[position];
    const taken = isTaken.subarray(firstEntries[position], firstEntries[position + 1]);
    if (!taken.includes(1)) return;
    const left: number[] = [];
    for (let i = taken.indexOf(0); i >= 0; i = taken.indexOf(0, i + 1))
      left.push(unpaired.slots[i]);
    unpaired.slots = new Uint16Array(left);
  });
}
