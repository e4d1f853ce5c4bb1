import { pathSetOf, type PathSet } from '@/services/platform/steps/largeMap';
import type { Steps } from '@/services/platform/steps/steps';
import type { FileEntry } from '@/types/storage';

/** What one job did to storage, or found to be so. */
export interface StorageChanges {
  removedFiles: FileEntry[];
  removedFolders: string[];
  /** Folders that were taken for empty, and are not. */
  filledFolders: string[];
  /** Files that are still there, with their size and time now. */
  editedFiles: FileEntry[];
  /** Names that nothing saved may hold any longer, except for a file that still exists. */
  forgottenNames: string[];
}

export type IndexChanges = Pick<StorageChanges, 'removedFiles' | 'removedFolders' | 'editedFiles'>;

export interface ChangeListener {
  /** Awaited before a job touches any of these paths. `apply` then gets the same `changes`. */
  prepare?(paths: string[], changes: StorageChanges): Promise<void>;
  apply(changes: StorageChanges): Promise<void> | void;
}

/** Tells all that holds a picture of storage what the app's own jobs have changed. */
export class ChangeFeed {
  private readonly listeners = new Set<ChangeListener>();

  /** `measure` reads the volumes' free space again. */
  constructor(private readonly measure: () => Promise<void>) {}

  subscribe(listener: ChangeListener): void {
    this.listeners.add(listener);
  }

  /** Runs a job, which notes each change as it makes it. They are passed on however it ends. */
  async track<Result>(
    paths: string[],
    job: (changes: StorageChanges) => Promise<Result>
  ): Promise<Result> {
    const changes = {
      removedFiles: [],
      removedFolders: [],
      filledFolders: [],
      editedFiles: [],
      forgottenNames: [],
    };
    await Promise.all([...this.listeners].map(listener => listener.prepare?.(paths, changes)));
    try {
      return await job(changes);
    } finally {
      // The changes have happened whether or not the new figures can be read.
      await this.measure().catch(() => {});
      await Promise.all([...this.listeners].map(listener => listener.apply(changes)));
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
}

/** The paths at which an earlier look at storage no longer holds. */
export function stalePathsOf(changes: StorageChanges): Steps<PathSet> {
  const { removedFiles, editedFiles, removedFolders, filledFolders } = changes;
  return pathSetOf(
    Array<string | FileEntry>().concat(removedFiles, editedFiles, removedFolders, filledFolders)
  );
}
