import { DeviceError } from '@/services/platform/device/errors';

import { launchWith, MemoryPhone, scanned } from '../support/phone';

const DEFAULTS = {
  hashMode: 'partial',
  scanDepth: null,
  defaultPasses: 1,
  showHidden: false,
  appearance: 'auto',
  language: 'auto',
};
const keysOf = (phone, prefix) => [...phone.stored.keys()].filter(key => key.startsWith(prefix));

test('settings have their defaults and survive a restart', async () => {
  const phone = await launchWith({});
  expect(phone.app.preferences.state.getState()).toEqual(DEFAULTS);
  const changed = {
    hashMode: 'full',
    scanDepth: 20,
    defaultPasses: 7,
    showHidden: true,
    appearance: 'dark',
    language: 'de',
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
    expect([phone.listed('media'), phone.notices]).toEqual([['a.jpg'], ['recordSetAside']]);
  }
);

test('a record of a later release is left as it is', async () => {
  const phone = new MemoryPhone();
  phone.stored.set('shred:later', '{"v":99,"data":{}}');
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

test('the last 1,000 jobs of a kind are kept', async () => {
  const phone = await launchWith({ a: 1, b: 1 });
  const job = await phone.shred('a');
  for (let i = 0; i < 999; i++)
    phone.stored.set(
      `shred:${i}`,
      JSON.stringify({ v: 2, data: { ...job, id: `${i}`, order: i } })
    );
  await (await phone.launch()).shred('b');
  expect([keysOf(phone, 'shred:').length, phone.stored.has('shred:0')]).toEqual([1000, false]);
});

test.each([
  ['store', 'setItem', 'disk I/O error'],
  ['privateFiles', 'write', 'No space left on device'],
])(
  'a scan that the %s cannot take leaves the last saved lists in place',
  async (part, method, message) => {
    const phone = await scanned({ 'a.jpg': 1 });
    phone.add('b.jpg');
    const failing = jest.spyOn(phone[part], method).mockRejectedValue(new Error(message));
    await phone.scan();
    failing.mockRestore();
    expect((await phone.launch()).listed('media')).toEqual(['a.jpg']);
  }
);

describe('in a store with a limit', () => {
  const bytesIn = phone => Buffer.byteLength([...phone.stored].flat().join(''));

  function limit(phone, bytes) {
    phone.store.setItem = async (key, value) => {
      const added =
        Buffer.byteLength(key + value) -
        (phone.stored.has(key) ? Buffer.byteLength(key + phone.stored.get(key)) : 0);
      if (bytesIn(phone) + added > bytes)
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      phone.stored.set(key, value);
    };
  }

  test('jobs with long Chinese paths are kept by their bytes', async () => {
    const path = `${'照片'.repeat(40).concat('/').repeat(12)}秘密.pdf`;
    const phone = await launchWith({ [path]: 1, b: 1 });
    const job = await phone.shred(path);
    for (let i = 0; i < 999; i++)
      phone.stored.set(
        `shred:${i}`,
        JSON.stringify({ v: 2, data: { ...job, id: `${i}`, order: i } })
      );
    expect(bytesIn(phone)).toBeGreaterThan(3_000_000);
    await (await phone.launch()).shred('b');
    expect(bytesIn(phone)).toBeLessThan(2_020_000);
    expect(phone.stored.has('shred:998')).toBe(true);
  });

  test("a scan's records hold no paths, so they stay small", async () => {
    const phone = await launchWith({ [`${'照片'.repeat(40).concat('/').repeat(4)}a.jpg`]: 5e6 });
    for (let i = 0; i < 33; i++) await phone.scan();
    expect([keysOf(phone, 'snapshot:').length, phone.stored.size]).toEqual([30, 32]);
    expect(bytesIn(phone)).toBeLessThan(25_000);
  });

  test('with 300 bytes to spare, old scans make room for new ones', async () => {
    const phone = await launchWith({ 'a.jpg': 1 });
    for (let i = 0; i < 10; i++) await phone.scan();
    limit(phone, bytesIn(phone) + 300);
    for (let fileCount = 2; fileCount < 5; fileCount++) {
      phone.add(`${fileCount}.jpg`);
      await phone.scan();
      expect((await phone.launch()).listed('media')).toHaveLength(fileCount);
    }
  });

  test('the saved scan does not make room for one that may never be written', async () => {
    const phone = await scanned({ 'a.jpg': 1 });
    limit(phone, bytesIn(phone) + 300);
    phone.add('b.jpg');
    await phone.scan();
    expect((await phone.launch()).listed('media')).toEqual(['a.jpg']);
  });

  test('the only record of a damaged file never makes room, though it is the oldest', async () => {
    const phone = await launchWith({ 'damaged.pdf': 5, 'gone.pdf': 5 });
    phone.onCall('syncFile', 1, () => Promise.reject(new DeviceError('DENIED')));
    const damaged = await phone.shred('damaged.pdf');
    expect(damaged).toMatchObject({ partlyOverwritten: true, finishedAt: expect.any(Number) });
    await phone.shred('gone.pdf');
    limit(phone, bytesIn(phone));
    await phone.scan();
    expect((await phone.launch()).app.shredHistory.jobs.items).toEqual([damaged]);
  });

  test('when making room does not help, the history is not given up for it', async () => {
    const phone = await launchWith({ 'a.jpg': 1 });
    for (let i = 0; i < 20; i++) await phone.scan();
    limit(phone, 0);
    for (let i = 0; i < 5; i++) await phone.scan();
    expect(keysOf(phone, 'snapshot:').length).toBeGreaterThan(17);
  });
});
