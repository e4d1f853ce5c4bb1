import { inRanges, type Steps } from '@/services/platform/steps/steps';
import { isUnderAndroid } from '@/services/storage/categories/folderInfo';
import { ROOT } from '@/services/storage/fileIndex/folderTable';
import { managedTreesOf } from '@/services/storage/fileIndex/managedTrees';
import type { Matches } from '@/services/storage/query/matches';

import { folderOfferOf } from './folderTicks';

const FOLDERS_PER_STEP = 500;

/** The folders that hold nothing but these files, apart from those that an app counts on. */
export function* foldersEmptiedBy(files: Matches): Steps<string[]> {
  const { folders, classes } = files.index;
  const { canGo } = yield* folderOfferOf(files, folders.childrenOf(ROOT), []);
  const trees = yield* managedTreesOf(files.index);
  const isEmptied = new Uint8Array(canGo.length);
  const paths: string[] = [];
  yield* inRanges(canGo.length, FOLDERS_PER_STEP, (start, end) => {
    for (let id = start; id < end; id++) {
      if (!canGo[id] || trees[id]) continue;
      const info = classes.folderInfos[folders.infoIds[id]];
      if (isUnderAndroid(info) || info.inRecycleBin) continue;
      if (folders.fileCounts[id] === 0 && !isEmptied[folders.parents[id]]) continue;
      isEmptied[id] = 1;
      paths.push(folders.pathOf(id));
    }
  });
  return paths;
}
