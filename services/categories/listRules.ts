import dayjs from 'dayjs';

import type { FileEntry, ListId } from '@/types/storage';

import {
  categoryOf,
  isInTrash,
  isLooseInstaller,
  isSamePart,
  partsOf,
  type PartName,
  type FileClass,
} from './fileClass';
import { isListed } from './visibility';

export const LIST_LENGTH = 100;
const LARGE_VIDEO_BYTES = 500_000_000;
const OLD_DOWNLOAD_MONTHS = 6;

/** Which files a list holds. Size and time stand apart so that the index can test them quickly. */
export interface ListRule {
  accepts(fileClass: FileClass): boolean;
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
        accepts: fileClass => categoryOf(fileClass) === 'downloads',
        modifiedBefore: dayjs(startedAt).subtract(OLD_DOWNLOAD_MONTHS, 'month').valueOf(),
      };
    case 'largeVideos':
      return { accepts: ({ kind }) => kind === 'video', largerThan: LARGE_VIDEO_BYTES };
    default:
      return { accepts: fileClass => categoryOf(fileClass) === id };
  }
}

export function listRule(id: ListId, context: ListContext, part?: PartName | null): ListRule {
  const { accepts, largerThan = -1, modifiedBefore = Infinity } = baseRule(id, context.startedAt);
  return {
    largerThan,
    modifiedBefore,
    accepts: fileClass =>
      isListed(fileClass.visibility, context.showHidden) &&
      accepts(fileClass) &&
      (!part || partsOf(fileClass).some(other => isSamePart(other, part))),
  };
}

export function ruleTakes(rule: ListRule, fileClass: FileClass, file: FileEntry): boolean {
  return (
    file.sizeBytes > rule.largerThan &&
    file.modifiedAt < rule.modifiedBefore &&
    rule.accepts(fileClass)
  );
}
