import type { Device } from '@/services/platform/device/gateway';
import { FolderMark, readBatch } from '@/services/platform/device/walkBatch';
import type { TaskContext } from '@/services/platform/task';
import { BIN_WORDS } from '@/services/storage/categories/folderInfo';
import type { ScanScope } from '@/types/storage';

import type { FileIndex } from './fileIndex';

const ENTRY_LIMIT = 2_000_000;

export type WalkEnd = 'complete' | 'stopped' | 'limit';

/** A walk enters the hidden folders whose names hold one of these. */
function hiddenWordsOf({ showHidden }: ScanScope): string[] {
  return showHidden ? [''] : [...BIN_WORDS];
}

export const NOT_ENTERED = FolderMark.hidden | FolderMark.tooDeep | FolderMark.refused;

/** Why a walk that had come to this folder would not enter it, or 0. As `startWalk` documents it. */
export function markAt(scope: ScanScope, relativePath: string): number {
  const names = relativePath.toLowerCase().split('/');
  const hidden = names.find(name => name.startsWith('.'));
  if (hidden && !hiddenWordsOf(scope).some(word => hidden.includes(word))) return FolderMark.hidden;
  return names.length === scope.depth ? FolderMark.tooDeep : 0;
}

/** Streams a walk of the index's root into it. What was found stays, however the walk ends. */
export async function walkInto(
  index: FileIndex,
  device: Device,
  context: Pick<TaskContext<never>, 'isStopped' | 'onStop'>,
  onBatch: () => void = () => {}
): Promise<WalkEnd> {
  const { engine } = device;
  const id = device.newId();
  await engine.startWalk(id, index.root, index.scope.depth ?? 0, hiddenWordsOf(index.scope));
  let isOpen = true;
  const close = (): void => {
    if (isOpen) engine.cancel(id);
    isOpen = false;
  };
  context.onStop(close);
  try {
    for (let batch = await engine.nextBatch(id); batch && !context.isStopped;) {
      // The next batch travels while this one is indexed.
      const next = engine.nextBatch(id);
      next.catch(() => {});
      const columns = readBatch(batch);
      if (index.entryCount + columns.sizes.length + columns.folderNames.length > ENTRY_LIMIT) {
        return 'limit';
      }
      index.add(columns);
      onBatch();
      batch = await next;
    }
  } finally {
    close();
  }
  index.isComplete = !context.isStopped;
  return index.isComplete ? 'complete' : 'stopped';
}
