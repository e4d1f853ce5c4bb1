import {
  copy,
  groupsOf,
  marksOf,
  removeSelected,
  searched,
  selectedOf,
  toggleMark,
} from '../support/duplicates';

/** What goes by default, and what goes when only originals are kept. */
async function selections(files, settings = null) {
  const phone = await searched(files, settings);
  expect(groupsOf(phone).length).toBeGreaterThan(0);
  const byDefault = selectedOf(phone);
  phone.tools.duplicates.setKeepRule('original');
  return [byDefault, selectedOf(phone)];
}

const toggle = (phone, path) => toggleMark(phone, groupsOf(phone)[0], phone.at(path));

describe('the original', () => {
  test.each([
    ['DCIM/Camera/a.jpg', 'Pictures/To print/a.jpg'],
    ['DCIM/Camera/a.jpg', 'Download/a.jpg'],
    ['DCIM/Camera/a.jpg', 'WhatsApp/Media/Sent/a.jpg'],
    ['dcim/100CANON/a.jpg', 'DCIM/Screenshots/a.jpg'],
    ['Documents/Lease.pdf', 'Download/Lease (1).pdf'],
    ['Trips/a.jpg', 'bluetooth/a.jpg'],
    ['Trips/a.jpg', 'Pictures/Telegram/a.jpg'],
    ['Download/a.jpg', 'Android/media/com.whatsapp/WhatsApp/Media/a.jpg'],
    ['Android/media/com.x/a.jpg', 'Android/media/com.x/cache/a.jpg'],
    ['Download/a.jpg', 'LOST.DIR/a.jpg'],
    ['Download/a.jpg', 'Trips/.a.jpg'],
  ])('is %s, beside a newer %s', async (original, newer) =>
    expect(
      await selections({ [original]: copy(), [newer]: copy(1) }, { showHidden: true })
    ).toEqual([[], [newer]])
  );

  test.each([
    ['Download/ticket.pdf', 0, 'Download/ticket (1).pdf', 0],
    ['Download/ticket.pdf', 0, 'Download/Copy of ticket.pdf', 0],
    ['Download/a much longer name.pdf', 0, 'Download/a - Copy.pdf', 0],
    ['Download/ticket (1).pdf', 1, 'Download/ticket.pdf', 0],
    ['Download/b.bin', 1, 'Download/a.bin', 0],
    ['Family/a.jpg', 1, 'Trips/a.jpg', 0],
    ['Trips/a.jpg', 1, 'Family/a.jpg', 0],
    ['DCIM/Camera/a.jpg', 0, 'Saved/a.jpg', 0],
    ['Trips/a.jpg', 0, 'Trips (1)/a.jpg', 0],
  ])('and the newest is %s at %d, so %s at %d goes', async (stays, time, goes, itsTime) =>
    expect(await selections({ [goes]: copy(itsTime), [stays]: copy(time) })).toEqual([
      [goes],
      [goes],
    ])
  );

  const MIRRORS = {
    'Trips/1.jpg': copy(0, 'one'),
    'Trips/2.jpg': copy(1, 'two'),
    'Trips/3.jpg': copy(0, 'three'),
    'Saved/1.jpg': copy(1, 'one'),
    'Saved/2.jpg': copy(0, 'two'),
    'Saved/3.jpg': copy(1, 'three'),
  };

  test('of two equal folders, one stays whole', async () =>
    expect(await selections(MIRRORS)).toEqual([
      ['Trips/1.jpg', 'Trips/3.jpg'],
      ['Trips/1.jpg', 'Trips/2.jpg', 'Trips/3.jpg'],
    ]));

  test('two folders are judged only on what they share', async () => {
    const others = [4, 5, 6, 7].flatMap(n => [
      [`Trips/${n}.jpg`, copy(1, `n${n}`)],
      [`Old/${n}.jpg`, copy(0, `n${n}`)],
    ]);
    const [, goes] = await selections({ ...MIRRORS, ...Object.fromEntries(others) });
    expect(goes.filter(path => !path.startsWith('Old/'))).toEqual([
      'Trips/1.jpg',
      'Trips/2.jpg',
      'Trips/3.jpg',
    ]);
  });

  test('the whole folder stays the same one while its rival is cleared bit by bit', async () => {
    const phone = await searched(MIRRORS);
    await removeSelected(phone);
    phone.tools.duplicates.setKeepRule('original');
    expect(selectedOf(phone)).toEqual(['Trips/2.jpg']);
  });
});

describe('a needed copy is kept under either rule, and says why', () => {
  test.each([
    ['Worlds/b/db/CURRENT', 'appFile', []],
    ['Sites/b/lib.js', 'appFile', []],
    ['Work/src/types.ts', 'appFile', []],
    ['Notes/a.txt', 'appFile', []],
    ['Download/unpacked/a.bin', 'appFile', []],
    ['Worlds/b/icon.png', 'gameSave', ['Worlds/b/level.dat']],
    ['Sites/b/logo.png', 'website', ['Sites/b/index.html']],
    ['Sites/b/2020/05/logo.png', 'website', ['Sites/b/INDEX.HTM']],
    ['Sites/b/logo.png', 'website', ['Sites/b/about.html']],
    ['Sites/b/img/logo.png', 'website', ['Sites/b/about.html']],
    ['Download/A recipe_files/logo.png', 'website', ['Download/A recipe.html']],
    ['Download/Rezept-Dateien/logo.png', 'website', ['Download/Rezept.htm']],
    ['Music/b/cover.jpg', 'albumArt', []],
    ['Music/b/AlbumArt_{1}_Large.JPG', 'albumArt', []],
    ['Raw/a.cr3', 'sidecar', ['Raw/a.xmp']],
    ['Raw/a.cr3', 'sidecar', ['Raw/A.CR3.XMP']],
    ['Films/a.mkv', 'sidecar', ['Films/a.en.srt']],
    ['Code/docs/a.png', 'repository', ['Code/.git/HEAD']],
    ['Code/docs/a.png', 'repository', ['Code/.git']],
    ['Bare/objects/a.zip', 'repository', ['Bare/HEAD', 'Bare/refs/']],
    ['Sync/a.pdf', 'synced', ['Sync/.stfolder/']],
    ['Sync/deep/a.pdf', 'synced', ['Sync/.stfolder']],
    ['Android/obb/g/main.obb', 'appData', []],
    ['android/Data/g/a.jpg', 'appData', []],
  ])('%s is %s, with %j', async (path, reason, around) => {
    const phone = await searched({
      [path]: copy(),
      'DCIM/Camera/best.jpg': copy(1),
      ...Object.fromEntries(around.map(name => [name, name])),
    });
    phone.tools.duplicates.setKeepRule('original');
    expect([selectedOf(phone), groupsOf(phone)[0].copies[1].reasons]).toEqual([[], [reason]]);
  });

  test('with Show hidden on, two repositories and a hidden folder lose nothing', async () => {
    const files = { 'a/.git/HEAD': copy(), 'b/.git/HEAD': copy(1), '.vault/x/a.jpg': copy(2) };
    const phone = await searched({ ...files, 'a.jpg': copy(3) }, { showHidden: true });
    expect(groupsOf(phone)[0].copies.map(({ reasons }) => reasons[0])).toEqual([
      'original',
      'hiddenFolder',
      'repository',
      'repository',
    ]);
  });

  test.each([
    ['Download/a.jpg', ['Download/index.html']],
    ['Download/images/a.jpg', ['Download/page.html']],
    ['Download/cover.jpg', []],
    ['Raw/a.cr3', ['Raw/b.xmp']],
    ['Other/a.jpg', ['Sync/.stfolder/', 'Code/.git/HEAD']],
  ])('%s is not needed, with %j', async (path, around) => {
    const others = Object.fromEntries(around.map(name => [name, name]));
    const twin = `DCIM/Camera/a${path.slice(-4)}`;
    const phone = await searched({ [path]: copy(), [twin]: copy(1), ...others });
    expect(selectedOf(phone)).toEqual([path]);
  });

  test('the user may unmark it', async () => {
    const phone = await searched({ 'Music/a/cover.jpg': copy(), 'Music/b/cover.jpg': copy(1) });
    expect([await toggle(phone, 'Music/a/cover.jpg'), selectedOf(phone)]).toEqual([
      null,
      ['Music/a/cover.jpg'],
    ]);
  });
});

describe("the user's choices", () => {
  const THREE = { 'a.jpg': copy(2), 'b.jpg': copy(1), 'c.jpg': copy() };

  test('the last Keep cannot be unmarked', async () => {
    const phone = await searched({ 'a.jpg': copy(1), 'b.jpg': copy() });
    const refused = 'LAST_COPY';
    const answers = [];
    for (const name of 'abab') answers.push(await toggle(phone, `${name}.jpg`));
    expect(answers).toEqual([refused, null, null, refused]);
    await removeSelected(phone);
    expect([Object.keys(phone.contents()), groupsOf(phone)]).toEqual([['b.jpg'], []]);
  });

  test('survive another search, and the other rule', async () => {
    const phone = await searched(THREE);
    ['c.jpg', 'a.jpg'].forEach(name => toggle(phone, name));
    await phone.tools.duplicates.find();
    phone.tools.duplicates.setKeepRule('original');
    expect(marksOf(phone)).toEqual([['a.jpg', 'b.jpg', 'c.jpg keep']]);
  });

  test.each([
    [
      'gains a copy',
      phone => phone.add('d.jpg', copy(-1)),
      ['a.jpg keep', 'b.jpg', 'c.jpg keep', 'd.jpg'],
    ],
    ['loses the kept copy', phone => phone.tree.remove(phone.at('c.jpg')), ['a.jpg keep', 'b.jpg']],
  ])('when a group %s, a Keep holds and a Remove does not', async (_how, change, marks) => {
    const phone = await searched(THREE);
    ['c.jpg', 'a.jpg'].forEach(name => toggle(phone, name));
    change(phone);
    await phone.tools.duplicates.find();
    expect(marksOf(phone)).toEqual([marks]);
  });

  test('groups can be left out, stay out, and never change places', async () => {
    const phone = await searched({
      ...THREE,
      'x.pdf': copy(1, 'x', 3000),
      'y.pdf': copy(0, 'x', 3000),
    });
    const { duplicates } = phone.tools;
    const order = groupsOf(phone).map(({ id }) => id);
    ['b.jpg', 'c.jpg'].forEach(name => toggle(phone, name));
    expect(groupsOf(phone).map(({ id }) => id)).toEqual(order);
    await duplicates.setLeftOut(true, order[1]);
    await duplicates.find();
    expect(selectedOf(phone)).toEqual([]);
    await duplicates.setLeftOut(false);
    expect(selectedOf(phone)).toEqual(['y.pdf']);
  });
});

test.each([
  ['game.bin', 'game.cue'],
  ['page.html', 'page_files/a.css'],
])('%s is needed even in Download, beside %s', async (name, companion) => {
  const files = { [`Download/${name}`]: copy(), [`Saved/${name}`]: copy(5) };
  expect(selectedOf(await searched(files))).toEqual([`Download/${name}`]);
  expect(selectedOf(await searched({ ...files, [`Download/${companion}`]: 'x' }))).toEqual([]);
});

test('a copy that has become needed is kept, also in a group that the user changed', async () => {
  const phone = await searched({
    'DCIM/Camera/a.jpg': copy(9),
    'Raw/a.jpg': copy(1),
    'Old/a.jpg': copy(2),
    'Z/a.jpg': copy(3),
  });
  await toggle(phone, 'Old/a.jpg');
  phone.add('Raw/.stfolder/');
  await phone.tools.duplicates.find();
  expect(selectedOf(phone)).toEqual(['Z/a.jpg']);
});

test.each([
  ['this app', removeSelected],
  [
    'another app',
    phone => {
      phone.tree.remove(phone.at('DCIM/Camera/a.jpg'));
      return phone.tools.duplicates.find();
    },
  ],
])('a Remove ends when %s removes the file', async (_who, remove) => {
  const phone = await searched({ 'DCIM/Camera/a.jpg': copy(), 'Trips/a.jpg': copy(1) });
  await toggle(phone, 'DCIM/Camera/a.jpg');
  await remove(phone);
  phone.add('DCIM/Camera/a.jpg', copy());
  await phone.tools.duplicates.find();
  expect(marksOf(phone)).toEqual([['Trips/a.jpg keep', 'DCIM/Camera/a.jpg keep']]);
});

describe('a Keep that is set while another job runs', () => {
  const FILES = { 'a.jpg': copy(1), 'b.jpg': copy(), 'c.pdf': 5 };

  test.each(['shred', 'remove'])('holds at once if that is to %s another file', async job => {
    const phone = await searched(FILES);
    let answer;
    phone.onCall('unlinkFiles', 1, async () => (answer = await toggle(phone, 'b.jpg')));
    await phone[job]('c.pdf');
    expect([answer, selectedOf(phone)]).toEqual([null, []]);
  });

  test('holds for a copy that outlasts its cleanup', async () => {
    const phone = await searched(FILES);
    const cleanup = removeSelected(phone);
    phone.app.runner.task.cancel();
    expect(await toggle(phone, 'b.jpg')).toBe('BUSY');
    await cleanup;
    await phone.settled();
    expect(marksOf(phone)).toEqual([['a.jpg keep', 'b.jpg keep']]);
  });
});

describe('after a removal that fails', () => {
  test.each([
    ['throws', () => Promise.reject(new Error('broken'))],
    ['leaves the file', async () => ['']],
  ])('the group stays when the engine %s', async (_how, unlinkFiles) => {
    // With its twin's time, the copy is renamed aside first.
    for (const age of [1, 0]) {
      const phone = await searched({ 'Trips/a.jpg': copy(age), 'Download/a.jpg': copy() });
      await phone.launch(null, {
        ...phone.device,
        engine: { ...phone.device.engine, unlinkFiles },
      });
      await phone.tools.duplicates.find();
      expect((await removeSelected(phone)).doneCount).toBe(0);
      expect(marksOf(phone)).toEqual([['Trips/a.jpg keep', 'Download/a.jpg']]);
    }
  });

  test.each(['a.jpg', 'b.jpg'])('the group goes when only the bytes of %s changed', async name => {
    const files = { 'a.jpg': copy(1), 'b.jpg': copy() };
    const phone = await searched(files);
    phone.add(name, { ...files[name], content: 'edit' });
    expect([(await removeSelected(phone)).doneCount, groupsOf(phone)]).toEqual([0, []]);
  });
});
