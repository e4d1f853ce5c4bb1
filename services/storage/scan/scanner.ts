import { createStore } from 'zustand/vanilla';

import { CancelledError } from '@/services/platform/errors/reasons';
import { isSameScope } from '@/services/platform/preferences';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { Task, type TaskContext } from '@/services/platform/task';
import { DAY_MS } from '@/services/platform/time';
import { emptyTotals, type CategoryTotals } from '@/services/storage/categories/breakdown';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { walkInto } from '@/services/storage/fileIndex/walkInto';
import type { StorageServices } from '@/services/storage/storage';
import type { Volume } from '@/types/storage';

import type { ShownScan } from './shownScan';
import { isUsable, scopeOf } from './snapshots';
import { finishedSnapshot, runningSnapshot } from './summary';

export interface ScanProgress {
  fileCount: number;
  folderCount: number;
  /** The folder being read, relative to the volume. */
  folder: string;
  totals: CategoryTotals;
}

/** Who a scan is for. `screens` are all those that show the volume's index. */
export type Waiter = 'screens' | 'duplicates' | 'emptyFolders';

const STALE_AFTER_MS = DAY_MS;
const NO_PROGRESS: ScanProgress = {
  fileCount: 0,
  folderCount: 0,
  folder: '',
  totals: emptyTotals(),
};

function progressOf(index: FileIndex): ScanProgress {
  const { fileCount, folderCount, folders, latestFolder } = index;
  return {
    fileCount,
    folderCount,
    folder: folders.relativePathOf(latestFolder),
    totals: index.totals(),
  };
}

/** Walks one volume, once for all who wait for it. */
export class Scanner {
  readonly task: Task<ScanProgress, ScanSnapshot>;
  readonly waiters = createStore<{ waiter: Waiter }[]>(() => []);
  readonly volume: Volume;
  private refreshedId: string | undefined;

  constructor(
    private readonly services: StorageServices,
    private readonly shown: ShownScan,
    /** Awaited once the scan shows, before anyone is told that it has ended. */
    private readonly afterScan: (index: FileIndex) => Promise<void>
  ) {
    this.volume = shown.volume;
    this.task = new Task(`scan:${this.volume.id}`, services);
  }

  /** Resolves with the snapshot, also when it was cancelled. */
  async scan(waiter: Waiter = 'screens'): Promise<ScanSnapshot> {
    const entry = { waiter };
    this.waiters.setState(entries => [...entries, entry], true);
    try {
      await this.task.ready();
      if (!this.waiters.getState().includes(entry)) throw new CancelledError();
      return await this.task.start(NO_PROGRESS, context =>
        this.services.changes.during(missed => this.scanAndRecord(context, missed))
      );
    } finally {
      this.waiters.setState(entries => entries.filter(other => other !== entry), true);
    }
  }

  /** The scan goes on while anyone else waits for it. */
  cancel(waiter: Waiter = 'screens'): void {
    this.waiters.setState(entries => entries.filter(entry => entry.waiter !== waiter), true);
    if (this.waiters.getState().length === 0) this.task.cancel();
  }

  /** For a tool: the index of a new scan with today's settings. */
  async freshIndex(
    waiter: Waiter,
    context: Pick<TaskContext<never>, 'onStop' | 'throwIfStopped'>
  ): Promise<{ index: FileIndex; snapshot: ScanSnapshot }> {
    let isWaiting = true;
    const stopped = new Promise<null>(resolve => context.onStop(() => resolve(null)));
    void stopped.then(() => isWaiting && this.cancel(waiter));
    // This may join a scan that began under other settings, hence the loop.
    for (;;) {
      context.throwIfStopped();
      const snapshot = await Promise.race([this.scan(waiter), stopped]);
      context.throwIfStopped();
      const { index } = this.shown.state.getState();
      if (!snapshot || !index || !isUsable(snapshot)) throw new CancelledError();
      isWaiting = !isSameScope(scopeOf(snapshot), this.services.preferences.scope);
      if (!isWaiting) return { index, snapshot };
    }
  }

  /** True once for a shown scan that is over a day old, so that a cancelled refresh stays so. */
  takeRefreshIfStale(): boolean {
    const { snapshot } = this.shown.state.getState();
    if (!snapshot || snapshot.id === this.refreshedId) return false;
    if (Math.abs(Date.now() - snapshot.startedAt) <= STALE_AFTER_MS) return false;
    this.refreshedId = snapshot.id;
    return true;
  }

  private async scanAndRecord(
    context: TaskContext<ScanProgress>,
    missed: StorageChanges[]
  ): Promise<ScanSnapshot> {
    const { device, scans, preferences, access, volumes } = this.services;
    const identity = {
      id: device.newId(),
      order: scans.snapshots.nextOrder(),
      volumeId: this.volume.id,
    };
    const index = new FileIndex(this.volume.root, preferences.scope);
    const running = runningSnapshot(identity, index.scope);
    await scans.snapshots.put(running);
    try {
      const end = await walkInto(index, device, context, () =>
        context.report(() => progressOf(index))
      );
      // Without access, or without the card, a walk finds nothing and reports no error.
      await access.require();
      const { capacity } = await volumes.require(this.volume);
      try {
        const finished = finishedSnapshot(running, index, end, capacity);
        const snapshot = await this.shown.offer(index, finished, missed, context);
        await this.afterScan(index);
        return snapshot;
      } catch (error) {
        if (!(error instanceof CancelledError)) throw error;
        const cancelled = finishedSnapshot(running, index, 'stopped', capacity);
        await scans.snapshots.put(cancelled);
        return cancelled;
      }
    } catch (error) {
      await scans.snapshots.put({ ...running, status: 'failed', finishedAt: Date.now() });
      await volumes.require(this.volume);
      throw error;
    } finally {
      this.shown.prune();
    }
  }
}
