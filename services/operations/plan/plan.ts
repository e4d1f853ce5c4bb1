import type { CleanupJob } from '@/services/platform/records/schemas';
import type { FileEntry, Suggestion, Volume } from '@/types/storage';

/** Where a moved file came from, with the exact time that a card may have rounded. */
export interface MoveOrigin {
  path: string;
  modifiedAt: number;
  /** The target had this file before the move, so it keeps it when the file goes back. */
  wasThere: boolean;
}

/** A suggestion, or a saved list by its name. */
export interface PlanGroup {
  suggestion?: Suggestion;
  name?: string;
}

/** A file with its precondition: it is touched only while it has this size and time. */
export interface PlannedFile extends FileEntry {
  /** A duplicate goes only while it, and one of the kept copies, still has this hash. */
  twinOf?: {
    sha256: string;
    keptCopies: FileEntry[];
    /** They are in worse places, and prove nothing. But the duplicate may be a second path to one. */
    otherKeptCopies?: FileEntry[];
  };
  /** A move takes it back there. */
  origin?: MoveOrigin;
  /** In a plan from several lists, the one that it was ticked in. A group's files stand together. */
  group?: PlanGroup;
}

/** A folder that was ticked whole, and does not go. `filled`: it gained something after the scan. */
export interface StayingFolder {
  path: string;
  reason: 'standard' | 'protected' | 'hidden' | 'unscanned' | 'filled';
}

/** What the Review sheet shows, and all that an operation may touch. */
export interface Plan {
  action: CleanupJob['action'];
  /** These two are only for History. No check depends on them. */
  tool: CleanupJob['tool'];
  subject?: CleanupJob['subject'];
  /** Where a move takes the files. */
  target?: Volume;
  files: PlannedFile[];
  folders: string[];
  /**
   * Set where folders are ticked with their files: those that are known to stay. One of `folders`
   * that is not empty by its turn is then no failure.
   */
  stayingFolders?: StayingFolder[];
}

export function planToDelete(
  tool: Plan['tool'],
  files: PlannedFile[],
  folders: string[] = []
): Plan {
  return { action: 'delete', tool, files, folders };
}

export function itemCountOf({ files, folders }: Plan): number {
  return files.length + folders.length;
}

/** Folders stay, so that a restore finds each file's place as it was. */
export function planTo(
  action: 'trash' | 'restore',
  files: PlannedFile[],
  subject: Plan['subject']
): Plan {
  return { action, tool: 'dashboard', subject, files, folders: [] };
}
