import { comparePaths, nameOf, parentOf, relativeTo } from '@/services/device/paths';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { surveyFolders, type SurveyedFolder } from '@/services/fileIndex/folderSurvey';
import { eachInSteps, type Steps } from '@/services/tasks/steps';

import type { FoundCopy, FoundGroup } from './groups';
import { needOf } from './neededCopies';
import { standingOf } from './originals';

export interface HashedFile {
  fileId: number;
  /** Equal for two paths to one file. */
  identity: string;
}

const COPIES_PER_STEP = 50;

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
  filesByHash: Map<string, HashedFile[]>,
  isProtected: (path: string) => boolean
): Steps<FoundGroup[]> {
  const matches: [string, HashedFile[]][] = [];
  const folderIds: number[] = [];
  yield* eachInSteps([...filesByHash], 10 * COPIES_PER_STEP, ([hash, files]) => {
    if (files.length < 2) return;
    matches.push([hash, files]);
    for (const { fileId } of files) folderIds.push(index.folderOf(fileId));
  });
  const survey = yield* surveyFolders(index, folderIds);

  const groups: FoundGroup[] = [];
  for (const [id, files] of matches) {
    const byIdentity = new Map<string, FoundCopy>();
    yield* eachInSteps(files, COPIES_PER_STEP, ({ fileId, identity }) => {
      const copy = describeCopy(index, fileId, survey);
      const other = byIdentity.get(identity);
      if (!other || isBetterPath(copy, other, isProtected)) byIdentity.set(identity, copy);
    });
    const copies = [...byIdentity.values()].sort(
      (a, b) =>
        b.modifiedAt - a.modifiedAt || a.standing - b.standing || comparePaths(a.path, b.path)
    );
    if (copies.length > 1) groups.push({ id, copies });
  }
  return groups;
}
