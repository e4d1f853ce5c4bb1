import * as fc from 'fast-check';

import { SUGGESTIONS } from '@/types/storage';

import { copy, selectedOf } from '../support/duplicates';
import { launchWith, MB } from '../support/phone';
import { SEEDED } from './trees';

const FOLDERS = [
  'DCIM/Camera',
  'DCIM/.thumbnails',
  'Pictures/To print',
  'Pictures/Screenshots',
  'Download',
  'Download/Tax',
  'Music/A',
  'Music/B',
  'Music/C',
  'WhatsApp/Media',
  'WhatsApp/Databases',
  'Android/media/com.x/cache',
  'Backups/May',
  'Work/tmp',
];
/** A second path to `Pictures`. */
const ALIAS = 'View';
const PROTECTABLE = [...new Set([ALIAS, ...FOLDERS.flatMap(path => [path, path.split('/')[0]])])];
const NAMES = [
  'a.jpg',
  'a (1).jpg',
  'b.jpg',
  '1.mp3',
  '2.mp3',
  'c.apk',
  'd.part',
  '.trashed-1-e.jpg',
  's-2020-01-01.backup',
];
/** So that every suggestion has something to gain or lose. */
const ALWAYS = {
  'Download/film.mp4': 600 * MB,
  'DCIM/Camera/1.jpg': 11,
  'DCIM/Camera/2.jpg': 12,
  'DCIM/Camera/3.jpg': 13,
  'WhatsApp/Databases/s-2019-01-01.backup': 7,
  'WhatsApp/Databases/s-2021-01-01.backup': 8,
};

const folder = fc.constantFrom(...FOLDERS);
const file = fc
  .tuple(folder, fc.constantFrom(...NAMES), fc.nat(1), fc.nat(2))
  .map(([parent, name, version, age]) => [
    `${parent}/${name}`,
    copy(age, `${name.slice(-3)}${version}`, 20),
  ]);
const emptyFolder = folder.map(parent => [`${parent}/Empty/`, 0]);
const tree = fc
  .tuple(
    fc.array(file, { minLength: 8, maxLength: 50, size: 'max' }),
    fc.array(emptyFolder, { maxLength: 3 })
  )
  .map(entries => ({ ...ALWAYS, ...Object.fromEntries(entries.flat()) }));

/** Each thing that the app selects or offers unasked, as "offer: path". */
async function offersOn(phone) {
  const { duplicates, cache, emptyFolders } = phone.tools;
  const offers = {};
  await phone.settled();
  for (const rule of ['newest', 'original']) {
    await duplicates.setKeepRule(rule);
    offers[rule] = selectedOf(phone);
  }
  for (const id of SUGGESTIONS) offers[id] = phone.listed(id);
  offers.cache = (await cache.find()).flatMap(({ files }) => files.map(phone.relative));
  offers.empty = (await emptyFolders.find()).map(phone.relative);
  return Object.entries(offers).flatMap(([offer, paths]) => paths.map(path => `${offer}: ${path}`));
}

test('protecting a folder takes its files out of every offer, and adds none', async () => {
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(
      tree,
      fc.uniqueArray(fc.constantFrom(...PROTECTABLE), { minLength: 1, maxLength: 3 }),
      fc.boolean(),
      async (files, folders, searchesAgain) => {
        const phone = await launchWith(files);
        for (const path of FOLDERS) phone.add(`${path}/`);
        phone.tree.put(phone.at(ALIAS), phone.node('Pictures'));
        await phone.tools.duplicates.find();
        let before = await offersOn(phone);
        for (const offer of before) reached.add(offer.split(':')[0]);
        for (const path of folders) {
          await phone.app.protectedFolders.protect(phone.at(path));
          if (searchesAgain) await phone.tools.duplicates.find();
          const after = await offersOn(phone);
          expect(
            after.filter(offer => !before.includes(offer) || offer.includes(`: ${path}/`))
          ).toEqual([]);
          before = after;
        }
      }
    ),
    SEEDED
  );
  expect([...reached].sort()).toEqual(
    [...SUGGESTIONS, 'newest', 'original', 'cache', 'empty'].sort()
  );
});
