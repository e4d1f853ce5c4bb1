import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';

import { startEngineProcess } from '@/scripts/host/engineProcess';
import { createHostDisk } from '@/scripts/host/hostDisk';
import { seededRandom } from '@/simulator/seededRandom';

import { moveAll, scanBoth } from '../support/move';
import { LONG_AGO, Phone } from '../support/phone';
import { filesIn, TempFolder } from '../support/tempFolder';

const OTHER_FILE_SYSTEM = '/dev/shm';
const hasTwo = ![undefined, fs.statSync(os.tmpdir()).dev].includes(
  fs.statSync(OTHER_FILE_SYSTEM, { throwIfNoEntry: false })?.dev
);

(hasTwo ? describe : describe.skip)('between two real file systems', () => {
  let folder, card, engine;
  beforeEach(() => void ([folder, card] = [new TempFolder(), new TempFolder(OTHER_FILE_SYSTEM)]));
  afterEach(() => {
    engine.close();
    [folder, card].forEach(side => side.dispose());
  });

  async function launch(options) {
    engine = startEngineProcess(options);
    return scanBoth(
      await new Phone(folder.root, createHostDisk([folder.root, card.root], engine)).launch()
    );
  }

  test('an engine that is killed at random moments leaves a whole copy of every file, and the next move finishes', async () => {
    const random = seededRandom(21);
    const files = new Map();
    const isWhole = (side, name) =>
      side.has(name) &&
      fs.readFileSync(side.at(name)).equals(files.get(name)) &&
      fs.statSync(side.at(name)).mtimeMs === LONG_AGO;

    for (let round = 0; round < 12; round++) {
      for (let i = 0; i < 8; i++) {
        const name = `DCIM/${round}/${i}.jpg`;
        files.set(name, randomBytes(Math.round(random() ** 4 * 6e6)));
        folder.write(name, files.get(name));
        folder.setModified(name, LONG_AGO);
      }
      const phone = await launch();
      // Other files' calls are under way at this one.
      let callsLeft = 10 + Math.floor(random() * 80);
      phone.beforeDiskCall = () => void (callsLeft-- === 0 && process.kill(engine.pid, 'SIGKILL'));
      await moveAll(phone);
      expect(callsLeft).toBeLessThan(0);
      expect(
        [...files.keys()].filter(name => !isWhole(folder, name) && !isWhole(card, name))
      ).toEqual([]);
    }

    expect((await moveAll(await launch())).failures).toEqual([]);
    expect([filesIn(folder), filesIn(card)]).toEqual([[], [...files.keys()].sort()]);
    expect([...files.keys()].filter(name => !isWhole(card, name))).toEqual([]);
  }, 120_000);

  test("a file ten times the engine's memory is moved, and a name that differs in case is taken", async () => {
    folder.write('a.mp4', 160e6);
    card.write('A.MP4');
    const phone = await launch({ javaFlags: ['-Xmx16m', '-XX:MaxDirectMemorySize=8m'] });
    expect((await moveAll(phone)).doneBytes).toBe(160e6);
    expect(filesIn(card)).toEqual(['A.MP4', 'a (1).mp4']);
  });
});
