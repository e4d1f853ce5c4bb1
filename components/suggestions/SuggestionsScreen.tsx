import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ageLabelOf } from '@/components/files/filterWords';
import { ALL_CLEAR_ICON, LIST_ICONS } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Footnote, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useSuggestionTotals } from '@/hooks/useFileList';
import { countOf, formatBytes } from '@/services/format/format';
import { SUGGESTION_RULES } from '@/services/query/suggestions';
import { SUGGESTIONS } from '@/types/storage';

export const WORTH_A_LOOK = 'Worth a look';

export function SuggestionsScreen(): ReactElement {
  const totals = useSuggestionTotals();
  const found =
    totals &&
    SUGGESTIONS.map(id => ({ id, ...totals.each[id] }))
      .filter(({ fileCount }) => fileCount > 0)
      .sort((a, b) => b.bytes - a.bytes);
  return (
    <Screen title={WORTH_A_LOOK} action={<RescanButton />}>
      <ScanStatus />
      {found?.length === 0 && (
        <EmptyState icon={ALL_CLEAR_ICON} title="All cleared" body="Nothing is left to suggest." />
      )}
      {totals && found && found.length > 0 && (
        <>
          <RowGroup>
            {found.map(({ id, bytes, fileCount }) => (
              <Row
                key={id}
                icon={LIST_ICONS[id]}
                title={LIST_ICONS[id].title}
                lines={[
                  [
                    countOf(fileCount, 'file'),
                    SUGGESTION_RULES[id].before && ageLabelOf(SUGGESTION_RULES[id]),
                  ]
                    .filter(Boolean)
                    .join(', ')
                    .toLowerCase(),
                ]}
                value={formatBytes(bytes)}
                onPress={() => router.push(`/suggestion/${id}`)}
              />
            ))}
          </RowGroup>
          <Footnote>
            Together {formatBytes(totals.overall.bytes)}, with each file counted once and the
            camera’s files left out. Nothing is ticked for you, and nothing in a protected folder is
            suggested.
          </Footnote>
        </>
      )}
    </Screen>
  );
}
