import { relativeTo } from '@/services/device/paths';

import type { EmptyFolder } from './findEmptyFolders';

/**
 * The rows that a tap on this one changes. A tick goes to, or leaves, all that is beneath the row.
 * Unticking also unticks the folders above it, which could not be removed while it stays.
 */
export function rowsTiedTo(
  rows: EmptyFolder[],
  { path }: EmptyFolder,
  isTicking: boolean
): EmptyFolder[] {
  return rows.filter(
    row =>
      relativeTo(path, row.path) !== null || (!isTicking && relativeTo(row.path, path) !== null)
  );
}
