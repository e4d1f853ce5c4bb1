import { errorCodeOf } from '@/services/device/errors';
import type { EngineErrorCode } from '@/services/device/gateway';

/** A failure whose message is written for the user. */
export class AppError extends Error {}

export class CancelledError extends AppError {
  constructor() {
    super('Cancelled');
  }
}

export const ACCESS_REMOVED = 'Storage access was removed';

export class AccessRemovedError extends AppError {
  constructor() {
    super(ACCESS_REMOVED);
  }
}

const REASONS: Record<EngineErrorCode, string> = {
  NOT_FOUND: 'It is no longer there',
  DENIED: 'Android does not allow it here',
  NOT_EMPTY: 'The folder is not empty',
  WRONG_KIND: 'It is not an ordinary file',
  NO_SPACE: 'The storage is full',
  GARBLED_NAME: 'Its name is not valid text, so it cannot be told from other files',
  CANCELLED: 'Cancelled',
  IO: 'The storage reported an error',
};

/** Never the system's own message, which may hold a path that would then be stored. */
export function reasonOf(error: unknown): string {
  return error instanceof AppError ? error.message : REASONS[errorCodeOf(error)];
}
