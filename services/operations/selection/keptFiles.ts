import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { PlatformServices } from '@/services/platform/platform';
import {
  readBundle,
  removeOtherBundles,
  UnreadableBundleError,
  writeBundle,
} from '@/services/platform/records/bundles';
import { bundleSchema } from '@/services/platform/records/schemas';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { eachInSteps, runToEnd, type Steps } from '@/services/platform/steps/steps';
import { narrow, type Matches } from '@/services/storage/query/matches';
import type { FileEntry } from '@/types/storage';

const KEY = 'kept';
const PREFIX = 'kept-';
const MOST_KEPT = 50_000;
const FILES_PER_STEP = 2000;

/** It outlasts a rename or a move, and names no file. A chance twin is merely kept too. */
const fingerprintOf = (sizeBytes: number, modifiedAt: number): number =>
  sizeBytes * 65_537 + modifiedAt;

/**
 * The files that the user has chosen to keep. Losing a tick is safe and losing one of these is not,
 * so they depend on no scan, never expire, and outlast a failed save.
 */
export class KeptFiles {
  readonly state = createStore(() => ({}));
  /** The latest last. */
  private fingerprints = new Set<number>();
  private readonly queue = new SerialQueue();
  private readonly saves = new SerialQueue();
  private isRead = false;
  private isSaved = true;
  private isSaveDue = false;

  constructor(private readonly services: PlatformServices) {}

  async load(): Promise<void> {
    const { device, records, notices } = this.services;
    const reading = await records.readAll(KEY, z.object({ bundle: bundleSchema }));
    const [record] = reading.records;
    try {
      const saved = record && (await readBundle(device, record.bundle));
      if (saved) this.fingerprints = new Set([...saved.numbers, ...this.fingerprints]);
      this.isRead = reading.isComplete;
    } catch (error) {
      this.isRead = !(error instanceof UnreadableBundleError);
      notices.post('couldNotRead');
    }
  }

  /** False while the stored ones cannot be read. It then says so, and tries again. */
  checkKnown(): boolean {
    if (this.isRead) return true;
    this.services.notices.post('couldNotRead');
    this.catchUp();
    return false;
  }

  /** Resolves once every change so far counts. */
  idle(): Promise<void> {
    return this.queue.drained();
  }

  /** Resolves once every change so far has been saved too. */
  async settled(): Promise<void> {
    await this.idle();
    await this.saves.drained();
  }

  /** There is no way back, which would also release a copy with the same size and time. A tick by hand still takes the file. */
  add(files: FileEntry[]): void {
    void this.queue.add(async () => {
      const countBefore = this.fingerprints.size;
      await runToEnd(
        eachInSteps(files, FILES_PER_STEP, ({ sizeBytes, modifiedAt }) =>
          this.fingerprints.add(fingerprintOf(sizeBytes, modifiedAt))
        ),
        this.services.device
      );
      if (this.fingerprints.size === countBefore) return;
      this.state.setState({}, true);
      this.isSaved = false;
      this.catchUp();
    });
  }

  /** Reads and saves whatever is still to be, such as what a full phone had no room for. */
  catchUp(): void {
    if (!this.isSaveDue) void this.saves.add(() => this.save());
    this.isSaveDue = true;
  }

  among(matches: Matches): Steps<Matches> {
    const { fingerprints } = this;
    return narrow(
      matches,
      ({ sizes, modifiedTimes }) =>
        fingerprints.size > 0 &&
        (slot => fingerprints.has(fingerprintOf(sizes[slot], modifiedTimes[slot])))
    );
  }

  private async save(): Promise<void> {
    const { device, records, notices } = this.services;
    this.isSaveDue = false;
    if (!this.isRead) await this.load();
    if (!this.isRead || this.isSaved) return;
    this.isSaved = true;
    const numbers = new Float64Array([...this.fingerprints].slice(-MOST_KEPT));
    const bundle = await writeBundle(device, PREFIX, { text: '', numbers }).catch(() => null);
    if (!bundle) notices.post('couldNotSave');
    // A write that reports failure may still have been stored, so no bundle goes before one succeeds.
    if (bundle && (await records.write(KEY, { bundle })))
      await removeOtherBundles(device, PREFIX, [bundle]);
    else this.isSaved = false;
  }
}
