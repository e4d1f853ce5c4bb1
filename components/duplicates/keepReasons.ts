import { t } from '@/locales/i18n';
import { joinFacts } from '@/locales/phrases';
import { reasonsToKeep, type Copy, type KeepRule } from '@/services/tools/duplicates/groups';

export function wordsForKeeping(copy: Copy, rule: KeepRule): string[] {
  const words = reasonsToKeep(copy, rule).map(reason => t(`duplicates.keptAs.${reason}`));
  return words.length === 0 && copy.chosenKeep ? [t('duplicates.yourChoice')] : words;
}

export function listOf(words: string[]): string {
  return joinFacts([...new Set(words)], 'dot');
}
