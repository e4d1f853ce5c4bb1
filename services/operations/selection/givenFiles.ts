import { createStore } from 'zustand/vanilla';

import { planToDelete, type Plan } from '@/services/operations/plan/plan';
import { filterInSteps, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { unchangedIn } from '@/services/storage/query/matchSets';
import type { FileEntry } from '@/types/storage';

import { isFile, type Selection } from './selection';

interface Origin {
  index: FileIndex | null;
  subject: Plan['subject'];
  onUnticked?(files: FileEntry[]): void;
}

const FILES_PER_STEP = 2000;

/** For files that one button stands for, such as a row's own Delete. All start ticked. */
export function selectionOf(files: FileEntry[], { index, subject, onUnticked }: Origin): Selection {
  const state = createStore(() => ({ spared: new Set<string>() }));
  function ticked(): Steps<FileEntry[]> {
    const { spared } = state.getState();
    return filterInSteps(files, FILES_PER_STEP, ({ path }) => !spared.has(path));
  }
  return {
    state,
    settled: async () => {},
    tickOf: ({ path }) => !state.getState().spared.has(path),
    set(items, isTicked) {
      const spared = new Set(state.getState().spared);
      for (const { path } of items) spared[isTicked ? 'delete' : 'add'](path);
      state.setState({ spared });
      if (!isTicked) onUnticked?.(items.filter(isFile));
    },
    *plan() {
      return { ...planToDelete('dashboard', yield* ticked()), subject };
    },
    *files() {
      return index && (yield* unchangedIn(index, yield* ticked()));
    },
  };
}
