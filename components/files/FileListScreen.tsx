import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ALL_CLEAR_ICON } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { SaveListForm } from '@/components/savedLists/SaveListForm';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { ListViewer } from '@/components/viewer/ListViewer';
import { useParts } from '@/hooks/useFileList';
import { openFolderList, type FolderTrail } from '@/hooks/useFolderTrail';
import { useList } from '@/hooks/useList';
import { useListPlace } from '@/hooks/useListPlace';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { formatTotal } from '@/locales/phrases';
import { hasTicks } from '@/services/operations/selection/listTicks';
import type { FileFilter } from '@/services/storage/query/fileFilter';
import type { Tone } from '@/theme/colors';
import type { FileEntry } from '@/types/storage';

import { ActiveFilters } from './ActiveFilters';
import { Breakdown } from './Breakdown';
import { narrowingLabelsOf } from './filterWords';
import { FoundFolders } from './FoundFolders';
import { ListHeader } from './ListHeader';
import { listItemsOf, rowsIn } from './listItems';
import { ListLine } from './ListLine';
import { SelectionFooter } from './SelectionFooter';
import { useTileLayout } from './TileRow';

interface Props {
  title: string;
  /** What the list holds before the user narrows it. */
  filter: FileFilter;
  /** That filter in words, where the title does not say it all. */
  rules?: string[];
  tone?: Tone;
  /** Stays under the top bar. */
  pinned?: ReactNode;
  /** Opens with the keyboard up. */
  isSearching?: boolean;
  /** For a folder. By size and with no filter, its list shows its subfolders. */
  trail?: FolderTrail;
  /** In the top bar, in place of the button for the breakdown. */
  action?: ReactNode;
  /** Over the search field. */
  intro?: ReactNode;
  /** Under the rows. */
  below?: ReactNode;
  /** Over the breakdown. */
  details?: ReactNode;
  whenEmpty: { title: string; body: string };
}

/** The one list of files: for a category, a suggestion, a search and a folder. */
export function FileListScreen(props: Props): ReactElement {
  const t = useWords();
  const { title, rules = [], tone = 'green', trail, whenEmpty } = props;
  const opened = useList({ filter: props.filter, folder: trail?.path });
  const { view, list, isBehind, selection, showMore } = opened;
  const { filter, sort, isGrid, isNarrowed } = view;
  const { ticked } = selection;
  const parts = useParts(list);
  const [showsBreakdown, setShowsBreakdown] = useState(false);
  const [viewed, setViewed] = useState<FileEntry | null>(null);
  const filterKey = JSON.stringify(filter);
  // Another filter is another list, and closes the form.
  const [saving, setSaving] = useState<string>();
  const isSaving = saving === filterKey;
  const tiles = useTileLayout();
  const columns = isGrid ? tiles.columns : 1;
  const items = useMemo(() => (list ? listItemsOf(list, columns) : []), [list, columns]);
  const { scrolling, focusedPath, focus } = useListPlace(opened, items, rowsIn);
  const onOpenFolder = trail?.open ?? openFolderList;
  const lineProps = { list, view, selection, tone, focusedPath, onOpenFolder, onView: setViewed };

  const unnamed = list?.browsed?.unnamed;
  const isEmpty = list?.rows.length === 0;
  return (
    <>
      <ListScreen
        {...scrolling}
        title={title}
        subtitle={list && formatTotal(list.matches)}
        onBack={trail?.back}
        action={
          <>
            {isNarrowed && (
              <IconButton
                icon="bookmark-outline"
                label={t('savedLists.save')}
                onPress={() => setSaving(filterKey)}
              />
            )}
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
        pinned={
          <>
            {props.pinned}
            <ActiveFilters view={view} rules={rules} />
          </>
        }
        footer={
          ticked &&
          (hasTicks(ticked) || ticked.note) && (
            <SelectionFooter selection={selection} ticked={ticked} />
          )
        }
        listKey={JSON.stringify([filter, sort, showsBreakdown, isSaving, Boolean(list?.browsed)])}
        isBare={isGrid}
        items={items}
        keyOf={item => item.key}
        typeOf={item => item.type}
        renderRow={item => <ListLine item={item} {...lineProps} />}
        onEndReached={showMore}
        below={
          <>
            {unnamed && unnamed.fileCount > 0 && (
              <Footnote>
                {t('files.alsoHidden', {
                  count: unnamed.fileCount,
                  size: formatBytes(unnamed.bytes),
                })}
              </Footnote>
            )}
            {props.below}
          </>
        }
      >
        {isSaving && <SaveListForm filter={filter} onClose={() => setSaving(undefined)} />}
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
        {!showsBreakdown && props.intro}
        {list && (!isEmpty || isNarrowed || isBehind) && (
          <ListHeader
            view={view}
            list={list}
            parts={parts}
            isSearching={props.isSearching && !isNarrowed && !ticked?.files.fileCount}
            isCompact={Boolean(props.intro) || rules.length + narrowingLabelsOf(filter).length > 0}
            onSelectAll={selection.selectAll}
          />
        )}
        {list && <FoundFolders {...list.found} onOpen={onOpenFolder} />}
        {isEmpty && !isNarrowed && !isBehind && <EmptyState icon={ALL_CLEAR_ICON} {...whenEmpty} />}
        {isEmpty && isNarrowed && list.found.count === 0 && (
          <EmptyState
            icon={{ icon: 'funnel-outline', tone: 'grey' }}
            title={t('filters.noMatchTitle')}
            body={t('filters.noMatchBody')}
          >
            <Button kind="soft" title={t('filters.clear')} onPress={view.clearFilters} />
          </EmptyState>
        )}
      </ListScreen>
      {viewed && ticked && (
        <ListViewer
          store={opened.store}
          ticked={ticked}
          first={viewed}
          onClose={last => {
            setViewed(null);
            focus(last);
          }}
        />
      )}
    </>
  );
}
