import { DeviceError } from '@/services/platform/device/errors';

import { CARD, DAY, dieAt, launchWith, manyFiles, scanned, travelTo } from '../support/phone';

const FILES = { 'DCIM/a.jpg': 5, 'DCIM/b.jpg': 3, 'Download/旅行 🐊\n.zip': 2 };
const full = () => Promise.reject(new DeviceError('NO_SPACE'));
const indexFilesOf = phone => [...phone.files.keys()].filter(name => name.startsWith('index-'));
const needsAScan = phone =>
  expect([phone.snapshot, phone.index, indexFilesOf(phone)]).toEqual([null, null, []]);

afterEach(() => jest.restoreAllMocks());

test('after a restart the lists are there with no walk, and the figures before the index', async () => {
  const phone = await scanned(FILES);
  const [snapshot, files] = [phone.snapshot, phone.find()];
  phone.onCall('startWalk', 1, () => Promise.reject(new Error('No scan is expected')));
  const { readText } = phone.privateFiles;
  let firstPaint;
  phone.privateFiles.readText = name => {
    firstPaint ??= phone.tools.shown.state.getState();
    return readText(name);
  };
  await phone.launch();
  expect(firstPaint).toMatchObject({
    isLoading: true,
    index: null,
    snapshot: { totals: snapshot.totals },
  });
  expect([phone.snapshot.totals, phone.find()]).toEqual([snapshot.totals, files]);
});

test('a scan has its result before the first write of its save', async () => {
  const phone = await launchWith(FILES);
  phone.privateFiles.write = () => new Promise(() => {});
  expect((await phone.tools.scanner.scan()).fileCount).toBe(3);
  expect(phone.listed('media')).toHaveLength(2);
});

test('it takes under 70 bytes a file, and one removal writes a small part of it', async () => {
  const phone = await scanned(
    manyFiles(60_000, i => `DCIM/${i >> 4}/IMG_20260101_${100_000 + i}.jpg`)
  );
  const bytesOf = names => names.reduce((sum, name) => sum + phone.files.get(name).length, 0);
  const before = [...phone.files.keys()];
  const whole = bytesOf(before);
  expect(whole / 60_000).toBeLessThan(70);
  await phone.launch();
  await phone.app.runner.confirm({
    action: 'delete',
    tool: 'dashboard',
    files: phone.find({}, 'largest', 1),
    folders: [],
  });
  expect(bytesOf([...phone.files.keys()].filter(name => !before.includes(name)))).toBeLessThan(
    whole / 6
  );
  expect((await phone.launch()).snapshot.fileCount).toBe(59_999);
});

test.each([
  ['is missing', (files, name) => files.delete(name)],
  ['is cut short', (files, name) => files.set(name, files.get(name).slice(0, -8))],
  ['has one bit flipped', (files, name) => (files.get(name)[files.get(name).length - 9] ^= 1)],
])('when a file of it %s, the app needs a scan, and can scan', async (_how, damage) => {
  for (const ending of ['.txt', '.bin']) {
    const phone = await scanned(FILES);
    damage(
      phone.files,
      indexFilesOf(phone).find(name => name.endsWith(ending))
    );
    needsAScan(await phone.launch());
    await phone.scan();
    expect((await phone.launch()).snapshot.fileCount).toBe(3);
  }
});

test('a save that dies halfway leaves the scan before it, and no stray file', async () => {
  const phone = await scanned(FILES);
  const before = indexFilesOf(phone);
  phone.add('c.jpg');
  const { md5Of } = phone.privateFiles;
  await new Promise(died => {
    phone.privateFiles.md5Of = () => new Promise(died);
    void phone.tools.scanner.scan();
  });
  phone.privateFiles.md5Of = md5Of;
  expect([(await phone.launch()).snapshot.fileCount, indexFilesOf(phone)]).toEqual([3, before]);
});

describe('a removed file never comes back', () => {
  test('when the process dies right after it went', async () => {
    const phone = await scanned(FILES);
    await dieAt(phone, 'inspectFiles', () => phone.remove('DCIM/a.jpg'));
    expect(phone.has('DCIM/a.jpg')).toBe(false);
    needsAScan(await phone.launch());
  });

  test('when a scan is saved in the middle of the cleanup, and the process then dies', async () => {
    const phone = await scanned(FILES);
    await new Promise(died => {
      phone.beforeDiskCall = async method => {
        if (method === 'unlinkFiles') await phone.scan();
        if (method === 'getStats' && !phone.has('DCIM/a.jpg')) await new Promise(died);
      };
      void phone.remove('DCIM/a.jpg');
    });
    phone.beforeDiskCall = () => {};
    needsAScan(await phone.launch());
  });

  test.each([
    ['no file can be written', phone => (phone.privateFiles.write = full)],
    [
      'the store can be neither written nor cleared',
      phone => (phone.store.setItem = phone.store.multiRemove = full),
    ],
  ])('when %s', async (_how, fill) => {
    const phone = await scanned(FILES);
    fill(phone);
    expect((await phone.shred('DCIM/a.jpg', 1, { evenIfUnrecorded: true })).status).toBe('done');
    expect([phone.listed('media'), indexFilesOf(phone)]).toEqual([['DCIM/b.jpg'], []]);
    needsAScan(await phone.launch());
  });
});

describe.each([
  ['its record', 'store', 'getAllKeys'],
  ['its files', 'privateFiles', 'readBytes'],
])('after a launch that could not read %s', (_what, part, method) => {
  let phone;

  beforeEach(async () => {
    phone = await scanned(FILES);
    const failing = jest.spyOn(phone[part], method).mockRejectedValue(new DeviceError('IO'));
    expect((await phone.launch()).index).toBeNull();
    failing.mockRestore();
  });

  test('a shred still withdraws it', async () => {
    await phone.shred('DCIM/a.jpg');
    expect(indexFilesOf(phone)).toEqual([]);
    needsAScan(await phone.launch());
  });

  test('a scan that cannot be saved leaves it in place', async () => {
    const before = [...phone.files.keys()];
    phone.privateFiles.write = full;
    phone.add('c.jpg');
    await phone.scan();
    expect([(await phone.launch()).snapshot.fileCount, [...phone.files.keys()]]).toEqual([
      3,
      before,
    ]);
  });
});

test('a scan that a full disk could not take is saved once a cleanup has made room', async () => {
  const phone = await launchWith(FILES);
  const { write } = phone.privateFiles;
  phone.privateFiles.write = (...args) => (phone.has('DCIM/a.jpg') ? full() : write(...args));
  await phone.scan();
  expect(phone.notices).toEqual(['couldNotSave']);
  await phone.remove('DCIM/a.jpg');
  expect((await phone.launch()).listed('media')).toEqual(['DCIM/b.jpg']);
});

test("a card's index outlasts 30 days in the phone, and is dropped after 30 days out of it", async () => {
  const start = Date.now();
  const phone = await scanned(FILES);
  const card = () => phone.app.toolsFor(phone.app.volumes.mounted[1]);
  phone.insertCard();
  phone.tree.addFile(`${CARD}/Diary/private.pdf`);
  await phone.app.resume();
  await card().scanner.scan();
  await phone.settled();

  travelTo(start + 40 * DAY);
  await phone.launch();
  phone.pullCard();
  travelTo(start + 69 * DAY);
  expect((await phone.launch()).storedText).toContain('private.pdf');
  travelTo(start + 71 * DAY);
  expect((await phone.launch()).storedText).not.toMatch(/private|Diary/);
  phone.insertCard();
  await phone.app.resume();
  expect([card().shown.state.getState().snapshot, phone.snapshot.fileCount]).toEqual([null, 3]);
});

test('a scan over a day old asks for one refresh', async () => {
  const start = Date.now();
  const { scanner } = (await scanned(FILES)).tools;
  travelTo(start + 0.9 * DAY);
  expect(scanner.takeRefreshIfStale()).toBe(false);
  travelTo(start + 1.1 * DAY);
  expect([scanner.takeRefreshIfStale(), scanner.takeRefreshIfStale()]).toEqual([true, false]);
});
