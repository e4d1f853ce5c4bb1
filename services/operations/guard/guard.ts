import type { Plan, PlannedFile } from '@/services/operations/plan/plan';
import { errorCodeOf } from '@/services/platform/device/errors';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { isPlainPath, parentOf, relativeTo } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import { volumeHolding } from '@/services/platform/volumes';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { StorageServices } from '@/services/storage/storage';

import { deleteExecutor } from './deleteExecutor';
import type { Execution, Executor, Job, Outcome, Pace } from './executor';
import { tellMediaStore } from './mediaStore';
import { moveExecutor } from './move/moveExecutor';
import { UnfinishedCopies } from './move/unfinishedCopies';
import { MovedAside } from './movedAside';
import { isUnchanged } from './recheck';
import type { ShredTarget } from './shreddedFile';
import { restoreExecutor, trashExecutor } from './trashExecutors';

const EXECUTORS: Record<Plan['action'], (execution: Execution) => Executor> = {
  delete: deleteExecutor,
  trash: trashExecutor,
  restore: restoreExecutor,
  move: moveExecutor,
};

export interface GuardedExecutor extends Pace, Pick<Executor, 'beforeRemoving' | 'finish'> {
  /** Undefined for a file that there was no time for. It is to be passed again. */
  run(files: PlannedFile[]): Promise<(Outcome | undefined)[]>;
}

/**
 * Decides what may go, at the moment it goes and whoever offered it. Only this folder may call the
 * engine to change storage; ESLint holds that rule.
 */
export class Guard {
  private readonly movedAside: MovedAside;
  private readonly unfinishedCopies: UnfinishedCopies;
  private readonly refusedSizes = new Map<string, number>();

  constructor(private readonly services: StorageServices) {
    this.movedAside = new MovedAside(services);
    this.unfinishedCopies = new UnfinishedCopies(services);
  }

  /** Puts right what an operation left half done: that which it noted, and that which this scan found. */
  async tidyUp(index?: FileIndex): Promise<void> {
    await this.movedAside.restoreNoted();
    await this.unfinishedCopies.clearNoted();
    if (!index) return;
    await this.movedAside.restoreFoundIn(index);
    await this.unfinishedCopies.clearFoundIn(index);
  }

  /** Throws for a path at which nothing may be removed or overwritten. */
  async requireAllowed(path: string): Promise<void> {
    const [refusal] = await this.refusalsFor([path]);
    if (refusal) throw new Refusal(refusal);
  }

  /** For a folder in which something else than this app is about to remove files. */
  async requireAllowedThroughout(folder: string): Promise<void> {
    await this.requireAllowed(folder);
    if (this.services.protectedFolders.isAnyInside(folder)) throw new Refusal('PROTECTED');
  }

  /** The executor of the plan's action, behind a check of each file's place and its target. */
  executorFor(job: Job): GuardedExecutor {
    const { services, movedAside, unfinishedCopies, refusedSizes } = this;
    const { targetOf, refusalFor, ignoresProtection, run, ...pace } = EXECUTORS[job.plan.action]({
      ...job,
      services,
      movedAside,
      unfinishedCopies,
      refusedSizes,
      requireAllowed: path => this.requireAllowed(path),
    });
    return {
      ...pace,
      run: async files => {
        const paths = files.map(({ path }) => path).concat(targetOf ? files.map(targetOf) : []);
        const all = await this.refusalsFor(paths, ignoresProtection).catch((error: unknown) =>
          Array<Outcome>(paths.length).fill(services.errorLog.reasonCodeOf(error))
        );
        const refusals = files.map((file, position) => {
          const atTarget = all[files.length + position];
          return (
            all[position] ||
            (atTarget === 'PROTECTED' ? 'TARGET_PROTECTED' : atTarget) ||
            refusalFor?.(file)
          );
        });
        const allowed = files.filter((_, position) => !refusals[position]);
        const outcomes = allowed.length > 0 ? await run(allowed) : [];
        let next = 0;
        return refusals.map(refusal => refusal || outcomes[next++]);
      },
    };
  }

  /** The system's own refusal to remove a folder that holds anything is the last check. */
  async removeFolder(path: string): Promise<void> {
    await this.requireAllowed(path);
    const volume = volumeHolding(this.services.volumes.mounted, path);
    if (isStandardFolder((volume && relativeTo(volume.root, path)) ?? '')) {
      throw new Refusal('STANDARD_FOLDER');
    }
    await this.services.device.engine.removeEmptyFolder(path);
    await tellMediaStore(this.services.device, [{ path }]);
  }

  /** Opens the chosen file under `handle`, unless it could not be shredded to the end. */
  async openToShred(handle: string, target: ShredTarget): Promise<void> {
    const { device } = this.services;
    const { engine } = device;
    await this.requireAllowed(target.path);
    await engine.openForOverwrite(handle, target.path).catch((error: unknown) => {
      const code = errorCodeOf(error);
      throw new Refusal(code === 'LINKED' || code === 'NOT_FOUND' ? code : 'CANNOT_WRITE');
    });
    // In a read-only folder the file would be destroyed, and then left there.
    if (!(await engine.isWritable(parentOf(target.path)))) throw new Refusal('CANNOT_WRITE');
    const now = await inspectFile(device, target.path);
    if (now.inode !== target.inode || !isUnchanged(target, now)) {
      throw new Refusal('NOT_THE_CHOSEN_FILE');
    }
  }

  private async refusalsFor(paths: string[], ignoresProtection = false): Promise<Outcome[]> {
    const { device, volumes, protectedFolders } = this.services;
    if (!ignoresProtection) {
      await protectedFolders.requireKnown();
      await protectedFolders.tracker.followBeforeTouching(paths);
    }
    const holders = paths.map(path => volumeHolding(volumes.mounted, path));
    const ownCaches = holders.includes(undefined) ? await device.listCacheDirs() : [];
    return paths.map((path, position) => {
      const isLookedAfter = holders[position] || ownCaches.some(folder => relativeTo(folder, path));
      if (!isLookedAfter || !isPlainPath(path)) return 'OUTSIDE_STORAGE';
      if (holders[position]?.isReadOnly) return 'READ_ONLY';
      return !ignoresProtection && protectedFolders.covers(path) ? 'PROTECTED' : '';
    });
  }
}
