import { useMemo, type ReactElement } from 'react';

import { openReview } from '@/hooks/useReview';
import type { ListStore } from '@/services/operations/selection/listStore';
import type { TickedList } from '@/services/operations/selection/listTicks';
import { isFile } from '@/services/operations/selection/selection';
import type { FileEntry } from '@/types/storage';

import { Viewer } from './Viewer';

interface Props {
  store: ListStore;
  ticked: TickedList;
  first: FileEntry;
  onClose(last: FileEntry): void;
}

/** More than a burst, which one tap can pass. */
const ROWS_AHEAD = 150;

export function ListViewer({ store, ticked, ...props }: Props): ReactElement | null {
  const { rows, bursts, matches, browsed } = ticked.list;
  const files = useMemo(() => rows.filter(row => isFile(row)), [rows]);
  if (files.length === 0) return null;
  return (
    <Viewer
      {...props}
      reel={{
        files,
        bursts,
        isMarked: file => store.tickOf(file) === true,
        mark: (marked, isMarked) => store.set(marked, isMarked),
      }}
      count={(browsed?.files ?? matches).fileCount}
      marked={ticked.files}
      onArrive={position => {
        store.notePlace(files[position]);
        if (position + ROWS_AHEAD > files.length) store.showMore();
      }}
      onReview={() => openReview(store)}
    />
  );
}
