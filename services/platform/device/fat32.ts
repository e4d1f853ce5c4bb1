// The limits of the format that most cards of up to 32 GB have.

/** No file can have this many bytes. The card says so only when a write reaches it. */
export const FAT32_FILE_LIMIT = 2 ** 32;

export const FAT32_TIME_STEP_MS = 2000;

/** exFAT refuses the same characters. */
export function isCardName(name: string): boolean {
  return !/["*:<>?\\|\0-\x1f]/.test(name);
}

/** Whether a card has kept a time as well as it can. It has no times before 1980, or after 2107. */
export function isSameCardTime(wanted: number, kept: number): boolean {
  const isBeyondIt = wanted < Date.UTC(1980, 0, 2) || wanted > Date.UTC(2107, 11, 30);
  return isBeyondIt || Math.abs(wanted - kept) <= FAT32_TIME_STEP_MS;
}

const ZONE_STEP_MS = 15 * 60_000;
const WIDEST_ZONE_GAP_MS = 26 * 3_600_000;

/** FAT32 stores local time, so a card's times shift when it is mounted in another time zone. */
export function isSameInSomeZone(a: number, b: number): boolean {
  const gap = Math.abs(a - b);
  return gap <= WIDEST_ZONE_GAP_MS && gap % ZONE_STEP_MS === 0;
}
