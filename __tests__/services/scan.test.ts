import { setImmediate } from 'node:timers/promises';

import { runAtOnce } from '@/services/platform/steps/steps';
import { listFolder } from '@/services/storage/query/listFolder';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';
import { BatchWriter } from '@/simulator/memoryWalk';

import { CARD, dieAt, GB, launchWith, LONG_AGO, manyFiles, MB, scanned } from '../support/phone';

const rootListingOf = phone => runAtOnce(listFolder(phone.index, phone.root, 100, phone.context));
const HUGE_FOLDER = manyFiles(20_000, i => `Messenger/${i}.jpg`);

test('a 5 GB file is counted and listed exactly', async () => {
  const phone = await scanned({ 'Movies/a.mp4': 5 * GB + 1, 'b.pdf': 7 }, null, {
    systemBytes: GB,
  });
  expect(phone.snapshot).toMatchObject({
    status: 'done',
    fileCount: 2,
    folderCount: 1,
    usedBytes: 6 * GB + 8,
    totals: { media: { bytes: 5 * GB + 1, fileCount: 1 } },
  });
  expect(phone.find()[0].sizeBytes).toBe(5 * GB + 1);
});

test.each([
  [1, 1],
  [2, 2],
  [null, 3],
])('depth %s counts %d files', async (scanDepth, fileCount) => {
  const { snapshot } = await scanned({ a: 1, 'd/b': 1, 'd/e/c': 1 }, { scanDepth });
  expect(snapshot).toMatchObject({
    fileCount,
    depthUsed: scanDepth,
    tooDeepCount: scanDepth ? 1 : 0,
  });
});

test('hidden files count but are not named, and hidden folders are left out', async () => {
  const files = { 'a.jpg': 1, '.b.jpg': 2, '.trashed-1700000000-c.jpg': 4, '.h/d.jpg': 8 };
  const phone = await scanned(files);
  expect(phone.snapshot).toMatchObject({ hiddenFolderCount: 1, totals: { media: { bytes: 7 } } });
  expect(phone.listed('media')).toEqual(['.trashed-1700000000-c.jpg', 'a.jpg']);
  expect(rootListingOf(phone)).toMatchObject({
    children: { length: 2 },
    unnamed: { bytes: 2, fileCount: 1 },
  });
  expect((await scanned(files, { showHidden: true })).listed('media')).toHaveLength(4);
});

test('progress moves and Cancel works inside one large folder', async () => {
  const phone = await launchWith(HUGE_FOLDER);
  const { task } = phone.tools.scanner;
  const seen = [];
  task.state.subscribe(({ progress }) => progress?.fileCount && seen.push(progress));
  phone.onCall('nextBatch', 5, () => task.cancel());
  const snapshot = await phone.scan();
  expect(seen[0]).toMatchObject({
    folder: 'Messenger',
    totals: { media: { fileCount: seen[0].fileCount } },
  });
  expect(snapshot.status).toBe('cancelled');
  expect(snapshot.fileCount).toBeGreaterThan(0);
  expect(snapshot.fileCount).toBeLessThan(5000);
  expect((await phone.launch()).snapshot).toEqual(snapshot);
  expect([...phone.android.awakeTags]).toEqual([]);
});

test('no number of cancelled scans displaces the last complete one', async () => {
  const phone = await scanned({ 'a.jpg': 1 });
  const { id } = phone.snapshot;
  phone.beforeDiskCall = method => method === 'nextBatch' && phone.tools.scanner.task.cancel();
  for (let i = 0; i < 35; i++) await phone.scan();
  await phone.launch();
  expect([phone.app.scans.snapshots.items.length, phone.snapshot.id]).toEqual([30, id]);
  expect(phone.listed('media')).toHaveLength(1);
});

test('a scan that died with the process is failed on the next launch', async () => {
  const phone = await launchWith({ a: 1 });
  await dieAt(phone, 'nextBatch', () => phone.scan());
  await phone.launch();
  expect([phone.latest.status, phone.notices]).toEqual(['failed', ['scanInterrupted']]);
});

async function launchOnRepeatedBatch(batchCount) {
  const phone = await launchWith({});
  const writer = new BatchWriter();
  for (let i = 0; i < 2000; i++)
    writer.addFile(0, `IMG_20260101_${100_000 + i}.jpg`, { sizeBytes: 1, modifiedAt: 0 });
  const batch = writer.build();
  const nextBatch = async () => (batchCount-- > 0 ? batch : null);
  return phone.launch(null, { ...phone.device, engine: { ...phone.device.engine, nextBatch } });
}

test('1,200,000 entries finish in columns of under 100 bytes a file', async () => {
  const phone = await launchOnRepeatedBatch(600);
  expect(await phone.scan()).toMatchObject({ status: 'done', fileCount: 1_200_000 });
  const columns = phone.index.pages.flatMap(page => Object.values(page).filter(Boolean));
  const bytes = columns.reduce(
    (sum, column) => sum + (column.byteLength ?? 2 * (column.length ?? 0)),
    0
  );
  expect(bytes / 1_200_000).toBeLessThan(100);
});

test('at 2,000,000 entries a scan stops and keeps what it has', async () => {
  const phone = await launchOnRepeatedBatch(Infinity);
  expect(await phone.scan()).toMatchObject({
    status: 'cancelled',
    reachedLimit: true,
    fileCount: 2_000_000,
  });
  expect(phone.listed('media')).toHaveLength(100);
  expect(() => runAtOnce(findEmptyFolders(phone.index, []))).toThrow('SCAN_INCOMPLETE');
});

test('a card pulled during its scan says so, and leaves internal storage alone', async () => {
  const phone = await scanned({ 'a.jpg': 5 });
  const internal = phone.snapshot;
  phone.insertCard();
  await phone.app.resume();
  const card = phone.app.volumes.mounted[1];
  phone.app.volumes.select(card.id);
  phone.tree.addFile(`${CARD}/b.mp4`, { sizeBytes: 9 });
  const { scanner } = phone.app.toolsFor(card);
  expect(await scanner.scan()).toMatchObject({
    volumeId: '1234-ABCD',
    totalBytes: 32 * GB,
    usedBytes: 9,
  });

  phone.onCall('nextBatch', 1, () => phone.pullCard());
  await expect(scanner.scan()).rejects.toThrow('VOLUME_REMOVED');
  expect([phone.latest.status, phone.notices]).toEqual(['failed', ['volumeRemoved']]);
  expect([phone.snapshot, phone.app.volumes.state.getState().selectedId]).toEqual([
    internal,
    'primary',
  ]);
});

describe('a scan that several wait for', () => {
  async function waitingTogether() {
    const phone = await launchWith({ 'a.jpg': 'same', 'b.jpg': 'same', 'Empty/': 0 });
    let release;
    await new Promise(reached => {
      phone.onCall('nextBatch', 1, () => new Promise(resume => reached((release = resume))));
      const { scanner, duplicates, emptyFolders } = phone.tools;
      phone.outcomes = Promise.allSettled([scanner.scan(), duplicates.find(), emptyFolders.find()]);
    });
    await setImmediate();
    const finish = async () => {
      await setImmediate();
      release();
      const outcomes = await phone.outcomes;
      await phone.settled();
      return outcomes.map(({ value, reason }) => reason?.message ?? value.status ?? 'found');
    };
    return { phone, finish, ...phone.tools };
  }

  test('goes on when one tool is cancelled', async () => {
    const { phone, finish, duplicates } = await waitingTogether();
    duplicates.task.cancel();
    expect([await finish(), phone.app.scans.snapshots.items.length]).toEqual([
      ['done', 'CANCELLED', 'found'],
      1,
    ]);
  });

  test("goes on for the tools when the dashboard's is cancelled", async () => {
    const { finish, scanner } = await waitingTogether();
    scanner.cancel();
    expect(await finish()).toEqual(['done', 'found', 'found']);
  });

  test('stops when the last of them is cancelled', async () => {
    const { finish, scanner, duplicates, emptyFolders } = await waitingTogether();
    [scanner, duplicates.task, emptyFolders.task].forEach(waiter => waiter.cancel());
    expect(await finish()).toEqual(['cancelled', 'CANCELLED', 'CANCELLED']);
  });

  test('is not joined once it has been cancelled', async () => {
    const phone = await launchWith({ 'Empty/': 0 });
    let search;
    phone.onCall('nextBatch', 1, () => {
      phone.tools.scanner.cancel();
      search = phone.tools.emptyFolders.find();
    });
    expect((await phone.scan()).status).toBe('cancelled');
    expect(await search).toHaveLength(1);
  });
});

test('suggestions hold what their rules say', async () => {
  const recent = { sizeBytes: 3, modifiedAt: Date.now() - 170 * 86_400_000 };
  const phone = await scanned({
    'Download/old.apk': { sizeBytes: 9, modifiedAt: LONG_AGO },
    'Download/recent.pdf': recent,
    'Android/data/com.x/plugin.apk': 5,
    'DCIM/.trashed-1-a.jpg': 4,
    'DCIM/at-limit.mp4': 500 * MB,
    'DCIM/over.mp4': 500 * MB + 1,
    'big.zip': GB,
  });
  expect(
    ['installers', 'trash', 'oldDownloads', 'largeVideos'].map(id => [
      phone.listed(id),
      phone.match({ suggestion: id }).bytes,
    ])
  ).toEqual([
    [['Download/old.apk'], 9],
    [['DCIM/.trashed-1-a.jpg'], 4],
    [['Download/old.apk'], 9],
    [['DCIM/over.mp4'], 500 * MB + 1],
  ]);
});

test('a part filters the whole category, not just its 100 largest', async () => {
  const phone = await scanned({
    ...manyFiles(
      150,
      i => `DCIM/Camera/${i}.mp4`,
      i => 100 + i
    ),
    'Telegram/a.jpg': 1,
  });
  expect(phone.find({ category: 'media', source: 'Telegram' }).map(phone.relative)).toEqual([
    'Telegram/a.jpg',
  ]);
});

test('a folder lists its children by size, however large', async () => {
  const phone = await scanned({ 'd/x': 5, 'd/y': 6, mid: 10, huge: 4e15, 'e/': 0, larger: 5e15 });
  expect(rootListingOf(phone).children.map(phone.relative)).toEqual([
    'larger',
    'huge',
    'd',
    'mid',
    'e',
  ]);
});

test('with default settings, recycle bins are counted and listed, and a folder called Trash is not one', async () => {
  const inBins = [
    '.FilesByGoogleTrash/a.jpg',
    'Android/.Trash/com.sec.android.gallery3d/.!%#@$/a.jpg',
    'MIUI/Gallery/cloud/.trashBin/a.jpg',
    '.Recycle/a.pdf',
    '$RECYCLE.BIN/S-1/a.doc',
    'RECYCLER/a.doc',
    'Android/media/com.x/files/Recycle Bin/a.jpg',
  ];
  const ordinary = [
    'Music/Alice/Trash/01.mp3',
    'Documents/Recycler/contract.pdf',
    'Trash/a.jpg',
    'Backup/$RECYCLE.BIN/a.doc',
    'Android/media/com.x.trash/a.jpg',
    'Android/media/com.x/Trash Metal/01.mp3',
  ];
  const phone = await scanned({
    ...Object.fromEntries([...inBins, ...ordinary].map(path => [path, 1])),
    '.Trash/': 0,
  });
  expect(phone.listed('trash')).toEqual(inBins.sort());
  expect(phone.snapshot).toMatchObject({ fileCount: 13, hiddenFolderCount: 0 });
  expect(runAtOnce(findEmptyFolders(phone.index, []))).toEqual([]);
});
