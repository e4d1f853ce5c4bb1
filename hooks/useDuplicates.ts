import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { reasonAlone } from '@/locales/phrases';
import type { ReasonCode } from '@/services/platform/errors/reasons';
import type { DuplicateResult, DuplicateState } from '@/services/tools/duplicates/duplicateFinder';
import type { DuplicateProgress } from '@/services/tools/duplicates/duplicateSearch';
import { duplicateSelection } from '@/services/tools/duplicates/duplicateSelection';
import type { KeepRule } from '@/services/tools/duplicates/groups';

import { openReview } from './useReview';
import { useProgress, useTask, type TaskControls } from './useTask';
import { useVolume } from './useVolume';

export interface DuplicateChoices extends DuplicateState {
  /** Why the last choice could not be made. `path` is the copy that it was about. */
  refusal: { message: string; path?: string } | null;
  setKeepRule(rule: KeepRule): void;
  setMark(groupId: string, path: string, keeps: boolean): void;
  /** Without an id, for every group. */
  setLeftOut(isLeftOut: boolean, groupId?: string): void;
}

export function useDuplicates(): DuplicateChoices {
  const { duplicates } = useVolume();
  const { mutate, data: refusal = null } = useMutation({
    mutationFn: async ({ choice, path }: { choice: Promise<ReasonCode | null>; path?: string }) => {
      const reason = await choice;
      return reason && { message: reasonAlone(reason), path };
    },
  });
  const report = (choice: Promise<ReasonCode | null>, path?: string): void =>
    mutate({ choice, path });
  return {
    ...useStore(duplicates.state),
    refusal,
    setKeepRule: rule => report(duplicates.setKeepRule(rule)),
    setMark: (groupId, path, keeps) => report(duplicates.setMark(groupId, path, keeps), path),
    setLeftOut: (isLeftOut, groupId) => report(duplicates.setLeftOut(isLeftOut, groupId)),
  };
}

/** Opens the Review sheet on one group's spare copies or, without an id, on all that are selected. */
export function useDuplicateReview(groupId?: string): () => void {
  const { duplicates } = useVolume();
  return () => openReview(duplicateSelection(duplicates, groupId));
}

export function useDuplicateSearch(): TaskControls<void, DuplicateResult> {
  const { duplicates } = useVolume();
  return useTask(duplicates.task, () => duplicates.find());
}

export function useDuplicateProgress(): DuplicateProgress | null {
  return useProgress(useVolume().duplicates.task);
}
