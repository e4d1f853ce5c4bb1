const IN_THE_ROOT = [
  'dcim',
  'download',
  'pictures',
  'music',
  'documents',
  'movies',
  'alarms',
  'audiobooks',
  'notifications',
  'podcasts',
  'recordings',
  'ringtones',
  'lost.dir',
  '.android_secure',
];

const STANDARD_PATHS = new Set([
  '',
  ...IN_THE_ROOT,
  'dcim/camera',
  'dcim/screenshots',
  'pictures/screenshots',
  'android',
  'android/data',
  'android/media',
  'android/obb',
]);

/** Sync apps take a missing marker to mean that the whole folder is gone. In lower case. */
export const SYNC_MARKERS = ['.stfolder', '.stversions', '.sync', '.dropbox', '.dropbox.cache'];

/** A folder that Android or another app counts on, by its path from the volume's root. */
export function isStandardFolder(relativePath: string): boolean {
  const path = relativePath.toLowerCase();
  return STANDARD_PATHS.has(path) || SYNC_MARKERS.includes(path.slice(path.lastIndexOf('/') + 1));
}
