import { failureOf } from '@/services/tools/shred/shredHistory';

import formatOne from '../fixtures/storedFormat1.json';
import formatTwo from '../fixtures/storedFormat2.json';
import { MB, MemoryPhone } from '../support/phone';

function phoneWith(records, files = {}) {
  const phone = new MemoryPhone(files);
  for (const [key, record] of Object.entries(records))
    phone.stored.set(key, JSON.stringify(record));
  return phone;
}

const dataOf = (records, prefix) =>
  Object.entries(records)
    .filter(([key]) => key.startsWith(prefix))
    .map(([, { data }]) => data)
    .sort((a, b) => b.order - a.order);

function expectOpenedWhole({ app, notices }, records) {
  expect([app.preferences.state.getState()]).toEqual(dataOf(records, 'settings'));
  expect(app.scans.snapshots.items).toMatchObject(dataOf(records, 'snapshot:'));
  expect(app.history.jobs.items).toMatchObject(
    dataOf(records, 'cleanup:').map(({ removedCount, ...job }) => ({
      ...job,
      action: 'delete',
      ...(removedCount && { doneCount: removedCount }),
    }))
  );
  expect(app.shredHistory.jobs.items).toMatchObject(dataOf(records, 'shred:'));
  expect(notices).toEqual([]);
}

describe('format 1', () => {
  const NOW = {
    'Movies/film.mkv': 900 * MB,
    'Download/old.apk': 9 * MB,
    'DCIM/Camera/🐊.jpg': 5 * MB,
    'DCIM/Camera/new.mp4': 40 * MB,
  };
  const growthOf = async phone =>
    (await phone.tools.shown.growth()).map(({ path, bytes }) => [path, bytes]);

  test('opens whole, at the first launch and the next, and shows its last figures', async () => {
    const phone = phoneWith(formatOne);
    for (let launches = 0; launches < 2; launches++) {
      expectOpenedWhole(await phone.launch(), formatOne);
      expect([phone.snapshot, phone.index]).toMatchObject([
        dataOf(formatOne, 'snapshot:')[0],
        null,
      ]);
    }
    expect(phone.app.history.jobs.items[0].doneCount).toBe(1);
    expect([...phone.stored.keys()].filter(key => /^(details|folders):/.test(key))).toEqual([]);
  });

  test('one scan rebuilds its lists, and is compared with its folder sizes', async () => {
    const { 'Movies/film.mkv': film, ...others } = NOW;
    const phone = await phoneWith(formatOne, { ...others, 'Films/film.mkv': film }).launch();
    await phone.scan();
    expect([phone.listed('installers'), await growthOf(phone)]).toEqual([
      ['Download/old.apk'],
      [[phone.at('DCIM/Camera'), 40 * MB]],
    ]);
  });

  test('on a full disk it still opens, and its folder sizes wait for a later launch', async () => {
    const phone = phoneWith(formatOne, NOW);
    const { write } = phone.privateFiles;
    phone.privateFiles.write = () => Promise.reject(new Error('ENOSPC'));
    expectOpenedWhole(await phone.launch(), formatOne);
    phone.privateFiles.write = write;
    await (await phone.launch()).scan();
    expect(await growthOf(phone)).toEqual([[phone.at('DCIM/Camera'), 40 * MB]]);
  });

  test('its figures are not shown once a file has gone', async () => {
    const phone = await phoneWith(formatOne, NOW).launch();
    await phone.shred('Movies/film.mkv');
    expect([phone.snapshot, (await phone.launch()).snapshot]).toEqual([null, null]);
  });

  test.each([
    'It is no longer there',
    'Android does not allow it here',
    'It is not an ordinary file',
    'The storage is full',
    'Its name is not valid text, so it cannot be told from other files',
    'The storage reported an error',
    'Storage access was removed',
    'Cannot write to this file',
    'The file has changed since you chose it',
    'The file is still there after deleting',
    'The app was closed before it finished',
    'The app was closed after the last pass. The overwritten file may be left, under its own name or as 1f',
  ])('a shred that failed with "%s" still says so', async error => {
    const data = { ...dataOf(formatOne, 'shred:')[0], id: '1f', status: 'failed', error };
    const { app } = await phoneWith({ 'shred:1f': { v: 1, data } }).launch();
    expect(app.shredHistory.jobs.items.map(failureOf)).toEqual([error]);
  });
});

test('format 2 opens whole, with its index and its growth', async () => {
  const phone = phoneWith(formatTwo.records);
  for (const [name, base64] of Object.entries(formatTwo.files))
    phone.files.set(name, Buffer.from(base64, 'base64'));
  expectOpenedWhole(await phone.launch(), formatTwo.records);
  expect(phone.app.protectedFolders.pathsOn('primary')).toEqual(['DCIM']);
  expect(phone.find().map(file => [phone.relative(file), file.sizeBytes, file.modifiedAt])).toEqual(
    [
      ['Movies/film.mkv', 900 * MB, Date.UTC(2020, 0, 1)],
      ['Download/old.apk', 9 * MB, Date.UTC(2020, 0, 1)],
      ['DCIM/Camera/🐊.jpg', 5 * MB, Date.UTC(2020, 0, 1)],
    ]
  );
  expect(phone.snapshot).toMatchObject({ folderCount: 7, skippedCount: 1 });
  expect(await phone.tools.shown.growth()).toEqual([{ path: phone.at('Movies'), bytes: 900 * MB }]);
});
