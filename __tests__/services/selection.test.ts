import { selectionOf } from '@/services/operations/selection/givenFiles';
import { duplicateSelection } from '@/services/tools/duplicates/duplicateSelection';

import { copy, searched } from '../support/duplicates';
import { DAY, launchWith, manyFiles, scanned, travelTo } from '../support/phone';
import {
  noteOf,
  openList,
  openSheet,
  removeTicked,
  rowsOf,
  tap,
  tickedIn,
} from '../support/selection';

afterEach(() => jest.restoreAllMocks());

const left = phone => Object.keys(phone.contents()).sort();

/** Every step then lasts a whole slice, so that taps come in between any two. */
function slowDown() {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 5));
}

describe('what is spared on the Review sheet is unticked', () => {
  test('in a list', async () => {
    const phone = await scanned({ 'a.pdf': 1, 'b.pdf': 2, 'c.pdf': 3 });
    const list = await openList(phone, {});
    tap(list, 'a.pdf', 'b.pdf');
    const sheet = await openSheet(phone, list);
    sheet.set('a.pdf', false);
    await sheet.confirm();
    tap(list, 'c.pdf');
    await removeTicked(phone, list);
    expect(left(phone)).toEqual(['a.pdf']);
  });

  test("also after a row's own Delete", async () => {
    const phone = await scanned({ 'a.pdf': 2, 'b.pdf': 1 });
    const list = await openList(phone, {});
    tap(list, 'a.pdf', 'b.pdf');
    const sheet = await openSheet(
      phone,
      selectionOf([rowsOf(list)[0]], {
        index: phone.index,
        onUnticked: files => list.set(files, false),
      })
    );
    sheet.set('a.pdf', false);
    expect([await sheet.confirm(), await tickedIn(phone, list)]).toEqual([null, ['b.pdf']]);
  });

  test('in Duplicates', async () => {
    const phone = await searched({
      'Download/a.pdf': copy(0),
      'Download/b.pdf': copy(1),
      'Download/c.pdf': copy(2),
    });
    const selection = duplicateSelection(phone.tools.duplicates);
    const sheet = await openSheet(phone, selection);
    sheet.set('Download/a.pdf', false);
    await sheet.confirm();
    expect([left(phone), await tickedIn(phone, selection)]).toEqual([
      ['Download/a.pdf', 'Download/c.pdf'],
      [],
    ]);
  });

  test('in Cache, whose row then shows that it is partly ticked', async () => {
    const phone = await launchWith({ '.thumbnails/a': 1, '.thumbnails/b': 2 });
    const { selection } = phone.tools.cache;
    const [folder] = await phone.tools.cache.find();
    selection.set([folder], true);
    const sheet = await openSheet(phone, selection);
    sheet.set('.thumbnails/a', false);
    expect([selection.tickOf(folder), selection.total]).toEqual([
      'mixed',
      { folderCount: 1, bytes: 2 },
    ]);
    sheet.set('.thumbnails/b', false);
    sheet.set('.thumbnails/b', true);
    await sheet.confirm();
    expect([left(phone), selection.tickOf(folder)]).toEqual([['.thumbnails/a'], false]);
  });

  test('in Empty folders, with the folders above it', async () => {
    const phone = await launchWith({ 'A/B/': 0, 'A/C/': 0 });
    const { selection } = phone.tools.emptyFolders;
    await phone.tools.emptyFolders.find();
    selection.setAll(true);
    const sheet = await openSheet(phone, selection);
    sheet.set('A/B', false);
    expect(await sheet.confirm()).toMatchObject({ doneCount: 1, failures: [] });
    expect([phone.has('A/B'), await tickedIn(phone, selection)]).toEqual([true, []]);
  });
});

test("a tool's new search starts with nothing ticked", async () => {
  const phone = await launchWith({ '.thumbnails/a': 1, 'A/': 0 });
  const { cache, emptyFolders } = phone.tools;
  for (const tool of [cache, emptyFolders]) {
    const { selection } = tool;
    selection.set(await tool.find(), true);
    expect(await tickedIn(phone, selection)).toHaveLength(1);
    await tool.find();
    expect(await tickedIn(phone, selection)).toEqual([]);
  }
});

describe('on a slow phone with 20,000 files ticked', () => {
  let phone, list;
  beforeEach(async () => {
    phone = await scanned(manyFiles(20_000, i => `Trip/${i}.jpg`));
    list = await openList(phone, {});
    slowDown();
    list.dispatch({ type: 'all', seen: list.state.getState().ticked.list });
  });

  test('a row that is unticked before the sheet opens stays', async () => {
    const opening = openSheet(phone, list);
    for (let i = 0; i < 20; i++) await phone.device.pause();
    tap(list, '19999.jpg');
    const sheet = await opening;
    expect(sheet.rows).toHaveLength(19_999);
    await sheet.confirm();
    expect(left(phone)).toEqual(['Trip/19999.jpg']);
  });

  test('Confirm counts the tap just before it, runs once, and takes no tick after it', async () => {
    const sheet = await openSheet(phone, list);
    sheet.set('Trip/7.jpg', false);
    const confirmations = [sheet.confirm(), sheet.confirm()];
    sheet.set('Trip/7.jpg', true);
    expect(await Promise.all(confirmations)).toMatchObject([{ doneCount: 19_999 }, null]);
    expect(left(phone)).toEqual(['Trip/7.jpg']);
  });

  test('Cancel before the removal has begun stops it', async () => {
    const sheet = await openSheet(phone, list);
    sheet.set('Trip/7.jpg', false);
    const confirmation = sheet.confirm();
    sheet.review.close();
    expect([await confirmation, phone.index.fileCount]).toEqual([null, 20_000]);
  });
});

test('Confirm takes nothing that the sheet did not list', async () => {
  const phone = await scanned({ 'Trip/a.jpg': 1 });
  const list = await openList(phone);
  tap(list, 'Trip');
  const sheet = await openSheet(phone, list);
  phone.add('Trip/new.jpg');
  await phone.scan();
  sheet.set('Trip', true);
  await sheet.confirm();
  expect(left(phone)).toEqual(['Trip/new.jpg']);
});

test('files that a sync app puts back are not ticked', async () => {
  const phone = await scanned({ 'a.pdf': 1, 'b.pdf': 1 });
  const list = await openList(phone, {});
  tap(list, 'a.pdf', 'b.pdf');
  await removeTicked(phone, list);
  ['a.pdf', 'b.pdf'].forEach(name => phone.add(name));
  await phone.scan();
  expect([await tickedIn(phone, list), rowsOf(list).length, noteOf(list)]).toEqual([[], 2, null]);
});

test('files that grow old enough for the list do not join its Select all', async () => {
  const now = Date.UTC(2027, 0, 6);
  travelTo(now);
  const chat = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images';
  const phone = await scanned({
    [`${chat}/old.jpg`]: 1,
    [`${chat}/nearly.jpg`]: { sizeBytes: 1, modifiedAt: now - 364.75 * DAY },
  });
  const list = await openList(phone, { suggestion: 'oldChatMedia' });
  list.dispatch({ type: 'all', seen: list.state.getState().ticked.list });
  travelTo(now + DAY / 2);
  list.choose({ sort: 'oldest' });
  expect([await tickedIn(phone, list), rowsOf(list).length]).toEqual([[`${chat}/old.jpg`], 2]);
});

test('after a new scan, a tick holds only for a file that is as it was', async () => {
  const phone = await scanned({ 'same.pdf': 8, 'edited.pdf': 2, 'gone.pdf': 4 });
  const list = await openList(phone, {});
  const rows = rowsOf(list);
  list.set(rows, true);
  phone.add('edited.pdf', 3);
  phone.add('new.pdf');
  phone.tree.remove(phone.at('gone.pdf'));
  await phone.scan();
  expect([await tickedIn(phone, list), noteOf(list)]).toEqual([['same.pdf'], 'changed']);
  expect(rows.map(row => list.tickOf(row))).toEqual([true, false, false]);
});

test('a file that a removal found changed loses its tick, and one that was refused keeps it', async () => {
  const phone = await scanned({ 'a.pdf': 1, 'Locked/b.pdf': 1 });
  const list = await openList(phone, {});
  list.set(rowsOf(list), true);
  phone.add('a.pdf', 5);
  phone.node('Locked').refuses = 'writing';
  await removeTicked(phone, list);
  expect(await tickedIn(phone, list)).toEqual(['Locked/b.pdf']);
});

test('a plan starts with its largest files, and has each file once', async () => {
  const phone = await scanned(manyFiles(150, i => `${i}.pdf`));
  const list = await openList(phone, {});
  list.dispatch({ type: 'all', seen: list.state.getState().ticked.list });
  const sizes = (await openSheet(phone, list)).rows.map(({ sizeBytes }) => sizeBytes);
  expect([sizes.slice(0, 3), sizes.length, new Set(sizes).size]).toEqual([
    [150, 149, 148],
    150,
    150,
  ]);
});
