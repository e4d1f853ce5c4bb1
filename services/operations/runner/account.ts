import type { Outcome, PlacedFile } from '@/services/operations/guard/executor';
import { FolderTotals } from '@/services/operations/plan/overview';
import { itemCountOf, type Plan, type StayingFolder } from '@/services/operations/plan/plan';
import { parentOf } from '@/services/platform/device/paths';
import type { ReasonCode } from '@/services/platform/errors/reasons';
import type { Failure } from '@/services/platform/records/schemas';
import { LargeMap } from '@/services/platform/steps/largeMap';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import type { FileEntry } from '@/types/storage';

/** An item counts as done here once it has any outcome. */
export interface OperationProgress extends Pick<Plan, 'action'> {
  done: number;
  total: number;
  doneBytes: number;
  totalBytes: number;
  /** Only for a move, and once its speed is known. */
  secondsLeft?: number;
}

/** A move's time goes by its bytes, and any other action's by its items. */
export function shareDoneOf({
  action,
  done,
  total,
  doneBytes,
  totalBytes,
}: OperationProgress): number {
  return action === 'move' ? doneBytes / Math.max(1, totalBytes) : done / Math.max(1, total);
}

export interface OperationResult extends Pick<Plan, 'action' | 'subject' | 'target'> {
  itemCount: number;
  doneCount: number;
  doneBytes: number;
  /** Trashed bytes are not freed. */
  freedBytes: number;
  /** The files that have a new place. */
  placed: PlacedFile[];
  /** As measured, for each volume that it touched. */
  freeSpace: { volumeId: string; before: number; after: number }[];
  failures: Failure[];
  /** Something else had removed these first. */
  alreadyGone: string[];
  stayedFolders: StayingFolder[];
  /** Why the rest was not tried. */
  stoppedBy: ReasonCode | null;
}

/** What has become of each item of one plan. */
export class Account {
  readonly result: OperationResult;
  readonly doneByFolder = new FolderTotals();
  readonly doneFiles: FileEntry[] = [];
  readonly tried = { done: 0, doneBytes: 0 };
  /** Those that were read, so without the files that were refused. */
  workedBytes = 0;
  private readonly bytesUnderWay = new Map<FileEntry, number>();
  /** The folders above something that stayed, whose own row says why. */
  private readonly explainedFolders = new LargeMap<true>();

  constructor(
    private readonly plan: Plan,
    private readonly changes: StorageChanges
  ) {
    this.result = {
      action: plan.action,
      subject: plan.subject,
      target: plan.target,
      itemCount: itemCountOf(plan),
      doneCount: 0,
      doneBytes: 0,
      freedBytes: 0,
      placed: [],
      freeSpace: [],
      failures: [],
      alreadyGone: [],
      stayedFolders: [...(plan.stayingFolders ?? [])],
      stoppedBy: null,
    };
  }

  /** For a file that is under way. The figure never goes back, also when a copy follows a comparison. */
  noteBytes(file: FileEntry, bytes: number): void {
    const earlier = this.bytesUnderWay.get(file) ?? 0;
    if (bytes <= earlier) return;
    this.bytesUnderWay.set(file, bytes);
    this.tried.doneBytes += bytes - earlier;
    this.workedBytes += bytes - earlier;
  }

  noteFile(file: FileEntry, outcome: Outcome): void {
    this.tried.doneBytes += file.sizeBytes - (this.bytesUnderWay.get(file) ?? 0);
    this.bytesUnderWay.delete(file);
    this.note(file.path, outcome);
    if (outcome) return;
    this.doneByFolder.add(file);
    this.doneFiles.push(file);
    this.result.doneBytes += file.sizeBytes;
    if (this.plan.action === 'delete') this.result.freedBytes += file.sizeBytes;
  }

  noteFolder(path: string, outcome: Outcome): void {
    const { changes, result } = this;
    if (!outcome || outcome === 'NOT_FOUND') changes.removedFolders.push(path);
    if (outcome !== 'NOT_EMPTY' && outcome !== 'WRONG_KIND') return this.note(path, outcome);
    const isFilled = !this.explainedFolders.has(path);
    if (isFilled) changes.filledFolders.push(path);
    if (!this.plan.stayingFolders) return this.note(path, 'CHANGED');
    this.tried.done++;
    if (isFilled) result.stayedFolders.push({ path, reason: 'filled' });
    this.explainFoldersAbove(path);
  }

  private note(path: string, outcome: Outcome): void {
    const { result } = this;
    this.tried.done++;
    if (!outcome) result.doneCount++;
    else if (outcome === 'NOT_FOUND') result.alreadyGone.push(path);
    else {
      result.failures.push({ path, reason: outcome });
      this.explainFoldersAbove(path);
    }
  }

  private explainFoldersAbove(path: string): void {
    for (let above = parentOf(path); !this.explainedFolders.has(above); above = parentOf(above))
      this.explainedFolders.set(above, true);
  }
}
