import { kindCodeOf } from '@/services/categories/fileKinds';
import { VISIBILITIES, visibilityOf } from '@/services/categories/visibility';
import type { BatchColumns } from '@/services/device/walkBatch';

import type { FolderTable } from './folderTable';
import { TAGS_PER_KIND, TAGS_PER_PLACE, type TagTable } from './tagTable';

/** The size of a file that was removed. Every list asks for more, so it drops out of all. */
export const REMOVED_SIZE = -1;

/** One batch's files, as columns. There is no object per file. */
export interface FilePage {
  /** The id of the file in slot 0. */
  firstId: number;
  names: string;
  /** Where each name's `/` is in `names`, and then the end. */
  nameStarts: Int32Array;
  sizes: Float64Array;
  modifiedTimes: Float64Array;
  folders: Int32Array;
  tags: Int32Array;
  /** The largest size under each tag, which lets a search skip the page. */
  largestByTag: Map<number, number>;
}

export function nameAt({ names, nameStarts }: FilePage, slot: number): string {
  return names.slice(nameStarts[slot] + 1, nameStarts[slot + 1]);
}

/** No file on the page that the mask accepts is larger than this. */
export function sizeBoundOf(page: FilePage, mask: Uint8Array): number {
  let bound = REMOVED_SIZE;
  page.largestByTag.forEach((size, tag) => {
    if (size > bound && mask[tag]) bound = size;
  });
  return bound;
}

/** Tags the batch's files and adds them to the totals. This is the scan's hot loop. */
export function buildPage(
  batch: BatchColumns,
  firstId: number,
  folderTable: FolderTable,
  tagTable: TagTable
): FilePage {
  const { sizes, modifiedTimes, runs, joinedFileNames } = batch;
  const names = joinedFileNames.split('/');
  const nameStarts = new Int32Array(sizes.length + 1);
  const folders = new Int32Array(sizes.length);
  const tags = new Int32Array(sizes.length);
  const { placeIds, bytes, fileCounts } = folderTable;
  // Locals, because Hermes reads anything else from its scope each time.
  const kindCode = kindCodeOf;
  const tagsPerKind = TAGS_PER_KIND;

  for (let run = 0, slot = 0, nameStart = 0; run < runs.length; run += 2) {
    const folder = runs[run];
    const end = slot + runs[run + 1];
    const placeTag = placeIds[folder] * TAGS_PER_PLACE;
    let runBytes = 0;
    for (; slot < end; slot++) {
      const name = names[slot + 1];
      tags[slot] = placeTag + kindCode(name) * tagsPerKind;
      folders[slot] = folder;
      nameStarts[slot + 1] = nameStart += name.length + 1;
      runBytes += sizes[slot];
    }
    bytes[folder] += runBytes;
    fileCounts[folder] += runs[run + 1];
  }
  // Most batches have no hidden file, and one search shows that.
  if (joinedFileNames.includes('/.')) {
    for (let slot = 0; slot < sizes.length; slot++) {
      const name = names[slot + 1];
      if (name[0] === '.') tags[slot] += VISIBILITIES.indexOf(visibilityOf(name));
    }
  }

  const largestByTag = tagTable.add(tags, sizes);
  return {
    firstId,
    names: joinedFileNames,
    nameStarts,
    sizes,
    modifiedTimes,
    folders,
    tags,
    largestByTag,
  };
}
