import type { Device } from '@/services/platform/device/gateway';
import { fitsAName, foldCase, nameOf, withName } from '@/services/platform/device/paths';
import { pathSetOf, type PathSet } from '@/services/platform/steps/largeMap';
import { mapInSteps, runToEnd, type Steps } from '@/services/platform/steps/steps';
import { stemOf } from '@/services/storage/fileIndex/folderSurvey';

import type { Plan, PlannedFile } from './plan';

const FILES_PER_STEP = 250;
/** After so many taken names, the file stays where it is. */
export const MOST_NAMES_TRIED = 100;

/** The name itself at first, then `a (1).jpg`, `a (2).jpg` and so on, shortened where it must be. */
export function numberedName(name: string, number: number): string {
  if (number === 0) return name;
  const stem = Array.from(stemOf(name));
  const ending = ` (${number})${name.slice(stemOf(name).length)}`;
  while (stem.length > 0 && !fitsAName(stem.join('') + ending)) stem.pop();
  return stem.join('') + ending;
}

/** Gives the names to try for a file whose own is taken. None is one that another file of the plan is to have. */
export class FreeNames {
  private planned: Promise<PathSet> | undefined;

  constructor(
    private readonly device: Device,
    private readonly plan: Plan,
    private readonly targetOf: (file: PlannedFile) => string
  ) {}

  /** Calls `give` with one name after another, until it returns something. */
  async tryFor<Result>(
    path: string,
    give: (name: string) => Promise<Result | null>
  ): Promise<Result | null> {
    const planned = await (this.planned ??= runToEnd(this.plannedPaths(), this.device));
    for (let number = 1; number < MOST_NAMES_TRIED; number++) {
      const name = numberedName(nameOf(path), number);
      const result = planned.has(foldCase(withName(path, name))) ? null : await give(name);
      if (result !== null) return result;
    }
    return null;
  }

  private *plannedPaths(): Steps<PathSet> {
    return yield* pathSetOf(
      yield* mapInSteps(this.plan.files, FILES_PER_STEP, file => foldCase(this.targetOf(file)))
    );
  }
}
