import { digestIfUnchanged, identityOf } from '@/services/operations/guard/recheck';
import type { Device } from '@/services/platform/device/gateway';
import { inParallel } from '@/services/platform/steps/inParallel';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, filterInSteps, type Steps } from '@/services/platform/steps/steps';
import type { TaskContext } from '@/services/platform/task';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';

import type { HashedFile, Match } from './describeCopies';
import { FIRST_BYTES, PARTIAL_HASH, type Sieve } from './partialHash';
import { filesSharingASize } from './sharedSizes';

export interface DuplicateProgress {
  phase: 'scan' | 'size' | 'partial' | 'full';
  done: number;
  total: number;
}

/** More than a phone has cores, so that none idles between two calls. */
const CALLS_AT_ONCE = 8;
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
    let candidates = await this.context.runSteps(filesSharingASize(this.index));
    for (const sieve of usePartialHash ? [FIRST_BYTES, PARTIAL_HASH] : [])
      candidates = await this.narrow(candidates, sieve);
    return this.hashFully(candidates);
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

  /** Drops each file that is large enough for the sieve, and that it finds to be like no other. */
  private async narrow(candidates: number[], sieve: Sieve): Promise<number[]> {
    const { context, device, index } = this;
    const isLarge = (fileId: number): boolean => index.sizeOf(fileId) >= sieve.leastBytes;
    const large = await context.runSteps(filterInSteps(candidates, FILES_PER_STEP, isLarge));
    const countDone = this.beginPhase('partial', large.length);
    if (large.length === 0) return candidates;
    const firstByKey = new Map<string, number>();
    const alike = new Set<number>();

    await inParallel(large, CALLS_AT_ONCE, async fileId => {
      context.throwIfStopped();
      const file = index.entryOf(fileId);
      const pieces = await sieve.read(device, file).catch(() => null);
      if (pieces) {
        const key = await context.runSteps(sieve.keyOf(pieces, file.sizeBytes));
        const first = firstByKey.get(key);
        if (first === undefined) firstByKey.set(key, fileId);
        else alike.add(first).add(fileId);
      } else this.skippedCount++;
      countDone(1);
    });
    return context.runSteps(
      filterInSteps(candidates, FILES_PER_STEP, id => !isLarge(id) || alike.has(id))
    );
  }

  private async hashFully(candidates: number[]): Promise<Match[]> {
    const { context, device, index } = this;
    const countDone = this.beginPhase('full', candidates.length);
    const filesByHash = new LargeMap<HashedFile[]>();
    const matches: Match[] = [];
    const id = device.newId();
    context.onStop(() => device.engine.cancel(id));

    await inParallel(
      await context.runSteps(this.splitIntoCalls(candidates)),
      CALLS_AT_ONCE,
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

  private *splitIntoCalls(candidates: number[]): Steps<number[][]> {
    const calls: number[][] = [];
    let bytes = Infinity;
    yield* eachInSteps(candidates, FILES_PER_STEP, fileId => {
      if (bytes >= BYTES_PER_CALL || calls[calls.length - 1].length >= FILES_PER_CALL) {
        calls.push([]);
        bytes = 0;
      }
      calls[calls.length - 1].push(fileId);
      bytes += this.index.sizeOf(fileId);
    });
    return calls;
  }
}
