import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { onRealFiles } from '../support/realPhone';

const real = onRealFiles();

const countOf = what => fs.readdirSync(`/proc/${real.engine.pid}/${what}`).length;
const onLinux = process.platform === 'linux' ? test : test.skip;

/** More than the engine's queue holds, in enough folders to give hundreds of threads work. */
function fillFolders() {
  for (let folder = 0; folder < 600; folder++) {
    const first = real.folder.write(`${folder}/0`);
    for (let file = 1; file < 100; file++) fs.linkSync(first, real.folder.at(`${folder}/${file}`));
  }
}

onLinux('a slow reader costs the walk no more threads or open folders', async () => {
  fillFolders();
  const [threads, descriptors] = [countOf('task'), countOf('fd')];
  let growth;
  real.phone.onCall('nextBatch', 1, async () => {
    await setTimeout(2000);
    growth = { threads: countOf('task') - threads, descriptors: countOf('fd') - descriptors };
  });
  expect((await real.phone.scan()).fileCount).toBe(60_000);
  // Eight walk, and the JVM may start a few of its own. An open folder takes two descriptors.
  expect(growth.threads).toBeLessThanOrEqual(16);
  expect(growth.descriptors).toBeLessThanOrEqual(24);
});

test('only the latest cancels are remembered', async () => {
  const { engine } = real.phone.device;
  const paths = [real.folder.write('a')];
  for (let id = 0; id < 100; id++) engine.cancel(String(id));
  expect(await engine.hashFiles('99', paths)).toEqual([{ error: 'CANCELLED' }]);
  expect(await engine.hashFiles('0', paths)).toMatchObject([{ sizeBytes: 1 }]);
});

describe('after Android has frozen the app for an hour', () => {
  /** The engine stands still in mid-work, the clock leaps, and then the user returns. */
  function freezeAt(method, nth, meanwhile = () => {}) {
    real.phone.onCall(method, nth, async () => {
      process.kill(real.engine.pid, 'SIGSTOP');
      const { now } = Date;
      jest.spyOn(Date, 'now').mockImplementation(() => now() + 3_600_000);
      meanwhile();
      await setTimeout(200);
      process.kill(real.engine.pid, 'SIGCONT');
      await real.phone.app.resume();
    });
  }
  afterEach(() => jest.restoreAllMocks());

  test('a scan ends whole', async () => {
    fillFolders();
    freezeAt('nextBatch', 2);
    expect(await real.phone.scan()).toMatchObject({ status: 'done', fileCount: 60_000 });
  });

  test('a cleanup goes on, and spares a file that was edited meanwhile', async () => {
    const { folder, phone } = real;
    const names = Array.from({ length: 1500 }, (_, i) => `${i}.pdf`);
    names.forEach(name => folder.write(name));
    await phone.scan();
    freezeAt('unlinkFiles', 5, () => folder.write('1499.pdf', 'a new draft'));
    expect(await phone.remove(...names)).toMatchObject({
      doneCount: 1499,
      failures: [{ reason: 'CHANGED' }],
      stoppedBy: null,
    });
    expect(fs.readdirSync(folder.root)).toEqual(['1499.pdf']);
  });

  test('a shred ends', async () => {
    real.folder.write('secret', 3e6);
    freezeAt('writeAt', 2);
    expect((await real.phone.shred('secret', 3)).status).toBe('done');
    expect(real.folder.has('secret')).toBe(false);
  });
});
