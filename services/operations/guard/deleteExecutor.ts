import { inspectFile } from '@/services/platform/device/inspectFile';
import { Refusal } from '@/services/platform/errors/reasons';
import { sumOf } from '@/services/platform/sums';
import type { FileEntry } from '@/types/storage';

import { checkedCall } from './checkedCall';
import { IN_BATCHES, type Execution, type Executor, type Pace } from './executor';
import { KeptCopies, requireNotFollowed, requireStillKept, type Duplicate } from './keptCopy';
import { tellMediaStore } from './mediaStore';
import { isUnchanged, unlinkIfUnchanged, unlinkOne } from './recheck';

/** Below this size a duplicate's time goes into its calls, not into reading it, so more can overlap. */
const SMALL_FILE_BYTES = 1_000_000;

function groupByGroup(files: FileEntry[]): Pace {
  const areSmall = sumOf(files, file => file.sizeBytes) < files.length * SMALL_FILE_BYTES;
  return {
    filesPerCall: 1,
    callsAtOnce: areSmall ? 24 : 8,
    mustFollow: (file, previous) => file.twinOf?.sha256 === previous.twinOf?.sha256,
  };
}

async function deleteDuplicate(
  execution: Execution,
  keptCopies: KeptCopies,
  file: Duplicate
): Promise<void> {
  const { id, changes, movedAside } = execution;
  const { device } = execution.services;
  // Spares reading a file that has plainly changed.
  if (!isUnchanged(file, await inspectFile(device, file.path))) throw new Refusal('CHANGED');
  const kept = await keptCopies.proveFor(file);
  const lookAlikeFolders = await keptCopies.foldersOfLookAlikes(file);
  // While the two were read, the folder may have been protected, or the kept copy removed.
  await execution.requireAllowed(file.path);
  await requireStillKept(device, kept);
  if (lookAlikeFolders.length === 0) return unlinkOne(device, id, file);
  return movedAside.removeAside(file, changes, async aside => {
    await requireNotFollowed(device, id, lookAlikeFolders, aside.path);
    await requireStillKept(device, kept);
    await unlinkOne(device, id, aside);
    if (await device.exists(aside.path)) throw new Refusal('STILL_THERE');
  });
}

export function deleteExecutor(execution: Execution): Executor {
  const { plan, id, changes } = execution;
  const { device } = execution.services;
  const keptCopies = new KeptCopies(device, plan, id, path => changes.disprovedFiles.push(path));
  // A group's duplicates go one at a time, since each is proved against what is there at that moment.
  const isOneByOne = plan.files.some(({ twinOf }) => twinOf);
  return {
    ...(isOneByOne ? groupByGroup(plan.files) : IN_BATCHES),

    async run(files) {
      const { twinOf } = files[0];
      const outcomes = await checkedCall(execution, files, () =>
        twinOf
          ? deleteDuplicate(execution, keptCopies, { ...files[0], twinOf }).then(() => [''])
          : unlinkIfUnchanged(device, id, files)
      );
      if (outcomes[0] === 'KEPT_COPY_CHANGED')
        twinOf?.keptCopies.forEach(copy => changes.doubtfulFiles.push(copy));
      const removed = files.filter((_, position) => outcomes[position] === '');
      changes.removedFiles.push(...removed);
      await tellMediaStore(device, removed);
      return outcomes;
    },
  };
}
