import { createStore } from 'zustand/vanilla';

import { bytesOf } from '@/services/categories/breakdown';
import type { Core } from '@/services/core';
import { errorCodeOf } from '@/services/device/errors';
import { comparePaths, relativeTo } from '@/services/device/paths';
import { FileIndex } from '@/services/fileIndex/fileIndex';
import { walkInto } from '@/services/fileIndex/walkInto';
import { Run, type Job } from '@/services/runs/run';
import { eachInSteps } from '@/services/runs/steps';
import { volumeHolding } from '@/services/volumes/volumes';
import type { FileEntry, Volume } from '@/types/storage';

import { findCacheLocations, isClearable, type CacheLocation } from './cacheRule';

export interface CacheItem extends CacheLocation {
  sizeBytes: number;
  files: FileEntry[];
}

export interface CacheProgress {
  folderCount: number;
}

function itemsOf(found: Omit<CacheItem, 'sizeBytes'>[]): CacheItem[] {
  return found
    .filter(({ files }) => files.length > 0)
    .map(item => ({ ...item, sizeBytes: bytesOf(item.files) }))
    .sort((a, b) => b.sizeBytes - a.sizeBytes || comparePaths(a.path, b.path));
}

/** Finds one volume's cache folders with short walks of its own, whatever the scan settings say. */
export class CacheFinder {
  readonly run: Run<CacheProgress, CacheItem[]>;
  readonly state = createStore<{ items: CacheItem[] | null }>(() => ({ items: null }));

  constructor(
    private readonly core: Core,
    private readonly volume: Volume
  ) {
    this.run = new Run(`cache:${volume.id}`, core.device, core.access);
  }

  find(): Promise<CacheItem[]> {
    return this.run.start({ folderCount: 0 }, async job => {
      this.state.setState({ items: null });
      const found: Omit<CacheItem, 'sizeBytes'>[] = [];
      for (const location of await this.locations(job)) {
        found.push({ ...location, files: await this.clearableFilesIn(location.path, job) });
        job.report(() => ({ folderCount: found.length }));
      }
      await this.core.access.require();
      await this.core.volumes.require(this.volume);
      const items = itemsOf(found);
      this.state.setState({ items });
      return items;
    });
  }

  forget(paths: Set<string>): void {
    this.state.setState(({ items }) => ({
      items:
        items &&
        itemsOf(
          items.map(item => ({ ...item, files: item.files.filter(f => !paths.has(f.path)) }))
        ),
    }));
  }

  private async locations(job: Job<CacheProgress>): Promise<CacheLocation[]> {
    const { device, volumes } = this.core;
    const listings = new Map<string, string[]>();
    const byRule = await findCacheLocations(this.volume.root, async path => {
      if (!listings.has(path))
        listings.set(path, (await this.walk(path, 1, job)).folders.names.slice(1));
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

  private async clearableFilesIn(folder: string, job: Job<CacheProgress>): Promise<FileEntry[]> {
    const index = await this.walk(folder, null, job);
    const { protectedFolders } = this.core;
    const files: FileEntry[] = [];
    await job.runSteps(
      eachInSteps(index.pages, 1, ({ tags, firstId }) =>
        tags.forEach((tag, slot) => {
          // The id is of this walk's index, and would be no hint to the scan's.
          const { path, sizeBytes, modifiedAt } = index.entryOf(firstId + slot);
          if (isClearable(path, index.tags.groupOf(tag).traits) && !protectedFolders.covers(path))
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
    job: Job<CacheProgress>
  ): Promise<FileIndex> {
    const index = new FileIndex(folder, { depth, showHidden: true });
    await walkInto(index, this.core.device, job).catch((error: unknown) => {
      if (errorCodeOf(error) === 'IO') throw error;
    });
    job.throwIfStopped();
    return index;
  }
}
