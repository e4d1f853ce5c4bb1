import { UnreadableBundleError } from '@/services/platform/records/bundles';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { StorageServices } from '@/services/storage/storage';
import type { Volume } from '@/types/storage';

import { scopeOf } from './snapshots';

export interface Scan {
  /** The index's summary. It shows while the index loads, and for a scan of format 1. */
  snapshot: ScanSnapshot | null;
  index: FileIndex | null;
}

const SEEN_EVERY_MS = 3_600_000;

/** What the next launch will find of one volume's scan. Its calls must not overlap. */
export class SavedScan {
  constructor(
    private readonly services: StorageServices,
    private readonly volume: Volume
  ) {}

  get snapshot(): ScanSnapshot | undefined {
    const { scans, indexStore } = this.services;
    return scans.find(indexStore.snapshotIdOf(this.volume.id));
  }

  /** A scan that cannot be loaded comes back empty. Only a damaged one is dropped. */
  async load(): Promise<Scan> {
    const { indexStore, notices } = this.services;
    const { snapshot = null } = this;
    const record = indexStore.recordOf(this.volume.id);
    if (!snapshot || !record?.segments) return { snapshot, index: null };
    try {
      const index = new FileIndex(this.volume.root, scopeOf(snapshot));
      await indexStore.load(record, index);
      index.isComplete = snapshot.status === 'done';
      return { snapshot, index };
    } catch (error) {
      if (error instanceof UnreadableBundleError) notices.post('couldNotRead');
      else await indexStore.drop(this.volume.id);
      return { snapshot: null, index: null };
    }
  }

  async save({ snapshot, index }: Scan): Promise<void> {
    const { scans, indexStore, notices } = this.services;
    const { id } = this.volume;
    if (
      snapshot &&
      (await scans.snapshots.put(snapshot)) &&
      (await indexStore.save(id, snapshot.id, index))
    )
      return;
    // Segments that a withdrawal left behind may name removed files.
    if (!indexStore.recordOf(id)) await indexStore.removeStrayFiles(id);
    if (snapshot) notices.post('couldNotSave');
  }

  /** Until the next save, a launch finds no index. */
  withdraw(): Promise<void> {
    return this.services.indexStore.withdraw(this.volume.id);
  }

  /** Notes that the volume is here, so that its saved index is not dropped. */
  async markSeen(): Promise<void> {
    const { indexStore } = this.services;
    const lastSeenAt = indexStore.recordOf(this.volume.id)?.lastSeenAt ?? Date.now();
    if (Math.abs(Date.now() - lastSeenAt) >= SEEN_EVERY_MS)
      await indexStore.markSeen(this.volume.id);
  }

  prune(): Promise<void> {
    return this.services.scans.prune(this.volume.id, this.snapshot?.id);
  }
}
