import { sourceLabelOf } from '@/components/files/filterWords';
import { t } from '@/locales/i18n';
import { formatPath } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';
import type { FolderTotal } from '@/services/platform/records/schemas';
import { folderInfoAt } from '@/services/storage/categories/placeOf';
import {
  CAMERA,
  isSourceId,
  SCREEN_RECORDINGS,
  SCREENSHOTS,
} from '@/services/storage/categories/sources';
import type { Volume } from '@/types/storage';

const NAMED_KINDS = ['photo', 'video', 'audio', 'backup'] as const;

/** A folder's files as their owner would call them, such as "WhatsApp videos". */
export function placeNameOf({ path, kind }: FolderTotal, volumes: Volume[]): string {
  const { area, app, source } = folderInfoAt(path, volumes);
  const maker = source ?? app;
  if (nameOf(path) === '.thumbnails') return t('review.places.thumbnails');
  if (area === 'download') return t('review.places.downloads');
  if (maker === SCREENSHOTS || maker === SCREEN_RECORDINGS) return sourceLabelOf(maker);
  // An album's or a podcast's own name says more than "Music".
  if (!maker || (isSourceId(maker) && maker !== CAMERA)) return nameOf(formatPath(path, volumes));
  const named = NAMED_KINDS.find(known => known === kind) ?? 'mixed';
  return t(`review.places.${named}`, { source: sourceLabelOf(maker) });
}
