import type { PlannedFile, RemovalPlan } from '@/services/cleanup/plan';
import { DeviceError, errorCodeOf } from '@/services/device/errors';
import type { Device, FileDigest, HashOutcome } from '@/services/device/gateway';
import { foldCase, joinPath, nameOf, parentOf } from '@/services/device/paths';
import { CancelledError, Refusal } from '@/services/tasks/errors';
import { pathSetOf, type PathSet } from '@/services/tasks/largeMap';
import { runToEnd } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

import { digestIfUnchanged, identityOf } from './recheck';

export interface ProvedCopy extends FileEntry, FileDigest {}

/**
 * Proves kept copies for one plan. A duplicate and a kept copy are both read again, because an edit
 * can keep a file's size and time, and the copy about to go would then be the last of its content.
 */
export class KeptCopies {
  private plannedPaths: PathSet | undefined;
  /** A group's twins follow one another, so its kept copies are read once for all of them. */
  private group = { sha256: '', digests: new Map<string, HashOutcome>() };

  /** `id` cancels the reading. */
  constructor(
    private readonly device: Device,
    private readonly plan: RemovalPlan,
    private readonly id: string
  ) {}

  /** A kept copy with the file's bytes, which the plan does not go on to remove. */
  async proveFor(file: PlannedFile): Promise<ProvedCopy> {
    if (!file.twinOf) throw new Refusal('KEPT_COPY_CHANGED');
    const { sha256, keptCopies } = file.twinOf;
    const own = await this.hash(file);
    if ('error' in own) throw new DeviceError(own.error);
    if (own.sha256 !== sha256) throw new Refusal('CHANGED');

    this.plannedPaths ??= await runToEnd(pathSetOf(this.plan.files), this.device);
    if (this.group.sha256 !== sha256) this.group = { sha256, digests: new Map() };
    let isSameFile = false;
    for (const copy of keptCopies) {
      if (this.plannedPaths.has(copy.path)) continue;
      const outcome = this.group.digests.get(copy.path) ?? (await this.hash(copy));
      this.group.digests.set(copy.path, outcome);
      const kept = digestIfUnchanged(copy, outcome);
      if (kept?.sha256 !== sha256) continue;
      if (identityOf(kept) !== identityOf(own)) return { ...kept, path: copy.path };
      isSameFile = true;
    }
    throw new Refusal(isSameFile ? 'KEPT_COPY_IS_SAME_FILE' : 'KEPT_COPY_CHANGED');
  }

  private async hash({ path }: FileEntry): Promise<HashOutcome> {
    const [outcome] = await this.device.engine.hashFiles(this.id, [path]);
    if ('error' in outcome && outcome.error === 'CANCELLED') throw new CancelledError();
    return outcome;
  }
}

/** Throws unless the path still leads to the very file that was read. */
export async function requireStillKept({ engine }: Device, kept: ProvedCopy): Promise<void> {
  const now = await engine.inspectFile(kept.path).catch(() => null);
  if (!now || identityOf(now) !== identityOf(kept)) throw new Refusal('KEPT_COPY_CHANGED');
}

/** Some mounts number their inodes afresh, so a kept copy that looks this alike may be the file itself. */
export function possibleAliasesOf({ path, modifiedAt, twinOf }: PlannedFile): FileEntry[] {
  const name = foldCase(nameOf(path));
  const looksAlike = (kept: FileEntry): boolean =>
    kept.modifiedAt === modifiedAt && foldCase(nameOf(kept.path)) === name;
  return [twinOf?.keptCopies, twinOf?.otherKeptCopies].flatMap(
    copies => copies?.filter(looksAlike) ?? []
  );
}

/**
 * With the file renamed to `aside`, throws if the kept copy was renamed with it. A mount may answer
 * for the old name from its cache, but it cannot have cached the new one.
 */
export async function requireNotFollowedBy(
  { engine }: Device,
  kept: FileEntry,
  aside: string
): Promise<void> {
  const besideKept = joinPath(parentOf(kept.path), nameOf(aside));
  const hasFollowed =
    besideKept !== aside &&
    (await engine.inspectFile(besideKept).then(
      () => true,
      (error: unknown) => (errorCodeOf(error) === 'NOT_FOUND' ? false : Promise.reject(error))
    ));
  if (hasFollowed) throw new Refusal('KEPT_COPY_IS_SAME_FILE');
}
