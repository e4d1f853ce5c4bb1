import dayjs from 'dayjs';

import { joinPath, relativeTo } from '@/services/platform/device/paths';
import {
  reasonCodeOf,
  VolumeRemovedError,
  type ReasonCode,
} from '@/services/platform/errors/reasons';
import { volumeHolding } from '@/services/platform/volumes';
import { dateOf, UNKNOWN_DATE } from '@/services/storage/dates/fileDate';
import type { FileEntry, Total, Volume } from '@/types/storage';

import { formatBytes, formatDate, formatDateTime } from './format';
import { isolate, isRightToLeft, t } from './i18n';

type OptionalText = string | false | null | undefined;

const RIGHT_TO_LEFT_MARK = '\u200F';

/** Only for facts that each stand by themselves, never for a sentence's parts. Skips empty ones. */
export function joinFacts(facts: OptionalText[], separator: 'comma' | 'dot' = 'comma'): string {
  const given = facts.flatMap(fact => fact || []);
  const parts = isRightToLeft() ? given.map(fact => RIGHT_TO_LEFT_MARK + isolate(fact)) : given;
  return parts.join(t(`common.separators.${separator}`));
}

export function joinSentences(sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(t('common.separators.sentence'));
}

export function formatTotal({ fileCount, bytes }: Total): string {
  return joinFacts([t('common.files', { count: fileCount }), formatBytes(bytes)]);
}

export function formatFileDate(file: FileEntry, format = formatDate): string {
  const date = dateOf(file);
  return date === UNKNOWN_DATE ? t('files.dateUnknown') : format(date);
}

/** From `limit` on, the next unit reads better. Years come last. */
const AGE_UNITS = [
  { unit: 'minute', limit: 45 },
  { unit: 'hour', limit: 22 },
  { unit: 'day', limit: 26 },
  { unit: 'month', limit: 11 },
] as const;

export function formatAge(time: number, now: number): string {
  // A time that lies ahead has no age: the clock has been set back since.
  if (time - now > 60_000) return t('scan.onDate', { time: formatDateTime(time) });
  if (now - time < 60_000) return t('scan.justNow');
  const countIn = (unit: dayjs.QUnitType): number => Math.round(dayjs(now).diff(time, unit, true));
  const unit = AGE_UNITS.find(step => countIn(step.unit) < step.limit)?.unit ?? 'year';
  return t(`scan.ago.${unit}`, { count: countIn(unit) });
}

/** Android names a card or a drive itself. */
export function volumeNameOf({ isPrimary, label }: Pick<Volume, 'isPrimary' | 'label'>): string {
  return isPrimary ? t('common.internalStorage') : label;
}

/** A path as its owner knows it: from the volume's root, after the name of a card or drive. */
export function formatPath(path: string, volumes: Volume[]): string {
  const volume = volumeHolding(volumes, path);
  if (!volume) return path;
  const relative = relativeTo(volume.root, path) ?? '';
  return volume.isPrimary && relative !== '' ? relative : joinPath(volumeNameOf(volume), relative);
}

/** Never the system's own message, which may hold a path. */
export function reasonOf(error: unknown): string {
  return error instanceof VolumeRemovedError
    ? t('scan.volumeRemoved', { volume: error.volumeName })
    : t(`reasons.${reasonCodeOf(error)}`);
}

export function reasonAlone(reason: ReasonCode): string {
  return t('common.reasonAlone', { reason: t(`reasons.${reason}`) });
}
