import { kindOf } from '@/services/storage/categories/fileKinds';
import { stemOf } from '@/services/storage/fileIndex/folderSurvey';

/** What a file's name says of how to open it. */
export interface Naming {
  /** Equal for two names that open alike: the kind or, where that says nothing, the extension. */
  type: string;
  /** Of a type that the app knows. */
  hasKnownType: boolean;
  /** A name that a file has only in passing, such as `a.jpg.bak`, `x.crdownload` or a bare `9a`. */
  hasPassingName: boolean;
}

const COPY_MARK = /^copy (\(\d+\) )?of | ?\(\d+\)$|( -)?[ _-]\(?copy( \d+)?\)?$/i;
const PASSING_EXTENSION = /^(\.(te?mp|bak|old|orig|cache|.*~))?$/;

export function namingOf(name: string): Naming {
  const kind = kindOf(name);
  if (kind !== 'unknown' && kind !== 'unfinished' && kind !== 'backup')
    return { type: kind, hasKnownType: true, hasPassingName: false };
  const extension = name.slice(stemOf(name).length).toLowerCase();
  const hasPassingName = kind === 'unfinished' || PASSING_EXTENSION.test(extension);
  return { type: extension, hasKnownType: false, hasPassingName };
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
