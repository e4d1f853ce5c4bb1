import { useState, type ReactElement } from 'react';

import { ALL_CLEAR_ICON } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useClearOut } from '@/hooks/useClearOut';
import { useSuggestionTotals } from '@/hooks/useFileList';
import { openReview } from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { formatTotal, joinSentences } from '@/locales/phrases';

import { OfferSection } from './OfferSection';
import { OtherWays } from './OtherWays';

export function SuggestionsScreen(): ReactElement {
  const t = useWords();
  const totals = useSuggestionTotals();
  const page = useClearOut();
  const { clearOut, isReady, ticked } = page;
  const [repeatsTrashing, setRepeatsTrashing] = useState(false);
  const { offers, lastTime } = clearOut;
  const others = offers.filter(({ filter }) => !filter.fromCamera);
  const replaceable = others.filter(({ holdsOwn }) => !holdsOwn);
  return (
    <Screen
      title={t('suggestions.title')}
      action={<RescanButton />}
      footer={
        ticked && (
          <SelectionBar
            summary={formatTotal(ticked)}
            actionTitle={t('files.deleteSelected')}
            isEmpty={false}
            onAction={() => openReview(clearOut, repeatsTrashing ? { action: 'trash' } : {})}
            onClear={() => clearOut.setOffers(offers, false)}
          />
        )
      }
    >
      <ScanStatus />
      <ReadOnlyNote />
      <Banner message={clearOut.isResumed && t('files.notes.resumed')} />
      {isReady && offers.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title={t('suggestions.emptyTitle')}
          body={t('suggestions.emptyBody')}
        />
      )}
      {lastTime.offers.length > 0 && (
        <Button
          kind="soft"
          icon="repeat"
          title={t('suggestions.asLastTime')}
          onPress={() => {
            clearOut.setOffers(lastTime.offers, true);
            setRepeatsTrashing(lastTime.wasTrashed);
          }}
        />
      )}
      <OfferSection
        label={t('savedLists.title')}
        offers={replaceable.filter(({ name }) => name)}
        page={page}
      />
      <OfferSection
        label={t('suggestions.sections.replaceable')}
        offers={replaceable.filter(({ name }) => !name)}
        page={page}
      />
      <OfferSection
        label={t('suggestions.sections.own')}
        offers={others.filter(({ holdsOwn }) => holdsOwn)}
        page={page}
      />
      {totals && totals.overall.fileCount > 0 && (
        <Footnote>
          {joinSentences([
            t('suggestions.together', { size: formatBytes(totals.overall.bytes) }),
            totals.repeatedBytes > 0 &&
              t('suggestions.overlap', { size: formatBytes(totals.repeatedBytes) }),
            t('suggestions.leftOut'),
          ])}
        </Footnote>
      )}
      <OfferSection
        label={t('suggestions.camera.title')}
        offers={offers.filter(({ filter }) => filter.fromCamera)}
        page={page}
      >
        <Footnote>{t('suggestions.camera.notCounted')}</Footnote>
      </OfferSection>
      {isReady && <OtherWays />}
    </Screen>
  );
}
