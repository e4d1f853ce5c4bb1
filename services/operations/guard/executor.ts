import type { MoveOrigin, Plan, PlannedFile } from '@/services/operations/plan/plan';
import type { ReasonCode } from '@/services/platform/errors/reasons';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import type { StorageServices } from '@/services/storage/storage';
import type { FileEntry } from '@/types/storage';

import type { UnfinishedCopies } from './move/unfinishedCopies';
import type { MovedAside } from './movedAside';

/** Why an item stays as it is, or '' when the action was done to it. */
export type Outcome = ReasonCode | '';

/** A file where it lies now. */
export interface PlacedFile extends FileEntry {
  from: string;
  /** The name that it was to have was taken. */
  hasOtherName: boolean;
  /** Set by a move. */
  origin?: MoveOrigin;
}

/** One plan on its way. */
export interface Job {
  plan: Plan;
  /** Once the engine is told to cancel this, no further file is touched. */
  id: string;
  throwIfStopped(): void;
  changes: StorageChanges;
  /** The executor adds each file that it has given a new place. */
  placed: PlacedFile[];
  /** For the names of what it trashes. */
  expirySeconds: number;
  /** For an executor that takes long over one file: this many of its bytes are done. */
  onBytes(file: FileEntry, bytes: number): void;
}

/** What the guard gives an executor. */
export interface Execution extends Job {
  services: StorageServices;
  movedAside: MovedAside;
  unfinishedCopies: UnfinishedCopies;
  /** By volume, the size from which it has refused files. */
  refusedSizes: Map<string, number>;
  /** For a check right before a step that follows a long one. */
  requireAllowed(path: string): Promise<void>;
}

/** How an executor takes a plan's files. */
export interface Pace {
  filesPerCall: number;
  callsAtOnce: number;
  /** Set where calls that run at once are to come from distant parts of the plan, and so from different folders. */
  spreadsOut?: true;
  /** True for a file that may not begin until the one before it in the plan has ended. */
  mustFollow?(file: PlannedFile, previous: PlannedFile): boolean;
}

/** Does one action to files that the guard has let through, and notes what that changes. */
export interface Executor extends Pace {
  /** Set where the action can only save a file, which a protection has no reason to stop. */
  ignoresProtection?: true;
  /** Why the action is not for this file, or '' when it is. */
  refusalFor?(file: PlannedFile): Outcome;
  /** Where the file will lie. The guard checks that place too. */
  targetOf?(file: PlannedFile): string;
  /** The outcomes of the first few, at least one. It throws when nothing more can be done to any file. */
  run(files: PlannedFile[]): Promise<Outcome[]>;
  /** For each of the plan's folders. If it throws, the folder stays. */
  beforeRemoving?(folder: string): Promise<void>;
  /** After the last item, however the job ends. It never throws. */
  finish?(): Promise<void>;
}

/** For one system call a file. Through FUSE each call mostly waits, so several run at once. */
export const IN_BATCHES: Pace = { filesPerCall: 200, callsAtOnce: 4 };
