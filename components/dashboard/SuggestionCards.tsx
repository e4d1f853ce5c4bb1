import { router } from 'expo-router';
import { type ReactElement } from 'react';

import { LIST_ICONS } from '@/components/icons';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { countOf, formatBytes } from '@/services/format/format';
import { suggestionTotals } from '@/services/query/suggestionTotals';
import { SUGGESTIONS } from '@/types/storage';

export function SuggestionCards(): ReactElement | null {
  const lists = useIndexQuery(['suggestions'], suggestionTotals).data;
  const shown = SUGGESTIONS.filter(id => lists && lists[id].fileCount > 0);
  if (!lists || shown.length === 0) return null;
  return (
    <Section label="Worth a look">
      {shown.map(id => (
        <RowGroup key={id}>
          <Row
            icon={LIST_ICONS[id]}
            title={LIST_ICONS[id].title}
            lines={[
              countOf(lists[id].fileCount, 'file') +
                (id === 'oldDownloads' ? ', six months or older' : ''),
            ]}
            value={formatBytes(lists[id].bytes)}
            onPress={() => router.push(`/suggestion/${id}`)}
          />
        </RowGroup>
      ))}
    </Section>
  );
}
