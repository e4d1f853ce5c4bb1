import { onceStill } from '@/services/operations/selection/selection';
import { duplicateSelection } from '@/services/tools/duplicates/duplicateSelection';
import { reclaimableBytesOf } from '@/services/tools/duplicates/groups';

import {
  copy as copyOf,
  groupsOf,
  marksOf,
  planOf,
  removeSelected,
  searched,
} from '../support/duplicates';
import { launchWith, MB } from '../support/phone';

const copy = (seconds = 0, sizeBytes = 200_000) => copyOf(seconds, 'same', sizeBytes);

describe.each(['partial', 'full'])('in %s mode', hashMode => {
  test('groups come by reclaimable bytes with the newest kept, and empty files take no part', async () => {
    const phone = await searched(
      {
        'a.jpg': copy(1),
        'b.jpg': copy(3),
        'c.jpg': copy(2),
        'big1.jpg': copy(0, 300_000),
        'big2.jpg': copy(1, 300_000),
        z1: 0,
        z2: 0,
      },
      { hashMode }
    );
    expect(marksOf(phone)).toEqual([
      ['b.jpg keep', 'c.jpg', 'a.jpg'],
      ['big2.jpg keep', 'big1.jpg'],
    ]);
    expect(groupsOf(phone).map(group => reclaimableBytesOf(group, 'newest'))).toEqual([
      400_000, 300_000,
    ]);
  });

  test('equal size, head and tail with a different middle is no group', async () => {
    const withMiddle = byte => ({ content: new Uint8Array(MB).fill(byte, 500_000, 500_001) });
    expect(
      marksOf(await searched({ 'a.jpg': withMiddle(1), 'b.jpg': withMiddle(2) }, { hashMode }))
    ).toEqual([]);
  });

  test('of three copies, an unreadable one is skipped', async () => {
    const phone = await launchWith(
      { 'a.jpg': copy(2), 'b.jpg': copy(1), 'c.jpg': copy() },
      { hashMode }
    );
    phone.node('c.jpg').refuses = 'reading';
    expect((await phone.tools.duplicates.find()).skippedCount).toBe(1);
    expect(marksOf(phone)).toEqual([['a.jpg keep', 'b.jpg']]);
  });

  test.each([
    ['cannot be read', phone => (phone.node('a.jpg').refuses = 'reading')],
    ['is edited after the scan', phone => phone.add('a.jpg', copy(9))],
  ])('when the first of three copies %s, the other two are a group', async (_how, change) => {
    const phone = await launchWith(
      { 'a.jpg': copy(2), 'b.jpg': copy(1), 'c.jpg': copy() },
      { hashMode }
    );
    phone.onCall(hashMode === 'full' ? 'hashFiles' : 'compareFiles', 1, () => change(phone));
    expect((await phone.tools.duplicates.find()).skippedCount).toBe(1);
    expect(marksOf(phone)).toEqual([['b.jpg keep', 'c.jpg']]);
  });

  test('the phases come in order', async () => {
    const phone = await launchWith({ 'a.jpg': copy(), 'b.jpg': copy() }, { hashMode });
    const phases = new Set();
    phone.tools.duplicates.task.state.subscribe(
      ({ progress }) => progress && phases.add(progress.phase)
    );
    await phone.tools.duplicates.find();
    expect([...phases]).toEqual(
      hashMode === 'full' ? ['scan', 'size', 'full'] : ['scan', 'size', 'partial', 'full']
    );
  });
});

describe('in partial mode', () => {
  /** Two files of this size that differ only in one byte of each 64 kB. */
  async function readsFor(sizeBytes, differingByte) {
    const file = byte => ({
      sizeBytes,
      content: new Uint8Array(65_536).fill(byte, differingByte, differingByte + 1),
    });
    const phone = await launchWith({ a: file(1), b: file(2) });
    const reads = new Set();
    phone.beforeDiskCall = (method, [, position, length]) => {
      if (method === 'hashFiles' || method === 'compareFiles') reads.add('all');
      if (method === 'readBase64') reads.add(`${length} at ${position}`);
    };
    expect(await phone.tools.duplicates.find()).toMatchObject({ groups: [], skippedCount: 0 });
    return [...reads];
  }

  test.each([
    ['a photo goes straight to the engine', 6 * MB, 0, ['all']],
    ['RAW files are told apart by their first bytes', 25 * MB, 100, ['4096 at 0']],
    ['or else by the full hash', 25 * MB, 5000, ['4096 at 0', 'all']],
    [
      'the partial hash spares the full one, and reads no further than 2 GiB',
      5e9,
      5000,
      ['4096 at 0', '65536 at 0', `65536 at ${2 ** 31 - 1 - 65_536}`],
    ],
  ])('%s', async (_name, sizeBytes, differingByte, reads) =>
    expect(await readsFor(sizeBytes, differingByte)).toEqual(reads)
  );

  test('huge files whose ends are all alike need no partial hash', async () => {
    const phone = await launchWith({ a: copy(0, 600 * MB), b: copy(1, 600 * MB) });
    const lengths = new Set();
    phone.beforeDiskCall = (method, [, , length]) => {
      if (method === 'readBase64') lengths.add(length);
      if (method === 'hashFiles') phone.tools.duplicates.task.cancel();
    };
    await expect(phone.tools.duplicates.find()).rejects.toThrow('CANCELLED');
    expect([...lengths]).toEqual([4096]);
  });

  test('many files of one size give the groups that Full gives, and none is read more than twice', async () => {
    const files = Object.fromEntries(
      Array.from({ length: 50 }, (_, i) => [
        `${i}.jpg`,
        copyOf(i, `photo ${i < 30 ? i % 3 : i}`, 70_000),
      ])
    );
    async function search(hashMode) {
      const phone = await launchWith(files, { hashMode });
      const reads = { hashFiles: [], compareFiles: [] };
      phone.beforeDiskCall = (method, [, paths]) => void reads[method]?.push(...paths.flat());
      const { groups } = await phone.tools.duplicates.find();
      return { ...reads, found: [groups.map(({ id }) => id), marksOf(phone)] };
    }
    const [quick, full] = [await search('partial'), await search('full')];
    expect(quick.found).toEqual(full.found);
    expect([full.found[0].length, full.hashFiles.length, full.compareFiles]).toEqual([3, 50, []]);
    expect(quick.hashFiles.length).toBeLessThan(40);
    for (const paths of [quick.hashFiles, quick.compareFiles])
      expect(new Set(paths).size).toBe(paths.length);
  });

  test('large copies pass the sieves, and one that cannot be read is skipped', async () => {
    const phone = await launchWith({
      'a.mp4': copy(2, 17 * MB),
      'b.mp4': copy(1, 17 * MB),
      'c.mp4': copy(0, 17 * MB),
      'd.mp4': 17 * MB,
    });
    phone.node('c.mp4').refuses = 'reading';
    expect((await phone.tools.duplicates.find()).skippedCount).toBe(1);
    expect(marksOf(phone)).toEqual([['a.mp4 keep', 'b.mp4']]);
  });
});

test.each([
  'DCIM/.trashed-1700000000-a.jpg',
  'DCIM/.pending-1700000000-a.jpg',
  'Android/.Trash/a.jpg',
  '$RECYCLE.BIN/a.jpg',
  'Android/media/com.x/Trash/a.jpg',
])('%s takes no part', async path =>
  expect(
    marksOf(await searched({ 'DCIM/a.jpg': copy(), [path]: copy(9) }, { showHidden: true }))
  ).toEqual([])
);

test('two paths to one file are one file', async () => {
  const phone = await launchWith({ 'a.jpg': copy() });
  phone.tree.put(phone.at('link'), phone.node('a.jpg'));
  expect((await phone.tools.duplicates.find()).groups).toEqual([]);
});

test('when the kept copy is deleted elsewhere in the app, another is marked', async () => {
  const phone = await searched({ 'a.jpg': copy(2), 'b.jpg': copy(1), 'c.jpg': copy() });
  await phone.remove('a.jpg');
  expect(marksOf(phone)).toEqual([['b.jpg keep', 'c.jpg']]);
});

test.each(['nextBatch', 'readBase64', 'compareFiles', 'hashFiles'])(
  'a search can be cancelled during %s',
  async method => {
    const phone = await launchWith({
      'a.jpg': copy(0, 20 * MB),
      'b.jpg': copy(0, 20 * MB),
      'c.jpg': copy(0, 10),
      'd.jpg': copy(0, 10),
    });
    const { duplicates } = phone.tools;
    phone.onCall(method, 1, () => duplicates.task.cancel());
    await expect(duplicates.find()).rejects.toThrow('CANCELLED');
    expect(duplicates.state.getState().result).toBeNull();
  }
);

test('marks cannot change while a cleanup runs', async () => {
  const phone = await searched({ 'a.jpg': copy(1), 'b.jpg': copy() });
  const cleanup = removeSelected(phone);
  expect(await phone.tools.duplicates.setMark(groupsOf(phone)[0].id, phone.at('b.jpg'), true)).toBe(
    'BUSY'
  );
  expect(await phone.tools.duplicates.setLeftOut(true)).toBe('BUSY');
  expect(await phone.tools.duplicates.setKeepRule('original')).toBe('BUSY');
  await cleanup;
});

test('a copy that is removed while the search runs is in no group', async () => {
  const phone = await searched({ 'a.jpg': copy(2), 'b.jpg': copy(1), 'c.jpg': copy() });
  const { engine } = phone.device;
  const compareFiles = async (...args) => {
    const digests = await engine.compareFiles(...args);
    await phone.remove('a.jpg');
    return digests;
  };
  await phone.launch(null, { ...phone.device, engine: { ...engine, compareFiles } });
  await phone.tools.duplicates.find();
  expect(marksOf(phone)).toEqual([['b.jpg keep', 'c.jpg']]);
});

test.each([
  ['a spare copy is edited', phone => phone.add('c.jpg', copy(9, 5)), [['a.jpg keep', 'b.jpg']]],
  [
    'the kept copy is deleted',
    phone => phone.tree.remove(phone.at('a.jpg')),
    [['b.jpg keep', 'c.jpg']],
  ],
])('when %s elsewhere, the group follows what the cleanup found', async (_how, change, marks) => {
  const phone = await searched({ 'a.jpg': copy(2), 'b.jpg': copy(1), 'c.jpg': copy() });
  const plan = planOf(phone);
  change(phone);
  await phone.app.runner.confirm({ ...plan, files: plan.files.slice(1) });
  expect(marksOf(phone)).toEqual(marks);
});

test('a plan holds a Keep that is tapped, even twice, while it is being made', async () => {
  const phone = await searched({ 'a.jpg': copy(2), 'b.jpg': copy(1), 'c.jpg': copy() });
  const { duplicates } = phone.tools;
  const tap = () => void duplicates.setMark(groupsOf(phone)[0].id, phone.at('b.jpg'), true);
  // On this clock every step is long enough for a pause, and the user taps in the first.
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  jest.spyOn(phone.device, 'pause').mockImplementationOnce(async () => [tap(), tap()]);
  const selection = duplicateSelection(duplicates);
  const { files } = (await onceStill(selection, phone.device, selection.plan)).result;
  jest.restoreAllMocks();
  expect(files.map(phone.relative)).toEqual(['c.jpg']);
});
