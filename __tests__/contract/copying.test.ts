import { randomBytes } from 'node:crypto';

import { LONG_AGO } from '../support/phone';
import { failsWith, WORLDS } from '../support/worlds';

describe.each(WORLDS)('%s', (_name, createWorld) => {
  const world = createWorld();
  let engine, at;
  beforeEach(
    () =>
      void ({
        device: { engine },
        at,
      } = world.phone)
  );
  const copy = (from, to, ...range) => engine.copyRange('job', at(from), at(to), ...range);
  const compare = (one, other, ...range) =>
    engine.compareRange('job', at(one), at(other), ...range);
  const bytesOf = async name => Buffer.from(await world.phone.device.readRange(at(name), 0, 1e6));

  test('copies a file piece by piece, and an empty one', async () => {
    const content = randomBytes(700_001);
    world.write('a', content);
    await copy('a', 'b', 0, 300_000);
    await copy('a', 'b', 300_000, 400_001);
    await copy('a', 'empty', 0, 0);
    expect([content.equals(await bytesOf('b')), (await bytesOf('empty')).length]).toEqual([
      true,
      0,
    ]);
  });

  test('a copy overwrites nothing, follows no link and makes no folder', async () => {
    world.write('a', 'source');
    world.write('d/b', 'other');
    world.symlink('d/b', 'link');
    world.symlink('d', 'door');
    await failsWith(copy('a', 'd/b', 0, 6), 'NAME_TAKEN');
    await failsWith(copy('a', 'd/b', 2, 4), 'CHANGED');
    await failsWith(copy('a', 'link', 0, 6), 'NAME_TAKEN');
    await failsWith(copy('a', 'link', 5, 1), 'WRONG_KIND');
    await failsWith(copy('link', 'c', 0, 5), 'WRONG_KIND');
    await failsWith(copy('a', 'door/c', 0, 6), 'LINKED');
    await failsWith(copy('a', 'none/c', 0, 6), 'NOT_FOUND');
    await failsWith(copy('a', 'longer', 0, 7), 'CHANGED');
    expect(String(await bytesOf('d/b'))).toBe('other');
  });

  test.each([0, 262_143, 262_144, 599_999])(
    'a comparison finds one other byte at %d',
    async position => {
      const content = randomBytes(600_000);
      world.write('a', Buffer.from(content));
      content[position] ^= 1;
      world.write('b', content);
      expect(await compare('a', 'b', 0, 600_000)).toBe(false);
      expect(await compare('a', 'b', position + 1, 599_999 - position)).toBe(true);
    }
  );

  test('a cancel reaches both', async () => {
    world.write('a', 'x');
    engine.cancel('stopped');
    await failsWith(engine.copyRange('stopped', at('a'), at('b'), 0, 1), 'CANCELLED');
    await failsWith(engine.compareRange('stopped', at('a'), at('a'), 0, 1), 'CANCELLED');
  });

  test('makes one folder at a time, syncs, and sets a time', async () => {
    await failsWith(engine.makeFolder(at('a/b')), 'NOT_FOUND');
    await engine.makeFolder(at('a'));
    await failsWith(engine.makeFolder(at('a')), 'NAME_TAKEN');
    world.write('a/f', 'x');
    await Promise.all(['a', 'a/f'].map(name => engine.syncPath(at(name))));
    await failsWith(engine.syncPath(at('none')), 'NOT_FOUND');
    expect(await engine.setModifiedTime(at('a/f'), LONG_AGO + 1234)).toMatchObject({
      sizeBytes: 1,
      modifiedAt: LONG_AGO + 1234,
    });
  });
});
