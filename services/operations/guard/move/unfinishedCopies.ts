import {
  isUnfinishedName,
  UNFINISHED_MARK,
  unfinishedNameOf,
} from '@/services/operations/guard/passingNames';
import { unlinkOne } from '@/services/operations/guard/recheck';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { nameOf, withName } from '@/services/platform/device/paths';
import { unfinishedCopySchema } from '@/services/platform/records/schemas';
import { runToEnd } from '@/services/platform/steps/steps';
import { volumeHolding } from '@/services/platform/volumes';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import { lookUp } from '@/services/storage/changes/lookUp';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findByNamePart } from '@/services/storage/fileIndex/findFiles';
import type { StorageServices } from '@/services/storage/storage';

const PREFIX = 'unfinishedCopy:';

/**
 * The copies that a move has not yet proved and named. Each one's source still exists, so any that is
 * left over can go: a scan or a later move knows it by its name. A note in the store, where there is
 * room for one, lets the next launch do it sooner.
 */
export class UnfinishedCopies {
  private readonly inUse = new Set<string>();

  constructor(private readonly services: StorageServices) {}

  /** `finish` writes to the path that it gets, and renames that. If it throws, what it wrote goes. */
  async beside<Result>(
    target: { path: string; isWorthANote: boolean },
    changes: StorageChanges,
    finish: (unfinished: string) => Promise<Result>
  ): Promise<Result> {
    const { device, records } = this.services;
    const id = device.newId();
    const path = withName(target.path, unfinishedNameOf(nameOf(target.path), id));
    let isGone = true;
    this.inUse.add(nameOf(path));
    if (target.isWorthANote) await records.write(PREFIX + id, { id, path });
    try {
      return await finish(path);
    } catch (error) {
      isGone = await this.discard(path, changes);
      throw error;
    } finally {
      this.inUse.delete(nameOf(path));
      changes.removedFiles.push({ path });
      if (!isGone) await records.write(PREFIX + id, { id, path });
      else if (target.isWorthANote) await records.remove([PREFIX + id]);
    }
  }

  isLeftOver(name: string): boolean {
    return isUnfinishedName(name) && !this.inUse.has(name);
  }

  /** Resolves to whether it is known to be gone. */
  async discard(path: string, changes: StorageChanges): Promise<boolean> {
    const { device } = this.services;
    if (!isUnfinishedName(nameOf(path))) return true;
    await inspectFile(device, path)
      .then(facts => unlinkOne(device, device.newId(), { ...facts, path }))
      .catch(() => {});
    changes.doubtfulFiles.push({ path });
    changes.hasUnknownOutcome = true;
    const { present, unknown } = await lookUp(this.services, [{ path }]);
    return present.length + unknown.length === 0;
  }

  async clearNoted(): Promise<void> {
    const { records, changes, volumes } = this.services;
    for (const { id, path } of await records.read(
      await records.keysWith(PREFIX),
      unfinishedCopySchema
    )) {
      if (this.inUse.has(nameOf(path)) || !volumeHolding(volumes.mounted, path)) continue;
      if (await changes.track([path], noted => this.discard(path, noted)))
        await records.remove([PREFIX + id]);
    }
  }

  async clearFoundIn(index: FileIndex): Promise<void> {
    const { device, changes } = this.services;
    for (const { path } of await runToEnd(findByNamePart(index, UNFINISHED_MARK), device)) {
      if (this.isLeftOver(nameOf(path)))
        await changes.track([path], noted => this.discard(path, noted));
    }
  }
}
