import { planForGroups, reclaimableBytesOf } from '@/services/duplicates/groups';

import { launchWith, LONG_AGO, MB } from '../support/phone';

const copy = (seconds = 0, sizeBytes = 200_000) => ({
  content: 'same',
  sizeBytes,
  modifiedAt: LONG_AGO + seconds * 1000,
});
const groupsOf = phone => phone.tools.duplicates.state.getState().result.groups;
const marksOf = phone =>
  groupsOf(phone).map(({ members }) =>
    members.map(m => phone.relative(m) + (m.keep ? ' keep' : ''))
  );
const removeUnkept = phone => phone.app.cleaner.confirm(planForGroups(groupsOf(phone)));

async function searched(files, settings = null) {
  const phone = await launchWith(files, settings);
  await phone.tools.duplicates.find();
  return phone;
}

describe.each(['partial', 'full'])('in %s mode', hashMode => {
  test('groups come by reclaimable bytes with the newest kept, and empty files take no part', async () => {
    const phone = await searched(
      {
        a: copy(1),
        b: copy(3),
        c: copy(2),
        big1: copy(0, 300_000),
        big2: copy(1, 300_000),
        z1: 0,
        z2: 0,
      },
      { hashMode }
    );
    expect(marksOf(phone)).toEqual([
      ['b keep', 'c', 'a'],
      ['big2 keep', 'big1'],
    ]);
    expect(groupsOf(phone).map(reclaimableBytesOf)).toEqual([400_000, 300_000]);
  });

  test('equal size, head and tail with a different middle is no group', async () => {
    const withMiddle = byte => ({ content: new Uint8Array(MB).fill(byte, 500_000, 500_001) });
    expect(marksOf(await searched({ a: withMiddle(1), b: withMiddle(2) }, { hashMode }))).toEqual(
      []
    );
  });

  test('of three copies, an unreadable one is skipped', async () => {
    const phone = await launchWith({ a: copy(2), b: copy(1), c: copy() }, { hashMode });
    phone.node('c').refuses = 'reading';
    expect((await phone.tools.duplicates.find()).skippedCount).toBe(1);
    expect(marksOf(phone)).toEqual([['a keep', 'b']]);
  });

  test('the phases come in order', async () => {
    const phone = await launchWith({ a: copy(), b: copy() }, { hashMode });
    const phases = new Set();
    phone.tools.duplicates.run.state.subscribe(
      ({ progress }) => progress && phases.add(progress.phase)
    );
    await phone.tools.duplicates.find();
    expect([...phases]).toEqual(
      hashMode === 'full' ? ['scan', 'size', 'full'] : ['scan', 'size', 'partial', 'full']
    );
  });
});

test('the partial hash spares the full one, and reads no further than 2 GiB', async () => {
  const phone = await launchWith({ a: 5e9, b: 5e9 });
  phone.onCall('hashFiles', 1, () => Promise.reject(new Error('No full hash is expected')));
  expect(await phone.tools.duplicates.find()).toEqual({ groups: [], skippedCount: 0 });
});

test.each([
  'DCIM/.trashed-1700000000-a.jpg',
  'DCIM/.pending-1700000000-a.jpg',
  'Android/.Trash/a.jpg',
  '$RECYCLE.BIN/a.jpg',
  'Pictures/Trash/a.jpg',
])('%s takes no part', async path =>
  expect(
    marksOf(await searched({ 'DCIM/a.jpg': copy(), [path]: copy(9) }, { showHidden: true }))
  ).toEqual([])
);

test.each([
  'Android/media/com.whatsapp/Sent/a.jpg',
  '.backup/a.jpg',
  'LOST.DIR/123',
  'Sync/.a.jpg.tmp',
])('beside a newer %s, the newest safe copy is kept too', async path => {
  const phone = await searched(
    { 'old/a.jpg': copy(), 'DCIM/Camera/a.jpg': copy(1), [path]: copy(2) },
    { showHidden: true }
  );
  expect(marksOf(phone)).toEqual([[`${path} keep`, 'DCIM/Camera/a.jpg keep', 'old/a.jpg']]);
});

test('two paths to one file are one file', async () => {
  const phone = await launchWith({ a: copy() });
  phone.tree.put(phone.at('link'), phone.node('a'));
  expect((await phone.tools.duplicates.find()).groups).toEqual([]);
});

test('the last Keep cannot be unmarked', async () => {
  const phone = await searched({ a: copy(1), b: copy() });
  const toggle = name => phone.tools.duplicates.toggleKeep(groupsOf(phone)[0].id, phone.at(name));
  const refused = expect.stringMatching(/^At least one copy must stay/);
  expect(['a', 'b', 'a', 'b'].map(toggle)).toEqual([refused, null, null, refused]);
  await removeUnkept(phone);
  expect([Object.keys(phone.contents()), groupsOf(phone)]).toEqual([['b'], []]);
});

test.each([
  ['vanishes', phone => phone.tree.remove(phone.at('a'))],
  ['is edited', phone => phone.add('a', copy(60))],
  [
    'is edited but keeps its size and time',
    phone => phone.add('a', { ...copy(1), content: 'else' }),
  ],
  ['becomes a second path to its twin', phone => phone.tree.put(phone.at('a'), phone.node('b'))],
])('when the kept copy %s, its twin stays, with the reason', async (_how, change) => {
  const phone = await searched({ a: copy(1), b: copy(0.5) });
  change(phone);
  const { failures } = await removeUnkept(phone);
  expect([phone.has('b'), failures[0].reason]).toEqual([
    true,
    expect.stringMatching(/copy you kept/),
  ]);
});

test('a twin that is edited but keeps its size and time stays', async () => {
  const phone = await searched({ a: copy(1), b: copy() });
  phone.add('b', { ...copy(), content: 'else' });
  const { failures } = await removeUnkept(phone);
  expect([phone.has('b'), failures[0].reason]).toEqual([true, 'changed since scan']);
});

test('even a plan that names every copy removes none', async () => {
  const phone = await searched({ a: copy(1), b: copy() });
  const [{ members, id }] = groupsOf(phone);
  const files = members.map(member => ({ ...member, twinOf: { sha256: id, keptCopies: members } }));
  await phone.app.cleaner.confirm({ tool: 'duplicates', files, folders: [] });
  expect(Object.keys(phone.contents())).toEqual(['a', 'b']);
});

test('when the kept copy is deleted elsewhere in the app, another is marked', async () => {
  const phone = await searched({ a: copy(2), b: copy(1), c: copy() });
  await phone.remove('a');
  expect(marksOf(phone)).toEqual([['b keep', 'c']]);
});

test.each(['nextBatch', 'readBase64', 'hashFiles'])(
  'a search can be cancelled during %s',
  async method => {
    const phone = await launchWith({ a: copy(), b: copy() });
    const { duplicates } = phone.tools;
    phone.onCall(method, 1, () => duplicates.run.cancel());
    await expect(duplicates.find()).rejects.toThrow('Cancelled');
    expect(duplicates.state.getState().result).toBeNull();
  }
);

test('a copy in a cache is never the only one kept', async () => {
  const phone = await searched({
    'Android/media/com.x/a.jpg': copy(),
    'Android/media/com.x/cache/1': copy(1),
  });
  expect(marksOf(phone)).toEqual([
    ['Android/media/com.x/cache/1 keep', 'Android/media/com.x/a.jpg keep'],
  ]);
});

test('a kept copy in a fleeting place does not let the last safe one go', async () => {
  const phone = await searched({
    'DCIM/a': copy(),
    'Download/a': copy(1),
    'Android/media/com.x/a': copy(2),
  });
  phone.tree.remove(phone.at('Download/a'));
  expect([(await removeUnkept(phone)).removedCount, phone.has('DCIM/a')]).toEqual([0, true]);
});

test('marks cannot change while a cleanup runs', async () => {
  const phone = await searched({ a: copy(1), b: copy() });
  const cleanup = removeUnkept(phone);
  expect(phone.tools.duplicates.toggleKeep(groupsOf(phone)[0].id, phone.at('b'))).toMatch(
    /still running/
  );
  await cleanup;
});
