import type { FileClass } from '@/services/storage/categories/fileClass';
import { FILE_KINDS } from '@/services/storage/categories/fileKinds';
import {
  looseScreenshotInfoIn,
  ROOT_INFO,
  type FolderInfo,
} from '@/services/storage/categories/folderInfo';
import { VISIBILITIES } from '@/services/storage/categories/visibility';
import type { Total } from '@/types/storage';

export const CLASSES_PER_KIND = VISIBILITIES.length;
export const CLASSES_PER_FOLDER_INFO = FILE_KINDS.length * CLASSES_PER_KIND;

export interface ClassTotal extends Total {
  classId: number;
  fileClass: FileClass;
}

/**
 * Numbers each `FileClass`. Rules are then asked once per class and not once per file, and totals
 * are sums over a few hundred classes.
 */
export class ClassTable {
  readonly folderInfos: FolderInfo[] = [];
  /** By a folder's info id, that of a screenshot lying loose in it. 0 where none would. */
  readonly screenshotInfoIds: number[] = [];
  readonly totals: ClassTotal[] = [];
  private readonly infoIds = new Map<string, number>();
  private readonly totalsById = new Map<number, ClassTotal>();
  /** For each class, its count, bytes and largest size in the page being added. Otherwise zero. */
  private tally = new Float64Array(0);

  constructor() {
    this.infoId(ROOT_INFO);
  }

  /** One more than the highest id that a class can have so far. */
  get idCount(): number {
    return this.folderInfos.length * CLASSES_PER_FOLDER_INFO;
  }

  infoId(folderInfo: FolderInfo): number {
    const { area, app, source, origin, inRecycleBin } = folderInfo;
    const key = `${area}/${app}/${source}/${origin}/${inRecycleBin}`;
    let id = this.infoIds.get(key);
    if (id === undefined) {
      id = this.folderInfos.push(folderInfo) - 1;
      this.infoIds.set(key, id);
      const ofScreenshot = looseScreenshotInfoIn(folderInfo);
      this.screenshotInfoIds[id] = ofScreenshot ? this.infoId(ofScreenshot) : 0;
    }
    return id;
  }

  totalOf(classId: number): ClassTotal {
    let total = this.totalsById.get(classId);
    if (!total) {
      const fileClass = {
        folderInfo: this.folderInfos[Math.floor(classId / CLASSES_PER_FOLDER_INFO)],
        kind: FILE_KINDS[Math.floor((classId % CLASSES_PER_FOLDER_INFO) / CLASSES_PER_KIND)],
        visibility: VISIBILITIES[classId % CLASSES_PER_KIND],
      };
      total = { classId, fileClass, bytes: 0, fileCount: 0 };
      this.totalsById.set(classId, total);
      this.totals.push(total);
    }
    return total;
  }

  /** Adds a page's files to their totals. Returns the largest size in each class. */
  add(classIds: Int32Array, sizes: Float64Array): Map<number, number> {
    const length = 3 * this.idCount;
    if (this.tally.length < length) this.tally = new Float64Array(2 * length);
    const { tally } = this;
    const seen: number[] = [];
    for (let slot = 0, end = classIds.length; slot < end; slot++) {
      const at = 3 * classIds[slot];
      const size = sizes[slot];
      if (tally[at]++ === 0) seen.push(classIds[slot]);
      tally[at + 1] += size;
      if (size > tally[at + 2]) tally[at + 2] = size;
    }
    const largestByClass = new Map<number, number>();
    for (const classId of seen) {
      const total = this.totalOf(classId);
      const at = 3 * classId;
      total.fileCount += tally[at];
      total.bytes += tally[at + 1];
      largestByClass.set(classId, tally[at + 2]);
      tally[at] = tally[at + 1] = tally[at + 2] = 0;
    }
    return largestByClass;
  }

  /** 1 at the id of each class that the rule accepts. */
  maskOf(accepts: (fileClass: FileClass) => boolean): Uint8Array {
    const mask = new Uint8Array(this.idCount);
    for (const { classId, fileClass } of this.totals) mask[classId] = accepts(fileClass) ? 1 : 0;
    return mask;
  }
}
