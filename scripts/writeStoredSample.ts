import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { planToDelete } from '@/services/operations/plan/plan';
import { ClearOut } from '@/services/operations/selection/clearOut';
import { offersOf } from '@/services/operations/selection/offers';
import { createDevice } from '@/services/platform/device/createDevice';
import { FORMAT_VERSION } from '@/services/platform/records/migrations';
import { runAtOnce } from '@/services/platform/steps/steps';
import { createServices, type VolumeTools } from '@/services/services';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findGrowth } from '@/services/storage/growth/findGrowth';
import { monthsAgo } from '@/services/storage/query/age';
import { firstFiles } from '@/services/storage/query/firstRows';
import { matchFiles } from '@/services/storage/query/matchFiles';
import { duplicateSelection } from '@/services/tools/duplicates/duplicateSelection';
import { callDisk, forwardingDisk, type Disk } from '@/simulator/disk';
import { createMemoryDisk } from '@/simulator/memoryDisk';
import { MemoryTree } from '@/simulator/memoryTree';
import { privateFilesIn } from '@/simulator/privateFiles';
import { simulateAndroid } from '@/simulator/simulatedAndroid';
import { memoryStore, unattendedSystem } from '@/simulator/unattended';
import type { FileEntry } from '@/types/storage';

import { runCommand } from './lib/command';
import { projectPath } from './lib/project';

// Uses the app on a simulated phone until it has stored every kind of record, and writes all that
// as a fixture: npx tsx scripts/writeStoredSample.ts [suffix of the file's name]

const ROOT = '/storage/emulated/0';
const CARD = '/storage/1234-ABCD';
const modifiedAt = Date.UTC(2020, 0, 1);

const tree = new MemoryTree();
const records = new Map<string, string>();
const files = new Map<string, Uint8Array>();
const system = unattendedSystem();
/** Each runs after the disk's method of that name, and gives the call its outcome. */
const faults: Partial<Record<keyof Disk, () => Promise<never>>> = {};
const disk = createMemoryDisk({
  tree,
  cacheDirs: [],
  volumes: [
    { root: ROOT, uuid: null, label: 'Phone', isPrimary: true },
    { root: CARD, uuid: '1234-ABCD', label: 'SD card', isPrimary: false },
  ].map(volume => ({ ...volume, totalBytes: 64e9, systemBytes: 0 })),
});
const app = createServices(
  createDevice(
    simulateAndroid({
      disk: forwardingDisk((method, args) => {
        const outcome = callDisk(disk, method, args);
        return faults[method] ? Promise.resolve(outcome).then(faults[method]) : outcome;
      }),
      system,
      store: memoryStore(records),
      privateFiles: privateFilesIn(files),
      pause: () => setImmediate(),
    })
  )
);

function add(relative: string, sizeBytes: number): void {
  tree.addFile(`${ROOT}/${relative}`, { sizeBytes, modifiedAt });
}

function indexOf({ shown }: VolumeTools): FileIndex {
  const { index } = shown.state.getState();
  if (!index) throw new Error('The scan has no index');
  return index;
}

function filesOf(tools: VolumeTools): FileEntry[] {
  const matches = runAtOnce(
    matchFiles(indexOf(tools), {}, { now: Date.now(), protectedPaths: [] })
  );
  return runAtOnce(firstFiles(matches, 'largest', Infinity));
}

async function scanWithGrowth({ scanner, shown }: VolumeTools): Promise<void> {
  await scanner.scan();
  await shown.settled();
  tree.remove(`${ROOT}/Movies/seen.mkv`);
  add('Movies/film.mkv', 900e6);
  await scanner.scan();
  await shown.settled();
}

async function cleanWithAFailure(tools: VolumeTools): Promise<void> {
  const archives = filesOf(tools).filter(({ path }) => path.endsWith('.zip'));
  add('Download/edited.zip', 8e6);
  await app.runner.confirm(planToDelete('dashboard', archives));
}

async function markAndKeep(tools: VolumeTools): Promise<void> {
  const { lists } = tools;
  await app.savedLists.add(lists.volumeId, 'Films', { type: 'video', before: monthsAgo(3) });
  const context = { now: Date.now(), protectedPaths: [] };
  const [films] = runAtOnce(offersOf(indexOf(tools), context, app.savedLists.all.items));
  const clearOut = new ClearOut(app, lists, [films]);
  clearOut.setOffers([films], true);
  lists.keep(filesOf(tools).filter(({ path }) => path.endsWith('.zip')));
  await lists.settled();
  await clearOut.confirmed('trash');
}

async function shred(relative: string): Promise<void> {
  system.pickFile = async () => ({ path: `${ROOT}/${relative}` });
  const target = await app.shredder.choose();
  if (!target) throw new Error(`${relative} could not be chosen`);
  await app.shredder.shred({ target, passes: 3, typed: 'SHRED' });
}

/** The job never ends, as when the process dies. */
async function dieWithADuplicateRenamed({ duplicates, shown }: VolumeTools): Promise<void> {
  await duplicates.find();
  await Promise.all([duplicates.settled(), shown.settled()]);
  const plan = runAtOnce(duplicateSelection(duplicates).plan());
  await new Promise<void>((died, fail) => {
    faults.renameFiles = () => new Promise(() => died());
    app.runner.confirm(plan).then(() => fail(new Error('No duplicate was renamed')), fail);
  });
}

runCommand(async () => {
  add('DCIM/Camera/🐊.jpg', 5e6);
  add('Movies/seen.mkv', 200e6);
  add('Download/old.zip', 9e6);
  add('Download/edited.zip', 7e6);
  add('Documents/shredded.pdf', 2000);
  add('Documents/damaged.pdf', 3000);
  for (const folder of ['Documents', 'Download'])
    tree.addFile(`${CARD}/${folder}/twin.pdf`, { content: 'same', sizeBytes: 2000, modifiedAt });

  await app.launch();
  const [phone, card] = app.volumes.mounted.map(app.toolsFor);
  await app.preferences.update({
    scanDepth: 9,
    defaultPasses: 7,
    appearance: 'light',
    language: 'de',
  });
  await app.protectedFolders.protect(`${ROOT}/DCIM`);
  await scanWithGrowth(phone);
  await cleanWithAFailure(phone);
  await shred('Documents/shredded.pdf');
  faults.syncFile = () => Promise.reject(new TypeError('undefined is not a function'));
  await shred('Documents/damaged.pdf');
  await markAndKeep(phone);
  await dieWithADuplicateRenamed(card);

  const sample = {
    shown: {
      growth: runAtOnce(findGrowth(indexOf(phone))),
      files: filesOf(phone).map(file => [file.path, file.sizeBytes, file.modifiedAt]),
    },
    records: Object.fromEntries([...records].map(([key, text]) => [key, JSON.parse(text)])),
    files: Object.fromEntries(
      [...files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')])
    ),
  };
  const name = `storedFormat${FORMAT_VERSION}${process.argv[2] ?? ''}.json`;
  const file = projectPath('__tests__/fixtures', name);
  // A released sample is never replaced.
  fs.writeFileSync(file, JSON.stringify(sample, null, 2), { flag: 'wx' });
  console.log(`Wrote ${file}. Run Prettier on it.`);
});
