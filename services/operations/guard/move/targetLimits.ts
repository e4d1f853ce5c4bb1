import type { Execution } from '@/services/operations/guard/executor';
import { targetVolumeOf } from '@/services/operations/plan/move';
import { FAT32_FILE_LIMIT, isCardName } from '@/services/platform/device/fat32';
import { relativeTo } from '@/services/platform/device/paths';
import { reasonCodeOf, Refusal } from '@/services/platform/errors/reasons';
import type { Volume } from '@/types/storage';

/** What a move's target has shown that it cannot take. Finding out again could take minutes a file. */
export class TargetLimits {
  private readonly target: Volume;
  private hasBeenFull = false;
  private losesTimes = false;

  constructor(private readonly execution: Execution) {
    this.target = targetVolumeOf(execution.plan);
  }

  /** Runs `write` for a file of this size, unless it is bound to fail. */
  async attempt<Result>(
    path: string,
    sizeBytes: number,
    write: () => Promise<Result>
  ): Promise<Result> {
    const { refusedSizes, services } = this.execution;
    if (sizeBytes >= (refusedSizes.get(this.target.id) ?? Infinity)) throw new Refusal('TOO_LARGE');
    if (this.hasBeenFull && sizeBytes > (await services.device.capacityOf(this.target)).freeBytes)
      throw new Refusal('TARGET_FULL');
    if (this.losesTimes) throw new Refusal('TIME_NOT_KEPT');
    return this.explain(path, sizeBytes, write);
  }

  /** Runs `write`, learns from its failure, and gives that its true reason. */
  async explain<Result>(
    path: string,
    sizeBytes: number,
    write: () => Promise<Result>
  ): Promise<Result> {
    const { refusedSizes } = this.execution;
    const { id, root } = this.target;
    try {
      return await write();
    } catch (error) {
      const code = reasonCodeOf(error);
      this.losesTimes ||= code === 'TIME_NOT_KEPT';
      if (code === 'TOO_LARGE')
        refusedSizes.set(id, Math.min(sizeBytes, refusedSizes.get(id) ?? FAT32_FILE_LIMIT));
      if (code === 'NO_SPACE') {
        this.hasBeenFull = true;
        throw new Refusal('TARGET_FULL');
      }
      // Android refuses such a name as it refuses anything else.
      if ((code === 'DENIED' || code === 'IO') && !isCardName(relativeTo(root, path) ?? ''))
        throw new Refusal('NAME_NOT_ALLOWED');
      throw error;
    }
  }
}
