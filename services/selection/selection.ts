/** What is ticked in a list. Selecting all of it names no item, so it costs nothing. */
export interface Selection<Item extends { path: string }> {
  isAll: boolean;
  /** By path: the ticked items or, with `isAll`, the unticked ones. */
  exceptions: ReadonlyMap<string, Item>;
}

export const NOTHING: Selection<never> = { isAll: false, exceptions: new Map<string, never>() };
export const EVERYTHING: Selection<never> = { ...NOTHING, isAll: true };

export function isSelected<Item extends { path: string }>(
  { isAll, exceptions }: Selection<Item>,
  path: string
): boolean {
  return isAll !== exceptions.has(path);
}

export function withItems<Item extends { path: string }>(
  selection: Selection<Item>,
  items: Item[],
  isTicked: boolean
): Selection<Item> {
  const exceptions = new Map(selection.exceptions);
  for (const item of items) {
    if (isTicked === selection.isAll) exceptions.delete(item.path);
    else exceptions.set(item.path, item);
  }
  return { ...selection, exceptions };
}
