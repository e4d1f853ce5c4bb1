import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { isFromCamera } from '@/services/storage/categories/fileClass';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { sizeBoundOf, type FilePage } from '@/services/storage/fileIndex/filePage';
import {
  MOVE_SUGGESTIONS,
  SUGGESTIONS,
  type RemovalSuggestion,
  type Suggestion,
  type Total,
} from '@/types/storage';

import type { QueryContext } from './fileFilter';
import { matchFiles } from './matchFiles';

export interface SuggestionList extends Total {
  suggestion: Suggestion;
  fromCamera: boolean;
}

export interface SuggestionTotals {
  each: Record<RemovalSuggestion, Total>;
  /** Counts no file twice, and none of the camera's. */
  overall: Total;
  /** What the lists that make up `overall` come to beyond it, by holding the same files. */
  repeatedBytes: number;
}

export function* suggestionTotals(
  index: FileIndex,
  context: QueryContext
): Steps<SuggestionTotals> {
  const each: Partial<Record<RemovalSuggestion, Total>> = {};
  const overall = { bytes: 0, fileCount: 0 };
  const repeated = { bytes: 0, fileCount: 0 };
  const isCameras = index.classes.maskOf(isFromCamera);
  const countedByPage = new Map<FilePage, Uint8Array>();
  for (const suggestion of SUGGESTIONS) {
    const { bytes, fileCount, pages } = yield* matchFiles(index, { suggestion }, context);
    const cameras = { bytes: 0, fileCount: 0 };
    yield* eachInSteps(pages, 1, ({ page, slots }) => {
      const { sizes, classIds } = page;
      const isCounted = countedByPage.get(page) ?? new Uint8Array(sizes.length);
      countedByPage.set(page, isCounted);
      // Most files are neither the camera's nor counted before, so only those that are cost a sum.
      const mayBeCameras = sizeBoundOf(page, isCameras) >= 0;
      for (let position = 0, end = slots.length; position < end; position++) {
        const slot = slots[position];
        const total =
          mayBeCameras && isCameras[classIds[slot]] ? cameras : isCounted[slot]++ && repeated;
        if (!total) continue;
        total.bytes += sizes[slot];
        total.fileCount++;
      }
    });
    each[suggestion] = { bytes, fileCount };
    const others = { bytes: bytes - cameras.bytes, fileCount: fileCount - cameras.fileCount };
    overall.bytes += others.bytes;
    overall.fileCount += others.fileCount;
  }
  return {
    each: each as Record<RemovalSuggestion, Total>,
    overall: {
      bytes: overall.bytes - repeated.bytes,
      fileCount: overall.fileCount - repeated.fileCount,
    },
    repeatedBytes: repeated.bytes,
  };
}

/** The lists that are offered for moving, and hold a file. */
export function* moveSuggestionLists(
  index: FileIndex,
  context: QueryContext
): Steps<SuggestionList[]> {
  const lists: SuggestionList[] = [];
  for (const suggestion of MOVE_SUGGESTIONS) {
    const { bytes, fileCount } = yield* matchFiles(index, { suggestion }, context);
    if (fileCount > 0) lists.push({ suggestion, fromCamera: true, bytes, fileCount });
  }
  return lists;
}
