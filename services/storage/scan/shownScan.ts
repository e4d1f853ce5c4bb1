import { createStore } from 'zustand/vanilla';

import { relativeTo } from '@/services/platform/device/paths';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { filterInSteps, runToEnd } from '@/services/platform/steps/steps';
import type {
  ChangeListener,
  IndexChanges,
  StorageChanges,
} from '@/services/storage/changes/changeFeed';
import { goneAmong } from '@/services/storage/changes/goneAmong';
import { applyChanges } from '@/services/storage/fileIndex/applyChanges';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findByName } from '@/services/storage/fileIndex/findFiles';
import type { Growth } from '@/services/storage/growth/findGrowth';
import type { StorageServices } from '@/services/storage/storage';
import type { FileEntry, Volume } from '@/types/storage';

import { growthOf, keepAsBaseline } from './baseline';
import { SavedScan, type Scan } from './savedScan';
import { isUsable } from './snapshots';
import { summaryOf } from './summary';

export interface ShownState extends Scan {
  isLoading: boolean;
  /** Goes up whenever the index is replaced or changed. */
  revision: number;
}

const PATHS_PER_STEP = 2000;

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
  /** While any is under way here, the index may hold files that are gone, and must not be saved. */
  private readonly jobsUnderWay = new Set<StorageChanges>();

  constructor(
    private readonly services: StorageServices,
    readonly volume: Volume
  ) {
    services.changes.subscribe(this);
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
   * better. `missed` are the changes that the app made while it ran.
   */
  offer(index: FileIndex, finished: ScanSnapshot, missed: StorageChanges[]): Promise<ScanSnapshot> {
    const { device, scans, protectedFolders } = this.services;
    return this.queue.add(async () => {
      const before = this.state.getState();
      if (!isUsable(finished) && before.snapshot && isUsable(before.snapshot)) {
        await scans.putSummary(finished);
        return finished;
      }
      await runToEnd(index.folders.rollUp(), device);
      for (const changes of missed)
        await runToEnd(applyChanges(index, await this.ownPartOf(changes)), device);
      // First, or a renamed folder's files would be on offer for a moment.
      await protectedFolders.tracker.follow(this.volume, index);
      const snapshot = summaryOf(
        index,
        finished,
        missed.length > 0 ? this.usedBytesNow() : undefined
      );
      this.show(snapshot, index);
      void this.queue.add(async () => {
        await this.save();
        await keepAsBaseline(this.services, before);
        await keepAsBaseline(this.services, { snapshot, index });
      });
      return snapshot;
    });
  }

  /** After each scan, however it ended. */
  prune(): void {
    void this.queue.add(() => this.saved.prune());
  }

  async growth(): Promise<Growth[] | null> {
    await this.settled();
    return growthOf(this.services, this.state.getState());
  }

  async prepare(paths: string[], changes: StorageChanges): Promise<void> {
    if ((await this.ownAmong(paths, path => path)).length === 0) return;
    await this.queue.add(() => {
      this.jobsUnderWay.add(changes);
      return this.saved.withdraw();
    });
  }

  apply(allChanges: StorageChanges): Promise<void> {
    const { device } = this.services;
    return this.queue.add(async () => {
      const { snapshot, index } = this.state.getState();
      const changes = await this.ownPartOf(allChanges);
      if (index)
        changes.removedFiles = changes.removedFiles.concat(
          await this.goneFilesNamed(index, allChanges)
        );
      const hasChanged =
        changes.removedFiles.length + changes.editedFiles.length + changes.removedFolders.length >
        0;
      const wasWithdrawn = this.jobsUnderWay.delete(allChanges);
      if (!snapshot || !(hasChanged || wasWithdrawn)) return;
      await this.saved.withdraw();
      if (index) {
        await runToEnd(applyChanges(index, changes), device);
        this.show(summaryOf(index, snapshot, this.usedBytesNow()), index);
      } else if (hasChanged) {
        // Figures with no index behind them cannot follow a change.
        this.state.setState({ snapshot: null });
      }
      await this.save();
    });
  }

  private async load(): Promise<void> {
    const { snapshot, index } = await this.saved.load();
    if (snapshot && index) this.show(summaryOf(index, snapshot), index);
    this.state.setState({ isLoading: false, ...(!snapshot && { snapshot }) });
  }

  private show(snapshot: ScanSnapshot, index: FileIndex): void {
    this.services.scans.markShown(snapshot);
    this.services.protectedFolders.tracker.noteShown(this.volume, index);
    this.state.setState(({ revision }) => ({ snapshot, index, revision: revision + 1 }));
  }

  private async save(): Promise<void> {
    const scan = this.state.getState();
    if (this.jobsUnderWay.size === 0) await this.saved.save(scan);
    else if (scan.snapshot) await this.services.scans.putSummary(scan.snapshot);
  }

  /** By name, because a shredded file may have been scanned somewhere else. */
  private async goneFilesNamed(
    index: FileIndex,
    { forgottenNames }: StorageChanges
  ): Promise<FileEntry[]> {
    const named = await runToEnd(findByName(index, forgottenNames), this.services.device);
    return goneAmong(this.services, named, ({ path }) => path);
  }

  /** The app's private cache lies on no volume, and takes its space from the primary one. */
  private holds(path: string): boolean {
    if (relativeTo(this.volume.root, path) !== null) return true;
    return this.volume.isPrimary && !this.services.volumes.wasOnAVolume(path);
  }

  private async ownPartOf({
    removedFiles,
    editedFiles,
    removedFolders,
  }: StorageChanges): Promise<IndexChanges> {
    return {
      removedFiles: await this.ownAmong(removedFiles, ({ path }) => path),
      editedFiles: await this.ownAmong(editedFiles, ({ path }) => path),
      removedFolders: await this.ownAmong(removedFolders, path => path),
    };
  }

  private ownAmong<Item>(items: Item[], pathOf: (item: Item) => string): Promise<Item[]> {
    return runToEnd(
      filterInSteps(items, PATHS_PER_STEP, item => this.holds(pathOf(item))),
      this.services.device
    );
  }

  private usedBytesNow(): number | undefined {
    return this.services.volumes.mounted.find(({ id }) => id === this.volume.id)?.capacity
      .usedBytes;
  }
}
