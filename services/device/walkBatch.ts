import type { WalkBatch } from '@/modules/storage-bridge/src/types';

export { FolderMark, GARBLED_NAME_MARK } from '@/modules/storage-bridge/src/types';

/** A `WalkBatch` with its columns named. They are views of the batch, not copies. */
export interface BatchColumns {
  /** Each name with a `/` before it. */
  joinedFileNames: string;
  sizes: Float64Array;
  modifiedTimes: Float64Array;
  /** Pairs of (folder, file count). */
  spans: Float64Array;
  folderNames: string[];
  folderParents: Float64Array;
  /** Pairs of (folder, mark). */
  marks: Float64Array;
}

const HEADER_LENGTH = 4;

export function readBatch({ fileNames, folderNames, numbers }: WalkBatch): BatchColumns {
  const all = new Float64Array(numbers.buffer, numbers.byteOffset, numbers.byteLength / 8);
  let offset = HEADER_LENGTH;
  const take = (length: number): Float64Array => all.subarray(offset, (offset += length));
  return {
    joinedFileNames: fileNames,
    folderNames: folderNames.split('/').slice(1),
    sizes: take(all[0]),
    modifiedTimes: take(all[0]),
    spans: take(all[1] * 2),
    folderParents: take(all[2]),
    marks: take(all[3] * 2),
  };
}
