import { sourceLabelOf } from '@/components/files/filterWords';
import { t } from '@/locales/i18n';
import { formatPath } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';
import type { FolderTotal } from '@/services/platform/records/schemas';
import { folderInfoAt } from '@/services/storage/categories/placeOf';
import { CAMERA, isSourceId } from '@/services/storage/categories/sources';
import type { Volume } from '@/types/storage';

const NAMED_KINDS = ['photo', 'video', 'audio', 'backup'] as const;

/** A folder's files as their owner would call them, such as "WhatsApp videos". */
export function placeNameOf({ path, kind }: FolderTotal, volumes: Volume[]): string {
  const { area, app, source } = folderInfoAt(path, volumes);
  const maker = source ?? app;
  if (nameOf(path) === '.thumbnails') return t('review.places.thumbnails');
  if (area === 'download') return t('review.places.downloads');
  if (!maker) return nameOf(formatPath(path, volumes));
  if (isSourceId(maker) && maker !== CAMERA) return sourceLabelOf(maker);
  const named = NAMED_KINDS.find(known => known === kind) ?? 'mixed';
  return t(`review.places.${named}`, { source: sourceLabelOf(maker) });
}
