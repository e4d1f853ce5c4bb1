import { foldCase } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import { isInTrash } from '@/services/storage/categories/fileClass';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { nameAt, type FilePage } from '@/services/storage/fileIndex/filePage';
import { stemOf } from '@/services/storage/fileIndex/folderSurvey';

/** What lies beside a copy, duplicate or not. */
export interface FolderContents {
  audioCount: number;
  /** How many files have each `pairKeyOf` that more than one has. */
  sharedStems: LargeMap<number>;
}

const NAMES_PER_STEP = 250;

/** Equal for the two halves of a Live Photo, or for a RAW file and its JPEG. */
export const pairKeyOf = (name: string): string => foldCase(stemOf(name));

export function* contentsOf(index: FileIndex, folder: number): Steps<FolderContents> {
  const contents: FolderContents = { audioCount: 0, sharedStems: new LargeMap() };
  const { sharedStems } = contents;
  const stems = new LargeMap<true>();
  function count(page: FilePage, start: number, end: number): void {
    for (let slot = start; slot < end; slot++) {
      const { fileClass } = index.classes.totalOf(page.classIds[slot]);
      if (fileClass.kind === 'audio' && !isInTrash(fileClass)) contents.audioCount++;
      const stem = pairKeyOf(nameAt(page, slot));
      if (stems.has(stem)) sharedStems.set(stem, (sharedStems.get(stem) ?? 1) + 1);
      else stems.set(stem, true);
    }
  }
  const spans: [FilePage, number, number][] = [];
  index.forEachSpan(folder, (...span) => spans.push(span));
  for (const [page, first, last] of spans)
    yield* inRanges(last - first, NAMES_PER_STEP, (start, end) =>
      count(page, first + start, first + end)
    );
  return contents;
}
