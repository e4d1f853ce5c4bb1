import { fitsAName } from '@/services/platform/device/paths';
import { stemOf } from '@/services/storage/fileIndex/folderSurvey';

/** After so many taken names, the file stays where it is. */
export const MOST_NAMES_TRIED = 100;

/** The name itself at first, then `a (1).jpg`, `a (2).jpg` and so on, shortened where it must be. */
export function numberedName(name: string, number: number): string {
  if (number === 0) return name;
  const stem = Array.from(stemOf(name));
  const ending = ` (${number})${name.slice(stemOf(name).length)}`;
  while (stem.length > 0 && !fitsAName(stem.join('') + ending)) stem.pop();
  return stem.join('') + ending;
}
