import type { ReactElement } from 'react';

import { ALL_CLEAR_ICON } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Footnote, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSuggestionTotals } from '@/hooks/useFileList';
import { formatBytes } from '@/locales/format';
import type { SuggestionTotals } from '@/services/storage/query/suggestionTotals';

import { SuggestionRows } from './SuggestionRows';

export const WORTH_A_LOOK = 'Worth a look';

function sumInWords({ overall, repeatedBytes }: SuggestionTotals): string {
  const together = `Together ${formatBytes(overall.bytes)}.`;
  return repeatedBytes === 0
    ? together
    : `${together} The rows add up to ${formatBytes(repeatedBytes)} more, because some files are in more than one.`;
}

export function SuggestionsScreen(): ReactElement {
  const totals = useSuggestionTotals();
  const ordinary = totals?.lists.filter(({ fromCamera }) => !fromCamera) ?? [];
  const cameras = totals?.lists.filter(({ fromCamera }) => fromCamera) ?? [];
  return (
    <Screen title={WORTH_A_LOOK} action={<RescanButton />}>
      <ScanStatus />
      {totals?.lists.length === 0 && (
        <EmptyState icon={ALL_CLEAR_ICON} title="All cleared" body="Nothing is left to suggest." />
      )}
      {totals && ordinary.length > 0 && (
        <>
          <SuggestionRows lists={ordinary} />
          <Footnote>{sumInWords(totals)}</Footnote>
          <Footnote>
            Nothing is ticked for you. Protected folders are left out. So are synced folders and
            backups, apart from older chat backups.
          </Footnote>
        </>
      )}
      {cameras.length > 0 && (
        <Section label="From your camera">
          <SuggestionRows lists={cameras} />
          <Footnote>These may be your only copies, so no total counts them.</Footnote>
        </Section>
      )}
    </Screen>
  );
}
