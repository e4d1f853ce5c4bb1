import { useState, type ReactElement, type ReactNode } from 'react';

import { ALL_CLEAR_ICON, FOLDER_ICON } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useFileList } from '@/hooks/useFileList';
import { openFolderList } from '@/hooks/useFolderTrail';
import { useProtectorOf } from '@/hooks/useProtection';
import { openReview } from '@/hooks/useReview';
import { useSelection } from '@/hooks/useSelection';
import { planForFiles } from '@/services/cleanup/plan';
import { nameOf } from '@/services/device/paths';
import { isFolder } from '@/services/fileIndex/folderNode';
import { countOf, formatBytes } from '@/services/format/format';
import type { FileFilter } from '@/services/query/fileFilter';
import { FIRST_ROW_COUNT, type Sort } from '@/services/query/firstRows';
import { bytesOf } from '@/services/sums';
import type { FileEntry } from '@/types/storage';

import { FileRow } from './FileRow';

interface Props {
  title: string;
  filter: FileFilter;
  sort?: Sort;
  action?: ReactNode;
  children?: ReactNode;
}

export function FileListScreen({
  title,
  filter,
  sort = 'largest',
  action,
  children,
}: Props): ReactElement {
  const [count, setCount] = useState(FIRST_ROW_COUNT);
  const list = useFileList(filter, sort, count);
  const selection = useSelection<FileEntry>();
  const protectorOf = useProtectorOf();
  const rows = list?.rows ?? [];
  const files = rows.flatMap(row =>
    isFolder(row) || !selection.has(row) || protectorOf(row.path) ? [] : row
  );

  return (
    <ListScreen
      title={title}
      action={
        <>
          {action}
          <RescanButton />
        </>
      }
      footer={
        files.length > 0 && (
          <SelectionBar
            summary={`${countOf(files.length, 'file')}, ${formatBytes(bytesOf(files))}`}
            actionTitle="Delete selected"
            isEmpty={false}
            onAction={() => openReview(planForFiles('dashboard', files))}
            onClear={selection.clear}
          />
        )
      }
      items={rows}
      keyOf={row => row.path}
      renderRow={row =>
        isFolder(row) ? (
          <Row
            icon={FOLDER_ICON}
            title={nameOf(row.path)}
            value={formatBytes(row.sizeBytes)}
            onPress={() => openFolderList(row.path)}
          />
        ) : (
          <FileRow file={row} selection={selection} />
        )
      }
      below={
        rows.length === count && (
          <Button kind="soft" title="Show more" onPress={() => setCount(2 * count)} />
        )
      }
    >
      <ScanStatus />
      {children}
      {list && (
        <Footnote>{`${countOf(list.fileCount, 'file')}, ${formatBytes(list.bytes)}`}</Footnote>
      )}
      {list?.rows.length === 0 && (
        <EmptyState icon={ALL_CLEAR_ICON} title="No files here" body="Nothing is left to list." />
      )}
    </ListScreen>
  );
}
