import { changesBetween, previousComparable } from '@/services/scan/snapshots';

import { manyFiles, MB, scanned } from '../support/phone';

const growthOf = phone => phone.details.growth.map(grown => [phone.relative(grown), grown.bytes]);

async function growthAfter(before, added) {
  const phone = await scanned(before);
  for (const [path, size] of Object.entries(added)) phone.add(path, size);
  await phone.scan();
  return growthOf(phone);
}

test('the folder that really grew is named, and not its ancestors', async () => {
  const before = { 'a/b/c/old.mp4': 50 * MB, 'a/other.pdf': 5 * MB, 'still/x': 90 * MB };
  expect(
    await growthAfter(before, { 'a/b/c/new.mp4': 200 * MB, 'New/Trip/1.jpg': 30 * MB })
  ).toEqual([
    ['a/b/c', 200 * MB],
    ['New/Trip', 30 * MB],
  ]);
});

test('growth spread over many small subfolders is their parent’s', async () => {
  expect(
    await growthAfter(
      { x: MB },
      manyFiles(
        50,
        i => `chats/${i}/a.jpg`,
        () => 200_000
      )
    )
  ).toEqual([['chats', 10 * MB]]);
});

test('with more folders than are stored, an unchanged phone shows no growth', async () => {
  const many = manyFiles(
    3000,
    i => `d${i % 7}/${i}/a.jpg`,
    i => 2 * MB + i
  );
  expect(await growthAfter(many, {})).toEqual([]);
  const [[path, bytes], ...others] = await growthAfter(many, { 'd0/0/big.mp4': 300 * MB });
  expect([path, others]).toEqual(['d0/0', []]);
  expect(bytes).toBeGreaterThan(299 * MB);
  expect(bytes).toBeLessThanOrEqual(300 * MB);
});

test('a cleanup does not hide what grew after it', async () => {
  const phone = await scanned({ 'v/old.mp4': 100 * MB });
  await phone.remove('v/old.mp4');
  phone.add('v/new.mp4', 60 * MB);
  await phone.launch();
  await phone.scan();
  expect(growthOf(phone)).toEqual([['v', 60 * MB]]);
});

test('a scan is compared only with a complete one of the same settings', async () => {
  const phone = await scanned({ 'd/a.jpg': 5 * MB });
  const first = phone.snapshot;
  const previous = () => previousComparable(phone.app.scans.snapshots.items, phone.snapshot);
  await phone.app.preferences.update({ scanDepth: 1 });
  await phone.scan();
  expect(previous()).toBeUndefined();

  await phone.app.preferences.update({ scanDepth: null });
  phone.add('d/b.jpg', 7 * MB);
  await phone.scan();
  expect(previous()).toBe(first);
  expect(changesBetween(first, phone.snapshot)).toEqual({
    media: 7 * MB,
    documents: 0,
    downloads: 0,
    apps: 0,
    other: 0,
  });
  expect(growthOf(phone)).toEqual([['d', 7 * MB]]);
});

test('removing what grew takes it off the card', async () => {
  const phone = await scanned({ x: MB });
  for (let i = 0; i < 50; i++) phone.add(`chats/${i}/a.jpg`, 900_000);
  await phone.scan();
  await phone.remove(...phone.listed('media').slice(0, 40));
  expect(growthOf(phone)).toEqual([['chats', 9 * MB]]);
});
