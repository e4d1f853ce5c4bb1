import { FILES_PER_RECEIPT } from '@/services/operations/history/receipts';
import { stillInTrash } from '@/services/operations/history/stillInTrash';
import { runAtOnce } from '@/services/platform/steps/steps';

import { DAY, scanned, travelTo } from '../support/phone';
import { openList, removeTicked, rowsOf } from '../support/selection';
import { fillUp, trash } from '../support/trash';

const jobsOf = phone => phone.app.history.jobs.items;
const listedIn = async (phone, job) =>
  (await phone.app.history.receipts.filesOf(job.id))?.map(phone.relative);

afterEach(() => jest.restoreAllMocks());

async function cleaned() {
  const phone = await scanned({
    'Download/secret\n1.apk': 3,
    'Download/other.apk': 2,
    'Download/gone.apk': 1,
  });
  const list = await openList(phone, { suggestion: 'installers' });
  list.set(rowsOf(list), true);
  phone.tree.remove(phone.at('Download/gone.apk'));
  await removeTicked(phone, list);
  await phone.settled();
  return phone.launch();
}

test('an entry knows its list, accounts for each item, and names its files', async () => {
  const phone = await cleaned();
  expect(jobsOf(phone)).toMatchObject([
    { subject: 'installers', itemCount: 3, doneCount: 2, alreadyGoneCount: 1 },
  ]);
  expect(await listedIn(phone, jobsOf(phone)[0])).toEqual([
    'Download/secret\n1.apk',
    'Download/other.apk',
  ]);
});

test.each([
  ['with the entry', phone => phone.app.history.deleteEntries(jobsOf(phone))],
  ['after 30 days', phone => (travelTo(Date.now() + 31 * DAY), phone.launch())],
])('those names go %s', async (_when, act) => {
  const phone = await cleaned();
  expect(phone.storedText).toContain('other.apk');
  await act(phone);
  expect(phone.storedText).not.toContain('other.apk');
});

test.each([
  [false, ['Download/secret\n1.apk']],
  [true, undefined],
])('a name goes when a file of that name is shredded (disk full: %s)', async (isFull, left) => {
  const phone = await cleaned();
  phone.add('OTHER.apk');
  if (isFull) fillUp(phone);
  await phone.shred('OTHER.apk', 1, { evenIfUnrecorded: true });
  expect(phone.storedText).not.toContain('other.apk');
  expect(await listedIn(phone, jobsOf(phone)[0])).toEqual(left);
});

test('the lists keep to their budget, and the oldest give way', async () => {
  const phone = await scanned(Object.fromEntries([...'abcdef'].map(name => [name, 1])));
  const many = Array(FILES_PER_RECEIPT + 1).fill(phone.find()[0]);
  for (const name of 'abcdef') {
    await phone.remove(name);
    await phone.app.history.receipts.keep(jobsOf(phone)[0], many);
  }
  expect(jobsOf(phone).map(({ receipt }) => receipt)).toMatchObject([
    ...Array(5).fill({ fileCount: FILES_PER_RECEIPT, isWhole: false }),
    null,
  ]);
  expect([...phone.files.keys()].filter(name => name.startsWith('receipt'))).toHaveLength(10);
});

test('an entry finds its own files in the trash, also beside another of the same second', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 6));
  const phone = await scanned({ 'a.jpg': 3, 'b.jpg': 2, 'c.jpg': 1 });
  const { placed } = await trash(phone, 'a.jpg', 'b.jpg');
  await trash(phone, 'c.jpg');
  await phone.remove(phone.relative(placed[0]));
  await phone.launch();
  expect(runAtOnce(stillInTrash(phone.index, jobsOf(phone)[2].expirySeconds))).toMatchObject([
    { path: placed[1].path },
  ]);
});
