import type { ReactElement } from 'react';

import { Bar } from '@/components/ui/Bar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { List } from '@/hooks/useList';
import { usePalette } from '@/hooks/usePalette';
import { useTextRoom } from '@/hooks/useTextRoom';
import { formatDateTime } from '@/locales/format';
import { formatTotal } from '@/locales/phrases';
import { isFolder } from '@/services/storage/fileIndex/folderNode';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

import { FileRow } from './FileRow';
import { FolderRow } from './FolderRow';
import type { ListItem } from './listItems';
import { MonthHeader } from './MonthHeader';
import { TileRow } from './TileRow';

interface Props extends Pick<List, 'list' | 'view' | 'selection'> {
  item: ListItem;
  tone: Tone;
  focusedPath: string | undefined;
  onView(file: FileEntry): void;
  onOpenFolder(path: string): void;
}

export function ListLine({ item, list, view, tone, onOpenFolder, ...shared }: Props): ReactElement {
  const { solid } = usePalette().tones[tone];
  const { isCramped } = useTextRoom();
  const { selection, focusedPath, onView } = shared;
  if (item.type === 'tiles') return <TileRow files={item.files} {...shared} />;
  if (item.type === 'month')
    return <MonthHeader period={item.period} selection={selection} isOverTiles={view.isGrid} />;
  if (item.type === 'burst') {
    return (
      <Row
        title={formatDateTime(item.burst.takenAt)}
        trailing={!isCramped && <Text variant="caption">{formatTotal(item.burst)}</Text>}
        style={{
          paddingVertical: space.small,
          ...(view.isGrid && { paddingHorizontal: space.snug }),
        }}
      />
    );
  }
  const { row } = item;
  const bar = list?.browsed && (
    <Bar segments={[{ share: row.sizeBytes / list.rows[0].sizeBytes, color: solid }]} />
  );
  return isFolder(row) ? (
    <FolderRow folder={row} selection={selection} onOpen={() => onOpenFolder(row.path)}>
      {bar}
    </FolderRow>
  ) : (
    <FileRow
      file={row}
      selection={selection}
      isInItsFolder={Boolean(list?.browsed)}
      isFocused={row.path === focusedPath}
      onView={() => onView(row)}
    >
      {bar}
    </FileRow>
  );
}
