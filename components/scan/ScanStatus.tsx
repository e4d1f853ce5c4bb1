import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useScan, useScanProgress, useShownScan } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { countOf } from '@/locales/format';

import { IncompleteScanNote, ScanAgeNote } from './ScanNote';

export const SCAN_IS_HARMLESS = 'A scan only reads names and sizes. It changes nothing.';

export function ScanProgressCard({
  title = 'Scanning',
  onCancel,
}: {
  title?: string;
  onCancel?(): void;
}): ReactElement | null {
  const { volume } = useVolume();
  const progress = useScanProgress();
  if (!progress) return null;
  const { fileCount, folderCount, folder } = progress;
  return (
    <ProgressCard
      title={title}
      lines={[
        `${countOf(fileCount, 'file')}, ${countOf(folderCount, 'folder')}`,
        folder || volume.label,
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
  const { waiters, cancel, error, reset } = useScan();
  const tool = waiters.includes('duplicates') ? 'Duplicates' : 'Empty folders';
  const isForToolAlone = waiters.length > 0 && !waiters.includes('screens');
  return (
    <>
      {!hidesProgress && (
        <ScanProgressCard
          {...(isForToolAlone ? { title: `Scanning for ${tool}` } : { onCancel: cancel })}
        />
      )}
      <Banner kind="error" message={error} onDismiss={reset} />
    </>
  );
}

/** For a screen that shows the saved index: all that its reader should know of it, or its lack. */
export function ScanStatus(props: ActivityProps): ReactElement {
  const { isRunning, start } = useScan();
  const { index, isLoading } = useShownScan();
  return (
    <>
      <ScanActivity {...props} />
      {isLoading && <ProgressCard isBrief title="Opening the last scan" />}
      {index && <IncompleteScanNote />}
      {index && <ScanAgeNote />}
      {!index && !isLoading && !isRunning && (
        <EmptyState
          icon={{ icon: 'pie-chart-outline', tone: 'green' }}
          title="This needs a scan"
          body={SCAN_IS_HARMLESS}
        >
          <Button title="Scan" onPress={start} />
        </EmptyState>
      )}
    </>
  );
}

export function RescanButton(): ReactElement {
  const { isRunning, start } = useScan();
  return <IconButton icon="refresh" label="Scan again" disabled={isRunning} onPress={start} />;
}
