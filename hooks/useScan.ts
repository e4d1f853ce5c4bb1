import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ScanSnapshot } from '@/services/platform/records/schemas';
import type { ScanProgress, Waiter } from '@/services/storage/scan/scanner';
import type { ShownState } from '@/services/storage/scan/shownScan';
import { baselineOf } from '@/services/storage/scan/snapshots';

import { services } from './appServices';
import { onReturnToApp } from './onReturnToApp';
import { useAccess } from './useAccess';
import { useProgress, useTask, type TaskControls } from './useTask';
import { useVolume } from './useVolume';

export interface ScanControls extends TaskControls<void, ScanSnapshot> {
  waiters: Waiter[];
}

/** The scan of the screens that show the volume's index. Its Cancel leaves a tool's scan running. */
export function useScan(): ScanControls {
  const { scanner } = useVolume();
  const waiters = useStore(
    scanner.waiters,
    useShallow(entries => entries.map(({ waiter }) => waiter))
  );
  return {
    ...useTask(scanner.task, () => scanner.scan()),
    waiters,
    cancel: () => scanner.cancel(),
  };
}

export function useScanProgress(): ScanProgress | null {
  return useProgress(useVolume().scanner.task);
}

export function useShownScan(): ShownState {
  return useStore(useVolume().shown.state);
}

/** The volume's ended scans, newest first. */
export function useScanHistory(): ScanSnapshot[] {
  const { id } = useVolume().volume;
  return useStore(
    services.scans.snapshots.state,
    useShallow(({ items }) =>
      items.filter(scan => scan.volumeId === id && scan.status !== 'running')
    )
  );
}

/** What the shown scan is compared with. */
export function useBaseline(): ScanSnapshot | undefined {
  const history = useScanHistory();
  const { snapshot } = useShownScan();
  return snapshot ? baselineOf(history, snapshot) : undefined;
}

/** Scans behind a saved scan that is over a day old, when the app opens on it. */
export function useRefreshWhenStale(): void {
  const { scanner } = useVolume();
  const { isGranted } = useAccess();
  const { start } = useScan();
  useEffect(() => {
    if (!isGranted) return;
    const refresh = (): unknown => scanner.takeRefreshIfStale() && start();
    refresh();
    return onReturnToApp(refresh);
  }, [scanner, isGranted, start]);
}
