import * as z from 'zod/mini';

import type { ReasonCode } from '@/services/platform/errors/reasons';

// How the records of stored format 1 become those of format 2.

/** Format 1 stored a shred's failure as its sentence. Each entry is how one of them starts. */
const SHRED_ERRORS: [string, ReasonCode][] = [
  ['It is no longer there', 'NOT_FOUND'],
  ['Android does not allow it here', 'DENIED'],
  ['The folder is not empty', 'NOT_EMPTY'],
  ['It is not an ordinary file', 'WRONG_KIND'],
  ['The storage is full', 'NO_SPACE'],
  ['Its name is not valid text', 'GARBLED_NAME'],
  ['Cancelled', 'CANCELLED'],
  ['Storage access was removed', 'ACCESS_REMOVED'],
  ['Cannot write to this file', 'CANNOT_WRITE'],
  ['The file has changed since you chose it', 'NOT_THE_CHOSEN_FILE'],
  ['The file is still there after deleting', 'STILL_THERE'],
  ['The app was closed before it finished', 'APP_CLOSED'],
  ['The app was closed after the last pass', 'APP_CLOSED_WHILE_DELETING'],
];

/** One that tried every item. */
const endedCleanupSchema = z.object({
  status: z.enum(['done', 'partial']),
  itemCount: z.number(),
  failedCount: z.number(),
});

export function upgradeFromFormatOne(key: string, data: unknown): unknown {
  if (!(data instanceof Object)) return data;
  if (key.startsWith('cleanup:')) {
    const counts = endedCleanupSchema.safeParse(data).data;
    const removedCount = counts ? counts.itemCount - counts.failedCount : null;
    return { ...data, removedCount, stoppedBy: null, folders: [], failures: [] };
  }
  if (key.startsWith('shred:') && 'error' in data && typeof data.error === 'string') {
    const sentence = data.error;
    return {
      ...data,
      error: SHRED_ERRORS.find(([start]) => sentence.startsWith(start))?.[1] ?? 'IO',
    };
  }
  return data;
}

/** A scan's cached lists. Only the key matters: it marks the scan that format 1 showed. */
export const LISTS_PREFIX = 'details:';
export const FOLDER_SIZES_PREFIX = 'folders:';
