import { whyShredFailed } from '@/components/failureWords';

import { MB } from '../support/phone';
import { dataOf, phoneWith, SAMPLES } from '../support/storedSamples';

// What is special to one format. storedSamples.test.ts has what holds for all.

const { storedFormat1: formatOne, storedFormat2: formatTwo } = SAMPLES;

describe('format 1', () => {
  const NOW = {
    'Movies/film.mkv': 900 * MB,
    'Download/old.apk': 9 * MB,
    'DCIM/Camera/🐊.jpg': 5 * MB,
    'DCIM/Camera/new.mp4': 40 * MB,
  };

  test('shows its last figures, at the first launch and the next', async () => {
    const phone = phoneWith(formatOne);
    for (let launches = 0; launches < 2; launches++) {
      expect((await phone.launch()).notices).toEqual([]);
      expect([phone.snapshot, phone.index]).toMatchObject([
        dataOf(formatOne, 'snapshot:')[0],
        null,
      ]);
    }
    expect(phone.app.history.jobs.items[0].doneCount).toBe(1);
    expect([...phone.stored.keys()].filter(key => /^(details|folders):/.test(key))).toEqual([]);
  });

  test('one scan rebuilds its lists, and What changed starts there', async () => {
    const phone = await phoneWith(formatOne, NOW).launch();
    await phone.scan();
    expect([phone.listed('installers'), phone.grown]).toEqual([['Download/old.apk'], []]);
    phone.add('Films/a.mkv', 70 * MB);
    await phone.scan();
    expect(phone.grown).toEqual([['Films', 70 * MB]]);
  });

  test('its figures are not shown once a file has gone', async () => {
    const phone = await phoneWith(formatOne, NOW).launch();
    await phone.shred('Movies/film.mkv');
    expect([phone.snapshot, (await phone.launch()).snapshot]).toEqual([null, null]);
  });

  test('nor are they when the file went before they could be moved', async () => {
    const phone = phoneWith(formatOne, NOW);
    phone.privateFiles.write = () => Promise.reject(new Error('ENOSPC'));
    await (await phone.launch()).shred('DCIM/Camera/🐊.jpg');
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
    const { app } = await phoneWith({ records: { 'shred:1f': { v: 1, data } } }).launch();
    expect(app.shredHistory.jobs.items.map(whyShredFailed)).toEqual([
      error.replace(' after deleting', ', though the storage said otherwise'),
    ]);
  });
});

test('format 2 opens with its index, and What changed starts from that', async () => {
  const phone = await phoneWith(formatTwo).launch();
  expect(phone.notices).toEqual([]);
  expect(phone.find().map(file => [phone.relative(file), file.sizeBytes, file.modifiedAt])).toEqual(
    [
      ['Movies/film.mkv', 900 * MB, Date.UTC(2020, 0, 1)],
      ['Download/old.apk', 9 * MB, Date.UTC(2020, 0, 1)],
      ['DCIM/Camera/🐊.jpg', 5 * MB, Date.UTC(2020, 0, 1)],
    ]
  );
  expect(phone.snapshot).toMatchObject({ folderCount: 7, skippedCount: 1 });
  expect([...phone.files.keys()].filter(name => name.startsWith('sizes-'))).toEqual([]);
  for (const file of phone.find()) phone.add(phone.relative(file), file.sizeBytes);
  phone.add('Download/new.zip', 40 * MB);
  await phone.scan();
  expect(phone.grown).toEqual([['Download', 40 * MB]]);
});
