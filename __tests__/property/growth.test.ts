import * as fc from 'fast-check';

import { LONG_AGO, MB, scanned } from '../support/phone';
import { SEEDED } from './trees';

const folder = fc
  .array(fc.constantFrom('a', 'b', 'c'), { maxLength: 3 })
  .map(names => names.map(name => `${name}/`).join(''));
/** Few sizes and times, so that most files have look-alikes. */
const oldFile = fc.tuple(folder, fc.nat(20), fc.nat(1), fc.nat(1));
const round = fc.record({
  moves: fc.array(fc.tuple(fc.nat(), folder, fc.boolean()), { maxLength: 8 }),
  added: fc.array(folder, { maxLength: 3 }),
  restarts: fc.boolean(),
});

function entriesOf(node, prefix = '') {
  return [...node.children].flatMap(([name, child]) => [
    [prefix + name, child],
    ...(child.kind === 'folder' ? entriesOf(child, `${prefix}${name}/`) : []),
  ]);
}

test.each([false, true])(
  'moves and renames give no growth, and added files exactly theirs (adding: %s)',
  isAdding =>
    fc.assert(
      fc.asyncProperty(
        fc.array(oldFile, { minLength: 1, maxLength: 60, size: 'max' }),
        fc.array(round, { minLength: 1, maxLength: 4 }),
        async (files, rounds) => {
          const phone = await scanned(
            Object.fromEntries(
              files.map(([place, name, size, time]) => [
                `${place}${name}.jpg`,
                { sizeBytes: (2 + size) * MB, modifiedAt: LONG_AGO + time },
              ])
            )
          );
          const entries = () => entriesOf(phone.tree.find(phone.root));
          const newNodes = new Set();
          let serial = 0;
          for (const { moves, added, restarts } of rounds) {
            for (const place of isAdding ? added : [])
              newNodes.add(
                phone.add(`${place}new${++serial}.jpg`, {
                  sizeBytes: 2 * MB,
                  modifiedAt: LONG_AGO - serial,
                })
              );
            for (const [pick, place, keepsName] of moves) {
              const [from] = entries()[pick % entries().length];
              const to = place + (keepsName ? from.split('/').pop() : `renamed${++serial}`);
              if (!phone.has(to) && !to.startsWith(`${from}/`)) phone.rename(from, to);
            }
            await phone.scan();
            if (restarts) await phone.launch();

            const expected = entries().flatMap(([path, node]) => (newNodes.has(node) ? path : []));
            expect(phone.find({ isNew: true }).map(phone.relative).sort()).toEqual(expected.sort());
            const { growth } = phone;
            const opened = growth.map(
              ({ path, outside }) => phone.match({ isNew: true, beneath: [path], outside }).bytes
            );
            expect(growth.map(({ bytes }) => bytes)).toEqual(opened);
            const unnamed =
              expected.length * 2 * MB - opened.reduce((sum, bytes) => sum + bytes, 0);
            expect(growth.length < 3 ? unnamed === 0 : unnamed >= 0).toBe(true);
          }
        }
      ),
      { ...SEEDED, numRuns: 150 }
    )
);
