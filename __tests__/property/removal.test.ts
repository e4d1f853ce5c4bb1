import * as fc from 'fast-check';

import { planToDelete } from '@/services/operations/plan/plan';
import { runAtOnce } from '@/services/platform/steps/steps';
import { isFolder } from '@/services/storage/fileIndex/folderNode';
import { listFolder } from '@/services/storage/query/listFolder';
import { partsOf } from '@/services/storage/query/parts';
import { suggestionTotals } from '@/services/storage/query/suggestionTotals';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';
import { CATEGORIES } from '@/types/storage';

import { manyFiles, MemoryPhone, scanned } from '../support/phone';
import { emptyFoldersOf } from '../support/selection';
import { scanSettings, SEEDED, sizedFiles, trees } from './trees';

const withoutIds = rows => rows.map(({ indexId: _, ...row }) => row);

/** Every figure and list that the app would show. */
function viewOf(phone) {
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
async function freshViewOf(phone, settings) {
  const other = new MemoryPhone();
  other.tree.put(other.root, phone.tree.find(phone.root));
  await (await other.launch(settings)).scan();
  return viewOf(other);
}

const picks = fc.array(fc.nat(), { maxLength: 5 });
const picked = (items, numbers) =>
  items.filter((_, i) => numbers.some(number => number % items.length === i));

/** Each returns the files that it was meant to destroy or damage. */
const ACTIONS = {
  scan: async phone => void (await phone.scan()),
  restart: async phone => void (await phone.launch()),
  async remove(phone, numbers) {
    // A wrong hint must not matter.
    const files = picked(phone.find(), numbers).map((file, i) =>
      i % 2 ? file : { ...file, indexId: 0 }
    );
    expect((await phone.app.runner.confirm(planToDelete('dashboard', files))).failures).toEqual([]);
    return files.map(phone.relative);
  },
  async removeFolders(phone, numbers) {
    const { rows, selection } = emptyFoldersOf(phone);
    selection.set(picked(rows, numbers), true);
    expect((await phone.app.runner.confirm(runAtOnce(selection.plan()))).failures).toEqual([]);
  },
  // Also files that the scan did not see.
  async shred(phone, numbers) {
    const paths = picked(Object.keys(phone.contents()), numbers.slice(0, 1));
    for (const path of paths) expect((await phone.shred(path)).status).toBe('done');
    return paths;
  },
  async cancelShred(phone, numbers) {
    phone.onCall('syncFile', 1, () => phone.app.shredder.task.cancel());
    const paths = picked(Object.keys(phone.contents()), numbers.slice(0, 1));
    for (const path of paths) await phone.shred(path);
    phone.beforeDiskCall = () => {};
    return paths;
  },
  async removeDuringScan(phone, numbers) {
    const plan = planToDelete('dashboard', picked(phone.find(), numbers));
    phone.onCall('nextBatch', 2, () => phone.app.runner.confirm(plan));
    await phone.scan();
    return plan.files.map(phone.relative);
  },
};

test("after any mix of scans, removals, shreds and restarts, every figure equals a fresh scan's", () =>
  fc.assert(
    fc.asyncProperty(
      trees(sizedFiles),
      scanSettings,
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), picks), {
        maxLength: 8,
        size: 'max',
      }),
      async (tree, settings, actions) => {
        const phone = await scanned(tree, settings);
        const untouched = phone.contents();
        for (const [action, numbers] of [...actions, ['restart']]) {
          for (const path of (await ACTIONS[action](phone, numbers)) ?? []) delete untouched[path];
          expect(viewOf(phone)).toEqual(await freshViewOf(phone, settings));
        }
        expect(phone.contents()).toMatchObject(untouched);
      }
    ),
    SEEDED
  ));

test('removing empty folders never loses a file, even one that arrives after the scan', () =>
  fc.assert(
    fc.asyncProperty(trees(sizedFiles), scanSettings, picks, async (tree, settings, latePicks) => {
      const phone = await scanned(tree, settings);
      const rows = runAtOnce(findEmptyFolders(phone.index, []));
      if (rows.length > 0)
        latePicks.forEach(pick => phone.add(`${phone.relative(rows[pick % rows.length])}/late`));
      const before = phone.contents();
      await phone.app.runner.confirm({
        action: 'delete',
        tool: 'emptyFolders',
        files: [],
        folders: rows.map(({ path }) => path),
      });
      expect(phone.contents()).toEqual(before);
    }),
    SEEDED
  ));

test('the 100 largest are those of a plain sort, across many batches', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 5000 }),
      fc.integer({ min: 1, max: 99_991 }),
      async (count, stride) => {
        const files = manyFiles(
          count,
          i => `d${i % 9}/${i}.jpg`,
          i => (i * stride) % 10_007
        );
        const phone = await scanned(files);
        const sorted = Object.values(files).sort((a, b) => b - a);
        expect(phone.find().map(({ sizeBytes }) => sizeBytes)).toEqual(sorted.slice(0, 100));
      }
    ),
    { ...SEEDED, numRuns: 20 }
  ));
