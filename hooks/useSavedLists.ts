import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { SavedList, SaveProblem } from '@/services/storage/savedLists';

import { services } from './appServices';
import { useVolume } from './useVolume';

export interface SavedListControls {
  /** Those of the shown volume, the newest first. */
  lists: SavedList[];
  add(name: string, filter: FileFilter): Promise<SaveProblem | null>;
  rename(list: SavedList, name: string): Promise<SaveProblem | null>;
  remove(list: SavedList): Promise<SaveProblem | null>;
}

export function useSavedLists(): SavedListControls {
  const { savedLists } = services;
  const tools = useVolume();
  const { id } = tools.volume;
  return {
    lists: useStore(
      savedLists.all.state,
      useShallow(({ items }) => items.filter(({ volumeId }) => volumeId === id))
    ),
    add: (name, filter) => savedLists.add(id, name, filter),
    rename: (list, name) => savedLists.rename(list, name),
    remove(list) {
      tools.lists.open({ filter: list.filter }).dispatchIfInUse({ type: 'cleared' });
      return savedLists.remove(list);
    },
  };
}
