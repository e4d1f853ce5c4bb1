import { countOf, formatBytes, formatDate } from '@/locales/format';
import { timeOf, type AgeRange, type Moment } from '@/services/storage/query/age';

export const sourceLabelOf = (source: string | null): string => source ?? 'Elsewhere';
export const sizeLabelOf = (largerThan: number): string => `Over ${formatBytes(largerThan)}`;

/** Such as "3 months", "1 year" or "1 Jun 2024". */
export function momentLabelOf(moment: Moment): string {
  if ('day' in moment) return formatDate(timeOf(moment, 0));
  const { ago, unit } = moment;
  return unit === 'month' && ago % 12 === 0 ? countOf(ago / 12, 'year') : countOf(ago, unit);
}

export function ageLabelOf({ since, before }: AgeRange): string {
  if (since && before) return `${momentLabelOf(before)} to ${momentLabelOf(since)} old`;
  const moment = since ?? before;
  if (!moment) return 'Any age';
  const label = momentLabelOf(moment);
  if ('day' in moment) return `${since ? 'Since' : 'Before'} ${label}`;
  return `${since ? 'Newer' : 'Older'} than ${label.replace(/^1 /, 'a ')}`;
}
