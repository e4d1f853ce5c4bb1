import { foldCase, joinPath, segmentsUnder } from '@/services/platform/device/paths';
import { eachInSteps, inRanges, type Steps } from '@/services/platform/steps/steps';
import { enterFolder } from '@/services/storage/categories/folderInfo';

import type { ClassTable } from './classTable';

export const ROOT = 0;
export const NONE = -1;
/** Beside the engine's marks: the app removed this folder after the scan. */
export const REMOVED_MARK = 128;
/** A removal found something in this folder that the scan had not seen. */
export const FILLED_MARK = 64;

const FOLDERS_PER_STEP = 4096;
const NAMES_PER_STEP = 500;

/** Folders as columns. A folder's id is its row, and a parent's id is below its children's. */
export class FolderTable {
  readonly names = [''];
  readonly parents = [NONE];
  readonly firstChildren = [NONE];
  readonly nextSiblings = [NONE];
  readonly infoIds = [0];
  readonly marks = [0];
  /** The head of the folder's list of spans in the index. */
  readonly firstSpans = [NONE];
  // Of the folder's own files until `rollUp`, and of all beneath it from then on.
  readonly bytes = [0];
  readonly fileCounts = [0];
  readonly folderCounts = [0];
  private lastPath = { folder: NONE, path: '' };

  constructor(
    readonly root: string,
    private readonly classes: ClassTable
  ) {}

  get length(): number {
    return this.names.length;
  }

  /** Written for Hermes, where a store by index costs half of a `push`. */
  add(newNames: string[], newParents: Float64Array): void {
    const { names, parents, firstChildren, nextSiblings, infoIds, marks, classes } = this;
    const { bytes, fileCounts, folderCounts, firstSpans } = this;
    const { folderInfos } = classes;
    for (let i = 0, id = names.length; i < newNames.length; i++, id++) {
      const parent = (parents[id] = newParents[i]);
      const parentInfo = folderInfos[infoIds[parent]];
      const folderInfo = enterFolder(parentInfo, (names[id] = newNames[i]));
      infoIds[id] = folderInfo === parentInfo ? infoIds[parent] : classes.infoId(folderInfo);
      nextSiblings[id] = firstChildren[parent];
      firstChildren[parent] = id;
      firstChildren[id] = firstSpans[id] = NONE;
      marks[id] = bytes[id] = fileCounts[id] = folderCounts[id] = 0;
    }
  }

  /** Visits every folder but the root, each after all that is beneath it. */
  bottomUp(visit: (id: number, parent: number) => void): Steps {
    const { parents, length } = this;
    return inRanges(length - 1, FOLDERS_PER_STEP, (start, end) => {
      for (let id = length - 1 - start; id > length - 1 - end; id--) visit(id, parents[id]);
    });
  }

  rollUp(): Steps {
    const { bytes, fileCounts, folderCounts } = this;
    return this.bottomUp((id, parent) => {
      bytes[parent] += bytes[id];
      fileCounts[parent] += fileCounts[id];
      folderCounts[parent] += folderCounts[id] + 1;
    });
  }

  /** Adds to the folder's totals, and to those of all above it. */
  grow(folder: number, byteCount: number, fileCount: number, folderCount: number): void {
    const { parents, bytes, fileCounts, folderCounts } = this;
    for (let id = folder; id !== NONE; id = parents[id]) {
      bytes[id] += byteCount;
      fileCounts[id] += fileCount;
      folderCounts[id] += folderCount;
    }
  }

  childrenOf(folder: number): number[] {
    const { nextSiblings, marks } = this;
    const children: number[] = [];
    for (let id = this.firstChildren[folder]; id !== NONE; id = nextSiblings[id]) {
      if (!(marks[id] & REMOVED_MARK)) children.push(id);
    }
    return children;
  }

  itemCountOf(folder: number): number {
    return this.fileCounts[folder] + this.folderCounts[folder];
  }

  relativePathOf(folder: number): string {
    const { names, parents } = this;
    const segments: string[] = [];
    for (let id = folder; id !== ROOT; id = parents[id]) segments.push(names[id]);
    return segments.reverse().join('/');
  }

  pathOf(folder: number): string {
    // Neighbouring files mostly share their folder.
    if (this.lastPath.folder !== folder) {
      this.lastPath = { folder, path: joinPath(this.root, this.relativePathOf(folder)) };
    }
    return this.lastPath.path;
  }

  /** Returns a `pathOf` for many folders, which builds each path once, from its parent's. */
  pathMaker(): (folder: number) => string {
    const paths = new Map([[ROOT, this.root]]);
    const pathOf = (folder: number): string => {
      let path = paths.get(folder);
      if (path === undefined) {
        path = joinPath(pathOf(this.parents[folder]), this.names[folder]);
        paths.set(folder, path);
      }
      return path;
    };
    return pathOf;
  }

  /** The folders at this relative path. Only a disk that heeds letter case has more than one. */
  *findInAnyCase(relativePath: string): Steps<number[]> {
    let matches = [ROOT];
    for (const name of foldCase(relativePath).split('/').filter(Boolean)) {
      const children = matches.flatMap(id => this.childrenOf(id));
      matches = [];
      yield* eachInSteps(children, NAMES_PER_STEP, id => {
        if (foldCase(this.names[id]) === name) matches.push(id);
      });
    }
    return matches;
  }

  /** As `maskBeneath`, for the folders at these relative paths in any letter case. */
  *maskBeneathPaths(relativePaths: string[]): Steps<Uint8Array> {
    const found: number[] = [];
    for (const path of relativePaths) found.push(...(yield* this.findInAnyCase(path)));
    return yield* this.maskBeneath(found);
  }

  /** 1 at each of these folders, and at all beneath them. */
  *maskBeneath(tops: number[]): Steps<Uint8Array> {
    const mask = new Uint8Array(this.length);
    if (tops.length === 0) return mask;
    for (const id of tops) mask[id] = 1;
    const { parents } = this;
    yield* inRanges(this.length, 4 * FOLDERS_PER_STEP, (start, end) => {
      for (let id = start || 1; id < end; id++) if (mask[parents[id]]) mask[id] = 1;
    });
    return mask;
  }

  /** Returns a look-up of folders by path that remembers each folder that it has listed. */
  finder(): (path: string) => number {
    const listed = new Map<number, Map<string, number>>();
    const childNamed = (folder: number, name: string): number => {
      if (folder === NONE) return NONE;
      let children = listed.get(folder);
      if (!children) {
        children = new Map();
        for (const id of this.childrenOf(folder)) children.set(this.names[id], id);
        listed.set(folder, children);
      }
      return children.get(name) ?? NONE;
    };
    let last = { path: this.root, folder: ROOT };
    return path => {
      if (path !== last.path)
        last = { path, folder: segmentsUnder(this.root, path)?.reduce(childNamed, ROOT) ?? NONE };
      return last.folder;
    };
  }
}
