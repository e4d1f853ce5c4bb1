import {
  categoryOf,
  isFromCamera,
  isInTrash,
  sourceOf,
  type FileClass,
} from '@/services/storage/categories/fileClass';
import type { FileKind } from '@/services/storage/categories/fileKinds';
import type { Source } from '@/services/storage/categories/sources';
import type { Category, Suggestion } from '@/types/storage';

import type { AgeRange } from './age';

/**
 * Which files a list holds. A file must pass every part that is given, and `before` takes the place
 * of a suggestion's own. It is plain data, which means the same after it has been stored.
 */
export interface FileFilter extends AgeRange {
  category?: Category;
  suggestion?: Suggestion;
  type?: FileKind;
  /** Null is the files that have none. */
  source?: Source | null;
  /** The files of any of these sources. */
  sourceAmong?: Source[];
  /** Only the camera's files, or only the others. */
  fromCamera?: boolean;
  /** Only what is in Android's trash or an app's bin, or only the rest. */
  inTrash?: boolean;
  largerThan?: number;
  /** Words that the name holds, in any order. */
  search?: string;
  /** A folder's own files. */
  inFolder?: string;
  /** The files at any depth in one of these folders. */
  beneath?: string[];
  /** Leaves out the files at any depth in these folders. */
  outside?: string[];
  /** Only what has come since the period of What changed began. */
  isNew?: true;
  /** Leaves out protected folders, as every suggestion does. */
  isRemovable?: boolean;
}

export interface QueryContext {
  now: number;
  /** Relative to the volume's root. */
  protectedPaths: string[];
}

export function acceptsClass(
  { category, type, source, sourceAmong, fromCamera, inTrash }: FileFilter,
  fileClass: FileClass
): boolean {
  return (
    (category === undefined || categoryOf(fileClass) === category) &&
    (type === undefined || fileClass.kind === type) &&
    (source === undefined || sourceOf(fileClass) === source) &&
    (sourceAmong === undefined || sourceAmong.some(one => one === sourceOf(fileClass))) &&
    (fromCamera === undefined || isFromCamera(fileClass) === fromCamera) &&
    (inTrash === undefined || isInTrash(fileClass) === inTrash)
  );
}
