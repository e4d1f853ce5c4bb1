import type { Steps } from '@/services/platform/steps/steps';

// A scan is known here by its snapshot's `order`, which is about the time that it started.

/** Files that something else than this app removed from one folder, between two scans. */
export interface Loss {
  folder: number;
  bytes: number;
  /** As a page's `newAt`. */
  newAt: number;
  /** The scan that missed them. */
  lostAt: number;
}

/** What an index knows of earlier scans, beside each page's `newAt`. */
export class Arrivals {
  /** A file is new if a later scan than this one first saw it. */
  periodStart = Infinity;
  losses: Loss[] = [];
  /** The comparison with the scan before, which runs while the index already shows. */
  pending: Steps | null = null;

  /** Comes before any use of `newAt` or `losses`. All who wait for the comparison drive it on. */
  *settled(): Steps {
    while (this.pending) {
      if (this.pending.next().done) this.pending = null;
      yield;
    }
  }
}
