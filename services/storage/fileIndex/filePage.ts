import type { BatchColumns } from '@/services/platform/device/walkBatch';
import { kindCodeOf } from '@/services/storage/categories/fileKinds';
import { SCREENSHOT_FILE } from '@/services/storage/categories/tellingNames';
import { VISIBILITIES, visibilityOf } from '@/services/storage/categories/visibility';

import { CLASSES_PER_KIND, CLASSES_PER_FOLDER_INFO, type ClassTable } from './classTable';
import type { FolderTable } from './folderTable';

/** The size of a file that was removed. Every list asks for more, so it drops out of all. */
export const REMOVED_SIZE = -1;

/** One batch's files, as columns. There is no object per file. */
export interface FilePage {
  /** The id of the file in slot 0. */
  firstId: number;
  /** What the page was built from. Its sizes and times are the page's own. */
  batch: BatchColumns;
  /** A file of it was removed or edited since the index was saved. */
  isUnsaved: boolean;
  names: string;
  /** Where each name's `/` is in `names`, and then the end. */
  nameStarts: Int32Array;
  sizes: Float64Array;
  modifiedTimes: Float64Array;
  folders: Int32Array;
  classIds: Int32Array;
  /** The `order` of the scan that found each file new, or 0. Most pages have no such file. */
  newAt: Float64Array | undefined;
  /** The largest size in each class, which lets a search skip the page. */
  largestByClass: Map<number, number>;
}

export function nameAt({ names, nameStarts }: FilePage, slot: number): string {
  return names.slice(nameStarts[slot] + 1, nameStarts[slot + 1]);
}

export function setNewAt(page: FilePage, slot: number, order: number): void {
  (page.newAt ??= new Float64Array(page.sizes.length))[slot] = order;
}

/** When each file came to this volume, as far as is known. */
export function arrivalTimesOn({ modifiedTimes, newAt }: FilePage): Float64Array {
  return newAt?.map((order, slot) => Math.max(order, modifiedTimes[slot])) ?? modifiedTimes;
}

/** No file on the page that the mask accepts is larger than this. */
export function sizeBoundOf(page: FilePage, mask: Uint8Array): number {
  let bound = REMOVED_SIZE;
  page.largestByClass.forEach((size, classId) => {
    if (size > bound && mask[classId]) bound = size;
  });
  return bound;
}

/** Moves the files in these slots that are named as screenshots on by `shift` classes. */
function tagScreenshots(
  names: string[],
  classIds: Int32Array,
  start: number,
  end: number,
  shift: number
): void {
  for (let slot = start; slot < end; slot++) {
    if (SCREENSHOT_FILE.test(names[slot + 1])) classIds[slot] += shift;
  }
}

/** Tags the batch's files and adds them to the totals. This is the scan's hot loop. */
export function buildPage(
  batch: BatchColumns,
  firstId: number,
  folderTable: FolderTable,
  classTable: ClassTable
): FilePage {
  const { sizes, modifiedTimes, spans, joinedFileNames } = batch;
  const names = joinedFileNames.split('/');
  const nameStarts = new Int32Array(sizes.length + 1);
  const folders = new Int32Array(sizes.length);
  const classIds = new Int32Array(sizes.length);
  const { infoIds, bytes, fileCounts } = folderTable;
  const { screenshotInfoIds } = classTable;
  // Locals, because Hermes reads anything else from its scope each time.
  const kindCode = kindCodeOf;
  const classesPerKind = CLASSES_PER_KIND;

  for (let span = 0, slot = 0, nameStart = 0; span < spans.length; span += 2) {
    const folder = spans[span];
    const end = slot + spans[span + 1];
    const infoId = infoIds[folder];
    const firstClassId = infoId * CLASSES_PER_FOLDER_INFO;
    let spanBytes = 0;
    for (; slot < end; slot++) {
      const name = names[slot + 1];
      classIds[slot] = firstClassId + kindCode(name) * classesPerKind;
      folders[slot] = folder;
      nameStarts[slot + 1] = nameStart += name.length + 1;
      spanBytes += sizes[slot];
    }
    if (screenshotInfoIds[infoId] !== 0) {
      const shift = (screenshotInfoIds[infoId] - infoId) * CLASSES_PER_FOLDER_INFO;
      tagScreenshots(names, classIds, end - spans[span + 1], end, shift);
    }
    bytes[folder] += spanBytes;
    fileCounts[folder] += spans[span + 1];
  }
  // Most batches have no hidden file, and one search shows that.
  if (joinedFileNames.includes('/.')) {
    for (let slot = 0; slot < sizes.length; slot++) {
      const name = names[slot + 1];
      if (name[0] === '.') classIds[slot] += VISIBILITIES.indexOf(visibilityOf(name));
    }
  }

  const largestByClass = classTable.add(classIds, sizes);
  return {
    firstId,
    batch,
    isUnsaved: true,
    names: joinedFileNames,
    nameStarts,
    sizes,
    modifiedTimes,
    folders,
    classIds,
    newAt: batch.newAt,
    largestByClass,
  };
}

/** The page as a walk would give it now: nothing of a removed file is left, not even its name. */
export function currentBatchOf(page: FilePage): BatchColumns {
  const { batch, sizes, modifiedTimes, folders, newAt } = page;
  if (!sizes.includes(REMOVED_SIZE)) return { ...batch, newAt };
  const slots = Array.from(sizes.keys()).filter(slot => sizes[slot] !== REMOVED_SIZE);
  const spans: number[] = [];
  for (const slot of slots) {
    if (spans[spans.length - 2] !== folders[slot]) spans.push(folders[slot], 0);
    spans[spans.length - 1]++;
  }
  return {
    ...batch,
    joinedFileNames: slots.map(slot => `/${nameAt(page, slot)}`).join(''),
    sizes: new Float64Array(slots.map(slot => sizes[slot])),
    modifiedTimes: new Float64Array(slots.map(slot => modifiedTimes[slot])),
    spans: new Float64Array(spans),
    newAt: newAt && new Float64Array(slots.map(slot => newAt[slot])),
  };
}
