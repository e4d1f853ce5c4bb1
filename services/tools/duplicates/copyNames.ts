import { kindOf } from '@/services/storage/categories/fileKinds';
import { stemOf } from '@/services/storage/fileIndex/folderSurvey';

/** What a file's name says of how to open it. */
export interface Naming {
  /** The kind or, where that says nothing, the extension. */
  type: string;
  /** Equal for two names that open alike: the extension, in its usual spelling. */
  format: string;
  /** Of a type that the app knows. */
  hasKnownType: boolean;
  /** A name that a file has only in passing, such as `a.jpg.bak`, `x.crdownload` or a bare `9a`. */
  hasPassingName: boolean;
}

const COPY_MARK = /^copy (\(\d+\) )?of | ?\(\d+\)$|( -)?[ _-]\(?copy( \d+)?\)?$/i;
const PASSING_EXTENSION = /^(\.(te?mp|bak|old|orig|cache|.*~))?$/;
const USUAL_SPELLINGS = new Map([
  ['.jpeg', '.jpg'],
  ['.jpe', '.jpg'],
  ['.jfif', '.jpg'],
  ['.tif', '.tiff'],
  ['.heif', '.heic'],
  ['.mpeg', '.mpg'],
  ['.m4v', '.mp4'],
  ['.3gpp', '.3gp'],
  ['.aif', '.aiff'],
  ['.midi', '.mid'],
  ['.oga', '.ogg'],
  ['.htm', '.html'],
]);

export function namingOf(name: string): Naming {
  const kind = kindOf(name);
  const extension = name.slice(stemOf(name).length).toLowerCase();
  const format = USUAL_SPELLINGS.get(extension) ?? extension;
  if (kind !== 'unknown' && kind !== 'unfinished' && kind !== 'backup')
    return { type: kind, format, hasKnownType: true, hasPassingName: false };
  const hasPassingName = kind === 'unfinished' || PASSING_EXTENSION.test(extension);
  return { type: extension, format, hasKnownType: false, hasPassingName };
}

/** `a.jpg` for `a (1).jpg` or `Copy of a.jpg`. Any other name comes back as it is. */
export function plainNameOf(name: string): string {
  const stem = stemOf(name);
  return stem.replace(COPY_MARK, '') + name.slice(stem.length);
}

/** Orders two stems, or two folders' names. */
export function plainNameFirst(a: string, b: string): number {
  return Number(COPY_MARK.test(a)) - Number(COPY_MARK.test(b));
}
