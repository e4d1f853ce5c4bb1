import type { OperationServices } from '@/services/operations/operations';
import type { ReasonCode } from '@/services/platform/errors/reasons';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { mapInSteps, type Steps } from '@/services/platform/steps/steps';
import type { TaskContext } from '@/services/platform/task';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';
import type { Scanner } from '@/services/storage/scan/scanner';
import { Finder } from '@/services/tools/finder';
import type { FileEntry } from '@/types/storage';

import { describeCopies } from './describeCopies';
import { DuplicateSearch, type DuplicateProgress } from './duplicateSearch';
import { GroupMarker } from './groupMarker';
import { isProtected, withMark, type DuplicateGroup, type KeepRule } from './groups';
import { staleTestFor } from './staleCopies';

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
export class DuplicateFinder extends Finder<
  DuplicateProgress,
  DuplicateResult,
  { keepRule: KeepRule }
> {
  private readonly marker = new GroupMarker(path => this.isProtected(path));

  constructor(
    protected override readonly services: OperationServices,
    private readonly scanner: Scanner,
    private readonly onKept: (copy: FileEntry) => void
  ) {
    super(
      services,
      `duplicates:${scanner.volume.id}`,
      { phase: 'scan', done: 0, total: 0 },
      { keepRule: 'newest' }
    );
  }

  // Each choice resolves to why it cannot be made, or to null when it has been.

  async setKeepRule(keepRule: KeepRule): Promise<ReasonCode | null> {
    if (this.isCleaning()) return 'BUSY';
    this.state.setState({ keepRule });
    return null;
  }

  /** It takes the wanted mark, so that a second tap before the row is drawn again changes nothing. */
  async setMark(groupId: string, path: string, keeps: boolean): Promise<ReasonCode | null> {
    if (this.isCleaning()) {
      if (keeps) this.keepAfterCleanup(groupId, path);
      return 'BUSY';
    }
    const { marker, onKept } = this;
    const { keepRule } = this.state.getState();
    let refusal: ReasonCode | null = 'LAST_COPY';
    await this.changeGroups(function* (groups) {
      const group = groups.find(({ id }) => id === groupId);
      const copy = group?.copies.find(other => other.path === path);
      if (copy && keeps) onKept(copy);
      if (copy && isProtected(copy)) {
        refusal = 'PROTECTED_COPY';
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
  async setLeftOut(isLeftOut: boolean, groupId?: string): Promise<ReasonCode | null> {
    if (this.isCleaning()) return 'BUSY';
    await this.changeGroups(groups =>
      mapInSteps(groups, GROUPS_PER_STEP, group =>
        group.id === (groupId ?? group.id) ? this.marker.remember({ ...group, isLeftOut }) : group
      )
    );
    return null;
  }

  protected *afterChanges(
    result: DuplicateResult,
    changes: StorageChanges
  ): Steps<DuplicateResult> {
    const isStale = yield* staleTestFor(changes);
    const groups = yield* eachGroup(result.groups, group => this.marker.without(group, isStale));
    return { ...result, groups };
  }

  protected async search(context: TaskContext<DuplicateProgress>): Promise<DuplicateResult> {
    const { device, access, preferences, volumes } = this.services;
    this.marker.beginSearch();
    const { index, snapshot } = await this.scanner.freshIndex('duplicates', context);
    const search = new DuplicateSearch(device, index, context);
    const matches = await search.find(preferences.state.getState().hashMode === 'partial');
    // Without access, or without the card, every file would merely count as skipped.
    await access.require();
    await volumes.require(this.scanner.volume);
    const found = await context.runSteps(describeCopies(index, matches));
    const groups = await context.runSteps(
      this.marker.markAll(found, this.state.getState().keepRule)
    );
    return { groups, skippedCount: search.skippedCount, scan: snapshot };
  }

  protected *afterProtection(result: DuplicateResult): Steps<DuplicateResult> {
    const groups = yield* eachGroup(result.groups, group => this.marker.markAgain(group));
    return { ...result, groups };
  }

  /** Also while this volume's card is out. */
  private isProtected(path: string): boolean {
    return this.services.protectedFolders.covers(path, [this.scanner.volume]);
  }

  /** A running cleanup would remove a copy whatever its mark says by then. */
  private isCleaning(): boolean {
    return this.services.lock.state.getState().plan?.files[0]?.twinOf !== undefined;
  }

  /** It is too late for the running cleanup, but a copy that outlasts it must not go in the next. */
  private keepAfterCleanup(groupId: string, path: string): void {
    const unsubscribe = this.services.lock.state.subscribe(() => {
      unsubscribe();
      void this.setMark(groupId, path, true);
    });
  }

  private changeGroups(
    steps: (groups: DuplicateGroup[]) => Steps<DuplicateGroup[]>
  ): Promise<void> {
    return this.change(function* (result) {
      return { ...result, groups: yield* steps(result.groups) };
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
