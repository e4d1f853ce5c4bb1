import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { Footnote } from '@/components/ui/Card';
import { useWords } from '@/hooks/useWords';
import { MOVE_SUGGESTIONS, type Suggestion } from '@/types/storage';

interface Props {
  suggestion: Suggestion;
  /** The camera's files never share a list with others, so that one Select all cannot take both. */
  fromCamera: boolean;
}

export function SuggestionScreen({ suggestion, fromCamera }: Props): ReactElement {
  const t = useWords();
  const { tone } = LIST_ICONS[suggestion];
  const rules = [
    ...(fromCamera ? [t('suggestions.camera.title')] : []),
    t(`suggestions.lists.${suggestion}.rule`),
    ...(suggestion === 'oldChatBackups' ? [t('suggestions.notNewest')] : []),
  ];
  const isAllCameras = suggestion === 'bursts' || MOVE_SUGGESTIONS.some(id => id === suggestion);
  const advice = t(
    fromCamera && !isAllCameras
      ? 'suggestions.camera.advice'
      : `suggestions.lists.${suggestion}.advice`
  );
  return (
    <FileListScreen
      title={t(`suggestions.lists.${suggestion}.title`)}
      tone={tone}
      filter={{ suggestion, fromCamera }}
      rules={rules}
      intro={<Footnote>{advice}</Footnote>}
      whenEmpty={{
        title: t('suggestions.emptyTitle'),
        body: t('suggestions.emptyListBody'),
      }}
    />
  );
}
