import { planTo } from '@/services/operations/plan/plan';
import { noChanges } from '@/services/storage/changes/changeFeed';
import { baselineOf, changesBetween } from '@/services/storage/scan/snapshots';

import { DAY, GB, LONG_AGO, manyFiles, MB, scanned, travelTo } from '../support/phone';

const NOON = new Date(2027, 0, 6, 12).getTime();
beforeEach(() => travelTo(NOON));
afterEach(() => jest.restoreAllMocks());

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
  return phone.grown;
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
    expect(phone.grown).toEqual([['DCIM/Camera', 3 * MB]]);
  });

  test('from which the oldest file is moved to a new one has not grown', async () => {
    const phone = await scanned({
      'A/old.mp4': GB,
      'A/new.mp4': { sizeBytes: 4 * GB, modifiedAt: Date.now() },
    });
    phone.tree.put(phone.at('B/old.mp4'), phone.node('A/old.mp4'));
    phone.tree.remove(phone.at('A/old.mp4'));
    await phone.scan();
    expect(phone.grown).toEqual([]);
  });

  test('that is deleted does not excuse a new one of the same size', async () =>
    expect(await growthAfter(BACKUPS, { 'Films/a.mkv': 1.5 * GB }, { Backups: null })).toEqual([
      ['Films', 1.5 * GB],
    ]));

  test('that is copied is growth', async () => {
    const phone = await scanned(BACKUPS);
    phone.add('Copy/a.zip', { sizeBytes: 1.5 * GB, modifiedAt: LONG_AGO });
    await phone.scan();
    expect(phone.grown).toEqual([['Copy', 1.5 * GB]]);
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

test('a cleanup does not hide what grew after it', async () => {
  const phone = await scanned({ 'v/old.mp4': 100 * MB });
  await phone.remove('v/old.mp4');
  phone.add('v/new.mp4', 60 * MB);
  await (await phone.launch()).scan();
  expect(phone.grown).toEqual([['v', 60 * MB]]);
});

test('removing what grew takes it off the card', async () => {
  const phone = await scanned({ x: MB });
  for (let i = 0; i < 50; i++) phone.add(`chats/${i}/a.jpg`, 900_000);
  await phone.scan();
  await phone.remove(...phone.listed('media').slice(0, 40));
  expect(phone.grown).toEqual([['chats', 9 * MB]]);
});

const FOLDER = manyFiles(
  10,
  i => `A/${i}.mp4`,
  () => 100 * MB
);

test('the oldest download is moved into a new folder, which then gains 2 GB', async () =>
  expect(
    await growthAfter(
      { 'Download/old.zip': MB, 'Download/b.zip': 3 * GB },
      { 'Archive/new.zip': 2 * GB },
      { 'Download/old.zip': 'Archive/old.zip' }
    )
  ).toEqual([['Archive', 2 * GB]]));

test.each([
  [
    'is merged into another',
    manyFiles(
      10,
      i => `A/${i}.mp4`,
      i => `B/${i}.mp4`
    ),
  ],
  [
    'has half moved to a subfolder',
    manyFiles(
      5,
      i => `A/${i}.mp4`,
      i => `A/Sub/${i}.mp4`
    ),
  ],
])('a folder that %s has not grown', async (_, moves) =>
  expect(await growthAfter({ ...FOLDER, 'B/b.mp4': MB }, {}, moves)).toEqual([])
);

test('a folder that is renamed and gains an older photo has grown by that photo', async () => {
  const phone = await scanned(FOLDER);
  phone.rename('A', 'B');
  phone.add('B/older.jpg', { sizeBytes: 2 * MB, modifiedAt: LONG_AGO - DAY });
  await phone.scan();
  expect(phone.grown).toEqual([['B', 2 * MB]]);
});

test.each([day => `Backups/chat-${day}.zip`, day => `Backups/2027-01-0${day}/app/data.tar`])(
  'a backup that replaces another is no growth, hides none, and stays so through a rename (%#)',
  async pathOn => {
    const phone = await scanned({ [pathOn(1)]: GB, 'Backups/log.txt': 5 });
    for (const day of [2, 3, 4]) {
      phone.tree.remove(
        phone.at(
          pathOn(day - 1)
            .split('/', 2)
            .join('/')
        )
      );
      phone.add(pathOn(day), { sizeBytes: GB, modifiedAt: NOON + day });
      await (await phone.launch()).scan();
      expect(phone.grown).toEqual([]);
    }
    phone.rename('Backups', 'Saved');
    phone.add('Saved/more.zip', fresh(30 * MB));
    await phone.scan();
    expect(phone.growth).toMatchObject([
      { path: phone.at('Saved'), bytes: 30 * MB, removedBytes: GB },
    ]);
  }
);

test('tidying up elsewhere hides no growth', async () =>
  expect(
    await growthAfter(
      { 'Old/a.jpg': 2 * MB, 'Old/b.zip': 5 * GB, 'DCIM/c.jpg': MB, 'Season 1/a.mkv': 6 * GB },
      { 'DCIM/d.mp4': 3 * GB, 'Season 2/a.mkv': 4 * GB },
      { 'Old/a.jpg': 'DCIM/a.jpg', Old: null, 'Season 1': null }
    )
  ).toEqual([
    ['Season 2', 4 * GB],
    ['DCIM', 3 * GB],
  ]));

test('a backup that has replaced another is no growth when it is moved either', async () => {
  const phone = await scanned({ 'B/1.zip': 2 * GB, ...manyFiles(500, i => `Gone/${i}/a`) });
  ['B/1.zip', 'Gone'].forEach(path => phone.tree.remove(phone.at(path)));
  phone.add('B/2.zip', fresh(2 * GB));
  await phone.scan();
  phone.rename('B/2.zip', 'Keep/2.zip');
  await phone.scan();
  expect([phone.grown, phone.index.arrivals.losses.length]).toEqual([[], 2]);
});

test('a new file that moves takes no later loss along', async () => {
  const phone = await scanned({ 'Download/old.zip': 900 * MB });
  phone.add('Download/film.mkv', 800 * MB);
  await phone.scan();
  phone.rename('Download/film.mkv', 'Movies/film.mkv');
  phone.tree.remove(phone.at('Download/old.zip'));
  await phone.scan();
  expect(phone.grown).toEqual([['Movies', 800 * MB]]);
});

test('growth is saved when a job ends just as the scan does', async () => {
  const phone = await scanned({ a: 1 });
  phone.add('Movies/b.mkv', GB);
  const changes = { ...noChanges(), madeFolders: [phone.at('Movies')] };
  jest
    .spyOn(phone.app.protectedFolders.tracker, 'follow')
    .mockImplementationOnce(async () => void phone.tools.shown.apply(changes));
  await phone.scan();
  expect((await phone.launch()).grown).toEqual([['Movies', GB]]);
});

test('a file that gets longer has grown by the difference', async () =>
  expect(await growthAfter({ 'd/log': 100 * MB }, { 'd/log': 130 * MB })).toEqual([
    ['d', 30 * MB],
  ]));

test('each row opens exactly its new files, whatever their times, and says what it leaves out', async () => {
  const phone = await scanned({ 'Music/old.mp3': fresh(GB) });
  phone.add('Music/a.mp3', 400 * MB);
  phone.add('Music/Live/b.mp3', 500 * MB);
  await phone.scan();
  await phone.launch();
  expect(
    phone.growth.map(({ path, outside, bytes }) => [
      bytes,
      outside,
      phone.find({ isNew: true, beneath: [path], outside }).map(phone.relative),
    ])
  ).toEqual([
    [500 * MB, [], ['Music/Live/b.mp3']],
    [400 * MB, [phone.at('Music/Live')], ['Music/a.mp3']],
  ]);
});

test('a row says how much of it hidden files hold', async () => {
  const phone = await scanned({ 'd/a': 1 });
  phone.add('d/.blob', 900 * MB);
  await phone.scan();
  expect([phone.growth, phone.find({ isNew: true })]).toMatchObject([
    [{ bytes: 900 * MB, hiddenBytes: 900 * MB }],
    [],
  ]);
});

test('a new file stays new through the trash and back, and is no old download for six months', async () => {
  const phone = await scanned({ 'Download/old.zip': MB });
  phone.add('Download/new.zip', 5 * MB);
  await phone.scan();
  const { placed } = await phone.app.runner.confirm(planTo('trash', phone.find(), null));
  await phone.app.runner.confirm(planTo('restore', placed, null));
  await (await phone.launch()).scan();
  expect([phone.grown, phone.listed('oldDownloads')]).toEqual([
    [['Download', 5 * MB]],
    ['Download/old.zip'],
  ]);
  travelTo(NOON + 190 * DAY);
  expect(phone.listed('oldDownloads')).toHaveLength(2);
});

test('the figures show before the scans are compared, and a list of new files waits for that', async () => {
  const phone = await scanned({ 'a.jpg': 1 });
  phone.add('b.jpg', 2);
  let atFirst;
  phone.tools.shown.state.subscribe(({ snapshot, index }) => {
    atFirst ??= [
      snapshot.fileCount,
      index.pages.some(page => page.newAt),
      phone.find({ isNew: true }).map(phone.relative),
    ];
  });
  await phone.scan();
  expect(atFirst).toEqual([2, false, ['b.jpg']]);
});

test('the period starts at the first scan, then at the latest that is a week old, however many follow', async () => {
  const phone = await scanned({ x: MB });
  const namedOn = [];
  for (let day = 1; day <= 9; day++) {
    phone.add(`${day}.jpg`, (20 - day) * MB);
    for (let scans = 0; scans < 8; scans++) {
      travelTo(NOON + day * (DAY + 60_000) + scans);
      await phone.scan();
    }
    namedOn[day] = (await phone.launch())
      .find({ isNew: true })
      .map(file => phone.relative(file)[0])
      .join('');
  }
  expect([namedOn[2], namedOn[7], namedOn[9]]).toEqual(['12', '1234567', '3456789']);
  expect(changesBetween(baseline(phone), phone.snapshot).media).toBe(98 * MB);
});

test.each([
  [{ showHidden: false }, { showHidden: true }],
  [{ showHidden: true }, { showHidden: false }],
  [{ scanDepth: 2 }, { scanDepth: null }],
  [{ scanDepth: null }, { scanDepth: 2 }],
])('from %j to %j, only what both scans saw can grow', async (before, after) => {
  const phone = await scanned({ 'd/.vault/a': GB, 'd/deep/b': 2 * GB, 'e/.old/c': 3 * GB }, before);
  phone.rename('e/.old', 'e/.new');
  phone.add('d/new.jpg', 7 * MB);
  await (await phone.launch(after)).scan();
  expect([phone.grown, baseline(phone)]).toEqual([[['d', 7 * MB]], undefined]);
});
