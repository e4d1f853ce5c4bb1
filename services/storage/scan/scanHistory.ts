import dayjs from 'dayjs';

import type { Notices } from '@/services/platform/notices';
import { Collection } from '@/services/platform/records/collection';
import type { RecordStore } from '@/services/platform/records/recordStore';
import { snapshotSchema, type ScanSnapshot } from '@/services/platform/records/schemas';

import { isUsable, PERIOD_DAYS } from './snapshots';

export const KEPT_SNAPSHOTS = 30;

/** Every volume's snapshots. */
export class ScanHistory {
  readonly snapshots: Collection<ScanSnapshot>;
  /** By volume, the snapshot that its screens show. */
  private readonly shownIds = new Map<string, string>();

  constructor(
    records: RecordStore,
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
  }

  find(id: string | undefined): ScanSnapshot | undefined {
    return this.snapshots.items.find(snapshot => snapshot.id === id);
  }

  markShown({ volumeId, id }: ScanSnapshot): void {
    this.shownIds.set(volumeId, id);
  }

  isInUse({ volumeId, id, order, status }: ScanSnapshot): boolean {
    const current = [
      this.find(this.shownIds.get(volumeId)),
      this.snapshotsOf(volumeId).find(isUsable),
    ];
    return (
      status === 'running' || current.some(scan => scan?.id === id || scan?.periodStart === order)
    );
  }

  /** Drops the volume's oldest snapshots. The last of each recent day stays, since a period may start there. */
  async prune(volumeId: string, savedId: string | undefined): Promise<void> {
    // A scan that could not be stored pushes out none that was.
    const stored = this.snapshots.stored.filter(scan => scan.volumeId === volumeId);
    const daily = stored
      .filter(({ status }) => status === 'done')
      .filter(
        (scan, at, done) => at === 0 || !dayjs(scan.startedAt).isSame(done[at - 1].startedAt, 'day')
      )
      .slice(0, PERIOD_DAYS + 1);
    const spare = stored.filter(
      scan => scan.id !== savedId && !daily.includes(scan) && !this.isInUse(scan)
    );
    await this.snapshots.remove(
      spare.slice(Math.max(0, KEPT_SNAPSHOTS - (stored.length - spare.length)))
    );
  }

  snapshotsOf(volumeId: string): ScanSnapshot[] {
    return this.snapshots.items.filter(snapshot => snapshot.volumeId === volumeId);
  }
}
