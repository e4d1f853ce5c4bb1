import { bytesOf } from '@/services/platform/sums';
import type { FolderChild } from '@/services/storage/fileIndex/folderNode';
import type { FolderListing } from '@/services/storage/query/listFolder';

import { squarify, type Rectangle } from './treemap';

/** The lower bound of each size band, smallest band first. */
export const SIZE_BANDS = [0, 1e7, 1e8, 1e9, 1e10];
const TAPPABLE_AREA = 48 * 48;
/** More than fit on a tablet at a size that can be tapped. */
export const MOST_TILES = 300;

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

export function layOutLevel(listing: FolderListing, width: number, height: number): HeatmapTile[] {
  const { folder, children, files, subfolderIds, unnamed } = listing;
  const minBytes = Math.max(1, (folder.sizeBytes * TAPPABLE_AREA) / (width * height));
  const tappable = children.filter(({ sizeBytes }) => sizeBytes >= minBytes);
  const merged = {
    child: null,
    sizeBytes: folder.sizeBytes - bytesOf(tappable),
    mergedCount: files.fileCount + subfolderIds.length + unnamed.fileCount - tappable.length,
  };
  const items = [
    ...tappable.map(child => ({ child, sizeBytes: child.sizeBytes, mergedCount: 0 })),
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
