import { joinPath, nameOf, parentOf, segmentsUnder } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import { volumeHolding } from '@/services/platform/volumes';
import { folderInfoOf, isUnderAndroid } from '@/services/storage/categories/folderInfo';
import type { Volume } from '@/types/storage';

import type { Plan, PlannedFile } from './plan';

/** For what lies under `Android` and belongs to no app. */
const NO_APPS_FOLDER = 'Android files';

/** The volumes to which a file at this path can be moved. */
export function moveTargetsFor<V extends Volume>(path: string, volumes: V[]): V[] {
  const source = volumeHolding(volumes, path);
  return source?.isReadOnly === false
    ? volumes.filter(other => other !== source && !other.isReadOnly)
    : [];
}

export function planToMove(files: PlannedFile[], target: Volume, subject?: Plan['subject']): Plan {
  return { action: 'move', tool: 'dashboard', subject, target, files, folders: [] };
}

export function targetVolumeOf({ target }: Plan): Volume {
  if (!target) throw new Refusal('NO_STORAGE');
  return target;
}

/** The same path from the target's root. An uninstall wipes an app's folders on a card too, so nothing goes under `Android`. */
export function movedFolderOf(folder: string, volumes: Volume[], target: Volume): string {
  let names = segmentsUnder(volumeHolding(volumes, folder)?.root ?? '/', folder) ?? [];
  const info = folderInfoOf(names.slice(0, 3));
  if (isUnderAndroid(info)) {
    const app = info.app?.toLowerCase() === 'android' ? null : info.app;
    const repeatsApp = names[3]?.toLowerCase() === app?.toLowerCase();
    names = app ? [app, ...names.slice(repeatsApp ? 4 : 3)] : [NO_APPS_FOLDER, ...names.slice(1)];
  }
  return joinPath(target.root, names.join('/'));
}

/** Returns what gives each file of a move the path that it is to have. It is quick for neighbours in one folder. */
export function movedPathsOn(target: Volume, volumes: Volume[]): (file: PlannedFile) => string {
  let last = { folder: '', moved: '' };
  return ({ path, origin }) => {
    if (origin) return origin.path;
    const folder = parentOf(path);
    if (folder !== last.folder) last = { folder, moved: movedFolderOf(folder, volumes, target) };
    return joinPath(last.moved, nameOf(path));
  };
}
