import type { Suggestion } from '@/types/storage';

/** Each suggestion's filters as its chips show them, and what to know before deleting. */
export const SUGGESTION_WORDS: Record<Suggestion, { rules: string[]; advice: string }> = {
  installers: {
    rules: ['Installers'],
    advice: 'An installed app does not need its installer. Keep any that you could not get again.',
  },
  trash: {
    rules: ['In the trash'],
    advice: 'These were put in the trash, and take up space until it is emptied.',
  },
  oldDownloads: {
    rules: ['Downloads', 'Older than 6 months'],
    advice: 'Keep any that you could not download again.',
  },
  largeVideos: {
    rules: ['Videos', 'Over 500 MB'],
    advice: 'Before you delete one, check that you have a copy if you want to keep it.',
  },
  oldChatMedia: {
    rules: ['From messengers', 'Older than a year'],
    advice: 'A chat can no longer show what you delete here.',
  },
  oldScreenshots: {
    rules: ['Screenshots', 'Older than 3 months'],
    advice: 'Look out for tickets, codes and receipts.',
  },
  oldChatBackups: {
    rules: ['Chat backups', 'Not the newest'],
    advice: "A messenger's current backup, and its newest dated one, are never listed.",
  },
  unfinishedDownloads: {
    rules: ['Unfinished', 'Older than a week'],
    advice: 'A download cannot go on once its file is deleted.',
  },
};
