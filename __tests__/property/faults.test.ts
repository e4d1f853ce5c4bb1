import { planToDelete } from '@/services/operations/plan/plan';
import { DeviceError } from '@/services/platform/device/errors';
import { runAtOnce } from '@/services/platform/steps/steps';
import { createServices } from '@/services/services';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';
import { seededRandom } from '@/simulator/seededRandom';

import { planOf } from '../support/duplicates';
import { MemoryPhone } from '../support/phone';

const SYNCHRONOUS = ['newId', 'fillRandom', 'cancel'];

function createPhone() {
  const random = seededRandom(1);
  const bytes = length => ({ content: Uint8Array.from({ length }, () => random() * 256) });
  const [large, small] = [bytes(140_000), bytes(50)];
  return new MemoryPhone({
    'DCIM/a.jpg': large,
    'Download/a.jpg': large,
    'Documents/b.pdf': small,
    'Download/b (1).pdf': small,
    'Download/junk.zip': bytes(70),
    'DCIM/only-copy.jpg': bytes(80),
    'DCIM/.thumbnails/1.jpg': bytes(10),
    'Documents/secret.pdf': bytes(90),
    'Test/Empty/': 0,
  });
}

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

/** Each step goes on after a failure of the one before, as a user would. */
async function runEveryJob(phone, confirmed) {
  const { app } = phone;
  const confirm = plan => {
    plan.files.forEach(file => confirmed.add(phone.relative(file)));
    return app.runner.confirm(plan);
  };
  const steps = [
    () => app.launch().catch(() => app.launch()),
    () => phone.settled(),
    () => phone.scan(),
    () => confirm(phone.planFor('Download/junk.zip')),
    async () => confirm(await phone.tools.duplicates.find().then(() => planOf(phone))),
    () =>
      confirm({
        action: 'delete',
        tool: 'emptyFolders',
        files: [],
        folders: runAtOnce(findEmptyFolders(phone.index, [])).map(row => row.path),
      }),
    async () =>
      confirm(
        planToDelete(
          'cache',
          (await phone.tools.cache.find()).flatMap(item => item.files)
        )
      ),
    () => phone.settled(),
    async () => {
      const target = await phone.choose('Documents/secret.pdf');
      confirmed.add('Documents/secret.pdf');
      await app.shredder.shred({ target, passes: 3, typed: 'SHRED', evenIfUnrecorded: true });
    },
  ];
  // After a death the phone has a new app, which these steps must not reach.
  for (const step of steps) if (phone.app === app) await (async () => step())().catch(() => {});
}

async function runWithFault(kind, faultAt) {
  const phone = createPhone();
  // So that there is a saved index to load, and to replace.
  await (await phone.launch()).scan();
  const before = phone.contents();
  const confirmed = new Set();
  let count = 0;
  let died;
  const death = new Promise(resolve => (died = resolve));

  const device = intercepted(phone.device, (name, proceed) => {
    const position = count++;
    if (position < faultAt) return proceed();
    if (kind === 'process death') {
      died();
      return SYNCHRONOUS.includes(name) ? proceed() : new Promise(() => {});
    }
    if (kind === 'lost access') phone.system.granted = false;
    if (kind === 'an I/O error' && position === faultAt) throw new DeviceError('IO');
    const needsSpace = [
      'setItem',
      'multiRemove',
      'write',
      'writeAt',
      'syncFile',
      'renameFile',
    ].includes(name);
    if (kind === 'a full disk' && needsSpace) throw new DeviceError('NO_SPACE');
    return proceed();
  });
  phone.app = createServices(device);
  await Promise.race([runEveryJob(phone, confirmed), death]);
  return { phone, before, confirmed, count };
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
    [app.runner, app.shredder, ...tools].filter(({ task }) => task.state.getState().progress)
  ).toEqual([]);
  expect(app.lock.state.getState().isHeld).toBe(false);
}

// A stopped clock fixes how often long work pauses, and so the number of calls.
beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 1)));
afterAll(() => jest.restoreAllMocks());

test('with no fault every job does its work', async () => {
  const { phone } = await runWithFault('none', Infinity);
  expect(Object.keys(phone.contents()).sort()).toEqual([
    'DCIM/a.jpg',
    'DCIM/only-copy.jpg',
    'Documents/b.pdf',
  ]);
  expect(phone.has('Test')).toBe(false);
});

test.each(['an I/O error', 'lost access', 'a full disk', 'process death'])(
  '%s at each call in turn loses nothing',
  async kind => {
    const { count } = await runWithFault('none', Infinity);
    for (let faultAt = 0; faultAt < count; faultAt++) {
      const { phone, before, confirmed } = await runWithFault(kind, faultAt);
      const after = phone.contents();
      const changed = Object.keys(before).filter(
        path => !confirmed.has(path) && after[path] !== before[path]
      );
      const lost = ['DCIM/a.jpg', 'Documents/b.pdf'].filter(
        path => !Object.values(after).includes(before[path])
      );
      expect({ faultAt, changed, lost }).toEqual({ faultAt, changed: [], lost: [] });
      if (kind !== 'process death') expectAtRest(phone);

      phone.system.granted = true;
      await phone.launch();
      expectAtRest(phone);
      const listed = phone.index ? phone.find().map(phone.relative) : [];
      const ghosts = listed.filter(path => !phone.has(path));
      expect({ faultAt, ghosts, hasBareFigures: !phone.index && phone.snapshot !== null }).toEqual({
        faultAt,
        ghosts: [],
        hasBareFigures: false,
      });
      expect([...phone.stored.keys()].filter(key => key.startsWith('damaged:'))).toEqual([]);
      expect(phone.notices.filter(notice => /could not be read/.test(notice))).toEqual([]);
    }
  },
  600_000
);
