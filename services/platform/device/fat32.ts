// The limits of the format that most cards of up to 32 GB have.

/** No file can have this many bytes. The card says so only when a write reaches it. */
export const FAT32_FILE_LIMIT = 2 ** 32;

export const FAT32_TIME_STEP_MS = 2000;

/** exFAT refuses the same characters. */
export function isCardName(name: string): boolean {
  return !/["*:<>?\\|\0-\x1f]/.test(name);
}
