import type { Device } from '@/services/platform/device/gateway';
import type { Notices } from '@/services/platform/notices';
import {
  prefixOf,
  readBundle,
  removeOtherBundles,
  writeBundle,
} from '@/services/platform/records/bundles';
import { Collection } from '@/services/platform/records/collection';
import type { RecordStore } from '@/services/platform/records/recordStore';
import { snapshotSchema, type ScanSnapshot } from '@/services/platform/records/schemas';
import {
  decodeFolderSizes,
  encodeFolderSizes,
  type FolderSizes,
} from '@/services/storage/growth/folderSizes';

import { baselineOf, isComparable } from './snapshots';

export const KEPT_SNAPSHOTS = 30;
/** How many sets of scan settings keep a baseline on one volume. */
const KEPT_SCOPES = 3;

/** Every volume's snapshots, and the folder sizes of those that later scans are compared with. */
export class ScanHistory {
  readonly snapshots: Collection<ScanSnapshot>;
  /** By volume, the snapshot that its screens show. */
  private readonly shownIds = new Map<string, string>();

  constructor(
    private readonly device: Device,
    records: RecordStore,
    private readonly notices: Notices
  ) {
    this.snapshots = new Collection(records, 'snapshot:', snapshotSchema);
  }

  async load(): Promise<void> {
    await this.snapshots.load();
    const isRunning = ({ status }: ScanSnapshot): boolean => status === 'running';
    if (await this.snapshots.failUnfinished(isRunning, () => ({ status: 'failed' }))) {
      this.notices.post('The last scan did not finish because the app was closed.');
    }
    await removeOtherBundles(
      this.device,
      'sizes-',
      this.snapshots.items.flatMap(s => s.folderSizes ?? [])
    );
  }

  find(id: string | undefined): ScanSnapshot | undefined {
    return this.snapshots.items.find(snapshot => snapshot.id === id);
  }

  markShown({ volumeId, id }: ScanSnapshot): void {
    this.shownIds.set(volumeId, id);
  }

  isShown({ volumeId, id, status }: ScanSnapshot): boolean {
    return status === 'running' || this.shownIds.get(volumeId) === id;
  }

  isInUse(snapshot: ScanSnapshot): boolean {
    return this.isShown(snapshot) || snapshot.folderSizes !== null;
  }

  /** Null when they were not kept, or are damaged. */
  async folderSizesOf({ folderSizes }: ScanSnapshot): Promise<FolderSizes | null> {
    return folderSizes && readBundle(this.device, folderSizes).then(decodeFolderSizes, () => null);
  }

  /** Resolves to whether they were stored. */
  async keepFolderSizes(snapshot: ScanSnapshot, sizes: FolderSizes): Promise<boolean> {
    const prefix = prefixOf('sizes', snapshot.volumeId);
    const folderSizes = await writeBundle(this.device, prefix, encodeFolderSizes(sizes)).catch(
      () => null
    );
    const stored = this.find(snapshot.id);
    return (
      folderSizes !== null && stored !== undefined && this.snapshots.put({ ...stored, folderSizes })
    );
  }

  /** Stores a scan's figures, and leaves its folder sizes as they are. */
  putSummary(summary: ScanSnapshot): Promise<boolean> {
    return this.snapshots.put({
      ...summary,
      folderSizes: this.find(summary.id)?.folderSizes ?? null,
    });
  }

  /** Drops the volume's oldest snapshots, and the folder sizes that no scan will be compared with. */
  async prune(volumeId: string, savedId: string | undefined): Promise<void> {
    const own = this.snapshotsOf(volumeId);
    const latest = own.filter(
      snapshot => own.find(other => isComparable(other, snapshot)) === snapshot
    );
    const baselines = latest
      .slice(0, KEPT_SCOPES)
      .flatMap(scan => [scan, baselineOf(own, scan) ?? scan]);
    const isNeeded = (scan: ScanSnapshot): boolean =>
      baselines.includes(scan) || this.isShown(scan) || scan.id === savedId;
    const others = own.filter(scan => !isNeeded(scan));
    await this.snapshots.remove(
      others.slice(Math.max(0, KEPT_SNAPSHOTS - (own.length - others.length)))
    );
    await this.dropFolderSizes(volumeId, baselines);
  }

  async dropFolderSizes(volumeId: string, kept: ScanSnapshot[] = []): Promise<void> {
    for (const snapshot of this.snapshotsOf(volumeId)) {
      const isKept = kept.some(({ id }) => id === snapshot.id);
      if (snapshot.folderSizes && !isKept)
        await this.snapshots.put({ ...snapshot, folderSizes: null });
    }
    const bundles = this.snapshotsOf(volumeId).flatMap(({ folderSizes }) => folderSizes ?? []);
    await removeOtherBundles(this.device, prefixOf('sizes', volumeId), bundles);
  }

  snapshotsOf(volumeId: string): ScanSnapshot[] {
    return this.snapshots.items.filter(snapshot => snapshot.volumeId === volumeId);
  }
}
