import { comparePaths, nameOf, parentOf, relativeTo } from '@/services/device/paths';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { surveyFolders, type SurveyedFolder } from '@/services/fileIndex/folderSurvey';
import { LargeMap } from '@/services/tasks/largeMap';
import { sortInSteps } from '@/services/tasks/sortInSteps';
import { eachInSteps, type Steps } from '@/services/tasks/steps';

import type { FoundCopy, FoundGroup } from './groups';
import { needOf } from './neededCopies';
import { standingOf } from './originals';

export interface HashedFile {
  fileId: number;
  /** Equal for two paths to one file. */
  identity: string;
}

/** A SHA-256, and the two or more files that have it. */
export type Match = [sha256: string, files: HashedFile[]];

const COPIES_PER_STEP = 50;
const FOLDER_IDS_PER_STEP = 2000;

function describeCopy(
  index: FileIndex,
  fileId: number,
  survey: Map<number, SurveyedFolder>
): FoundCopy {
  const file = index.entryOf(fileId);
  const folderId = index.folderOf(fileId);
  const folderInfo = index.classes.folderInfos[index.folders.infoIds[folderId]];
  const path = relativeTo(index.root, file.path) ?? '';
  const folder = survey.get(folderId);
  return {
    ...file,
    standing: standingOf(path, folderInfo),
    need: folder ? needOf(nameOf(path), parentOf(path), folderInfo, folder) : null,
  };
}

/** Two paths to one file are one copy. The path that speaks most for keeping it stands for both. */
function isBetterPath(a: FoundCopy, b: FoundCopy, isProtected: (path: string) => boolean): boolean {
  const order =
    Number(isProtected(b.path)) - Number(isProtected(a.path)) ||
    Number(b.need !== null) - Number(a.need !== null) ||
    a.standing - b.standing ||
    comparePaths(a.path, b.path);
  return order < 0;
}

/** Turns files with equal hashes into groups, and notes what each copy's place says about it. */
export function* describeCopies(
  index: FileIndex,
  matches: Match[],
  isProtected: (path: string) => boolean
): Steps<FoundGroup[]> {
  const folderIds: number[] = [];
  for (const [, files] of matches)
    yield* eachInSteps(files, FOLDER_IDS_PER_STEP, ({ fileId }) =>
      folderIds.push(index.folderOf(fileId))
    );
  const survey = yield* surveyFolders(index, folderIds);

  const groups: FoundGroup[] = [];
  for (const [id, files] of matches) {
    const positions = new LargeMap<number>();
    const unsorted: FoundCopy[] = [];
    yield* eachInSteps(files, COPIES_PER_STEP, ({ fileId, identity }) => {
      const copy = describeCopy(index, fileId, survey);
      const position = positions.get(identity);
      if (position === undefined) positions.set(identity, unsorted.push(copy) - 1);
      else if (isBetterPath(copy, unsorted[position], isProtected)) unsorted[position] = copy;
    });
    const copies = yield* sortInSteps(
      unsorted,
      (a, b) =>
        b.modifiedAt - a.modifiedAt || a.standing - b.standing || comparePaths(a.path, b.path)
    );
    if (copies.length > 1) groups.push({ id, copies });
  }
  return groups;
}
