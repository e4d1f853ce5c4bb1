import { runAtOnce } from '@/services/platform/steps/steps';
import { fileListOf } from '@/services/storage/query/fileList';

import { manyFiles, scanned } from '../support/phone';

const NAMES = [
  'tax_return-2025.pdf',
  'Mum’s.txt',
  "Dad's.txt",
  'ＡＢＣ.doc',
  'ｶﾞｲﾄﾞ.doc',
  'pdf notes.doc',
  'a／b.doc',
  '.trashed-1790000000-letter.doc',
];

test.each([
  ['tax return', 'tax_return-2025.pdf'],
  ['2025 tax', 'tax_return-2025.pdf'],
  ['RETURN.tax–2025', 'tax_return-2025.pdf'],
  ["mum's", 'Mum’s.txt'],
  ['mums', 'Mum’s.txt'],
  ['dad´s', "Dad's.txt"],
  ['abc', 'ＡＢＣ.doc'],
  ['ｔａｘ　ｐｄｆ', 'tax_return-2025.pdf'],
  ['ガイド', 'ｶﾞｲﾄﾞ.doc'],
  ['.pdf', 'tax_return-2025.pdf'],
  ['_', 'tax_return-2025.pdf'],
  ['letter', '.trashed-1790000000-letter.doc'],
  ['tax 2024', null],
  ['1790000000', null],
  ['trashed', null],
  ['/', null],
  ["'", null],
])('a search for %s finds %s', async (search, name) => {
  const phone = await scanned(manyFiles(NAMES.length, i => NAMES[i]));
  expect(phone.find({ search }).map(phone.relative)).toEqual(name ? [name] : []);
});

test('folders are found by their own names, within the list and the largest first', async () => {
  const phone = await scanned({
    'Podcasts/1.mp3': 1,
    'Download/My podcast/2.mp3': 5,
    'Pictures/2024_Italy/Rome/3.jpg': 1,
    '.podcast cache/4.tmp': 9,
  });
  const foldersFor = filter =>
    runAtOnce(
      fileListOf(phone.index, { filter, sort: 'largest', rowCount: 100 }, phone.context)
    ).found.folders.map(phone.relative);
  expect(foldersFor({ search: 'podcast' })).toEqual(['Download/My podcast', 'Podcasts']);
  expect(foldersFor({ search: 'Italy 2024' })).toEqual(['Pictures/2024_Italy']);
  expect(foldersFor({ search: 'd', beneath: [phone.at('Download')] })).toEqual([
    'Download/My podcast',
  ]);
  expect(foldersFor({})).toEqual([]);
});
