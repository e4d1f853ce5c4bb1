import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { EmptyFolderSelection } from '@/services/tools/emptyFolders/emptyFolderSelection';
import type { EmptyFolder } from '@/services/tools/emptyFolders/findEmptyFolders';

import { useProgress, useTask, type TaskControls } from './useTask';
import { useVolume } from './useVolume';

export interface EmptyFolderSearch extends TaskControls<void, EmptyFolder[]> {
  rows: EmptyFolder[] | null;
  phase: 'scan' | 'search' | null;
  selection: EmptyFolderSelection;
  tickedCount: number;
}

/** Looks at storage afresh on each visit. */
export function useEmptyFolders(): EmptyFolderSearch {
  const { emptyFolders } = useVolume();
  const search = useTask(emptyFolders.task, () => emptyFolders.find());
  const { start } = search;
  useEffect(() => start(), [start]);
  const { selection } = emptyFolders;
  return {
    ...search,
    selection,
    tickedCount: useStore(selection.state).paths.size,
    rows: useStore(emptyFolders.state).result,
    phase: useProgress(emptyFolders.task),
  };
}
