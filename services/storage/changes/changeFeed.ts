import { parentOf } from '@/services/platform/device/paths';
import type { PlatformServices } from '@/services/platform/platform';
import { pathSetOf, type PathSet } from '@/services/platform/steps/largeMap';
import type { Steps } from '@/services/platform/steps/steps';
import type { TaskContext } from '@/services/platform/task';
import type { FilePlace } from '@/services/storage/fileIndex/findFiles';
import type { FileEntry } from '@/types/storage';

import { lookUp } from './lookUp';

/** How one job left storage, or found it. A rename is a removal and a written file. */
export interface StorageChanges {
  removedFiles: FilePlace[];
  /** Files that are there, new or not, with their size and time now. They count after the removals. */
  writtenFiles: FileEntry[];
  madeFolders: string[];
  /** Each after those inside it. They count after the made ones. */
  removedFolders: string[];
  /** Folders that were taken for empty, and hold something unknown. */
  filledFolders: string[];
  /** Files that may be otherwise than is known. The feed looks them up when the job ends, and passes on those still in doubt. */
  doubtfulFiles: FilePlace[];
  /** Files that failed a check of their hash, though they may have their old size and time. */
  disprovedFiles: string[];
  /** The job itself may have changed a doubtful file, and no look has yet shown whether it did. */
  hasUnknownOutcome: boolean;
  /** Names that nothing saved may hold any longer, except for a file that still exists. */
  forgottenNames: string[];
}

export type IndexChanges = Pick<
  StorageChanges,
  'removedFiles' | 'writtenFiles' | 'madeFolders' | 'removedFolders' | 'filledFolders'
>;

export function noChanges(): StorageChanges {
  return {
    removedFiles: [],
    writtenFiles: [],
    madeFolders: [],
    removedFolders: [],
    filledFolders: [],
    doubtfulFiles: [],
    disprovedFiles: [],
    hasUnknownOutcome: false,
    forgottenNames: [],
  };
}

/** How work that is done on a job's behalf learns that the job was stopped. */
export type StopSignal = Pick<TaskContext<never>, 'isStopped' | 'onStop' | 'throwIfStopped'>;

export interface ChangeListener {
  /** Awaited before a job touches any of these paths. `apply` then gets the same `changes`. */
  prepare?(paths: string[], changes: StorageChanges, stop?: StopSignal): Promise<void>;
  apply(changes: StorageChanges): Promise<void> | void;
}

/** Tells all that holds a picture of storage what the app's own jobs have changed. */
export class ChangeFeed {
  private readonly listeners = new Set<ChangeListener>();

  constructor(private readonly platform: PlatformServices) {}

  subscribe(listener: ChangeListener): void {
    this.listeners.add(listener);
  }

  /** Runs a job, which notes each change as it makes it. They are passed on however it ends. */
  async track<Result>(
    paths: string[],
    job: (changes: StorageChanges) => Promise<Result>,
    stop?: StopSignal
  ): Promise<Result> {
    const changes = noChanges();
    try {
      await Promise.all(
        [...this.listeners].map(listener => listener.prepare?.(paths, changes, stop))
      );
      return await job(changes);
    } finally {
      await this.passOn(changes);
    }
  }

  /** Runs a search. `missed` fills with the changes that it may have looked too early to see. */
  async during<Result>(search: (missed: StorageChanges[]) => Promise<Result>): Promise<Result> {
    const missed: StorageChanges[] = [];
    const listener = { apply: (changes: StorageChanges) => void missed.push(changes) };
    this.listeners.add(listener);
    try {
      return await search(missed);
    } finally {
      this.listeners.delete(listener);
    }
  }

  /** Never throws: the changes have happened, and the job's result must say so. */
  private async passOn(changes: StorageChanges): Promise<void> {
    const { volumes, errorLog } = this.platform;
    const { gone, present, unknown } = await lookUp(this.platform, changes.doubtfulFiles);
    changes.removedFiles = changes.removedFiles.concat(gone);
    changes.writtenFiles = changes.writtenFiles.concat(present);
    changes.doubtfulFiles = unknown;
    changes.hasUnknownOutcome &&= unknown.length > 0;
    await volumes.refresh().catch(() => {});
    await Promise.all(
      [...this.listeners].map(async listener => {
        try {
          await listener.apply(changes);
        } catch (error) {
          await errorLog.record(error);
        }
      })
    );
  }
}

/** The paths at which an earlier look at storage no longer holds. */
export function stalePathsOf(changes: StorageChanges): Steps<PathSet> {
  const { removedFiles, writtenFiles, removedFolders, filledFolders } = changes;
  const notEmpty = new Set(filledFolders);
  // A set's loop also visits what is added meanwhile.
  notEmpty.forEach(folder => notEmpty.add(parentOf(folder)));
  return pathSetOf(
    Array<string | FilePlace>().concat(removedFiles, writtenFiles, removedFolders, [...notEmpty])
  );
}
