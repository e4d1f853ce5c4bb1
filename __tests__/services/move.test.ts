import { movedFolderOf } from '@/services/operations/plan/move';
import { Speedometer } from '@/services/operations/runner/speedometer';
import { Review } from '@/services/operations/selection/review';

import {
  callsOf,
  cardToolsOf,
  moveAll,
  moveBack,
  onCard,
  reasonsOf,
  scanBoth,
  scannedWithCard,
} from '../support/move';
import { CARD, GB, LONG_AGO, MemoryPhone, ROOT, scanned } from '../support/phone';
import { openList, openSheet, rowsOf, tap } from '../support/selection';
import { filesOf, fillUp } from '../support/trash';
import { expectAsFreshScan } from '../support/views';

afterEach(() => jest.restoreAllMocks());

const figuresOf = phone => {
  const { totals, fileCount, folderCount, freeBytes } =
    cardToolsOf(phone).shown.state.getState().snapshot;
  return { totals, fileCount, folderCount, freeBytes };
};

test('a move keeps path, name and time, tells the gallery, and leaves true figures on both volumes', async () => {
  const phone = await scannedWithCard({ 'DCIM/Camera/🐊 #1.jpg': 'photo', 'empty.txt': '' });
  const result = await moveAll(phone);
  expect(result).toMatchObject({ doneCount: 2, doneBytes: 5, failures: [] });
  expect(result.freeSpace.map(({ before, after }) => after - before)).toEqual([5, -5]);
  expect([phone.contents(), onCard(phone)]).toEqual([
    {},
    { 'DCIM/Camera/🐊 #1.jpg': 'photo', 'empty.txt': '' },
  ]);
  expect(phone.tree.find(`${CARD}/empty.txt`).modifiedAt).toBe(LONG_AGO);
  expect(phone.android.mediaStoreLog).toContain(`${CARD}/DCIM/Camera/🐊 #1.jpg`);
  await expectAsFreshScan(await phone.launch());
  expect(figuresOf(phone)).toEqual(figuresOf(await scanBoth(phone)));
  expect(phone.app.history.jobs.items).toMatchObject([
    { action: 'move', freedBytes: 0, target: { label: 'SD card' } },
  ]);
});

test.each([
  ['', ''],
  ['/Pictures/Android', '/Pictures/Android'],
  ['/Android/media/com.whatsapp/WhatsApp/Media', '/WhatsApp/Media'],
  ['/android/MEDIA/org.example.maps/tiles', '/Example Maps/tiles'],
  ['/Android/media/com.whatsapp', '/WhatsApp'],
  ['/Android/media/Android/data', '/Android files/media/Android/data'],
  ['/Android', '/Android files'],
])('the files of %j go to %j', (folder, moved) =>
  expect(movedFolderOf(ROOT + folder, [{ root: ROOT }], { root: CARD })).toBe(CARD + moved)
);

test('a different file of that name stays, whatever its case, and the folder keeps its spelling', async () => {
  const phone = await scannedWithCard(
    { 'DCIM/a.jpg': 'new', 'DCIM/b': 'b' },
    { 'dcim/A.JPG': 'old', 'dcim/B/c': 'c' }
  );
  expect((await moveAll(phone)).placed.map(({ path }) => path).sort()).toEqual([
    `${CARD}/dcim/a (1).jpg`,
    `${CARD}/dcim/b (1)`,
  ]);
  expect(onCard(phone)).toEqual({
    'dcim/A.JPG': 'old',
    'dcim/a (1).jpg': 'new',
    'dcim/B/c': 'c',
    'dcim/b (1)': 'b',
  });
});

test('two files whose names differ only in case stay two, also when they are identical', async () => {
  const phone = await scannedWithCard(
    { 'a.jpg': 'x', 'A.jpg': 'x', 'A.JPG': 'x' },
    { 'a.jpg': 'x' }
  );
  await moveAll(phone);
  expect([phone.contents(), Object.values(onCard(phone))]).toEqual([{}, ['x', 'x', 'x']]);
});

test('an identical file there is proved and not copied, also under a free name and on a full card', async () => {
  const there = { 'a.jpg': 'same', 'b.jpg': 'other', 'b (1).jpg': 'mine' };
  const phone = await scannedWithCard({ 'a.jpg': 'same', 'b.jpg': 'mine' }, there, {
    totalBytes: 13,
  });
  const copies = callsOf(phone, 'copyRange');
  expect((await moveAll(phone)).doneCount).toBe(2);
  expect([copies, phone.contents(), onCard(phone)]).toEqual([[], {}, there]);
});

test.each([
  ['a new folder', {}, true],
  ['a folder that an interrupted move made', { 'WhatsApp/Media/.other': '' }, true],
  [
    'a folder with pictures of its own, which must not vanish',
    { 'WhatsApp/Media/own.jpg': 'x' },
    false,
  ],
])('pictures that a marker hid from the gallery, and %s', async (_what, there, isMarked) => {
  const app = 'Android/media/com.whatsapp';
  const phone = await scannedWithCard(
    { [`${app}/.nomedia`]: '', [`${app}/WhatsApp/Media/a.jpg`]: 'a' },
    there
  );
  await moveAll(phone);
  expect(onCard(phone)).toEqual({
    ...there,
    ...(isMarked && { 'WhatsApp/Media/.nomedia': '' }),
    'WhatsApp/Media/a.jpg': 'a',
  });
});

test('an identical file whose date was reset gets the true one', async () => {
  const phone = await scannedWithCard({ 'a.jpg': 'same' }, { 'a.jpg': 'same' });
  await moveAll(phone);
  expect(phone.tree.find(`${CARD}/a.jpg`).modifiedAt).toBe(LONG_AGO);
});

test("a free name is never another moved file's own", async () => {
  const phone = await scannedWithCard({ 'a.jpg': 'first', 'a (1).jpg': 'next' }, { 'a.jpg': 'x' });
  await moveAll(phone);
  expect(onCard(phone)).toEqual({ 'a.jpg': 'x', 'a (1).jpg': 'next', 'a (2).jpg': 'first' });
});

test('it works when the app can store nothing', async () => {
  const phone = await scannedWithCard({ 'a.mp4': GB, 'b.jpg': 'same' }, { 'b.jpg': 'same' });
  fillUp(phone);
  expect((await moveAll(phone)).doneCount).toBe(2);
});

test('progress moves inside a file, and tells the time left', async () => {
  const phone = await scannedWithCard({ 'a.mp4': 40 * 2 ** 20 });
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  phone.beforeDiskCall = method => void (method === 'syncPath' && (now += 500));
  const seen = new Map();
  phone.app.runner.task.state.subscribe(
    ({ progress }) => progress && seen.set(progress.doneBytes / 2 ** 20, progress)
  );
  await moveAll(phone);
  expect([seen.size, seen.get(10)]).toMatchObject([41, { done: 0, secondsLeft: 15 }]);
});

test('the time left starts afresh after the app was frozen', () => {
  const speedometer = new Speedometer();
  const at = (seconds, bytes) => {
    jest.spyOn(Date, 'now').mockReturnValue(seconds * 1000);
    return speedometer.secondsFor(100, bytes);
  };
  expect([at(0, 0), at(2, 20), at(15, 21), at(17, 61)]).toEqual([undefined, 10, undefined, 5]);
});

describe('moving back', () => {
  test('gives each file its path and its exact time, after a restart and in another time zone', async () => {
    const phone = await scannedWithCard(
      {
        'Android/media/com.whatsapp/v.mp4': { content: 'v', modifiedAt: LONG_AGO + 1234 },
        'a.jpg': 'new',
      },
      { 'a.jpg': 'old' }
    );
    const before = filesOf(phone);
    await moveAll(phone);
    await phone.settled();
    phone.tree.find(`${CARD}/WhatsApp/v.mp4`).modifiedAt += 3_600_000;
    await moveBack(await phone.launch());
    expect([filesOf(phone), onCard(phone)]).toEqual([before, { 'a.jpg': 'old' }]);
    await expectAsFreshScan(phone);
  });

  test('works for what had moved when the app died', async () => {
    const phone = await scannedWithCard({ 'Android/media/com.whatsapp/a.mp4': 2e8, 'b.mp4': 1e8 });
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
    const listed = new Promise(resolve =>
      phone.app.history.jobs.state.subscribe(({ items }) => items[0]?.receipt && resolve())
    );
    phone.onCall('setModifiedTime', 2, () => new Promise(() => {}));
    void moveAll(phone);
    await listed;
    await phone.settled();
    await moveBack(await phone.launch());
    expect(phone.has('Android/media/com.whatsapp/a.mp4')).toBe(true);
  });

  test('leaves on the card what it had before', async () => {
    const phone = await scannedWithCard({ 'a.jpg': 'same' }, { 'a.jpg': 'same' });
    await moveAll(phone);
    await moveBack(phone);
    expect([phone.contents(), onCard(phone)]).toEqual(Array(2).fill({ 'a.jpg': 'same' }));
  });

  test('takes an edited file with its new time, accounts for a missing one, and needs the card', async () => {
    const phone = await scannedWithCard({ 'a.txt': 'a', 'b.txt': 'b' });
    await moveAll(phone);
    phone.tree.addFile(`${CARD}/a.txt`, { content: 'edited', modifiedAt: LONG_AGO + 4000 });
    phone.tree.remove(`${CARD}/b.txt`);
    phone.pullCard();
    await expect(moveBack(phone)).rejects.toMatchObject({ reason: 'VOLUME_REMOVED' });
    phone.insertCard();
    expect((await moveBack(phone)).alreadyGone).toEqual([`${CARD}/b.txt`]);
    expect(filesOf(phone)).toEqual([`a.txt ${LONG_AGO + 4000} edited`]);
  });

  test("is forgotten for a shredded file's name", async () => {
    const phone = await scannedWithCard({ 'secret.pdf': 'mine' }, { 'secret.pdf': 'other' });
    await moveAll(phone);
    phone.add('secret.pdf');
    await phone.shred('secret.pdf');
    expect(await phone.app.history.receipts.filesOf(phone.app.history.jobs.items[0].id)).toBeNull();
  });
});

describe('the Review sheet', () => {
  async function sheetOn(phone, filter, action = null) {
    const list = await openList(phone, filter);
    list.set(rowsOf(list), true);
    return openSheet(phone, list, action);
  }
  const neededOn = ({ review: { state } }) =>
    new Promise(resolve =>
      state.subscribe(({ neededBytes }) => neededBytes !== null && resolve(neededBytes))
    );

  test('offers a move only with another volume that can be written', async () => {
    const old = new MemoryPhone({ 'a.jpg': 1 }, { apiLevel: 29 });
    old.insertCard();
    await (await old.launch()).scan();
    const counts = [];
    for (const phone of [old, await scanned({ 'a.jpg': 1 }), await scannedWithCard({ 'a.jpg': 1 })])
      counts.push((await sheetOn(phone, {})).review.moveTargets.length);
    expect(counts).toEqual([0, 0, 1]);
  });

  test('counts no space for what is there, and names the apps that will miss files', async () => {
    const phone = await scannedWithCard(
      { 'a.jpg': 'there', 'Android/media/com.whatsapp/b.jpg': 'new' },
      { 'A.jpg': 'there' }
    );
    const sheet = await sheetOn(phone, {}, 'move');
    expect(await neededOn(sheet)).toBe(3);
    expect(sheet.review.state.getState().ways.stakes.apps).toEqual(['WhatsApp']);
  });

  test("moves the camera's old videos from their suggestion", async () => {
    const phone = await scannedWithCard({
      'DCIM/old.mp4': 'old',
      'DCIM/new.mp4': { modifiedAt: Date.now() },
      'Movies/m.mp4': 1,
    });
    await (await sheetOn(phone, { suggestion: 'oldCameraVideos' }, 'move')).confirm();
    expect(onCard(phone)).toEqual({ 'DCIM/old.mp4': 'old' });
  });

  test('never turns a move whose card has gone into a deletion', async () => {
    const phone = await scannedWithCard({ 'Download/a.pdf': 1 });
    const { selection } = (await sheetOn(phone, {})).review;
    phone.pullCard();
    expect(
      (await Review.of(selection, phone.app, { action: 'move' })).state.getState().action
    ).toBe('trash');
  });

  test('moves a whole folder', async () => {
    const phone = await scannedWithCard({ 'Trip/day/a.jpg': 'a', 'Trip/todo/': 0 });
    const list = await openList(phone);
    tap(list, 'Trip');
    expect(reasonsOf(await (await openSheet(phone, list, 'move')).confirm())).toEqual([]);
    expect([phone.has('Trip'), onCard(phone)]).toEqual([false, { 'Trip/day/a.jpg': 'a' }]);
    expect([figuresOf(phone).folderCount, figuresOf(await scanBoth(phone)).folderCount]).toEqual([
      3, 3,
    ]);
  });
});
