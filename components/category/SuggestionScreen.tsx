import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Suggestion } from '@/types/storage';

const EXPLANATIONS: Record<Suggestion, string> = {
  installers:
    'An installed app does not need its installer. Keep any that you could not get again.',
  trash: 'These were put in the trash, and take up space until it is emptied.',
  oldDownloads: 'Downloads that have not been modified for six months.',
  largeVideos: 'Before you delete one, check that you have a copy if you want to keep it.',
};

export function SuggestionScreen({ suggestion }: { suggestion: Suggestion }): ReactElement {
  return (
    <FileListScreen title={LIST_ICONS[suggestion].title} filter={{ suggestion }}>
      <Card>
        <Text variant="caption">{EXPLANATIONS[suggestion]}</Text>
      </Card>
    </FileListScreen>
  );
}
