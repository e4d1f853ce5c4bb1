import { ENGINE_ERROR_CODES, type EngineErrorCode } from '@/modules/storage-bridge/src/types';

/** Has the shape of the errors that the native module throws. */
export class DeviceError extends Error {
  constructor(
    readonly code: EngineErrorCode,
    message: string = code
  ) {
    super(message);
  }
}

export function toErrorCode(code: unknown): EngineErrorCode {
  return ENGINE_ERROR_CODES.find(known => known === code) ?? 'IO';
}

/** Expo adds a prefix to messages, so only the code tells failures apart. */
export function errorCodeOf(error: unknown): EngineErrorCode {
  return toErrorCode(error instanceof Object && 'code' in error ? error.code : null);
}
