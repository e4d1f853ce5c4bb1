import {
  formatBytes,
  formatDate,
  formatDay,
  formatMonth,
  formatShortMonth,
  formatYear,
} from '@/locales/format';
import { t } from '@/locales/i18n';
import type { FileKind } from '@/services/storage/categories/fileKinds';
import { isSourceId, type Source } from '@/services/storage/categories/sources';
import {
  monthOf,
  timeOf,
  type AgeRange,
  type Moment,
  type Period,
} from '@/services/storage/query/age';
import { wholeMonthsOf, yearOf } from '@/services/storage/query/months';
import type { Narrowing } from '@/services/storage/query/narrowing';

export const kindLabelOf = (kind: FileKind): string => t(`filters.kinds.${kind}`);
export const sizeLabelOf = (largerThan: number): string =>
  t('filters.over', { size: formatBytes(largerThan) });

export function sourceLabelOf(source: Source | null): string {
  if (source === null) return t('filters.noSource');
  return isSourceId(source) ? t(`filters.sources.${source}`) : source;
}

type Span = Exclude<Moment, { day: string }>;

function inLargestUnit({ ago, unit }: Span): { count: number; unit: Span['unit'] | 'year' } {
  return unit === 'month' && ago % 12 === 0
    ? { count: ago / 12, unit: 'year' }
    : { count: ago, unit };
}

/** Such as "3 months", "1 year" or "1 Jun 2024". */
export function momentLabelOf(moment: Moment): string {
  if ('day' in moment) return formatDate(timeOf(moment, 0));
  const { count, unit } = inLargestUnit(moment);
  return t(`filters.span.${unit}`, { count });
}

export function ageLabelOf({ since, before }: AgeRange): string {
  if (since && before)
    return t('filters.between', { least: momentLabelOf(before), most: momentLabelOf(since) });
  const moment = since ?? before;
  if (!moment) return t('filters.anyAge');
  const side = since ? 'since' : 'before';
  if ('day' in moment) return t(`filters.date.${side}`, { date: momentLabelOf(moment) });
  const { count, unit } = inLargestUnit(moment);
  return t(`filters.ages.${side}.${unit}`, { count });
}

function monthsLabelOf({ from, before }: Period): string {
  if (monthOf(from).before === before) return formatMonth(from);
  const year = yearOf(from);
  if (year.from === from && year.before === before) return formatYear(from);
  return t('filters.months', { first: formatShortMonth(from), last: formatShortMonth(before - 1) });
}

export function newLabelOf(periodStart: number | null): string {
  return periodStart === null
    ? t('changes.newFiles')
    : t('changes.newSince', { day: formatDay(periodStart) });
}

/** Each chosen filter in words, with the change that takes it off. */
export function narrowingLabelsOf(
  chosen: Narrowing,
  periodStart: number | null = null
): { title: string; without: Narrowing }[] {
  const { type, source, since, before, largerThan, isNew } = chosen;
  const months = wholeMonthsOf(chosen);
  const labels: [title: string | false | null | undefined, without: Narrowing][] = [
    [type && kindLabelOf(type), { type: undefined }],
    [source !== undefined && sourceLabelOf(source), { source: undefined }],
    [months && monthsLabelOf(months), { since: undefined, before: undefined }],
    [!months && since && ageLabelOf({ since }), { since: undefined }],
    [!months && before && ageLabelOf({ before }), { before: undefined }],
    [isNew && newLabelOf(periodStart), { isNew: undefined }],
    [largerThan !== undefined && sizeLabelOf(largerThan), { largerThan: undefined }],
  ];
  return labels.flatMap(([title, without]) => (title ? { title, without } : []));
}
