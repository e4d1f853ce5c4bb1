import { ageLabelOf } from '@/components/files/filterWords';
import { t } from '@/locales/i18n';
import { joinFacts } from '@/locales/phrases';
import type { PlanGroup } from '@/services/operations/plan/plan';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import { ownLimitsOf } from '@/services/storage/query/suggestions';

export function groupTitleOf({ suggestion, name = '' }: PlanGroup): string {
  return suggestion ? t(`suggestions.lists.${suggestion}.title`) : name;
}

export function offerLineOf(filter: FileFilter, fileCount: number): string {
  const { before } = ownLimitsOf(filter);
  const count = t(filter.fromCamera ? 'suggestions.camera.files' : 'common.files', {
    count: fileCount,
  });
  return joinFacts([count, before && !filter.before && ageLabelOf({ before })], 'dot');
}
