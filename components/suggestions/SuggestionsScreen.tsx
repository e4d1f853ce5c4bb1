import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { ALL_CLEAR_ICON } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Footnote, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSuggestionTotals } from '@/hooks/useFileList';
import { useMoveSuggestions } from '@/hooks/useMove';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinSentences } from '@/locales/phrases';
import type { SuggestionTotals } from '@/services/storage/query/suggestionTotals';

import { SuggestionRows } from './SuggestionRows';

function sumInWords(t: TFunction, { overall, repeatedBytes }: SuggestionTotals): string {
  return joinSentences([
    t('suggestions.together', { size: formatBytes(overall.bytes) }),
    repeatedBytes > 0 && t('suggestions.overlap', { size: formatBytes(repeatedBytes) }),
  ]);
}

export function SuggestionsScreen(): ReactElement {
  const t = useWords();
  const totals = useSuggestionTotals();
  const movable = useMoveSuggestions();
  const ordinary = totals?.lists.filter(({ fromCamera }) => !fromCamera) ?? [];
  const cameras = totals?.lists.filter(({ fromCamera }) => fromCamera) ?? [];
  return (
    <Screen title={t('suggestions.title')} action={<RescanButton />}>
      <ScanStatus />
      <ReadOnlyNote />
      {totals?.lists.length === 0 && movable.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title={t('suggestions.emptyTitle')}
          body={t('suggestions.emptyBody')}
        />
      )}
      {totals && ordinary.length > 0 && (
        <>
          <SuggestionRows lists={ordinary} />
          <Footnote>{sumInWords(t, totals)}</Footnote>
          <Footnote>{t('suggestions.leftOut')}</Footnote>
        </>
      )}
      {movable.length > 0 && (
        <Section label={t('move.suggested')}>
          <SuggestionRows lists={movable} />
          <Footnote>{t('move.suggestedNote')}</Footnote>
        </Section>
      )}
      {cameras.length > 0 && (
        <Section label={t('suggestions.camera.title')}>
          <SuggestionRows lists={cameras} />
          <Footnote>{t('suggestions.camera.notCounted')}</Footnote>
        </Section>
      )}
    </Screen>
  );
}
