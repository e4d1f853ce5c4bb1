import { asideNameOf, nameBeforeAside } from '@/services/operations/guard/passingNames';
import { planToDelete } from '@/services/operations/plan/plan';
import { Account } from '@/services/operations/runner/account';
import { DeviceError } from '@/services/platform/device/errors';
import { noChanges } from '@/services/storage/changes/changeFeed';

import { copy, removeSelected, searched } from '../support/duplicates';
import { CARD, dieAt, launchWith, LONG_AGO, manyFiles, scanned } from '../support/phone';
import { removeTicked } from '../support/selection';
import { expectAsFreshScan } from '../support/views';

const LOOK_ALIKES = { 'Trips/a.jpg': copy(), 'Download/a.jpg': copy() };
const listedOf = phone => phone.find().map(phone.relative).sort();
const reasonsOf = ({ failures }) => failures.map(({ reason }) => reason);
const broken = () => Promise.reject(new DeviceError('IO'));

/** Relaunches with some of the engine's calls replaced. */
function withEngine(phone, callsOf) {
  const { engine } = phone.device;
  return phone.launch(null, { ...phone.device, engine: { ...engine, ...callsOf(engine) } });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a look-alike duplicate', removeSelected],
  ['a shredded file', phone => phone.shred('Download/a.jpg')],
])('a scan that meets the passing name of %s does not keep it', async (_what, job) => {
  const phone = await searched(LOOK_ALIKES);
  phone.onCall('unlinkFiles', 1, () => phone.scan());
  await job(phone);
  expect(listedOf(await phone.launch())).toEqual(['Trips/a.jpg']);
  await expectAsFreshScan(phone);
});

test('a folder that is removed and made again while a scan runs keeps its new files', async () => {
  const phone = await scanned({ 'Trip/a.jpg': 1 });
  const plan = { ...phone.planFor('Trip/a.jpg'), folders: [phone.at('Trip')] };
  phone.onCall('startWalk', 1, async () => {
    await phone.app.runner.confirm(plan);
    ['Trip/a.jpg', 'Trip/new.jpg'].forEach(path => phone.add(path));
  });
  await phone.scan();
  expect(listedOf(await phone.launch())).toEqual(['Trip/a.jpg', 'Trip/new.jpg']);
  await expectAsFreshScan(phone);
});

describe('a duplicate that the dying app left renamed has its name back, in the index too', () => {
  async function leftAside(prepare = () => {}) {
    const phone = await searched(LOOK_ALIKES);
    prepare(phone);
    await dieAt(phone, 'unlinkFiles', () => removeSelected(phone));
    expect(phone.has('Download/a.jpg')).toBe(false);
    return phone;
  }
  const expectWhole = phone =>
    expect([Object.keys(phone.contents()).sort(), listedOf(phone)]).toEqual(
      Array(2).fill(['Download/a.jpg', 'Trips/a.jpg'])
    );

  test('after the next scan, when the store was full', async () => {
    const phone = await leftAside(
      ({ store }) => (store.setItem = () => Promise.reject(new Error('full')))
    );
    await (await phone.launch()).scan();
    expectWhole(phone);
  });

  test('once access is given, when it was launched without', async () => {
    const phone = await leftAside();
    phone.system.granted = false;
    await phone.launch();
    phone.system.granted = true;
    await phone.app.resume();
    expect(phone.has('Download/a.jpg')).toBe(true);
    await phone.scan();
    expectWhole(phone);
  });
});

test.each([
  'a.jpg',
  'plain',
  '.hidden',
  'a.tar.gz',
  'line\nbreak.pdf',
  'a (checking 00000000).jpg',
])('the passing name of %j says what it was', name =>
  expect([nameBeforeAside(asideNameOf(name, 'abcdef')), nameBeforeAside(name)]).toEqual([
    name,
    null,
  ])
);

describe('when the engine breaks off in the middle of a call', () => {
  const breakOff = engine => async (id, paths, expected) =>
    engine.unlinkFiles(id, paths.slice(0, 2), expected).then(broken);
  const removeAll = phone => phone.app.runner.confirm(planToDelete('dashboard', phone.find()));

  test('each outcome is looked up', async () => {
    const phone = await scanned({ 'a.pdf': 4, 'b.pdf': 2, 'c.pdf': 1 });
    await withEngine(phone, engine => ({ unlinkFiles: breakOff(engine) }));
    expect(await removeAll(phone)).toMatchObject({
      doneCount: 2,
      freedBytes: 6,
      failures: [{ reason: 'IO' }],
    });
    await expectAsFreshScan(await phone.launch());
  });

  test('and answers no more, the app says so and asks for a scan', async () => {
    const phone = await scanned({ 'a.pdf': 4, 'b.pdf': 2, 'c.pdf': 1 });
    await withEngine(phone, engine => ({ unlinkFiles: breakOff(engine), inspectFiles: broken }));
    expect(await removeAll(phone)).toMatchObject({ freedBytes: 0, stoppedBy: 'OUTCOME_UNKNOWN' });
    expect([phone.snapshot, phone.index, (await phone.launch()).index]).toEqual([null, null, null]);
  });
});

describe.each(['', 'NOT_FOUND'])('an unlink that answers %j and leaves the file', answer => {
  test('is a failure', async () => {
    const phone = await scanned({ 'a.pdf': 1, 'b.pdf': 1 });
    await withEngine(phone, () => ({ unlinkFiles: async (_id, paths) => paths.map(() => answer) }));
    const result = await phone.remove('a.pdf', 'b.pdf');
    expect([reasonsOf(result), result.freedBytes, result.alreadyGone]).toEqual([
      ['STILL_THERE', 'STILL_THERE'],
      0,
      [],
    ]);
    await expectAsFreshScan(phone);
  });

  test('is not believed when the file cannot be looked at', async () => {
    const phone = await scanned({ 'a.pdf': 1 });
    await withEngine(phone, () => ({ unlinkFiles: async () => [answer], inspectFiles: broken }));
    expect(await phone.remove('a.pdf')).toMatchObject({
      freedBytes: 0,
      alreadyGone: [],
      stoppedBy: 'OUTCOME_UNKNOWN',
    });
  });

  test('is found on a card also when it is one among many', async () => {
    const phone = await launchWith({});
    phone.insertCard();
    const files = ['a', 'b'].map(name => ({
      path: `${CARD}/${name}`,
      sizeBytes: 1,
      modifiedAt: LONG_AGO,
    }));
    files.forEach(file => phone.tree.addFile(file.path, file));
    await withEngine(phone, engine => ({
      unlinkFiles: async (id, paths, expected) => [
        ...(await engine.unlinkFiles(id, paths.slice(0, 1), expected)),
        answer,
      ],
    }));
    expect(await phone.app.runner.confirm(planToDelete('dashboard', files))).toMatchObject({
      doneCount: 1,
      failures: [{ path: files[1].path, reason: 'STILL_THERE' }],
    });
  });
});

test('a listener that throws changes neither the result nor the other listeners', async () => {
  const phone = await scanned({ 'a.pdf': 1 });
  phone.app.changes.subscribe({ apply: () => null.crash });
  expect(await phone.remove('a.pdf')).toMatchObject({ doneCount: 1, stoppedBy: null });
  expect([listedOf(phone), phone.app.errorLog.entries.items.length]).toEqual([[], 1]);
});

test('folders that stay for failed files cost no look through the failures', () => {
  const account = new Account({ files: [], folders: [], stayingFolders: [] }, noChanges());
  for (let i = 0; i < 1000; i++)
    account.noteFile({ path: `/d${i % 100}/${i}`, sizeBytes: 1 }, 'CHANGED');
  let reads = 0;
  account.result.failures = new Proxy(account.result.failures, {
    get: (all, key) => (reads++, all[key]),
  });
  for (let i = 0; i < 100; i++) account.noteFolder(`/d${i}`, 'NOT_EMPTY');
  expect([reads, account.result.stayedFolders, account.tried.done]).toEqual([0, [], 1100]);
});

test('on slow storage, progress moves by files and bytes with each short call', async () => {
  const phone = await scanned(
    manyFiles(
      9,
      i => `${i}.pdf`,
      () => 10
    )
  );
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  await withEngine(phone, engine => ({
    unlinkFiles(id, paths, expected) {
      now += 200;
      return engine.unlinkFiles(id, paths.slice(0, 4), expected);
    },
  }));
  const seen = [];
  phone.app.runner.task.state.subscribe(({ progress }) => progress?.done && seen.push(progress));
  expect((await phone.app.runner.confirm(planToDelete('dashboard', phone.find()))).doneCount).toBe(
    9
  );
  expect(seen).toEqual(
    [4, 8, 9].map(done => ({
      action: 'delete',
      done,
      total: 9,
      doneBytes: 10 * done,
      totalBytes: 90,
    }))
  );
});

test('a cache file that had changed stays listed, and goes at the next try', async () => {
  const phone = await launchWith({ '.thumbnails/a': 1 });
  const { cache } = phone.tools;
  cache.selection.set(await cache.find(), true);
  phone.add('.thumbnails/a', 5);
  expect(reasonsOf(await removeTicked(phone, cache.selection))).toEqual(['CHANGED']);
  expect(cache.state.getState().result).toMatchObject([{ sizeBytes: 5 }]);
  expect((await removeTicked(phone, cache.selection)).freedBytes).toBe(5);
});

test('a folder is no longer listed as empty once one inside it has gained a file', async () => {
  const phone = await launchWith({ 'A/D/': 0, 'A/E/': 0 });
  const { emptyFolders } = phone.tools;
  await emptyFolders.find();
  emptyFolders.selection.set([{ path: phone.at('A/D') }], true);
  phone.add('A/D/photo.jpg');
  await removeTicked(phone, emptyFolders.selection);
  expect(emptyFolders.state.getState().result.map(phone.relative)).toEqual(['A/E']);
});
