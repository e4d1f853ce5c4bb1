import { checkedCall } from '@/services/operations/guard/checkedCall';
import type { Execution, Executor, Outcome } from '@/services/operations/guard/executor';
import { requireNotFollowed } from '@/services/operations/guard/keptCopy';
import { tellMediaStore } from '@/services/operations/guard/mediaStore';
import { isUnchanged, unlinkOne } from '@/services/operations/guard/recheck';
import { movedFolderOf, movedPathsOn, targetVolumeOf } from '@/services/operations/plan/move';
import type { PlannedFile } from '@/services/operations/plan/plan';
import { trashableTestOn } from '@/services/operations/plan/trashed';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { nameOf, parentOf, relativeTo } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';

import { FilePlacer, type ProvedCopy } from './filePlacer';
import { MOST_SLOTS } from './writeGate';

/** Stop does not reach it, since the file would be left on both volumes. */
async function deleteSource(
  execution: Execution,
  file: PlannedFile,
  copy: ProvedCopy
): Promise<void> {
  const { device } = execution.services;
  const id = device.newId();
  async function unlinkBesideCopy(source: PlannedFile): Promise<void> {
    const now = await inspectFile(device, copy.path).catch(() => null);
    if (!now || !isUnchanged(copy, now)) throw new Refusal('COPY_DIFFERS');
    await unlinkOne(device, id, source);
  }
  // While the file was copied, its folder may have been protected.
  await execution.requireAllowed(file.path);
  if (!copy.wasThere) return unlinkBesideCopy(file);
  // What was there already may be this very file, through a second mount.
  return execution.movedAside.removeAside(file, execution.changes, async aside => {
    await requireNotFollowed(device, id, [parentOf(copy.path)], aside.path);
    await unlinkBesideCopy(aside);
    if (await device.exists(aside.path)) throw new Refusal('STILL_THERE');
  });
}

export function moveExecutor(execution: Execution): Executor {
  const { plan, changes, placed } = execution;
  const { device, volumes, errorLog } = execution.services;
  const target = targetVolumeOf(plan);
  const targetOf = movedPathsOn(target, volumes.mounted);
  const isOutsideTrash = trashableTestOn(volumes.mounted);
  const placer = new FilePlacer(execution, targetOf);

  /** Why the source is no longer as planned, or '' when it is. */
  async function recheck(file: PlannedFile): Promise<Outcome> {
    const outcome = await inspectFile(device, file.path).then(
      (now): Outcome => (isUnchanged(file, now) ? '' : 'CHANGED'),
      errorLog.reasonCodeOf
    );
    if (outcome) changes.doubtfulFiles.push(file);
    return outcome === 'WRONG_KIND' ? 'CHANGED' : outcome;
  }

  async function move(file: PlannedFile): Promise<Outcome> {
    const wanted = targetOf(file);
    const copy =
      (await recheck(file)) || (await placer.place(file, wanted).catch(errorLog.reasonCodeOf));
    // "Not found" may be about the target, and must not pass for a source that is gone.
    if (copy === 'NOT_FOUND' || copy === 'CHANGED') return (await recheck(file)) || 'COPY_DIFFERS';
    if (typeof copy === 'string') return copy;
    // On every version, a new file is in no gallery until MediaStore has read it.
    await device.notifyMediaStore([copy.path]).catch(() => {});
    if (!file.origin?.wasThere) {
      const [outcome] = await checkedCall(execution, [file], () =>
        deleteSource(execution, file, copy).then(() => [''])
      );
      if (outcome) return outcome === 'DENIED' || outcome === 'IO' ? 'ONLY_COPIED' : outcome;
      changes.removedFiles.push(file);
      await tellMediaStore(device, [file]);
    }
    const { wasThere, ...entry } = copy;
    placed.push({
      ...entry,
      from: file.path,
      hasOtherName: nameOf(copy.path) !== nameOf(wanted),
      origin: { path: file.path, modifiedAt: file.modifiedAt, wasThere },
    });
    return '';
  }

  return {
    filesPerCall: 1,
    callsAtOnce: MOST_SLOTS,
    targetOf,
    refusalFor(file) {
      if (relativeTo(target.root, file.path) !== null) return 'ALREADY_THERE';
      return isOutsideTrash(file) ? '' : 'ALREADY_IN_TRASH';
    },
    run: async ([file]) => [await move(file)],
    async beforeRemoving(folder) {
      const path = movedFolderOf(folder, volumes.mounted, target);
      await execution.requireAllowed(path);
      await placer.placeFolder(path);
    },
    finish: () => placer.finish(),
  };
}
