import type { PlannedFile, Plan } from '@/services/operations/plan/plan';
import { DeviceError } from '@/services/platform/device/errors';
import type { Device, FileDigest, HashOutcome } from '@/services/platform/device/gateway';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { foldCase, joinPath, nameOf, parentOf } from '@/services/platform/device/paths';
import { CancelledError, Refusal } from '@/services/platform/errors/reasons';
import { LargeMap, pathSetOf, type PathSet } from '@/services/platform/steps/largeMap';
import { eachInSteps, runToEnd, type Steps } from '@/services/platform/steps/steps';
import type { FileEntry } from '@/types/storage';

import { digestIfUnchanged, identityOf } from './recheck';

export interface ProvedCopy extends FileEntry, FileDigest {}

export type Duplicate = PlannedFile & Required<Pick<PlannedFile, 'twinOf'>>;

const COPIES_PER_STEP = 500;

const nameAndTimeOf = ({ path, modifiedAt }: FileEntry): string =>
  `${modifiedAt}/${foldCase(nameOf(path))}`;

function* foldersByNameAndTime(copies: FileEntry[]): Steps<LargeMap<string[]>> {
  const byKey = new LargeMap<string[]>();
  yield* eachInSteps(copies, COPIES_PER_STEP, copy => {
    const folders = byKey.get(nameAndTimeOf(copy)) ?? [];
    if (folders.push(parentOf(copy.path)) === 1) byKey.set(nameAndTimeOf(copy), folders);
  });
  return byKey;
}

/**
 * Proves kept copies for one plan. A duplicate and a kept copy are both read again, because an edit
 * can keep a file's size and time, and the copy about to go would then be the last of its content.
 */
export class KeptCopies {
  private plannedPaths: Promise<PathSet> | undefined;
  /** By group, so that its kept copies are read once for all of its twins. */
  private readonly digests = new WeakMap<object, Map<string, HashOutcome>>();
  private readonly lookAlikes = new WeakMap<object, LargeMap<string[]>>();

  /** `id` cancels the reading. */
  constructor(
    private readonly device: Device,
    private readonly plan: Plan,
    private readonly id: string,
    private readonly onDisproved: (path: string) => void
  ) {}

  /** A kept copy with the file's bytes, which the plan does not go on to remove. */
  async proveFor(file: Duplicate): Promise<ProvedCopy> {
    const { sha256, keptCopies } = file.twinOf;
    const own = await this.hash(file);
    if ('error' in own) throw new DeviceError(own.error);
    if (own.sha256 !== sha256) {
      this.onDisproved(file.path);
      throw new Refusal('CHANGED');
    }

    const plannedPaths = await (this.plannedPaths ??= runToEnd(
      pathSetOf(this.plan.files),
      this.device
    ));
    const digests = this.digests.get(file.twinOf) ?? new Map<string, HashOutcome>();
    this.digests.set(file.twinOf, digests);
    let isSameFile = false;
    for (const copy of keptCopies) {
      if (plannedPaths.has(copy.path)) continue;
      const outcome = digests.get(copy.path) ?? (await this.hash(copy));
      digests.set(copy.path, outcome);
      const kept = digestIfUnchanged(copy, outcome);
      if (kept?.sha256 !== sha256) {
        this.onDisproved(copy.path);
        continue;
      }
      if (identityOf(kept) !== identityOf(own)) return { ...kept, path: copy.path };
      isSameFile = true;
    }
    throw new Refusal(isSameFile ? 'KEPT_COPY_IS_SAME_FILE' : 'KEPT_COPY_CHANGED');
  }

  /** Some mounts number their inodes afresh, so a kept copy with the file's name and time may be the file. */
  async foldersOfLookAlikes(file: Duplicate): Promise<string[]> {
    const { keptCopies, otherKeptCopies = [] } = file.twinOf;
    const folders =
      this.lookAlikes.get(file.twinOf) ??
      (await runToEnd(foldersByNameAndTime(keptCopies.concat(otherKeptCopies)), this.device));
    this.lookAlikes.set(file.twinOf, folders);
    return folders.get(nameAndTimeOf(file)) ?? [];
  }

  private async hash({ path }: FileEntry): Promise<HashOutcome> {
    const [outcome] = await this.device.engine.hashFiles(this.id, [path]);
    if ('error' in outcome && outcome.error === 'CANCELLED') throw new CancelledError();
    return outcome;
  }
}

/** Throws unless the path still leads to the very file that was read. */
export async function requireStillKept(device: Device, kept: ProvedCopy): Promise<void> {
  const now = await inspectFile(device, kept.path).catch(() => null);
  if (!now || identityOf(now) !== identityOf(kept)) throw new Refusal('KEPT_COPY_CHANGED');
}

/**
 * With the file renamed to `aside`, throws if one of the kept copies was renamed with it. A mount may
 * answer for the old name from its cache, but it cannot have cached the new one.
 */
export async function requireNotFollowed(
  { engine }: Device,
  id: string,
  keptFolders: string[],
  aside: string
): Promise<void> {
  const besideKept = keptFolders
    .map(folder => joinPath(folder, nameOf(aside)))
    .filter(path => path !== aside);
  // Hashing asks after many paths in one call that Stop reaches, and reads nothing where none is.
  for (const outcome of await engine.hashFiles(id, besideKept)) {
    if (!('error' in outcome)) throw new Refusal('KEPT_COPY_IS_SAME_FILE');
    if (outcome.error !== 'NOT_FOUND') throw new DeviceError(outcome.error);
  }
}
