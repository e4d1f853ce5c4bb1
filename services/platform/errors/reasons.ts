import { engineCodeOf } from '@/services/platform/device/errors';
import { ENGINE_ERROR_CODES } from '@/services/platform/device/gateway';

/** Why something failed. Records store these, so none is ever renamed. */
export const REASON_CODES = [
  ...ENGINE_ERROR_CODES,
  'ACCESS_REMOVED',
  'VOLUME_REMOVED',
  'READ_ONLY',
  'PROTECTED',
  'PROTECTION_UNKNOWN',
  'STANDARD_FOLDER',
  'OUTSIDE_STORAGE',
  'KEPT_COPY_CHANGED',
  'KEPT_COPY_IS_SAME_FILE',
  'CANNOT_WRITE',
  'NOT_THE_CHOSEN_FILE',
  'REPLACED',
  'WRITTEN_MEANWHILE',
  'UNRECORDED',
  'APP_CLOSED',
  'APP_CLOSED_WHILE_DELETING',
  'STILL_THERE',
  'OUTCOME_UNKNOWN',
  'ALREADY_IN_TRASH',
  'NOT_IN_TRASH',
  'DOES_NOT_FIT',
  'TARGET_FULL',
  'TARGET_PROTECTED',
  'ALREADY_THERE',
  'NAME_NOT_ALLOWED',
  'COPY_DIFFERS',
  'TIME_NOT_KEPT',
  'ONLY_COPIED',
  'BUSY',
  'NO_STORAGE',
  'SCAN_INCOMPLETE',
  'HISTORY_UNCHANGED',
  'NOT_CONFIRMED',
  'LAST_COPY',
  'PROTECTED_COPY',
  'UNEXPECTED',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

/** A failure that the app expects, and explains. */
export class Refusal extends Error {
  constructor(readonly reason: ReasonCode) {
    super(reason);
  }
}

export class VolumeRemovedError extends Refusal {
  constructor(readonly volumeName: string) {
    super('VOLUME_REMOVED');
  }
}

export class CancelledError extends Refusal {
  constructor() {
    super('CANCELLED');
  }
}

export class AccessRemovedError extends Refusal {
  constructor() {
    super('ACCESS_REMOVED');
  }
}

export function reasonCodeOf(error: unknown): ReasonCode {
  return error instanceof Refusal ? error.reason : (engineCodeOf(error) ?? 'UNEXPECTED');
}
