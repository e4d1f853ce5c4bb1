import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { planToDelete } from '@/services/operations/plan/plan';
import { createDevice } from '@/services/platform/device/createDevice';
import { runAtOnce } from '@/services/platform/steps/steps';
import { createServices } from '@/services/services';
import { findGrowth } from '@/services/storage/growth/findGrowth';
import { firstFiles } from '@/services/storage/query/firstRows';
import { matchFiles } from '@/services/storage/query/matchFiles';
import { callDisk, forwardingDisk } from '@/simulator/disk';
import { createMemoryDisk } from '@/simulator/memoryDisk';
import { MemoryTree, readContent } from '@/simulator/memoryTree';
import { privateFilesIn } from '@/simulator/privateFiles';
import { simulateAndroid } from '@/simulator/simulatedAndroid';
import { memoryStore, unattendedSystem } from '@/simulator/unattended';
import { CATEGORIES } from '@/types/storage';

export const MB = 1e6;
export const GB = 1e9;
export const ROOT = '/storage/emulated/0';
export const CARD = '/storage/1234-ABCD';
export const LONG_AGO = Date.UTC(2020, 0, 1);

/** A simulated Android over a disk, with the app on it. Its store outlives each launch. */
export class Phone {
  stored = new Map();
  store = memoryStore(this.stored);
  /** The app's private files, by name. */
  files = new Map();
  privateFiles = privateFilesIn(this.files, bytes => createHash('md5').update(bytes).digest('hex'));
  system = unattendedSystem();
  /** Runs before each call to the disk, and may wait, throw or change files. */
  beforeDiskCall = (_method, _args) => undefined;

  constructor(root, disk, apiLevel = 35) {
    this.root = root;
    const observed = forwardingDisk((method, args) =>
      method === 'cancel'
        ? callDisk(disk, method, args)
        : (async () => {
            await this.beforeDiskCall(method, args);
            return callDisk(disk, method, args);
          })()
    );
    const { system, store, privateFiles } = this;
    this.android = simulateAndroid({
      disk: observed,
      system,
      store,
      privateFiles,
      apiLevel,
      pause: () => setImmediate(),
    });
    this.device = createDevice(this.android);
  }

  async launch(settings = null, device = this.device) {
    this.app = createServices(device);
    await this.app.launch();
    if (settings) await this.app.preferences.update(settings);
    await this.settled();
    return this;
  }

  at = relative => `${this.root}/${relative}`;
  relative = ({ path }) => path.slice(this.root.length + 1);

  get tools() {
    return this.app.toolsFor(this.app.volumes.mounted[0]);
  }

  /** What the dashboard shows. */
  get snapshot() {
    return this.tools.shown.state.getState().snapshot;
  }

  /** The latest scan of any volume, however it ended. */
  get latest() {
    return this.app.scans.snapshots.items[0];
  }

  get index() {
    return this.tools.shown.state.getState().index;
  }

  get notices() {
    return this.app.notices.state.getState().notices.map(({ id }) => id);
  }

  get context() {
    return { now: Date.now(), protectedPaths: this.app.protectedFolders.pathsOn('primary') };
  }

  /** All that the app has stored, in its records and its files. */
  get storedText() {
    return [
      ...this.stored.values(),
      ...[...this.files.values()].map(bytes => Buffer.from(bytes)),
    ].join();
  }

  /** Waits for the loads and saves that go on behind the screens. */
  settled() {
    return Promise.all(
      this.app.volumes.mounted
        .map(volume => this.app.toolsFor(volume))
        .flatMap(({ shown, lists, duplicates }) => [
          lists.settled(),
          shown.settled(),
          duplicates.settled(),
          this.app.history.receipts.settled(),
        ])
    );
  }

  scan() {
    return this.tools.scanner.scan().finally(() => this.settled());
  }

  match(filter = {}) {
    return runAtOnce(matchFiles(this.index, filter, this.context));
  }

  find(filter = {}, sort = 'largest', count = 100) {
    return runAtOnce(firstFiles(this.match(filter), sort, count));
  }

  get growth() {
    return runAtOnce(findGrowth(this.index));
  }

  /** The rows of What changed, as paths and bytes. */
  get grown() {
    return this.growth.map(row => [this.relative(row), row.bytes]);
  }

  /** The first rows of a category's list, or of a suggestion's. */
  listed(id) {
    return this.find(CATEGORIES.includes(id) ? { category: id } : { suggestion: id }).map(
      this.relative
    );
  }

  /** A plan for these files as the dashboard's lists have them. */
  planFor(...relatives) {
    const files = this.find({}, 'largest', Infinity);
    return planToDelete(
      'dashboard',
      relatives.map(name => files.find(file => this.relative(file) === name))
    );
  }

  remove(...relatives) {
    return this.app.runner.confirm(this.planFor(...relatives));
  }

  choose(relative, shelf) {
    this.system.pickFile = async () => ({ path: this.at(relative), shelf });
    return this.app.shredder.choose();
  }

  async shred(relative, passes = 1, options = {}) {
    return this.app.shredder.shred({
      target: await this.choose(relative),
      passes,
      typed: 'SHRED',
      ...options,
    });
  }

  /** Calls `act` just before the nth call of a disk method. */
  onCall(method, nth, act) {
    let count = 0;
    this.beforeDiskCall = (called, args) => called === method && ++count === nth && act(args);
  }
}

/** The stand-in. In `files`, a number is a size, a string is content, and a trailing `/` a folder. */
export class MemoryPhone extends Phone {
  constructor(files = {}, { apiLevel = 35, systemBytes = 0 } = {}) {
    const tree = new MemoryTree();
    const volumes = [
      { root: ROOT, uuid: null, label: 'Phone', isPrimary: true, totalBytes: 64 * GB, systemBytes },
    ];
    const cacheDirs = [];
    super(ROOT, createMemoryDisk({ tree, volumes, cacheDirs }), apiLevel);
    Object.assign(this, { tree, volumes, cacheDirs });
    tree.addFolder(ROOT);
    for (const [path, file] of Object.entries(files)) this.add(path, file);
  }

  add(relative, file = 1) {
    if (relative.endsWith('/')) return this.tree.addFolder(this.at(relative.slice(0, -1)));
    const options = { number: { sizeBytes: file }, string: { content: file }, object: file }[
      typeof file
    ];
    return this.tree.addFile(this.at(relative), { modifiedAt: LONG_AGO, ...options });
  }

  node(relative) {
    return this.tree.find(this.at(relative));
  }

  rename(from, to) {
    const node = this.node(from);
    this.tree.remove(this.at(from));
    this.tree.put(this.at(to), node);
  }

  has(relative) {
    return this.node(relative) !== undefined;
  }

  /** A pulled card comes back with its files. */
  insertCard(options = this.pulled?.volume) {
    if (this.pulled) this.tree.put(CARD, this.pulled.folder);
    this.tree.addFolder(CARD).ignoresCase = options?.isFat32;
    this.pulled = undefined;
    this.volumes.push({
      root: CARD,
      uuid: '1234-ABCD',
      label: 'SD card',
      isPrimary: false,
      totalBytes: 32 * GB,
      systemBytes: 0,
      ...options,
    });
  }

  pullCard() {
    this.pulled = { volume: this.volumes.pop(), folder: this.tree.find(CARD) };
    this.tree.remove(CARD);
  }

  /** Every file's bytes, by relative path. For small trees. */
  contents(node = this.tree.find(ROOT), prefix = '') {
    const all = {};
    for (const [name, child] of node.children) {
      if (child.kind === 'folder') Object.assign(all, this.contents(child, `${prefix}${name}/`));
      else if (child.kind === 'file') {
        all[prefix + name] = Buffer.from(readContent(child, 0, child.sizeBytes)).toString('latin1');
      }
    }
    return all;
  }
}

export function launchWith(files, settings = null, options = {}) {
  return new MemoryPhone(files, options).launch(settings);
}

export async function scanned(files, settings = null, options = {}) {
  const phone = await launchWith(files, settings, options);
  await phone.scan();
  return phone;
}

export function manyFiles(count, nameOf, sizeOf = i => i + 1) {
  return Object.fromEntries(Array.from({ length: count }, (_, i) => [nameOf(i), sizeOf(i)]));
}

export const DAY = 86_400_000;

/** Sets the clock, which goes on ticking. Undo it with `jest.restoreAllMocks`. */
export function travelTo(time) {
  const start = performance.now();
  jest.spyOn(Date, 'now').mockImplementation(() => time + Math.floor(performance.now() - start));
}

/** Resolves when `start` reaches the call, which then never returns, as when the process dies. */
export function dieAt(phone, method, start) {
  return new Promise(died => {
    phone.onCall(method, 1, () => new Promise(died));
    void start();
  });
}

/** The device as it is on a mount that numbers its inodes by path. */
export function withInodesByPath(device) {
  const { hashFiles, compareFiles, inspectFiles } = device.engine;
  const engine = {
    ...device.engine,
    hashFiles: async (id, paths) =>
      (await hashFiles(id, paths)).map((digest, i) => ({ ...digest, inode: paths[i] })),
    compareFiles: async (id, sets) =>
      (await compareFiles(id, sets)).map((digest, i) => ({ ...digest, inode: sets.flat()[i] })),
    inspectFiles: async paths =>
      (await inspectFiles(paths)).map((facts, i) => ({ ...facts, inode: paths[i] })),
  };
  return { ...device, engine };
}
