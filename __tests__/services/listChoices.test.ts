import { ageBands, monthsAgo } from '@/services/storage/query/age';
import { NO_NARROWING } from '@/services/storage/query/narrowing';

import { manyFiles, scanned, travelTo } from '../support/phone';
import { noteOf, openList, rowsOf, tickedIn } from '../support/selection';

const NOW = Date.UTC(2027, 0, 6, 12);
const from = day => ({ sizeBytes: 1, modifiedAt: new Date(`${day}T12:00`).getTime() });

beforeEach(() => travelTo(NOW));
afterEach(() => jest.restoreAllMocks());

async function namesAfter(list, choice) {
  list.choose(choice);
  await list.settled();
  return rowsOf(list).map(({ path }) => path.split('/').pop());
}

test('300 photos with one time are each shown once, in the same order after any scan', async () => {
  const names = Array.from({ length: 300 }, (_, i) => `${1000 + i}.jpg`);
  for (const walked of [names, [...names].reverse()]) {
    const list = await openList(await scanned(manyFiles(300, i => walked[i])), {});
    for (const count of [100, 200, 300]) {
      expect(await namesAfter(list, { sort: 'newest' })).toEqual(names.slice(0, count));
      list.showMore();
    }
  }
});

test('Since and Before make a range, which is all that Select all takes', async () => {
  const phone = await scanned({
    'may.jpg': from('2026-05-31'),
    'june.jpg': from('2026-06-01'),
    'september.jpg': from('2026-09-01'),
  });
  const list = await openList(phone, {});
  const seen = list.state.getState().ticked.list;
  list.choose({ since: { day: '2026-06-01' } });
  list.choose({ before: { day: '2026-09-01' } });
  // The tap came while the unfiltered rows were still on screen.
  list.dispatch({ type: 'all', seen });
  expect(await tickedIn(phone, list)).toEqual(['june.jpg']);
});

test("the user's age takes the place of a suggestion's, which comes back when that is cleared", async () => {
  const phone = await scanned({
    'Pictures/Screenshots/january.png': from('2027-01-01'),
    'Pictures/Screenshots/november.png': from('2026-11-20'),
    'Pictures/Screenshots/june.png': from('2026-06-01'),
  });
  const list = await openList(phone, { suggestion: 'oldScreenshots' });
  expect(await namesAfter(list, { before: { day: '2026-12-06' } })).toEqual([
    'november.png',
    'june.png',
  ]);
  expect(await namesAfter(list, NO_NARROWING)).toEqual(['june.png']);
});

test("empty choices leave a list's own filter alone", async () => {
  const phone = await scanned({ 'tax.pdf': 9, 'tax.jpg': 9, 'bill.pdf': 9, 'tax 2.pdf': 1 });
  const list = await openList(phone, { type: 'pdf', search: 'tax', largerThan: 5 });
  expect(await namesAfter(list, { ...NO_NARROWING, search: ' ' })).toEqual(['tax.pdf']);
});

test('a new filter clears the ticks and says so, and a new sort or the grid keeps them', async () => {
  const phone = await scanned({ 'a.pdf': 1 });
  const list = await openList(phone);
  list.set(rowsOf(list), true);
  list.choose({ sort: 'oldest', isGrid: true });
  expect(await tickedIn(phone, list)).toEqual(['a.pdf']);
  list.choose({ type: 'pdf' });
  expect([await tickedIn(phone, list), noteOf(list)]).toEqual([[], 'filtered']);
});

test("a suggestion's age bands hold nothing newer than it does", () => {
  expect(ageBands(monthsAgo(3), NOW).map(({ before, since }) => [before.ago, since?.ago])).toEqual([
    [3, 6],
    [6, 12],
    [12, 24],
    [24, undefined],
  ]);
});
