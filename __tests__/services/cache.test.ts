import { planToDelete } from '@/services/operations/plan/plan';

import { launchWith, scanned } from '../support/phone';

const TREE = {
  '.thumbnails/a.jpg': true,
  'DCIM/.thumbnails/1.jpg': true,
  'pictures/.Thumbnails/deep/2.jpg': true,
  'Android/data/com.a/cache/.hidden/x': true,
  'Android/media/com.b/.cache/y': true,
  'DCIM/.thumbnails/.nomedia': false,
  'DCIM/.thumbnails/.trashed-1-photo.jpg': false,
  'DCIM/Trip/.thumbnails/3.jpg': false,
  'Work/.thumbnails/4.jpg': false,
  'Work/cache/notes.txt': false,
  'Android/.Trash/x.jpg': false,
  'Android/data/com.a/cache/.Trash/x.jpg': false,
  'Android/media/.Trash/cache/x.jpg': false,
  'Android/data/cache/x': false,
  'Android/obb/com.a/cache/x': false,
  'Android/media/com.b/Documents/cache/notes.txt': false,
};
const FILES = Object.fromEntries(Object.keys(TREE).map(path => [path, 10]));
const clear = (phone, items) =>
  phone.app.runner.confirm(
    planToDelete(
      'cache',
      items.flatMap(item => item.files)
    )
  );

test('clearing takes exactly the cache files, whatever the scan settings, and leaves the folders', async () => {
  const phone = await launchWith(FILES, { scanDepth: 1, showHidden: false });
  await clear(phone, await phone.tools.cache.find());
  expect(Object.fromEntries(Object.keys(TREE).map(path => [path, !phone.has(path)]))).toEqual(TREE);
  expect([phone.has('.thumbnails'), phone.tools.cache.state.getState().result]).toEqual([true, []]);
});

test('each folder says whose cache it is', async () => {
  const phone = await launchWith({
    '.thumbnails/a': 3,
    'DCIM/.thumbnails/b': 2,
    'Android/media/com.whatsapp/cache/c': 1,
  });
  expect((await phone.tools.cache.find()).map(({ owner }) => owner)).toEqual([
    { kind: 'thumbnails' },
    { kind: 'thumbnails', folder: 'DCIM' },
    { kind: 'otherApp', name: 'WhatsApp' },
  ]);
});

test('what Android names for this app is listed once, and what is out of reach is not', async () => {
  const phone = await launchWith({
    'Android/data/app.storagecleaner/cache/x': 5,
    'Android/media/com.b/cache/y': 9,
  });
  phone.tree.addFile('/data/own/cache/z', { sizeBytes: 3 });
  phone.cacheDirs.push(
    '/data/own/cache',
    phone.at('Android/data/app.storagecleaner/cache'),
    '/data/missing'
  );
  phone.node('Android/media').refuses = 'reading';
  expect(
    (await phone.tools.cache.find()).map(({ owner, sizeBytes }) => [owner.kind, sizeBytes])
  ).toEqual([
    ['thisApp', 5],
    ['thisApp', 3],
  ]);
});

test.each([
  ['with the index', false],
  ['after a cold start', true],
])('%s, totals lose only the cache files that the scan had counted', async (_when, relaunch) => {
  const phone = await scanned({
    'DCIM/.thumbnails/1.jpg': 1,
    'Android/data/com.a/cache/x': 2,
    'DCIM/a.jpg': 4,
  });
  if (relaunch) await phone.launch();
  await clear(phone, await phone.tools.cache.find());
  expect(phone.snapshot).toMatchObject({
    usedBytes: 4,
    fileCount: 1,
    totals: { media: { bytes: 4 }, apps: { bytes: 0 } },
  });
});

test('a file that is removed while the search runs is not listed', async () => {
  const phone = await scanned({
    'Android/media/a/cache/x': 2,
    'Android/media/a/cache/y': 1,
    'Android/media/b/cache/z': 1,
  });
  phone.beforeDiskCall = (method, [, root]) =>
    method === 'startWalk' && root.endsWith('b/cache') && phone.remove('Android/media/a/cache/x');
  const items = await phone.tools.cache.find();
  expect(items.flatMap(({ files }) => files.map(phone.relative))).toEqual([
    'Android/media/a/cache/y',
    'Android/media/b/cache/z',
  ]);
});

describe("Android's own dialog", () => {
  const CACHE = 'Android/data/com.a/cache/x';

  test.each([
    [-1, 700, 'cleared'],
    [0, 0, 'cancelled'],
    [5, 700, 'failed'],
  ])(
    'with the result %d, having freed %d bytes, has %s',
    async (resultCode, freeBytesChange, answer) => {
      const phone = await launchWith({ [CACHE]: 700, 'a.jpg': 9 });
      // What changed before the dialog is not its doing.
      phone.add('b.jpg', 50);
      phone.system.startActivity = async action => {
        expect(action).toBe('android.os.storage.action.CLEAR_APP_CACHE');
        if (freeBytesChange) phone.tree.remove(phone.at(CACHE));
        return { resultCode };
      };
      expect(await phone.app.clearAppCaches()).toEqual({ answer, freeBytesChange });
    }
  );

  test('may be missing', async () => {
    const phone = await launchWith({});
    phone.system.startActivity = () => Promise.reject(new Error('No Activity found'));
    expect((await phone.app.clearAppCaches()).answer).toBe('unavailable');
  });

  test('brings the breakdown up to date', async () => {
    const phone = await scanned({ [CACHE]: 700, 'a.jpg': 9 });
    phone.system.startActivity = async () => {
      phone.tree.remove(phone.at(CACHE));
      return { resultCode: -1 };
    };
    await phone.app.clearAppCaches();
    expect(phone.snapshot.usedBytes).toBe(9);
  });

  test.each(['Android', 'android/DATA/com.a'])(
    'is not opened while %s is protected',
    async folder => {
      const phone = await launchWith({ [CACHE]: 700 });
      phone.system.startActivity = jest.fn();
      await phone.app.protectedFolders.protect(phone.at(folder));
      await expect(phone.app.clearAppCaches()).rejects.toMatchObject({ reason: 'PROTECTED' });
      expect(phone.system.startActivity).not.toHaveBeenCalled();
    }
  );
});

test('a row loses its tick to a new protection, and has its files back when that ends', async () => {
  const phone = await launchWith({ 'DCIM/.thumbnails/a': 3 });
  const { cache } = phone.tools;
  const { protectedFolders } = phone.app;
  cache.selection.set(await cache.find(), true);
  await protectedFolders.protect(phone.at('DCIM'));
  await cache.settled();
  expect(cache.state.getState().result).toMatchObject([{ sizeBytes: 0, protectedCount: 1 }]);
  await protectedFolders.unprotect({ volumeId: 'primary', path: 'DCIM' });
  await cache.settled();
  expect(cache.state.getState().result).toMatchObject([{ sizeBytes: 3, protectedCount: 0 }]);
  expect(cache.selection.total.folderCount).toBe(0);
});
