import { ENTRY_LIMIT_MESSAGE } from '@/services/fileIndex/walkInto';
import type { ScanSnapshot } from '@/services/records/schemas';

/** Why "Not scanned" is larger than after a whole scan, if it is. */
export function whyIncomplete(snapshot: ScanSnapshot): string | null {
  const consequence = 'That is why so much is under Not scanned.';
  if (snapshot.reachedLimit) return `${ENTRY_LIMIT_MESSAGE} ${consequence}`;
  if (snapshot.status === 'cancelled')
    return `This scan was cancelled before it ended. ${consequence}`;
  if (snapshot.tooDeepCount > 0)
    return `This scan stopped at depth ${snapshot.depthUsed}. ${consequence}`;
  return null;
}
