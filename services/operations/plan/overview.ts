import { nameOf, parentOf } from '@/services/platform/device/paths';
import type { FolderTotal } from '@/services/platform/records/schemas';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { kindOf } from '@/services/storage/categories/fileKinds';
import type { FileEntry, Total } from '@/types/storage';

import type { PlanGroup, PlannedFile } from './plan';

export interface Overview extends Total {
  /** The largest first. */
  folders: FolderTotal[];
  groups: Map<PlanGroup, Total>;
}

const FILES_PER_STEP = 250;

export class FolderTotals {
  private readonly byPath = new Map<string, FolderTotal>();

  add({ path: filePath, sizeBytes }: FileEntry): void {
    const path = parentOf(filePath);
    const kind = kindOf(nameOf(filePath));
    const total: FolderTotal = this.byPath.get(path) ?? { path, kind, fileCount: 0, bytes: 0 };
    total.fileCount++;
    total.bytes += sizeBytes;
    if (total.kind !== kind) total.kind = undefined;
    this.byPath.set(path, total);
  }

  largestFirst(): FolderTotal[] {
    return [...this.byPath.values()].sort((a, b) => b.bytes - a.bytes || b.fileCount - a.fileCount);
  }
}

/** What the Review sheet says above its rows. */
export function* overviewOf(files: PlannedFile[]): Steps<Overview> {
  const totals = new FolderTotals();
  const groups = new Map<PlanGroup, Total>();
  let bytes = 0;
  yield* eachInSteps(files, FILES_PER_STEP, file => {
    bytes += file.sizeBytes;
    totals.add(file);
    if (!file.group) return;
    const { bytes: before = 0, fileCount = 0 } = groups.get(file.group) ?? {};
    groups.set(file.group, { bytes: before + file.sizeBytes, fileCount: fileCount + 1 });
  });
  return { bytes, fileCount: files.length, folders: totals.largestFirst(), groups };
}
