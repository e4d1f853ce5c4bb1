import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { Item } from '@/services/operations/selection/selection';

import type { List } from './useList';

export interface ListPlace<Line> {
  /** For the list that draws the lines. */
  scrolling: { listRef: RefObject<FlashListRef<Line> | null>; onScroll(): void };
  /** The row that the user came here for, or last looked at. */
  focusedPath: string | undefined;
  focus(row: Item): void;
}

/** Opens a list where the user left it. A line of a grid holds several rows, and a heading none. */
export function useListPlace<Line>(
  { store, list, isBehind, revealed }: List,
  lines: Line[],
  rowsIn: (line: Line) => Item[]
): ListPlace<Line> {
  const listRef = useRef<FlashListRef<Line>>(null);
  const hasArrived = useRef(false);
  const [focusedPath, setFocusedPath] = useState<string>();
  const lineOf = ({ path }: Item): number =>
    lines.findIndex(line => rowsIn(line).some(row => row.path === path));

  const arrive = useEffectEvent(async () => {
    const { place } = store;
    const index = place ? lineOf(place) : -1;
    const viewPosition = place === revealed ? 0.4 : 0;
    if (index > 0) await listRef.current?.scrollToIndex({ index, viewPosition, animated: false });
    hasArrived.current = true;
  });
  const isReady = list !== undefined && !isBehind;
  useEffect(() => {
    // The list measures its first lines in the frame after it gets them.
    const frame = requestAnimationFrame(() => isReady && void arrive());
    return () => {
      cancelAnimationFrame(frame);
      // A last scroll can be reported after the screen has gone.
      hasArrived.current = false;
    };
  }, [store, isReady]);

  function onScroll(): void {
    const top = listRef.current?.getFirstVisibleIndex() ?? 0;
    const [row = null] = top > 0 ? lines.slice(top, top + 2).flatMap(rowsIn) : [];
    if (hasArrived.current && isReady) store.notePlace(row);
  }

  function focus(row: Item): void {
    setFocusedPath(row.path);
    const index = lineOf(row);
    const { startIndex = 0, endIndex = 0 } = listRef.current?.computeVisibleIndices() ?? {};
    const isInView = (index > startIndex || startIndex === 0) && index < endIndex;
    if (index >= 0 && !isInView)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }

  return { scrolling: { listRef, onScroll }, focusedPath: focusedPath ?? revealed?.path, focus };
}
