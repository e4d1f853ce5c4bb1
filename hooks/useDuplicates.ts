import { useState } from 'react';
import { useStore } from 'zustand';

import type { DuplicateResult, DuplicateState } from '@/services/duplicates/duplicateFinder';
import type { DuplicateProgress } from '@/services/duplicates/duplicateSearch';
import type { KeepRule } from '@/services/duplicates/groups';

import { useProgress, useTask, type TaskControls } from './useTask';
import { useVolume } from './useVolume';

export interface DuplicateChoices extends DuplicateState {
  /** Why the last choice could not be made. `path` is the copy that it was about. */
  refusal: { message: string; path?: string } | null;
  setKeepRule(rule: KeepRule): void;
  toggleKeep(groupId: string, path: string): void;
  /** Without an id, for every group. */
  setLeftOut(isLeftOut: boolean, groupId?: string): void;
}

export function useDuplicates(): DuplicateChoices {
  const { duplicates } = useVolume();
  const [refusal, setRefusal] = useState<DuplicateChoices['refusal']>(null);
  const report = (message: string | null, path?: string): void =>
    setRefusal(message === null ? null : { message, path });
  return {
    ...useStore(duplicates.state),
    refusal,
    setKeepRule: rule => report(duplicates.setKeepRule(rule)),
    toggleKeep: (groupId, path) => report(duplicates.toggleKeep(groupId, path), path),
    setLeftOut: (isLeftOut, groupId) => report(duplicates.setLeftOut(isLeftOut, groupId)),
  };
}

export function useDuplicateSearch(): TaskControls<void, DuplicateResult> {
  const { duplicates } = useVolume();
  return useTask(duplicates.task, () => duplicates.find());
}

export function useDuplicateProgress(): DuplicateProgress | null {
  return useProgress(useVolume().duplicates.task);
}
