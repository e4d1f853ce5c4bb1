import * as fc from 'fast-check';

import { runAtOnce } from '@/services/platform/steps/steps';
import { fileListOf } from '@/services/storage/query/fileList';

import { SEEDED } from '../property/trees';
import { LONG_AGO, manyFiles, scanned } from '../support/phone';

function burstsOn(phone, sort = 'oldest', rowCount = 1000) {
  const query = { filter: { suggestion: 'bursts' }, sort, rowCount };
  const { rows, bursts } = runAtOnce(fileListOf(phone.index, query, phone.context));
  return bursts.map(({ start, fileCount }) =>
    rows.slice(start, start + fileCount).map(phone.relative)
  );
}

const named = (...times) => times.map(time => `DCIM/Camera/IMG_20190704_${time}.jpg`);
const phoneWith = paths => scanned(manyFiles(paths.length, i => paths[i]));

test('bursts are listed whole, in the order of their shots, by the times in their names', async () => {
  const first = named('115959', '120001', '120001_1', '120003');
  const second = named('130000', '130001', '130002');
  const phone = await phoneWith([...second, ...named('120006', '140000', '140001'), ...first]);
  expect(burstsOn(phone)).toEqual([first, second]);
  expect(burstsOn(phone, 'newest', 1)).toEqual([second]);
  expect(burstsOn(phone, 'largest', 1)).toEqual([first]);

  await phone.remove(second[1]);
  expect(burstsOn(phone)).toEqual([first]);
  await phone.app.protectedFolders.protect(phone.at('DCIM'));
  expect(burstsOn(phone)).toEqual([]);
});

test.each([
  ['screenshots', [1, 2, 3].map(n => `DCIM/Screenshots/${n}.png`)],
  ['videos', [1, 2, 3].map(n => `DCIM/Camera/${n}.mp4`)],
  ['received photos', [1, 2, 3].map(n => `Download/${n}.jpg`)],
  ['trashed photos', [1, 2, 3].map(n => `DCIM/.trashed-1790000000-${n}.jpg`)],
  ['names with a day and no time', [1, 2, 3].map(n => `DCIM/IMG-20190704-WA000${n}.jpg`)],
  ['two shots with their RAW files', ['a.jpg', 'a.dng', 'b.MP.jpg', 'b.DNG'].map(n => `DCIM/${n}`)],
  ['a folder that was copied at once', Array.from({ length: 101 }, (_, n) => `DCIM/DSC${n}.JPG`)],
])('%s make no burst', async (_, paths) => {
  expect(burstsOn(await phoneWith(paths))).toEqual([]);
});

test('a camera roll that was copied with pauses for its videos makes no burst', async () => {
  const writtenAt = i => LONG_AGO + 150 * i + 5000 * Math.floor(i / 10);
  const files = manyFiles(
    600,
    i => `DCIM/100APPLE/IMG_${1000 + i}.HEIC`,
    i => ({ sizeBytes: 1, modifiedAt: writtenAt(i) })
  );
  expect(burstsOn(await scanned(files))).toEqual([]);
});

test('any shots give the bursts that a plain sort does', async () => {
  const shot = fc.record({
    folder: fc.constantFrom('A', 'B'),
    time: fc.nat(40).map(n => n * 500),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(shot, { maxLength: 20, size: 'max' }), async shots => {
      const files = shots.map(({ folder, time }, i) => ({
        folder,
        path: `DCIM/${folder}/${100 + i}.jpg`,
        sizeBytes: 1,
        modifiedAt: LONG_AGO + time,
      }));
      const phone = await scanned(Object.fromEntries(files.map(file => [file.path, file])));
      files.sort((a, b) => a.folder.localeCompare(b.folder) || a.modifiedAt - b.modifiedAt);
      const runs = [];
      files.forEach(({ folder, modifiedAt, path }, i) => {
        if (files[i - 1]?.folder !== folder || modifiedAt - files[i - 1].modifiedAt > 2000)
          runs.push([]);
        runs.at(-1).push(path);
      });
      expect(burstsOn(phone).sort()).toEqual(runs.filter(run => run.length >= 3).sort());
    }),
    { ...SEEDED, numRuns: 60 }
  );
});
