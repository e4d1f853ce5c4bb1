import { FreeNames } from '@/services/operations/plan/freeName';
import { canBeRestored, trashableTestOn } from '@/services/operations/plan/trashed';
import { nameOf, withName } from '@/services/platform/device/paths';
import { originalNameOf, trashPrefixOf } from '@/services/storage/categories/visibility';
import type { FileEntry } from '@/types/storage';

import { checkedCall } from './checkedCall';
import { IN_BATCHES, type Execution, type Executor, type Outcome, type Pace } from './executor';
import { tellMediaStore } from './mediaStore';
import { renameIfUnchanged } from './recheck';

// Android's own trash is a rename in place. It needs no free space and no record, and keeps the time.

/** The system renames in one folder one file at a time, so calls there only wait for each other. */
const RENAMING: Pace = { ...IN_BATCHES, spreadsOut: true };

async function renameAll(
  execution: Execution,
  files: FileEntry[],
  newNameOf: (file: FileEntry) => string,
  hasOtherName = false
): Promise<Outcome[]> {
  const { id, changes } = execution;
  const { device } = execution.services;
  const names = files.map(newNameOf);
  const outcomes = await checkedCall(
    execution,
    files,
    () => renameIfUnchanged(device, id, files, names),
    file => withName(file.path, newNameOf(file))
  );
  const touched: FileEntry[] = [];
  outcomes.forEach((outcome, position) => {
    const file = files[position];
    const { path: from, sizeBytes, modifiedAt } = file;
    const placed = {
      path: withName(from, names[position]),
      sizeBytes,
      modifiedAt,
      from,
      hasOtherName,
    };
    // Storage may have renamed it after all, or another app did.
    if (outcome === 'STILL_THERE' || outcome === 'OUTCOME_UNKNOWN' || outcome === 'NOT_FOUND')
      changes.doubtfulFiles.push(placed);
    if (outcome) return;
    changes.removedFiles.push(file);
    changes.writtenFiles.push(placed);
    execution.placed.push(placed);
    touched.push(file, placed);
  });
  await tellMediaStore(device, touched);
  return outcomes;
}

export function trashExecutor(execution: Execution): Executor {
  const prefix = trashPrefixOf(execution.expirySeconds);
  const trashedNameOf = ({ path }: FileEntry): string => prefix + nameOf(path);
  const isTrashable = trashableTestOn(execution.services.volumes.mounted);
  return {
    ...RENAMING,
    refusalFor: file => (isTrashable(file) ? '' : 'ALREADY_IN_TRASH'),
    run: files => renameAll(execution, files, trashedNameOf),
  };
}

export function restoreExecutor(execution: Execution): Executor {
  const realNameOf = ({ path }: FileEntry): string => originalNameOf(nameOf(path));
  const targetOf = (file: FileEntry): string => withName(file.path, realNameOf(file));
  const freeNames = new FreeNames(execution.services.device, execution.plan, targetOf);

  /** Left in the trash, it would be deleted in time. */
  async function restoreBeside(file: FileEntry): Promise<Outcome> {
    const outcome = await freeNames.tryFor(targetOf(file), async name => {
      const [tried] = await renameAll(execution, [file], () => name, true);
      return tried === 'NAME_TAKEN' ? null : tried;
    });
    return outcome ?? 'NAME_TAKEN';
  }

  return {
    ...RENAMING,
    ignoresProtection: true,
    refusalFor: file => (canBeRestored(file) ? '' : 'NOT_IN_TRASH'),
    targetOf,
    async run(files) {
      const outcomes = await renameAll(execution, files, realNameOf);
      for (
        let at = outcomes.indexOf('NAME_TAKEN');
        at >= 0;
        at = outcomes.indexOf('NAME_TAKEN', at + 1)
      )
        outcomes[at] = await restoreBeside(files[at]);
      return outcomes;
    },
  };
}
