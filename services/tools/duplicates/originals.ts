import { comparePaths, nameOf, parentOf } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { stemOf } from '@/services/storage/fileIndex/folderSurvey';
import type { FileEntry } from '@/types/storage';

import { compareHomes, type FoundCopy } from './copyFacts';
import { plainNameFirst } from './copyNames';

const COPIES_PER_STEP = 100;

/** Negative when `a` is newer or, at equal dates, has the plainer name. */
function byDateAndName(a: FileEntry, b: FileEntry): number {
  return (
    b.modifiedAt - a.modifiedAt || plainNameFirst(stemOf(nameOf(a.path)), stemOf(nameOf(b.path)))
  );
}

function isBetterInFolder(a: FileEntry, b: FileEntry): boolean {
  return (byDateAndName(a, b) || a.path.length - b.path.length || comparePaths(a.path, b.path)) < 0;
}

/** The best copy under each key. It is a list too, so that it can be gone through in steps. */
export class BestCopies<File extends FileEntry> {
  readonly keys: string[] = [];
  readonly byKey = new LargeMap<File>();

  offer(key: string, file: File): void {
    const rival = this.byKey.get(key);
    if (!rival) this.keys.push(key);
    if (!rival || isBetterInFolder(file, rival)) this.byKey.set(key, file);
  }
}

/**
 * Picks each group's original. It knows every group of the search, because two equal folders are
 * judged on all that they share: one of them then stays whole. It is not told of removals, so the
 * winner cannot change halfway through a cleanup.
 */
export class OriginalPicker {
  /** For each folder, its best copy in each of its groups. */
  private readonly copiesByFolder = new LargeMap<BestCopies<FileEntry>>();
  private readonly verdicts = new LargeMap<boolean>();

  *add(groupId: string, copies: FileEntry[]): Steps {
    yield* eachInSteps(copies, COPIES_PER_STEP, copy =>
      this.copiesIn(parentOf(copy.path)).offer(groupId, copy)
    );
  }

  *pick(copies: FoundCopy[]): Steps<FoundCopy> {
    let best = new BestCopies<FoundCopy>();
    let home = copies[0].facts;
    yield* eachInSteps(copies, COPIES_PER_STEP, copy => {
      const order = compareHomes(copy.facts, home);
      if (order < 0) [home, best] = [copy.facts, new BestCopies()];
      if (order <= 0) best.offer(parentOf(copy.path), copy);
    });
    // In a fixed order, so that groups with the same folders get the same winner.
    const folders = yield* sortInSteps(best.keys, comparePaths);
    let winner = folders[0];
    for (const folder of folders.slice(1)) {
      const key = `${folder}//${winner}`;
      const isBetter = this.verdicts.get(key) ?? (yield* this.compareFolders(folder, winner)) < 0;
      this.verdicts.set(key, isBetter);
      if (isBetter) winner = folder;
      yield;
    }
    return best.byKey.get(winner) ?? copies[0];
  }

  private copiesIn(folder: string): BestCopies<FileEntry> {
    const copies = this.copiesByFolder.get(folder) ?? new BestCopies();
    this.copiesByFolder.set(folder, copies);
    return copies;
  }

  private *compareFolders(a: string, b: string): Steps<number> {
    const [ofA, ofB] = [this.copiesIn(a), this.copiesIn(b)];
    let votes = 0;
    yield* eachInSteps(
      (ofA.keys.length < ofB.keys.length ? ofA : ofB).keys,
      COPIES_PER_STEP,
      groupId => {
        const inA = ofA.byKey.get(groupId);
        const inB = ofB.byKey.get(groupId);
        if (inA && inB) votes += Math.sign(byDateAndName(inA, inB));
      }
    );
    return votes || plainNameFirst(nameOf(a), nameOf(b)) || a.length - b.length;
  }
}
