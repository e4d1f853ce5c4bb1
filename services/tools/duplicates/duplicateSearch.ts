import { digestIfUnchanged, identityOf } from '@/services/operations/guard/recheck';
import type { Device, HashOutcome } from '@/services/platform/device/gateway';
import { inParallel } from '@/services/platform/steps/inParallel';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { filterInSteps } from '@/services/platform/steps/steps';
import type { TaskContext } from '@/services/platform/task';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { FileEntry } from '@/types/storage';

import type { HashedFile, Match } from './describeCopies';
import { FIRST_BYTES, PARTIAL_HASH, type Sieve } from './partialHash';
import { CALLS_AT_ONCE, setsToCompare, splitIntoCalls } from './readingPlan';
import { filesSharingASize } from './sharedSizes';

export interface DuplicateProgress {
  phase: 'scan' | 'size' | 'partial' | 'full';
  done: number;
  total: number;
}

type CountDone = (fileCount: number) => void;

const FILES_PER_STEP = 2000;

const pathsOf = (files: FileEntry[]): string[] => files.map(({ path }) => path);

/** One search of an index for files with identical bytes. */
export class DuplicateSearch {
  /** Candidates that could not be read, or had changed since the scan. */
  skippedCount = 0;
  private readonly filesByHash = new LargeMap<HashedFile[]>();
  private readonly matches: Match[] = [];
  /** Cancels the engine's reading. */
  private readonly id: string;

  constructor(
    private readonly device: Device,
    private readonly index: FileIndex,
    private readonly context: TaskContext<DuplicateProgress>
  ) {
    this.id = device.newId();
  }

  async find(isQuick: boolean): Promise<Match[]> {
    const { context, device, index } = this;
    context.onStop(() => device.engine.cancel(this.id));
    this.beginPhase('size', 0);
    let candidates = await context.runSteps(filesSharingASize(index));
    for (const sieve of isQuick ? [FIRST_BYTES, PARTIAL_HASH] : [])
      candidates = await this.narrow(candidates, sieve);
    const countDone = this.beginPhase('full', candidates.length);
    if (isQuick) candidates = await this.compare(candidates, countDone);
    await this.hashEach(candidates, countDone);
    context.throwIfStopped();
    return this.matches;
  }

  private beginPhase(phase: DuplicateProgress['phase'], total: number): CountDone {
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
    const mixedSizes = await this.sizesToSieve(large, sieve);

    await inParallel(large, CALLS_AT_ONCE, async fileId => {
      context.throwIfStopped();
      const file = index.entryOf(fileId);
      if (mixedSizes && !mixedSizes.has(file.sizeBytes)) {
        alike.add(fileId);
        return countDone(1);
      }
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

  /** The sizes whose files the sieve may tell apart. Null if only the sieve itself can say. */
  private async sizesToSieve(
    fileIds: number[],
    { readsAlike }: Sieve
  ): Promise<Set<number> | null> {
    if (!readsAlike) return null;
    const firstBySize = new Map<number, FileEntry>();
    const sizes = new Set<number>();
    await inParallel(fileIds, CALLS_AT_ONCE, async fileId => {
      this.context.throwIfStopped();
      const file = this.index.entryOf(fileId);
      const first = firstBySize.get(file.sizeBytes);
      if (!first) firstBySize.set(file.sizeBytes, file);
      else if (!(await readsAlike(this.device, this.id, first, file).catch(() => false)))
        sizes.add(file.sizeBytes);
    });
    return sizes;
  }

  /** Hashes one file of each set and compares the others with it. Returns the files that still need a hash. */
  private async compare(fileIds: number[], countDone: CountDone): Promise<number[]> {
    const { context, device, index } = this;
    const { sets, rest } = await context.runSteps(setsToCompare(fileIds, id => index.sizeOf(id)));
    const calls = splitIntoCalls(sets, set => set.length * index.sizeOf(set[0]));
    await inParallel(await context.runSteps(calls), CALLS_AT_ONCE, async call => {
      context.throwIfStopped();
      const fileSets = call.map(set => set.map(fileId => index.entryOf(fileId)));
      const outcomes = await device.engine.compareFiles(this.id, fileSets.map(pathsOf));
      const files = fileSets.flat();
      call.flat().forEach((fileId, position) => {
        const outcome = outcomes[position];
        if ('isUnmatched' in outcome) return rest.push(fileId);
        this.note(fileId, files[position], outcome);
        countDone(1);
      });
    });
    return rest;
  }

  private async hashEach(fileIds: number[], countDone: CountDone): Promise<void> {
    const { context, device, index } = this;
    const calls = splitIntoCalls(fileIds, id => index.sizeOf(id));
    await inParallel(await context.runSteps(calls), CALLS_AT_ONCE, async call => {
      context.throwIfStopped();
      const files = call.map(fileId => index.entryOf(fileId));
      const outcomes = await device.engine.hashFiles(this.id, pathsOf(files));
      call.forEach((fileId, position) => this.note(fileId, files[position], outcomes[position]));
      countDone(files.length);
    });
  }

  private note(fileId: number, file: FileEntry, outcome: HashOutcome): void {
    const digest = digestIfUnchanged(file, outcome);
    if (!digest) return void this.skippedCount++;
    const alike = this.filesByHash.get(digest.sha256) ?? [];
    const count = alike.push({ fileId, identity: identityOf(digest) });
    if (count === 1) this.filesByHash.set(digest.sha256, alike);
    if (count === 2) this.matches.push([digest.sha256, alike]);
  }
}
