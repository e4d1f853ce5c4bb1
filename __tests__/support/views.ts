import { runAtOnce } from '@/services/platform/steps/steps';
import { isFolder } from '@/services/storage/fileIndex/folderNode';
import { listFolder } from '@/services/storage/query/listFolder';
import { partsOf } from '@/services/storage/query/parts';
import { suggestionTotals } from '@/services/storage/query/suggestionTotals';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';
import { CATEGORIES } from '@/types/storage';

import { MemoryPhone } from './phone';

const withoutIds = rows => rows.map(({ indexId: _, ...row }) => row);

/** Every figure and list that the app would show. */
export function viewOf(phone) {
  const { index, snapshot, context } = phone;
  const folders = {};
  for (const waiting = [phone.root]; waiting.length > 0;) {
    const { folder, children, unnamed } = runAtOnce(listFolder(index, waiting.pop(), 100, context));
    folders[folder.path] = { ...folder, unnamed, children: withoutIds(children) };
    waiting.push(...children.filter(isFolder).map(({ path }) => path));
  }
  const { totals, fileCount, folderCount, usedBytes, freeBytes, skippedCount, hiddenFolderCount } =
    snapshot;
  return {
    folders,
    figures: {
      totals,
      fileCount,
      folderCount,
      usedBytes,
      freeBytes,
      skippedCount,
      hiddenFolderCount,
    },
    lists: CATEGORIES.map(category => withoutIds(phone.find({ category }))),
    parts: CATEGORIES.map(category => runAtOnce(partsOf(phone.match({ category })))),
    suggestions: runAtOnce(suggestionTotals(index, context)),
    empty: runAtOnce(findEmptyFolders(index, [])),
  };
}

/** The same storage as another phone, with nothing saved, sees it. */
export async function freshViewOf(phone) {
  const other = new MemoryPhone();
  other.tree.put(other.root, phone.tree.find(phone.root));
  await (await other.launch(phone.app.preferences.state.getState())).scan();
  return viewOf(other);
}

export async function expectAsFreshScan(phone) {
  expect(viewOf(phone)).toEqual(await freshViewOf(phone));
}
