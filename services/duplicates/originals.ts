import {
  isCameraFolder,
  isFromMessenger,
  isUnderAndroid,
  type FolderInfo,
} from '@/services/categories/folderInfo';
import { comparePaths, nameOf, parentOf } from '@/services/device/paths';
import { stemOf } from '@/services/fileIndex/folderSurvey';
import { LargeMap } from '@/services/tasks/largeMap';
import { sortInSteps } from '@/services/tasks/sortInSteps';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import type { FileEntry } from '@/types/storage';

/** How good a home a place is for the one copy that stays. Lower is better. */
export const Standing = {
  protected: 0,
  /** `DCIM/Camera` itself. */
  camera: 1,
  /** Such as `DCIM/100CANON`. */
  otherCamera: 2,
  /** `DCIM` itself, a folder inside a camera's, or what may be an album named after its year. */
  nearCamera: 3,
  own: 4,
  received: 5,
  /** An uninstall wipes it. */
  underAndroid: 6,
  fleeting: 7,
} as const;

export interface RankedFile extends FileEntry {
  standing: number;
}

const COPIES_PER_STEP = 100;
const FLEETING_NAME = /(^|\/)(\.[^/]*|caches?|lost\.dir)(\/|$)/i;
const OTHER_CAMERA = /^dcim\/(?!(19|20)\d\d)[^/]+$/;
const COPY_NAME = /^copy (\(\d+\) )?of | ?\(\d+\)$|[ _-]\(?copy( \d+)?\)?$/i;

/** By the file's path from its volume's root, protection aside. */
export function standingOf(relativePath: string, folderInfo: FolderInfo): number {
  if (FLEETING_NAME.test(relativePath)) return Standing.fleeting;
  if (isUnderAndroid(folderInfo)) return Standing.underAndroid;
  if (isCameraFolder(folderInfo)) {
    const folder = parentOf(relativePath).toLowerCase();
    if (folder === 'dcim/camera') return Standing.camera;
    return OTHER_CAMERA.test(folder) ? Standing.otherCamera : Standing.nearCamera;
  }
  const isReceived =
    folderInfo.area === 'download' ||
    isFromMessenger(folderInfo) ||
    /^bluetooth\//i.test(relativePath);
  return isReceived ? Standing.received : Standing.own;
}

const isNamedAsCopy = (name: string): number => Number(COPY_NAME.test(name));

/** Negative when `a` is newer or, at equal dates, has the plainer name. */
function byDateAndName(a: FileEntry, b: FileEntry): number {
  return (
    b.modifiedAt - a.modifiedAt ||
    isNamedAsCopy(stemOf(nameOf(a.path))) - isNamedAsCopy(stemOf(nameOf(b.path)))
  );
}

function isBetterInFolder(a: FileEntry, b: FileEntry): boolean {
  return (byDateAndName(a, b) || a.path.length - b.path.length || comparePaths(a.path, b.path)) < 0;
}

/** The best copy under each key. It is a list too, so that it can be gone through in steps. */
class BestCopies<File extends FileEntry> {
  readonly keys: string[] = [];
  readonly byKey = new LargeMap<File>();

  offer(key: string, file: File): void {
    const rival = this.byKey.get(key);
    if (!rival) this.keys.push(key);
    if (!rival || isBetterInFolder(file, rival)) this.byKey.set(key, file);
  }
}

/**
 * Picks each group's original. It knows every group of the search, because two equal folders are
 * judged on all that they share: one of them then stays whole. It is not told of removals, so the
 * winner cannot change halfway through a cleanup.
 */
export class OriginalPicker {
  /** For each folder, its best copy in each of its groups. */
  private readonly copiesByFolder = new LargeMap<BestCopies<FileEntry>>();
  private readonly verdicts = new LargeMap<boolean>();

  *add(groupId: string, copies: FileEntry[]): Steps {
    yield* eachInSteps(copies, COPIES_PER_STEP, copy =>
      this.copiesIn(parentOf(copy.path)).offer(groupId, copy)
    );
  }

  *pick<File extends RankedFile>(copies: File[]): Steps<File> {
    let best = new BestCopies<File>();
    let standing = Infinity;
    yield* eachInSteps(copies, COPIES_PER_STEP, copy => {
      if (copy.standing < standing) [standing, best] = [copy.standing, new BestCopies()];
      if (copy.standing === standing) best.offer(parentOf(copy.path), copy);
    });
    // In a fixed order, so that groups with the same folders get the same winner.
    const folders = yield* sortInSteps(best.keys, comparePaths);
    let winner = folders[0];
    for (const folder of folders.slice(1)) {
      const key = `${folder}//${winner}`;
      const isBetter = this.verdicts.get(key) ?? (yield* this.compareFolders(folder, winner)) < 0;
      this.verdicts.set(key, isBetter);
      if (isBetter) winner = folder;
      yield;
    }
    return best.byKey.get(winner) ?? copies[0];
  }

  private copiesIn(folder: string): BestCopies<FileEntry> {
    const copies = this.copiesByFolder.get(folder) ?? new BestCopies();
    this.copiesByFolder.set(folder, copies);
    return copies;
  }

  private *compareFolders(a: string, b: string): Steps<number> {
    const [ofA, ofB] = [this.copiesIn(a), this.copiesIn(b)];
    let votes = 0;
    yield* eachInSteps(
      (ofA.keys.length < ofB.keys.length ? ofA : ofB).keys,
      COPIES_PER_STEP,
      groupId => {
        const inA = ofA.byKey.get(groupId);
        const inB = ofB.byKey.get(groupId);
        if (inA && inB) votes += Math.sign(byDateAndName(inA, inB));
      }
    );
    return votes || isNamedAsCopy(nameOf(a)) - isNamedAsCopy(nameOf(b)) || a.length - b.length;
  }
}
