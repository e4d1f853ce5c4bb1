import * as fc from 'fast-check';

import { scanned } from '../support/phone';
import { filesOf, realPathOf, run, trashedOf } from '../support/trash';
import { expectAsFreshScan } from '../support/views';
import { scanSettings, SEEDED, sizedFiles, trees } from './trees';

const picked = (items, numbers) =>
  items.filter((_, i) => numbers.some(number => number % items.length === i));

/** An engine that takes one file a call, and a user who taps Stop before the nth. */
function stoppable(phone) {
  const { engine } = phone.device;
  const renameFiles = (id, paths, ...rest) => {
    if (phone.stopAfter-- === 0) phone.app.runner.task.cancel();
    return engine.renameFiles(id, paths.slice(0, 1), ...rest);
  };
  return { ...phone.device, engine: { ...engine, renameFiles } };
}

const ACTIONS = {
  trash: (phone, numbers) => run(phone, 'trash', picked(phone.find(), numbers)),
  restore: (phone, numbers) => run(phone, 'restore', picked(trashedOf(phone), numbers)),
  restart: phone => phone.launch(null, stoppable(phone)),
  scan: phone => phone.scan(),
};
const steps = fc.tuple(
  fc.constantFrom('trash', ...Object.keys(ACTIONS)),
  fc.array(fc.nat(), { maxLength: 8, size: 'max' }),
  fc.option(fc.nat(3), { nil: Infinity, freq: 2 })
);

test("any mix of trash, restore, Stop, restart and scan keeps each file's bytes and time, and a true index", () =>
  fc.assert(
    fc.asyncProperty(
      trees(sizedFiles),
      scanSettings,
      fc.array(steps, { maxLength: 10, size: 'max' }),
      async (tree, settings, sequence) => {
        const phone = await ACTIONS.restart(await scanned(tree, settings));
        const before = filesOf(phone, realPathOf);
        for (const [action, numbers, stopAfter] of [...sequence, ['restart']]) {
          phone.stopAfter = stopAfter;
          await ACTIONS[action](phone, numbers);
          await phone.settled();
          expect(filesOf(phone, realPathOf)).toEqual(before);
          await expectAsFreshScan(phone);
        }
      }
    ),
    SEEDED
  ));
