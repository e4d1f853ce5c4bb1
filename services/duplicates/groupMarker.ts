import { comparePaths } from '@/services/device/paths';
import { LargeMap, type PathSet } from '@/services/tasks/largeMap';
import { sortInSteps } from '@/services/tasks/sortInSteps';
import { filterInSteps, type Steps } from '@/services/tasks/steps';

import {
  COPIES_PER_STEP,
  markGroup,
  reclaimableBytesOf,
  type DuplicateGroup,
  type FoundGroup,
  type KeepRule,
} from './groups';
import { OriginalPicker } from './originals';

/** Marks the groups of the latest search, and remembers the user's choices beyond it. */
export class GroupMarker {
  private picker = new OriginalPicker();
  /** The groups as found, less the copies that have gone since. */
  private found = new LargeMap<FoundGroup | null>();
  /** Each group that the user changed, as they left it. */
  private readonly chosen = new LargeMap<DuplicateGroup>();

  constructor(private readonly isProtected: (path: string) => boolean) {}

  /** Those that free the most come first, and then those that could. */
  *markAll(found: FoundGroup[], rule: KeepRule): Steps<DuplicateGroup[]> {
    this.picker = new OriginalPicker();
    this.found = new LargeMap();
    for (const group of found) {
      this.found.set(group.id, group);
      yield* this.picker.add(group.id, group.copies);
    }
    const groups: DuplicateGroup[] = [];
    for (const group of found) groups.push(yield* this.mark(group));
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
    const found = this.found.get(id);
    return found ? yield* this.mark(found) : null;
  }

  /** Null when fewer than two copies are left. */
  *withoutPaths(group: DuplicateGroup, paths: PathSet): Steps<DuplicateGroup | null> {
    const { id } = group;
    const copies = yield* filterInSteps(
      this.found.get(id)?.copies ?? [],
      COPIES_PER_STEP,
      ({ path }) => !paths.has(path)
    );
    if (copies.length === group.copies.length) return group;
    this.found.set(id, copies.length > 1 ? { id, copies } : null);
    return yield* this.markAgain(group);
  }

  remember(group: DuplicateGroup): DuplicateGroup {
    this.chosen.set(group.id, group);
    return group;
  }

  private mark(found: FoundGroup): Steps<DuplicateGroup> {
    return markGroup(found, this.picker, this.isProtected, this.chosen.get(found.id));
  }
}
