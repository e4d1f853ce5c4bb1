import type { PlannedFile, RemovalPlan } from '@/services/cleanup/plan';
import { errorCodeOf } from '@/services/device/errors';
import type { Device } from '@/services/device/gateway';
import { isPlainPath, parentOf, relativeTo } from '@/services/device/paths';
import type { RecordStore } from '@/services/records/recordStore';
import { Refusal } from '@/services/tasks/errors';
import { volumeHolding, type Volumes } from '@/services/volumes/volumes';

import { findKeptCopy, mayBeAlias, requireOutlives, requireStillKept } from './keptCopy';
import { MovedAside } from './movedAside';
import type { ProtectedFolders } from './protectedFolders';
import { asChange, isUnchanged, requireUnchanged } from './recheck';
import type { ShredTarget } from './shreddedFile';
import { isStandardFolder } from './standardFolders';

/**
 * Decides what may go, at the moment it goes and whoever offered it. Only this folder may call the
 * engine to unlink, rename or open for writing; ESLint holds that rule.
 */
export class Guard {
  private readonly movedAside: MovedAside;

  constructor(
    private readonly device: Device,
    private readonly volumes: Volumes,
    private readonly protectedFolders: ProtectedFolders,
    records: RecordStore
  ) {
    this.movedAside = new MovedAside(device, records);
  }

  /** Gives back their names to files that a removal renamed and did not finish with. */
  restoreNames(): Promise<void> {
    return this.movedAside.restore(path => volumeHolding(this.volumes.mounted, path) !== undefined);
  }

  /** Throws for a path at which nothing may be removed or overwritten. */
  async requireAllowed(path: string): Promise<void> {
    await this.protectedFolders.requireKnown();
    if (!isPlainPath(path) || !(await this.isLookedAfter(path))) {
      throw new Refusal('OUTSIDE_STORAGE');
    }
    if (this.protectedFolders.covers(path)) throw new Refusal('PROTECTED');
  }

  /** Returns the function that removes one of the plan's files, or throws why it stays. */
  fileRemoverFor(plan: RemovalPlan): (file: PlannedFile) => Promise<void> {
    const { device } = this;
    let plannedPaths: Set<string> | undefined;
    return async file => {
      await this.requireAllowed(file.path);
      await requireUnchanged(device, file);
      if (!file.twinOf && plan.tool !== 'duplicates') {
        return device.engine.unlinkFile(file.path).catch(asChange);
      }
      plannedPaths ??= new Set(plan.files.map(({ path }) => path));
      return this.removeDuplicate(file, plannedPaths).catch(asChange);
    };
  }

  /** The system's own refusal to remove a folder that holds anything is the last check. */
  async removeFolder(path: string): Promise<void> {
    await this.requireAllowed(path);
    const volume = volumeHolding(this.volumes.mounted, path);
    if (isStandardFolder((volume && relativeTo(volume.root, path)) ?? '')) {
      throw new Refusal('STANDARD_FOLDER');
    }
    await this.device.engine.removeEmptyFolder(path).catch(asChange);
  }

  /** Opens the chosen file under `handle`, unless it could not be shredded to the end. */
  async openToShred(handle: string, target: ShredTarget): Promise<void> {
    const { engine } = this.device;
    await this.requireAllowed(target.path);
    await engine.openForOverwrite(handle, target.path).catch((error: unknown) => {
      throw new Refusal(errorCodeOf(error) === 'LINKED' ? 'LINKED' : 'CANNOT_WRITE');
    });
    // In a read-only folder the file would be destroyed, and then left there.
    if (!(await engine.isWritable(parentOf(target.path)))) throw new Refusal('CANNOT_WRITE');
    const now = await engine.inspectFile(target.path);
    if (now.inode !== target.inode || !isUnchanged(target, now)) {
      throw new Refusal('NOT_THE_CHOSEN_FILE');
    }
  }

  private async removeDuplicate(file: PlannedFile, plannedPaths: Set<string>): Promise<void> {
    const { device } = this;
    const kept = await findKeptCopy(device, file, plannedPaths);
    // Reading both copies took time.
    await this.requireAllowed(file.path);
    await requireStillKept(device, kept);
    await requireUnchanged(device, file);
    if (!mayBeAlias(file, kept)) return device.engine.unlinkFile(file.path);
    return this.movedAside.unlinkIf(file.path, aside => requireOutlives(device, kept, aside));
  }

  private async isLookedAfter(path: string): Promise<boolean> {
    if (volumeHolding(this.volumes.mounted, path)) return true;
    return (await this.device.listCacheDirs()).some(folder => relativeTo(folder, path));
  }
}
