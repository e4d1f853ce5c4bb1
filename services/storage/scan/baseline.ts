import { runToEnd } from '@/services/platform/steps/steps';
import { findGrowth, type Growth } from '@/services/storage/growth/findGrowth';
import { measureFolders } from '@/services/storage/growth/folderSizes';
import type { StorageServices } from '@/services/storage/storage';

import type { Scan } from './savedScan';
import { baselineOf } from './snapshots';

/** The folders that grew since the scan's baseline. Null when there is nothing to compare with. */
export async function growthOf(
  { device, scans }: StorageServices,
  { snapshot, index }: Scan
): Promise<Growth[] | null> {
  const baseline = snapshot && baselineOf(scans.snapshots.items, snapshot);
  const before = index && baseline && (await scans.folderSizesOf(baseline));
  if (!before) return null;
  const after = await runToEnd(measureFolders(index), device);
  return runToEnd(findGrowth(index.root, before, after), device);
}

/** A scan's sizes are kept when it ends, and again when it is replaced, with its removals. */
export async function keepAsBaseline(
  { device, scans }: StorageServices,
  { snapshot, index }: Scan
): Promise<void> {
  if (!index || snapshot?.status !== 'done') return;
  await scans.keepFolderSizes(snapshot, await runToEnd(measureFolders(index), device));
}
