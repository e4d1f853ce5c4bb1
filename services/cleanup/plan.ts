import { parentOf } from '@/services/device/paths';
import type { CleanupJob } from '@/services/records/schemas';
import { LargeMap } from '@/services/tasks/largeMap';
import { eachInSteps, filterInSteps, type Steps } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

const ITEMS_PER_STEP = 1000;

export interface PlannedFile extends FileEntry {
  /** A duplicate goes only while it, and one of the kept copies, still has this hash. */
  twinOf?: {
    sha256: string;
    keptCopies: FileEntry[];
    /** They are in worse places, and prove nothing. But the duplicate may be a second path to one. */
    otherKeptCopies?: FileEntry[];
  };
}

/** What the Review sheet shows, and all that a cleanup may touch. */
export interface RemovalPlan {
  tool: CleanupJob['tool'];
  files: PlannedFile[];
  folders: string[];
  /**
   * Set when the user ticked folders with files in them. One of `folders` that is not empty by its
   * turn is then no failure. `leavesUnseen`: they also hold what no list shows, or may remove.
   */
  wholeFolders?: { leavesUnseen: boolean };
}

export function planForFiles(tool: RemovalPlan['tool'], files: PlannedFile[]): RemovalPlan {
  return { tool, files, folders: [] };
}

export function itemCountOf({ files, folders }: Omit<RemovalPlan, 'tool'>): number {
  return files.length + folders.length;
}

export function needsKeptCopy({ tool }: RemovalPlan, file: PlannedFile): boolean {
  return file.twinOf !== undefined || tool === 'duplicates';
}

/** Also without the folders above what is left out, which could not become empty. */
export function* planWithout(
  plan: RemovalPlan,
  leftOut: ReadonlyMap<string, unknown>
): Steps<RemovalPlan> {
  if (leftOut.size === 0) return plan;
  const staying = new LargeMap<true>();
  yield* eachInSteps([...leftOut.keys()], ITEMS_PER_STEP, path => {
    for (let above = path; !staying.has(above); above = parentOf(above)) staying.set(above, true);
  });
  return {
    ...plan,
    files: yield* filterInSteps(plan.files, ITEMS_PER_STEP, ({ path }) => !leftOut.has(path)),
    folders: yield* filterInSteps(plan.folders, ITEMS_PER_STEP, path => !staying.has(path)),
  };
}
