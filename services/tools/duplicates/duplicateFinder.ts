import { createStore } from 'zustand/vanilla';

import type { OperationServices } from '@/services/operations/operations';
import { BUSY } from '@/services/operations/runner/destructiveLock';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { mapInSteps, runToEnd, type Steps } from '@/services/platform/steps/steps';
import { Task, type TaskContext } from '@/services/platform/task';
import { stalePathsOf, type StorageChanges } from '@/services/storage/changes/changeFeed';
import type { Scanner } from '@/services/storage/scan/scanner';

import { describeCopies } from './describeCopies';
import { DuplicateSearch, type DuplicateProgress } from './duplicateSearch';
import { GroupMarker } from './groupMarker';
import { isProtected, withMark, type DuplicateGroup, type KeepRule } from './groups';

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

const GROUPS_PER_STEP = 500;

/** Finds one volume's duplicates, and holds the user's choice of which copies to keep. */
export class DuplicateFinder {
  readonly task: Task<DuplicateProgress, DuplicateResult>;
  readonly state = createStore<DuplicateState>(() => ({ result: null, keepRule: 'newest' }));
  private readonly marker = new GroupMarker(path => this.isProtected(path));
  /** Marking takes many steps, and each change must start from the result of the one before. */
  private readonly queue = new SerialQueue();

  constructor(
    private readonly services: OperationServices,
    private readonly scanner: Scanner
  ) {
    this.task = new Task(`duplicates:${scanner.volume.id}`, services);
    services.changes.subscribe(this);
    services.protectedFolders.state.subscribe((now, before) => {
      if (now.folders !== before.folders)
        void this.change(groups => eachGroup(groups, group => this.marker.markAgain(group)));
    });
  }

  /** Looks at storage afresh. */
  find(): Promise<DuplicateResult> {
    return this.task.start({ phase: 'scan', done: 0, total: 0 }, context =>
      this.services.changes.during(async missed => {
        await this.queue.add(async () => this.state.setState({ result: null }));
        const result = await this.search(context);
        await Promise.all(missed.map(changes => this.apply(changes)));
        return this.state.getState().result ?? result;
      })
    );
  }

  /** Resolves once the groups show every change so far. */
  settled(): Promise<void> {
    return this.queue.drained();
  }

  // Each choice resolves to why it cannot be made, or to null when it has been.

  async setKeepRule(keepRule: KeepRule): Promise<string | null> {
    if (this.isCleaning()) return BUSY;
    this.state.setState({ keepRule });
    return null;
  }

  /** It takes the wanted mark, so that a second tap before the row is drawn again changes nothing. */
  async setMark(groupId: string, path: string, keeps: boolean): Promise<string | null> {
    if (this.isCleaning()) return BUSY;
    const { marker } = this;
    const { keepRule } = this.state.getState();
    let refusal: string | null = 'At least one copy must stay. Mark another one Keep first.';
    await this.change(function* (groups) {
      const group = groups.find(({ id }) => id === groupId);
      if (group?.copies.some(copy => copy.path === path && isProtected(copy))) {
        refusal = 'This copy is in a protected folder, so it stays.';
        return groups;
      }
      const marked = group && (yield* withMark(group, { path, keeps }, keepRule));
      if (!marked) return groups;
      refusal = null;
      return groups.map(other => (other === group ? marker.remember(marked) : other));
    });
    return refusal;
  }

  /** Without an id, for every group. */
  async setLeftOut(isLeftOut: boolean, groupId?: string): Promise<string | null> {
    if (this.isCleaning()) return BUSY;
    await this.change(groups =>
      mapInSteps(groups, GROUPS_PER_STEP, group =>
        group.id === (groupId ?? group.id) ? this.marker.remember({ ...group, isLeftOut }) : group
      )
    );
    return null;
  }

  apply(changes: StorageChanges): Promise<void> {
    const { marker } = this;
    return this.change(function* (groups) {
      const paths = yield* stalePathsOf(changes);
      return yield* eachGroup(groups, group => marker.withoutPaths(group, paths));
    });
  }

  private async search(context: TaskContext<DuplicateProgress>): Promise<DuplicateResult> {
    const { device, access, preferences, volumes } = this.services;
    const { index, snapshot } = await this.scanner.freshIndex('duplicates', context);
    const search = new DuplicateSearch(device, index, context);
    const matches = await search.find(preferences.state.getState().hashMode === 'partial');
    // Without access, or without the card, every file would merely count as skipped.
    await access.require();
    await volumes.require(this.scanner.volume);
    const found = await context.runSteps(describeCopies(index, matches));
    return this.queue.add(async () => {
      const groups = await context.runSteps(
        this.marker.markAll(found, this.state.getState().keepRule)
      );
      const result = { groups, skippedCount: search.skippedCount, scan: snapshot };
      this.state.setState({ result });
      return result;
    });
  }

  /** Also while this volume's card is out. */
  private isProtected(path: string): boolean {
    return this.services.protectedFolders.covers(path, [this.scanner.volume]);
  }

  /** A running cleanup would remove a copy whatever its mark says by then. */
  private isCleaning(): boolean {
    return this.services.lock.state.getState().isHeld;
  }

  private change(steps: (groups: DuplicateGroup[]) => Steps<DuplicateGroup[]>): Promise<void> {
    return this.queue.add(async () => {
      const { result } = this.state.getState();
      if (!result) return;
      const groups = await runToEnd(steps(result.groups), this.services.device);
      this.state.setState({ result: { ...result, groups } });
    });
  }
}

/** A group for which `change` gives null is dropped. */
function* eachGroup(
  groups: DuplicateGroup[],
  change: (group: DuplicateGroup) => Steps<DuplicateGroup | null>
): Steps<DuplicateGroup[]> {
  const changed: DuplicateGroup[] = [];
  for (const group of groups) {
    const after = yield* change(group);
    if (after) changed.push(after);
  }
  return changed;
}
