import { createStore } from 'zustand/vanilla';

import { planToDelete } from '@/services/operations/plan/plan';
import type { FileEntry } from '@/types/storage';

import type { Selection } from './selection';

/** For a row's own Delete. Who spares the file on the sheet spares it in its list too. */
export function selectionOfOne(file: FileEntry, list: Selection): Selection {
  const state = createStore(() => ({ isTicked: true }));
  return {
    state,
    settled: async () => {},
    tickOf: () => state.getState().isTicked,
    set(_items, isTicked) {
      state.setState({ isTicked });
      if (!isTicked) list.set([file], false);
    },
    *plan() {
      return planToDelete('dashboard', state.getState().isTicked ? [file] : []);
    },
  };
}
