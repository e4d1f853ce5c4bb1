import type { Device } from '@/services/platform/device/gateway';
import {
  readBundle,
  removeOtherBundles,
  writeBundle,
  type BundleContent,
} from '@/services/platform/records/bundles';
import type { Collection } from '@/services/platform/records/collection';
import type { CleanupJob } from '@/services/platform/records/schemas';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import {
  filterInSteps,
  inRanges,
  mapInSteps,
  runToEnd,
  type Steps,
} from '@/services/platform/steps/steps';
import { TRASH_DAYS } from '@/services/storage/categories/visibility';
import type { FileEntry } from '@/types/storage';

export const FILES_PER_RECEIPT = 20_000;
/** About 10 MB. */
const FILES_IN_ALL = 100_000;
const KEPT_MS = TRASH_DAYS * 86_400_000;
const PREFIX = 'receipt-';
const FILES_PER_STEP = 1000;

/** Each path starts with a slash and holds no two in a row, so one more separates them. */
function* encode(files: FileEntry[]): Steps<BundleContent> {
  const numbers = new Float64Array(2 * files.length);
  let at = 0;
  const paths = yield* mapInSteps(files, FILES_PER_STEP, ({ path, sizeBytes, modifiedAt }) => {
    numbers[at++] = sizeBytes;
    numbers[at++] = modifiedAt;
    return path;
  });
  return { text: paths.join('/'), numbers };
}

function* decode({ text, numbers }: BundleContent): Steps<FileEntry[]> {
  const paths = text.slice(1).split('//');
  const files: FileEntry[] = [];
  yield* inRanges(paths.length, FILES_PER_STEP, (start, end) => {
    for (let i = start; i < end; i++)
      files.push({
        path: `/${paths[i]}`,
        sizeBytes: numbers[2 * i],
        modifiedAt: numbers[2 * i + 1],
      });
  });
  return files;
}

/** The list of each recent operation's files. It is only for reading: no restore depends on it. */
export class Receipts {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly device: Device,
    private readonly jobs: Collection<CleanupJob>
  ) {}

  settled(): Promise<void> {
    return this.queue.drained();
  }

  keep(id: string, files: FileEntry[]): Promise<void> {
    return this.queue.add(async () => {
      await this.write(id, files.slice(0, FILES_PER_RECEIPT), files.length <= FILES_PER_RECEIPT);
      await this.dropUnwanted();
    });
  }

  /** Null when it was not kept, or is no longer. */
  filesOf(id: string): Promise<FileEntry[] | null> {
    return this.queue.add(() => this.read(id));
  }

  prune(): Promise<void> {
    return this.queue.add(() => this.dropUnwanted());
  }

  /** A receipt that cannot be written again without these files goes whole. */
  forget(isForgotten: (file: FileEntry) => boolean): Promise<void> {
    return this.queue.add(async () => {
      for (const { id, receipt } of this.jobs.items) {
        if (!receipt) continue;
        const files = (await this.read(id)) ?? [];
        const left = await runToEnd(
          filterInSteps(files, FILES_PER_STEP, file => !isForgotten(file)),
          this.device
        );
        if (left.length < receipt.fileCount) await this.write(id, left, false);
      }
      await this.dropUnwanted();
    });
  }

  private async read(id: string): Promise<FileEntry[] | null> {
    const receipt = this.jobs.items.find(job => job.id === id)?.receipt;
    const content = receipt && (await readBundle(this.device, receipt.bundle).catch(() => null));
    return content ? runToEnd(decode(content), this.device) : null;
  }

  private async write(id: string, files: FileEntry[], isWhole: boolean): Promise<void> {
    const { device, jobs } = this;
    const bundle =
      files.length > 0 &&
      (await writeBundle(device, PREFIX, await runToEnd(encode(files), device)).catch(() => null));
    const job = jobs.items.find(other => other.id === id);
    if (job && (bundle || job.receipt))
      await jobs.put({
        ...job,
        receipt: bundle ? { bundle, fileCount: files.length, isWhole } : null,
      });
  }

  private async dropUnwanted(): Promise<void> {
    let room = FILES_IN_ALL;
    for (const { id, receipt, createdAt } of this.jobs.items) {
      if (!receipt) continue;
      room -= receipt.fileCount;
      if (room < 0 || Date.now() - createdAt > KEPT_MS) await this.write(id, [], false);
    }
    if (!this.jobs.isComplete) return;
    await removeOtherBundles(
      this.device,
      PREFIX,
      this.jobs.items.flatMap(({ receipt }) => receipt?.bundle ?? [])
    );
  }
}
