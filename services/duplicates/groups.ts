import { planForFiles, type RemovalPlan } from '@/services/cleanup/plan';

import type { Need } from './neededCopies';
import { Standing, type OriginalPicker, type RankedFile } from './originals';

/** The choice above the list: keep the newest copy beside the original, or the original alone. */
export const KEEP_RULES = ['newest', 'original'] as const;
export type KeepRule = (typeof KEEP_RULES)[number];

export type KeepReason = 'protected' | 'original' | 'newest' | Need;

/** A copy as the search found it. */
export interface FoundCopy extends RankedFile {
  need: Need | null;
}

export interface FoundGroup {
  /** The content's SHA-256. */
  id: string;
  /** Newest first. */
  copies: FoundCopy[];
}

export interface Copy extends FoundCopy {
  /** All that speaks for keeping it, under either rule. */
  reasons: KeepReason[];
  /** The user's own mark. Once they change one, every copy in the group has one. */
  chosenKeep?: boolean;
}

export interface DuplicateGroup {
  id: string;
  sizeBytes: number;
  copies: Copy[];
  isLeftOut: boolean;
}

export function reasonsToKeep({ reasons }: Copy, rule: KeepRule): KeepReason[] {
  return rule === 'newest' ? reasons : reasons.filter(reason => reason !== 'newest');
}

export function isProtected({ standing }: Copy): boolean {
  return standing === Standing.protected;
}

export function isKept(copy: Copy, rule: KeepRule): boolean {
  return isProtected(copy) || (copy.chosenKeep ?? reasonsToKeep(copy, rule).length > 0);
}

export function spareCopiesOf({ copies }: DuplicateGroup, rule: KeepRule): Copy[] {
  return copies.filter(copy => !isKept(copy, rule));
}

export function reclaimableBytesOf(group: DuplicateGroup, rule: KeepRule): number {
  return group.sizeBytes * spareCopiesOf(group, rule).length;
}

export function markGroup(
  { id, copies }: FoundGroup,
  picker: OriginalPicker,
  isInProtectedFolder: (path: string) => boolean
): DuplicateGroup {
  const ranked = copies.map(copy =>
    isInProtectedFolder(copy.path) ? { ...copy, standing: Standing.protected } : copy
  );
  const original = picker.pick(ranked);
  // At equal dates the original counts as the newest, so no second copy is kept for nothing.
  const newest = original.modifiedAt === ranked[0].modifiedAt ? original : ranked[0];
  const marked = ranked.map((copy): Copy => {
    const reasons: KeepReason[] = [];
    if (copy.standing === Standing.protected) reasons.push('protected');
    if (copy === original) reasons.push('original');
    if (copy.need) reasons.push(copy.need);
    if (copy === newest) reasons.push('newest');
    return { ...copy, reasons };
  });
  return { id, sizeBytes: original.sizeBytes, copies: marked, isLeftOut: false };
}

/** Null when that would leave no copy kept. */
export function withKeepToggled(
  group: DuplicateGroup,
  path: string,
  rule: KeepRule
): DuplicateGroup | null {
  const copies = group.copies.map(copy => ({
    ...copy,
    chosenKeep: isKept(copy, rule) !== (copy.path === path),
  }));
  return copies.some(copy => copy.chosenKeep) ? { ...group, copies } : null;
}

/**
 * Carries the user's choices over to a group that was marked afresh. A Keep always holds. A Remove
 * holds only while no copy is new or edited, every copy that they kept is still there, and its own
 * copy has not become needed.
 */
export function withChoicesOf(earlier: DuplicateGroup, group: DuplicateGroup): DuplicateGroup {
  const before = new Map(earlier.copies.map(copy => [copy.path, copy]));
  const paths = new Set(group.copies.map(({ path }) => path));
  const isUnchanged =
    group.copies.every(copy => before.get(copy.path)?.modifiedAt === copy.modifiedAt) &&
    earlier.copies.every(copy => !copy.chosenKeep || paths.has(copy.path));
  const copies = group.copies.map(copy => {
    const { chosenKeep, need } = before.get(copy.path) ?? {};
    return chosenKeep || (isUnchanged && copy.need === need) ? { ...copy, chosenKeep } : copy;
  });
  return { ...group, copies, isLeftOut: earlier.isLeftOut };
}

/** The kept copies in the best place. If they are gone by then, a worse one does not stand in. */
export function bestKeptCopiesOf({ copies }: DuplicateGroup, rule: KeepRule): Copy[] {
  const kept = copies.filter(copy => isKept(copy, rule));
  const best = kept.reduce((least, copy) => Math.min(least, copy.standing), Infinity);
  return kept.filter(copy => copy.standing === best);
}

export function planForGroups(groups: DuplicateGroup[], rule: KeepRule): RemovalPlan {
  const files = groups.flatMap(group => {
    const keptCopies = bestKeptCopiesOf(group, rule);
    const otherKeptCopies = group.copies.filter(
      copy => isKept(copy, rule) && copy.standing !== keptCopies[0].standing
    );
    const twinOf = { sha256: group.id, keptCopies, otherKeptCopies };
    return spareCopiesOf(group, rule).map(copy => ({ ...copy, twinOf }));
  });
  return planForFiles('duplicates', files);
}
