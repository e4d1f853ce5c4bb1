import { foldCase, joinPath, nameOf, parentOf } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import {
  eachInSteps,
  filterInSteps,
  inRanges,
  mapInSteps,
  type Steps,
} from '@/services/platform/steps/steps';
import { isReceived } from '@/services/storage/categories/origins';

import { canStandIn, type CopyFacts, type FoundCopy } from './copyFacts';
import { plainNameOf } from './copyNames';
import { PICTURES_AND_DOCUMENTS, type Need } from './neededCopies';
import { BestCopies, type OriginalPicker } from './originals';

// No list of what is needed is ever complete, so a copy starts as Keep unless it is plainly spare.

/** Why a copy is not plainly spare, though nothing is known to need it. */
type Doubt = 'noTwin' | 'appData' | 'album' | 'filed';

export type KeepReason =
  'protected' | 'camera' | 'original' | 'newest' | 'keptBefore' | Need | Doubt;

export interface JudgedCopy extends FoundCopy {
  /** All that speaks for keeping it, under either rule. */
  reasons: KeepReason[];
}

export interface JudgedGroup {
  id: string;
  copies: JudgedCopy[];
}

const COPIES_PER_STEP = 100;
const SPARE_AMONG_OWN = new Set<string>(PICTURES_AND_DOCUMENTS);

/** Field by field, since a spread costs Hermes several times as much. */
export function withReasons(
  { path, sizeBytes, modifiedAt, indexId, facts }: FoundCopy,
  reasons: KeepReason[]
): JudgedCopy {
  return { path, sizeBytes, modifiedAt, indexId, facts, reasons };
}

/** Whether its folder loses nothing by its going, wherever the twin lies. */
function isLoose({ origin, type, isFolderOutOfSight, isInRepeatedAlbum }: CopyFacts): boolean {
  if (isReceived(origin)) return true;
  if (isFolderOutOfSight) return false;
  return (origin === 'own' && SPARE_AMONG_OWN.has(type)) || isInRepeatedAlbum;
}

/** Equal for twins that lie side by side. */
const shelfOf = ({ path, facts }: FoundCopy): string => joinPath(parentOf(path), facts.format);

/** Returns a test for the camera's own files. `a (1).jpg` beside its twin `a.jpg` is not one. */
function* cameraTestFor(copies: FoundCopy[]): Steps<(copy: FoundCopy) => boolean> {
  const paths = new LargeMap<true>();
  yield* eachInSteps(copies, COPIES_PER_STEP, ({ path, facts }) => {
    if (facts.origin === 'camera') paths.set(foldCase(path), true);
  });
  return ({ path, facts }) => {
    if (facts.origin !== 'camera') return false;
    const plainPath = joinPath(parentOf(path), plainNameOf(nameOf(path)));
    return plainPath === path || !paths.has(foldCase(plainPath));
  };
}

/** Gives each of a group's copies, newest first, its reasons to stay. One with none is plainly spare. */
export function* judge(copies: FoundCopy[], picker: OriginalPicker): Steps<JudgedCopy[]> {
  const isCameras = yield* cameraTestFor(copies);
  const isCopyOfCameras = (copy: FoundCopy): boolean =>
    copy.facts.origin === 'camera' && !isCameras(copy);
  const candidates = yield* filterInSteps(copies, COPIES_PER_STEP, copy => !isCopyOfCameras(copy));
  const original = yield* picker.pick(candidates);
  // At equal dates the original counts as the newest, so no second copy is kept for nothing.
  const newest = original.modifiedAt === copies[0].modifiedAt ? original : copies[0];
  const staying = new BestCopies<FoundCopy>();
  yield* eachInSteps(candidates, COPIES_PER_STEP, copy => {
    if (!isLoose(copy.facts) && !copy.facts.isOutOfSight) staying.offer(shelfOf(copy), copy);
  });

  function doubtAbout(copy: FoundCopy): Doubt | null {
    const { facts } = copy;
    if (!canStandIn(original.facts, facts)) return 'noTwin';
    if (isLoose(facts)) return null;
    const neighbour = staying.byKey.get(shelfOf(copy));
    if (neighbour && neighbour !== copy) return null;
    if (facts.origin === 'app') return 'appData';
    return facts.type === 'audio' ? 'album' : 'filed';
  }

  return yield* mapInSteps(copies, COPIES_PER_STEP, copy => {
    const reasons: KeepReason[] = [];
    if (isCameras(copy)) reasons.push('camera');
    if (copy === original) reasons.push('original');
    if (copy.facts.need) reasons.push(copy.facts.need);
    const doubt = reasons.length === 0 && doubtAbout(copy);
    if (doubt) reasons.push(doubt);
    if (copy === newest) reasons.push('newest');
    return withReasons(copy, reasons);
  });
}

/** For the copies that a removal has left. None that was a Keep turns into a Remove. */
export function* judgeAgain(copies: JudgedCopy[], picker: OriginalPicker): Steps<JudgedCopy[]> {
  const judged = yield* judge(copies, picker);
  const isAlwaysKept = (reasons: KeepReason[]): boolean =>
    reasons.some(reason => reason !== 'newest');
  yield* inRanges(copies.length, COPIES_PER_STEP, (start, end) => {
    for (let position = start; position < end; position++) {
      const before = copies[position].reasons;
      const { reasons } = judged[position];
      if (isAlwaysKept(before) && !isAlwaysKept(reasons)) reasons.unshift('keptBefore');
      if (before.includes('newest') && reasons.length === 0) reasons.push('newest');
    }
  });
  return judged;
}
