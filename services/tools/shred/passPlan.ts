import type { PassCount } from '@/services/platform/records/schemas';

export type Pattern = 0x00 | 0xff | 'random';

export const PASS_PATTERNS: Record<PassCount, Pattern[]> = {
  1: ['random'],
  3: [0x00, 0xff, 'random'],
  7: [0x00, 0xff, 'random', 0x00, 0xff, 'random', 'random'],
};

export const CHUNK_BYTES = 1_048_576;
export const CONFIRMATION_WORD = 'SHRED';

/** `pass` counts from 1. A pass over an empty file is whole as soon as it starts. */
export function progressOf(
  pass: number,
  passes: number,
  bytesWritten: number,
  sizeBytes: number
): number {
  return (pass - 1 + (sizeBytes === 0 ? 1 : bytesWritten / sizeBytes)) / passes;
}

/** Keyboards add a space after a word, and lower its case. */
export function isConfirmation(typed: string): boolean {
  return typed.trim().toUpperCase() === CONFIRMATION_WORD;
}
