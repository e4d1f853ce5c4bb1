import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useScan } from '@/hooks/useScan';
import { useProgress } from '@/hooks/useTask';
import { useVolume } from '@/hooks/useVolume';
import { countOf } from '@/services/format/format';

export function ScanProgressCard({ onCancel }: { onCancel(): void }): ReactElement | null {
  const { scanner, volume } = useVolume();
  const progress = useProgress(scanner.task);
  if (!progress) return null;
  const { fileCount, folderCount, folder } = progress;
  return (
    <ProgressCard
      title="Scanning"
      lines={[
        `${countOf(fileCount, 'file')}, ${countOf(folderCount, 'folder')}`,
        folder || volume.label,
      ]}
      onCancel={onCancel}
    />
  );
}

/** The scan's progress or failure. With `isEmpty`, also a way to scan when nothing else shows. */
export function ScanStatus({ isEmpty = false }: { isEmpty?: boolean }): ReactElement {
  const scan = useScan();
  const isIdle = !scan.isRunning && scan.latest?.status !== 'pending';
  return (
    <>
      <ScanProgressCard onCancel={scan.cancel} />
      <Banner kind="error" message={scan.error} onDismiss={scan.reset} />
      {isEmpty && isIdle && (
        <EmptyState
          icon={{ icon: 'search-outline', tone: 'green' }}
          title="This needs a scan"
          body="A scan only reads names and sizes. It changes nothing."
        >
          <Button title="Scan" onPress={() => scan.start('afresh')} />
        </EmptyState>
      )}
    </>
  );
}

export function RescanButton(): ReactElement {
  const { isRunning, start } = useScan();
  return (
    <IconButton
      icon="refresh"
      label="Scan again"
      disabled={isRunning}
      onPress={() => start('afresh')}
    />
  );
}
