import { planToDelete } from '@/services/operations/plan/plan';

import { copy, groupsOf, planOf, removeSelected, searched } from '../support/duplicates';
import { launchWith, LONG_AGO, MemoryPhone, withInodesByPath } from '../support/phone';
import { withFolderNumbersByPath } from '../support/protection';

const PAIR = { 'kept.jpg': copy(1), 'spare.jpg': copy() };
const reasonsOf = ({ failures }) => failures.map(({ reason }) => reason);
const namesOf = phone => Object.keys(phone.contents()).sort();
const removeFolders = (phone, folders) =>
  phone.app.runner.confirm({ action: 'delete', tool: 'dashboard', files: [], folders });

test.each([
  '',
  ...'DCIM dcim/camera DCIM/Screenshots Pictures/Screenshots Download Pictures Music Documents Movies'.split(
    ' '
  ),
  ...'Alarms Audiobooks Notifications Podcasts Recordings Ringtones LOST.DIR .android_secure'.split(
    ' '
  ),
  'Android',
  'Android/media',
  'Sync/.stfolder',
])('the empty standard folder "%s" stays, whatever the plan says', async name => {
  const phone = await launchWith(name ? { [`${name}/`]: 0 } : {});
  const path = name ? phone.at(name) : phone.root;
  expect(reasonsOf(await removeFolders(phone, [path]))).toEqual(['STANDARD_FOLDER']);
  expect(phone.has(name)).toBe(true);
});

test('a path that is not plain, or not in storage, is refused', async () => {
  const phone = await launchWith({ 'DCIM/': 0, 'a/': 0 });
  phone.tree.addFolder('/data/other');
  const paths = [...['DCIM/', 'a/../DCIM', './DCIM', '/DCIM'].map(phone.at), '/data/other'];
  expect(reasonsOf(await removeFolders(phone, paths))).toEqual(paths.map(() => 'OUTSIDE_STORAGE'));
});

test("this app's own cache, which lies on no volume, can be cleared", async () => {
  const phone = await launchWith({});
  phone.tree.addFile('/data/own/cache/z');
  phone.cacheDirs.push('/data/own/cache');
  const [{ files }] = await phone.tools.cache.find();
  expect((await phone.app.runner.confirm(planToDelete('cache', files))).doneCount).toBe(1);
});

describe('a duplicate stays', () => {
  const gone = phone => phone.tree.remove(phone.at('kept.jpg'));

  test.each([
    ['vanishes', gone],
    ['is edited', phone => phone.add('kept.jpg', copy(60))],
    ['is edited but keeps its size and time', phone => phone.add('kept.jpg', copy(1, 'else'))],
  ])('when the kept copy %s', async (_how, change) => {
    const phone = await searched(PAIR);
    change(phone);
    expect([reasonsOf(await removeSelected(phone)), phone.has('spare.jpg')]).toEqual([
      ['KEPT_COPY_CHANGED'],
      true,
    ]);
  });

  test.each(['dashboard', 'cache', 'emptyFolders'])(
    'when its kept copy is gone, under the label %s',
    async tool => {
      const phone = await searched(PAIR);
      gone(phone);
      const summary = await phone.app.runner.confirm({ ...planOf(phone), tool });
      expect([reasonsOf(summary), phone.has('spare.jpg')]).toEqual([['KEPT_COPY_CHANGED'], true]);
    }
  );

  test('when the plan names no kept copy', async () => {
    const phone = await searched(PAIR);
    const [{ id, copies }] = groupsOf(phone);
    const files = copies.map(file => ({ ...file, twinOf: { sha256: id, keptCopies: [] } }));
    await phone.app.runner.confirm(planToDelete('duplicates', files));
    expect(namesOf(phone)).toEqual(['kept.jpg', 'spare.jpg']);
  });

  test('when the same plan goes on to remove its kept copy', async () => {
    const phone = await searched(PAIR);
    const files = [...planOf(phone).files, groupsOf(phone)[0].copies[0]];
    await phone.app.runner.confirm(planToDelete('dashboard', files));
    expect(namesOf(phone)).toEqual(['spare.jpg']);
  });

  test('when it is edited but keeps its size and time', async () => {
    const phone = await searched(PAIR);
    phone.add('spare.jpg', copy(0, 'else'));
    expect([reasonsOf(await removeSelected(phone)), phone.has('spare.jpg')]).toEqual([
      ['CHANGED'],
      true,
    ]);
  });

  test('when both are edited alike, since that is not what was reviewed', async () => {
    const phone = await searched(PAIR);
    phone.add('spare.jpg', copy(0, 'else'));
    phone.add('kept.jpg', copy(1, 'else'));
    expect(reasonsOf(await removeSelected(phone))).toEqual(['CHANGED']);
  });

  test('when it is edited while its kept copy is being read', async () => {
    const phone = await searched(PAIR);
    phone.onCall('hashFiles', 2, () => phone.add('spare.jpg', copy(5, 'edit')));
    expect([reasonsOf(await removeSelected(phone)), phone.has('spare.jpg')]).toEqual([
      ['CHANGED'],
      true,
    ]);
  });

  test('when the kept copy goes just after it was read', async () => {
    const phone = await searched(PAIR);
    phone.onCall('inspectFiles', 2, () => gone(phone));
    expect([reasonsOf(await removeSelected(phone)), phone.has('spare.jpg')]).toEqual([
      ['KEPT_COPY_CHANGED'],
      true,
    ]);
  });

  test('when the kept copy goes between two of its twins, though it is read only once', async () => {
    const phone = await searched({ ...PAIR, 'third.jpg': copy(), 'fourth.jpg': copy() });
    let unlinks = 0;
    const reads = [];
    phone.beforeDiskCall = (method, [, paths]) => {
      if (method === 'hashFiles') reads.push(...paths);
      if (method === 'unlinkFiles' && ++unlinks === 2) gone(phone);
    };
    expect([reasonsOf(await removeSelected(phone)), namesOf(phone).length]).toEqual([
      ['KEPT_COPY_CHANGED'],
      1,
    ]);
    expect(reads.filter(path => path.endsWith('kept.jpg'))).toHaveLength(1);
  });

  test('when its folder is protected while the copies are being read', async () => {
    const phone = await searched(PAIR);
    phone.onCall('hashFiles', 2, () => phone.app.protectedFolders.protect(phone.root));
    expect([reasonsOf(await removeSelected(phone)), phone.has('spare.jpg')]).toEqual([
      ['PROTECTED'],
      true,
    ]);
  });

  test('when the kept path has become a second path to it, at the same size and time', async () => {
    const phone = await searched({ 'a.jpg': copy(), 'b.jpg': copy() });
    phone.tree.put(phone.at('a.jpg'), phone.node('b.jpg'));
    expect([reasonsOf(await removeSelected(phone)), namesOf(phone)]).toEqual([
      ['KEPT_COPY_IS_SAME_FILE'],
      ['a.jpg', 'b.jpg'],
    ]);
  });

  test('when only a kept copy in a worse place is left', async () => {
    const phone = await searched({
      'DCIM/a.jpg': copy(1),
      'Trips/a.jpg': copy(),
      'Android/media/x/a.jpg': copy(2),
    });
    phone.tree.remove(phone.at('DCIM/a.jpg'));
    expect([(await removeSelected(phone)).doneCount, phone.has('Trips/a.jpg')]).toEqual([0, true]);
  });
});

describe('on a mount that shows a folder twice, with other inode numbers', () => {
  async function withAlias() {
    const phone = await launchWith({ 'DCIM/only.jpg': copy() });
    phone.tree.put(phone.at('View'), phone.node('DCIM'));
    await phone.launch(null, withInodesByPath(phone.device));
    await phone.tools.duplicates.find();
    return phone;
  }

  test('the only file stays, under its own name', async () => {
    const phone = await withAlias();
    expect(reasonsOf(await removeSelected(phone))).toEqual(['KEPT_COPY_IS_SAME_FILE']);
    expect(namesOf(phone)).toEqual(['DCIM/only.jpg', 'View/only.jpg']);
    expect([...phone.stored.values()].join()).not.toContain('aside');
  });

  test('if the process dies halfway the file is there, and the next launch gives its name back', async () => {
    const phone = await withAlias();
    await new Promise(died => {
      phone.onCall('renameFiles', 2, () => new Promise(died));
      void removeSelected(phone);
    });
    expect([...phone.node('DCIM').children.keys()]).toEqual([
      expect.stringMatching(/^only .+\.jpg$/),
    ]);
    expect([...(await phone.launch()).node('DCIM').children.keys()]).toEqual(['only.jpg']);
  });

  test('it stays too when another group goes before it', async () => {
    const phone = await withAlias();
    for (const name of ['a.pdf', 'b.pdf']) phone.add(name, copy(0, 'larger', 9000));
    await phone.tools.duplicates.find();
    expect(await removeSelected(phone)).toMatchObject({
      doneCount: 1,
      failures: [{ reason: 'KEPT_COPY_IS_SAME_FILE' }],
    });
  });

  test('a look that fails proves nothing', async () => {
    const phone = await withAlias();
    const { engine } = phone.app.device;
    const { hashFiles } = engine;
    engine.hashFiles = async (id, paths) =>
      paths[0].endsWith('/only.jpg') ? hashFiles(id, paths) : [{ error: 'IO' }];
    expect([reasonsOf(await removeSelected(phone)), phone.has('DCIM/only.jpg')]).toEqual([
      ['IO'],
      true,
    ]);
  });

  test('a kept copy that goes while the other is aside saves that one', async () => {
    const phone = await searched({ 'DCIM/a.jpg': copy(), 'Albums/a.jpg': copy() });
    phone.onCall('renameFiles', 1, () => phone.tree.remove(phone.at('DCIM/a.jpg')));
    await removeSelected(phone);
    expect(namesOf(phone)).toEqual(['Albums/a.jpg']);
  });

  test.each([
    [10, true, []],
    [62, false, []],
    [62, true, ['NAME_TOO_LONG']],
  ])(
    'a true copy with the same time and name of %d letters (store full: %s) fails with %j',
    async (length, isFull, reasons) => {
      const name = `${'🐊'.repeat(length)}.jpg`;
      const phone = await searched({ [`DCIM/${name}`]: copy(), [`Albums/${name}`]: copy() });
      if (isFull) phone.store.setItem = () => Promise.reject(new Error('full'));
      expect(reasonsOf(await removeSelected(phone))).toEqual(reasons);
      expect(namesOf(phone)).toEqual([...reasons.map(() => `Albums/${name}`), `DCIM/${name}`]);
    }
  );
});

describe('the shredder', () => {
  const FILES = { 'd/f': { content: 'first', modifiedAt: LONG_AGO } };

  test.each([
    ['grows', file => file.sizeBytes++],
    ['is edited in place', file => file.modifiedAt++],
  ])('leaves a file that %s after it was chosen', async (_how, edit) => {
    const phone = await launchWith(FILES);
    const target = await phone.choose('d/f');
    edit(phone.node('d/f'));
    const before = phone.contents();
    expect(await phone.app.shredder.shred({ target, passes: 1, typed: 'SHRED' })).toMatchObject({
      error: 'NOT_THE_CHOSEN_FILE',
      partlyOverwritten: false,
    });
    expect(phone.contents()).toEqual(before);
  });

  test('refuses a writable file in a read-only folder before the first write', async () => {
    const phone = await launchWith(FILES);
    phone.node('d').refuses = 'writing';
    expect(await phone.shred('d/f')).toMatchObject({
      error: 'CANNOT_WRITE',
      partlyOverwritten: false,
    });
    expect(phone.contents()).toEqual({ 'd/f': 'first' });
  });

  test.each(['syncFile', 'closeFile', 'renameFiles'])(
    'leaves a new file that is saved over the path before %s',
    async method => {
      const phone = await launchWith(FILES);
      phone.onCall(method, 1, () => phone.add('d/f', 'other'));
      expect(await phone.shred('d/f')).toMatchObject({
        status: 'failed',
        error: 'REPLACED',
        partlyOverwritten: false,
      });
      expect(phone.contents()).toEqual({ 'd/f': 'other' });
    }
  );

  test('leaves an empty new file that replaces an empty one', async () => {
    const phone = await launchWith({ f: 0 });
    phone.onCall('closeFile', 1, () => phone.add('f', 0));
    expect([(await phone.shred('f')).error, phone.has('f')]).toEqual(['REPLACED', true]);
  });

  test.each([
    ['rewrites', file => (file.pattern = Buffer.from('other'))],
    ['adds to', file => file.sizeBytes++],
  ])('leaves a file that another app %s after the last pass', async (_how, edit) => {
    const phone = await launchWith({ 'd/f': 100 });
    phone.onCall('closeFile', 1, () => edit(phone.node('d/f')));
    expect([(await phone.shred('d/f')).error, namesOf(phone)]).toEqual([
      'WRITTEN_MEANWHILE',
      ['d/f'],
    ]);
  });

  test('is not done when the storage says that it deleted the file, and did not', async () => {
    const phone = await launchWith(FILES);
    await phone.launch(null, {
      ...phone.device,
      engine: { ...phone.device.engine, unlinkFiles: async () => [''] },
    });
    expect(await phone.shred('d/f')).toMatchObject({
      status: 'failed',
      error: 'STILL_THERE',
    });
  });
});

test.each([false, true])(
  'a second path to any kept copy stays, not only to the proved one (protected: %s)',
  async isProtected => {
    const phone = new MemoryPhone({
      'DCIM/Camera/a.jpg': copy(isProtected ? 9 : 0),
      'Family/a.jpg': copy(5),
    });
    phone.node('').children.set('View', phone.node('Family'));
    await phone.launch(null, withFolderNumbersByPath(withInodesByPath(phone.device)));
    for (const folder of isProtected ? ['DCIM', 'Family'] : [])
      await phone.app.protectedFolders.protect(phone.at(folder));
    await phone.tools.duplicates.find();
    expect((await removeSelected(phone)).failures).toEqual([
      { path: phone.at('View/a.jpg'), reason: 'KEPT_COPY_IS_SAME_FILE' },
    ]);
    expect(phone.has('Family/a.jpg')).toBe(true);
  }
);

test('many kept look-alikes cost a duplicate no more calls than one does', async () => {
  const files = Array.from({ length: 30 }, (_, i) => [`Keep/${i}/a.jpg`, `Old/${i}/a.jpg`]).flat();
  const phone = await searched(Object.fromEntries(files.map(path => [path, copy()])));
  await phone.app.protectedFolders.protect(phone.at('Keep'));
  let callCount = 0;
  phone.beforeDiskCall = () => void callCount++;
  await phone.settled();
  expect((await removeSelected(phone)).doneCount).toBe(29);
  expect(callCount).toBeLessThan(30 * 12);
});
