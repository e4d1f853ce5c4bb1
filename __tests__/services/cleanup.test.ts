import { runAtOnce } from '@/services/platform/steps/steps';
import { folderNodeOf } from '@/services/storage/fileIndex/folderNode';
import { allFiles } from '@/services/storage/query/matches';
import { matchFiles } from '@/services/storage/query/matchFiles';

import { CARD, GB, LONG_AGO, manyFiles, MB, scanned } from '../support/phone';

const THREE = { 'a.pdf': 1, 'locked/b.pdf': 2, 'c.pdf': 4 };
const jobOf = phone => phone.app.history.jobs.items[0];

test('category, folder, list and free space update with no rescan', async () => {
  const phone = await scanned({ 'DCIM/a.jpg': 5 * MB, 'DCIM/b.jpg': MB });
  const freeBefore = phone.snapshot.freeBytes;
  phone.onCall('startWalk', 1, () => Promise.reject(new Error('No rescan is expected')));
  expect(await phone.remove('DCIM/a.jpg')).toMatchObject({
    doneCount: 1,
    freedBytes: 5 * MB,
    failures: [],
  });

  expect(folderNodeOf(phone.index, 1)).toMatchObject({ sizeBytes: MB, itemCount: 1 });
  expect(phone.app.volumes.mounted[0].capacity.freeBytes).toBe(freeBefore + 5 * MB);
  await phone.launch();
  expect(phone.snapshot).toMatchObject({
    freeBytes: freeBefore + 5 * MB,
    totals: { media: { bytes: MB, fileCount: 1 } },
  });
  expect(phone.listed('media')).toEqual(['DCIM/b.jpg']);
  expect(jobOf(phone)).toMatchObject({
    tool: 'dashboard',
    status: 'done',
    itemCount: 1,
    freedBytes: 5 * MB,
  });
});

test('a list fills up to 100 again, also after a restart', async () => {
  const phone = await scanned(manyFiles(150, i => `${i}.jpg`));
  await phone.remove('149.jpg');
  expect([phone.listed('media').length, phone.listed('media').at(-1)]).toEqual([100, '49.jpg']);
  await phone.launch();
  await phone.remove('148.jpg');
  expect([phone.snapshot.fileCount, phone.listed('media').at(-1)]).toEqual([148, '48.jpg']);
});

test('of three files, one that refuses is a failure with its reason', async () => {
  const phone = await scanned(THREE);
  phone.node('locked').refuses = 'writing';
  expect(await phone.remove(...Object.keys(THREE))).toMatchObject({
    doneCount: 2,
    freedBytes: 5,
    failures: [{ path: phone.at('locked/b.pdf'), reason: 'DENIED' }],
  });
  expect([jobOf(phone).status, jobOf(phone).failedCount, phone.listed('documents')]).toEqual([
    'partial',
    1,
    ['locked/b.pdf'],
  ]);
});

test.each([
  ['keeps its size', phone => (phone.node('a.pdf').modifiedAt += 1000)],
  ['keeps its size and its second', phone => (phone.node('a.pdf').modifiedAt += 1)],
  ['keeps its time', phone => phone.add('a.pdf', 2)],
  ['becomes a folder', phone => [phone.tree.remove(phone.at('a.pdf')), phone.add('a.pdf/')]],
])('a file that is edited and %s is "changed since scan"', async (_how, edit) => {
  const phone = await scanned(THREE);
  edit(phone);
  const { failures, freedBytes } = await phone.remove('a.pdf');
  expect([failures[0].reason, freedBytes, phone.has('a.pdf'), jobOf(phone).status]).toEqual([
    'CHANGED',
    0,
    true,
    'failed',
  ]);
});

test('a full disk blocks neither a scan nor a cleanup', async () => {
  const phone = await scanned({});
  phone.store.setItem = phone.store.multiRemove = () =>
    Promise.reject(new Error('database or disk is full'));
  phone.add('a.pdf', 7);
  await phone.scan();
  expect(await phone.remove('a.pdf')).toMatchObject({ doneCount: 1, freedBytes: 7 });
  expect([phone.listed('documents'), phone.notices]).toEqual([[], ['couldNotSave']]);
});

test('a double tap runs once, and a second job is refused while one runs', async () => {
  const phone = await scanned(THREE);
  const { runner, shredder } = phone.app;
  const target = await phone.choose('c.pdf');
  const plan = phone.planFor('a.pdf');
  const outcomes = await Promise.allSettled([
    runner.confirm(plan),
    runner.confirm(plan),
    phone.remove('c.pdf'),
    shredder.shred({ target, passes: 1, typed: 'SHRED' }),
  ]);
  const busy = 'BUSY';
  expect(outcomes.map(({ value, reason }) => value?.doneCount ?? reason.message)).toEqual([
    1,
    1,
    busy,
    busy,
  ]);
  expect([phone.app.history.jobs.items.length, phone.has('c.pdf')]).toEqual([1, true]);
  expect((await phone.remove('c.pdf')).doneCount).toBe(1);
});

/** Calls `act` just after the first call that unlinks, before its answer arrives. */
async function afterFirstUnlink(phone, act) {
  const { engine } = phone.device;
  let isFirst = true;
  const unlinkFiles = async (id, paths, expected) => {
    if (!isFirst) return engine.unlinkFiles(id, paths, expected);
    isFirst = false;
    const first = await engine.unlinkFiles(id, paths.slice(0, 1), expected);
    await act();
    const rest = await engine
      .unlinkFiles(id, paths.slice(1), expected.slice(16))
      .catch(({ code }) => paths.slice(1).map(() => code));
    return [...first, ...rest];
  };
  await phone.launch(null, { ...phone.device, engine: { ...engine, unlinkFiles } });
}

test.each([
  ['ACCESS_REMOVED', phone => (phone.system.granted = false)],
  ['CANCELLED', phone => phone.app.runner.task.cancel()],
])('after %s no further file goes, and what went is accounted for', async (stoppedBy, stop) => {
  const phone = await scanned(THREE);
  await afterFirstUnlink(phone, () => stop(phone));
  const result = { stoppedBy, doneCount: 1, freedBytes: 1, failures: [] };
  expect(await phone.remove(...Object.keys(THREE))).toMatchObject({ ...result, alreadyGone: [] });
  expect(jobOf(await phone.launch())).toMatchObject({ ...result, status: 'partial' });
  expect([phone.listed('documents'), Object.keys(phone.contents())]).toEqual([
    ['c.pdf', 'locked/b.pdf'],
    ['locked/b.pdf', 'c.pdf'],
  ]);
});

test('a file that was deleted or changed elsewhere is reported so, and its row follows', async () => {
  const phone = await scanned({ 'gone.pdf': 1, 'edited.pdf': 2 });
  phone.tree.remove(phone.at('gone.pdf'));
  phone.add('edited.pdf', 9);
  expect(await phone.remove('gone.pdf', 'edited.pdf')).toMatchObject({
    freedBytes: 0,
    alreadyGone: [phone.at('gone.pdf')],
    failures: [{ path: phone.at('edited.pdf'), reason: 'CHANGED' }],
  });
  expect(phone.find()).toMatchObject([{ path: phone.at('edited.pdf'), sizeBytes: 9 }]);
  expect((await phone.remove('edited.pdf')).freedBytes).toBe(9);
});

test('History keeps the main folders and the first failures of a cleanup', async () => {
  const files = {
    ...manyFiles(8, i => `locked/${i}.pdf`),
    ...manyFiles(10, i => `d${i % 5}/${i}.pdf`),
  };
  const phone = await scanned(files);
  phone.node('locked').refuses = 'writing';
  await phone.remove(...Object.keys(files));
  const job = jobOf(await phone.launch());
  expect(job).toMatchObject({
    itemCount: 18,
    doneCount: 10,
    failedCount: 8,
    failures: { length: 5 },
    folders: { length: 3 },
  });
  expect([job.folders[0], job.failures[0]]).toEqual([
    { path: phone.at('d4'), kind: 'pdf', fileCount: 2, bytes: 15 },
    { path: phone.at('locked/0.pdf'), reason: 'DENIED' },
  ]);

  // A shredded file's name leaves them with its own entry.
  phone.node('locked').refuses = undefined;
  await phone.app.shredHistory.deleteEntries([await phone.shred('locked/0.pdf')]);
  expect(phone.storedText).not.toContain('/0.pdf');
  await phone.app.history.deleteEntries([job]);
  expect((await phone.launch()).app.history.jobs.items).toEqual([]);
});

test('a file removed while a scan runs is not in that scan’s results', async () => {
  const phone = await scanned(THREE);
  const plan = phone.planFor('a.pdf');
  phone.onCall('nextBatch', 2, () => phone.app.runner.confirm(plan));
  expect(await phone.scan()).toMatchObject({ fileCount: 2, usedBytes: 6 });
  expect(phone.listed('documents')).toEqual(['c.pdf', 'locked/b.pdf']);
});

test.each([
  [30, [200, 200, 50]],
  [31, []],
])('at API %d MediaStore hears of removals in the batches %j', async (apiLevel, batches) => {
  const phone = await scanned(
    manyFiles(450, i => `.thumbnails/${i}.jpg`),
    null,
    { apiLevel }
  );
  const notify = jest.spyOn(phone.device, 'notifyMediaStore');
  const [{ files }] = await phone.tools.cache.find();
  await phone.app.runner.confirm({ action: 'delete', tool: 'cache', files, folders: [] });
  expect(notify.mock.calls.map(([paths]) => paths.length)).toEqual(batches);
});

describe('figures stay true', () => {
  let now;
  // Each reading of the clock is later than the one before.
  beforeEach(() => {
    now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => now++);
  });
  afterEach(() => jest.restoreAllMocks());

  test('when a scan ends in the middle of a cleanup', async () => {
    const phone = await scanned(THREE);
    await afterFirstUnlink(phone, () => phone.scan());
    await phone.remove('c.pdf', 'a.pdf');
    expect(phone.snapshot).toMatchObject({ usedBytes: 2, totals: { documents: { bytes: 2 } } });
  });

  test('when the removed file is newer than the scan', async () => {
    const phone = await scanned(THREE);
    phone.add('late.pdf', { sizeBytes: 3, modifiedAt: Date.now() });
    await phone.shred('late.pdf');
    await phone.remove('a.pdf');
    expect(phone.snapshot).toMatchObject({ usedBytes: 6, measuredUsedBytes: 7, fileCount: 2 });
  });

  test('after a cold start, when the file had grown or been moved in', async () => {
    const phone = await scanned({ 'grown.mp4': 1, 'stays.mp4': 50 });
    phone.add('grown.mp4', 40);
    phone.add('moved.mp4', 30);
    await phone.launch();
    await phone.shred('grown.mp4');
    await phone.shred('moved.mp4');
    expect(phone.snapshot.totals.media).toEqual({ bytes: 50, fileCount: 1 });
  });

  test('after a restart, when 150 cache files dated 2040 are cleared', async () => {
    const future = { sizeBytes: 10, modifiedAt: Date.UTC(2040, 0, 1) };
    const phone = await scanned({
      'a.jpg': 7,
      ...manyFiles(
        150,
        i => `Android/media/x/cache/${i}`,
        () => future
      ),
    });
    await phone.launch();
    const [{ files }] = await phone.tools.cache.find();
    await phone.app.runner.confirm({ action: 'delete', tool: 'cache', files, folders: [] });
    expect((await phone.launch()).snapshot).toMatchObject({ fileCount: 1, usedBytes: 7 });
  });

  test('after a restart, when an interrupted shred is finished', async () => {
    const phone = await scanned({ 'a.jpg': 7, 'secret.pdf': 30 });
    phone.onCall('writeAt', 1, () => phone.app.shredder.task.cancel());
    await phone.shred('secret.pdf');
    await (await phone.launch()).shred('secret.pdf');
    expect((await phone.launch()).snapshot).toMatchObject({ fileCount: 1, usedBytes: 7 });
  });

  test('when a card is pulled in the middle of a cleanup', async () => {
    const phone = await scanned({});
    phone.insertCard();
    ['a.pdf', 'b.pdf'].forEach(name => phone.tree.addFile(`${CARD}/${name}`));
    await phone.app.resume();
    await phone.app.toolsFor(phone.app.volumes.mounted[1]).scanner.scan();
    await phone.settled();
    await afterFirstUnlink(phone, () => phone.pullCard());
    const { shown } = phone.app.toolsFor(phone.app.volumes.mounted[1]);
    const listed = () =>
      runAtOnce(allFiles(runAtOnce(matchFiles(shown.state.getState().index, {}, phone.context))));
    const files = listed();
    expect(
      await phone.app.runner.confirm({ action: 'delete', tool: 'dashboard', files, folders: [] })
    ).toMatchObject({
      doneCount: 1,
      stoppedBy: 'VOLUME_REMOVED',
      alreadyGone: [],
    });
    expect(listed()).toEqual([files[1]]);
    expect(phone.notices).toEqual(['volumeRemoved']);
    phone.insertCard();
    await phone.app.resume();
    expect(phone.notices).toEqual([]);
  });
});

test('used space is measured after a cleanup, and not worked out from what went', async () => {
  const phone = await scanned({ 'Movies/a.mp4': 5 * GB, 'DCIM/.thumbnails/old': 1 });
  phone.add('DCIM/.thumbnails/new', 2 * GB);
  const files = (await phone.tools.cache.find()).flatMap(item => item.files);
  await phone.app.runner.confirm({ action: 'delete', tool: 'cache', files, folders: [] });
  expect(phone.snapshot.usedBytes).toBe(5 * GB);

  phone.tree.put(phone.at('Films/a.mp4'), phone.node('Movies/a.mp4'));
  phone.tree.remove(phone.at('Movies/a.mp4'));
  expect((await phone.remove('Movies/a.mp4')).freedBytes).toBe(0);
  expect(phone.snapshot.usedBytes).toBe(5 * GB);
});

test('a card that was pulled before Confirm stops the cleanup with that reason', async () => {
  const phone = await scanned({});
  phone.insertCard();
  await phone.app.resume();
  phone.pullCard();
  await phone.app.resume();
  const files = [{ path: `${CARD}/a.txt`, sizeBytes: 6, modifiedAt: LONG_AGO }];
  expect(
    await phone.app.runner.confirm({ action: 'delete', tool: 'dashboard', files, folders: [] })
  ).toMatchObject({
    stoppedBy: 'VOLUME_REMOVED',
    failures: [],
  });
});

test('a folder that stays for a changed file is not said to hold unseen items', async () => {
  const phone = await scanned({ 'Trip/a.jpg': 1, 'Trip/b.jpg': 2 });
  const plan = {
    ...phone.planFor('Trip/a.jpg', 'Trip/b.jpg'),
    folders: [phone.at('Trip')],
    stayingFolders: [],
  };
  phone.node('Trip/a.jpg').modifiedAt += 5000;
  expect(await phone.app.runner.confirm(plan)).toMatchObject({
    stayedFolders: [],
    failures: [{ path: phone.at('Trip/a.jpg'), reason: 'CHANGED' }],
  });
});

test('after Stop no further folder is begun', async () => {
  const phone = await scanned({ 'a/b/': 0 });
  phone.onCall('removeEmptyFolder', 1, () => phone.app.runner.task.cancel());
  const plan = {
    action: 'delete',
    tool: 'emptyFolders',
    files: [],
    folders: ['a', 'a/b'].map(phone.at),
  };
  expect(await phone.app.runner.confirm(plan)).toMatchObject({
    doneCount: 1,
    stoppedBy: 'CANCELLED',
  });
  expect(phone.has('a')).toBe(true);
});
