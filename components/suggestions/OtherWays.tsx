import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LIST_ICONS, TOOL_ICONS } from '@/components/icons';
import { NotScannedRow } from '@/components/notScanned/NotScannedRow';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useMoveSuggestions } from '@/hooks/useMove';
import { useTrashTotal } from '@/hooks/useTrash';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';

import { openSuggestion } from './OfferSection';
import { groupTitleOf, offerLineOf } from './offerWords';

/** What frees space apart from the lists that can be ticked. */
export function OtherWays(): ReactElement {
  const t = useWords();
  const movable = useMoveSuggestions();
  const trash = useTrashTotal();
  return (
    <>
      {movable.length > 0 && (
        <Section label={t('move.suggested')}>
          <RowGroup>
            {movable.map(list => (
              <Row
                key={list.suggestion}
                icon={LIST_ICONS[list.suggestion]}
                title={groupTitleOf(list)}
                lines={[offerLineOf(list, list.fileCount)]}
                value={formatBytes(list.bytes)}
                onPress={() => openSuggestion(list.suggestion, true)}
              />
            ))}
          </RowGroup>
          <Footnote>{t('move.suggestedNote')}</Footnote>
        </Section>
      )}
      <Section label={t('suggestions.sections.more')}>
        <RowGroup>
          <Row
            icon={LIST_ICONS.trash}
            title={t('trash.title')}
            value={formatBytes(trash.bytes)}
            onPress={() => router.push('/trash')}
          />
          <Row
            icon={TOOL_ICONS.cache}
            title={t('shell.tools.cache')}
            onPress={() => router.push('/cache')}
          />
          <Row
            icon={TOOL_ICONS.duplicates}
            title={t('shell.tools.duplicates')}
            onPress={() => router.push('/duplicates')}
          />
          <NotScannedRow />
        </RowGroup>
      </Section>
    </>
  );
}
