import type { FileIndex } from '@/services/fileIndex/fileIndex';
import type { Steps } from '@/services/tasks/steps';
import { SUGGESTIONS, type Suggestion, type Total } from '@/types/storage';

import type { QueryContext } from './fileFilter';
import { matchFiles } from './matchFiles';

export function* suggestionTotals(
  index: FileIndex,
  context: QueryContext
): Steps<Record<Suggestion, Total>> {
  const totals: Partial<Record<Suggestion, Total>> = {};
  for (const suggestion of SUGGESTIONS) {
    const { bytes, fileCount } = yield* matchFiles(index, { suggestion }, context);
    totals[suggestion] = { bytes, fileCount };
  }
  return totals as Record<Suggestion, Total>;
}
