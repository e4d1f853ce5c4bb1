import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { renameOne, unlinkIfUnchanged, unlinkOne } from '@/services/operations/guard/recheck';
import { READABLE_BYTES } from '@/services/platform/device/gateway';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { FolderMark, readBatch } from '@/services/platform/device/walkBatch';
import { runAtOnce } from '@/services/platform/steps/steps';
import { hashInSteps } from '@/services/tools/duplicates/partialHash';

import { LONG_AGO } from '../support/phone';
import { failsWith, WORLDS } from '../support/worlds';

/** Reads a walk's batches by the documented layout. */
async function walk({ device, root }, maxDepth = 0, hidden = ['']) {
  const id = device.newId();
  const folders = [''];
  const found = { files: {}, marks: {}, batchSizes: [] };
  await device.engine.startWalk(id, root, maxDepth, hidden);
  for (let batch; (batch = await device.engine.nextBatch(id));) {
    const { joinedFileNames, sizes, modifiedTimes, spans, folderNames, folderParents, marks } =
      readBatch(batch);
    folderNames.forEach((name, i) => folders.push(`${folders[folderParents[i]]}${name}/`));
    const names = joinedFileNames.split('/').slice(1);
    for (let span = 0, file = 0; span < spans.length; span += 2) {
      for (const end = file + spans[span + 1]; file < end; file++) {
        found.files[folders[spans[span]] + names[file]] = [sizes[file], modifiedTimes[file]];
      }
    }
    for (let i = 0; i < marks.length; i += 2) found.marks[folders[marks[i]]] = marks[i + 1];
    found.batchSizes.push(names.length + folderNames.length);
  }
  device.engine.cancel(id);
  return { ...found, folders: folders.slice(1).sort() };
}

const UNMATCHED = { isUnmatched: true };

const textOf = bytes => Buffer.from(bytes).toString();

describe.each(WORLDS)('%s', (_name, createWorld) => {
  const world = createWorld();
  let device, engine, at;
  const fileAt = (name, sizeBytes = 1, modifiedAt = LONG_AGO) => ({
    path: at(name),
    sizeBytes,
    modifiedAt,
  });
  const unlink = (...file) => unlinkOne(device, 'unlink', fileAt(...file));
  beforeEach(() => {
    ({ device, at } = world.phone);
    ({ engine } = device);
  });

  test('a folder keeps its number and time through a move, and what is no folder says why', async () => {
    world.write('a/file', 'x');
    world.mkdir('b');
    world.symlink('b', 'link');
    const [a, b, ...others] = await engine.inspectFolders(
      ['a', 'b', 'a/file', 'link', 'none', 'a/file/x'].map(at)
    );
    expect(a).toEqual({
      device: b.device,
      inode: expect.stringMatching(/^\d+$/),
      modifiedAt: expect.any(Number),
    });
    expect([a.device, a.inode === b.inode]).toEqual([expect.stringMatching(/^\w+$/), false]);
    expect(others.map(({ error }) => error)).toEqual([
      'WRONG_KIND',
      'WRONG_KIND',
      'NOT_FOUND',
      'NOT_FOUND',
    ]);
    world.rename('a', 'b/🐊');
    expect(await engine.inspectFolders([at('b/🐊')])).toEqual([a]);
  });

  test('a walk gives every file with its size and time, and every folder', async () => {
    world.write('a/b/🐊.jpg', 'abc');
    world.write('big', 5e9);
    world.mkdir('a/empty');
    const { files, folders, marks } = await walk(world.phone);
    expect(files).toEqual({ 'a/b/🐊.jpg': [3, LONG_AGO], big: [5e9, LONG_AGO] });
    expect(folders).toEqual(['a/', 'a/b/', 'a/empty/']);
    expect(marks).toEqual({});
  });

  test('a walk marks what it does not enter, and never follows a link', async () => {
    ['top', '.dotfile', '.h/x', 'a/one', 'a/b/two'].forEach(path => world.write(path, 'x'));
    world.symlink('top', 'a/link');
    world.symlink('a', 'loop');
    const { files, marks } = await walk(world.phone, 2, []);
    expect(Object.keys(files).sort()).toEqual(['.dotfile', 'a/one', 'top']);
    const { hidden, tooDeep, holdsSpecial } = FolderMark;
    expect(marks).toEqual({ '': holdsSpecial, '.h/': hidden, 'a/': holdsSpecial, 'a/b/': tooDeep });
  });

  test('a walk enters the hidden folders that it is asked to, with all beneath them', async () => {
    ['.MyTrash/.deep/a', '.other/.trash/b', 'x/.trash/c'].forEach(path => world.write(path, 'x'));
    const { files } = await walk(world.phone, 0, ['trash']);
    expect(Object.keys(files).sort()).toEqual(['.MyTrash/.deep/a', 'x/.trash/c']);
  });

  test('batches stay small in a wide tree, and nothing is lost', async () => {
    for (let i = 0; i < 6000; i++) world.write(`wide/${i}/f`, 'x');
    const { files, folders, batchSizes } = await walk(world.phone);
    expect([Object.keys(files).length, folders.length]).toEqual([6000, 6001]);
    expect(Math.max(...batchSizes)).toBeLessThan(2400);
  });

  test('a cancelled walk ends, and a missing root is an error', async () => {
    world.write('a', 'x');
    await engine.startWalk('cancelled', world.phone.root, 0, ['']);
    engine.cancel('cancelled');
    expect(await engine.nextBatch('cancelled')).toBeNull();
    await failsWith(engine.startWalk('missing', at('nowhere'), 0, ['']), 'NOT_FOUND');
  });

  test.each(['a#1.jpg', 'a%20b?.txt', 'Film [1080p].mkv', 'עברית 🐊', ' -rf $(x) "\n'])(
    'the name %j addresses its own file',
    async name => {
      ['a', 'a b'].forEach(decoy => world.write(decoy, 'decoy'));
      world.write(name, '0123456789');
      expect(await inspectFile(device, at(name))).toMatchObject({
        sizeBytes: 10,
        modifiedAt: LONG_AGO,
      });
      expect(textOf(await device.readRange(at(name), 2, 3))).toBe('234');
      await unlink(name, 10);
      expect([await device.exists(at(name)), await device.exists(at('a'))]).toEqual([false, true]);
      expect(Object.keys((await walk(world.phone)).files).sort()).toEqual(['a', 'a b']);
    }
  );

  test('a folder or a missing path has no facts, and reads stop at 2 GiB', async () => {
    world.write('d/big', 3e9);
    await failsWith(inspectFile(device, at('d')), 'WRONG_KIND');
    await failsWith(inspectFile(device, at('x')), 'NOT_FOUND');
    await expect(device.readRange(at('d/big'), READABLE_BYTES + 1, 1)).rejects.toThrow('32-bit');
  });

  test.each([0, 1, 131_072, 1_048_577])(
    'the engine and noble agree on the SHA-256 of %d bytes',
    async size => {
      const content = Uint8Array.from({ length: size }, (_, i) => (i * i) % 251);
      world.write('f', content);
      const [digest] = await engine.hashFiles(device.newId(), [at('f')]);
      expect(digest).toMatchObject({
        sha256: bytesToHex(sha256(content)),
        sizeBytes: size,
        modifiedAt: LONG_AGO,
      });
      expect(runAtOnce(hashInSteps([content]))).toBe(digest.sha256);
    }
  );

  test('one bad file does not fail the others, and hashing can be cancelled', async () => {
    world.write('d/f', 'x');
    const outcomes = await engine.hashFiles('mixed', ['gone', 'd', 'd/f'].map(at));
    expect(outcomes.map(({ error }) => error)).toEqual(['NOT_FOUND', 'WRONG_KIND', undefined]);
    engine.cancel('stopped');
    expect(await engine.hashFiles('stopped', [at('d/f')])).toEqual([{ error: 'CANCELLED' }]);
  });

  test.each([1, 131_072, 300_000])(
    'of files compared with one of %d bytes, only an identical one gets its hash',
    async size => {
      const content = Uint8Array.from({ length: size }, (_, i) => (i * i) % 251);
      const others = {
        start: content.slice().fill(255, 0, 1),
        middle: content.slice().fill(255, size >> 1, (size >> 1) + 1),
        end: content.slice().fill(255, -1),
        shorter: content.slice(0, -1),
        longer: Uint8Array.from([...content, 0]),
      };
      for (const [name, bytes] of Object.entries({ ...others, first: content, twin: content }))
        world.write(name, bytes);
      const [first, twin, end] = await engine.hashFiles('hash', ['first', 'twin', 'end'].map(at));
      const sets = [['first', ...Object.keys(others), 'twin'].map(at), [at('end')]];
      expect(await engine.compareFiles('compare', sets)).toEqual([
        first,
        ...Object.keys(others).map(() => UNMATCHED),
        twin,
        end,
      ]);
    }
  );

  test('only ordinary files are compared, and comparing can be cancelled', async () => {
    ['d/a', 'b'].forEach(name => world.write(name, 'same'));
    world.symlink('b', 'link');
    const compare = (id, ...names) => engine.compareFiles(id, [names.map(at)]);
    const [a, b] = await engine.hashFiles('hash', ['d/a', 'b'].map(at));
    expect(await compare('odd', 'd/a', 'gone', 'd', 'link', 'b')).toEqual([
      a,
      UNMATCHED,
      UNMATCHED,
      UNMATCHED,
      b,
    ]);
    expect(await compare('odd', 'link', 'b')).toEqual([{ error: 'WRONG_KIND' }, UNMATCHED]);
    engine.cancel('ended');
    expect(await compare('ended', 'd/a', 'b')).toEqual([{ error: 'CANCELLED' }, UNMATCHED]);
  });

  test('two paths to one file have one inode number', async () => {
    ['a', 'twin'].forEach(name => world.write(name, 'same'));
    world.hardLink('a', 'link');
    const [a, link, twin] = await Promise.all(
      ['a', 'link', 'twin'].map(async name => (await inspectFile(device, at(name))).inode)
    );
    expect([a, link]).toEqual([expect.stringMatching(/^\d+$/), a]);
    expect(twin).not.toBe(a);
  });

  test('unlink takes only files, and rmdir only empty folders', async () => {
    world.write('full/f', 'x');
    world.mkdir('empty');
    world.symlink('full/f', 'link');
    await failsWith(unlink('empty'), 'WRONG_KIND');
    await failsWith(unlink('link'), 'WRONG_KIND');
    await failsWith(unlink('gone'), 'NOT_FOUND');
    await failsWith(engine.removeEmptyFolder(at('full')), 'NOT_EMPTY');
    await failsWith(engine.removeEmptyFolder(at('full/f')), 'WRONG_KIND');
    await engine.removeEmptyFolder(at('empty'));
    expect(await walk(world.phone)).toMatchObject({
      folders: ['full/'],
      files: { 'full/f': [1, LONG_AGO] },
    });
  });

  test('a batch unlinks only what is as expected, and nothing once it is cancelled', async () => {
    ['a/same', 'a/larger', 'b/later', 'a/last'].forEach(name => world.write(name, 'x'));
    const files = [
      fileAt('a/same'),
      fileAt('a/larger', 2),
      fileAt('b/later', 1, LONG_AGO + 1),
      fileAt('gone/f'),
      fileAt('a/larger/f'),
      fileAt('a/last'),
    ];
    engine.cancel('stopped');
    expect(new Set(await unlinkIfUnchanged(device, 'stopped', files))).toEqual(
      new Set(['CANCELLED'])
    );
    expect(await unlinkIfUnchanged(device, 'batch', files)).toEqual([
      '',
      'CHANGED',
      'CHANGED',
      'NOT_FOUND',
      'NOT_FOUND',
      '',
    ]);
    expect(Object.keys((await walk(world.phone)).files).sort()).toEqual(['a/larger', 'b/later']);
  });

  test('no call goes through a link to a folder', async () => {
    world.write('real/f', 'x');
    world.mkdir('real/empty');
    world.symlink('real', 'door');
    await failsWith(engine.startWalk('door', at('door'), 0, ['']), 'WRONG_KIND');
    await failsWith(engine.startWalk('beyond', at('door/empty'), 0, ['']), 'LINKED');
    await failsWith(inspectFile(device, at('door/f')), 'LINKED');
    await failsWith(unlink('door/f'), 'LINKED');
    await failsWith(engine.removeEmptyFolder(at('door/empty')), 'LINKED');
    await failsWith(renameOne(device, fileAt('door/f'), 'g'), 'LINKED');
    await failsWith(engine.openForOverwrite('x', at('door/f')), 'LINKED');
    expect(await engine.isWritable(at('real'))).toBe(true);
  });

  test.each([
    ['b', 'NAME_TAKEN'],
    ['dangling', 'NAME_TAKEN'],
    ['d/a', 'DENIED'],
    ['é'.repeat(128), 'NAME_TOO_LONG'],
  ])('a rename to %s fails with %s, and changes nothing', async (name, code) => {
    ['a', 'b', 'd/x'].forEach(path => world.write(path, 'x'));
    world.symlink('nowhere', 'dangling');
    await failsWith(renameOne(device, fileAt('a'), name), code);
    expect(Object.keys((await walk(world.phone)).files).sort()).toEqual(['a', 'b', 'd/x']);
  });

  test('a rename keeps the very file and its time, and takes only one that is as expected', async () => {
    world.write('a', 'x');
    const before = await inspectFile(device, at('a'));
    await failsWith(renameOne(device, fileAt('a', 2), 'b'), 'CHANGED');
    await renameOne(device, fileAt('a'), 'b');
    expect(await inspectFile(device, at('b'))).toEqual(before);
  });

  test('of many renames to one name at once, one succeeds', async () => {
    const names = Array.from({ length: 40 }, (_, i) => `f${i}`);
    names.forEach(name => world.write(name, 'x'));
    await Promise.allSettled(names.map(name => renameOne(device, fileAt(name), 'same')));
    expect(Object.keys((await walk(world.phone)).files)).toHaveLength(40);
  });

  test('an overwrite is in place, and never creates a file or follows a link', async () => {
    world.write('f', '0123456789');
    world.symlink('f', 'link');
    await failsWith(engine.openForOverwrite('x', at('new')), 'NOT_FOUND');
    await failsWith(engine.openForOverwrite('x', at('link')), 'WRONG_KIND');
    await engine.openForOverwrite('f', at('f'));
    await engine.writeAt('f', 3, Buffer.from('abcdef').subarray(0, 2));
    await engine.syncFile('f');
    await engine.closeFile('f');
    expect(textOf(await device.readRange(at('f'), 0, 99))).toBe('012ab56789');
    await failsWith(engine.writeAt('f', 0, new Uint8Array(1)), 'IO');
  });

  test('the volume has figures that add up', async () => {
    const [volume] = await device.listVolumes();
    expect(volume).toMatchObject({ id: 'primary', root: world.phone.root });
    const { totalBytes, usedBytes, freeBytes } = await device.capacityOf(volume);
    expect(freeBytes).toBeGreaterThan(0);
    expect(usedBytes + freeBytes).toBe(totalBytes);
  });
});
