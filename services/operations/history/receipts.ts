import type { PlannedFile } from '@/services/operations/plan/plan';
import type { Device } from '@/services/platform/device/gateway';
import { readBundle, removeOtherBundles, writeBundle } from '@/services/platform/records/bundles';
import type { Collection } from '@/services/platform/records/collection';
import type { CleanupJob } from '@/services/platform/records/schemas';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { filterInSteps, runToEnd } from '@/services/platform/steps/steps';
import { DAY_MS } from '@/services/platform/time';
import { TRASH_DAYS } from '@/services/storage/categories/visibility';

import { decodeReceipt, encodeReceipt } from './receiptFormat';

export const FILES_PER_RECEIPT = 20_000;
/** About 10 MB. Moves have as many again, since only their receipts know the way back. */
const FILES_IN_ALL = 100_000;
const KEPT_MS = TRASH_DAYS * DAY_MS;
const PREFIX = 'receipt-';
const FILES_PER_STEP = 1000;

export const receiptLimitOf = ({ action }: Pick<CleanupJob, 'action'>): number =>
  action === 'move' ? FILES_IN_ALL : FILES_PER_RECEIPT;

/** The list of each recent operation's files. No restore depends on it, and no file's safety. */
export class Receipts {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly device: Device,
    private readonly jobs: Collection<CleanupJob>
  ) {}

  settled(): Promise<void> {
    return this.queue.drained();
  }

  keep(
    job: Pick<CleanupJob, 'id' | 'action'>,
    files: PlannedFile[],
    isFinal = true
  ): Promise<void> {
    const limit = receiptLimitOf(job);
    return this.queue.add(async () => {
      await this.write(job.id, files.slice(0, limit), isFinal && files.length <= limit);
      await this.dropUnwanted();
    });
  }

  /** Null when it was not kept, or is no longer. */
  filesOf(id: string): Promise<PlannedFile[] | null> {
    return this.queue.add(() => this.read(id));
  }

  prune(): Promise<void> {
    return this.queue.add(() => this.dropUnwanted());
  }

  /** A receipt that cannot be written again without these files goes whole. */
  forget(isForgotten: (place: { path: string }) => boolean): Promise<void> {
    return this.queue.add(async () => {
      for (const { id, receipt } of this.jobs.items) {
        if (!receipt) continue;
        const files = (await this.read(id)) ?? [];
        const left = await runToEnd(
          filterInSteps(
            files,
            FILES_PER_STEP,
            file => !isForgotten(file) && !(file.origin && isForgotten(file.origin))
          ),
          this.device
        );
        if (left.length < receipt.fileCount) await this.write(id, left, false);
      }
      await this.dropUnwanted();
    });
  }

  private async read(id: string): Promise<PlannedFile[] | null> {
    const receipt = this.jobs.items.find(job => job.id === id)?.receipt;
    const content = receipt && (await readBundle(this.device, receipt.bundle).catch(() => null));
    return content ? runToEnd(decodeReceipt(content), this.device) : null;
  }

  private async write(id: string, files: PlannedFile[], isWhole: boolean): Promise<void> {
    const { device, jobs } = this;
    const bundle =
      files.length > 0 &&
      (await writeBundle(device, PREFIX, await runToEnd(encodeReceipt(files), device)).catch(
        () => null
      ));
    const job = jobs.items.find(other => other.id === id);
    if (job && (bundle || job.receipt))
      await jobs.put({
        ...job,
        receipt: bundle ? { bundle, fileCount: files.length, isWhole } : null,
      });
  }

  private async dropUnwanted(): Promise<void> {
    const room = { moves: FILES_IN_ALL, others: FILES_IN_ALL };
    for (const { id, action, receipt, createdAt } of this.jobs.items) {
      if (!receipt) continue;
      const left = (room[action === 'move' ? 'moves' : 'others'] -= receipt.fileCount);
      if (left < 0 || Date.now() - createdAt > KEPT_MS) await this.write(id, [], false);
    }
    if (!this.jobs.isComplete) return;
    await removeOtherBundles(
      this.device,
      PREFIX,
      this.jobs.items.flatMap(({ receipt }) => receipt?.bundle ?? [])
    );
  }
}
