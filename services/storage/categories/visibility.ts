export const VISIBILITIES = ['visible', 'hidden', 'trashed', 'pending'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const TRASH_DAYS = 30;

/** How Android renames a file that is in the trash, or one that is still being written. */
const TRASHED = /^\.trashed-(\d+)-(?=.)/i;
const PENDING = /^\.pending-/i;

export function visibilityOf(name: string): Visibility {
  if (!name.startsWith('.')) return 'visible';
  if (TRASHED.test(name)) return 'trashed';
  return PENDING.test(name) ? 'pending' : 'hidden';
}

export function isListed(visibility: Visibility, showHidden: boolean): boolean {
  return showHidden || visibility === 'visible' || visibility === 'trashed';
}

export function originalNameOf(name: string): string {
  return name.replace(TRASHED, '');
}

/** How the names start of the files that Android may delete from this second on. */
export function trashPrefixOf(expirySeconds: number): string {
  return `.trashed-${expirySeconds}-`;
}

/** When Android may delete a trashed file, in milliseconds. Null for any other. */
export function expiryOf(name: string): number | null {
  const seconds = TRASHED.exec(name)?.[1];
  return seconds ? Number(seconds) * 1000 : null;
}
