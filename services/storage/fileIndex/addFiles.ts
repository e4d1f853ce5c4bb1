import { nameOf, parentOf, relativeTo } from '@/services/platform/device/paths';
import type { BatchColumns } from '@/services/platform/device/walkBatch';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import type { FileEntry } from '@/types/storage';

import type { FileIndex } from './fileIndex';
import { NONE } from './folderTable';
import { markAt, NOT_ENTERED } from './walkInto';

export type AddedFile = FileEntry & { newAt?: number };

const FILES_PER_PAGE = 500;

/** Writes the batches that a walk would have given for some more files, and for their new folders. */
class LateWalk {
  private readonly findFolder: (path: string) => number;
  /** `NONE` for a folder that a walk would not enter. */
  private readonly entered = new LargeMap<number>();
  private folderNames: string[] = [];
  private folderParents: number[] = [];
  private marks: number[] = [];

  constructor(private readonly index: FileIndex) {
    this.findFolder = index.folders.finder();
  }

  batchOf(files: AddedFile[], folders: string[] = []): BatchColumns {
    [this.folderNames, this.folderParents, this.marks] = [[], [], []];
    folders.forEach(path => this.enter(path));
    const spans: number[] = [];
    const seen = files.filter(({ path }) => {
      const folder = this.enter(parentOf(path));
      if (folder === NONE) return false;
      if (spans[spans.length - 2] !== folder) spans.push(folder, 0);
      return ++spans[spans.length - 1];
    });
    return {
      joinedFileNames: seen.map(({ path }) => `/${nameOf(path)}`).join(''),
      sizes: new Float64Array(seen.map(({ sizeBytes }) => sizeBytes)),
      modifiedTimes: new Float64Array(seen.map(({ modifiedAt }) => modifiedAt)),
      spans: new Float64Array(spans),
      newAt: seen.some(({ newAt }) => newAt)
        ? new Float64Array(seen.map(({ newAt = 0 }) => newAt))
        : undefined,
      folderNames: this.folderNames,
      folderParents: new Float64Array(this.folderParents),
      marks: new Float64Array(this.marks),
    };
  }

  private enter(path: string): number {
    let id = this.entered.get(path);
    if (id !== undefined) return id;
    id = this.findFolder(path);
    if (id === NONE) id = this.addFolder(path);
    else if (this.index.folders.marks[id] & NOT_ENTERED) id = NONE;
    this.entered.set(path, id);
    return id;
  }

  private addFolder(path: string): number {
    const relative = relativeTo(this.index.root, path);
    const parent = relative === null ? NONE : this.enter(parentOf(path));
    if (relative === null || parent === NONE) return NONE;
    const id = this.index.folders.length + this.folderNames.length;
    this.folderNames.push(nameOf(path));
    this.folderParents.push(parent);
    const mark = markAt(this.index.scope, relative);
    if (mark) this.marks.push(id, mark);
    return mark ? NONE : id;
  }
}

/** For files that the index lacks. Those beyond the scan's depth, or in a folder that it left out, stay out. */
export function addFiles(index: FileIndex, files: AddedFile[]): Steps {
  const walk = new LateWalk(index);
  return inRanges(files.length, FILES_PER_PAGE, (start, end) => {
    const batch = walk.batchOf(files.slice(start, end));
    if (batch.sizes.length + batch.folderNames.length > 0) index.addLater(batch);
  });
}

export function addFolders(index: FileIndex, paths: string[]): Steps {
  const walk = new LateWalk(index);
  return inRanges(paths.length, FILES_PER_PAGE, (start, end) => {
    const batch = walk.batchOf([], paths.slice(start, end));
    if (batch.folderNames.length > 0) index.addLater(batch);
  });
}
