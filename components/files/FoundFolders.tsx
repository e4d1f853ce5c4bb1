import type { ReactElement } from 'react';

import { FOLDER_ICON } from '@/components/icons';
import { Footnote, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import type { FileList } from '@/services/storage/query/fileList';

type Props = FileList['found'] & { onOpen(path: string): void };

/** The folders that a search finds. They only lead on, so Select all never takes them. */
export function FoundFolders({ folders, count, onOpen }: Props): ReactElement | null {
  const t = useWords();
  const formatPath = usePathFormat();
  if (count === 0) return null;
  return (
    <>
      <RowGroup>
        {folders.map(({ path, sizeBytes, unread }) => (
          <Row
            key={path}
            clamp
            icon={FOLDER_ICON}
            title={nameOf(path)}
            lines={[formatPath(parentOf(path))]}
            value={unread ? undefined : formatBytes(sizeBytes)}
            onPress={() => onOpen(path)}
          />
        ))}
      </RowGroup>
      {count > folders.length && (
        <Footnote>{t('files.moreFolders', { count: count - folders.length })}</Footnote>
      )}
    </>
  );
}
