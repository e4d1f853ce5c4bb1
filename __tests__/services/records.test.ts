import formatOne from '../fixtures/storedFormat1.json';
import { launchWith, manyFiles, MemoryPhone, scanned } from '../support/phone';

const DEFAULTS = {
  hashMode: 'partial',
  scanDepth: null,
  defaultPasses: 1,
  showHidden: false,
  appearance: 'auto',
};
const keysOf = (phone, prefix) => [...phone.stored.keys()].filter(key => key.startsWith(prefix));

test('stored format 1 opens whole', async () => {
  const phone = new MemoryPhone();
  for (const [key, record] of Object.entries(formatOne))
    phone.stored.set(key, JSON.stringify(record));
  const { app } = await phone.launch();

  const opened = { settings: app.preferences.state.getState(), access: { hadAccess: true } };
  for (const snapshot of app.scans.snapshots.items) {
    opened[`snapshot:${snapshot.id}`] = snapshot;
    opened[`details:${snapshot.id}`] = app.scans.details.getState()[snapshot.id];
    opened[`folders:${snapshot.id}`] = await app.scans.readFolderSizes(snapshot);
  }
  for (const job of app.cleaner.jobs.items) opened[`cleanup:${job.id}`] = job;
  for (const job of app.shredHistory.jobs.items) opened[`shred:${job.id}`] = job;
  expect(opened).toEqual(
    Object.fromEntries(Object.entries(formatOne).map(([key, { data }]) => [key, data]))
  );
  expect(phone.notices).toEqual([]);
});

test('settings have their defaults and survive a restart', async () => {
  const phone = await launchWith({});
  expect(phone.app.preferences.state.getState()).toEqual(DEFAULTS);
  const changed = {
    hashMode: 'full',
    scanDepth: 20,
    defaultPasses: 7,
    showHidden: true,
    appearance: 'dark',
  };
  await phone.app.preferences.update(changed);
  expect((await phone.launch()).app.preferences.state.getState()).toEqual(changed);
});

test.each([0, 21, 1.5, '3'])(
  'a stored depth of %j falls back and leaves the other settings',
  async scanDepth => {
    const phone = new MemoryPhone();
    phone.stored.set(
      'settings',
      JSON.stringify({ v: 1, data: { scanDepth, defaultPasses: 3, hashMode: 'md5' } })
    );
    expect((await phone.launch()).app.preferences.state.getState()).toEqual({
      ...DEFAULTS,
      defaultPasses: 3,
    });
  }
);

test.each(['{"v":1,"da', 'null', '{"v":1,"data":{"id":5}}'])(
  'the damaged record %s is set aside alone',
  async text => {
    const phone = await scanned({ 'a.jpg': 1 });
    phone.stored.set('snapshot:bad', text);
    await phone.launch();
    expect([phone.stored.get('damaged:snapshot:bad'), phone.stored.has('snapshot:bad')]).toEqual([
      text,
      false,
    ]);
    expect([phone.listed('media'), phone.notices]).toEqual([
      ['a.jpg'],
      [expect.stringMatching(/set aside/)],
    ]);
  }
);

test('a record of a later release is left as it is', async () => {
  const phone = new MemoryPhone();
  phone.stored.set('shred:later', '{"v":2,"data":{}}');
  await phone.launch();
  expect([keysOf(phone, 'shred:'), phone.notices]).toEqual([['shred:later'], []]);
});

test('one entry that the store cannot read costs only itself', async () => {
  const phone = await scanned({ 'a.jpg': 1 });
  phone.stored.set('snapshot:huge', '');
  const { multiGet } = phone.store;
  phone.store.multiGet = keys =>
    keys.includes('snapshot:huge') ? Promise.reject(new Error('Row too big')) : multiGet(keys);
  expect((await phone.launch()).snapshot.fileCount).toBe(1);
});

test('the latest scan stays first when the clock is set back', async () => {
  const phone = await scanned({ a: 1 });
  phone.add('b');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await phone.scan();
  clock.mockRestore();
  expect((await phone.launch()).snapshot.fileCount).toBe(2);
});

test('the store stays small, even with very long paths', async () => {
  const deep = 'long-folder-name/'.repeat(200);
  const phone = await launchWith(
    manyFiles(1500, i => `${deep}${i}/a.${['jpg', 'pdf', 'apk', 'zip'][i % 4]}`)
  );
  for (let i = 0; i < 33; i++) await phone.scan();
  expect(['snapshot:', 'details:', 'folders:'].map(prefix => keysOf(phone, prefix).length)).toEqual(
    [30, 1, 1]
  );
  expect(Buffer.byteLength([...phone.stored.values()].join())).toBeLessThan(400_000);
});

test('the last 1,000 jobs of a kind are kept', async () => {
  const phone = await launchWith({ a: 1, b: 1 });
  const job = await phone.shred('a');
  for (let i = 0; i < 999; i++)
    phone.stored.set(
      `shred:${i}`,
      JSON.stringify({ v: 1, data: { ...job, id: `${i}`, order: i } })
    );
  await (await phone.launch()).shred('b');
  expect([keysOf(phone, 'shred:').length, phone.stored.has('shred:0')]).toEqual([1000, false]);
});

test('a scan that cannot be saved leaves the last saved lists in place', async () => {
  const phone = await scanned({ 'a.jpg': 1 });
  const { setItem } = phone.store;
  phone.store.setItem = () => Promise.reject(new Error('full'));
  await phone.scan();
  phone.store.setItem = setItem;
  expect((await phone.launch()).listed('media')).toEqual(['a.jpg']);
});
