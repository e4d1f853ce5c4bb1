import { isInTrash } from '@/services/categories/fileClass';
import { isListed } from '@/services/categories/visibility';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import type { FilePage } from '@/services/fileIndex/filePage';
import { eachInSteps, type Steps } from '@/services/tasks/steps';

export interface SizeGroup {
  sizeBytes: number;
  fileIds: number[];
}

const GOLDEN_RATIO_32 = 0x9e3779b1;

/**
 * The files that share their size with another. The table is open-addressed over typed arrays,
 * because a Map of a million sizes stalls Hermes each time it grows.
 */
export function* groupBySize(index: FileIndex): Steps<SizeGroup[]> {
  const mask = index.classes.maskOf(
    fileClass =>
      !isInTrash(fileClass) &&
      fileClass.visibility !== 'pending' &&
      isListed(fileClass.visibility, index.scope.showHidden)
  );
  const bits = Math.ceil(Math.log2(index.fileCount * 1.5 + 2));
  const slotSizes = new Float64Array(2 ** bits);
  yield;
  // The first file's id, until a second file turns it into -1 - the group's position.
  const slotOwners = new Float64Array(2 ** bits);
  yield;
  const groups: SizeGroup[] = [];

  function addPage({ sizes, classIds, firstId }: FilePage): void {
    const lastSlot = slotSizes.length - 1;
    for (let file = 0, end = sizes.length; file < end; file++) {
      const size = sizes[file];
      if (size <= 0 || !mask[classIds[file]]) continue;
      let slot = Math.imul(size, GOLDEN_RATIO_32) >>> (32 - bits);
      while (slotSizes[slot] !== 0 && slotSizes[slot] !== size) slot = (slot + 1) & lastSlot;
      const owner = slotOwners[slot];
      if (slotSizes[slot] === 0) {
        slotSizes[slot] = size;
        slotOwners[slot] = firstId + file;
      } else if (owner < 0) groups[-1 - owner].fileIds.push(firstId + file);
      else slotOwners[slot] = -groups.push({ sizeBytes: size, fileIds: [owner, firstId + file] });
    }
  }

  yield* eachInSteps(index.pages, 1, addPage);
  return groups;
}
