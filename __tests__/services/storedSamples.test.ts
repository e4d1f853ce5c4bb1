import { DeviceError } from '@/services/platform/device/errors';
import { runAtOnce } from '@/services/platform/steps/steps';

import { dataOf, phoneWith, SAMPLES, stopClockAt } from '../support/storedSamples';

const READS = ['getAllKeys', 'multiGet', 'list', 'readText', 'readBytes', 'md5Of'];
/** SQLite needs room for its journal even to delete. */
const NEED_ROOM = ['setItem', 'multiRemove', 'write'];
const UNFINISHED = ['confirmed', 'running', 'queued', 'overwriting', 'deleting'];

const ioError = () => Promise.reject(new DeviceError('IO'));
const diskFull = () => Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));

/** Each gives the outcome of a call that comes `since` calls after the fault, or lets it pass. */
const FAULTS = {
  'process death': (_method, _since, die) => new Promise(die),
  'an I/O error': (_method, since) => since === 0 && ioError(),
  'failing reads': method => READS.includes(method) && ioError(),
  'a full disk': method => NEED_ROOM.includes(method) && diskFull(),
};

/** Launches with `outcomeOf` before each call to the store, the private files and the disk. */
async function launchThrough(phone, outcomeOf) {
  let count = 0;
  let die;
  const death = new Promise(resolve => (die = resolve));
  const intercept = method => outcomeOf(method, count++, die);
  const watched = part =>
    Object.fromEntries(
      Object.entries(part).map(([method, call]) => [
        method,
        (...args) => intercept(method) || call(...args),
      ])
    );
  const { device } = phone;
  phone.beforeDiskCall = intercept;
  const faulty = {
    ...device,
    store: watched(device.store),
    privateFiles: watched(device.privateFiles),
  };
  const launch = phone.launch(null, faulty).catch(error => expect(error.code).toBe('IO'));
  await Promise.race([launch, death]);
  phone.beforeDiskCall = () => {};
  return count;
}

/** All that the app has made of what was stored. */
async function openedOn(phone) {
  const { app } = phone;
  return {
    settings: app.preferences.state.getState(),
    protectedPaths: app.protectedFolders.pathsOn('primary'),
    snapshots: app.scans.snapshots.items,
    cleanups: app.history.jobs.items,
    shreds: app.shredHistory.jobs.items,
    errors: app.errorLog.entries.items,
    keptCount: phone.index && runAtOnce(app.keptFiles.among(phone.match())).fileCount,
    savedLists: app.savedLists.all.items,
    clearOuts: app.lastClearOuts.items,
    markCounts: app.sittings
      .on('primary')
      .map(({ scope }) => phone.tools.lists.open(scope).tickedFiles?.fileCount),
    figures: phone.snapshot,
    files: phone.index && phone.find().map(file => [file.path, file.sizeBytes, file.modifiedAt]),
    growth: phone.index && phone.growth,
  };
}

/** What a launch should keep of a job, under today's names. */
function carriedOver({ removedCount, folderSizes: _bundle, ...job }) {
  const kept = { ...job, ...(removedCount !== undefined && { doneCount: removedCount }) };
  if (!UNFINISHED.includes(job.status)) return kept;
  const { stoppedBy: _stoppedBy, error: _error, ...rest } = kept;
  return { ...rest, status: 'failed' };
}

afterEach(() => jest.restoreAllMocks());

test('there is a sample of each released format', () =>
  expect(Object.keys(SAMPLES)).toEqual(expect.arrayContaining(['storedFormat1', 'storedFormat2'])));

describe.each(Object.entries(SAMPLES))('%s', (_name, sample) => {
  let whole;

  beforeEach(async () => {
    stopClockAt(sample);
    whole = await openedOn(await phoneWith(sample).launch());
  });

  test('opens whole, at the first launch and the next', async () => {
    const snapshots = dataOf(sample, 'snapshot:').map(carriedOver);
    expect(whole).toMatchObject({
      settings: dataOf(sample, 'settings')[0],
      protectedPaths: dataOf(sample, 'protectedFolders')
        .flat()
        .map(({ path }) => path),
      snapshots,
      cleanups: dataOf(sample, 'cleanup:').map(job => ({ action: 'delete', ...carriedOver(job) })),
      shreds: dataOf(sample, 'shred:').map(carriedOver),
      errors: dataOf(sample, 'error:'),
      ...(sample.records.kept && { keptCount: 1 }),
      savedLists: dataOf(sample, 'savedList:'),
      clearOuts: dataOf(sample, 'clearOut:'),
      markCounts: dataOf(sample, 'marks:').map(() => 1),
      figures: snapshots.find(({ volumeId }) => volumeId === 'primary'),
      ...sample.shown,
      // Format 2 did not know which files were new, so What changed starts from its scan.
      ...(sample.records.settings.v === 2 && { growth: [] }),
    });
    const phone = await phoneWith(sample).launch();
    expect([await openedOn(await phone.launch()), phone.notices]).toEqual([whole, []]);
    expect([...phone.stored.keys()].filter(key => key.startsWith('damaged:'))).toEqual([]);
    expect(dataOf(sample, 'movedAside:').filter(({ path }) => !phone.tree.find(path))).toEqual([]);
  });

  test.each(Object.entries(FAULTS))(
    'loses nothing to %s at any call of a launch',
    async (_kind, fault) => {
      const calls = await launchThrough(phoneWith(sample), () => false);
      expect(calls).toBeGreaterThan(0);
      for (let faultAt = 0; faultAt < calls; faultAt++) {
        const phone = phoneWith(sample);
        await launchThrough(
          phone,
          (method, position, die) => position >= faultAt && fault(method, position - faultAt, die)
        );
        expect({ faultAt, ...(await openedOn(await phone.launch())) }).toEqual({
          faultAt,
          ...whole,
        });
      }
    }
  );

  test.each(READS)('loses nothing to a launch in which each %s fails', async failing => {
    const phone = phoneWith(sample);
    await launchThrough(phone, method => method === failing && ioError());
    expect(await openedOn(await phone.launch())).toEqual(whole);
  });

  test('loses nothing to a launch that cannot read one of its records', async () => {
    for (const key of Object.keys(sample.records)) {
      const phone = phoneWith(sample);
      const multiGet = keys => (keys.includes(key) ? ioError() : phone.store.multiGet(keys));
      await phone.launch(null, { ...phone.device, store: { ...phone.store, multiGet } });
      expect({ key, ...(await openedOn(await phone.launch())) }).toEqual({ key, ...whole });
    }
  });

  test.each([
    ['nothing', NEED_ROOM],
    ['only a deletion', ['setItem', 'write']],
    ['no file', ['write']],
  ])('opens whole at each launch while %s can be written', async (_what, refused) => {
    const phone = phoneWith(sample);
    for (let launches = 0; launches < 2; launches++) {
      await launchThrough(phone, method => refused.includes(method) && diskFull());
      expect(await openedOn(phone)).toEqual(whole);
    }
  });
});
