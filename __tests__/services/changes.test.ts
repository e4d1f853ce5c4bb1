import { baselineOf, changesBetween } from '@/services/storage/scan/snapshots';

import { DAY, GB, LONG_AGO, manyFiles, MB, scanned, travelTo } from '../support/phone';

const NOON = new Date(2027, 0, 6, 12).getTime();
beforeEach(() => travelTo(NOON));
afterEach(() => jest.restoreAllMocks());

const growthOf = async phone =>
  (await phone.tools.shown.growth()).map(grown => [phone.relative(grown), grown.bytes]);
const baseline = phone => baselineOf(phone.app.scans.snapshots.items, phone.snapshot);
const fresh = sizeBytes => ({ sizeBytes, modifiedAt: NOON });

async function growthAfter(before, added, moves = {}) {
  const phone = await scanned(before);
  for (const [from, to] of Object.entries(moves)) {
    const node = phone.node(from);
    phone.tree.remove(phone.at(from));
    if (to) phone.tree.put(phone.at(to), node);
  }
  for (const [path, size] of Object.entries(added)) phone.add(path, fresh(size));
  await phone.scan();
  return growthOf(phone);
}

test('the folder that really grew is named, and not its ancestors', async () => {
  const before = { 'a/b/c/old.mp4': 50 * MB, 'a/other.pdf': 5 * MB, 'still/x': 90 * MB };
  expect(
    await growthAfter(before, { 'a/b/c/new.mp4': 200 * MB, 'New/Trip/1.jpg': 30 * MB })
  ).toEqual([
    ['a/b/c', 200 * MB],
    ['New/Trip', 30 * MB],
  ]);
});

test('growth spread over many small subfolders is their parent’s', async () =>
  expect(
    await growthAfter(
      { x: MB },
      manyFiles(
        50,
        i => `chats/${i}/a.jpg`,
        () => 200_000
      )
    )
  ).toEqual([['chats', 10 * MB]]));

test('60 albums are Music, and it comes before three smaller folders', async () => {
  const albums = manyFiles(
    60,
    i => `Music/Artist ${i % 20}/Album ${i}/a.flac`,
    () => 80 * MB
  );
  const others = manyFiles(
    3,
    i => `Other ${i}/a.mp4`,
    i => 100 * MB + i
  );
  expect(await growthAfter({ x: MB }, { ...albums, ...others })).toEqual([
    ['Music', 4.8 * GB],
    ['Other 2', 100 * MB + 2],
    ['Other 1', 100 * MB + 1],
  ]);
});

test('a folder that shrinks does not hide its neighbour that grows', async () =>
  expect(
    await growthAfter({ 'a/old/x': GB, 'a/new/y': MB }, { 'a/new/z': 70 * MB }, { 'a/old': null })
  ).toEqual([['a/new', 70 * MB]]));

describe('a folder of 2 GB', () => {
  const BACKUPS = {
    'Backups/a.zip': 1.5 * GB,
    'Backups/2020/b.zip': 0.5 * GB,
    'Documents/c.pdf': MB,
  };

  test.each(['Old backups', 'Documents/Backups', 'New/Deep/Archive'])(
    'that becomes %s is no growth',
    async to => expect(await growthAfter(BACKUPS, {}, { Backups: to })).toEqual([])
  );

  test('that is renamed and then grows has only that growth', async () =>
    expect(await growthAfter(BACKUPS, { 'Saved/d.zip': 30 * MB }, { Backups: 'Saved' })).toEqual([
      ['Saved', 30 * MB],
    ]));

  test('that is renamed is none, also when an app makes it anew', async () => {
    const photo = { sizeBytes: 3 * MB, modifiedAt: Date.now() };
    const phone = await scanned({ 'DCIM/Camera/old.mp4': 5 * GB });
    phone.tree.put(phone.at('DCIM/2026'), phone.node('DCIM/Camera'));
    phone.tree.remove(phone.at('DCIM/Camera'));
    phone.add('DCIM/Camera/new.jpg', photo);
    await phone.scan();
    expect(await growthOf(phone)).toEqual([['DCIM/Camera', 3 * MB]]);
  });

  test('from which the oldest file is moved to a new one has not grown', async () => {
    const phone = await scanned({
      'A/old.mp4': GB,
      'A/new.mp4': { sizeBytes: 4 * GB, modifiedAt: Date.now() },
    });
    phone.tree.put(phone.at('B/old.mp4'), phone.node('A/old.mp4'));
    phone.tree.remove(phone.at('A/old.mp4'));
    await phone.scan();
    expect(await growthOf(phone)).toEqual([]);
  });

  test('that is deleted does not excuse a new one of the same size', async () =>
    expect(await growthAfter(BACKUPS, { 'Films/a.mkv': 1.5 * GB }, { Backups: null })).toEqual([
      ['Films', 1.5 * GB],
    ]));

  test('that is copied is growth', async () => {
    const phone = await scanned(BACKUPS);
    phone.add('Copy/a.zip', { sizeBytes: 1.5 * GB, modifiedAt: LONG_AGO });
    await phone.scan();
    expect(await growthOf(phone)).toEqual([['Copy', 1.5 * GB]]);
  });
});

test('among 3,000 larger folders, a new one of 19 MB is named', async () => {
  const many = manyFiles(
    3000,
    i => `d${i % 7}/${i}/a.jpg`,
    i => 20 * MB + i
  );
  expect(await growthAfter(many, { 'New/a.mp4': 19 * MB })).toEqual([['New', 19 * MB]]);
});

test('with more folders than are kept, an unchanged phone shows no growth, and a small folder its own', async () => {
  const phone = await scanned(
    manyFiles(
      31_000,
      i => `d${i % 7}/${i}/a.jpg`,
      i => 100_000 + i
    )
  );
  await phone.scan();
  expect(await growthOf(phone)).toEqual([]);
  phone.add('d0/0/big.mp4', 300 * MB);
  await phone.scan();
  const [[path, bytes], ...others] = await growthOf(phone);
  expect([path, Math.round(bytes / MB), others]).toEqual(['d0/0', 300, []]);
});

test('a cleanup does not hide what grew after it', async () => {
  const phone = await scanned({ 'v/old.mp4': 100 * MB });
  await phone.remove('v/old.mp4');
  phone.add('v/new.mp4', 60 * MB);
  await (await phone.launch()).scan();
  expect(await growthOf(phone)).toEqual([['v', 60 * MB]]);
});

test('removing what grew takes it off the card', async () => {
  const phone = await scanned({ x: MB });
  for (let i = 0; i < 50; i++) phone.add(`chats/${i}/a.jpg`, 900_000);
  await phone.scan();
  await phone.remove(...phone.listed('media').slice(0, 40));
  expect(await growthOf(phone)).toEqual([['chats', 9 * MB]]);
});

test("the baseline is the day's first scan, then the last of an earlier day, however many follow", async () => {
  const phone = await scanned({ 'd/a.jpg': 5 * MB });
  const first = phone.snapshot.id;
  phone.add('d/b.jpg', 750 * MB);
  for (let scans = 0; scans < 35; scans++) await phone.scan();
  await phone.launch();
  expect([baseline(phone).id, await growthOf(phone)]).toEqual([first, [['d', 750 * MB]]]);

  const last = phone.snapshot.id;
  travelTo(NOON + 3 * DAY);
  phone.add('e/c.jpg', 7 * MB);
  await phone.scan();
  await phone.scan();
  expect([baseline(phone).id, await growthOf(phone)]).toEqual([last, [['e', 7 * MB]]]);
  expect([...phone.files.keys()].filter(name => name.startsWith('sizes-'))).toHaveLength(4);
});

test('a scan is compared only with a complete one of the same settings', async () => {
  const phone = await scanned({ 'd/a.jpg': 5 * MB });
  const first = phone.snapshot;
  await phone.app.preferences.update({ scanDepth: 1 });
  await phone.scan();
  expect([baseline(phone), await phone.tools.shown.growth()]).toEqual([undefined, null]);

  await phone.app.preferences.update({ scanDepth: null });
  phone.add('d/b.jpg', 7 * MB);
  await phone.scan();
  expect(baseline(phone).id).toBe(first.id);
  expect(changesBetween(first, phone.snapshot)).toEqual({
    media: 7 * MB,
    documents: 0,
    downloads: 0,
    apps: 0,
    other: 0,
  });
  expect(await growthOf(phone)).toEqual([['d', 7 * MB]]);
});
