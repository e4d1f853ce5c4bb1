import { decide } from '@/services/operations/selection/decisions';
import { folderScopeOf, lookOf } from '@/services/operations/selection/listChoices';
import { monthOf } from '@/services/storage/query/age';

import { DAY, dieAt, LONG_AGO, manyFiles, scanned, travelTo } from '../support/phone';
import { noteOf, openSheet, rowsOf, tap, tickedIn } from '../support/selection';

const MEDIA = { filter: { category: 'media' } };
const ALL = { filter: {} };
const FILES = { 'a.jpg': 4, 'b.jpg': 3, 'c.jpg': 2, 'd.mp4': 1 };

afterEach(() => jest.restoreAllMocks());

/** Opens the list's screen, does something there, and goes back. */
async function visit(phone, scope, act = () => {}) {
  const list = phone.tools.lists.open(scope);
  const leave = list.watch();
  await list.settled();
  await act(list);
  await list.settled();
  leave();
  await phone.settled();
  return list;
}

test('filters, place and ticks survive Back and a visit to a subfolder', async () => {
  const phone = await scanned({ ...FILES, 'Trip/e.jpg': 9 });
  const root = folderScopeOf(phone.root);
  await visit(phone, root, list => {
    tap(list, 'Trip', 'a.jpg');
    list.notePlace(rowsOf(list)[2]);
  });
  await visit(phone, folderScopeOf(phone.at('Trip')), list => list.choose({ largerThan: 5 }));
  await phone.scan();
  const list = await visit(phone, root);
  expect(await tickedIn(phone, list)).toEqual(['Trip', 'Trip/e.jpg', 'a.jpg']);
  expect(phone.relative(list.place)).toBe('b.jpg');
  const trip = await visit(phone, folderScopeOf(phone.at('Trip')));
  expect(trip.state.getState().choices).toEqual({ largerThan: 5 });
});

test('marks, filters and place survive a restart for unchanged files, and the list says so', async () => {
  const phone = await scanned(FILES);
  await visit(phone, MEDIA, async list => {
    list.choose({ type: 'photo' });
    await list.settled();
    list.notePlace(rowsOf(list)[2]);
    tap(list, 'a.jpg', 'b.jpg');
  });
  await phone.launch();
  await phone.launch();
  let list = await visit(phone, MEDIA);
  expect([await tickedIn(phone, list), noteOf(list)]).toEqual([['a.jpg', 'b.jpg'], 'resumed']);
  expect([list.state.getState().choices, phone.relative(list.place)]).toEqual([
    { type: 'photo' },
    'c.jpg',
  ]);

  phone.add('b.jpg', { sizeBytes: 3, modifiedAt: LONG_AGO + 1 });
  await phone.scan();
  list = await visit(await phone.launch(), MEDIA);
  expect(await tickedIn(phone, list)).toEqual(['a.jpg']);

  travelTo(Date.now() + 31 * DAY);
  expect(await tickedIn(phone, await visit(await phone.launch(), MEDIA))).toEqual([]);
  expect([...phone.files.keys(), ...phone.stored.keys()].join()).not.toContain('marks');
});

test.each(['privateFiles.write', 'store.setItem'])(
  'a mark that was taken back while %s failed does not return after a restart',
  async call => {
    const phone = await scanned(FILES);
    await visit(phone, MEDIA, list => tap(list, 'a.jpg', 'b.jpg'));
    const [owner, method] = call.split('.');
    jest.spyOn(phone.device[owner], method).mockRejectedValue(new Error('no space'));
    await visit(phone, MEDIA, list => tap(list, 'a.jpg'));
    jest.restoreAllMocks();
    expect(await tickedIn(phone, await visit(await phone.launch(), MEDIA))).toEqual([]);
  }
);

test('a file that is spared anywhere loses its mark in a list that has stayed closed', async () => {
  const phone = await scanned(FILES);
  await visit(phone, MEDIA, list => tap(list, 'a.jpg', 'b.jpg', 'c.jpg', 'd.mp4'));
  await visit(await phone.launch(), ALL, async list => {
    tap(list, 'a.jpg', 'a.jpg', 'b.jpg', 'c.jpg');
    const sheet = await openSheet(phone, list);
    sheet.set('b.jpg', false);
    await sheet.confirm();
  });
  expect(phone.storedText.match(/\/c\.jpg/g)).toHaveLength(1);
  phone.add('c.jpg', 2);
  await phone.scan();
  expect(await tickedIn(phone, await visit(await phone.launch(), MEDIA))).toEqual(['d.mp4']);
});

test('unticking a folder or a month, or keeping a duplicate, spares those files in other lists too', async () => {
  const phone = await scanned({
    'Trip/a.jpg': 1,
    'b.jpg': { sizeBytes: 2, modifiedAt: Date.now() },
    'c.jpg': 'same',
    'd.jpg': 'same',
  });
  const media = await visit(phone, MEDIA, list => list.set(rowsOf(list), true));
  await visit(phone, folderScopeOf(phone.root), async list => {
    const seen = list.state.getState().ticked.list;
    list.dispatch({ type: 'all', seen });
    await list.settled();
    expect(phone.tools.lists.tickedAbove(phone.at('Trip'))).toBe(list);
    tap(list, 'Trip');
    list.dispatch({ type: 'period', seen, period: monthOf(Date.now()), isTicked: false });
  });
  const { groups } = await phone.tools.duplicates.find();
  await phone.tools.duplicates.setMark(groups[0].id, phone.at('c.jpg'), true);
  expect(await tickedIn(phone, media)).toEqual(['d.jpg']);
});

test('marks wait for a scan when the app died in the middle of a removal', async () => {
  const phone = await scanned({ ...FILES, 'x.pdf': 1 });
  await visit(phone, MEDIA, list => tap(list, 'a.jpg'));
  await dieAt(phone, 'unlinkFiles', () => phone.remove('x.pdf'));
  await phone.launch();
  expect((await phone.launch()).index).toBeNull();
  await phone.scan();
  expect(await tickedIn(phone, await visit(phone, MEDIA))).toEqual(['a.jpg']);
});

test('a filter that comes while more rows are being listed can be undone, also after leaving', async () => {
  const phone = await scanned(manyFiles(150, i => `${i}.jpg`));
  await visit(phone, MEDIA, async list => {
    tap(list, '149.jpg');
    await list.settled();
    list.showMore();
    list.choose({ search: '7' });
  });
  expect(await tickedIn(phone, await visit(phone, MEDIA, list => list.undoFilter()))).toEqual([
    '149.jpg',
  ]);
});

test('Undo brings back the ticks that filters cleared, with the filters of that time', async () => {
  const phone = await scanned(FILES);
  const list = await visit(phone, MEDIA, async open => {
    tap(open, 'a.jpg', 'd.mp4');
    await open.settled();
    for (const search of ['j', 'jp']) open.choose({ search });
    expect(await tickedIn(phone, open)).toEqual([]);
    open.undoFilter();
    open.undoFilter();
  });
  expect([await tickedIn(phone, list), noteOf(list)]).toEqual([['a.jpg', 'd.mp4'], null]);
  expect(list.state.getState().choices).toEqual({});
});

test.each(['largest', 'newest', 'oldest'])(
  'a list by %s reaches a file that is asked for',
  async sort => {
    const phone = await scanned({
      ...manyFiles(900, i => `Docs/${i}.pdf`),
      'Docs/Sub/a.pdf': 9999,
    });
    const [file] = phone.find({ search: '555' });
    await visit(phone, folderScopeOf(phone.at('Docs')), async list => {
      list.choose({ sort, search: 'other' });
      list.reveal(file);
      await list.settled();
      expect(rowsOf(list)).toContainEqual(file);
    });
  }
);

test("photos are a grid by month, apart from a category's first view or the user's own choice", async () => {
  const phone = await scanned(
    manyFiles(80, i => `${i % 2 ? 'Trip' : 'Docs'}/${i}.${i % 2 ? 'jpg' : 'pdf'}`)
  );
  const looks = [
    [MEDIA, {}],
    [MEDIA, { type: 'photo' }],
    [MEDIA, { type: 'photo', sort: 'oldest', isGrid: false }],
    [folderScopeOf(phone.at('Trip')), {}],
    [folderScopeOf(phone.at('Docs')), {}],
  ].map(([scope, choices]) =>
    Object.values(
      lookOf(scope, { ...phone.tools.lists.open(scope).state.getState().choices, ...choices })
    )
  );
  expect(looks.join(' ')).toBe('largest,false newest,true oldest,false newest,true largest,false');
});

test('"Keep this one" marks the rest of its burst but for its RAW file, and can be taken back', async () => {
  const names = [
    '120000.jpg',
    '120001.dng',
    '120001.jpg',
    '120002.jpg',
    '130000.jpg',
    '130001.jpg',
    '130002.jpg',
  ];
  const pathOf = i => `DCIM/IMG_20190704_${names[i]}`;
  const phone = await scanned(manyFiles(names.length, pathOf));
  await visit(phone, { filter: { suggestion: 'bursts' } }, async list => {
    list.choose({ sort: 'oldest' });
    tap(list, 'IMG_20190704_120001.jpg');
    await list.settled();
    const { rows: files, bursts } = list.state.getState().ticked.list;
    const reel = { files, bursts, isMarked: list.tickOf.bind(list), mark: list.set.bind(list) };
    const step = decide(reel, 2, 'keepOnly');
    expect([step.next, await tickedIn(phone, list)]).toEqual([4, [0, 3].map(pathOf)]);
    step.undo();
    expect(await tickedIn(phone, list)).toEqual([pathOf(2)]);
  });
});
