import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { listFolder, type FolderChild } from '@/services/fileIndex/folderListing';

import { squarify, type Rectangle } from './treemap';

/** The lower bound of each size band, smallest band first. */
export const SIZE_BANDS = [0, 1e7, 1e8, 1e9, 1e10];
const TAPPABLE_AREA = 48 * 48;

export interface HeatmapTile extends Rectangle {
  /** Null for the one tile that stands for all that is too small to tap. */
  child: FolderChild | null;
  sizeBytes: number;
  mergedCount: number;
  band: number;
}

function bandOf(sizeBytes: number): number {
  return SIZE_BANDS.filter(bound => sizeBytes >= bound).length - 1;
}

export function layOutLevel(
  index: FileIndex,
  folder: number,
  width: number,
  height: number
): HeatmapTile[] {
  const minBytes = Math.max(1, (index.folders.bytes[folder] * TAPPABLE_AREA) / (width * height));
  const { refs, childOf, small, unnamed } = listFolder(index, folder, minBytes);
  const merged = {
    child: null,
    sizeBytes: small.bytes + unnamed.bytes,
    mergedCount: small.fileCount + unnamed.fileCount,
  };
  const items = [
    ...refs.map(childOf).map(child => ({ child, sizeBytes: child.sizeBytes, mergedCount: 0 })),
    merged,
  ]
    .filter(item => item.sizeBytes > 0)
    .sort((a, b) => b.sizeBytes - a.sizeBytes);
  const rectangles = squarify(
    items.map(item => item.sizeBytes),
    width,
    height
  );
  return items.map((item, i) => ({ ...item, ...rectangles[i], band: bandOf(item.sizeBytes) }));
}
