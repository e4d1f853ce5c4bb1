import { fileListOf } from '@/services/query/fileList';
import { planOf, selectedOf } from '@/services/selection/selectedFiles';
import { EVERYTHING, NOTHING, withItems } from '@/services/selection/selection';
import { runAtOnce } from '@/services/tasks/steps';

import { manyFiles, scanned } from '../support/phone';

const rootListOf = phone =>
  runAtOnce(
    fileListOf(
      phone.index,
      { filter: { beneath: [phone.root] }, sort: 'largest', browsing: phone.root, rowCount: 100 },
      phone.context
    )
  );
const rowsNamed = (phone, names) =>
  rootListOf(phone).rows.filter(row => names.includes(phone.relative(row)));
const ticking = (phone, ...names) => withItems(NOTHING, rowsNamed(phone, names), true);
const planFor = (phone, selection) =>
  runAtOnce(
    planOf(runAtOnce(selectedOf(rootListOf(phone), selection, phone.context)), phone.context)
  );
const remove = (phone, selection) => phone.app.cleaner.confirm(planFor(phone, selection));

test('a whole folder goes file by file, and then its folders', async () => {
  const phone = await scanned({
    'Trip/a.jpg': 1,
    'Trip/day/b.jpg': 2,
    'Trip/empty/': 0,
    'Trip 2/c.jpg': 4,
  });
  expect(await remove(phone, ticking(phone, 'Trip'))).toMatchObject({
    removedCount: 5,
    freedBytes: 3,
    failures: [],
    hasLeftovers: false,
  });
  expect([...phone.node('').children.keys()]).toEqual(['Trip 2']);
});

test.each([
  ['a hidden file', phone => phone.add('Trip/day/.notes'), true],
  ['a hidden folder', phone => phone.add('Trip/day/.git/HEAD'), true],
  [
    'a protected folder',
    phone =>
      phone.add('Trip/day/keep/x') && phone.app.protectedFolders.protect(phone.at('Trip/day/keep')),
    true,
  ],
  ['a file that came after the scan', phone => phone.add('Trip/day/late.jpg'), false],
])('%s stays with its folders, and the summary says so', async (_what, add, isScanned) => {
  const phone = await scanned({ 'Trip/day/a.jpg': 1, 'Trip/other/b.jpg': 2 });
  await add(phone);
  if (isScanned) await phone.scan();
  expect(await remove(phone, ticking(phone, 'Trip'))).toMatchObject({
    removedCount: 3,
    freedBytes: 3,
    failures: [],
    hasLeftovers: true,
  });
  expect([Object.keys(phone.contents()).length, phone.has('Trip/other')]).toEqual([1, false]);
});

test('Select all less one folder takes the rest, and a standard folder is only emptied', async () => {
  const phone = await scanned({ 'Download/sub/a.pdf': 1, 'Stay/b.jpg': 2, 'top.pdf': 4 });
  const summary = await remove(phone, withItems(EVERYTHING, rowsNamed(phone, ['Stay']), false));
  expect(summary).toMatchObject({ removedCount: 3, freedBytes: 5, failures: [] });
  expect([Object.keys(phone.contents()), phone.has('Download')]).toEqual([['Stay/b.jpg'], true]);
});

test('after a new scan, a tick holds only for a file that is as it was', async () => {
  const phone = await scanned({ 'same.pdf': 1, 'edited.pdf': 2, 'gone.pdf': 4 });
  const selection = ticking(phone, 'same.pdf', 'edited.pdf', 'gone.pdf');
  phone.add('edited.pdf', 3);
  phone.tree.remove(phone.at('gone.pdf'));
  await phone.scan();
  expect(planFor(phone, selection).files.map(phone.relative)).toEqual(['same.pdf']);
});

test('a plan starts with its largest files, and has each file once', async () => {
  const phone = await scanned(manyFiles(150, i => `${i}.pdf`));
  const sizes = planFor(phone, EVERYTHING).files.map(({ sizeBytes }) => sizeBytes);
  expect([sizes.slice(0, 3), sizes.length, new Set(sizes).size]).toEqual([
    [150, 149, 148],
    150,
    150,
  ]);
});
