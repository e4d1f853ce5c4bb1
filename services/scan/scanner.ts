import { createStore } from 'zustand/vanilla';

import { emptyTotals, type CategoryTotals } from '@/services/categories/breakdown';
import type { Core } from '@/services/core';
import { relativeTo } from '@/services/device/paths';
import { FileIndex } from '@/services/fileIndex/fileIndex';
import { walkInto } from '@/services/fileIndex/walkInto';
import type { ScanSnapshot } from '@/services/records/schemas';
import { isSameScope } from '@/services/settings/preferences';
import { CancelledError } from '@/services/tasks/errors';
import { runSteps, type Steps } from '@/services/tasks/steps';
import { Task, type TaskContext } from '@/services/tasks/task';
import type { Volume } from '@/types/storage';

import { afterRemoval, type JobRemoval } from './afterRemoval';
import { finishedSnapshot, runningSnapshot, summarise } from './scanResults';
import { isUsable, previousComparable, shownSnapshot } from './snapshots';
import type { StoredScan } from './subtraction';

export interface ScanProgress {
  fileCount: number;
  folderCount: number;
  /** The folder being read, relative to the volume. */
  folder: string;
  totals: CategoryTotals;
}

export interface IndexState {
  /** The shown snapshot's index. Null after a cold start. */
  index: FileIndex | null;
  /** Goes up whenever the index is replaced or changed. */
  revision: number;
}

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

/** Scans one volume, and keeps its index and stored results true as files are removed. */
export class Scanner {
  readonly task: Task<ScanProgress, ScanSnapshot>;
  readonly state = createStore<IndexState>(() => ({ index: null, revision: 0 }));
  /** The running scan may have seen these before they went. */
  private removalsDuringScan: JobRemoval[] = [];
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly core: Core,
    readonly volume: Volume
  ) {
    this.task = new Task(`scan:${volume.id}`, core.device, core.access);
  }

  /** Resolves with the snapshot, also when it was cancelled. */
  scan(): Promise<ScanSnapshot> {
    return this.task.start(NO_PROGRESS, context => this.scanAndRecord(context));
  }

  /** An index made with today's settings, from a new scan if there is none or `afresh` is set. */
  async requireIndex(afresh = false): Promise<FileIndex> {
    for (let mustScan = afresh; ; mustScan = false) {
      const { index } = this.state.getState();
      if (!mustScan && index && isSameScope(index.scope, this.core.preferences.scope)) return index;
      // This may join a scan that began under other settings, hence the loop.
      if (!isUsable(await this.scan())) throw new CancelledError();
    }
  }

  applyRemoval({ files, folders, startedAt }: JobRemoval): Promise<void> {
    const isHere = (path: string): boolean => relativeTo(this.volume.root, path) !== null;
    const removal = {
      files: files.filter(({ path }) => isHere(path)),
      folders: folders.filter(isHere),
      startedAt,
    };
    return this.inTurn(async () => {
      if (removal.files.length + removal.folders.length === 0) return;
      if (this.task.state.getState().progress) this.removalsDuringScan.push(removal);
      const { scans } = this.core;
      const snapshot = shownSnapshot(scans.snapshots.items, this.volume.id);
      if (!snapshot) return;
      const folderSizes = await scans.readFolderSizes(snapshot);
      const stored = { snapshot, details: scans.details.getState()[snapshot.id], folderSizes };
      const { index } = this.state.getState();
      await this.publish(await this.without(removal, stored, index), index);
    });
  }

  private without(
    removal: JobRemoval,
    stored: StoredScan,
    index: FileIndex | null
  ): Promise<StoredScan> {
    const { id, root } = this.volume;
    const capacity = this.core.volumes.mounted.find(volume => volume.id === id)?.capacity;
    return this.finish(afterRemoval(stored, { root, index, capacity }, removal));
  }

  private async scanAndRecord(context: TaskContext<ScanProgress>): Promise<ScanSnapshot> {
    const { device, scans, preferences } = this.core;
    const identity = {
      id: device.newId(),
      order: scans.snapshots.nextOrder(),
      volumeId: this.volume.id,
    };
    const index = new FileIndex(this.volume.root, preferences.scope);
    const running = runningSnapshot(identity, index.scope);
    this.removalsDuringScan = [];
    await scans.snapshots.put(running);
    try {
      return await this.walkAndPublish(context, index, running);
    } catch (error) {
      await scans.snapshots.put({ ...running, status: 'failed', finishedAt: Date.now() });
      await this.core.volumes.require(this.volume);
      throw error;
    } finally {
      await this.inTurn(() => scans.prune(this.volume.id));
    }
  }

  private async walkAndPublish(
    context: TaskContext<ScanProgress>,
    index: FileIndex,
    running: ScanSnapshot
  ): Promise<ScanSnapshot> {
    const { device, scans, access, volumes } = this.core;
    const end = await walkInto(index, device, context, () =>
      context.report(() => progressOf(index))
    );
    // Without access, or without the card, a walk finds nothing and reports no error.
    await access.require();
    const { capacity } = await volumes.require(this.volume);
    const snapshot = finishedSnapshot(running, index, end, capacity);
    if (!isUsable(snapshot)) {
      await scans.snapshots.put(snapshot);
      return snapshot;
    }

    return this.inTurn(async () => {
      const previous = previousComparable(scans.snapshots.items, snapshot);
      const earlierSizes = previous && (await scans.readFolderSizes(previous));
      let stored: StoredScan = await this.finish(summarise(index, snapshot, earlierSizes));
      for (const removal of this.removalsDuringScan) {
        stored = await this.without(removal, stored, index);
      }
      await this.publish(stored, index);
      return stored.snapshot;
    });
  }

  private async publish(
    { snapshot, details, folderSizes }: StoredScan,
    index: FileIndex | null
  ): Promise<void> {
    const { scans } = this.core;
    this.state.setState(({ revision }) => ({ index, revision: revision + 1 }));
    await scans.save(snapshot, details);
    if (folderSizes) await scans.saveFolderSizes(snapshot, folderSizes);
  }

  /** Runs to the end whatever happens: half an update would leave the results wrong. */
  private finish<Result>(steps: Steps<Result>): Promise<Result> {
    return runSteps(steps, () => this.core.device.pause().catch(() => {}));
  }

  /** Updates to the results read, compute and write, so they must not overlap. */
  private inTurn<Result>(update: () => Promise<Result>): Promise<Result> {
    const result = this.lastUpdate.then(update);
    this.lastUpdate = result.catch(() => {});
    return result;
  }
}
