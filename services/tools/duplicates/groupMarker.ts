import { comparePaths } from '@/services/platform/device/paths';
import { LargeMap, pathSetOf } from '@/services/platform/steps/largeMap';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { filterInSteps, type Steps } from '@/services/platform/steps/steps';

import type { FoundCopy, FoundGroup } from './copyFacts';
import {
  COPIES_PER_STEP,
  markGroup,
  reclaimableBytesOf,
  type DuplicateGroup,
  type KeepRule,
} from './groups';
import { OriginalPicker } from './originals';
import { judge, judgeAgain, type JudgedGroup } from './plainlySpare';

/** Marks the groups of the latest search, and remembers the user's choices beyond it. */
export class GroupMarker {
  private picker = new OriginalPicker();
  /** The groups with their default marks, less the copies that have gone since the search. */
  private judged = new LargeMap<JudgedGroup | null>();
  /** `judged` as it was when the latest search began. */
  private judgedBefore = this.judged;
  /** Each group that the user changed, as they left it. */
  private readonly chosen = new LargeMap<DuplicateGroup>();

  constructor(private readonly isProtected: (path: string) => boolean) {}

  beginSearch(): void {
    this.picker = new OriginalPicker();
    this.judgedBefore = this.judged;
    this.judged = new LargeMap();
  }

  /** Those that free the most come first, and then those that could. */
  *markAll(found: FoundGroup[], rule: KeepRule): Steps<DuplicateGroup[]> {
    for (const group of found) yield* this.picker.add(group.id, group.copies);
    const groups: DuplicateGroup[] = [];
    for (const { id, copies } of found) {
      const judged = { id, copies: yield* judge(copies, this.picker) };
      this.judged.set(id, judged);
      yield* this.forgetEndedRemoves(id);
      groups.push(yield* this.mark(judged));
    }
    this.judgedBefore = new LargeMap();
    return yield* sortInSteps(
      groups,
      (a, b) =>
        reclaimableBytesOf(b, rule) - reclaimableBytesOf(a, rule) ||
        reclaimableBytesOf(b, 'original') - reclaimableBytesOf(a, 'original') ||
        b.sizeBytes - a.sizeBytes ||
        comparePaths(a.id, b.id)
    );
  }

  *markAgain({ id }: DuplicateGroup): Steps<DuplicateGroup | null> {
    const judged = this.judged.get(id);
    return judged ? yield* this.mark(judged) : null;
  }

  /** Null when fewer than two copies are left. */
  *without(
    group: DuplicateGroup,
    isStale: (copy: FoundCopy) => boolean
  ): Steps<DuplicateGroup | null> {
    const { id } = group;
    const copies = yield* filterInSteps(
      this.judged.get(id)?.copies ?? [],
      COPIES_PER_STEP,
      copy => !isStale(copy)
    );
    if (copies.length === group.copies.length) return group;
    this.judged.set(
      id,
      copies.length > 1 ? { id, copies: yield* judgeAgain(copies, this.picker) } : null
    );
    return yield* this.markAgain(group);
  }

  remember(group: DuplicateGroup): DuplicateGroup {
    this.chosen.set(group.id, group);
    return group;
  }

  /** A Remove ends once its file has been off the list: what comes back was brought back on purpose. */
  private *forgetEndedRemoves(id: string): Steps {
    const group = this.chosen.get(id);
    if (!group) return;
    const listed = yield* pathSetOf(this.judgedBefore.get(id)?.copies ?? []);
    const copies = yield* filterInSteps(
      group.copies,
      COPIES_PER_STEP,
      ({ path, chosenKeep }) => chosenKeep || listed.has(path)
    );
    this.remember({ ...group, copies });
  }

  private mark(judged: JudgedGroup): Steps<DuplicateGroup> {
    return markGroup(judged, this.isProtected, this.chosen.get(judged.id));
  }
}
