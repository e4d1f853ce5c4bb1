import type { Execution } from '@/services/operations/guard/executor';
import { Refusal } from '@/services/platform/errors/reasons';
import type { FileEntry } from '@/types/storage';

const MIB = 1_048_576;
/** A card can slow to 10 MB/s from one piece to the next. */
const LARGEST_PIECE = 8 * MIB;
/** A sync cannot be interrupted, so Stop waits about this long. */
const PIECE_MS = 300;

/** Copies and compares files in pieces that grow and shrink with the target's speed. */
export class PieceCopier {
  private pieceBytes = MIB;

  constructor(private readonly execution: Execution) {}

  /** When it resolves, each byte has been synced, read back and found equal. */
  async copyAndProve(file: FileEntry, to: string): Promise<void> {
    const { id, services } = this.execution;
    let proving = Promise.resolve();
    let position = 0;
    try {
      do {
        const length = Math.min(this.pieceBytes, file.sizeBytes - position);
        // One piece is written while the one before it is proved.
        await Promise.all([
          services.device.engine.copyRange(id, file.path, to, position, length),
          settled(proving),
        ]);
        await proving;
        proving = this.prove(file, to, position, length);
        position += length;
      } while (position < file.sizeBytes);
      await proving;
    } finally {
      await settled(proving);
    }
  }

  async isSame(file: FileEntry, other: string): Promise<boolean> {
    const { id, services, onBytes } = this.execution;
    for (let position = 0; position < file.sizeBytes;) {
      const length = Math.min(this.pieceBytes, file.sizeBytes - position);
      const start = Date.now();
      if (!(await services.device.engine.compareRange(id, file.path, other, position, length)))
        return false;
      this.pace(length, start);
      onBytes(file, (position += length));
    }
    return true;
  }

  private async prove(
    file: FileEntry,
    copy: string,
    position: number,
    length: number
  ): Promise<void> {
    const { id, services, onBytes } = this.execution;
    const { engine } = services.device;
    const start = Date.now();
    await engine.syncPath(copy);
    if (!(await engine.compareRange(id, file.path, copy, position, length)))
      throw new Refusal('COPY_DIFFERS');
    this.pace(length, start);
    onBytes(file, position + length);
  }

  private pace(length: number, start: number): void {
    const elapsed = Date.now() - start;
    if (elapsed > PIECE_MS) this.pieceBytes = Math.max(MIB, this.pieceBytes / 2);
    else if (elapsed < PIECE_MS / 2 && length === this.pieceBytes)
      this.pieceBytes = Math.min(LARGEST_PIECE, 2 * length);
  }
}

function settled(work: Promise<void>): Promise<void> {
  return work.catch(() => {});
}
