import { unfinishedNameOf } from '@/services/operations/guard/passingNames';
import { DeviceError } from '@/services/platform/device/errors';

import { callsOf, moveAll, onCard, reasonsOf, scanBoth, scannedWithCard } from '../support/move';
import { CARD, dieAt, GB, MB } from '../support/phone';
import { fillUp } from '../support/trash';
import { expectAsFreshScan } from '../support/views';

const namesOnCard = phone => [...phone.tree.find(CARD).children.keys()].sort();

test('the source goes only after its copy is synced, compared, dated, named and synced again', async () => {
  const phone = await scannedWithCard({ 'a.jpg': 'a' });
  const calls = [];
  phone.beforeDiskCall = method =>
    void (/Range|sync|set|rename|unlink/.test(method) && calls.push(method));
  await moveAll(phone);
  expect(calls.join(' ')).toBe(
    'copyRange syncPath compareRange setModifiedTime renameFiles syncPath syncPath unlinkFiles'
  );
});

test.each([
  ['COPY_DIFFERS', 'compareRange', (phone, [, , copy]) => phone.tree.find(copy).pattern.fill(0)],
  ['COPY_DIFFERS', 'compareRange', (phone, [, , copy]) => (phone.tree.find(copy).sizeBytes = 0)],
  ['COPY_DIFFERS', 'compareRange', (phone, [, , copy]) => phone.tree.remove(copy)],
  ['CHANGED', 'compareRange', phone => phone.add('Trip/a.jpg', 'edited')],
  ['TIME_NOT_KEPT', 'setModifiedTime', (_phone, args) => (args[1] = Date.now())],
])('%s at %s leaves the source, and nothing on the card', async (reason, method, act) => {
  const phone = await scannedWithCard({ 'Trip/a.jpg': 'photo' });
  phone.onCall(method, 1, args => void act(phone, args));
  expect(reasonsOf(await moveAll(phone))).toEqual([reason]);
  expect([phone.has('Trip/a.jpg'), namesOnCard(phone)]).toEqual([true, []]);
  await expectAsFreshScan(phone);
});

test.each([
  ['COPY_DIFFERS', phone => phone.tree.remove(`${CARD}/Trip/a.jpg`)],
  ['CHANGED', phone => phone.add('Trip/a.jpg', 'edited')],
  ['PROTECTED', phone => phone.app.protectedFolders.protect(phone.at('Trip'))],
])('%s after the copy has its name still leaves the source', async (reason, act) => {
  const phone = await scannedWithCard({ 'Trip/a.jpg': 'photo' });
  phone.android.glue.notifyMediaStore = async () => act(phone);
  expect([reasonsOf(await moveAll(phone)), phone.has('Trip/a.jpg')]).toEqual([[reason], true]);
});

test('nothing leaves a protected folder, enters one, or leaves the trash', async () => {
  const phone = await scannedWithCard(
    { 'Keep/a': 3, 'Backup/b': 2, '.trashed-5-c': 1 },
    { 'Backup/x': 'x' }
  );
  for (const folder of [phone.at('Keep'), `${CARD}/Backup`])
    await phone.app.protectedFolders.protect(folder);
  expect(reasonsOf(await moveAll(phone)).sort()).toEqual([
    'ALREADY_IN_TRASH',
    'PROTECTED',
    'TARGET_PROTECTED',
  ]);
  expect(onCard(phone)).toEqual({ 'Backup/x': 'x' });
});

test('a target that is a second mount of the source does not pass for a copy', async () => {
  const phone = await scannedWithCard({ 'DCIM/a.jpg': 'only' });
  phone.tree.put(`${CARD}/DCIM`, phone.node('DCIM'));
  expect(reasonsOf(await moveAll(phone))).toEqual(['KEPT_COPY_IS_SAME_FILE']);
  expect(phone.contents()).toEqual({ 'DCIM/a.jpg': 'only' });
});

test('what cannot fit is refused before anything is tried', async () => {
  const phone = await scannedWithCard({ a: 6, b: 5 }, {}, { totalBytes: 10 });
  await expect(moveAll(phone)).rejects.toMatchObject({ reason: 'DOES_NOT_FIT' });
  expect([namesOnCard(phone), phone.app.history.jobs.items]).toEqual([[], []]);
});

test('a card that fills up meanwhile takes what still fits', async () => {
  const phone = await scannedWithCard({ a: 300 * MB, b: 200 * MB, c: 5 }, {}, { totalBytes: GB });
  const tried = new Set();
  phone.beforeDiskCall = (method, [, path]) => {
    if (method === 'copyRange' && tried.add(phone.relative({ path })))
      phone.volumes[1].systemBytes = 900 * MB;
  };
  expect(reasonsOf(await moveAll(phone))).toEqual(['TARGET_FULL', 'TARGET_FULL']);
  expect([namesOnCard(phone), tried.has('b')]).toEqual([['c'], false]);
});

test('once FAT32 has refused a file as too large, no other that large is tried, in a later move either', async () => {
  const phone = await scannedWithCard({ a: 6 * GB, b: 2 ** 32, c: 2 ** 32 - 1 });
  const copies = callsOf(phone, 'copyRange');
  for (let round = 0; round < 2; round++)
    expect(reasonsOf(await moveAll(phone))).toEqual(['TOO_LARGE', 'TOO_LARGE']);
  expect(copies.filter(call => call[3] === 0).map(([, path]) => phone.relative({ path }))).toEqual([
    'a',
    'c',
  ]);
  expect(namesOnCard(phone)).toEqual(['c']);
});

test.each(['a?.jpg', 'Trip/12:30/a.jpg', `${'x'.repeat(60)}|`])(
  'a card cannot hold %s, which stays',
  async name => {
    const phone = await scannedWithCard({ [name]: 1 });
    expect(reasonsOf(await moveAll(phone))).toEqual(['NAME_NOT_ALLOWED']);
    expect([phone.has(name), namesOnCard(phone)]).toEqual([true, []]);
  }
);

test('Stop inside a large file begins no further piece, and leaves nothing behind', async () => {
  const phone = await scannedWithCard({ 'Trip/.nomedia': '', 'Trip/a.mp4': 4 * GB, 'b.mp4': GB });
  let pieces = 0;
  phone.beforeDiskCall = method =>
    void (method === 'copyRange' && ++pieces === 9 && phone.app.runner.task.cancel());
  expect(await moveAll(phone)).toMatchObject({
    doneCount: 0,
    failures: [],
    stoppedBy: 'CANCELLED',
  });
  expect([pieces <= 10, namesOnCard(phone)]).toEqual([true, []]);
});

test("a pulled card ends the move, spares the phone's figures, and is tidied when it is back", async () => {
  const phone = await scannedWithCard({ 'a.mp4': 9 * MB });
  phone.onCall('copyRange', 2, () => phone.pullCard());
  expect(await moveAll(phone)).toMatchObject({
    failures: [],
    alreadyGone: [],
    stoppedBy: 'VOLUME_REMOVED',
  });
  await expectAsFreshScan(phone);
  phone.insertCard();
  expect(namesOnCard(phone)).toEqual([expect.stringContaining('unfinished')]);
  await phone.app.resume();
  expect(namesOnCard(phone)).toEqual([]);
});

test.each([
  ['the next launch', () => {}, () => {}],
  ['a scan, with no record', fillUp, scanBoth],
  ['the next move, with no record', fillUp, phone => phone.scan().then(() => moveAll(phone))],
])(
  'what a dying app left unfinished is cleared by %s, and only that',
  async (_when, prepare, act) => {
    const ours = unfinishedNameOf('b.mp4', '0123456789abcdef');
    const others = ['.b.mp4.unfinished-copy-0123456789abcdef0000', `${ours}.bak`, ours.slice(1)];
    const phone = await scannedWithCard(
      { 'a.mp4': GB },
      Object.fromEntries(others.map(name => [name, 'x']))
    );
    prepare(phone);
    await dieAt(phone, 'setModifiedTime', () => moveAll(phone));
    expect(namesOnCard(phone)).toHaveLength(4);
    await act(await phone.launch());
    expect(namesOnCard(phone).filter(name => name !== 'a.mp4')).toEqual(others.sort());
  }
);

test('a scan during a move leaves the unfinished copy to it', async () => {
  const phone = await scannedWithCard({ 'a.jpg': 'a' });
  phone.onCall('compareRange', 1, () => scanBoth(phone));
  await moveAll(phone);
  expect([
    onCard(phone),
    phone.app.toolsFor(phone.app.volumes.mounted[1]).shown.state.getState().index.fileCount,
  ]).toEqual([{ 'a.jpg': 'a' }, 1]);
});

describe('a difference in the last byte of a long file', () => {
  const content = last => new Uint8Array(3 * MB).fill(last, -1);

  test('shows that a file there is not the same', async () => {
    const phone = await scannedWithCard({ a: { content: content(1) } }, { a: content(2) });
    await moveAll(phone);
    expect(namesOnCard(phone)).toEqual(['a', 'a (1)']);
  });

  test('shows that a copy is bad', async () => {
    const phone = await scannedWithCard({ a: { content: content(1) } });
    phone.onCall(
      'compareRange',
      1,
      ([, , copy]) => void (phone.tree.find(copy).pattern = content(2))
    );
    expect([reasonsOf(await moveAll(phone)), phone.has('a')]).toEqual([['COPY_DIFFERS'], true]);
  });
});

test.each([
  ['a file there', { a: 'same' }, 'inspectFiles', 2],
  ['a file there', { a: 'same' }, 'syncPath', 1],
  ['a copy', {}, 'setModifiedTime', 1],
  ['a copy', {}, 'syncPath', 2],
])('%s (%j) that grows at %s does not stand for its source', async (_what, there, method, nth) => {
  const phone = await scannedWithCard({ a: 'same' }, there);
  phone.onCall(
    method,
    nth,
    () => void phone.tree.find(`${CARD}/${namesOnCard(phone)[0]}`).sizeBytes++
  );
  await moveAll(phone);
  expect([...Object.values(phone.contents()), ...Object.values(onCard(phone))]).toContain('same');
});

test('a note that names an ordinary file deletes nothing', async () => {
  const phone = await scannedWithCard({}, { 'a.jpg': 'a' });
  await phone.app.records.write('unfinishedCopy:1', { id: '1', path: `${CARD}/a.jpg` });
  expect(namesOnCard(await phone.launch())).toEqual(['a.jpg']);
});

test('a card that loses times is given no second large file', async () => {
  const phone = await scannedWithCard({ a: 2 * GB, b: GB });
  let tries = 0;
  phone.beforeDiskCall = (method, args) =>
    void (method === 'setModifiedTime' && (args[1] = Date.now() + ++tries));
  expect([reasonsOf(await moveAll(phone)), tries]).toEqual([Array(2).fill('TIME_NOT_KEPT'), 1]);
});

test('a source that cannot be deleted is said to be in both places', async () => {
  const phone = await scannedWithCard({ 'Locked/a': 'a' });
  phone.node('Locked').refuses = 'writing';
  expect(reasonsOf(await moveAll(phone))).toEqual(['ONLY_COPIED']);
});

test('a source that is stuck under its passing name does not count as moved', async () => {
  const phone = await scannedWithCard({ a: 'same' }, { a: 'same' });
  phone.beforeDiskCall = method => {
    if (/unlink|rename/.test(method) && !phone.has('a')) throw new DeviceError('IO');
  };
  expect(await moveAll(phone)).toMatchObject({
    doneCount: 0,
    failures: [{ reason: 'STILL_THERE' }],
  });
});
