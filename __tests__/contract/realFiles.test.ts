import { inspectFile } from '@/services/platform/device/inspectFile';

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import { MB } from '../support/phone';
import { onRealFiles } from '../support/realPhone';
import { TempFolder } from '../support/tempFolder';

const real = onRealFiles();

test('a file and a link to it count as one file, and a pipe is never opened', async () => {
  const { folder, phone } = real;
  fs.symlinkSync(folder.write('a.bin', 5 * MB), folder.at('link.bin'));
  execFileSync('mkfifo', [folder.at('pipe')]);
  expect(await phone.scan()).toMatchObject({ fileCount: 1, totals: { other: { bytes: 5 * MB } } });
  expect((await phone.tools.duplicates.find()).groups).toEqual([]);
});

test('files that vanish during the walk cost only themselves', async () => {
  const { folder, phone } = real;
  // More than the engine's queue holds, so it is stopped in mid-listing when the files go.
  const names = Array.from({ length: 50_000 }, (_, i) => `d/${i}.${i % 2 ? 'pdf' : 'jpg'}`);
  folder.mkdir('d');
  names.forEach(name => fs.closeSync(fs.openSync(folder.at(name), 'w')));
  phone.onCall('nextBatch', 1, () =>
    names.filter(name => name.endsWith('jpg')).forEach(name => fs.rmSync(folder.at(name)))
  );
  const { totals, skippedCount, status } = await phone.scan();
  expect([status, totals.documents.fileCount, skippedCount]).toEqual(['done', 25_000, 0]);
  expect(totals.media.fileCount).toBeLessThan(25_000);
});

test('a name that is not UTF-8 is counted, and no other file is removed in its place', async () => {
  const { folder, phone } = real;
  const garbled = Buffer.concat([
    Buffer.from(folder.at('a')),
    Buffer.of(0xff),
    Buffer.from('.jpg'),
  ]);
  fs.writeFileSync(garbled, 'same');
  folder.write('a\uFFFD.jpg', 'same');
  expect((await phone.scan()).totals.media.fileCount).toBe(2);

  const summary = await phone.remove(phone.listed('media').find(name => name.endsWith('a%FF.jpg')));
  expect(summary.failures[0].reason).toBe('GARBLED_NAME');
  expect([fs.existsSync(garbled), folder.has('a\uFFFD.jpg')]).toEqual([true, true]);

  expect((await phone.remove('a\uFFFD.jpg')).doneCount).toBe(1);
  expect(fs.existsSync(garbled)).toBe(true);
});

test('an unchanged file dated 2046 is removed', async () => {
  const { folder, phone } = real;
  folder.write('future.txt');
  folder.setModified('future.txt', Date.UTC(2046, 5, 1, 12, 0, 0, 999));
  await phone.scan();
  expect((await phone.remove('future.txt')).doneCount).toBe(1);
});

test('an edit of the same size within the same second is a change', async () => {
  const { folder, phone } = real;
  folder.write('a.pdf', 'first');
  folder.setModified('a.pdf', 1e12 + 100);
  await phone.scan();
  folder.write('a.pdf', 'other');
  folder.setModified('a.pdf', 1e12 + 600);
  expect((await phone.remove('a.pdf')).failures[0].reason).toBe('CHANGED');
});

test('Stop in the middle of reading a 50 GB duplicate ends the cleanup, and the file stays', async () => {
  const { folder, phone } = real;
  const [spare, kept] = await Promise.all(
    ['spare.mkv', 'kept.mkv']
      .map(name => folder.write(name, 50e9))
      .map(async path => ({ path, ...(await inspectFile(phone.device, path)) }))
  );
  phone.onCall('hashFiles', 1, () => void setTimeout(() => phone.app.runner.task.cancel(), 50));
  const files = [{ ...spare, twinOf: { sha256: 'never reached', keptCopies: [kept] } }];
  expect(
    await phone.app.runner.confirm({ action: 'delete', tool: 'duplicates', files, folders: [] })
  ).toMatchObject({ stoppedBy: 'CANCELLED', failures: [] });
  expect(folder.has('spare.mkv')).toBe(true);
});

test('shredding overwrites a second hard link too, at the same length', async () => {
  const { folder, phone } = real;
  fs.linkSync(folder.write('secret', Buffer.alloc(3 * MB, 'secret')), folder.at('link'));
  expect((await phone.shred('secret')).status).toBe('done');
  const left = fs.readFileSync(folder.at('link'));
  expect([left.length, left.includes('secret')]).toEqual([3 * MB, false]);
  expect(fs.readdirSync(folder.root)).toEqual(['link']);
});

test('the engine writes past 4 GB', async () => {
  const { folder, phone } = real;
  const { engine } = phone.device;
  const file = folder.write('big', 5e9);
  await engine.openForOverwrite('big', file);
  await engine.writeAt('big', 5e9 - 3, Buffer.from('end'));
  await engine.closeFile('big');
  const tail = Buffer.alloc(9);
  const descriptor = fs.openSync(file, 'r');
  expect(tail.toString('latin1', 0, fs.readSync(descriptor, tail, 0, 9, 5e9 - 3))).toBe('end');
  fs.closeSync(descriptor);
});

const CHUNK = 1_048_576;
const PATTERNS = { 1: 'R', 3: '0FR', 7: '0FR0FRR' };

describe.each([1, 3, 7])('a shred of %d passes', passes => {
  test.each([0, 1, CHUNK, CHUNK + 1])('leaves each pass in all %d bytes', async size => {
    const { folder, phone } = real;
    const file = folder.write('f', Buffer.alloc(size, 0x41));
    const randomChunks = [];
    const fillRandom = phone.device.fillRandom;
    phone.device.fillRandom = bytes => {
      fillRandom(bytes);
      randomChunks.push(Buffer.from(bytes));
    };
    const afterPasses = [];
    phone.beforeDiskCall = method => {
      if (method === 'syncFile')
        afterPasses.push([fs.readFileSync(file), Buffer.concat(randomChunks.splice(0))]);
    };

    expect(await phone.shred('f', passes)).toMatchObject({
      status: 'done',
      progress: 1,
      currentPass: passes,
    });
    expect(afterPasses).toHaveLength(passes);
    afterPasses.forEach(([bytes, random], pass) => {
      const expected = { 0: Buffer.alloc(size), F: Buffer.alloc(size, 0xff), R: random }[
        PATTERNS[passes][pass]
      ];
      expect([bytes.length, bytes.equals(expected)]).toEqual([size, true]);
      if (size >= CHUNK && expected === random)
        expect(new Set(bytes.subarray(-9999)).size).toBe(256);
    });
    expect(fs.readdirSync(folder.root)).toEqual([]);
  });
});

test('the host reaches nothing outside its folder', async () => {
  const { folder, phone } = real;
  const outside = new TempFolder();
  const file = outside.write('keep');
  fs.symlinkSync(outside.root, folder.at('door'));
  const { engine } = phone.device;
  for (const path of [file, folder.at('door/keep'), `${folder.root}/../..${file}`, 'keep']) {
    for (const paths of [[path], [folder.at('in'), path]]) {
      await expect(engine.unlinkFiles('x', paths, new Uint8Array(32))).rejects.toMatchObject({
        code: 'DENIED',
      });
    }
  }
  await expect(
    engine.renameFiles('x', [folder.at('door/keep')], new Uint8Array(16), ['new'])
  ).rejects.toMatchObject({
    code: 'DENIED',
  });
  expect(fs.readdirSync(outside.root)).toEqual(['keep']);
  outside.dispose();
});

test('of three 600 MB videos, the two whose every byte is equal form the group', async () => {
  const { folder, phone } = real;
  for (const name of ['a.mp4', 'b.mp4', 'c.mp4']) folder.write(name, 600 * MB);
  const descriptor = fs.openSync(folder.at('b.mp4'), 'r+');
  fs.writeSync(descriptor, 'x', 300 * MB);
  fs.closeSync(descriptor);
  const { groups } = await phone.tools.duplicates.find();
  expect(groups.map(({ copies }) => copies.map(phone.relative).sort())).toEqual([
    ['a.mp4', 'c.mp4'],
  ]);
});
