import type { Device } from '@/services/platform/device/gateway';
import type { Notices } from '@/services/platform/notices';
import {
  prefixOf,
  readBundle,
  removeBundle,
  removeOtherBundles,
  writeBundle,
} from '@/services/platform/records/bundles';
import { Collection } from '@/services/platform/records/collection';
import {
  FOLDER_SIZES_PREFIX,
  formatOneFolderSizesSchema,
} from '@/services/platform/records/formatOne';
import type { RecordStore } from '@/services/platform/records/recordStore';
import {
  snapshotSchema,
  type Bundle,
  type ScanSnapshot,
} from '@/services/platform/records/schemas';
import {
  decodeFolderSizes,
  encodeFolderSizes,
  folderSizesOfPaths,
  type FolderSizes,
} from '@/services/storage/growth/folderSizes';

import { baselineOf, isComparable, isUsable } from './snapshots';

export const KEPT_SNAPSHOTS = 30;
/** How many sets of scan settings keep a baseline on one volume. */
const KEPT_SCOPES = 3;

function bundlesOf(snapshots: ScanSnapshot[]): Bundle[] {
  return snapshots.flatMap(({ folderSizes }) => folderSizes ?? []);
}

/** Every volume's snapshots, and the folder sizes of those that later scans are compared with. */
export class ScanHistory {
  readonly snapshots: Collection<ScanSnapshot>;
  /** By volume, the snapshot that its screens show. */
  private readonly shownIds = new Map<string, string>();
  /** The folder sizes loaded or written since launch. Any others may belong to an unread record. */
  private readonly bundleNames = new Set<string>();

  constructor(
    private readonly device: Device,
    private readonly records: RecordStore,
    private readonly notices: Notices
  ) {
    this.snapshots = new Collection(records, 'snapshot:', snapshotSchema);
  }

  async load(): Promise<void> {
    await this.snapshots.load();
    const isRunning = ({ status }: ScanSnapshot): boolean => status === 'running';
    if (await this.snapshots.failUnfinished(isRunning, () => ({ status: 'failed' }))) {
      this.notices.post('scanInterrupted');
    }
    const bundles = bundlesOf(this.snapshots.items);
    for (const { name } of bundles) this.bundleNames.add(name);
    if (this.snapshots.isComplete) await removeOtherBundles(this.device, 'sizes-', bundles);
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
    return (
      this.isShown(snapshot) ||
      snapshot.folderSizes !== null ||
      this.snapshotsOf(snapshot.volumeId).find(isUsable)?.id === snapshot.id
    );
  }

  /** Null when they were not kept, or cannot be read. */
  async folderSizesOf({ id, folderSizes }: ScanSnapshot): Promise<FolderSizes | null> {
    if (folderSizes)
      return readBundle(this.device, folderSizes).then(decodeFolderSizes, () => null);
    // Those of format 1 stay in their record until there is room for their files.
    const [old] = await this.records.read([FOLDER_SIZES_PREFIX + id], formatOneFolderSizesSchema);
    return old ? folderSizesOfPaths(old.floor, old.folders) : null;
  }

  /** Resolves to whether they were stored. */
  async keepFolderSizes(snapshot: ScanSnapshot, sizes: FolderSizes): Promise<boolean> {
    const prefix = prefixOf('sizes', snapshot.volumeId);
    const folderSizes = await writeBundle(this.device, prefix, encodeFolderSizes(sizes)).catch(
      () => null
    );
    if (!folderSizes) return false;
    this.bundleNames.add(folderSizes.name);
    const current = this.find(snapshot.id);
    return current !== undefined && this.snapshots.put({ ...current, folderSizes });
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
    const needed = this.neededIds(volumeId, savedId);
    // A scan that could not be stored pushes out none that was.
    const stored = this.snapshots.stored.filter(scan => scan.volumeId === volumeId);
    const others = stored.filter(({ id }) => !needed.has(id));
    await this.snapshots.remove(
      others.slice(Math.max(0, KEPT_SNAPSHOTS - (stored.length - others.length)))
    );
    await this.detachFolderSizes(this.snapshotsOf(volumeId).filter(({ id }) => !needed.has(id)));
    await this.removeDetachedBundles();
  }

  /** Deletes the files even when their records cannot be rewritten. */
  async forgetFolderSizes(volumeId: string): Promise<void> {
    await this.detachFolderSizes(this.snapshotsOf(volumeId));
    await removeOtherBundles(this.device, prefixOf('sizes', volumeId), []);
  }

  snapshotsOf(volumeId: string): ScanSnapshot[] {
    return this.snapshots.items.filter(snapshot => snapshot.volumeId === volumeId);
  }

  /** The scans that show now or after a restart, the last measured in each scope, and their baselines. */
  private neededIds(volumeId: string, savedId: string | undefined): Set<string> {
    const { items, stored } = this.snapshots;
    const measured = stored.filter(scan => scan.volumeId === volumeId && scan.folderSizes);
    const latest = measured
      .filter(scan => measured.find(other => isComparable(other, scan)) === scan)
      .slice(0, KEPT_SCOPES);
    const shown = this.snapshotsOf(volumeId).filter(
      scan => this.isShown(scan) || scan.id === savedId
    );
    return new Set(
      [...latest, ...shown]
        .flatMap(scan => [scan, baselineOf(items, scan), baselineOf(stored, scan)])
        .flatMap(scan => scan?.id ?? [])
    );
  }

  private async detachFolderSizes(snapshots: ScanSnapshot[]): Promise<void> {
    for (const snapshot of snapshots) {
      if (snapshot.folderSizes) await this.snapshots.put({ ...snapshot, folderSizes: null });
    }
  }

  private async removeDetachedBundles(): Promise<void> {
    const { items, stored } = this.snapshots;
    const inUse = new Set(bundlesOf([...items, ...stored]).map(({ name }) => name));
    for (const name of [...this.bundleNames].filter(known => !inUse.has(known))) {
      this.bundleNames.delete(name);
      await removeBundle(this.device, { name });
    }
  }
}
