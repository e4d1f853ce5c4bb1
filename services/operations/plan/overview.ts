import { nameOf, parentOf, segmentsUnder } from '@/services/platform/device/paths';
import type { FolderTotal } from '@/services/platform/records/schemas';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { volumeHolding } from '@/services/platform/volumes';
import { isFromCamera } from '@/services/storage/categories/fileClass';
import { folderInfoOf, type FolderInfo } from '@/services/storage/categories/folderInfo';
import { visibilityOf } from '@/services/storage/categories/visibility';
import type { FileEntry, Total, Volume } from '@/types/storage';

import type { Plan } from './plan';

export interface Overview extends Total {
  /** The largest first. */
  folders: FolderTotal[];
  /** The camera's files, when there are so many that the user must say that they mean it. */
  cameraCount: number | null;
}

const MOST_CAMERA_FILES_UNASKED = 20;
const FILES_PER_STEP = 250;

export class FolderTotals {
  private readonly byPath = new Map<string, FolderTotal>();

  add({ path: filePath, sizeBytes }: FileEntry): FolderTotal {
    const path = parentOf(filePath);
    const total = this.byPath.get(path) ?? { path, fileCount: 0, bytes: 0 };
    total.fileCount++;
    total.bytes += sizeBytes;
    this.byPath.set(path, total);
    return total;
  }

  largestFirst(): FolderTotal[] {
    return [...this.byPath.values()].sort((a, b) => b.bytes - a.bytes || b.fileCount - a.fileCount);
  }
}

/** What the Review sheet says above its paths. */
export function* overviewOf({ files }: Plan, volumes: Volume[]): Steps<Overview> {
  const totals = new FolderTotals();
  const infos = new Map<FolderTotal, FolderInfo>();
  let bytes = 0;
  let cameraCount = 0;
  yield* eachInSteps(files, FILES_PER_STEP, file => {
    bytes += file.sizeBytes;
    const folder = totals.add(file);
    const folderInfo =
      infos.get(folder) ??
      folderInfoOf(
        segmentsUnder(volumeHolding(volumes, folder.path)?.root ?? '/', folder.path) ?? []
      );
    if (folder.fileCount === 1) infos.set(folder, folderInfo);
    // A duplicate leaves a copy behind.
    if (!file.twinOf && isFromCamera({ folderInfo, visibility: visibilityOf(nameOf(file.path)) }))
      cameraCount++;
  });
  const mustAsk = cameraCount > MOST_CAMERA_FILES_UNASKED;
  return {
    bytes,
    fileCount: files.length,
    folders: totals.largestFirst(),
    cameraCount: mustAsk ? cameraCount : null,
  };
}
