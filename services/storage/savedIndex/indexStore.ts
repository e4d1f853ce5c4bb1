import type { Device } from '@/services/platform/device/gateway';
import {
  fileNamesOf,
  readBundle,
  removeBundle,
  removeOtherBundles,
  writeBundle,
  type BundleContent,
} from '@/services/platform/records/bundles';
import type { RecordStore } from '@/services/platform/records/recordStore';
import {
  savedIndexSchema,
  type Bundle,
  type SavedIndexRecord,
} from '@/services/platform/records/schemas';
import { runToEnd } from '@/services/platform/steps/steps';
import { sumOf } from '@/services/platform/sums';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { FilePage } from '@/services/storage/fileIndex/filePage';

import { applySeal, encodeSeal } from './seal';
import { decodeSegment, encodeSegment, splitIntoSegments } from './segments';

interface Segment {
  pages: FilePage[];
  bundle?: Bundle;
}

const PREFIX = 'index:';

/** The start of the names of one volume's files. */
const prefixOf = (volumeId: string): string => `index-${volumeId.replace(/\W/g, '_')}-`;

function bundlesOf(record: SavedIndexRecord | undefined): Bundle[] {
  return record ? [record.seal, ...(record.segments ?? [])] : [];
}

/**
 * Each volume's index in the app's private files. An index counts only while its record and all
 * its files are there. A volume's calls must not overlap.
 */
export class IndexStore {
  private readonly saved = new Map<string, SavedIndexRecord>();
  /** By volume, the index whose segments are in files, so that only changed ones are written. */
  private readonly written = new Map<string, { index: FileIndex; segments: Segment[] }>();
  /** By volume, the scan of format 1 that counts as saved while it has no record of today's kind. */
  private readonly adoptedIds = new Map<string, string>();
  /** By volume, the key of format 1 that would bring that scan back at the next launch. */
  private readonly adoptedKeys = new Map<string, string>();
  private hasReadAll = false;
  /** The volumes whose record has been read, written or withdrawn. */
  private readonly known = new Set<string>();

  constructor(
    private readonly device: Device,
    private readonly records: RecordStore
  ) {}

  get all(): SavedIndexRecord[] {
    return [...this.saved.values()];
  }

  recordOf(volumeId: string): SavedIndexRecord | undefined {
    return this.saved.get(volumeId);
  }

  /** The scan that the next launch will show. */
  snapshotIdOf(volumeId: string): string | undefined {
    return this.saved.get(volumeId)?.snapshotId ?? this.adoptedIds.get(volumeId);
  }

  /** Whether the store may hold a record for this volume that has not been read. */
  mayHaveUnread(volumeId: string): boolean {
    return !this.hasReadAll && !this.known.has(volumeId);
  }

  /** Reads the records, and deletes whatever a save or a withdrawal left half done. */
  async open(): Promise<void> {
    const { records, isComplete } = await this.records.readAll(PREFIX, savedIndexSchema);
    for (const record of records) this.remember(record);
    this.hasReadAll = isComplete;
    if (!isComplete) return;
    const present = await removeOtherBundles(this.device, 'index-', records.flatMap(bundlesOf));
    if (!present) return;
    for (const record of records) {
      const isWhole = bundlesOf(record)
        .flatMap(fileNamesOf)
        .every(name => present.has(name));
      if (!isWhole) await this.drop(record.volumeId);
    }
  }

  /** Takes over a scan that format 1 marked with `key`. It counts even if nothing can be written. */
  async adopt(volumeId: string, snapshotId: string, key: string): Promise<void> {
    this.adoptedKeys.set(volumeId, key);
    if (this.saved.has(volumeId)) return this.releaseAdopted(volumeId);
    if (this.mayHaveUnread(volumeId)) return;
    this.adoptedIds.set(volumeId, snapshotId);
    await this.save(volumeId, snapshotId, null);
  }

  /** Fills an empty index. Throws if a file is damaged or cannot be read. */
  async load(
    { volumeId, segments: bundles, seal }: SavedIndexRecord,
    index: FileIndex
  ): Promise<void> {
    const { device } = this;
    const read = (bundle: Bundle): Promise<BundleContent> => readBundle(device, bundle);
    const queue = [...(bundles ?? []), seal];
    const segments: Segment[] = [];
    let content = await read(queue[0]);
    for (let position = 1; position < queue.length; position++) {
      const firstPage = index.pages.length;
      // The next segment travels while this one is indexed.
      [content] = await Promise.all([
        read(queue[position]),
        runToEnd(
          decodeSegment(content, batch => index.add(batch)),
          device
        ),
      ]);
      segments.push({ pages: index.pages.slice(firstPage), bundle: queue[position - 1] });
    }
    await runToEnd(index.folders.rollUp(), device);
    await runToEnd(applySeal(index, content), device);
    for (const page of index.pages) page.isUnsaved = false;
    this.written.set(volumeId, { index, segments });
  }

  /** Writes the segments that changed. If that fails, what was saved before stays as it is. */
  async save(volumeId: string, snapshotId: string, index: FileIndex | null): Promise<boolean> {
    const isSaved = await this.write(volumeId, index).then(
      files => this.commit({ volumeId, snapshotId, lastSeenAt: Date.now(), ...files }),
      () => false
    );
    if (isSaved) await this.releaseAdopted(volumeId);
    else this.written.delete(volumeId);
    await this.removeStrayFiles(volumeId);
    return isSaved;
  }

  async markSeen(volumeId: string): Promise<void> {
    const record = this.saved.get(volumeId);
    if (record) await this.commit({ ...record, lastSeenAt: Date.now() });
  }

  /**
   * Until the next save, a launch finds no index. This only deletes, so it works on a full disk,
   * and either deletion is enough. The segments of a loaded index stay for that save to use.
   */
  async withdraw(volumeId: string): Promise<void> {
    await this.releaseAdopted(volumeId);
    const record = this.saved.get(volumeId);
    if (!record && !this.mayHaveUnread(volumeId)) return;
    this.saved.delete(volumeId);
    this.known.add(volumeId);
    await Promise.all([
      this.records.remove([PREFIX + volumeId]),
      record && removeBundle(this.device, record.seal),
    ]);
    if (!this.written.has(volumeId)) await this.removeStrayFiles(volumeId);
  }

  async drop(volumeId: string): Promise<void> {
    await this.withdraw(volumeId);
    await this.removeStrayFiles(volumeId);
  }

  /** Deletes the volume's files that no record names, such as the segments of a withdrawn index. */
  async removeStrayFiles(volumeId: string): Promise<void> {
    const record = this.saved.get(volumeId);
    if (!record) this.written.delete(volumeId);
    if (this.mayHaveUnread(volumeId)) return;
    await removeOtherBundles(this.device, prefixOf(volumeId), bundlesOf(record));
  }

  private async releaseAdopted(volumeId: string): Promise<void> {
    this.adoptedIds.delete(volumeId);
    const key = this.adoptedKeys.get(volumeId);
    if (key && (await this.records.remove([key]))) this.adoptedKeys.delete(volumeId);
  }

  private remember(record: SavedIndexRecord): void {
    this.saved.set(record.volumeId, record);
    this.known.add(record.volumeId);
  }

  private async write(
    volumeId: string,
    index: FileIndex | null
  ): Promise<Pick<SavedIndexRecord, 'segments' | 'seal'>> {
    const { device } = this;
    const segments = index && (await this.writeSegments(volumeId, index));
    const seal = await runToEnd(encodeSeal(index), device);
    return {
      segments,
      seal: await writeBundle(device, prefixOf(volumeId), seal),
    };
  }

  private async writeSegments(volumeId: string, index: FileIndex): Promise<Bundle[]> {
    const known = this.written.get(volumeId);
    const earlier = known?.index === index ? known.segments : [];
    // Added pages fill up the last segment, so that each small change does not make a file.
    const closed = earlier.slice(0, -1);
    const rest = splitIntoSegments(index.pages.slice(sumOf(closed, ({ pages }) => pages.length)));
    const segments = closed.concat(
      rest.map((pages, position) => ({ pages, bundle: earlier[closed.length + position]?.bundle }))
    );
    this.written.set(volumeId, { index, segments });
    const bundles: Bundle[] = [];
    for (const segment of segments) {
      if (!segment.bundle || segment.pages.some(page => page.isUnsaved)) {
        const content = await runToEnd(encodeSegment(segment.pages), this.device);
        segment.bundle = await writeBundle(this.device, prefixOf(volumeId), content);
        for (const page of segment.pages) page.isUnsaved = false;
      }
      bundles.push(segment.bundle);
    }
    return bundles;
  }

  private async commit(record: SavedIndexRecord): Promise<boolean> {
    const isSaved = await this.records.write(PREFIX + record.volumeId, record);
    if (isSaved) this.remember(record);
    return isSaved;
  }
}
