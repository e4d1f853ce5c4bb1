import { createStore } from 'zustand/vanilla';

import { stalePathsOf, type StorageChanges } from '@/services/changes/changeFeed';
import type { Core } from '@/services/core';
import { comparePaths } from '@/services/device/paths';
import type { ScanSnapshot } from '@/services/records/schemas';
import type { Scanner } from '@/services/scan/scanner';
import { BUSY } from '@/services/tasks/destructiveLock';
import { eachInSteps, type Steps } from '@/services/tasks/steps';
import { Task, type TaskContext } from '@/services/tasks/task';

import { describeCopies } from './describeCopies';
import { DuplicateSearch, type DuplicateProgress } from './duplicateSearch';
import {
  markGroup,
  reclaimableBytesOf,
  withChoicesOf,
  withKeepToggled,
  type DuplicateGroup,
  type FoundGroup,
  type KeepRule,
} from './groups';
import { OriginalPicker } from './originals';

export interface DuplicateResult {
  /** In the order that the search gave them, whatever is marked later. */
  groups: DuplicateGroup[];
  skippedCount: number;
  /** The scan that was searched. A later one may have seen more. */
  scan: ScanSnapshot;
}

export interface DuplicateState {
  result: DuplicateResult | null;
  keepRule: KeepRule;
}

const GROUPS_PER_STEP = 50;

/** Finds one volume's duplicates, and holds the user's choice of which copies to keep. */
export class DuplicateFinder {
  readonly task: Task<DuplicateProgress, DuplicateResult>;
  readonly state = createStore<DuplicateState>(() => ({ result: null, keepRule: 'newest' }));
  /** The shown groups as found, less the copies that have gone since. */
  private found = new Map<string, FoundGroup>();
  private picker = new OriginalPicker();
  /** Each group that the user changed, as they left it. It outlives the search. */
  private readonly chosen = new Map<string, DuplicateGroup>();

  constructor(
    private readonly core: Core,
    private readonly scanner: Scanner
  ) {
    this.task = new Task(`duplicates:${scanner.volume.id}`, core);
    core.changes.subscribe(this);
    core.protectedFolders.state.subscribe((now, before) => {
      if (now.folders !== before.folders) this.changeGroups(({ id }) => this.markAgain(id));
    });
  }

  /** Looks at storage afresh. */
  find(): Promise<DuplicateResult> {
    return this.task.start({ phase: 'scan', done: 0, total: 0 }, context =>
      this.core.changes.during(async missed => {
        this.state.setState({ result: null });
        const { folders } = this.core.protectedFolders.state.getState();
        const result = await this.search(context);
        this.state.setState({ result });
        if (folders !== this.core.protectedFolders.state.getState().folders) {
          this.changeGroups(({ id }) => this.markAgain(id));
        }
        missed.forEach(change => this.apply(change));
        return this.state.getState().result ?? result;
      })
    );
  }

  // Each choice returns why it cannot be made, or null when it has been.

  setKeepRule(keepRule: KeepRule): string | null {
    if (this.isCleaning()) return BUSY;
    this.state.setState({ keepRule });
    return null;
  }

  toggleKeep(groupId: string, path: string): string | null {
    if (this.isCleaning()) return BUSY;
    if (this.isProtected(path)) return 'This copy is in a protected folder, so it stays.';
    const { result, keepRule } = this.state.getState();
    const group = result?.groups.find(({ id }) => id === groupId);
    const toggled = group && withKeepToggled(group, path, keepRule);
    if (!toggled) return 'At least one copy must stay. Mark another one Keep first.';
    this.changeGroups(other => (other === group ? this.remember(toggled) : other));
    return null;
  }

  /** Without an id, for every group. */
  setLeftOut(isLeftOut: boolean, groupId?: string): string | null {
    if (this.isCleaning()) return BUSY;
    this.changeGroups(group =>
      group.id === (groupId ?? group.id) ? this.remember({ ...group, isLeftOut }) : group
    );
    return null;
  }

  apply(changes: StorageChanges): void {
    if (!this.state.getState().result) return;
    const paths = stalePathsOf(changes);
    this.changeGroups(group => {
      if (!group.copies.some(({ path }) => paths.has(path))) return group;
      const copies = this.found.get(group.id)?.copies.filter(({ path }) => !paths.has(path)) ?? [];
      if (copies.length > 1) this.found.set(group.id, { id: group.id, copies });
      else this.found.delete(group.id);
      return this.markAgain(group.id);
    });
  }

  /** Also while this volume's card is out. */
  private readonly isProtected = (path: string): boolean =>
    this.core.protectedFolders.covers(path, [this.scanner.volume]);

  private async search(context: TaskContext<DuplicateProgress>): Promise<DuplicateResult> {
    const { device, access, preferences, volumes } = this.core;
    const { index, snapshot } = await this.scanner.freshIndex('duplicates', context);
    const search = new DuplicateSearch(device, index, context);
    const hashed = await search.find(preferences.state.getState().hashMode === 'partial');
    // Without access, or without the card, every file would merely count as skipped.
    await access.require();
    await volumes.require(this.scanner.volume);
    const found = await context.runSteps(describeCopies(index, hashed, this.isProtected));
    return {
      groups: await context.runSteps(this.markAll(found)),
      skippedCount: search.skippedCount,
      scan: snapshot,
    };
  }

  /** A running cleanup would remove a copy whatever its mark says by then. */
  private isCleaning(): boolean {
    return this.core.lock.state.getState().isHeld;
  }

  private remember(group: DuplicateGroup): DuplicateGroup {
    this.chosen.set(group.id, group);
    return group;
  }

  private mark(found: FoundGroup): DuplicateGroup {
    const group = markGroup(found, this.picker, this.isProtected);
    const earlier = this.chosen.get(found.id);
    return earlier ? withChoicesOf(earlier, group) : group;
  }

  private markAgain(id: string): DuplicateGroup | null {
    const found = this.found.get(id);
    return found ? this.mark(found) : null;
  }

  /** Those that free the most come first, and then those that could. */
  private *markAll(found: FoundGroup[]): Steps<DuplicateGroup[]> {
    this.found = new Map();
    this.picker = new OriginalPicker();
    yield* eachInSteps(found, GROUPS_PER_STEP, group => {
      this.found.set(group.id, group);
      for (const copy of group.copies) this.picker.add(group.id, copy);
    });
    const { keepRule } = this.state.getState();
    const rows: { group: DuplicateGroup; frees: number; couldFree: number }[] = [];
    yield* eachInSteps(found, GROUPS_PER_STEP, unmarked => {
      const group = this.mark(unmarked);
      const couldFree = reclaimableBytesOf(group, 'original');
      rows.push({ group, frees: reclaimableBytesOf(group, keepRule), couldFree });
    });
    return rows
      .sort(
        (a, b) =>
          b.frees - a.frees ||
          b.couldFree - a.couldFree ||
          b.group.sizeBytes - a.group.sizeBytes ||
          comparePaths(a.group.id, b.group.id)
      )
      .map(({ group }) => group);
  }

  private changeGroups(change: (group: DuplicateGroup) => DuplicateGroup | null): void {
    this.state.setState(({ result }) => ({
      result: result && { ...result, groups: result.groups.flatMap(group => change(group) ?? []) },
    }));
  }
}
