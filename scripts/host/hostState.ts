import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import type { KeyValueStore, PrivateFiles } from '@/services/platform/device/gateway';
import { privateFilesIn, type ByteStore } from '@/simulator/privateFiles';
import { memoryStore } from '@/simulator/unattended';

/** What the app keeps between launches. */
export interface AppState {
  store: KeyValueStore;
  privateFiles: PrivateFiles;
}

const md5Of = (content: Uint8Array | string): string =>
  createHash('md5').update(content).digest('hex');

export function stateInMemory(): AppState {
  return { store: memoryStore(), privateFiles: privateFilesIn(undefined, md5Of) };
}

function bytesIn(folder: string): ByteStore {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const fileOf = (name: string): string => path.join(folder, encodeURIComponent(name));
  return {
    keys: () => fs.readdirSync(folder).map(decodeURIComponent),
    get: name => (fs.existsSync(fileOf(name)) ? fs.readFileSync(fileOf(name)) : undefined),
    set(name, bytes) {
      // As in AsyncStorage, a record is replaced whole or not at all.
      const unfinished = `${folder}.${process.pid}.part`;
      fs.writeFileSync(unfinished, bytes);
      fs.renameSync(unfinished, fileOf(name));
    },
    delete: name => fs.rmSync(fileOf(name), { force: true }),
  };
}

/** Each scanned folder is a phone of its own, so one folder's index never answers for another. */
export function stateInFolder(folder: string, root: string): AppState {
  const home = path.join(folder, md5Of(root));
  const records = privateFilesIn(bytesIn(path.join(home, 'records')));
  return {
    privateFiles: privateFilesIn(bytesIn(path.join(home, 'files')), md5Of),
    store: {
      getAllKeys: records.list,
      async multiGet(keys) {
        const present = new Set(await records.list());
        return Promise.all(
          keys.map(
            async key => [key, present.has(key) ? await records.readText(key) : null] as const
          )
        );
      },
      setItem: records.write,
      multiRemove: async keys => void (await Promise.all(keys.map(records.remove))),
    },
  };
}
