import { createStore } from 'zustand/vanilla';

import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { runToEnd } from '@/services/platform/steps/steps';
import type {
  ChangeListener,
  StopSignal,
  StorageChanges,
} from '@/services/storage/changes/changeFeed';
import { VolumeChanges } from '@/services/storage/changes/volumeChanges';
import { applyChanges } from '@/services/storage/fileIndex/applyChanges';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { compareScans } from '@/services/storage/growth/compareScans';
import type { StorageServices } from '@/services/storage/storage';
import type { Volume } from '@/types/storage';

import { SavedScan, type Scan } from './savedScan';
import { isUsable, periodStartOf } from './snapshots';
import { summaryOf } from './summary';

export interface ShownState extends Scan {
  isLoading: boolean;
  /** Goes up whenever the index is replaced or changed. */
  revision: number;
}

/** The one index of a volume, from which all its figures come. */
export class ShownScan implements ChangeListener {
  readonly state = createStore<ShownState>(() => ({
    snapshot: null,
    index: null,
    isLoading: false,
    revision: 0,
  }));
  /** Loads, changes and saves read and write the same things, so they must not overlap. */
  private readonly queue = new SerialQueue();
  private readonly saved: SavedScan;
  private readonly changes: VolumeChanges;
  /** Each with the index that it began on. Until they end, that may list files that are gone, and is not saved. */
  private readonly jobsUnderWay = new Map<StorageChanges, FileIndex | null>();

  constructor(
    private readonly services: StorageServices,
    readonly volume: Volume
  ) {
    services.changes.subscribe(this);
    this.changes = new VolumeChanges(services, volume);
    this.saved = new SavedScan(services, volume);
    const { snapshot } = this.saved;
    if (!snapshot) return;
    this.state.setState({ snapshot, isLoading: true });
    void this.queue.add(() => this.load());
  }

  /** Resolves once the index is loaded, and all that there is to save has been. */
  settled(): Promise<void> {
    return this.queue.drained();
  }

  markSeen(): Promise<void> {
    return this.queue.add(() => this.saved.markSeen());
  }

  /** Waits for the saved index, in which second mounts are looked for. */
  followProtectedFolders(): void {
    const { tracker } = this.services.protectedFolders;
    // Each scan and each removal looks again, so a failure here costs nothing.
    this.queue.add(() => tracker.follow(this.volume)).catch(() => {});
  }

  /**
   * Shows a new scan, and saves it afterwards. A cancelled one shows only while there is nothing
   * better. `missed` are the changes that the app made while it ran. It throws, and shows nothing,
   * when `stop` ends the search for a protected folder.
   */
  offer(
    index: FileIndex,
    finished: ScanSnapshot,
    missed: StorageChanges[],
    stop: StopSignal
  ): Promise<ScanSnapshot> {
    const { device, scans, protectedFolders } = this.services;
    return this.queue.add(async () => {
      const before = this.state.getState();
      if (!isUsable(finished) && before.snapshot && isUsable(before.snapshot)) {
        await scans.snapshots.put(finished);
        return finished;
      }
      await runToEnd(index.folders.rollUp(), device);
      for (const changes of missed)
        await runToEnd(applyChanges(index, await this.changes.besideScan(changes, index)), device);
      // First, or a renamed folder's files would be on offer for a moment.
      await protectedFolders.tracker.follow(this.volume, index, stop);
      const snapshot = {
        ...summaryOf(index, finished, missed.length > 0 ? this.usedBytesNow() : undefined),
        periodStart: this.beginComparing(before, index, finished),
      };
      this.show(snapshot, index);
      void this.queue.add(async () => {
        // The figures are drawn first.
        await device.pause().catch(() => {});
        await this.save();
      });
      return snapshot;
    });
  }

  /** After each scan, however it ended. */
  prune(): void {
    void this.queue.add(() => this.saved.prune());
  }

  prepare(paths: string[], changes: StorageChanges): Promise<void> {
    return this.queue.add(async () => {
      if (!(await this.changes.touchesAny(paths))) return;
      this.jobsUnderWay.set(changes, this.state.getState().index);
      await this.saved.withdraw();
    });
  }

  apply(changes: StorageChanges): Promise<void> {
    return this.queue.add(async () => {
      let mustSave = true;
      try {
        mustSave = await this.follow(changes);
      } catch (error) {
        this.forget();
        throw error;
      } finally {
        this.jobsUnderWay.delete(changes);
        if (mustSave) await this.save();
      }
    });
  }

  /** Returns the start of the new scan's period. */
  private beginComparing(
    { snapshot, index: earlier }: Scan,
    index: FileIndex,
    scan: ScanSnapshot
  ): number {
    if (!snapshot || !earlier?.isComplete || !index.isComplete) return scan.order;
    const removedByApp = [...this.jobsUnderWay.keys()].flatMap(job => job.removedFiles);
    index.arrivals.pending = compareScans(earlier, index, scan.order, removedByApp);
    return periodStartOf(scan, snapshot, this.services.scans.snapshotsOf(scan.volumeId));
  }

  /** Resolves to whether the job concerned this volume. */
  private async follow(all: StorageChanges): Promise<boolean> {
    const { snapshot, index } = this.state.getState();
    const wasPrepared = this.jobsUnderWay.has(all);
    const changes = await (index && wasPrepared && this.jobsUnderWay.get(all) !== index
      ? this.changes.besideScan(all, index)
      : this.changes.ownPartOf(all, index));
    const hasChanged = Object.values(changes).some(({ length }) => length > 0);
    if (!snapshot || !(hasChanged || wasPrepared)) return false;
    await this.saved.withdraw();
    const isInDoubt =
      all.hasUnknownOutcome &&
      (await this.changes.touchesAny(all.doubtfulFiles.map(({ path }) => path)));
    // Figures with no index behind them cannot follow a change.
    if ((wasPrepared && isInDoubt) || (hasChanged && !index)) this.forget();
    else if (index) {
      await runToEnd(index.arrivals.settled(), this.services.device);
      await runToEnd(applyChanges(index, changes), this.services.device);
      this.show(summaryOf(index, snapshot, this.usedBytesNow()), index);
    }
    return true;
  }

  /** The screens then ask for a scan. */
  private forget(): void {
    this.state.setState(({ revision }) => ({
      snapshot: null,
      index: null,
      revision: revision + 1,
    }));
  }

  private async load(): Promise<void> {
    const { snapshot, index } = await this.saved.load();
    if (snapshot && index) this.show(summaryOf(index, snapshot), index);
    this.state.setState({ isLoading: false, ...(!snapshot && { snapshot }) });
  }

  private show(snapshot: ScanSnapshot, index: FileIndex): void {
    index.arrivals.periodStart = snapshot.periodStart;
    this.services.scans.markShown(snapshot);
    this.services.protectedFolders.tracker.noteShown(this.volume, index);
    this.state.setState(({ revision }) => ({ snapshot, index, revision: revision + 1 }));
  }

  private async save(): Promise<void> {
    const scan = this.state.getState();
    if (scan.index) await runToEnd(scan.index.arrivals.settled(), this.services.device);
    if (this.jobsUnderWay.size === 0) await this.saved.save(scan);
    else if (scan.snapshot) await this.services.scans.snapshots.put(scan.snapshot);
  }

  private usedBytesNow(): number | undefined {
    return this.services.volumes.mounted.find(({ id }) => id === this.volume.id)?.capacity
      .usedBytes;
  }
}
