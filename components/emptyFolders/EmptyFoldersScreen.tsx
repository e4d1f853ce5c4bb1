import type { ReactElement } from 'react';

import { ALL_CLEAR_ICON, TOOL_ICONS } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { IncompleteScanNote } from '@/components/scan/ScanNote';
import { SCAN_IS_HARMLESS, ScanProgressCard } from '@/components/scan/ScanStatus';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { ListScreen } from '@/components/ui/Screen';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useEmptyFolders } from '@/hooks/useEmptyFolders';
import { openReview } from '@/hooks/useReview';
import { useSelection } from '@/hooks/useSelection';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import type { EmptyFolder } from '@/services/emptyFolders/findEmptyFolders';
import { rowsTiedTo } from '@/services/emptyFolders/treeSelection';
import { countOf } from '@/services/format/format';
import { space } from '@/theme/layout';

const TOOL = TOOL_ICONS['empty-folders'];
const DEEPEST_INDENT = 4;

export function EmptyFoldersScreen(): ReactElement {
  const { rows: found, phase, isRunning, error, start, cancel } = useEmptyFolders();
  const { isReadOnly } = useVolume().volume;
  const formatPath = usePathFormat();
  const selection = useSelection<EmptyFolder>();
  const rows = found ?? [];
  const canSelect = rows.length > 0 && !isReadOnly;
  const folders = rows.filter(selection.has).map(({ path }) => path);

  function search(): void {
    // New rows start unticked.
    selection.clear();
    start();
  }

  return (
    <ListScreen
      title={TOOL.title}
      action={
        <IconButton icon="refresh" label="Scan again" disabled={isRunning} onPress={search} />
      }
      footer={
        canSelect && (
          <SelectionBar
            summary={countOf(folders.length, 'folder')}
            actionTitle="Remove selected"
            isEmpty={folders.length === 0}
            onAction={() => openReview({ tool: 'emptyFolders', files: [], folders })}
          />
        )
      }
      items={rows}
      keyOf={row => row.path}
      renderRow={row => (
        <CheckRow
          title={formatPath(row.path)}
          isLocked={isReadOnly}
          isTicked={selection.has(row)}
          onPress={() =>
            selection.set(rowsTiedTo(rows, row, !selection.has(row)), !selection.has(row))
          }
          style={{ paddingLeft: space.screen * (1 + Math.min(row.depth, DEEPEST_INDENT)) }}
        />
      )}
    >
      <ReadOnlyNote />
      {phase === 'scan' && <ScanProgressCard onCancel={cancel} />}
      {phase === 'search' && <ProgressCard title="Looking for empty folders" onCancel={cancel} />}
      <Banner kind="error" message={error} />
      {found && <IncompleteScanNote />}
      {!found && !isRunning && (
        <EmptyState icon={TOOL} title="Find empty folders" body={SCAN_IS_HARMLESS}>
          <Button title="Scan" onPress={search} />
        </EmptyState>
      )}
      {found?.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title="No empty folders"
          body="None in what was scanned. Standard folders such as DCIM and Download are never offered."
        />
      )}
      {canSelect && (
        <>
          <ButtonRow>
            <Button grow kind="soft" title="Select all" onPress={selection.selectAll} />
            <Button grow kind="soft" title="Clear" onPress={selection.clear} />
          </ButtonRow>
          <Footnote>
            {countOf(rows.length, 'empty folder')}. Ticking one also ticks those inside it.
          </Footnote>
        </>
      )}
    </ListScreen>
  );
}
