import { isShot } from '@/services/storage/bursts/shots';
import {
  categoryOf,
  isFromCamera,
  isInTrash,
  isLooseInstaller,
  isMedia,
  type FileClass,
} from '@/services/storage/categories/fileClass';
import { isFromMessenger } from '@/services/storage/categories/folderInfo';
import { SCREENSHOTS } from '@/services/storage/categories/sources';
import type { FileEntry, Suggestion } from '@/types/storage';

import { monthsAgo, type Moment } from './age';
import { supersededBackups } from './oldBackups';

export interface SuggestionRule {
  accepts(fileClass: FileClass): boolean;
  before?: Moment;
  /** Its age counts from when a file came to this phone, whatever its name says. */
  goesByArrival?: true;
  largerThan?: number;
  /** Other rules leave synced folders and backups' trees alone. */
  entersManagedTrees?: true;
  /** For a rule that must see its few candidates side by side. */
  pick?(candidates: FileEntry[]): FileEntry[];
}

export const SUGGESTION_RULES: Record<Suggestion, SuggestionRule> = {
  installers: { accepts: isLooseInstaller },
  trash: { accepts: isInTrash },
  oldDownloads: {
    accepts: fileClass => categoryOf(fileClass) === 'downloads',
    before: monthsAgo(6),
    goesByArrival: true,
  },
  largeVideos: { accepts: ({ kind }) => kind === 'video', largerThan: 500_000_000 },
  oldChatMedia: {
    accepts: fileClass => isMedia(fileClass) && fileClass.folderInfo.origin === 'chat',
    before: monthsAgo(12),
  },
  oldScreenshots: {
    accepts: ({ kind, folderInfo }) => kind === 'photo' && folderInfo.source === SCREENSHOTS,
    before: monthsAgo(3),
  },
  oldChatBackups: {
    accepts: ({ kind, folderInfo }) => kind === 'backup' && isFromMessenger(folderInfo),
    entersManagedTrees: true,
    pick: supersededBackups,
  },
  // One in an app's own folder may be that app's way to store a file.
  unfinishedDownloads: {
    accepts: ({ kind, folderInfo }) => kind === 'unfinished' && folderInfo.area !== 'appPrivate',
    before: { ago: 1, unit: 'week' },
  },
  bursts: { accepts: isShot },
  oldCameraVideos: {
    accepts: fileClass => fileClass.kind === 'video' && isFromCamera(fileClass),
    before: monthsAgo(12),
  },
  oldCameraPhotos: {
    accepts: fileClass => fileClass.kind === 'photo' && isFromCamera(fileClass),
    before: monthsAgo(12),
  },
};

/** The limits that a list has by being a suggestion. */
export function ownLimitsOf(filter: {
  suggestion?: Suggestion;
}): Pick<SuggestionRule, 'before' | 'largerThan'> {
  return filter.suggestion ? SUGGESTION_RULES[filter.suggestion] : {};
}
