import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useScan, useScanProgress, useShownScan } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { joinFacts, volumeNameOf } from '@/locales/phrases';

import { IncompleteScanNote, ScanAgeNote } from './ScanNote';

export function ScanProgressCard({
  title,
  onCancel,
}: {
  title?: string;
  onCancel?(): void;
}): ReactElement | null {
  const t = useWords();
  const { volume } = useVolume();
  const progress = useScanProgress();
  if (!progress) return null;
  const { fileCount, folderCount, folder } = progress;
  return (
    <ProgressCard
      title={title ?? t('scan.running')}
      lines={[
        joinFacts([
          t('common.files', { count: fileCount }),
          t('common.folders', { count: folderCount }),
        ]),
        folder || volumeNameOf(volume),
      ]}
      onCancel={onCancel}
    />
  );
}

interface ActivityProps {
  /** For a screen that shows the progress in a place of its own. */
  hidesProgress?: boolean;
}

/** The running scan, or why the last one failed. */
export function ScanActivity({ hidesProgress }: ActivityProps): ReactElement {
  const t = useWords();
  const { waiters, cancel, error, reset } = useScan();
  const tool = waiters.includes('duplicates') ? 'duplicates' : 'emptyFolders';
  const isForToolAlone = waiters.length > 0 && !waiters.includes('screens');
  return (
    <>
      {!hidesProgress && (
        <ScanProgressCard
          {...(isForToolAlone ? { title: t(`scan.runningFor.${tool}`) } : { onCancel: cancel })}
        />
      )}
      <Banner kind="error" message={error} onDismiss={reset} />
    </>
  );
}

/** For a screen that shows the saved index: all that its reader should know of it, or its lack. */
export function ScanStatus(props: ActivityProps): ReactElement {
  const t = useWords();
  const { isRunning, start } = useScan();
  const { index, isLoading } = useShownScan();
  return (
    <>
      <ScanActivity {...props} />
      {isLoading && <ProgressCard isBrief title={t('scan.opening')} />}
      {index && <IncompleteScanNote />}
      {index && <ScanAgeNote />}
      {!index && !isLoading && !isRunning && (
        <EmptyState
          icon={{ icon: 'pie-chart-outline', tone: 'green' }}
          title={t('scan.needed')}
          body={t('scan.harmless')}
        >
          <Button title={t('scan.start')} onPress={start} />
        </EmptyState>
      )}
    </>
  );
}

export function RescanButton(): ReactElement {
  const t = useWords();
  const { isRunning, start } = useScan();
  return <IconButton icon="refresh" label={t('scan.again')} disabled={isRunning} onPress={start} />;
}
