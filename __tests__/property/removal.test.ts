import * as fc from 'fast-check';

import { renameOne } from '@/services/operations/guard/recheck';
import { planToDelete } from '@/services/operations/plan/plan';
import { withName } from '@/services/platform/device/paths';
import { runAtOnce } from '@/services/platform/steps/steps';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';

import { copy, planOf } from '../support/duplicates';
import { LONG_AGO, manyFiles, scanned } from '../support/phone';
import { emptyFoldersOf } from '../support/selection';
import { expectAsFreshScan } from '../support/views';
import { scanSettings, SEEDED, sizedFiles, trees } from './trees';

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
  async add(phone, numbers) {
    const folders = ['', 'a/', 'new/deep/er/', 'Download/.h/', '.trash/x/', 'b #1/.h/.trash/'];
    const files = numbers.map(n => ({
      path: phone.at(`${folders[n % folders.length]}added${n % 4}.jpg`),
      sizeBytes: 7,
      modifiedAt: LONG_AGO,
    }));
    await phone.app.changes.track(
      files.map(({ path }) => path),
      async ({ writtenFiles }) => {
        for (const file of files) phone.add(phone.relative(file), file);
        writtenFiles.push(...files);
      }
    );
  },
  async rename(phone, numbers) {
    const files = picked(phone.find(), numbers);
    await phone.app.changes.track(
      files.map(({ path }) => path),
      async ({ removedFiles, writtenFiles }) => {
        for (const file of files) {
          const name = `${phone.device.newId()}.pdf`;
          await renameOne(phone.device, file, name);
          removedFiles.push(file);
          writtenFiles.push({ ...file, path: withName(file.path, name) });
        }
      }
    );
    return files.map(phone.relative);
  },
  // They have one name and time, so each is renamed before it goes.
  async removeLookAlikes(phone) {
    ['Twin/a.jpg', 'Twin2/a.jpg'].forEach(path => phone.add(path, copy()));
    await phone.tools.duplicates.find();
    const plan = planOf(phone);
    await phone.app.runner.confirm(plan);
    return plan.files.map(phone.relative);
  },
  async removeDuringScan(phone, numbers) {
    const plan = planToDelete('dashboard', picked(phone.find(), numbers));
    phone.onCall('nextBatch', 2, () => phone.app.runner.confirm(plan));
    await phone.scan();
    return plan.files.map(phone.relative);
  },
};

/** A scan reads all of storage just before the job's nth write, and ends before or after the job. */
async function withScanBehind(phone, behind, job) {
  if (!behind) return job();
  const [nth, endsFirst] = behind;
  let [writes, batches] = [0, 0];
  let scan, hasRead, endJob;
  const jobEnd = new Promise(resolve => (endJob = resolve));
  phone.beforeDiskCall = async method => {
    if (scan && method === 'nextBatch' && ++batches === 2 && !endsFirst) {
      hasRead();
      await jobEnd;
    }
    if (!/^(unlink|rename|remove)/.test(method) || writes++ !== nth) return;
    scan = phone.tools.scanner.scan();
    await Promise.race([scan, new Promise(resolve => (hasRead = resolve))]);
  };
  const result = await job();
  endJob();
  await scan;
  phone.beforeDiskCall = () => {};
  await phone.settled();
  return result;
}

test("after any mix of scans, removals, additions, renames, shreds and restarts, every figure equals a fresh scan's", () =>
  fc.assert(
    fc.asyncProperty(
      trees(sizedFiles),
      scanSettings,
      fc.array(
        fc.tuple(
          fc.constantFrom(...Object.keys(ACTIONS)),
          picks,
          fc.option(fc.tuple(fc.nat(2), fc.boolean()), { freq: 2 })
        ),
        {
          maxLength: 8,
          size: 'max',
        }
      ),
      async (tree, settings, actions) => {
        const phone = await scanned(tree, settings);
        const untouched = phone.contents();
        for (const [action, numbers, behind] of [...actions, ['restart']]) {
          for (const path of (await withScanBehind(phone, behind, () =>
            ACTIONS[action](phone, numbers)
          )) ?? [])
            delete untouched[path];
          await expectAsFreshScan(phone);
        }
        expect(phone.contents()).toMatchObject(untouched);
      }
    ),
    { ...SEEDED, numRuns: 150 }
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
