import { createStore } from 'zustand/vanilla';

import { relativeTo } from '@/services/platform/device/paths';
import { COULD_NOT_SAVE } from '@/services/platform/records/recordStore';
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
import { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findByName } from '@/services/storage/fileIndex/findFiles';
import { findGrowth, type Growth } from '@/services/storage/growth/findGrowth';
import { measureFolders } from '@/services/storage/growth/folderSizes';
import type { StorageServices } from '@/services/storage/storage';
import type { FileEntry, Volume } from '@/types/storage';

import { baselineOf, isUsable, scopeOf } from './snapshots';
import { summaryOf } from './summary';

export interface ShownState {
  /** The index's summary. It shows while the index loads, and for a scan of format 1. */
  snapshot: ScanSnapshot | null;
  index: FileIndex | null;
  isLoading: boolean;
  /** Goes up whenever the index is replaced or changed. */
  revision: number;
}

const PATHS_PER_STEP = 2000;
const SEEN_EVERY_MS = 3_600_000;

/** The one index of a volume, from which all its figures come. It keeps it true, and saved. */
export class ShownScan implements ChangeListener {
  readonly state = createStore<ShownState>(() => ({
    snapshot: null,
    index: null,
    isLoading: false,
    revision: 0,
  }));
  /** Loads, changes and saves read and write the same things, so they must not overlap. */
  private readonly queue = new SerialQueue();
  /** While any is under way here, the index may hold files that are gone, and must not be saved. */
  private readonly jobsUnderWay = new Set<StorageChanges>();

  constructor(
    private readonly services: StorageServices,
    readonly volume: Volume
  ) {
    services.changes.subscribe(this);
    const snapshot = services.scans.find(services.indexStore.recordOf(volume.id)?.snapshotId);
    if (!snapshot) return;
    this.state.setState({ snapshot, isLoading: true });
    void this.queue.add(() => this.load(snapshot));
  }

  /** Resolves once the index is loaded, and all that there is to save has been. */
  settled(): Promise<void> {
    return this.queue.drained();
  }

  /** Notes that the volume is here, so that its saved index is not dropped. */
  markSeen(): Promise<void> {
    const { indexStore } = this.services;
    const lastSeenAt = indexStore.recordOf(this.volume.id)?.lastSeenAt ?? Date.now();
    if (Math.abs(Date.now() - lastSeenAt) < SEEN_EVERY_MS) return Promise.resolve();
    return this.queue.add(() => indexStore.markSeen(this.volume.id));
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
        await this.keepFolderSizes(before);
        await this.keepFolderSizes({ snapshot, index });
      });
      return snapshot;
    });
  }

  /** After each scan, however it ended. */
  prune(): void {
    const { scans, indexStore } = this.services;
    const { id } = this.volume;
    void this.queue.add(() => scans.prune(id, indexStore.recordOf(id)?.snapshotId));
  }

  /** The folders that grew since the baseline. Null when there is nothing to compare with. */
  async growth(): Promise<Growth[] | null> {
    const { device, scans } = this.services;
    if (!scans.snapshotsOf(this.volume.id).some(isUsable)) return null;
    await this.settled();
    const { snapshot, index } = this.state.getState();
    const baseline = snapshot && baselineOf(scans.snapshots.items, snapshot);
    const before = index && baseline && (await scans.folderSizesOf(baseline));
    if (!before) return null;
    const after = await runToEnd(measureFolders(index), device);
    return runToEnd(findGrowth(index.root, before, after), device);
  }

  async prepare(paths: string[], changes: StorageChanges): Promise<void> {
    if ((await this.ownAmong(paths, path => path)).length === 0) return;
    await this.queue.add(() => {
      this.jobsUnderWay.add(changes);
      return this.services.indexStore.withdraw(this.volume.id);
    });
  }

  apply(allChanges: StorageChanges): Promise<void> {
    const { device, indexStore } = this.services;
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
      await indexStore.withdraw(this.volume.id);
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

  private async load(snapshot: ScanSnapshot): Promise<void> {
    const { indexStore } = this.services;
    const record = indexStore.recordOf(this.volume.id);
    try {
      if (!record?.segments) return;
      const index = new FileIndex(this.volume.root, scopeOf(snapshot));
      await indexStore.load(record, index);
      index.isComplete = snapshot.status === 'done';
      this.show(summaryOf(index, snapshot), index);
    } catch {
      this.state.setState({ snapshot: null });
      await indexStore.drop(this.volume.id);
    } finally {
      this.state.setState({ isLoading: false });
    }
  }

  private show(snapshot: ScanSnapshot, index: FileIndex): void {
    this.services.scans.markShown(snapshot);
    this.services.protectedFolders.tracker.noteShown(this.volume, index);
    this.state.setState(({ revision }) => ({ snapshot, index, revision: revision + 1 }));
  }

  private async save(): Promise<void> {
    const { scans, indexStore, notices } = this.services;
    const { id } = this.volume;
    const { snapshot, index } = this.state.getState();
    const hasSummary = snapshot !== null && (await scans.putSummary(snapshot));
    if (this.jobsUnderWay.size > 0) return;
    if (hasSummary && (await indexStore.save(id, snapshot.id, index))) return;
    // Segments that a withdrawal left behind may name removed files.
    if (!indexStore.recordOf(id)) await indexStore.drop(id);
    if (snapshot) notices.post(COULD_NOT_SAVE);
  }

  /** A scan's sizes are kept when it ends, and again when it is replaced, with its removals. */
  private async keepFolderSizes({
    snapshot,
    index,
  }: Pick<ShownState, 'snapshot' | 'index'>): Promise<void> {
    const { device, scans } = this.services;
    if (!index || snapshot?.status !== 'done') return;
    await scans.keepFolderSizes(snapshot, await runToEnd(measureFolders(index), device));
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
