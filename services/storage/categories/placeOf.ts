import { segmentsUnder } from '@/services/platform/device/paths';
import { volumeHolding } from '@/services/platform/volumes';
import type { Volume } from '@/types/storage';

import { appNameOf } from './appNames';
import { folderInfoOf, type FolderInfo } from './folderInfo';

/** Parts of the paths of recycle bins, in lower case, and the apps that restore from them. */
const BIN_OWNERS = [
  ['filesbygoogle', 'Files by Google'],
  ['com.sec.android.gallery3d', 'Samsung Gallery'],
  ['com.sec.android.app.myfiles', 'Samsung My Files'],
  ['com.sec.android.app.voicenote', 'Samsung Voice Recorder'],
  ['com.miui.gallery', 'Xiaomi Gallery'],
  ['miui/gallery', 'Xiaomi Gallery'],
];
const PACKAGE_NAME = /^[a-z]+(\.\w+){2,}$/;

function namesDownTo(folder: string, volumes: Volume[]): string[] {
  return segmentsUnder(volumeHolding(volumes, folder)?.root ?? '/', folder) ?? [];
}

/** For a folder that is known only by its path. */
export function folderInfoAt(folder: string, volumes: Volume[]): FolderInfo {
  return folderInfoOf(namesDownTo(folder, volumes));
}

/** The app that keeps the recycle bin at this path, if the path tells. */
export function binOwnerAt(folder: string, volumes: Volume[]): string | null {
  const names = namesDownTo(folder, volumes);
  const path = names.join('/').toLowerCase();
  const packageName = names.find(name => PACKAGE_NAME.test(name));
  return (
    BIN_OWNERS.find(([part]) => path.includes(part))?.[1] ??
    (packageName ? appNameOf(packageName) : null)
  );
}
