import * as fc from 'fast-check';

import { planForFiles } from '@/services/cleanup/plan';
import { findEmptyFolders } from '@/services/emptyFolders/findEmptyFolders';
import { withRowToggled } from '@/services/emptyFolders/treeSelection';
import { isFolder, listFolder } from '@/services/fileIndex/folderListing';
import { runAtOnce } from '@/services/tasks/steps';
import { CATEGORIES } from '@/types/storage';

import { manyFiles, scanned } from '../support/phone';
import { scanSettings, SEEDED, sizedFiles, trees } from './trees';

/** All that the app would show, without ids and times. */
function viewOf({ index, snapshot, details }) {
  const folders = {};
  for (const waiting = [0]; waiting.length > 0;) {
    const { folder, refs, childOf, unnamed } = listFolder(index, waiting.pop());
    const children = refs.map(childOf).map(({ path, sizeBytes }) => `${path} ${sizeBytes}`);
    folders[folder.path] = { ...folder, unnamed, children: children.sort() };
    waiting.push(...refs.filter(ref => isFolder(childOf(ref))).map(ref => -ref));
  }
  const { totals, fileCount, folderCount, usedBytes } = snapshot;
  const lists = Object.values(details.lists).map(list => ({
    ...list,
    files: list.files.map(({ path }) => path),
  }));
  const empty = runAtOnce(findEmptyFolders(index, []));
  return {
    folders,
    totals,
    indexTotals: index.totals(),
    fileCount,
    folderCount,
    usedBytes,
    lists,
    parts: details.parts,
    empty,
  };
}

const picks = fc.array(fc.nat(), { maxLength: 5 });

test('after any removals the index equals a fresh scan, and nothing unselected is gone', () =>
  fc.assert(
    fc.asyncProperty(
      trees(sizedFiles),
      scanSettings,
      fc.array(fc.tuple(picks, picks, fc.boolean()), { maxLength: 4 }),
      async (tree, settings, rounds) => {
        const phone = await scanned(tree, settings);
        const expected = phone.contents();
        for (const [filePicks, folderPicks, keepsHints] of rounds) {
          const listed = CATEGORIES.flatMap(id => phone.details.lists[id].files);
          const files = listed
            .filter((_, i) => filePicks.some(pick => pick % listed.length === i))
            .map(file => (keepsHints ? file : { ...file, indexId: 0 }));
          await phone.app.cleaner.confirm(planForFiles('dashboard', files));
          files.forEach(file => delete expected[phone.relative(file)]);

          const rows = runAtOnce(findEmptyFolders(phone.index, []));
          const ticked = folderPicks.reduce(
            (set, pick) => (rows.length ? withRowToggled(rows, set, pick % rows.length) : set),
            new Set()
          );
          const { failures } = await phone.app.cleaner.confirm({
            tool: 'emptyFolders',
            files: [],
            folders: [...ticked],
          });
          expect(failures).toEqual([]);
        }
        const updated = viewOf(phone);
        await phone.scan();
        expect(updated).toEqual(viewOf(phone));
        expect(phone.contents()).toEqual(expected);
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
      await phone.app.cleaner.confirm({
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
        const { details } = await scanned(files);
        const sorted = Object.values(files).sort((a, b) => b - a);
        expect(details.lists.media.files.map(({ sizeBytes }) => sizeBytes)).toEqual(
          sorted.slice(0, 100)
        );
      }
    ),
    { ...SEEDED, numRuns: 20 }
  ));
