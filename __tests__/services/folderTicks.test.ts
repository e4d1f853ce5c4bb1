import { hasTicks } from '@/services/operations/selection/listTicks';

import { scanned } from '../support/phone';
import {
  noteOf,
  openList,
  openSheet,
  removeTicked,
  rowsOf,
  tap,
  tickedIn,
} from '../support/selection';

const stayedOf = (phone, { stayedFolders }) =>
  stayedFolders.map(folder => `${phone.relative(folder)}: ${folder.reason}`);

async function showsBar(list) {
  await list.settled();
  return hasTicks(list.state.getState().ticked);
}

const selectAll = list => list.dispatch({ type: 'all', seen: list.state.getState().ticked.list });

test('a whole folder goes file by file, and then its folders', async () => {
  const phone = await scanned({
    'Trip/a.jpg': 1,
    'Trip/day/b.jpg': 2,
    'Trip/empty/': 0,
    'Trip 2/c.jpg': 4,
  });
  const list = await openList(phone);
  tap(list, 'Trip');
  expect(await removeTicked(phone, list)).toMatchObject({
    doneCount: 5,
    freedBytes: 3,
    failures: [],
    stayedFolders: [],
  });
  expect([...phone.node('').children.keys()]).toEqual(['Trip 2']);
});

test.each([
  ['Trip/day: hidden', phone => phone.add('Trip/day/.nomedia') && phone.scan()],
  ['Trip/day: hidden', phone => phone.add('Trip/day/.git/HEAD') && phone.scan()],
  ['Trip/day: filled', phone => phone.add('Trip/day/late.jpg')],
  [
    'Trip/day/keep: protected',
    async phone => {
      phone.add('Trip/day/keep/x');
      await phone.app.protectedFolders.protect(phone.at('Trip/day/keep'));
      await phone.scan();
    },
  ],
  [
    'Trip/day/deep: unscanned',
    async phone => {
      phone.add('Trip/day/deep/x');
      await phone.app.preferences.update({ scanDepth: 3 });
      await phone.scan();
    },
  ],
])('the result says "%s", and the tick goes', async (stayed, prepare) => {
  const phone = await scanned({ 'Trip/day/a.jpg': 5, 'Trip/other/b.jpg': 2 });
  await prepare(phone);
  const list = await openList(phone);
  tap(list, 'Trip');
  const summary = await removeTicked(phone, list);
  expect(summary).toMatchObject({ doneCount: 3, freedBytes: 7, failures: [] });
  expect([stayedOf(phone, summary), await showsBar(list)]).toEqual([[stayed], false]);
  expect([Object.keys(phone.contents()).length, phone.has('Trip/other')]).toEqual([1, false]);
});

test('Select all less one folder takes the rest, and a standard folder is only emptied', async () => {
  const phone = await scanned({ 'Recordings/sub/a.m4a': 1, 'Stay/b.jpg': 2, 'top.pdf': 4 });
  const list = await openList(phone);
  selectAll(list);
  await list.settled();
  tap(list, 'Stay');
  const summary = await removeTicked(phone, list);
  expect(summary).toMatchObject({ doneCount: 3, freedBytes: 5, failures: [] });
  expect([stayedOf(phone, summary), await showsBar(list)]).toEqual([
    ['Recordings: standard'],
    false,
  ]);
  expect([Object.keys(phone.contents()), phone.has('Recordings')]).toEqual([['Stay/b.jpg'], true]);
});

test.each([
  ['Android', { 'Android/data/': 0, 'Android/obb/': 0, 'Android/media/com.a/x': 1 }, null],
  ['A', { 'A/B/x': 1, 'A/C/y': 1, 'A/z': 1 }, { scanDepth: 2 }],
])('Select all in %s ticks nothing that cannot be unticked', async (folder, files, settings) => {
  const phone = await scanned(files, settings);
  const list = await openList(phone, null, phone.at(folder));
  selectAll(list);
  await list.settled();
  const ticked = rowsOf(list).filter(row => list.tickOf(row));
  expect(ticked).toHaveLength(1);
  list.set(ticked, false);
  expect(await showsBar(list)).toBe(false);
});

test('a tap on a folder in which nothing can go says so', async () => {
  const phone = await scanned({ 'Vault/.nomedia': 0 });
  const list = await openList(phone);
  tap(list, 'Vault');
  expect([await showsBar(list), noteOf(list), await openSheet(phone, list)]).toEqual([
    false,
    'nothingToRemove',
    null,
  ]);
});

test.each([
  ['Trip/day/a.jpg', ['Trip/c.jpg', 'Trip/day/b.jpg']],
  ['Trip/day', ['Trip/c.jpg']],
])('sparing %s unticks the folders above it, so ticks and count agree', async (spared, going) => {
  const phone = await scanned({ 'Trip/day/a.jpg': 1, 'Trip/day/b.jpg': 1, 'Trip/c.jpg': 1 });
  const list = await openList(phone);
  tap(list, 'Trip');
  const sheet = await openSheet(phone, list);
  sheet.set(spared, false);
  expect(await tickedIn(phone, list)).toEqual(going);
  expect(sheet.rows.filter(row => list.tickOf(row) === true).map(phone.relative)).toEqual(going);
  expect(list.tickOf(rowsOf(list)[0])).toBe('mixed');
});

test('a folder stays ticked through a scan, but not with what it has gained', async () => {
  const phone = await scanned({ 'Same/a': 1, 'Grown/b': 1, 'Nested/c': 1 });
  const list = await openList(phone);
  selectAll(list);
  await list.settled();
  phone.add('Grown/new');
  phone.add('Nested/new/');
  await phone.scan();
  expect(await tickedIn(phone, list)).toEqual(['Grown/b', 'Nested/c', 'Same', 'Same/a']);
});

test.each(['a.jpg', 'Trip'])('two quick taps on %s leave it unticked', async name => {
  const phone = await scanned({ 'a.jpg': 1, 'Trip/b.jpg': 1 });
  const list = await openList(phone);
  tap(list, name, name);
  expect(await tickedIn(phone, list)).toEqual([]);
});

test('a folder that is ticked again on the sheet leaves out what a scan has found in it since', async () => {
  const phone = await scanned({ 'Trip/a.jpg': 1 });
  const list = await openList(phone);
  tap(list, 'Trip');
  const sheet = await openSheet(phone, list);
  phone.add('Trip/new.jpg');
  await phone.scan();
  sheet.set('Trip', false);
  sheet.set('Trip', true);
  expect(await tickedIn(phone, list)).toEqual(['Trip/a.jpg']);
});
