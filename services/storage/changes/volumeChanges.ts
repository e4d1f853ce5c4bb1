import { relativeTo } from '@/services/platform/device/paths';
import type { PlatformServices } from '@/services/platform/platform';
import { filterInSteps, runToEnd } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findByName, findByPath } from '@/services/storage/fileIndex/findFiles';
import type { Volume } from '@/types/storage';

import type { IndexChanges, StorageChanges } from './changeFeed';
import { lookUp } from './lookUp';

const PATHS_PER_STEP = 2000;

/** Works out what a job's changes mean for one volume's index. */
export class VolumeChanges {
  constructor(
    private readonly platform: PlatformServices,
    private readonly volume: Volume
  ) {}

  async touchesAny(paths: string[]): Promise<boolean> {
    return (await this.ownAmong(paths)).length > 0;
  }

  async ownPartOf(changes: StorageChanges, index: FileIndex | null): Promise<IndexChanges> {
    const { platform } = this;
    // By name, because a shredded file may have been scanned somewhere else.
    const named = index
      ? await runToEnd(findByName(index, changes.forgottenNames), platform.device)
      : [];
    const { gone } = await lookUp(platform, named);
    return {
      removedFiles: (await this.ownAmong(changes.removedFiles)).concat(gone),
      writtenFiles: await this.ownAmong(changes.writtenFiles),
      madeFolders: await this.ownAmong(changes.madeFolders),
      removedFolders: await this.ownAmong(changes.removedFolders),
      filledFolders: await this.ownAmong(changes.filledFolders),
    };
  }

  /**
   * For a scan that ran beside the job. It may have seen a path before the job did, or after another
   * app had made something new there, so storage decides.
   */
  async besideScan(all: StorageChanges, index: FileIndex): Promise<IndexChanges> {
    const { device } = this.platform;
    const changes = await this.ownPartOf(all, index);
    const ids = await runToEnd(findByPath(index, changes.removedFiles), device);
    const seen = filterInSteps(changes.removedFiles, PATHS_PER_STEP, ({ path }) => ids.has(path));
    const removed = await lookUp(this.platform, await runToEnd(seen, device));
    const written = await lookUp(this.platform, changes.writtenFiles);
    const folders = await device.engine.inspectFolders(changes.removedFolders).catch(() => null);
    return {
      removedFiles: removed.gone.concat(removed.unknown, written.gone),
      writtenFiles: written.present.concat(written.unknown, removed.present),
      madeFolders: changes.madeFolders,
      removedFolders: changes.removedFolders.filter(
        (_, position) => !folders || 'error' in folders[position]
      ),
      filledFolders: changes.filledFolders,
    };
  }

  /** The app's private cache lies on no volume, and takes its space from the primary one. */
  private holds(path: string): boolean {
    if (relativeTo(this.volume.root, path) !== null) return true;
    return this.volume.isPrimary && !this.platform.volumes.wasOnAVolume(path);
  }

  private ownAmong<Item extends string | { path: string }>(items: Item[]): Promise<Item[]> {
    return runToEnd(
      filterInSteps(items, PATHS_PER_STEP, item =>
        this.holds(typeof item === 'string' ? item : item.path)
      ),
      this.platform.device
    );
  }
}
