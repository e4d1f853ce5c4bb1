import { parentOf } from '@/services/device/paths';
import type { CleanupJob } from '@/services/records/schemas';
import type { FileEntry } from '@/types/storage';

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
export function planWithout(plan: RemovalPlan, leftOut: ReadonlyMap<string, unknown>): RemovalPlan {
  if (leftOut.size === 0) return plan;
  const staying = new Set<string>();
  for (const path of leftOut.keys()) {
    for (let above = path; !staying.has(above); above = parentOf(above)) staying.add(above);
  }
  return {
    ...plan,
    files: plan.files.filter(({ path }) => !leftOut.has(path)),
    folders: plan.folders.filter(path => !staying.has(path)),
  };
}
