import type { FolderFacts } from '@/services/platform/device/gateway';
import type { Protection } from '@/services/platform/records/schemas';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, filterInSteps, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';

import type { SeenFolder, VolumeLook } from './volumeLook';

const FOLDERS_PER_STEP = 1000;

/**
 * A copy lies on the same file system under another number. A mount shows the same number, or is a
 * file system of its own that numbers afresh but shows the same time.
 */
export function mayBeOneFolder(a: FolderFacts, b: FolderFacts): boolean {
  return a.inode === b.inode || (a.device !== b.device && a.modifiedAt === b.modifiedAt);
}

/** The folders in and outside the one at `path` that weigh the same as one on the other side. */
function* lookAlikesOf(
  { folders }: FileIndex,
  path: string
): Steps<{ inside: number[]; outside: number[] }> {
  const { bytes, fileCounts } = folders;
  const isInside = yield* folders.maskBeneathPaths([path]);
  // A scan's depth can cut two mounts off at different levels. Their own files still agree.
  const ownBytes = bytes.slice();
  const weightOf = (id: number): number => ownBytes[id] || bytes[id];
  const all: number[] = [];
  const weights = new Set<number>();
  yield* folders.bottomUp((id, parent) => {
    ownBytes[parent] -= bytes[id];
    if (!isInside[id] || fileCounts[id] === 0) return;
    all.push(id);
    weights.add(weightOf(id));
  });

  const outside: number[] = [];
  const shared = new Set<number>();
  yield* folders.bottomUp(id => {
    if (isInside[id] || fileCounts[id] === 0 || !weights.has(weightOf(id))) return;
    outside.push(id);
    shared.add(weightOf(id));
  });
  const inside = yield* filterInSteps(all, FOLDERS_PER_STEP, id => shared.has(weightOf(id)));
  return { inside, outside };
}

function* outermostMountsAmong(
  { folders }: FileIndex,
  inside: SeenFolder[],
  outside: SeenFolder[]
): Steps<string[]> {
  const keysOf = ({ inode, modifiedAt }: FolderFacts): string[] => [`#${inode}`, `@${modifiedAt}`];
  const byKey = new LargeMap<SeenFolder>();
  yield* eachInSteps(inside, FOLDERS_PER_STEP, folder =>
    keysOf(folder).forEach(key => byKey.set(key, folder))
  );
  const mounts = yield* filterInSteps(outside, FOLDERS_PER_STEP, folder =>
    keysOf(folder)
      .map(key => byKey.get(key))
      .some(twin => twin && mayBeOneFolder(twin, folder))
  );
  const isInMount = yield* folders.maskBeneath(mounts.map(({ id }) => id));
  return mounts.filter(({ id }) => !isInMount[folders.parents[id]]).map(({ path }) => path);
}

async function mountsIn(look: VolumeLook, index: FileIndex, path: string): Promise<string[]> {
  const { inside, outside } = await look.run(lookAlikesOf(index, path));
  return look.run(
    outermostMountsAmong(index, await look.see(index, inside), await look.see(index, outside))
  );
}

/** A scan can miss these: they may lie beyond it, or gain a file between its two visits. */
async function stillMounted(
  look: VolumeLook,
  { path, secondMounts }: Protection
): Promise<string[]> {
  const [own, ...others] = await look.factsOf([path, ...secondMounts]);
  return others.flatMap((other, i) =>
    own && other && mayBeOneFolder(own, other) ? secondMounts[i] : []
  );
}

/**
 * The other paths that lead to the folder, or to one inside it. `partial` is an index that is old
 * or cut short. It can show a mount, but not that one is gone.
 */
export async function secondMountsOf(
  look: VolumeLook,
  protection: Protection,
  partial?: FileIndex
): Promise<string[]> {
  const index = look.index ?? partial;
  const found = index ? await mountsIn(look, index, protection.path) : [];
  const known = look.index ? await stillMounted(look, protection) : protection.secondMounts;
  return [...new Set([...known, ...found])].filter(path => path !== protection.path).sort();
}
