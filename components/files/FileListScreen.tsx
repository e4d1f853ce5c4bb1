import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ALL_CLEAR_ICON } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Bar } from '@/components/ui/Bar';
import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { useParts } from '@/hooks/useFileList';
import type { FolderTrail } from '@/hooks/useFolderTrail';
import { useList } from '@/hooks/useList';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { hasTicks } from '@/services/operations/selection/listTicks';
import { isFolder } from '@/services/storage/fileIndex/folderNode';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { Sort } from '@/services/storage/query/firstRows';
import type { Tone } from '@/theme/colors';

import { ActiveFilters } from './ActiveFilters';
import { Breakdown } from './Breakdown';
import { FileRow } from './FileRow';
import { FolderRow } from './FolderRow';
import { ListHeader } from './ListHeader';
import { listItemsOf, type ListItem } from './listItems';
import { MonthHeader } from './MonthHeader';
import { SelectionFooter } from './SelectionControls';
import { TileRow, useTileLayout } from './TileRow';

interface Props {
  title: string;
  /** What the list holds before the user narrows it. */
  filter: FileFilter;
  /** That filter in words, where the title does not say it all. */
  rules?: string[];
  tone?: Tone;
  sort?: Sort;
  /** Opens with the keyboard up. */
  isSearching?: boolean;
  /** For a folder. By size and with no filter, its list shows its subfolders. */
  trail?: FolderTrail;
  /** In the top bar, in place of the button for the breakdown. */
  action?: ReactNode;
  /** Over the search field. */
  renderIntro?(showBreakdown: () => void): ReactNode;
  /** Over the breakdown. */
  details?: ReactNode;
  whenEmpty: { title: string; body: string };
}

/** The one list of files: for a category, a suggestion, a search and a folder. */
export function FileListScreen(props: Props): ReactElement {
  const t = useWords();
  const { title, rules = [], tone = 'green', trail, whenEmpty } = props;
  const { solid } = usePalette().tones[tone];
  const { view, list, isBehind, selection, showMore } = useList(
    { filter: props.filter, folder: trail?.path },
    props.sort
  );
  const { filter, sort, isGrid, isNarrowed } = view;
  const { ticked } = selection;
  const parts = useParts(list);
  const [showsBreakdown, setShowsBreakdown] = useState(false);
  const tiles = useTileLayout();
  const columns = isGrid ? tiles.columns : 1;
  // The rows' own sort, which for a moment is not the chosen one.
  const isByMonth = list !== undefined && list.sort !== 'largest';
  const items = useMemo(
    () => listItemsOf(list?.rows ?? [], columns, isByMonth),
    [list, columns, isByMonth]
  );

  function renderItem(item: ListItem): ReactElement {
    if (item.type === 'tiles') return <TileRow files={item.files} selection={selection} />;
    if (item.type === 'month')
      return <MonthHeader period={item.period} selection={selection} isOverTiles={isGrid} />;
    const { row } = item;
    const bar = list?.browsed && (
      <Bar segments={[{ share: row.sizeBytes / list.rows[0].sizeBytes, color: solid }]} />
    );
    return isFolder(row) ? (
      <FolderRow folder={row} selection={selection} onOpen={() => trail?.open(row.path)}>
        {bar}
      </FolderRow>
    ) : (
      <FileRow file={row} selection={selection} isInItsFolder={Boolean(list?.browsed)}>
        {bar}
      </FileRow>
    );
  }

  const unnamed = list?.browsed?.unnamed;
  const isEmpty = list?.rows.length === 0;
  return (
    <ListScreen
      title={title}
      onBack={trail?.back}
      action={
        <>
          {props.action ?? (
            <IconButton
              icon={showsBreakdown ? 'pie-chart' : 'pie-chart-outline'}
              label={showsBreakdown ? t('filters.hideBreakdown') : t('filters.showBreakdown')}
              onPress={() => setShowsBreakdown(!showsBreakdown)}
            />
          )}
          <RescanButton />
        </>
      }
      pinned={<ActiveFilters view={view} rules={rules} />}
      footer={
        ticked &&
        (hasTicks(ticked) || ticked.note) && (
          <SelectionFooter selection={selection} ticked={ticked} />
        )
      }
      listKey={JSON.stringify([filter, sort, showsBreakdown, Boolean(list?.browsed)])}
      isBare={isGrid}
      items={items}
      keyOf={item => item.key}
      typeOf={item => item.type}
      renderRow={renderItem}
      onEndReached={showMore}
      below={
        unnamed &&
        unnamed.fileCount > 0 && (
          <Footnote>
            {t('files.alsoHidden', { count: unnamed.fileCount, size: formatBytes(unnamed.bytes) })}
          </Footnote>
        )
      }
    >
      <ScanStatus />
      <ReadOnlyNote />
      {showsBreakdown && props.details}
      {showsBreakdown && (
        <Breakdown
          filter={filter}
          parts={parts}
          tone={tone}
          onPick={choices => {
            setShowsBreakdown(false);
            view.change(choices);
          }}
        />
      )}
      {!showsBreakdown && props.renderIntro?.(() => setShowsBreakdown(true))}
      {list && (!isEmpty || isNarrowed || isBehind) && (
        <ListHeader
          view={view}
          list={list}
          parts={parts}
          isSearching={props.isSearching}
          onSelectAll={selection.selectAll}
        />
      )}
      {isEmpty && !isNarrowed && !isBehind && <EmptyState icon={ALL_CLEAR_ICON} {...whenEmpty} />}
      {isEmpty && isNarrowed && (
        <EmptyState
          icon={{ icon: 'funnel-outline', tone: 'grey' }}
          title={t('filters.noMatchTitle')}
          body={t('filters.noMatchBody')}
        >
          <Button kind="soft" title={t('filters.clear')} onPress={view.clearFilters} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
