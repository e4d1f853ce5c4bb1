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

/** Expo adds a prefix to messages, so only the code tells failures apart. */
export function engineCodeOf(error: unknown): EngineErrorCode | undefined {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  return ENGINE_ERROR_CODES.find(known => known === code);
}

export function errorCodeOf(error: unknown): EngineErrorCode {
  return engineCodeOf(error) ?? 'IO';
}
