import { createStore } from 'zustand/vanilla';

import type { OperationServices } from '@/services/operations/operations';
import { errorCodeOf } from '@/services/platform/device/errors';
import { comparePaths, relativeTo } from '@/services/platform/device/paths';
import { eachInSteps, filterInSteps, runToEnd } from '@/services/platform/steps/steps';
import { bytesOf } from '@/services/platform/sums';
import { Task, type TaskContext } from '@/services/platform/task';
import { volumeHolding } from '@/services/platform/volumes';
import { stalePathsOf, type StorageChanges } from '@/services/storage/changes/changeFeed';
import { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { walkInto } from '@/services/storage/fileIndex/walkInto';
import type { FileEntry, Volume } from '@/types/storage';

import { findCacheLocations, isClearable, type CacheLocation } from './cacheRule';
import { CacheSelection } from './cacheSelection';

export interface CacheItem extends CacheLocation {
  sizeBytes: number;
  files: FileEntry[];
}

export interface CacheProgress {
  folderCount: number;
}

const FILES_PER_STEP = 1000;

function itemsOf(found: Omit<CacheItem, 'sizeBytes'>[]): CacheItem[] {
  return found
    .filter(({ files }) => files.length > 0)
    .map(item => ({ ...item, sizeBytes: bytesOf(item.files) }))
    .sort((a, b) => b.sizeBytes - a.sizeBytes || comparePaths(a.path, b.path));
}

/** Finds one volume's cache folders with short walks of its own, whatever the scan settings say. */
export class CacheFinder {
  readonly task: Task<CacheProgress, CacheItem[]>;
  readonly state = createStore<{ items: CacheItem[] | null }>(() => ({ items: null }));
  readonly selection = new CacheSelection(this.state);

  constructor(
    private readonly services: OperationServices,
    private readonly volume: Volume
  ) {
    this.task = new Task(`cache:${volume.id}`, services);
    services.changes.subscribe(this);
  }

  find(): Promise<CacheItem[]> {
    const { changes, access, volumes, protectedFolders } = this.services;
    return this.task.start({ folderCount: 0 }, context =>
      changes.during(async missed => {
        this.state.setState({ items: null });
        const found: Omit<CacheItem, 'sizeBytes'>[] = [];
        const locations = await this.locations(context);
        await protectedFolders.tracker.followBeforeTouching(locations.map(({ path }) => path));
        for (const location of locations) {
          found.push({ ...location, files: await this.clearableFilesIn(location.path, context) });
          context.report(() => ({ folderCount: found.length }));
        }
        await access.require();
        await volumes.require(this.volume);
        this.state.setState({ items: itemsOf(found) });
        await Promise.all(missed.map(change => this.apply(change)));
        return this.state.getState().items ?? [];
      })
    );
  }

  async apply(changes: StorageChanges): Promise<void> {
    const { device } = this.services;
    const { items } = this.state.getState();
    if (!items) return;
    const stale = await runToEnd(stalePathsOf(changes), device);
    const left: CacheItem[] = [];
    for (const item of items) {
      const files = filterInSteps(item.files, FILES_PER_STEP, ({ path }) => !stale.has(path));
      left.push({ ...item, files: await runToEnd(files, device) });
    }
    // Another change, or a new search, may have come in between.
    if (items !== this.state.getState().items) return this.apply(changes);
    this.state.setState({ items: itemsOf(left) });
  }

  private async locations(context: TaskContext<CacheProgress>): Promise<CacheLocation[]> {
    const { device, volumes } = this.services;
    const listings = new Map<string, string[]>();
    const byRule = await findCacheLocations(this.volume.root, async path => {
      if (!listings.has(path))
        listings.set(path, (await this.walk(path, 1, context)).folders.names.slice(1));
      return listings.get(path) ?? [];
    });
    // The app's private cache lies on no volume, and takes its space from the primary one.
    const own = (await device.listCacheDirs()).filter(
      path => (volumeHolding(volumes.mounted, path) ?? volumes.mounted[0]).id === this.volume.id
    );
    return [
      ...own.map(path => ({ path, label: 'Storage Cleaner' })),
      ...byRule.filter(({ path }) => !own.some(folder => relativeTo(folder, path) !== null)),
    ];
  }

  private async clearableFilesIn(
    folder: string,
    context: TaskContext<CacheProgress>
  ): Promise<FileEntry[]> {
    const index = await this.walk(folder, null, context);
    const { protectedFolders } = this.services;
    const files: FileEntry[] = [];
    await context.runSteps(
      eachInSteps(index.pages, 1, ({ classIds, firstId }) =>
        classIds.forEach((classId, slot) => {
          // The id is of this walk's index, and would be no hint to the scan's.
          const { path, sizeBytes, modifiedAt } = index.entryOf(firstId + slot);
          if (
            isClearable(path, index.classes.totalOf(classId).fileClass) &&
            !protectedFolders.covers(path)
          )
            files.push({ path, sizeBytes, modifiedAt });
        })
      )
    );
    return files;
  }

  /** A folder that is out of reach gives an empty index. */
  private async walk(
    folder: string,
    depth: number | null,
    context: TaskContext<CacheProgress>
  ): Promise<FileIndex> {
    const index = new FileIndex(folder, { depth, showHidden: true });
    await walkInto(index, this.services.device, context).catch((error: unknown) => {
      if (errorCodeOf(error) === 'IO') throw error;
    });
    context.throwIfStopped();
    return index;
  }
}
