import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { Footnote } from '@/components/ui/Card';
import type { Suggestion } from '@/types/storage';

import { CAMERA_WORDS, SUGGESTION_WORDS } from './suggestionWords';

interface Props {
  suggestion: Suggestion;
  /** The camera's files never share a list with others, so that one Select all cannot take both. */
  fromCamera: boolean;
}

export function SuggestionScreen({ suggestion, fromCamera }: Props): ReactElement {
  const { title, tone } = LIST_ICONS[suggestion];
  const { rules, advice } = SUGGESTION_WORDS[suggestion];
  return (
    <FileListScreen
      title={title}
      tone={tone}
      filter={{ suggestion, fromCamera }}
      rules={fromCamera ? [CAMERA_WORDS.rule, ...rules] : rules}
      renderIntro={() => <Footnote>{fromCamera ? CAMERA_WORDS.advice : advice}</Footnote>}
      whenEmpty={{
        title: 'All cleared',
        body: 'None of these is left to suggest.',
      }}
    />
  );
}
