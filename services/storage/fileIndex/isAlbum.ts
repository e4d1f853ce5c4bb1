import type { FileIndex } from './fileIndex';
import { NONE } from './folderTable';

const SAMPLED_FILES = 500;
const LEAST_PHOTOS = 30;
const LEAST_SHARE = 0.75;

/** Whether this is a folder of many photos, with little else and no subfolder. */
export function isAlbum(index: FileIndex, path: string): boolean {
  const folder = index.folders.finder()(path);
  if (folder === NONE || index.folders.folderCounts[folder] > 0) return false;
  const isPhoto = index.classes.maskOf(({ kind }) => kind === 'photo');
  const stride = Math.max(1, Math.floor(index.folders.fileCounts[folder] / SAMPLED_FILES));
  let [files, photos] = [0, 0];
  index.forEachSpan(folder, ({ classIds }, start, end) => {
    for (let slot = start; slot < end; slot += stride, files++) photos += isPhoto[classIds[slot]];
  });
  return photos >= Math.max(LEAST_PHOTOS, files * LEAST_SHARE);
}
