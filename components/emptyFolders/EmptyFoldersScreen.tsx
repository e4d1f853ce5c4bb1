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
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { countOf } from '@/locales/format';
import { space } from '@/theme/layout';

const TOOL = TOOL_ICONS['empty-folders'];
const DEEPEST_INDENT = 4;

export function EmptyFoldersScreen(): ReactElement {
  const {
    rows: found,
    selection,
    tickedCount,
    phase,
    isRunning,
    error,
    start,
    cancel,
  } = useEmptyFolders();
  const { isReadOnly } = useVolume().volume;
  const formatPath = usePathFormat();
  const rows = found ?? [];
  const canSelect = rows.length > 0 && !isReadOnly;

  return (
    <ListScreen
      title={TOOL.title}
      action={<IconButton icon="refresh" label="Scan again" disabled={isRunning} onPress={start} />}
      footer={
        canSelect && (
          <SelectionBar
            summary={countOf(tickedCount, 'folder')}
            actionTitle="Remove selected"
            isEmpty={tickedCount === 0}
            onAction={() => openReview(selection)}
          />
        )
      }
      items={rows}
      keyOf={row => row.path}
      renderRow={row => (
        <CheckRow
          title={formatPath(row.path)}
          isLocked={isReadOnly}
          isTicked={selection.tickOf(row)}
          onPress={() => selection.set([row], !selection.tickOf(row))}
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
          <Button title="Scan" onPress={start} />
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
            <Button grow kind="soft" title="Select all" onPress={() => selection.setAll(true)} />
            <Button grow kind="soft" title="Clear" onPress={() => selection.setAll(false)} />
          </ButtonRow>
          <Footnote>
            {countOf(rows.length, 'empty folder')}. Ticking one also ticks those inside it.
          </Footnote>
        </>
      )}
    </ListScreen>
  );
}
