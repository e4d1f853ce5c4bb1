import { SerialQueue } from '@/services/platform/steps/serialQueue';

/** Files from this size go one at a time, so that a Stop or a refusal wastes the work of only one. */
export const LARGE_BYTES = 64_000_000;
export const MOST_SLOTS = 32;

const SMALL_BYTES = 250_000;
/** A small file takes one. */
const SLOTS_PER_FILE = 8;
const SLOW_MS = 400;

/**
 * Decides how many files are written at once. Many small ones share the wait for a sync. Stop waits
 * for all that are under way, so a slow card gets fewer.
 */
export class WriteGate {
  private slots = SLOTS_PER_FILE;
  private usedSlots = 0;
  private readonly waiting: { slots: number; enter(): void }[] = [];
  private readonly largeFiles = new SerialQueue();

  pass<Result>(sizeBytes: number, write: () => Promise<Result>): Promise<Result> {
    const inSlots = (): Promise<Result> =>
      this.occupy(sizeBytes < SMALL_BYTES ? 1 : SLOTS_PER_FILE, write);
    return sizeBytes < LARGE_BYTES ? inSlots() : this.largeFiles.add(inSlots);
  }

  private async occupy<Result>(slots: number, write: () => Promise<Result>): Promise<Result> {
    await new Promise<void>(enter => {
      this.waiting.push({ slots, enter });
      this.admit();
    });
    const start = Date.now();
    try {
      return await write();
    } finally {
      const wanted = Date.now() - start > SLOW_MS ? this.slots / 2 : this.slots + slots;
      this.slots = Math.min(MOST_SLOTS, Math.max(SLOTS_PER_FILE, wanted));
      this.usedSlots -= slots;
      this.admit();
    }
  }

  private admit(): void {
    for (
      let next = this.waiting[0];
      next && this.usedSlots + next.slots <= this.slots;
      next = this.waiting[0]
    ) {
      this.waiting.shift();
      this.usedSlots += next.slots;
      next.enter();
    }
  }
}
