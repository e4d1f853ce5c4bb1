import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import { isInTrash } from '@/services/storage/categories/fileClass';
import { isListed } from '@/services/storage/categories/visibility';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { FilePage } from '@/services/storage/fileIndex/filePage';

const GOLDEN_RATIO_32 = 0x9e3779b1;
const CHUNK_BITS = 16;
const CHUNK_LENGTH = 2 ** CHUNK_BITS;

/**
 * The files that share their size with another, in the index's order, so that a folder's files are
 * read together. The table is open-addressed over chunks of typed arrays: a Map of a million sizes
 * stalls Hermes each time it grows, and so does clearing one large array.
 */
export function* filesSharingASize(index: FileIndex): Steps<number[]> {
  const mask = index.classes.maskOf(
    fileClass =>
      !isInTrash(fileClass) &&
      fileClass.visibility !== 'pending' &&
      isListed(fileClass.visibility, index.scope.showHidden)
  );
  const bits = Math.ceil(Math.log2(index.fileCount * 1.5 + 2));
  // A slot holds a size, which turns negative when a second file has it.
  const chunks: Float64Array[] = [];
  yield* inRanges(2 ** bits, CHUNK_LENGTH, (start, end) =>
    chunks.push(new Float64Array(end - start))
  );
  const fileIds: number[] = [];

  function visitPage({ sizes, classIds, firstId }: FilePage, isCounting: boolean): void {
    // Locals, because Hermes reads anything else from its scope each time.
    const [table, isWanted, shift, lastSlot] = [chunks, mask, 32 - bits, 2 ** bits - 1];
    const [multiply, ratio, chunkBits, lastInChunk] = [
      Math.imul,
      GOLDEN_RATIO_32,
      CHUNK_BITS,
      CHUNK_LENGTH - 1,
    ];
    for (let file = 0, end = sizes.length; file < end; file++) {
      const size = sizes[file];
      if (size <= 0 || !isWanted[classIds[file]]) continue;
      let slot = multiply(size, ratio) >>> shift;
      let held = table[slot >> chunkBits][slot & lastInChunk];
      while (held !== 0 && held !== size && held !== -size) {
        slot = (slot + 1) & lastSlot;
        held = table[slot >> chunkBits][slot & lastInChunk];
      }
      if (isCounting) table[slot >> chunkBits][slot & lastInChunk] = held === 0 ? size : -size;
      else if (held < 0) fileIds.push(firstId + file);
    }
  }

  for (const isCounting of [true, false])
    yield* eachInSteps(index.pages, 1, page => visitPage(page, isCounting));
  return fileIds;
}
