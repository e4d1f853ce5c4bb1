import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { ageLabelOf } from '@/components/files/filterWords';
import { LIST_ICONS } from '@/components/icons';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { SUGGESTION_RULES } from '@/services/storage/query/suggestions';
import type { SuggestionList } from '@/services/storage/query/suggestionTotals';

function lineOf(t: TFunction, { suggestion, fileCount, fromCamera }: SuggestionList): string {
  const { before } = SUGGESTION_RULES[suggestion];
  const count = t(fromCamera ? 'suggestions.camera.files' : 'common.files', { count: fileCount });
  return joinFacts([count, before && ageLabelOf({ before })], 'dot');
}

export function SuggestionRows({ lists }: { lists: SuggestionList[] }): ReactElement {
  const t = useWords();
  return (
    <RowGroup>
      {lists.map(list => (
        <Row
          key={list.suggestion}
          icon={LIST_ICONS[list.suggestion]}
          title={t(`suggestions.lists.${list.suggestion}.title`)}
          lines={[lineOf(t, list)]}
          value={formatBytes(list.bytes)}
          onPress={() =>
            router.push(`/suggestion/${list.suggestion}${list.fromCamera ? '?from=camera' : ''}`)
          }
        />
      ))}
    </RowGroup>
  );
}
