import { listRule } from '@/services/categories/listRules';
import { findEmptyFolders } from '@/services/emptyFolders/findEmptyFolders';
import { listFolder } from '@/services/fileIndex/folderListing';
import { largestFiles } from '@/services/fileIndex/queries';
import { shownSnapshot } from '@/services/scan/snapshots';
import { runAtOnce } from '@/services/tasks/steps';
import { BatchWriter } from '@/simulator/memoryWalk';

import { CARD, GB, launchWith, LONG_AGO, manyFiles, MB, scanned } from '../support/phone';

const shown = phone => shownSnapshot(phone.app.scans.snapshots.items, 'primary');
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
  expect(phone.details.lists.media.files[0].sizeBytes).toBe(5 * GB + 1);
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
  expect(listFolder(phone.index, 0)).toMatchObject({
    refs: { length: 2 },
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
  expect(shown(phone)).toBe(snapshot);
  expect([...phone.android.awakeTags]).toEqual([]);
});

test('no number of cancelled scans displaces the last complete one', async () => {
  const phone = await scanned({ 'a.jpg': 1 });
  const { id } = phone.snapshot;
  phone.beforeDiskCall = method => method === 'nextBatch' && phone.tools.scanner.task.cancel();
  for (let i = 0; i < 35; i++) await phone.scan();
  await phone.launch();
  expect([phone.app.scans.snapshots.items.length, shown(phone).id]).toEqual([30, id]);
  expect(phone.app.scans.details.getState()[id].lists.media.files).toHaveLength(1);
});

test('a scan that died with the process is failed on the next launch', async () => {
  const phone = await launchWith({ a: 1 });
  await new Promise(died => {
    phone.onCall('nextBatch', 1, () => new Promise(died));
    void phone.scan();
  });
  await phone.launch();
  expect([phone.snapshot.status, phone.notices]).toEqual([
    'failed',
    [expect.stringMatching(/did not finish/)],
  ]);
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
  const columns = phone.index.pages.flatMap(page => Object.values(page));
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
  expect(() => runAtOnce(findEmptyFolders(phone.index, []))).toThrow('limit');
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
  await expect(scanner.scan()).rejects.toThrow('SD card was removed');
  expect([phone.snapshot.status, phone.notices]).toEqual(['failed', ['SD card was removed.']]);
  expect([shown(phone), phone.app.volumes.state.getState().selectedId]).toEqual([
    internal,
    'primary',
  ]);
});

test('a tool reuses the index until the settings change', async () => {
  const phone = await scanned({ 'd/a': 1 });
  const { index } = phone;
  const { scanner } = phone.tools;
  expect(await scanner.requireIndex()).toBe(index);
  await phone.app.preferences.update({ scanDepth: 1 });
  expect((await scanner.requireIndex()).fileCount).toBe(0);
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
      phone.details.lists[id].bytes,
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
  const rule = listRule('media', phone.snapshot, { facet: 'origin', label: 'Telegram' });
  expect(runAtOnce(largestFiles(phone.index, rule)).map(phone.relative)).toEqual([
    'Telegram/a.jpg',
  ]);
});

test('a folder lists its children by size, however large', async () => {
  const phone = await scanned({ 'd/x': 5, 'd/y': 6, mid: 10, huge: 4e15, 'e/': 0, larger: 5e15 });
  const { refs, childOf } = listFolder(phone.index, 0);
  expect(refs.map(childOf).map(phone.relative)).toEqual(['larger', 'huge', 'd', 'mid', 'e']);
});
