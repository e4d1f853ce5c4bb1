import type { Suggestion } from '@/types/storage';

/** Each suggestion's chips, beside those of its age and size, and what to know before deleting. */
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
    rules: ['Downloads'],
    advice: 'Keep any that you could not download again.',
  },
  largeVideos: {
    rules: ['Videos'],
    advice: 'Before you delete one, check that you have a copy if you want to keep it.',
  },
  oldChatMedia: {
    rules: ['From messengers'],
    advice: 'A chat can no longer show what you delete here.',
  },
  oldScreenshots: {
    rules: ['Screenshots'],
    advice: 'Look out for tickets, codes and receipts.',
  },
  oldChatBackups: {
    rules: ['Chat backups', 'Not the newest'],
    advice: "A messenger's current backup, and its newest dated one, are never listed.",
  },
  unfinishedDownloads: {
    rules: ['Unfinished'],
    advice: 'A download cannot go on once its file is deleted.',
  },
};
