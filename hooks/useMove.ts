import { useMutation } from '@tanstack/react-query';

import { reasonAlone } from '@/locales/phrases';
import { moveTargetsFor } from '@/services/operations/plan/move';
import { planToMoveBack } from '@/services/operations/plan/moveBack';
import type { Plan, PlannedFile } from '@/services/operations/plan/plan';
import type { ReviewState } from '@/services/operations/selection/review';
import { reasonCodeOf } from '@/services/platform/errors/reasons';
import type { MountedVolume } from '@/services/platform/volumes';
import {
  moveSuggestionLists,
  type SuggestionList,
} from '@/services/storage/query/suggestionTotals';

import { services } from './appServices';
import { useIndexQuery } from './useIndexQuery';
import { undoWith } from './useReview';
import { useVolume } from './useVolume';

/** Where the files of the shown volume can be moved. */
export function useMoveTargets(): MountedVolume[] {
  const { volume, mounted } = useVolume();
  return moveTargetsFor(volume.root, mounted);
}

/** Only the phone's own files, since nobody frees a card by filling the phone. */
export function useMoveSuggestions(): SuggestionList[] {
  const { isPrimary } = useVolume().volume;
  const isOffered = useMoveTargets().length > 0 && isPrimary;
  const { data } = useIndexQuery(['moveSuggestions'], isOffered ? moveSuggestionLists : null);
  return (isOffered && data) || [];
}

/** The target's free bytes after the reviewed move: below zero if it cannot fit, and null while that is unknown. */
export function useFreeAfterMove({ target, neededBytes, ways }: ReviewState): number | null {
  const free = useVolume().mounted.find(({ id }) => id === target?.id)?.capacity.freeBytes;
  if (free === undefined) return null;
  const atLeast = free - ways.untrashedOverview.bytes;
  if (neededBytes === null) return atLeast >= 0 ? atLeast : null;
  return free - neededBytes;
}

export function useMoveBack(
  moved: PlannedFile[],
  subject: Plan['subject']
): { start(): void; isStarting: boolean; error: string | null } {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => undoWith(await planToMoveBack(services, moved, subject)),
  });
  return {
    start: () => mutate(),
    isStarting: isPending,
    error: error && reasonAlone(reasonCodeOf(error)),
  };
}
