import { countFilesLostWith } from '@/components/history/damagedFiles';

const damaged = (id, originalPath, error = null) => ({
  id,
  originalPath,
  error,
  status: 'failed',
  partlyOverwritten: true,
});
const ALL = [
  damaged('first', '/a.pdf'),
  damaged('again', '/A.pdf'),
  damaged('renamed', '/a.pdf', 'APP_CLOSED_WHILE_DELETING'),
  damaged('nameless', ''),
  damaged('namelessToo', ''),
  { ...damaged('untouched', '/b.pdf'), partlyOverwritten: false },
];

test.each([
  [['first', 'again', 'renamed'], 1],
  [['first'], 0],
  [['renamed'], 1],
  [['nameless', 'namelessToo'], 2],
  [['untouched'], 0],
])('deleting %j loses the record of %d', (ids, count) => {
  const doomed = ALL.filter(({ id }) => ids.includes(id));
  expect(countFilesLostWith(doomed, ALL)).toBe(count);
});
