import { errorCodeOf } from '@/services/platform/device/errors';
import { comparePaths, relativeTo } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, filterInSteps, type Steps } from '@/services/platform/steps/steps';
import { bytesOf } from '@/services/platform/sums';
import type { TaskContext } from '@/services/platform/task';
import { volumeHolding } from '@/services/platform/volumes';
import { stalePathsOf, type StorageChanges } from '@/services/storage/changes/changeFeed';
import { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { walkInto } from '@/services/storage/fileIndex/walkInto';
import type { StorageServices } from '@/services/storage/storage';
import { Finder } from '@/services/tools/finder';
import type { FileEntry, Volume } from '@/types/storage';

import { findCacheLocations, isClearable, type CacheLocation } from './cacheRule';
import { CacheSelection } from './cacheSelection';

interface CacheFolder extends CacheLocation {
  /** Protected or not. */
  allFiles: FileEntry[];
}

export interface CacheItem extends CacheFolder {
  sizeBytes: number;
  files: FileEntry[];
  /** Its files that lie in a protected folder, and so are not among `files`. */
  protectedCount: number;
}

export interface CacheProgress {
  folderCount: number;
}

const FILES_PER_STEP = 500;

/** Finds one volume's cache folders with short walks of its own, whatever the scan settings say. */
export class CacheFinder extends Finder<CacheProgress, CacheItem[]> {
  readonly selection = new CacheSelection(this.state);

  constructor(
    services: StorageServices,
    private readonly volume: Volume
  ) {
    super(services, `cache:${volume.id}`, { folderCount: 0 }, {});
  }

  protected async search(context: TaskContext<CacheProgress>): Promise<CacheItem[]> {
    const { access, volumes, protectedFolders } = this.services;
    const found: CacheFolder[] = [];
    const locations = await this.locations(context);
    await protectedFolders.tracker.followBeforeTouching(
      locations.map(({ path }) => path),
      context
    );
    for (const location of locations) {
      found.push({ ...location, allFiles: await this.clearableFilesIn(location.path, context) });
      context.report(() => ({ folderCount: found.length }));
    }
    await access.require();
    await volumes.require(this.volume);
    return context.runSteps(this.afterProtection(found));
  }

  /** A file that was found changed is still cache, so it stays listed as it is now. */
  protected *afterChanges(items: CacheItem[], changes: StorageChanges): Steps<CacheItem[]> {
    const stale = yield* stalePathsOf(changes);
    const written = new LargeMap<FileEntry>();
    yield* eachInSteps(changes.writtenFiles, FILES_PER_STEP, file => written.set(file.path, file));
    const left: CacheFolder[] = [];
    for (const item of items) {
      const files: FileEntry[] = [];
      yield* eachInSteps(item.allFiles, FILES_PER_STEP, file => {
        const now = stale.has(file.path) ? written.get(file.path) : file;
        if (now) files.push(now);
      });
      left.push({ ...item, allFiles: files });
    }
    return yield* this.afterProtection(left);
  }

  protected *afterProtection(folders: CacheFolder[]): Steps<CacheItem[]> {
    const { protectedFolders } = this.services;
    const items: CacheItem[] = [];
    for (const folder of folders.filter(({ allFiles }) => allFiles.length > 0)) {
      const files = yield* filterInSteps(
        folder.allFiles,
        FILES_PER_STEP,
        ({ path }) => !protectedFolders.covers(path, [this.volume])
      );
      const protectedCount = folder.allFiles.length - files.length;
      items.push({ ...folder, files, protectedCount, sizeBytes: bytesOf(files) });
    }
    return items.sort((a, b) => b.sizeBytes - a.sizeBytes || comparePaths(a.path, b.path));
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
      ...own.map((path): CacheLocation => ({ path, owner: { kind: 'thisApp' } })),
      ...byRule.filter(({ path }) => !own.some(folder => relativeTo(folder, path) !== null)),
    ];
  }

  private async clearableFilesIn(
    folder: string,
    context: TaskContext<CacheProgress>
  ): Promise<FileEntry[]> {
    const index = await this.walk(folder, null, context);
    const files: FileEntry[] = [];
    await context.runSteps(
      eachInSteps(index.pages, 1, ({ classIds, firstId }) =>
        classIds.forEach((classId, slot) => {
          // The id is of this walk's index, and would be no hint to the scan's.
          const { path, sizeBytes, modifiedAt } = index.entryOf(firstId + slot);
          if (isClearable(path, index.classes.totalOf(classId).fileClass))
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
