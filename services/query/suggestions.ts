import dayjs from 'dayjs';

import {
  categoryOf,
  isInTrash,
  isLooseInstaller,
  type FileClass,
} from '@/services/categories/fileClass';
import type { Suggestion } from '@/types/storage';

export interface SuggestionRule {
  accepts(fileClass: FileClass): boolean;
  olderThan?: [amount: number, unit: dayjs.ManipulateType];
  largerThan?: number;
}

export const SUGGESTION_RULES: Record<Suggestion, SuggestionRule> = {
  installers: { accepts: isLooseInstaller },
  trash: { accepts: isInTrash },
  oldDownloads: {
    accepts: fileClass => categoryOf(fileClass) === 'downloads',
    olderThan: [6, 'month'],
  },
  largeVideos: { accepts: ({ kind }) => kind === 'video', largerThan: 500_000_000 },
};

export function cutOffOf({ olderThan }: SuggestionRule, now: number): number {
  return olderThan
    ? dayjs(now)
        .subtract(...olderThan)
        .valueOf()
    : Infinity;
}
