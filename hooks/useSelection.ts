import { useState } from 'react';

import {
  EVERYTHING,
  isSelected,
  NOTHING,
  withItems,
  type Selection,
} from '@/services/selection/selection';

export interface SelectionControls<Item extends { path: string }> extends Selection<Item> {
  has(item: { path: string }): boolean;
  set(items: Item[], isTicked: boolean): void;
  toggle(item: Item): void;
  selectAll(): void;
  clear(): void;
}

/** A screen reads it against its current rows, so it never outlives them. */
export function useSelection<Item extends { path: string }>(
  first: Selection<Item> = NOTHING
): SelectionControls<Item> {
  const [selection, setSelection] = useState(first);
  return {
    ...selection,
    has: ({ path }) => isSelected(selection, path),
    set: (items, isTicked) => setSelection(current => withItems(current, items, isTicked)),
    toggle: item =>
      setSelection(current => withItems(current, [item], !isSelected(current, item.path))),
    selectAll: () => setSelection(EVERYTHING),
    clear: () => setSelection(NOTHING),
  };
}
