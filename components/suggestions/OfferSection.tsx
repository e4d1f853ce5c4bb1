import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { RowGroup, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import type { ClearOutPage } from '@/hooks/useClearOut';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { canBeTickedWhole, type Offer } from '@/services/operations/selection/offers';
import { space } from '@/theme/layout';
import type { Suggestion } from '@/types/storage';

import { groupTitleOf, offerLineOf } from './offerWords';

export function openSuggestion(suggestion: Suggestion, fromCamera = false): void {
  router.push(`/suggestion/${suggestion}${fromCamera ? '?from=camera' : ''}`);
}

function OfferRow({ offer, page }: { offer: Offer; page: ClearOutPage }): ReactElement {
  const t = useWords();
  const { isReadOnly } = useVolume().volume;
  const { id, suggestion, filter, fileCount } = offer;
  const { ticked, keptCount = 0 } = page.standings?.get(id) ?? {};
  const tickedCount = ticked?.fileCount ?? 0;
  const part = tickedCount > 0 && tickedCount !== fileCount && ticked;
  const canTickMore = canBeTickedWhole(offer) && tickedCount < fileCount - keptCount;
  const title = groupTitleOf(offer);
  return (
    <WithTick
      label={t(filter.fromCamera ? 'suggestions.camera.select' : 'files.select', { name: title })}
      isTicked={part ? 'mixed' : tickedCount > 0}
      onToggle={() => page.clearOut.setOffers([offer], canTickMore)}
      instead={(isReadOnly || !(tickedCount > 0 || canTickMore)) && <Icon name="remove-outline" />}
    >
      <Row
        title={title}
        lines={[
          offerLineOf(filter, fileCount),
          part &&
            t('suggestions.partTicked', { count: part.fileCount, size: formatBytes(part.bytes) }),
          keptCount > 0 && t('suggestions.kept', { count: keptCount }),
        ]}
        value={formatBytes(offer.bytes)}
        onPress={() =>
          suggestion ? openSuggestion(suggestion, filter.fromCamera) : router.push(`/saved/${id}`)
        }
        style={{ ...BESIDE_TICK, paddingVertical: space.medium, paddingEnd: space.screen }}
      />
    </WithTick>
  );
}

interface Props {
  label: string;
  offers: Offer[];
  page: ClearOutPage;
  children?: ReactNode;
}

export function OfferSection({ label, offers, page, children }: Props): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {offers.map(offer => (
          <OfferRow key={offer.id} offer={offer} page={page} />
        ))}
      </RowGroup>
      {children}
    </Section>
  );
}
