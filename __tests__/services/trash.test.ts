import { selectionOf } from '@/services/operations/selection/givenFiles';
import { DeviceError } from '@/services/platform/device/errors';
import { binOwnerAt } from '@/services/storage/categories/placeOf';

import { DAY, MemoryPhone, scanned, travelTo } from '../support/phone';
import { openList, openSheet, tap } from '../support/selection';
import { filesOf, fillUp, restoreAll, run, trash, trashedOf } from '../support/trash';
import { expectAsFreshScan } from '../support/views';

const NOW = Date.UTC(2027, 0, 6);
const PREFIX = `.trashed-${(NOW + 30 * DAY) / 1000}-`;
const CHAT = 'Android/media/com.whatsapp/WhatsApp';
const pathsOf = phone => Object.keys(phone.contents()).sort();
const reasonsOf = ({ failures }) => failures.map(({ reason }) => reason);
const sheetOn = (phone, files) =>
  openSheet(phone, selectionOf(files, { index: phone.index }), null);

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

test.each(['a.jpg', 'plain', '🐊 #1%20.JPG', 'line\nbreak.pdf', 'مستند.pdf', '.trashed-x.pdf'])(
  "%j gets Android's trash name, frees nothing, and comes back exactly",
  async name => {
    const phone = await scanned({ [`Trip/${name}`]: 9 }, { showHidden: true });
    const before = filesOf(phone, String);
    expect(await trash(phone, `Trip/${name}`)).toMatchObject({
      doneCount: 1,
      doneBytes: 9,
      freedBytes: 0,
    });
    expect(pathsOf(phone)).toEqual([`Trip/${PREFIX}${name}`]);
    await expectAsFreshScan(await phone.launch());
    await restoreAll(phone);
    expect(filesOf(phone, String)).toEqual(before);
    await expectAsFreshScan(await phone.launch());
  }
);

test.each([
  [
    'delete',
    [
      'Download/a.pdf',
      `${CHAT}/Media/WhatsApp Video/a.mp4`,
      'Pictures/Screenshots/a.png',
      'DCIM/Screenshot_1.png',
    ],
  ],
  [
    'delete',
    [
      'game.apk',
      'Movies/a.mkv',
      'music/A/a.mp3',
      'Podcasts/a.mp3',
      `${CHAT}/Databases/msgstore-2026-01-01.1.db.crypt14`,
    ],
  ],
  ...[
    'DCIM/Camera/a.mp4',
    'Recordings/a.m4a',
    'Music/Recordings/a.m4a',
    'Movies/Screen recordings/a.mp4',
    'Documents/a.pdf',
    `${CHAT}/Databases/msgstore.db.crypt14`,
    'Download/signal.backup',
    'Download/Backups/a.zip',
    'Music/Synced/a.mp3',
  ].map(path => ['trash', ['Download/a.pdf', path]]),
])('the sheet starts on %s for %j', async (action, paths) => {
  const others = ['Music/Synced/.stfolder/', `${CHAT}/Databases/msgstore-2026-02-01.1.db.crypt14`];
  const phone = await scanned(Object.fromEntries([...paths, ...others].map(path => [path, 1])));
  const { review, confirm } = await sheetOn(phone, phone.planFor(...paths).files);
  expect([review.canTrash, (await confirm()).action]).toEqual([true, action]);
});

test('it names what is at stake, and an untick never turns Trash into Delete', async () => {
  const phone = await scanned({
    'DCIM/a.jpg': 1,
    'Backup/b.zip': 1,
    'Sync/c.pdf': 1,
    'Sync/.stfolder/': 0,
    'Download/d.pdf': 1,
  });
  const sheet = await sheetOn(phone, phone.find());
  expect(sheet.review.state.getState().ways.stakes).toEqual({
    camera: 1,
    backup: 1,
    synced: 1,
    own: 3,
    apps: [],
  });
  ['DCIM/a.jpg', 'Backup/b.zip', 'Sync/c.pdf'].forEach(name => sheet.set(name, false));
  expect(await sheet.confirm()).toMatchObject({ action: 'trash', doneCount: 1 });
});

test("what is in a trash already can only be deleted, and a tool's files too", async () => {
  const phone = await scanned({
    'DCIM/.trashed-5-a.jpg': 1,
    '.FilesByGoogleTrash/b.jpg': 1,
    'DCIM/c.jpg': 1,
    '.thumbnails/d': 1,
  });
  const { cache } = phone.tools;
  cache.selection.set(await cache.find(), true);
  for (const { review } of [
    await sheetOn(phone, trashedOf(phone)),
    await openSheet(phone, cache.selection, null),
  ])
    expect([review.canTrash, review.state.getState().action]).toEqual([false, 'delete']);
  expect(reasonsOf(await run(phone, 'trash', trashedOf(phone)))).toEqual([
    'ALREADY_IN_TRASH',
    'ALREADY_IN_TRASH',
  ]);
  expect(await (await sheetOn(phone, phone.find())).confirm()).toMatchObject({
    itemCount: 1,
    failures: [],
  });
});

test("a restore takes what other apps put in Android's trash, and leaves an app's own bin to it", async () => {
  const phone = await scanned({ 'DCIM/.trashed-5-a.jpg': 2, '.FilesByGoogleTrash/b.jpg': 1 });
  expect(reasonsOf(await restoreAll(phone))).toEqual(['NOT_IN_TRASH']);
  expect(pathsOf(phone)).toEqual(['.FilesByGoogleTrash/b.jpg', 'DCIM/a.jpg']);
  expect(
    ['.FilesByGoogleTrash', 'Android/.Trash/com.sec.android.gallery3d', '.trash'].map(path =>
      binOwnerAt(phone.at(path), phone.app.volumes.mounted)
    )
  ).toEqual(['Files by Google', 'Samsung Gallery', null]);
});

test('where its name is taken, a restored file gets a free one, and the result says so', async () => {
  const phone = await scanned({
    'a.jpg': 'new',
    'a (1).jpg': 'other',
    '.trashed-5-a.jpg': 'oldest',
    '.trashed-6-a.jpg': 'old',
  });
  const { placed, failures } = await restoreAll(phone);
  expect(phone.contents()).toEqual({
    'a.jpg': 'new',
    'a (1).jpg': 'other',
    'a (2).jpg': 'oldest',
    'a (3).jpg': 'old',
  });
  expect([failures, placed.map(({ hasOtherName }) => hasOtherName)]).toEqual([[], [true, true]]);
  await expectAsFreshScan(phone);
});

test.each([
  ['NAME_TOO_LONG', `d/${'x'.repeat(240)}.jpg`, () => {}],
  ['DENIED', 'd/a.jpg', phone => (phone.node('d').refuses = 'writing')],
  ['CHANGED', 'd/a.jpg', phone => phone.add('d/a.jpg', 5)],
  ['PROTECTED', 'd/a.jpg', phone => phone.app.protectedFolders.protect(phone.at('d'))],
])('a file that cannot be trashed stays, with the reason %s', async (reason, path, prepare) => {
  const phone = await scanned({ [path]: 1 });
  await prepare(phone);
  expect([reasonsOf(await trash(phone, path)), pathsOf(phone)]).toEqual([[reason], [path]]);
});

test('a protection does not keep a file in the trash', async () => {
  const phone = await scanned({ 'Tax/.trashed-5-a.pdf': 1 });
  await phone.app.protectedFolders.protect(phone.at('Tax'));
  await restoreAll(phone);
  expect(pathsOf(phone)).toEqual(['Tax/a.pdf']);
});

test('trashed files leave the other suggestions, and are found by their real names', async () => {
  const phone = await scanned({ 'Download/game.apk': 1 });
  await trash(phone, 'Download/game.apk');
  expect(
    ['installers', 'oldDownloads', 'trash', 'downloads'].map(id => phone.listed(id).length)
  ).toEqual([0, 0, 1, 1]);
  expect(
    ['game', 'trashed', PREFIX.slice(9, -1)].map(search => phone.match({ search }).fileCount)
  ).toEqual([1, 0, 0]);
});

describe('a whole folder', () => {
  async function trashed() {
    const phone = await scanned({
      'Trip/day/a.jpg': 2,
      'Trip/b.jpg': 1,
      'Trip/empty/': 0,
      'Unrelated/': 0,
    });
    const list = await openList(phone);
    tap(list, 'Trip');
    await (await openSheet(phone, list, null)).confirm();
    expect(trashedOf(phone)).toHaveLength(2);
    return phone;
  }

  test('comes back with its empty subfolders', async () => {
    const phone = await trashed();
    await restoreAll(phone);
    expect([pathsOf(phone), phone.has('Trip/empty')]).toEqual([
      ['Trip/b.jpg', 'Trip/day/a.jpg'],
      true,
    ]);
  });

  test.each([
    [2, false, ['Trip', 'Trip/day']],
    [1, true, ['Trip']],
    [2, true, []],
  ])(
    'after %d of its files are deleted (with emptied folders: %s) leaves %j',
    async (count, takesEmptiedFolders, left) => {
      const phone = await trashed();
      const sheet = await sheetOn(phone, trashedOf(phone).slice(0, count));
      sheet.review.choose({ takesEmptiedFolders });
      expect((await sheet.confirm()).failures).toEqual([]);
      expect(['Trip', 'Trip/day', 'Unrelated'].filter(path => phone.has(path))).toEqual([
        ...left,
        'Unrelated',
      ]);
    }
  );
});

test("it all works when nothing can be written, and after the app's data is cleared", async () => {
  const phone = new MemoryPhone({ 'DCIM/a.jpg': 3 });
  const before = filesOf(phone, String);
  fillUp(phone);
  await (await phone.launch()).scan();
  await run(phone, 'restore', (await trash(phone, 'DCIM/a.jpg')).placed);
  expect((await trash(phone, 'DCIM/a.jpg')).doneCount).toBe(1);
  travelTo(NOW + 29 * DAY);
  await (await phone.launch()).scan();
  await restoreAll(phone);
  expect([filesOf(phone, String), phone.storedText]).toEqual([before, '']);
});

test('on Android 11, MediaStore hears of both names', async () => {
  const phone = await scanned({ 'a.jpg': 1 }, null, { apiLevel: 30 });
  await trash(phone, 'a.jpg');
  expect(phone.android.mediaStoreLog).toEqual(['a.jpg', `${PREFIX}a.jpg`].map(phone.at));
});

test('a file that another app deleted is not counted as trashed when the call breaks off', async () => {
  const phone = await scanned({ 'a.jpg': 1 });
  phone.onCall('renameFiles', 1, () => {
    phone.tree.remove(phone.at('a.jpg'));
    throw new DeviceError('IO');
  });
  expect(await trash(phone, 'a.jpg')).toMatchObject({
    doneCount: 0,
    alreadyGone: [phone.at('a.jpg')],
  });
  await expectAsFreshScan(phone);
});

test('batches that go side by side come from different folders, and every file goes once', async () => {
  const names = Array.from({ length: 1700 }, (_, i) => `${Math.floor(i / 600)}/${i}.jpg`);
  const phone = await scanned(Object.fromEntries(names.map(name => [name, 1])));
  const folders = [];
  phone.beforeDiskCall = (method, [, paths]) => {
    if (method === 'renameFiles') folders.push(phone.relative({ path: paths[0] })[0]);
  };
  expect(await trash(phone, ...names)).toMatchObject({ doneCount: 1700, alreadyGone: [] });
  expect(folders.slice(0, 3)).toEqual(['0', '1', '2']);
  await expectAsFreshScan(phone);
});
