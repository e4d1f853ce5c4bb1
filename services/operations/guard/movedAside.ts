import { errorCodeOf } from '@/services/platform/device/errors';
import type { Device } from '@/services/platform/device/gateway';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { fitsAName, nameOf, withName } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import { movedAsideSchema } from '@/services/platform/records/schemas';
import { runToEnd } from '@/services/platform/steps/steps';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import { reachNow } from '@/services/storage/changes/lookUp';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findByNamePart } from '@/services/storage/fileIndex/findFiles';
import type { StorageServices } from '@/services/storage/storage';
import type { FileEntry } from '@/types/storage';

import { tellMediaStore } from './mediaStore';
import { ASIDE_MARK, asideNameOf, nameBeforeAside, shortAsideNameOf } from './passingNames';
import { renameOne } from './recheck';

const PREFIX = 'movedAside:';

/** Gives a renamed file its name back, whatever has become of it. Resolves to whether that name is gone. */
export async function renameBack(
  device: Device,
  { path, aside }: { path: string; aside: string },
  changes: StorageChanges
): Promise<boolean> {
  changes.doubtfulFiles.push({ path }, { path: aside });
  changes.hasUnknownOutcome = true;
  try {
    await renameOne(device, { ...(await inspectFile(device, aside)), path: aside }, nameOf(path));
    await tellMediaStore(device, [{ path: aside }, { path }]);
    return true;
  } catch (error) {
    return errorCodeOf(error) === 'NOT_FOUND';
  }
}

/**
 * Removals that rename the file first. If the app dies halfway, the next scan finds the file by its
 * name. A note in the store, where there is room for one, lets the next launch do it sooner.
 */
export class MovedAside {
  /** A scan may meet these, and must leave them to their removal. */
  private readonly inUse = new Set<string>();

  constructor(private readonly services: StorageServices) {}

  async removeAside(
    file: FileEntry,
    changes: StorageChanges,
    remove: (aside: FileEntry) => Promise<void>
  ): Promise<void> {
    const { device, records } = this.services;
    const id = device.newId();
    const telling = asideNameOf(nameOf(file.path), id);
    const name = fitsAName(telling) ? telling : shortAsideNameOf(nameOf(file.path), id);
    const note = { id, path: file.path, aside: withName(file.path, name) };
    let isSettled = true;
    // A shortened name does not say what it was, so only the note could undo it.
    if (!(await records.write(PREFIX + id, note)) && name !== telling)
      throw new Refusal('NAME_TOO_LONG');
    this.inUse.add(name);
    try {
      await renameOne(device, file, name);
      await remove({ ...file, path: note.aside });
      changes.removedFiles.push({ path: note.aside });
    } catch (error) {
      const isBack = await renameBack(device, note, changes);
      isSettled = isBack && (await reachNow(this.services))(note.path);
      // Its own path is empty now, which must not pass for a removal.
      throw isBack || error instanceof Refusal ? error : new Refusal('STILL_THERE');
    } finally {
      this.inUse.delete(name);
      if (isSettled) await records.remove([PREFIX + id]);
    }
  }

  async restoreNoted(): Promise<void> {
    const { device, records, changes } = this.services;
    for (const note of await records.read(await records.keysWith(PREFIX), movedAsideSchema)) {
      if (this.inUse.has(nameOf(note.aside)) || !(await reachNow(this.services))(note.path))
        continue;
      if (await changes.track([note.path], noted => renameBack(device, note, noted)))
        await records.remove([PREFIX + note.id]);
    }
  }

  async restoreFoundIn(index: FileIndex): Promise<void> {
    const { device, changes } = this.services;
    for (const { path: aside } of await runToEnd(findByNamePart(index, ASIDE_MARK), device)) {
      const name = nameBeforeAside(nameOf(aside));
      if (name === null || this.inUse.has(nameOf(aside))) continue;
      await changes.track([aside], noted =>
        renameBack(device, { path: withName(aside, name), aside }, noted)
      );
    }
  }
}
