import { isFromCamera } from '@/services/categories/fileClass';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import type { FilePage } from '@/services/fileIndex/filePage';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import { SUGGESTIONS, type Suggestion, type Total } from '@/types/storage';

import type { QueryContext } from './fileFilter';
import { matchFiles } from './matchFiles';

export interface SuggestionTotals {
  each: Record<Suggestion, Total>;
  /** Counts no file twice, and none of the camera's. */
  overall: Total;
}

export function* suggestionTotals(
  index: FileIndex,
  context: QueryContext
): Steps<SuggestionTotals> {
  const each: Partial<Record<Suggestion, Total>> = {};
  const overall = { bytes: 0, fileCount: 0 };
  const isCameras = index.classes.maskOf(isFromCamera);
  const countedByPage = new Map<FilePage, Uint8Array>();
  for (const suggestion of SUGGESTIONS) {
    const { bytes, fileCount, pages } = yield* matchFiles(index, { suggestion }, context);
    each[suggestion] = { bytes, fileCount };
    yield* eachInSteps(pages, 1, ({ page, slots }) => {
      const { sizes, classIds } = page;
      const isCounted = countedByPage.get(page) ?? new Uint8Array(sizes.length);
      countedByPage.set(page, isCounted);
      for (let position = 0; position < slots.length; position++) {
        const slot = slots[position];
        if (isCounted[slot] || isCameras[classIds[slot]]) continue;
        isCounted[slot] = 1;
        overall.bytes += sizes[slot];
        overall.fileCount++;
      }
    });
  }
  return { each: each as Record<Suggestion, Total>, overall };
}
