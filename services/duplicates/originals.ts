import {
  isCameraFolder,
  isFromMessenger,
  isUnderAndroid,
  type FolderInfo,
} from '@/services/categories/folderInfo';
import { comparePaths, nameOf, parentOf } from '@/services/device/paths';
import { stemOf } from '@/services/fileIndex/folderSurvey';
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

function offerAsBest<File extends FileEntry>(
  best: Map<string, File>,
  key: string,
  file: File
): void {
  const rival = best.get(key);
  if (!rival || isBetterInFolder(file, rival)) best.set(key, file);
}

/**
 * Picks each group's original. It knows every group of the search, because two equal folders are
 * judged on all that they share: one of them then stays whole. It is not told of removals, so the
 * winner cannot change halfway through a cleanup.
 */
export class OriginalPicker {
  /** For each folder, its best copy in each of its groups. */
  private readonly copiesByFolder = new Map<string, Map<string, FileEntry>>();
  private readonly verdicts = new Map<string, boolean>();

  add(groupId: string, copy: FileEntry): void {
    const folder = parentOf(copy.path);
    const copies = this.copiesByFolder.get(folder) ?? new Map<string, FileEntry>();
    this.copiesByFolder.set(folder, copies);
    offerAsBest(copies, groupId, copy);
  }

  pick<File extends RankedFile>(copies: File[]): File {
    const standing = copies.reduce((best, copy) => Math.min(best, copy.standing), Infinity);
    const bestByFolder = new Map<string, File>();
    for (const copy of copies) {
      if (copy.standing === standing) offerAsBest(bestByFolder, parentOf(copy.path), copy);
    }
    // In a fixed order, so that groups with the same folders get the same winner.
    const winner = [...bestByFolder.keys()]
      .sort()
      .reduce((holder, folder) => (this.beats(folder, holder) ? folder : holder));
    return bestByFolder.get(winner) ?? copies[0];
  }

  private beats(folder: string, holder: string): boolean {
    const key = `${folder}//${holder}`;
    const verdict = this.verdicts.get(key) ?? this.compareFolders(folder, holder) < 0;
    this.verdicts.set(key, verdict);
    return verdict;
  }

  private compareFolders(a: string, b: string): number {
    const [ofA, ofB] = [a, b].map(
      folder => this.copiesByFolder.get(folder) ?? new Map<string, FileEntry>()
    );
    let votes = 0;
    for (const groupId of (ofA.size < ofB.size ? ofA : ofB).keys()) {
      const [inA, inB] = [ofA.get(groupId), ofB.get(groupId)];
      if (inA && inB) votes += Math.sign(byDateAndName(inA, inB));
    }
    return votes || isNamedAsCopy(nameOf(a)) - isNamedAsCopy(nameOf(b)) || a.length - b.length;
  }
}
