import type { Device } from '@/services/device/gateway';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { digestIfUnchanged, identityOf } from '@/services/guard/recheck';
import { sumOf } from '@/services/sums';
import { inParallel } from '@/services/tasks/inParallel';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import type { TaskContext } from '@/services/tasks/task';

import type { HashedFile, Match } from './describeCopies';
import { deservesPartialHash, partialHashOf, readEnds } from './partialHash';
import { groupBySize, type SizeGroup } from './sizeGroups';

export interface DuplicateProgress {
  phase: 'scan' | 'size' | 'partial' | 'full';
  done: number;
  total: number;
}

const FILES_AT_ONCE = 4;
// Small files share a call to the engine, which would otherwise cost more than hashing them.
const FILES_PER_CALL = 64;
const BYTES_PER_CALL = 4_000_000;
const FILES_PER_STEP = 2000;

/** One search of an index for files with identical bytes. */
export class DuplicateSearch {
  /** Candidates that could not be read, or had changed since the scan. */
  skippedCount = 0;

  constructor(
    private readonly device: Device,
    private readonly index: FileIndex,
    private readonly context: TaskContext<DuplicateProgress>
  ) {}

  async find(usePartialHash: boolean): Promise<Match[]> {
    this.beginPhase('size', 0);
    const bySize = await this.context.runSteps(groupBySize(this.index));
    return this.hashFully(usePartialHash ? await this.narrow(bySize) : bySize);
  }

  /** Returns a function that counts files as done. */
  private beginPhase(phase: DuplicateProgress['phase'], total: number): (count: number) => void {
    let done = 0;
    this.context.report(() => ({ phase, done, total }), true);
    return count => {
      done += count;
      this.context.report(() => ({ phase, done, total }));
    };
  }

  /** Splits the groups of large files by their first and last bytes. */
  private async narrow(bySize: SizeGroup[]): Promise<SizeGroup[]> {
    const { context, device, index } = this;
    const fileIds = bySize.filter(g => deservesPartialHash(g.sizeBytes)).flatMap(g => g.fileIds);
    const byEnds = new Map<string, SizeGroup>();
    const countDone = this.beginPhase('partial', fileIds.length);

    await inParallel(fileIds, FILES_AT_ONCE, async fileId => {
      context.throwIfStopped();
      const file = index.entryOf(fileId);
      const ends = await readEnds(device, file).catch(() => null);
      if (ends) {
        const hash = await context.runSteps(partialHashOf(ends, file.sizeBytes));
        const group = byEnds.get(hash) ?? { sizeBytes: file.sizeBytes, fileIds: [] };
        group.fileIds.push(fileId);
        byEnds.set(hash, group);
      } else this.skippedCount++;
      countDone(1);
    });
    return [...byEnds.values()]
      .filter(group => group.fileIds.length > 1)
      .concat(bySize.filter(group => !deservesPartialHash(group.sizeBytes)));
  }

  private async hashFully(candidates: SizeGroup[]): Promise<Match[]> {
    const { context, device, index } = this;
    const countDone = this.beginPhase(
      'full',
      sumOf(candidates, group => group.fileIds.length)
    );
    const filesByHash = new Map<string, HashedFile[]>();
    const matches: Match[] = [];
    const id = device.newId();
    context.onStop(() => device.engine.cancel(id));

    await inParallel(
      await context.runSteps(this.splitIntoCalls(candidates)),
      FILES_AT_ONCE,
      async fileIds => {
        context.throwIfStopped();
        const files = fileIds.map(fileId => index.entryOf(fileId));
        const outcomes = await device.engine.hashFiles(
          id,
          files.map(({ path }) => path)
        );
        files.forEach((file, i) => {
          const digest = digestIfUnchanged(file, outcomes[i]);
          if (!digest) return this.skippedCount++;
          const alike = filesByHash.get(digest.sha256) ?? [];
          const count = alike.push({ fileId: fileIds[i], identity: identityOf(digest) });
          if (count === 1) filesByHash.set(digest.sha256, alike);
          if (count === 2) matches.push([digest.sha256, alike]);
        });
        countDone(files.length);
      }
    );
    context.throwIfStopped();
    return matches;
  }

  private *splitIntoCalls(candidates: SizeGroup[]): Steps<number[][]> {
    const calls: number[][] = [];
    let bytes = Infinity;
    for (const { sizeBytes, fileIds } of candidates) {
      yield* eachInSteps(fileIds, FILES_PER_STEP, fileId => {
        if (bytes >= BYTES_PER_CALL || calls[calls.length - 1].length >= FILES_PER_CALL) {
          calls.push([]);
          bytes = 0;
        }
        calls[calls.length - 1].push(fileId);
        bytes += sizeBytes;
      });
    }
    return calls;
  }
}
