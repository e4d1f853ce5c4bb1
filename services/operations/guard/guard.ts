import { needsKeptCopy, type PlannedFile, type Plan } from '@/services/operations/plan/plan';
import { DeviceError, errorCodeOf } from '@/services/platform/device/errors';
import type { Device } from '@/services/platform/device/gateway';
import { isPlainPath, parentOf, relativeTo } from '@/services/platform/device/paths';
import type { ErrorLog } from '@/services/platform/errors/errorLog';
import { Refusal, type ReasonCode } from '@/services/platform/errors/reasons';
import type { RecordStore } from '@/services/platform/records/recordStore';
import { volumeHolding, type Volumes } from '@/services/platform/volumes';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';
import type { ProtectedFolders } from '@/services/storage/protection/protectedFolders';

import { KeptCopies, requireNotFollowed, requireStillKept } from './keptCopy';
import { MovedAside } from './movedAside';
import { isUnchanged, unlinkIfUnchanged, unlinkOne } from './recheck';
import type { ShredTarget } from './shreddedFile';

/** Why an item stays, or '' when it went. */
export type Outcome = ReasonCode | '';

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
    records: RecordStore,
    private readonly errorLog: ErrorLog
  ) {
    this.movedAside = new MovedAside(device, records);
  }

  /** Gives back their names to files that a removal renamed and did not finish with. */
  restoreNames(): Promise<void> {
    return this.movedAside.restore(path => volumeHolding(this.volumes.mounted, path) !== undefined);
  }

  /** Throws for a path at which nothing may be removed or overwritten. */
  async requireAllowed(path: string): Promise<void> {
    const [refusal] = await this.refusalsFor([path]);
    if (refusal) throw new Refusal(refusal);
  }

  /** For a folder in which something else than this app is about to remove files. */
  async requireAllowedThroughout(folder: string): Promise<void> {
    await this.requireAllowed(folder);
    if (this.protectedFolders.isAnyInside(folder)) throw new Refusal('PROTECTED');
  }

  /**
   * Returns the function that removes some of the plan's files, and says what became of each.
   * Once `id` is cancelled in the engine, no further file goes.
   */
  fileRemoverFor(plan: Plan, id: string): (files: PlannedFile[]) => Promise<Outcome[]> {
    const keptCopies = new KeptCopies(this.device, plan, id);
    return async files => {
      const outcomes = await this.refusalsFor(files.map(({ path }) => path));
      const allowed = [...files.keys()].filter(position => !outcomes[position]);
      const plain = allowed.filter(position => !needsKeptCopy(plan, files[position]));
      const unlinked =
        plain.length > 0
          ? await unlinkIfUnchanged(
              this.device,
              id,
              plain.map(position => files[position])
            )
          : [];
      if (unlinked.includes('IO')) void this.errorLog.record(new DeviceError('IO'));
      plain.forEach((position, i) => (outcomes[position] = unlinked[i]));
      for (const position of allowed.filter(other => needsKeptCopy(plan, files[other]))) {
        outcomes[position] = await this.removeDuplicate(files[position], keptCopies, id).then(
          () => '',
          this.errorLog.reasonCodeOf
        );
      }
      return outcomes;
    };
  }

  /** The system's own refusal to remove a folder that holds anything is the last check. */
  async removeFolder(path: string): Promise<void> {
    await this.requireAllowed(path);
    const volume = volumeHolding(this.volumes.mounted, path);
    if (isStandardFolder((volume && relativeTo(volume.root, path)) ?? '')) {
      throw new Refusal('STANDARD_FOLDER');
    }
    await this.device.engine.removeEmptyFolder(path);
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

  private async removeDuplicate(
    file: PlannedFile,
    keptCopies: KeptCopies,
    id: string
  ): Promise<void> {
    const { device } = this;
    // Spares reading a file that has plainly changed.
    if (!isUnchanged(file, await device.engine.inspectFile(file.path)))
      throw new Refusal('CHANGED');
    const kept = await keptCopies.proveFor(file);
    const lookAlikeFolders = await keptCopies.foldersOfLookAlikes(file);
    // Reading took time.
    await this.requireAllowed(file.path);
    await requireStillKept(device, kept);
    if (lookAlikeFolders.length === 0) return unlinkOne(device, id, file);
    return this.movedAside.removeAside(file.path, async aside => {
      await requireNotFollowed(device, id, lookAlikeFolders, aside);
      await requireStillKept(device, kept);
      await unlinkOne(device, id, { ...file, path: aside });
    });
  }

  private async refusalsFor(paths: string[]): Promise<Outcome[]> {
    const { device, volumes, protectedFolders } = this;
    await protectedFolders.requireKnown();
    await protectedFolders.tracker.followBeforeTouching(paths);
    const holders = paths.map(path => volumeHolding(volumes.mounted, path));
    const ownCaches = holders.includes(undefined) ? await device.listCacheDirs() : [];
    return paths.map((path, position) => {
      const isLookedAfter = holders[position] || ownCaches.some(folder => relativeTo(folder, path));
      if (!isLookedAfter || !isPlainPath(path)) return 'OUTSIDE_STORAGE';
      if (holders[position]?.isReadOnly) return 'READ_ONLY';
      return protectedFolders.covers(path) ? 'PROTECTED' : '';
    });
  }
}
