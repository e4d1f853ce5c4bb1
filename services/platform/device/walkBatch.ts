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
  /** Not from a walk: the index's own column of that name. */
  newAt?: Float64Array;
}

const HEADER_LENGTH = 4;

export function readBatch({ fileNames, folderNames, numbers }: WalkBatch): BatchColumns {
  const all = numbersIn(numbers);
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

export function writeBatch(columns: BatchColumns): WalkBatch {
  const { joinedFileNames, folderNames, sizes, modifiedTimes, spans, folderParents, marks } =
    columns;
  const header = Float64Array.of(
    sizes.length,
    spans.length / 2,
    folderParents.length,
    marks.length / 2
  );
  const all = joinNumbers([header, sizes, modifiedTimes, spans, folderParents, marks]);
  return {
    fileNames: joinedFileNames,
    folderNames: ['', ...folderNames].join('/'),
    numbers: new Uint8Array(all.buffer),
  };
}

export function joinNumbers(columns: ArrayLike<number>[]): Float64Array {
  const all = new Float64Array(columns.reduce((length, column) => length + column.length, 0));
  let offset = 0;
  for (const column of columns) {
    all.set(column, offset);
    offset += column.length;
  }
  return all;
}

export function numbersIn({ buffer, byteOffset, byteLength }: Uint8Array): Float64Array {
  return new Float64Array(buffer, byteOffset, byteLength / Float64Array.BYTES_PER_ELEMENT);
}
