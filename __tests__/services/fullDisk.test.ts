import { DAY, launchWith, MB, scanned, travelTo } from '../support/phone';

const NOON = new Date(2027, 0, 6, 12).getTime();
const RECORDS = ['store', 'setItem'];
const DELETIONS = ['store', 'multiRemove'];
const FILES = ['privateFiles', 'write'];

async function whileRefusing(phone, writes, act) {
  const error = new Error('database or disk is full (code 13 SQLITE_FULL)');
  const spies = writes.map(([part, method]) =>
    jest.spyOn(phone[part], method).mockRejectedValue(error)
  );
  await act();
  for (const spy of spies) spy.mockRestore();
}

async function growAndScan(phone, day) {
  travelTo(NOON + day * DAY);
  phone.add(`Day ${day}/a.mp4`, 50 * MB);
  await phone.scan();
}

beforeEach(() => travelTo(NOON));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['nothing at all', [RECORDS, DELETIONS, FILES]],
  ['only a deletion', [RECORDS, FILES]],
  ['no file', [FILES]],
  ['no record', [RECORDS]],
])(
  'while %s can be written, a scan names its growth and leaves the earlier scan whole',
  async (_what, writes) => {
    const phone = await scanned({ 'a.jpg': MB });
    await growAndScan(phone, 1);
    const earlier = phone.snapshot.id;
    await whileRefusing(phone, writes, async () => {
      await growAndScan(phone, 2);
      expect(phone.grown.sort()).toEqual([
        ['Day 1', 50 * MB],
        ['Day 2', 50 * MB],
      ]);
      await phone.launch();
    });
    expect([phone.snapshot?.id, phone.grown]).toEqual([earlier, [['Day 1', 50 * MB]]]);
    expect(phone.listed('media')).toEqual(['Day 1/a.mp4', 'a.jpg']);
  }
);

test('scans and errors that a full disk cannot take push out nothing', async () => {
  const phone = await scanned({ 'a.jpg': 1, 'b.jpg': 1, 'c.jpg': 1 });
  const logErrors = async words => {
    for (const word of words) await phone.app.errorLog.record(new TypeError(word));
  };
  await phone.remove('a.jpg');
  await phone.shred('b.jpg');
  for (let day = 1; day < 5; day++) await growAndScan(phone, day);
  await logErrors('abcde');
  phone.stored.set('damaged:shred:1', '{');
  const before = [new Map(phone.stored), new Map(phone.files)];
  await whileRefusing(phone, [RECORDS, FILES], async () => {
    for (let day = 5; day < 40; day++) await growAndScan(phone, day);
    await logErrors('fg');
  });
  expect([phone.stored, phone.files]).toEqual(before);
});

test('a job that a full disk cannot take pushes none of the last 1,000 out', async () => {
  const phone = await launchWith({ a: 1, b: 1 });
  const job = await phone.shred('a');
  for (let i = 0; i < 999; i++)
    phone.stored.set(
      `shred:${i}`,
      JSON.stringify({ v: 2, data: { ...job, id: `${i}`, order: i } })
    );
  await phone.launch();
  await whileRefusing(phone, [RECORDS, FILES], () =>
    phone.shred('b', 1, { evenIfUnrecorded: true })
  );
  expect([phone.has('b'), phone.stored.has('shred:0')]).toEqual([false, true]);
});
