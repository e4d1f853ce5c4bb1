import { DeviceError } from '@/services/platform/device/errors';

import { freshViewOf, viewOf } from '../support/views';

const SYNCHRONOUS = ['newId', 'fillRandom', 'cancel'];
const NEED_SPACE = ['setItem', 'multiRemove', 'write', 'writeAt', 'syncFile', 'renameFiles'];

/** Each is called before every call from its first on. `die` ends the process. */
export const FAULTS = {
  'an I/O error'({ isFirst }) {
    if (isFirst) throw new DeviceError('IO');
  },
  'a lost answer': ({ isFirst, name, proceed }) =>
    isFirst && !SYNCHRONOUS.includes(name)
      ? proceed().then(() => Promise.reject(new DeviceError('IO')))
      : undefined,
  'lost access': ({ phone }) => void (phone.system.granted = false),
  'a full disk'({ name }) {
    if (NEED_SPACE.includes(name)) throw new DeviceError('NO_SPACE');
  },
  'process death': ({ name, die }) => (SYNCHRONOUS.includes(name) ? undefined : new Promise(die)),
};

/** The device, with `onCall` run before each call to the gateway, the store or the private files. */
function intercepted(target, onCall) {
  const wrap = ([name, member]) => {
    if (typeof member === 'object') return [name, intercepted(member, onCall)];
    if (typeof member !== 'function') return [name, member];
    const call = (...args) => onCall(name, () => member(...args));
    return [name, SYNCHRONOUS.includes(name) ? call : async (...args) => call(...args)];
  };
  return Object.fromEntries(Object.entries(target).map(wrap));
}

function expectAtRest({ app }) {
  const jobs = [app.scans.snapshots, app.history.jobs, app.shredHistory.jobs].flatMap(
    ({ items }) => items
  );
  expect(
    jobs.filter(({ status }) => !['done', 'partial', 'cancelled', 'failed'].includes(status))
  ).toEqual([]);
  const tools = app.volumes.mounted
    .flatMap(volume => Object.values(app.toolsFor(volume)))
    .filter(({ task }) => task);
  expect(
    [app.runner, app.shredder, ...tools]
      .filter(({ task }) => task.state.getState().progress)
      .map(({ task }) => task.name)
  ).toEqual([]);
  expect(app.lock.state.getState().isHeld).toBe(false);
}

/** Faults begin only with the operation itself, so that a sweep does not grow with its set-up. */
async function runWithFault({ createPhone, prepare }, fault, faultAt) {
  const phone = createPhone();
  let count = null;
  let die;
  const death = new Promise(resolve => (die = resolve));
  const device = intercepted(phone.device, (name, proceed) => {
    if (count === null || count++ < faultAt) return proceed();
    return fault({ phone, name, proceed, die, isFirst: count === faultAt + 1 }) ?? proceed();
  });
  await (await phone.launch(null, device)).scan();
  const operation = await prepare(phone, device);
  await phone.settled();
  const before = phone.contents();
  count = 0;
  const ended = operation()
    .catch(() => {})
    .then(() => phone.tools.scanner.task.ready())
    .then(() => phone.settled());
  const hasDied = await Promise.race([ended.then(() => false), death.then(() => true)]);
  return { phone, before, count, hasDied };
}

/**
 * Injects each fault at each call of one operation in turn. `prepare` returns the operation,
 * `expectDone` checks a run with no fault, and `expectSafe` what must hold after any.
 * `expectMendable` goes on from the next launch.
 */
export function sweep(
  title,
  { expectDone, expectSafe, expectMendable, faults = FAULTS, ...setUp }
) {
  describe(title, () => {
    // A stopped clock fixes how often long work pauses, and so the number of calls.
    const realNow = Date.now;
    beforeAll(() => void (Date.now = () => Date.UTC(2027, 0, 1)));
    afterAll(() => void (Date.now = realNow));

    test('does its work', async () =>
      expectDone((await runWithFault(setUp, null, Infinity)).phone));

    test.each(Object.keys(faults))('loses nothing to %s at any call', async kind => {
      const { count } = await runWithFault(setUp, null, Infinity);
      for (let faultAt = 0; faultAt < count; faultAt++) {
        const { phone, before, hasDied } = await runWithFault(setUp, faults[kind], faultAt);
        try {
          expectSafe(phone, before);
          if (!hasDied) expectAtRest(phone);
          phone.system.granted = true;
          await phone.launch();
          expectAtRest(phone);
          await expectTrueRecords(phone);
          expectSafe(phone, before);
          await expectMendable?.(phone);
        } catch (error) {
          error.message = `At call ${faultAt} of ${count}: ${error.message}`;
          throw error;
        }
      }
    });
  });
}

async function expectTrueRecords(phone) {
  if (phone.index) expect(viewOf(phone).lists).toEqual((await freshViewOf(phone)).lists);
  expect(phone.snapshot === null).toBe(phone.index === null);
  expect([...phone.stored.keys()].filter(key => key.startsWith('damaged:'))).toEqual([]);
  expect(phone.notices).not.toContain('couldNotRead');
}

/** Every file but these is as it was. */
export const untouchedBut =
  (...confirmed) =>
  (phone, before) =>
    expect(phone.contents()).toMatchObject(
      Object.fromEntries(Object.entries(before).filter(([path]) => !confirmed.includes(path)))
    );
