import fs from 'node:fs';
import path from 'node:path';

import mime from 'mime';

import { DeviceError } from '@/services/platform/device/errors';
import { relativeTo } from '@/services/platform/device/paths';
import { callDisk, forwardingDisk, pathsInCall, type Disk } from '@/simulator/disk';

import { callerFolder } from '../lib/command';
import type { EngineProcess } from './engineProcess';
import type { WireValue } from './wire';

/** A file travels into the page whole. */
const LARGEST_SHOWN_BYTES = 30_000_000;

/** The real path of a folder that the user named. */
export function resolveFolder(named: string): string {
  const folder = path.resolve(callerFolder(), named);
  if (!fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`Not a folder: ${named}`);
  }
  return fs.realpathSync(folder);
}

/** The real path of the folder that stands for a card beside `root`. */
export function resolveCard(root: string, named: string): string {
  const card = resolveFolder(named);
  if (named === '' || relativeTo(root, card) !== null || relativeTo(card, root) !== null)
    throw new Error(`The card must be a folder outside DIR that does not hold it, not "${named}".`);
  return card;
}

/** Where a path leads, past `..` and links. For a missing path, where its nearest folder does. */
function destinationOf(target: string): string {
  try {
    // Each removed file is asked after, and an exception costs more than this look.
    if (fs.existsSync(target)) return fs.realpathSync.native(target);
  } catch {
    // It has gone since.
  }
  const parent = path.dirname(target);
  return parent === target ? target : path.join(destinationOf(parent), path.basename(target));
}

async function dataUriOf(target: string, types: RegExp): Promise<string | null> {
  const type = mime.getType(target) ?? '';
  const stat = await fs.promises.stat(target);
  if (!types.test(type) || !stat.isFile() || stat.size > LARGEST_SHOWN_BYTES) return null;
  return `data:${type};base64,${await fs.promises.readFile(target, 'base64')}`;
}

/** What Android and expo-file-system would answer, from Node. */
function nodeCalls(roots: string[]): Partial<Disk> {
  return {
    listVolumes: async () =>
      roots.map(root => ({
        root,
        uuid: null,
        label: root === roots[0] ? root : path.basename(root),
        isPrimary: root === roots[0],
      })),
    listCacheDirs: async () => [],

    sizeOf: target =>
      fs.promises.stat(target).then(
        ({ size }) => size,
        () => null
      ),

    async readBase64(target, position, length) {
      // Without O_NONBLOCK, a pipe put in the file's place would hang the read.
      const file = fs.openSync(target, fs.constants.O_RDONLY | fs.constants.O_NONBLOCK);
      try {
        const buffer = Buffer.allocUnsafe(length);
        return buffer.toString('base64', 0, fs.readSync(file, buffer, 0, length, position));
      } finally {
        fs.closeSync(file);
      }
    },

    pictureUri: target => dataUriOf(target, /^image/),
    playerUri: target => dataUriOf(target, /^(video|audio)/),
  };
}

/** Real folders as the primary volume and its cards, through the Kotlin engine. Nothing outside them is reached. */
export function createHostDisk(folders: string | string[], engine: EngineProcess): Disk {
  const roots = [folders].flat();
  const fromNode = nodeCalls(roots);
  const isOutside = (target: string): boolean => {
    const destination = destinationOf(target);
    return !path.isAbsolute(target) || roots.every(root => relativeTo(root, destination) === null);
  };

  return forwardingDisk(async (method, args) => {
    const targets = pathsInCall(method, args);
    // The engine follows no file's own link, so for a batch it is enough to ask of each folder once.
    const asked = targets.length > 1 ? [...new Set(targets.map(path.dirname))] : targets;
    if (asked.some(isOutside)) throw new DeviceError('DENIED');
    if (method in fromNode) return callDisk(fromNode, method, args);
    const reply = engine.call(method, args as WireValue[]);
    // On the phone, cancel returns nothing that could fail later.
    return method === 'cancel' ? reply.catch(() => null) : reply;
  });
}
