import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { RowGroup, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { BESIDE_TICK, WithTick } from '@/components/ui/WithTick';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import type { ClearOut } from '@/services/operations/selection/clearOut';
import { canBeTickedWhole, type Offer } from '@/services/operations/selection/offers';
import { space } from '@/theme/layout';
import type { Suggestion } from '@/types/storage';

import { groupTitleOf, offerLineOf } from './offerWords';

export function openSuggestion(suggestion: Suggestion, fromCamera = false): void {
  router.push(`/suggestion/${suggestion}${fromCamera ? '?from=camera' : ''}`);
}

function OfferRow({ offer, clearOut }: { offer: Offer; clearOut: ClearOut }): ReactElement {
  const t = useWords();
  const { isReadOnly } = useVolume().volume;
  const { id, suggestion, filter, fileCount } = offer;
  const ticked = clearOut.tickedIn(offer);
  const part = ticked?.fileCount === fileCount ? null : ticked;
  const title = groupTitleOf(offer);
  return (
    <WithTick
      label={t(filter.fromCamera ? 'suggestions.camera.select' : 'files.select', { name: title })}
      isTicked={part ? 'mixed' : ticked !== null}
      onToggle={() => clearOut.setOffers([offer], !ticked)}
      instead={
        (isReadOnly || !(ticked || canBeTickedWhole(offer))) && <Icon name="remove-outline" />
      }
    >
      <Row
        title={title}
        lines={[
          offerLineOf(filter, fileCount),
          part &&
            t('suggestions.partTicked', { count: part.fileCount, size: formatBytes(part.bytes) }),
        ]}
        value={formatBytes(offer.bytes)}
        onPress={() =>
          suggestion ? openSuggestion(suggestion, filter.fromCamera) : router.push(`/saved/${id}`)
        }
        style={{ ...BESIDE_TICK, paddingVertical: space.medium, paddingRight: space.screen }}
      />
    </WithTick>
  );
}

interface Props {
  label: string;
  offers: Offer[];
  clearOut: ClearOut;
  children?: ReactNode;
}

export function OfferSection({ label, offers, clearOut, children }: Props): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {offers.map(offer => (
          <OfferRow key={offer.id} offer={offer} clearOut={clearOut} />
        ))}
      </RowGroup>
      {children}
    </Section>
  );
}
