import type { ReasonCode } from '@/services/platform/errors/reasons';

/** Why a removal or a shred failed. Each stands alone or opens a message, so it has no full stop. */
export const reasons = {
  NOT_FOUND: 'It is no longer there',
  DENIED: 'Android does not allow it here',
  NOT_EMPTY: 'The folder is not empty',
  WRONG_KIND: 'It is not an ordinary file',
  LINKED: 'A folder on its path is now a link to somewhere else',
  CHANGED: 'changed since scan',
  NO_SPACE: 'The storage is full',
  NAME_TAKEN: 'Another file has that name',
  NAME_TOO_LONG: 'Its name is too long for this',
  GARBLED_NAME: 'Its name is not valid text, so it cannot be told from other files',
  CANCELLED: 'Cancelled',
  IO: 'The storage reported an error',
  ACCESS_REMOVED: 'Storage access was removed',
  VOLUME_REMOVED: 'Its card or drive was removed',
  READ_ONLY:
    'This Android version lets apps only read a card, so nothing on it can be removed here',
  PROTECTED: 'It is in a folder that you protected',
  PROTECTION_UNKNOWN: 'Your list of protected folders could not be read, so nothing can be removed',
  STANDARD_FOLDER: 'Android or a sync app expects this folder to be there',
  OUTSIDE_STORAGE: 'It is not in the storage that this app looks after',
  KEPT_COPY_CHANGED: 'The copy you kept is gone or has changed, so this one stays',
  KEPT_COPY_IS_SAME_FILE: 'The copy you kept is this same file under another path, so it stays',
  CANNOT_WRITE: 'Cannot write to this file',
  NOT_THE_CHOSEN_FILE: 'The file has changed since you chose it',
  REPLACED: 'Another app saved a new file under this name, so that file stays',
  WRITTEN_MEANWHILE: 'Another app wrote to the file during the shred, so it stays',
  UNRECORDED:
    'History cannot be saved now, so an interrupted shred would leave no record of the damaged file',
  APP_CLOSED: 'The app was closed before it finished',
  APP_CLOSED_WHILE_DELETING: 'The app was closed after the last pass',
  STILL_THERE: 'The file is still there after deleting',
  OUTCOME_UNKNOWN:
    'The storage stopped answering, so it is not known what became of some files. Scan again',
  UNEXPECTED: 'Something went wrong in the app',
} as const satisfies Record<ReasonCode, string>;
