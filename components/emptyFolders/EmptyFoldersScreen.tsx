import type { ReactElement } from 'react';

import { ALL_CLEAR_ICON, TOOL_ICONS } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { IncompleteScanNote } from '@/components/scan/ScanNote';
import { ScanProgressCard } from '@/components/scan/ScanStatus';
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
import { useWords } from '@/hooks/useWords';
import { space } from '@/theme/layout';

const DEEPEST_INDENT = 4;

export function EmptyFoldersScreen(): ReactElement {
  const t = useWords();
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
      title={t('shell.tools.emptyFolders')}
      action={
        <IconButton icon="refresh" label={t('scan.again')} disabled={isRunning} onPress={start} />
      }
      footer={
        canSelect && (
          <SelectionBar
            summary={t('common.folders', { count: tickedCount })}
            actionTitle={t('common.removeSelected')}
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
          style={{ paddingStart: space.screen * (1 + Math.min(row.depth, DEEPEST_INDENT)) }}
        />
      )}
    >
      <ReadOnlyNote />
      {phase === 'scan' && <ScanProgressCard onCancel={cancel} />}
      {phase === 'search' && <ProgressCard title={t('emptyFolders.searching')} onCancel={cancel} />}
      <Banner kind="error" message={error} />
      {found && <IncompleteScanNote />}
      {!found && !isRunning && (
        <EmptyState
          icon={TOOL_ICONS.emptyFolders}
          title={t('emptyFolders.introTitle')}
          body={t('scan.harmless')}
        >
          <Button title={t('scan.start')} onPress={start} />
        </EmptyState>
      )}
      {found?.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title={t('emptyFolders.emptyTitle')}
          body={t('emptyFolders.emptyBody')}
        />
      )}
      {canSelect && (
        <>
          <ButtonRow>
            <Button
              grow
              kind="soft"
              title={t('common.selectAll')}
              onPress={() => selection.setAll(true)}
            />
            <Button
              grow
              kind="soft"
              title={t('common.clear')}
              onPress={() => selection.setAll(false)}
            />
          </ButtonRow>
          <Footnote>{t('emptyFolders.found', { count: rows.length })}</Footnote>
        </>
      )}
    </ListScreen>
  );
}
