import { comparePaths, joinPath, parentOf } from '@/services/platform/device/paths';
import { readBatch } from '@/services/platform/device/walkBatch';

import type { Disk } from '../disk';
import type { PickedFile, Shelf } from '../documents';
import { askInDialog, type Choice } from './systemDialog';

type Pick = (PickedFile & { isFolder: boolean }) | null;

const SHOWN_PER_FOLDER = 300;
/** Each shows one folder's files, and hands them over as its provider would. */
const SHELVES: [label: string, shelf: Shelf, folder: string][] = [
  ['Recent', 'recent', 'Documents'],
  ['Images', 'images', 'DCIM/Camera'],
  ['Downloads', 'downloads', 'Download'],
  ['Cloud drive', 'cloud', 'Documents'],
];

async function choicesIn(disk: Disk, { path: folder, shelf }: PickedFile): Promise<Choice<Pick>[]> {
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
      value: {
        path: joinPath(folder, label.replace('/', '')),
        shelf,
        isFolder: label.endsWith('/'),
      },
    }));
}

/** The system's document picker, over the primary volume. */
export async function pickInDialog(disk: Disk): Promise<PickedFile | null> {
  const [{ root }] = await disk.listVolumes();
  const shelves = SHELVES.map(([label, shelf, folder]) => ({
    label,
    value: { path: joinPath(root, folder), shelf, isFolder: true },
  }));
  let pick: Pick = { path: root, isFolder: true };
  while (pick?.isFolder) {
    const up: Choice<Pick> = { label: 'Up', value: { path: parentOf(pick.path), isFolder: true } };
    pick = await askInDialog<Pick>('Choose a file', [
      ...(pick.path === root ? shelves : [up]),
      ...(await choicesIn(disk, pick)),
      { label: 'Close', value: null },
    ]);
  }
  return pick;
}
