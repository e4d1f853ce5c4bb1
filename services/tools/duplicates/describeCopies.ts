import { comparePaths, joinPath, nameOf } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { eachInSteps, mapInSteps, type Steps } from '@/services/platform/steps/steps';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { surveyFolders, type SurveyedFolder } from '@/services/storage/fileIndex/folderSurvey';
import { Managed, managedTreesOf } from '@/services/storage/fileIndex/managedTrees';

import { compareHomes, type FoundCopy, type FoundGroup } from './copyFacts';
import { namingOf } from './copyNames';
import { contentsOf, pairKeyOf, type FolderContents } from './folderContents';
import { needOf } from './neededCopies';
import { noteRepeatedAlbums } from './repeatedAlbums';

export interface HashedFile {
  fileId: number;
  /** Equal for two paths to one file. */
  identity: string;
}

/** A SHA-256, and the two or more files that have it. */
export type Match = [sha256: string, files: HashedFile[]];

/** A folder that holds a copy. */
interface Place extends FolderContents {
  relativePath: string;
  survey: SurveyedFolder;
  isBackup: boolean;
}

type PlaceOf = (fileId: number) => Place;

const COPIES_PER_STEP = 50;
const FOLDER_IDS_PER_STEP = 2000;

function* placesOf(index: FileIndex, matches: Match[]): Steps<PlaceOf> {
  const holdsCopy = new Uint8Array(index.folders.length);
  const folderIds: number[] = [];
  for (const [, files] of matches)
    yield* eachInSteps(files, FOLDER_IDS_PER_STEP, ({ fileId }) => {
      const id = index.folderOf(fileId);
      if (!holdsCopy[id]) folderIds.push(id);
      holdsCopy[id] = 1;
    });
  const trees = yield* managedTreesOf(index);
  const places = new Array<Place>(index.folders.length);
  for (const [id, survey] of yield* surveyFolders(index, folderIds)) {
    if (!holdsCopy[id]) continue;
    const relativePath = index.folders.relativePathOf(id);
    places[id] = {
      ...(yield* contentsOf(index, id)),
      relativePath,
      survey,
      isBackup: (trees[id] & Managed.backup) !== 0,
    };
  }
  return fileId => places[index.folderOf(fileId)];
}

function describeCopy(index: FileIndex, fileId: number, placeOf: PlaceOf): FoundCopy {
  const { path, sizeBytes, modifiedAt } = index.entryOf(fileId);
  const { folderInfo } = index.classOf(fileId);
  const { relativePath, survey, isBackup } = placeOf(fileId);
  const name = nameOf(path);
  const { type, format, hasKnownType, hasPassingName } = namingOf(name);
  const need = isBackup ? 'backup' : needOf(name, relativePath, folderInfo, survey);
  return {
    path,
    sizeBytes,
    modifiedAt,
    indexId: fileId,
    facts: {
      paths: [path],
      type,
      format,
      hasKnownType,
      hasPassingName,
      origin: folderInfo.origin,
      need,
      isOutOfSight: name[0] === '.' || survey.isOutOfSight || isBackup || need === 'appData',
      isFolderOutOfSight: survey.isOutOfSight,
      isInRepeatedAlbum: false,
    },
  };
}

/** A copy is one of a pair when a file beside it has its stem, and is not just another copy. */
function* notePairs(copies: FoundCopy[], placeOf: PlaceOf): Steps {
  const partnerCounts = new LargeMap<number>();
  const sharing: [copy: FoundCopy, key: string][] = [];
  yield* eachInSteps(copies, COPIES_PER_STEP, copy => {
    const { sharedStems, relativePath } = placeOf(copy.indexId);
    const stem = pairKeyOf(nameOf(copy.path));
    const count = sharedStems.get(stem);
    if (!count) return;
    const key = joinPath(relativePath, stem);
    partnerCounts.set(key, (partnerCounts.get(key) ?? count) - 1);
    sharing.push([copy, key]);
  });
  yield* eachInSteps(sharing, COPIES_PER_STEP, ([{ facts }, key]) => {
    if (partnerCounts.get(key) !== 0) facts.need ??= 'pair';
  });
}

const mustStay = ({ facts }: FoundCopy): number =>
  Number(facts.need !== null || facts.origin === 'camera');
const byHome = (a: FoundCopy, b: FoundCopy): number =>
  compareHomes(a.facts, b.facts) || comparePaths(a.path, b.path);

/** Two paths to one file are one copy. The path that speaks most for keeping it stands for both. */
function* foldPaths(copies: FoundCopy[], files: HashedFile[]): Steps<FoundCopy[]> {
  const positions = new LargeMap<number>();
  const folded: FoundCopy[] = [];
  let next = 0;
  yield* eachInSteps(files, COPIES_PER_STEP, ({ identity }) => {
    const copy = copies[next++];
    const position = positions.get(identity);
    if (position === undefined) return positions.set(identity, folded.push(copy) - 1);
    const rival = folded[position];
    rival.facts.paths.push(copy.path);
    copy.facts.paths = rival.facts.paths;
    if ((mustStay(rival) - mustStay(copy) || byHome(copy, rival)) < 0) folded[position] = copy;
  });
  return folded;
}

/** Turns files with equal hashes into groups, and notes what each copy's place says about it. */
export function* describeCopies(index: FileIndex, matches: Match[]): Steps<FoundGroup[]> {
  const placeOf = yield* placesOf(index, matches);
  const groups: FoundGroup[] = [];
  for (const [id, files] of matches) {
    const described = yield* mapInSteps(files, COPIES_PER_STEP, ({ fileId }) =>
      describeCopy(index, fileId, placeOf)
    );
    yield* notePairs(described, placeOf);
    const copies = yield* sortInSteps(
      yield* foldPaths(described, files),
      (a, b) => b.modifiedAt - a.modifiedAt || byHome(a, b)
    );
    if (copies.length > 1) groups.push({ id, copies });
  }
  yield* noteRepeatedAlbums(groups, ({ indexId }) => placeOf(indexId).audioCount);
  return groups;
}
