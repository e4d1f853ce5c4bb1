import { whyShredFailed } from '@/components/failureWords';
import { DeviceError } from '@/services/platform/device/errors';
import { CHUNK_BYTES, isConfirmation, progressOf } from '@/services/tools/shred/passPlan';

import { CARD, launchWith, scanned } from '../support/phone';

const FILES = { 'Documents/secret.pdf': 3 * CHUNK_BYTES, 'other.pdf': 1 };
const SECRET = 'Documents/secret.pdf';
const failWith = code => () => Promise.reject(new DeviceError(code));

test('progress follows the formula', () => {
  expect([
    progressOf(1, 1, 0, 8),
    progressOf(2, 3, 4, 8),
    progressOf(7, 7, 8, 8),
    progressOf(1, 3, 0, 0),
  ]).toEqual([0, 0.5, 1, 1 / 3]);
});

test('the word may be in lower case or end in a space, and nothing else will do', async () => {
  expect(['SHRED', 'shred ', 'SHRE', 'SHRED!', ''].map(isConfirmation)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
  const phone = await launchWith(FILES);
  await expect(
    phone.app.shredder.shred({ target: await phone.choose(SECRET), passes: 1, typed: 'yes' })
  ).rejects.toThrow('NOT_CONFIRMED');
  expect(phone.has(SECRET)).toBe(true);
});

test('a shred writes, syncs, renames and deletes, with the screen awake', async () => {
  const phone = await scanned(FILES);
  const target = await phone.choose(SECRET);
  const calls = [];
  phone.beforeDiskCall = (method, [, paths]) => {
    if (/write|sync|rename|unlink/i.test(method)) calls.push(method);
    if (method === 'unlinkFiles')
      calls.push(paths[0].includes('secret'), phone.android.awakeTags.has('shred'));
  };
  expect(await phone.app.shredder.shred({ target, passes: 1, typed: 'SHRED' })).toMatchObject({
    status: 'done',
    partlyOverwritten: false,
  });
  expect(calls).toEqual([
    'openForOverwrite',
    'writeAt',
    'writeAt',
    'writeAt',
    'syncFile',
    'renameFiles',
    'unlinkFiles',
    false,
    true,
  ]);
  expect([phone.node('Documents').children.size, phone.android.awakeTags.size]).toEqual([0, 0]);
  expect((await phone.launch()).listed('documents')).toEqual(['other.pdf']);
});

test('an empty file is done, with no NaN in its progress', async () => {
  const phone = await launchWith({ empty: 0 });
  const seen = [];
  phone.app.shredder.task.state.subscribe(
    ({ progress }) => progress && seen.push(progress.progress)
  );
  expect((await phone.shred('empty', 3)).status).toBe('done');
  expect([seen.some(Number.isNaN), seen.at(-1)]).toEqual([false, 1]);
});

test('a file over 4 GB is written to its end from two buffers', async () => {
  const size = 4_400_000_123;
  const phone = await launchWith({ big: size });
  const buffers = new Set();
  let end = 0;
  const writeAt = async (_id, position, bytes) => {
    buffers.add(bytes.buffer);
    if (position === end) end += bytes.length;
  };
  await phone.launch(null, {
    ...phone.device,
    fillRandom() {},
    readRange: async (_path, _position, length) => new Uint8Array(length),
    engine: { ...phone.device.engine, writeAt },
  });
  expect([(await phone.shred('big')).status, end, buffers.size]).toEqual(['done', size, 2]);
});

test('Cancel stops within one chunk, and flags the file', async () => {
  const phone = await launchWith(FILES);
  let writes = 0;
  phone.beforeDiskCall = method =>
    method === 'writeAt' && ++writes === 5 && phone.app.shredder.task.cancel();
  expect(await phone.shred(SECRET, 7)).toMatchObject({
    status: 'cancelled',
    currentPass: 2,
    partlyOverwritten: true,
    error: null,
  });
  expect([writes, phone.has(SECRET)]).toEqual([5, true]);
});

test('a file that is no longer the chosen one is untouched', async () => {
  const phone = await launchWith({ f: 'first' });
  const target = await phone.choose('f');
  phone.add('f', 'other');
  expect(await phone.app.shredder.shred({ target, passes: 1, typed: 'SHRED' })).toMatchObject({
    status: 'failed',
    partlyOverwritten: false,
  });
  expect(phone.contents()).toEqual({ f: 'other' });
});

test('a file put at the path during the passes is not deleted', async () => {
  const phone = await launchWith({ f: 'first' });
  phone.onCall('syncFile', 1, () => phone.add('f', 'other'));
  expect([(await phone.shred('f')).status, phone.contents()]).toEqual(['failed', { f: 'other' }]);
});

test.each([
  ['writeAt', 'NO_SPACE'],
  ['syncFile', 'IO'],
  ['unlinkFiles', 'DENIED'],
])('a failed %s fails the job with its reason', async (method, code) => {
  const phone = await launchWith(FILES);
  phone.onCall(method, 1, failWith(code));
  expect(await phone.shred(SECRET)).toMatchObject({
    status: 'failed',
    error: code,
    partlyOverwritten: true,
  });
  expect(phone.has(SECRET)).toBe(true);
});

test('a failed rename does not stop the deletion', async () => {
  const phone = await launchWith(FILES);
  phone.onCall('renameFiles', 1, failWith('DENIED'));
  expect([(await phone.shred(SECRET)).status, phone.has(SECRET)]).toEqual(['done', false]);
});

test('lost access fails the job with that reason', async () => {
  const phone = await launchWith(FILES);
  phone.onCall('writeAt', 1, () => (phone.system.granted = false));
  expect(await phone.shred(SECRET)).toMatchObject({
    status: 'failed',
    error: 'ACCESS_REMOVED',
  });
});

test('a job killed at its first write is failed and flagged on the next launch', async () => {
  const phone = await launchWith(FILES);
  await new Promise(died => {
    phone.onCall('writeAt', 1, () => new Promise(died));
    void phone.shred(SECRET);
  });
  expect((await phone.launch()).app.shredHistory.jobs.items).toMatchObject([
    { status: 'failed', partlyOverwritten: true },
  ]);
});

test('deleting a history entry takes its name out of every stored record', async () => {
  const phone = await scanned(FILES);
  phone.stored.set('damaged:details:old', `{"path":"${phone.at(SECRET)}`);
  phone.beforeDiskCall = method => method === 'writeAt' && phone.app.shredder.task.cancel();
  const entry = await phone.shred(SECRET);
  phone.tree.remove(phone.at(SECRET));
  await phone.app.shredHistory.deleteEntries([entry]);
  expect(phone.storedText).not.toContain('secret');
  expect((await phone.launch()).app.shredHistory.jobs.items).toEqual([]);
});

test('an entry that cannot be deleted stays, with an error', async () => {
  const phone = await launchWith(FILES);
  const entry = await phone.shred(SECRET);
  phone.store.multiRemove = failWith('NO_SPACE');
  await expect(phone.app.shredHistory.deleteEntries([entry])).rejects.toThrow('HISTORY_UNCHANGED');
  expect(phone.app.shredHistory.jobs.items).toEqual([entry]);
});

test.each([
  ['where it was scanned', SECRET],
  ['after it was moved', 'moved/SECRET.pdf'],
])("a shred %s takes the file's name out of the saved index at once", async (_where, path) => {
  const phone = await scanned({ ...FILES, 'Other/Secret.pdf.txt': 1 });
  const savedNames = () =>
    [...phone.files.values()]
      .map(bytes => Buffer.from(bytes))
      .join()
      .match(/secret\.pdf(\.txt)?/gi);
  expect(savedNames()).toHaveLength(2);
  const file = phone.node(SECRET);
  phone.tree.remove(phone.at(SECRET));
  phone.tree.put(phone.at(path), file);
  await phone.shred(path);
  expect([savedNames(), (await phone.launch()).snapshot.fileCount]).toEqual([
    ['Secret.pdf.txt'],
    2,
  ]);
});

test('another file of the same name stays in the index', async () => {
  const phone = await scanned({ 'a/secret.pdf': 1, 'b/secret.pdf': 1 });
  await phone.app.shredHistory.deleteEntries([await phone.shred('a/secret.pdf')]);
  expect((await phone.launch()).listed('documents')).toEqual(['b/secret.pdf']);
});

test('after a cancelled shred the file can be deleted from its list', async () => {
  const phone = await scanned(FILES);
  phone.onCall('writeAt', 1, () => phone.app.shredder.task.cancel());
  await phone.shred(SECRET);
  expect((await (await phone.launch()).remove(SECRET)).doneCount).toBe(1);
});

test('a refused first write leaves the file untouched', async () => {
  const phone = await launchWith(FILES);
  phone.onCall('writeAt', 1, failWith('DENIED'));
  expect(await phone.shred(SECRET)).toMatchObject({
    error: 'CANNOT_WRITE',
    partlyOverwritten: false,
  });
});

test('Cancel during the last sync still stops the deletion', async () => {
  const phone = await launchWith(FILES);
  phone.onCall('syncFile', 1, () => phone.app.shredder.task.cancel());
  expect([(await phone.shred(SECRET)).status, phone.has(SECRET)]).toEqual(['cancelled', true]);
});

test('a job killed after its rename says where the file is', async () => {
  const phone = await launchWith(FILES);
  await new Promise(died => {
    phone.onCall('unlinkFiles', 1, () => new Promise(died));
    void phone.shred(SECRET);
  });
  const [leftName] = phone.node('Documents').children.keys();
  expect(whyShredFailed((await phone.launch()).app.shredHistory.jobs.items[0])).toContain(leftName);
});

async function cancelledShred(phone) {
  phone.onCall('writeAt', 1, () => phone.app.shredder.task.cancel());
  return phone.shred(SECRET);
}

test('once the file is shredded to the end, the earlier entry keeps its name and loses its flag', async () => {
  const phone = await launchWith(FILES);
  await cancelledShred(phone);
  await phone.app.shredHistory.deleteEntries([await phone.shred(SECRET)]);
  expect((await phone.launch()).app.shredHistory.jobs.items).toMatchObject([
    {
      status: 'cancelled',
      fileName: 'secret.pdf',
      originalPath: phone.at(SECRET),
      partlyOverwritten: false,
    },
  ]);
});

test('a flag goes when its file is deleted elsewhere, but not when that only seems so', async () => {
  const phone = await launchWith(FILES);
  await cancelledShred(phone);
  const { shredHistory } = phone.app;
  const isFlagged = async () => (
    await shredHistory.recheckFlags(),
    shredHistory.jobs.items[0].partlyOverwritten
  );
  expect(await isFlagged()).toBe(true);
  // Without access, Android shows no files.
  phone.onCall('inspectFiles', 1, () => (phone.system.granted = false));
  phone.tree.remove(phone.at(SECRET));
  expect(await isFlagged()).toBe(true);
  phone.system.granted = true;
  expect(await isFlagged()).toBe(false);
});

test('while History cannot be saved, nothing is written until the user agrees', async () => {
  const phone = await launchWith({ f: 'first' });
  phone.store.setItem = failWith('NO_SPACE');
  expect(await phone.shred('f')).toMatchObject({ error: 'UNRECORDED', partlyOverwritten: false });
  expect(phone.contents()).toEqual({ f: 'first' });
  expect((await phone.shred('f', 1, { evenIfUnrecorded: true })).status).toBe('done');
});

test.each([
  ['recent', 35],
  ['images', 35],
  ['downloads', 35],
  ['downloads', 29],
])('a file picked under %s on API %d is the one that is shredded', async (shelf, apiLevel) => {
  const phone = await launchWith({ 'Download/a.jpg': 5, 'Other/a.jpg': 5 }, null, { apiLevel });
  // Its id is the one that the next pick gets from the other provider.
  await phone.choose('Other/a.jpg', shelf === 'downloads' ? 'images' : 'downloads');
  const target = await phone.choose('Download/a.jpg', shelf);
  await phone.app.shredder.shred({ target, passes: 1, typed: 'SHRED' });
  expect(Object.keys(phone.contents())).toEqual(['Other/a.jpg']);
});

test('a cloud document is refused, though a file of its name and size is on the phone', async () => {
  const phone = await launchWith({ 'a.pdf': 5 });
  await expect(phone.choose('a.pdf', 'cloud')).rejects.toThrow('CANNOT_WRITE');
});

test('a card that is pulled after the last pass leaves the flag on', async () => {
  const phone = await launchWith({});
  phone.insertCard();
  phone.tree.addFile(`${CARD}/s.txt`);
  await phone.app.resume();
  phone.system.pickFile = async () => ({ path: `${CARD}/s.txt` });
  phone.onCall('renameFiles', 1, () => phone.pullCard());
  await phone.app.shredder.shred({
    target: await phone.app.shredder.choose(),
    passes: 1,
    typed: 'SHRED',
  });
  expect(phone.app.shredHistory.jobs.items[0]).toMatchObject({
    partlyOverwritten: true,
    error: 'VOLUME_REMOVED',
  });
});

test('up to Android 11, MediaStore hears of a shredded file', async () => {
  const phone = await launchWith({ f: 1 }, null, { apiLevel: 30 });
  await phone.shred('f');
  expect(phone.android.mediaStoreLog).toEqual([phone.at('f')]);
});

test('a file too large for the stand-in to hold is shredded too', async () => {
  const phone = await launchWith({ 'big.mp4': 68e6 });
  expect([(await phone.shred('big.mp4')).status, phone.has('big.mp4')]).toEqual(['done', false]);
});

test('a file that is deleted after it was chosen is said to be gone', async () => {
  const phone = await launchWith({ f: 1 });
  const target = await phone.choose('f');
  phone.tree.remove(target.path);
  expect(await phone.app.shredder.shred({ target, passes: 1, typed: 'SHRED' })).toMatchObject({
    error: 'NOT_FOUND',
    partlyOverwritten: false,
  });
});
