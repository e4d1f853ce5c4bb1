import { parentOf } from '@/services/device/paths';

import type { EmptyFolder } from './findEmptyFolders';

/**
 * A tick goes to, or leaves, all that is beneath the row. Unticking also unticks the folders above
 * it, which could not be removed while it stays.
 */
export function withRowToggled(
  rows: EmptyFolder[],
  ticked: ReadonlySet<string>,
  position: number
): Set<string> {
  const { path, depth } = rows[position];
  const result = new Set(ticked);
  const isTicking = !ticked.has(path);
  for (let i = position; i === position || rows[i]?.depth > depth; i++) {
    if (isTicking) result.add(rows[i].path);
    else result.delete(rows[i].path);
  }
  if (!isTicking) for (let above = parentOf(path); result.delete(above);) above = parentOf(above);
  return result;
}
