import dayjs from 'dayjs';

import {
  categoryOf,
  isInTrash,
  isLooseInstaller,
  isMedia,
  type FileClass,
} from '@/services/categories/fileClass';
import { isFromMessenger, SCREENSHOTS } from '@/services/categories/folderInfo';
import type { FileEntry, Suggestion } from '@/types/storage';

import { supersededBackups } from './oldBackups';

export interface SuggestionRule {
  accepts(fileClass: FileClass): boolean;
  olderThan?: [amount: number, unit: dayjs.ManipulateType];
  largerThan?: number;
  /** For a rule that must see its few candidates side by side. */
  pick?(candidates: FileEntry[]): FileEntry[];
}

export const SUGGESTION_RULES: Record<Suggestion, SuggestionRule> = {
  installers: { accepts: isLooseInstaller },
  trash: { accepts: isInTrash },
  oldDownloads: {
    accepts: fileClass => categoryOf(fileClass) === 'downloads',
    olderThan: [6, 'month'],
  },
  largeVideos: { accepts: ({ kind }) => kind === 'video', largerThan: 500_000_000 },
  oldChatMedia: {
    accepts: fileClass => isMedia(fileClass) && isFromMessenger(fileClass.folderInfo),
    olderThan: [1, 'year'],
  },
  oldScreenshots: {
    accepts: ({ kind, folderInfo }) => kind === 'photo' && folderInfo.source === SCREENSHOTS,
    olderThan: [3, 'month'],
  },
  oldChatBackups: {
    accepts: ({ kind, folderInfo }) => kind === 'backup' && isFromMessenger(folderInfo),
    pick: supersededBackups,
  },
  // One in an app's own folder may be that app's way to store a file.
  unfinishedDownloads: {
    accepts: ({ kind, folderInfo }) => kind === 'unfinished' && folderInfo.area !== 'appPrivate',
    olderThan: [1, 'week'],
  },
};

export function cutOffOf({ olderThan }: SuggestionRule, now: number): number {
  return olderThan
    ? dayjs(now)
        .subtract(...olderThan)
        .valueOf()
    : Infinity;
}
