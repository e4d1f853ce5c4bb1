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
    advice: "Your camera's videos are not in this list. Keep any that you could not get again.",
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
    advice:
      'A later backup has replaced each of these. The current and newest ones are never listed.',
  },
  unfinishedDownloads: {
    rules: ['Unfinished'],
    advice: 'A download cannot go on once its file is deleted.',
  },
};

/** For the list of the camera's files in any suggestion. */
export const CAMERA_WORDS = {
  rule: 'From your camera',
  advice: 'These may be your only copies. Save any that you want somewhere else first.',
};
