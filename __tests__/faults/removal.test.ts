import { copy, removeSelected } from '../support/duplicates';
import { MemoryPhone } from '../support/phone';
import { openList, removeTicked, tap } from '../support/selection';
import { sweep, untouchedBut } from './sweep';

const phoneWith = files => () => new MemoryPhone({ 'DCIM/only.jpg': 80, ...files });
const leaves =
  (...paths) =>
  phone =>
    expect(Object.keys(phone.contents()).sort()).toEqual(['DCIM/only.jpg', ...paths]);

sweep('deleting a file and a folder beside a protected one', {
  createPhone: phoneWith({ 'junk.zip': 70, 'Trip/day/a.jpg': 5 }),
  async prepare(phone) {
    await phone.app.protectedFolders.protect(phone.at('DCIM'));
    const list = await openList(phone);
    tap(list, 'junk.zip', 'Trip');
    return () => removeTicked(phone, list);
  },
  expectDone: phone => expect([...phone.node('').children.keys()]).toEqual(['DCIM']),
  expectSafe: untouchedBut('junk.zip', 'Trip/day/a.jpg'),
});

sweep('removing duplicates', {
  createPhone: phoneWith({
    'Trips/a.jpg': copy(),
    'Download/a.jpg': copy(),
    'Documents/b.pdf': copy(0, 'other'),
    'Download/b (1).pdf': copy(0, 'other'),
  }),
  prepare: phone => phone.tools.duplicates.find().then(() => () => removeSelected(phone)),
  expectDone: leaves('Documents/b.pdf', 'Trips/a.jpg'),
  expectSafe: untouchedBut('Download/a.jpg', 'Download/b (1).pdf'),
});

describe.each([
  ['emptyFolders', 'Test', []],
  ['cache', 'DCIM/.thumbnails/1.jpg', ['DCIM/.thumbnails/1.jpg']],
])('%s', (name, gone, confirmed) =>
  sweep('removing all that it found', {
    createPhone: phoneWith({ 'Test/Empty/': 0, 'DCIM/.thumbnails/1.jpg': 10 }),
    async prepare(phone) {
      const tool = phone.tools[name];
      tool.selection.set(await tool.find(), true);
      return () => removeTicked(phone, tool.selection);
    },
    expectDone: phone => expect(phone.has(gone)).toBe(false),
    expectSafe: untouchedBut(...confirmed),
  })
);

sweep('a shred', {
  createPhone: phoneWith({ 'secret.pdf': 90 }),
  async prepare(phone) {
    const target = await phone.choose('secret.pdf');
    return () =>
      phone.app.shredder.shred({ target, passes: 3, typed: 'SHRED', evenIfUnrecorded: true });
  },
  expectDone: leaves(),
  expectSafe: untouchedBut('secret.pdf'),
});

describe.each([
  ['a launch', (phone, device) => phone.launch(null, device).catch(() => phone.app.launch())],
  ['a scan', phone => phone.scan()],
  ['a duplicate search', phone => phone.tools.duplicates.find()],
  ['a cache search', phone => phone.tools.cache.find()],
])('%s', (_name, run) =>
  sweep('which only reads', {
    createPhone: phoneWith({ 'Trips/a.jpg': copy(), 'Download/a.jpg': copy() }),
    prepare: (phone, device) => () => run(phone, device),
    expectDone: phone => expect(phone.index.fileCount).toBe(3),
    expectSafe: untouchedBut(),
  })
);
