import { comparePaths, joinPath, parentOf } from '@/services/device/paths';
import { readBatch } from '@/services/device/walkBatch';

import type { Disk } from '../disk';
import { askInDialog, type Choice } from './systemDialog';

type Pick = { path: string; isFolder: boolean } | null;

const SHOWN_PER_FOLDER = 300;

async function choicesIn(disk: Disk, folder: string): Promise<Choice<Pick>[]> {
  const id = crypto.randomUUID();
  const labels: string[] = [];
  await disk.startWalk(id, folder, 1, ['']).catch(() => {});
  for (let batch = await disk.nextBatch(id); batch; batch = await disk.nextBatch(id)) {
    const { folderNames, joinedFileNames } = readBatch(batch);
    labels.push(...folderNames.map(name => `${name}/`), ...joinedFileNames.split('/').slice(1));
  }
  disk.cancel(id);
  return labels
    .sort((a, b) => Number(b.endsWith('/')) - Number(a.endsWith('/')) || comparePaths(a, b))
    .slice(0, SHOWN_PER_FOLDER)
    .map(label => ({
      label,
      value: { path: joinPath(folder, label.replace('/', '')), isFolder: label.endsWith('/') },
    }));
}

/** The system's document picker, over the primary volume. */
export async function pickInDialog(disk: Disk): Promise<string | null> {
  const [{ root }] = await disk.listVolumes();
  let pick: Pick = { path: root, isFolder: true };
  while (pick?.isFolder) {
    const up: Choice<Pick> = { label: 'Up', value: { path: parentOf(pick.path), isFolder: true } };
    pick = await askInDialog<Pick>('Choose a file', [
      ...(pick.path === root ? [] : [up]),
      ...(await choicesIn(disk, pick.path)),
      { label: 'Close', value: null },
    ]);
  }
  return pick?.path ?? null;
}
