import { createStore } from 'zustand/vanilla';

import type { Core } from '@/services/core';
import { BUSY } from '@/services/runs/destructiveLock';
import { Run } from '@/services/runs/run';
import type { Scanner } from '@/services/scan/scanner';

import { DuplicateSearch, type DuplicateProgress } from './duplicateSearch';
import { byReclaimable, withKeepToggled, withoutPaths, type DuplicateGroup } from './groups';

export interface DuplicateResult {
  groups: DuplicateGroup[];
  skippedCount: number;
}

/** Finds one volume's duplicates, and holds the user's choice of which copies to keep. */
export class DuplicateFinder {
  readonly run: Run<DuplicateProgress, DuplicateResult>;
  readonly state = createStore<{ result: DuplicateResult | null }>(() => ({ result: null }));
  /** Files that went while a search ran, and may be in its result. */
  private removedMeanwhile: Set<string>[] = [];

  constructor(
    private readonly core: Core,
    private readonly scanner: Scanner
  ) {
    this.run = new Run(`duplicates:${scanner.volume.id}`, core.device, core.access);
  }

  /** Looks at storage afresh. */
  find(): Promise<DuplicateResult> {
    const { device, access, preferences, volumes } = this.core;
    return this.run.start({ phase: 'scan', done: 0, total: 0 }, async job => {
      this.state.setState({ result: null });
      this.removedMeanwhile = [];
      let isScanning = true;
      job.onStop(() => isScanning && this.scanner.run.cancel());
      job.throwIfStopped();
      const index = await this.scanner.requireIndex(true);
      isScanning = false;

      const search = new DuplicateSearch(device, index, job);
      const groups = await search.find(preferences.state.getState().hashMode === 'partial');
      // Without access, or without the card, every file would merely count as skipped.
      await access.require();
      await volumes.require(this.scanner.volume);
      const result = { groups: byReclaimable(groups), skippedCount: search.skippedCount };
      this.state.setState({ result });
      this.removedMeanwhile.splice(0).forEach(paths => this.forget(paths));
      return result;
    });
  }

  /** Returns why the mark cannot change, or null when it has changed. */
  toggleKeep(groupId: string, path: string): string | null {
    // A running cleanup would remove the copy whatever its mark says.
    if (this.core.lock.state.getState().isHeld) return BUSY;
    const group = this.state.getState().result?.groups.find(({ id }) => id === groupId);
    const toggled = group && withKeepToggled(group, path);
    if (!toggled) return 'At least one copy must stay. Mark another one Keep first.';
    this.changeGroups(other => (other === group ? toggled : other));
    return null;
  }

  forget(paths: Set<string>): void {
    if (this.state.getState().result) this.changeGroups(group => withoutPaths(group, paths));
    else if (this.run.state.getState().progress) this.removedMeanwhile.push(paths);
  }

  private changeGroups(change: (group: DuplicateGroup) => DuplicateGroup | null): void {
    this.state.setState(({ result }) => ({
      result: result && {
        ...result,
        groups: byReclaimable(result.groups.flatMap(g => change(g) ?? [])),
      },
    }));
  }
}
