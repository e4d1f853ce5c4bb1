import { ORIGINS, type Origin } from '@/services/storage/categories/origins';
import type { FileEntry } from '@/types/storage';

import type { Naming } from './copyNames';
import type { Need } from './neededCopies';

/** What a copy's name and surroundings say about it. Protection has no part in this. */
export interface CopyFacts extends Naming {
  /** Every path to the file: more than one with a hard link or a second mount. */
  paths: string[];
  origin: Origin;
  need: Need | null;
  /** Hidden, or in a place that is emptied unasked: a temporary folder, a backup or an app's data. */
  isOutOfSight: boolean;
  /** An app may work from such a folder, or the owner may have put the file away on purpose. */
  isFolderOutOfSight: boolean;
  /** Audio in a folder whose every track is also in one other folder, which stays. */
  isInRepeatedAlbum: boolean;
}

/** A copy as the search found it. */
export interface FoundCopy extends FileEntry {
  indexId: number;
  facts: CopyFacts;
}

export interface FoundGroup {
  /** The content's SHA-256. */
  id: string;
  /** Newest first. */
  copies: FoundCopy[];
}

/** Negative when the owner would sooner find and open `a`. */
export function compareHomes(a: CopyFacts, b: CopyFacts): number {
  if (a.isOutOfSight !== b.isOutOfSight) return a.isOutOfSight ? 1 : -1;
  if (a.hasPassingName !== b.hasPassingName) return a.hasPassingName ? 1 : -1;
  if (a.hasKnownType !== b.hasKnownType) return a.hasKnownType ? -1 : 1;
  if (a.origin !== b.origin) return ORIGINS.indexOf(a.origin) - ORIGINS.indexOf(b.origin);
  return Number(a.isInRepeatedAlbum) - Number(b.isInRepeatedAlbum);
}

/** Whether the owner, left with `twin` alone, could still find it and open it as they did `copy`. */
export function canStandIn(twin: CopyFacts, copy: CopyFacts): boolean {
  const opensAsWell = twin.format === copy.format || (copy.hasPassingName && !twin.hasPassingName);
  return opensAsWell && !twin.isOutOfSight;
}
