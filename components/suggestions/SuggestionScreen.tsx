import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { Footnote } from '@/components/ui/Card';
import type { Suggestion } from '@/types/storage';

import { SUGGESTION_WORDS } from './suggestionWords';

export function SuggestionScreen({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { title, tone } = LIST_ICONS[suggestion];
  const { rules, advice } = SUGGESTION_WORDS[suggestion];
  return (
    <FileListScreen
      title={title}
      tone={tone}
      filter={{ suggestion }}
      rules={rules}
      renderIntro={() => <Footnote>{advice}</Footnote>}
      whenEmpty={{
        title: 'All cleared',
        body: 'None of these is left outside your protected folders.',
      }}
    />
  );
}
