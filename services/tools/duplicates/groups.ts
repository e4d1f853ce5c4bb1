import { planToDelete, type PlannedFile, type Plan } from '@/services/operations/plan/plan';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { eachInSteps, mapInSteps, type Steps } from '@/services/platform/steps/steps';

import { compareHomes } from './copyFacts';
import { withReasons, type JudgedCopy, type JudgedGroup, type KeepReason } from './plainlySpare';

/** The choice above the list: keep the newest copy beside the original, or the original alone. */
export const KEEP_RULES = ['newest', 'original'] as const;
export type KeepRule = (typeof KEEP_RULES)[number];

export interface Copy extends JudgedCopy {
  /** The user's own mark. Once they change one, every copy in the group has one. */
  chosenKeep?: boolean;
}

/** What becomes of a group's copies under one rule. */
export interface Fates {
  spare: Copy[];
  /**
   * The kept copies that are easiest to find and open, which the guard proves. If they are gone by
   * then, no other stands in.
   */
  bestKept: Copy[];
  otherKept: Copy[];
}

export interface DuplicateGroup {
  id: string;
  sizeBytes: number;
  copies: Copy[];
  /** Worked out with the marks, so that drawing a row costs the same for a group of any size. */
  fates: Record<KeepRule, Fates>;
  isLeftOut: boolean;
}

export const COPIES_PER_STEP = 250;

export function reasonsToKeep({ reasons }: Copy, rule: KeepRule): KeepReason[] {
  return rule === 'newest' ? reasons : reasons.filter(reason => reason !== 'newest');
}

export function isProtected({ reasons }: Copy): boolean {
  return reasons[0] === 'protected';
}

export function isKept(copy: Copy, rule: KeepRule): boolean {
  return isProtected(copy) || (copy.chosenKeep ?? reasonsToKeep(copy, rule).length > 0);
}

export function reclaimableBytesOf({ sizeBytes, fates }: DuplicateGroup, rule: KeepRule): number {
  return sizeBytes * fates[rule].spare.length;
}

function* fatesOf(copies: Copy[], rule: KeepRule): Steps<Fates> {
  const fates: Fates = { spare: [], bestKept: [], otherKept: [] };
  const kept: Copy[] = [];
  let best: Copy | undefined;
  yield* eachInSteps(copies, COPIES_PER_STEP, copy => {
    if (!isKept(copy, rule)) return fates.spare.push(copy);
    kept.push(copy);
    const order = best ? compareHomes(copy.facts, best.facts) : -1;
    if (order < 0 || (order === 0 && copy.reasons.includes('original'))) best = copy;
  });
  if (!best) return fates;
  const home = best.facts;
  fates.bestKept.push(best);
  yield* eachInSteps(kept, COPIES_PER_STEP, copy => {
    const isAsGood = copy.facts.format === home.format && compareHomes(copy.facts, home) === 0;
    if (copy !== best) (isAsGood ? fates.bestKept : fates.otherKept).push(copy);
  });
  return fates;
}

function* groupOf(id: string, copies: Copy[], isLeftOut: boolean): Steps<DuplicateGroup> {
  const fates = {
    newest: yield* fatesOf(copies, 'newest'),
    original: yield* fatesOf(copies, 'original'),
  };
  return { id, sizeBytes: copies[0].sizeBytes, copies, fates, isLeftOut };
}

/**
 * Lays protection and the user's choices over the default marks. `earlier` is the group as the user
 * last left it, if they changed it.
 */
export function* markGroup(
  { id, copies }: JudgedGroup,
  isInProtectedFolder: (path: string) => boolean,
  earlier: DuplicateGroup | undefined
): Steps<DuplicateGroup> {
  const marked = yield* mapInSteps(copies, COPIES_PER_STEP, (copy): Copy => {
    const isCovered = copy.facts.paths.some(path => isInProtectedFolder(path));
    return withReasons(copy, isCovered ? ['protected', ...copy.reasons] : copy.reasons);
  });
  if (earlier) yield* carryChoices(earlier.copies, marked);
  return yield* groupOf(id, marked, earlier?.isLeftOut ?? false);
}

/**
 * A Keep always holds. A Remove holds only while no copy is new or edited, every copy that the user
 * kept is still there, and its own copy has not become needed.
 */
function* carryChoices(earlier: Copy[], marked: Copy[]): Steps {
  const before = new LargeMap<Copy>();
  let missingKeeps = 0;
  yield* eachInSteps(earlier, COPIES_PER_STEP, copy => {
    before.set(copy.path, copy);
    if (copy.chosenKeep) missingKeeps++;
  });
  let isUnchanged = true;
  yield* eachInSteps(marked, COPIES_PER_STEP, ({ path, modifiedAt }) => {
    const copy = before.get(path);
    if (copy?.chosenKeep) missingKeeps--;
    isUnchanged &&= copy?.modifiedAt === modifiedAt;
  });
  yield* eachInSteps(marked, COPIES_PER_STEP, copy => {
    const { chosenKeep, facts } = before.get(copy.path) ?? {};
    if (chosenKeep || (isUnchanged && missingKeeps === 0 && copy.facts.need === facts?.need))
      copy.chosenKeep = chosenKeep;
  });
}

/** Null when that would leave no copy kept. */
export function* withMark(
  { id, copies, isLeftOut }: DuplicateGroup,
  mark: { path: string; keeps: boolean },
  rule: KeepRule
): Steps<DuplicateGroup | null> {
  const chosen = yield* mapInSteps(copies, COPIES_PER_STEP, copy => ({
    ...copy,
    chosenKeep: copy.path === mark.path ? mark.keeps : isKept(copy, rule),
  }));
  const group = yield* groupOf(id, chosen, isLeftOut);
  return group.fates[rule].bestKept.length > 0 ? group : null;
}

export function* planForGroups(groups: DuplicateGroup[], rule: KeepRule): Steps<Plan> {
  const files: PlannedFile[] = [];
  for (const { id, fates } of groups) {
    const { spare, bestKept, otherKept } = fates[rule];
    const twinOf = { sha256: id, keptCopies: bestKept, otherKeptCopies: otherKept };
    yield* eachInSteps(spare, COPIES_PER_STEP, ({ path, sizeBytes, modifiedAt, indexId }) =>
      files.push({ path, sizeBytes, modifiedAt, indexId, twinOf })
    );
    if (spare.length === 0) yield;
  }
  return planToDelete('duplicates', files);
}
