import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FileIndex } from '@/services/fileIndex/fileIndex';
import type { ScanDetails, ScanSnapshot } from '@/services/records/schemas';
import { shownSnapshot } from '@/services/scan/snapshots';
import { isSameScope } from '@/services/settings/preferences';

import { services } from './appServices';
import { useTask, type TaskControls } from './useTask';
import { useVolume } from './useVolume';

/** `afresh` always scans. `ifNeeded` scans until there is an index made with today's settings. */
export type ScanControls = TaskControls<'afresh' | 'ifNeeded', void>;

export function useScan(): ScanControls {
  const { scanner } = useVolume();
  return useTask(scanner.task, async (when: 'afresh' | 'ifNeeded') => {
    await (when === 'afresh' ? scanner.scan() : scanner.requireIndex());
  });
}

export interface ScanResults {
  /** The ended scans of every volume, newest first. */
  snapshots: ScanSnapshot[];
  snapshot: ScanSnapshot | undefined;
  details: ScanDetails | undefined;
}

export function useScanResults(): ScanResults {
  const { volume } = useVolume();
  const snapshots = useStore(
    services.scans.snapshots.state,
    useShallow(({ items }) => items.filter(({ status }) => status !== 'running'))
  );
  const snapshot = shownSnapshot(snapshots, volume.id);
  const details = useStore(services.scans.details, all => snapshot && all[snapshot.id]);
  return { snapshots, snapshot, details };
}

/** A new object whenever the index is replaced or changed, so memos can depend on it. */
export interface CurrentIndex {
  index: FileIndex;
  revision: number;
}

/**
 * The volume's index, with a scan started when it is needed and missing. A tool needs one made
 * with today's settings; a list belongs to the shown scan, whatever its settings were.
 */
export function useIndex(need: 'none' | 'shown' | 'todays'): CurrentIndex | null {
  const state = useStore(useVolume().scanner.state);
  const { scanDepth, showHidden } = useStore(services.preferences.state);
  const { start } = useScan();
  const isUsable =
    state.index !== null &&
    (need !== 'todays' || isSameScope(state.index.scope, { depth: scanDepth, showHidden }));
  const isMissing = need !== 'none' && !isUsable;

  useEffect(() => {
    if (isMissing) start('ifNeeded');
  }, [isMissing, start]);

  return isUsable ? (state as CurrentIndex) : null;
}
