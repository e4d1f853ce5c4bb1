import { comparePaths, joinPath } from '@/services/platform/device/paths';
import { GARBLED_NAME_MARK } from '@/services/platform/device/walkBatch';
import { Refusal } from '@/services/platform/errors/reasons';
import { inRanges, type Steps } from '@/services/platform/steps/steps';
import { isUnderAndroid } from '@/services/storage/categories/folderInfo';
import { isStandardFolder } from '@/services/storage/categories/standardFolders';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { surveyFolders } from '@/services/storage/fileIndex/folderSurvey';
import { REMOVED_MARK, ROOT } from '@/services/storage/fileIndex/folderTable';

/** Rows come in tree order: those beneath a row follow it directly. */
export interface EmptyFolder {
  path: string;
  /** 0 for the top of an empty tree. */
  depth: number;
}

const ROWS_PER_STEP = 200;

/** No path can address such a folder, or anything beneath it. */
const isGarbled = (name: string): boolean => name.startsWith(GARBLED_NAME_MARK);

function isExpected({ folders, classes }: FileIndex, id: number): boolean {
  const info = classes.folderInfos[folders.infoIds[id]];
  return (
    isUnderAndroid(info) ||
    info.inRecycleBin ||
    isGarbled(folders.names[id]) ||
    isStandardFolder(folders.relativePathOf(id))
  );
}

/** A folder is empty only if all of it was seen, so any mark of the walk's counts as content. */
export function* findEmptyFolders(
  index: FileIndex,
  protectedPaths: string[]
): Steps<EmptyFolder[]> {
  if (!index.isComplete) {
    throw new Refusal('SCAN_INCOMPLETE');
  }
  const { folders } = index;
  const { fileCounts, marks, parents, names } = folders;
  const parentsOfFileless: number[] = [];
  yield* folders.bottomUp((id, parent) => fileCounts[id] === 0 && parentsOfFileless.push(parent));
  const survey = yield* surveyFolders(index, parentsOfFileless);
  const isProtected = yield* folders.maskBeneathPaths(protectedPaths);
  function mustStay(id: number, parent: number): boolean {
    // A site does not need its empty folders. Git, games and sync apps do.
    const use = survey.get(parent)?.use;
    return (use && use !== 'website') || isProtected[id] === 1 || isExpected(index, id);
  }

  const hasContent = new Uint8Array(folders.length);
  const empties: number[] = [];
  hasContent[ROOT] = 1;
  yield* folders.bottomUp((id, parent) => {
    if (marks[id] & REMOVED_MARK) return;
    if (hasContent[id] || fileCounts[id] > 0 || marks[id] || mustStay(id, parent)) {
      hasContent[id] = hasContent[parent] = 1;
    } else empties.push(id);
  });

  // Walks the folders that lead to an empty one, by name, so that no long list is ever sorted.
  const leadsToEmpty = new Uint8Array(folders.length);
  yield* inRanges(empties.length, 10 * ROWS_PER_STEP, (start, end) => {
    for (const empty of empties.slice(start, end)) {
      for (let id = empty; id !== ROOT && !leadsToEmpty[id]; id = parents[id]) leadsToEmpty[id] = 1;
    }
  });
  const rows: EmptyFolder[] = [];
  const waiting = [{ id: ROOT, path: index.root, depth: -1 }];
  function visitSome(): void {
    for (let count = 0; count < ROWS_PER_STEP; count++) {
      const next = waiting.pop();
      if (!next) return;
      if (!hasContent[next.id]) rows.push({ path: next.path, depth: next.depth });
      const children = folders
        .childrenOf(next.id)
        .filter(id => leadsToEmpty[id] && !isGarbled(names[id]));
      for (const id of children.sort((a, b) => comparePaths(names[b], names[a]))) {
        waiting.push({
          id,
          path: joinPath(next.path, names[id]),
          depth: hasContent[id] ? -1 : next.depth + 1,
        });
      }
    }
  }
  while (waiting.length > 0) yield visitSome();
  return rows;
}
