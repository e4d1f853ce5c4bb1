import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { Footnote } from '@/components/ui/Card';
import { useTrashTotal } from '@/hooks/useTrash';
import { useWords } from '@/hooks/useWords';

export function TrashScreen(): ReactElement {
  const t = useWords();
  const { fileCount } = useTrashTotal();
  return (
    <FileListScreen
      title={t('trash.title')}
      filter={{ inTrash: true }}
      intro={fileCount > 0 && <Footnote>{t('trash.intro')}</Footnote>}
      whenEmpty={{ title: t('trash.emptyTitle'), body: t('trash.emptyBody') }}
    />
  );
}
