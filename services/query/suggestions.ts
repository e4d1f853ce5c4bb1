import {
  categoryOf,
  isInTrash,
  isLooseInstaller,
  isMedia,
  type FileClass,
} from '@/services/categories/fileClass';
import { isFromMessenger, SCREENSHOTS } from '@/services/categories/folderInfo';
import type { FileEntry, Suggestion } from '@/types/storage';

import { monthsAgo, type Moment } from './age';
import { supersededBackups } from './oldBackups';

export interface SuggestionRule {
  accepts(fileClass: FileClass): boolean;
  before?: Moment;
  largerThan?: number;
  /** For a rule that must see its few candidates side by side. */
  pick?(candidates: FileEntry[]): FileEntry[];
}

export const SUGGESTION_RULES: Record<Suggestion, SuggestionRule> = {
  installers: { accepts: isLooseInstaller },
  trash: { accepts: isInTrash },
  oldDownloads: {
    accepts: fileClass => categoryOf(fileClass) === 'downloads',
    before: monthsAgo(6),
  },
  largeVideos: { accepts: ({ kind }) => kind === 'video', largerThan: 500_000_000 },
  oldChatMedia: {
    accepts: fileClass => isMedia(fileClass) && isFromMessenger(fileClass.folderInfo),
    before: monthsAgo(12),
  },
  oldScreenshots: {
    accepts: ({ kind, folderInfo }) => kind === 'photo' && folderInfo.source === SCREENSHOTS,
    before: monthsAgo(3),
  },
  oldChatBackups: {
    accepts: ({ kind, folderInfo }) => kind === 'backup' && isFromMessenger(folderInfo),
    pick: supersededBackups,
  },
  // One in an app's own folder may be that app's way to store a file.
  unfinishedDownloads: {
    accepts: ({ kind, folderInfo }) => kind === 'unfinished' && folderInfo.area !== 'appPrivate',
    before: { ago: 1, unit: 'week' },
  },
};

/** The limits that a list has by being a suggestion. */
export function ownLimitsOf(filter: {
  suggestion?: Suggestion;
}): Pick<SuggestionRule, 'before' | 'largerThan'> {
  return filter.suggestion ? SUGGESTION_RULES[filter.suggestion] : {};
}
