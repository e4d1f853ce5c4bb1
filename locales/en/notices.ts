import type { NoticeId } from '@/services/platform/notices';

/** What the foot of every screen can say. */
export const notices = {
  couldNotSave:
    'Something could not be saved, most likely because the phone is full. Scanning and cleaning still work.',
  couldNotRead: 'Some saved data could not be read. Your files are not affected.',
  settingUnsaved: 'That setting could not be saved, so it lasts only until the app closes.',
  recordSetAside: 'A damaged record was set aside. Your files are not affected.',
  volumeRemoved: '{{volume}} was removed.',
  scanInterrupted: 'The last scan did not finish because the app was closed.',
  madeRoom: "The app's own records were full, so the oldest of them made room.",
  cleanupInterrupted: 'A cleanup stopped when the app was closed. Scan again to see what is left.',
  shredInterrupted: 'A shred stopped when the app was closed. History shows which file.',
  shredDone: 'The shred is done.',
  shredCancelled: 'The shred was cancelled. History says what became of the file.',
  shredFailed: 'A shred failed. History says why.',
} as const satisfies Record<NoticeId, string>;
