import dayjs from 'dayjs';

import type { FileEntry, ListId } from '@/types/storage';

import {
  categoryOf,
  isInTrash,
  isLooseInstaller,
  isSamePart,
  partsOf,
  type PartName,
  type Traits,
} from './traits';
import { isListed } from './visibility';

export const LIST_LENGTH = 100;
const LARGE_VIDEO_BYTES = 500_000_000;
const OLD_DOWNLOAD_MONTHS = 6;

/** Which files a list holds. Size and time stand apart so that the index can test them quickly. */
export interface ListRule {
  accepts(traits: Traits): boolean;
  largerThan: number;
  modifiedBefore: number;
}

export interface ListContext {
  showHidden: boolean;
  /** When the scan began. */
  startedAt: number;
}

function baseRule(id: ListId, startedAt: number): Pick<ListRule, 'accepts'> & Partial<ListRule> {
  switch (id) {
    case 'installers':
      return { accepts: isLooseInstaller };
    case 'trash':
      return { accepts: isInTrash };
    case 'oldDownloads':
      return {
        accepts: traits => categoryOf(traits) === 'downloads',
        modifiedBefore: dayjs(startedAt).subtract(OLD_DOWNLOAD_MONTHS, 'month').valueOf(),
      };
    case 'largeVideos':
      return { accepts: ({ kind }) => kind === 'video', largerThan: LARGE_VIDEO_BYTES };
    default:
      return { accepts: traits => categoryOf(traits) === id };
  }
}

export function listRule(id: ListId, context: ListContext, part?: PartName | null): ListRule {
  const { accepts, largerThan = -1, modifiedBefore = Infinity } = baseRule(id, context.startedAt);
  return {
    largerThan,
    modifiedBefore,
    accepts: traits =>
      isListed(traits.visibility, context.showHidden) &&
      accepts(traits) &&
      (!part || partsOf(traits).some(other => isSamePart(other, part))),
  };
}

export function ruleTakes(rule: ListRule, traits: Traits, file: FileEntry): boolean {
  return (
    file.sizeBytes > rule.largerThan &&
    file.modifiedAt < rule.modifiedBefore &&
    rule.accepts(traits)
  );
}
