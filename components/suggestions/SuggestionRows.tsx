import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ageLabelOf } from '@/components/files/filterWords';
import { LIST_ICONS } from '@/components/icons';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { countOf, formatBytes } from '@/locales/format';
import { SUGGESTION_RULES } from '@/services/storage/query/suggestions';
import type { SuggestionList } from '@/services/storage/query/suggestionTotals';

function lineOf({ suggestion, fileCount, fromCamera }: SuggestionList): string {
  const { before } = SUGGESTION_RULES[suggestion];
  const count = countOf(fileCount, fromCamera ? 'camera file' : 'file');
  return before ? `${count}, ${ageLabelOf({ before }).toLowerCase()}` : count;
}

export function SuggestionRows({ lists }: { lists: SuggestionList[] }): ReactElement {
  return (
    <RowGroup>
      {lists.map(list => (
        <Row
          key={list.suggestion}
          icon={LIST_ICONS[list.suggestion]}
          title={LIST_ICONS[list.suggestion].title}
          lines={[lineOf(list)]}
          value={formatBytes(list.bytes)}
          onPress={() =>
            router.push(`/suggestion/${list.suggestion}${list.fromCamera ? '?from=camera' : ''}`)
          }
        />
      ))}
    </RowGroup>
  );
}
