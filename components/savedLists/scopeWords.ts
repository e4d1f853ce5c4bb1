import { narrowingLabelsOf, sourceLabelOf } from '@/components/files/filterWords';
import { quoteName } from '@/locales/format';
import { t } from '@/locales/i18n';
import { joinFacts } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import { LONGEST_LIST_NAME } from '@/services/storage/savedLists';

type PathFormat = (path: string) => string;

/** The parts of a filter that have no chip of their own. */
export function scopeLabelsOf(filter: FileFilter, formatPath: PathFormat): string[] {
  const { category, suggestion, fromCamera, inTrash, beneath = [], outside = [], search } = filter;
  const named = (path: string): string => quoteName(nameOf(formatPath(path)));
  return [
    category && t(`category.names.${category}`),
    suggestion && t(`suggestions.lists.${suggestion}.title`),
    fromCamera && t('suggestions.camera.title'),
    inTrash && t('trash.title'),
    ...beneath.map(path => t('common.inFolder', { folder: named(path) })),
    outside.length > 0 && t('changes.apartFrom', { folders: joinFacts(outside.map(named)) }),
    search && t('filters.named', { words: quoteName(search) }),
  ].flatMap(label => label || []);
}

export function suggestedNameOf(filter: FileFilter, formatPath: PathFormat): string {
  const { type, source } = filter;
  const isOfASource = source && (type === 'photo' || type === 'video' || type === 'audio');
  const rest = isOfASource
    ? { ...filter, category: undefined, type: undefined, source: undefined }
    : filter;
  const name = joinFacts([
    isOfASource && t(`review.places.${type}`, { source: sourceLabelOf(source) }),
    ...scopeLabelsOf(rest, formatPath),
    ...narrowingLabelsOf(rest).map(({ title }) => title),
  ]);
  return Array.from(name).slice(0, LONGEST_LIST_NAME).join('');
}
