import { foldCase } from '@/services/platform/device/paths';
import type { SampledFile } from '@/services/platform/records/schemas';
import type { Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { nameAt, type FilePage } from '@/services/storage/fileIndex/filePage';
import { NONE, ROOT } from '@/services/storage/fileIndex/folderTable';

/** A folder as some walk found it. */
export interface Listing {
  index: FileIndex;
  folder: number;
}

type SpanVisitor = (page: FilePage, start: number, end: number, depth: number) => void;

const SAMPLE_SIZE = 24;
const ENTRIES_PER_STEP = 512;

/** FNV-1a. It has only to tell apart files of one size, and a name cannot be read from it. */
function nameHashAt(page: FilePage, slot: number): number {
  const name = foldCase(nameAt(page, slot));
  let hash = 0x811c9dc5;
  for (let i = 0; i < name.length; i++) hash = Math.imul(hash ^ name.charCodeAt(i), 0x01000193);
  return hash;
}

function* eachSpanIn({ index, folder }: Listing, entersHidden: boolean, visit: SpanVisitor): Steps {
  const { names, firstChildren, nextSiblings } = index.folders;
  const waiting = [{ id: folder, depth: 0 }];
  const spans: Parameters<SpanVisitor>[] = [];

  function enter({ id, depth }: (typeof waiting)[number]): void {
    if (id !== folder && nextSiblings[id] !== NONE) waiting.push({ id: nextSiblings[id], depth });
    if (id !== folder && !entersHidden && names[id].startsWith('.')) return;
    if (firstChildren[id] !== NONE) waiting.push({ id: firstChildren[id], depth: depth + 1 });
    index.forEachSpan(id, (page, start, end) => spans.push([page, start, end, depth]));
  }

  /** Returns whether more is left. */
  function step(): boolean {
    for (let entries = 0; entries < ENTRIES_PER_STEP; entries++) {
      const span = spans.pop();
      if (span) {
        visit(...span);
        entries += span[2] - span[1];
        continue;
      }
      const next = waiting.pop();
      if (!next) return false;
      enter(next);
    }
    return true;
  }

  while (step()) yield;
}

/**
 * Some files from all over the folder. Times are left out, since a move or a card can change them.
 * Hidden subfolders count only when there is nothing else: thumbnails and bins come and go.
 */
export function* sampleOf(listing: Listing, entersHidden = false): Steps<SampledFile[]> {
  let count = 0;
  yield* eachSpanIn(listing, entersHidden, (_page, start, end) => (count += end - start));
  const stride = Math.ceil(count / SAMPLE_SIZE);
  const sample: SampledFile[] = [];
  let toSkip = 0;
  yield* eachSpanIn(listing, entersHidden, (page, start, end, depth) => {
    let slot = start + toSkip;
    while (slot < end) {
      const sizeBytes = page.sizes[slot];
      // An empty file, such as `.nomedia`, is the same in any folder.
      if (sizeBytes > 0) sample.push({ nameHash: nameHashAt(page, slot), sizeBytes, depth });
      slot += sizeBytes > 0 ? stride : 1;
    }
    toSkip = slot - end;
  });
  return sample.length > 0 || entersHidden ? sample : yield* sampleOf(listing, true);
}

function eachSampledIn(
  listing: Listing,
  sample: SampledFile[],
  visit: (file: SampledFile, folder: number) => void
): Steps {
  const sampledSizes = new Set(sample.map(({ sizeBytes }) => sizeBytes));
  return eachSpanIn(listing, true, (page, start, end) => {
    const { sizes, folders } = page;
    for (let slot = start; slot < end; slot++) {
      if (!sampledSizes.has(sizes[slot])) continue;
      const nameHash = nameHashAt(page, slot);
      for (const file of sample)
        if (file.nameHash === nameHash && file.sizeBytes === sizes[slot])
          visit(file, folders[slot]);
    }
  });
}

const isEnoughOf = (sample: SampledFile[], held: Set<SampledFile>): boolean =>
  2 * held.size >= sample.length;

/** Whether at least half of the sample is somewhere in the folder, however it was rearranged. */
export function* holdsSample(sample: SampledFile[], listing: Listing): Steps<boolean> {
  const held = new Set<SampledFile>();
  yield* eachSampledIn(listing, sample, file => held.add(file));
  return isEnoughOf(sample, held);
}

/** The folders that have at least half of the sample beneath them, each file at its sampled depth. */
export function* holdersOf(sample: SampledFile[], index: FileIndex): Steps<number[]> {
  const { parents } = index.folders;
  const heldByFolder = new Map<number, Set<SampledFile>>();
  yield* eachSampledIn({ index, folder: ROOT }, sample, (file, folder) => {
    let holder = folder;
    for (let up = 0; up < file.depth && holder !== ROOT; up++) holder = parents[holder];
    heldByFolder.set(holder, (heldByFolder.get(holder) ?? new Set<SampledFile>()).add(file));
  });
  // No folder can become the root.
  heldByFolder.delete(ROOT);
  return [...heldByFolder].filter(([, held]) => isEnoughOf(sample, held)).map(([id]) => id);
}

/** Whether some file has a sampled size or a sampled name, as it has after a rename or an edit. */
export function* hasTraceOf(sample: SampledFile[], listing: Listing): Steps<boolean> {
  const sizes = new Set(sample.map(({ sizeBytes }) => sizeBytes));
  const nameHashes = new Set(sample.map(({ nameHash }) => nameHash));
  let isFound = false;
  yield* eachSpanIn(listing, true, (page, start, end) => {
    for (let slot = start; slot < end && !isFound; slot++)
      isFound = sizes.has(page.sizes[slot]) || nameHashes.has(nameHashAt(page, slot));
  });
  return isFound;
}
