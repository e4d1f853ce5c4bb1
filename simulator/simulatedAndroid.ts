import app from '@/app.json';
import {
  createSettingsPages,
  type StartActivity,
} from '@/modules/storage-bridge/src/settingsPages';
import { DeviceError } from '@/services/platform/device/errors';
import type { KeyValueStore, PrivateFiles } from '@/services/platform/device/gateway';
import type { Natives, PermissionAnswer } from '@/services/platform/device/natives';
import { nameOf, relativeTo } from '@/services/platform/device/paths';

import { callDisk, forwardingDisk, pathsInCall, type Disk } from './disk';
import { simulateDocuments, type PickedFile } from './documents';
import { simulateLegacyFileSystem } from './legacyFileSystem';

/** The parts of Android that a person operates, and what they have allowed. */
export interface SystemUi {
  granted: boolean;
  startActivity: StartActivity;
  promptForReadWrite(): Promise<PermissionAnswer>;
  pickFile(): Promise<PickedFile | null>;
  pickDate(): Promise<number | null>;
  shareText(text: string): Promise<void>;
}

export interface SimulatorParts {
  disk: Disk;
  system: SystemUi;
  store: KeyValueStore;
  privateFiles: PrivateFiles;
  pause(): Promise<void>;
  apiLevel?: number;
}

export interface SimulatedAndroid extends Natives {
  /** Every path that MediaStore was told about. */
  mediaStoreLog: string[];
  awakeTags: Set<string>;
}

const RANDOM_BYTES_PER_CALL = 65_536;
const NEED_NO_ACCESS: (keyof Disk)[] = [
  'startWalk',
  'cancel',
  'closeFile',
  'getStats',
  'listVolumes',
  'listCacheDirs',
];

/** Without access, Android reports no error for a listing or a stat: it just shows no files. */
function behindPermission(disk: Disk, system: SystemUi): Disk {
  return forwardingDisk((method, args) => {
    if (system.granted || NEED_NO_ACCESS.includes(method)) return callDisk(disk, method, args);
    return method === 'nextBatch' || method === 'sizeOf'
      ? Promise.resolve(null)
      : Promise.reject(new DeviceError('DENIED'));
  });
}

const WRITE_CALLS: (keyof Disk)[] = [
  'isWritable',
  'unlinkFiles',
  'removeEmptyFolder',
  'renameFiles',
  'makeFolder',
  'copyRange',
  'setModifiedTime',
  'openForOverwrite',
];

/** Before Android 11 an app can only read a card. */
function withReadOnlyCards(disk: Disk): Disk {
  return forwardingDisk((method, args) => {
    if (!WRITE_CALLS.includes(method)) return callDisk(disk, method, args);
    return disk.listVolumes().then(volumes => {
      const paths = pathsInCall(method, args);
      const isOnCard = volumes.some(
        ({ root, isPrimary }) => !isPrimary && relativeTo(root, paths[0]) !== null
      );
      if (!isOnCard) return callDisk(disk, method, args);
      if (method === 'isWritable') return false;
      if (method === 'unlinkFiles' || method === 'renameFiles') return paths.map(() => 'DENIED');
      throw new DeviceError('DENIED');
    });
  });
}

export function simulateAndroid(parts: SimulatorParts): SimulatedAndroid {
  const { system, store, privateFiles, pause, apiLevel = 35 } = parts;
  const disk = behindPermission(apiLevel < 30 ? withReadOnlyCards(parts.disk) : parts.disk, system);
  const { documentFor, ...documentPaths } = simulateDocuments(parts.disk, apiLevel);
  const mediaStoreLog: string[] = [];
  const awakeTags = new Set<string>();
  const startActivity: StartActivity = (action, params) => system.startActivity(action, params);

  return {
    apiLevel,
    appVersion: app.expo.version,
    androidVersion: 'simulator',
    store,
    privateFiles,
    mediaStoreLog,
    awakeTags,
    startActivity,
    engine: disk,
    fileSystem: simulateLegacyFileSystem(disk),
    settingsPages: createSettingsPages(startActivity, 'app.storagecleaner'),
    pictureUri: disk.pictureUri,
    playerUri: disk.playerUri,
    pickDate: () => system.pickDate(),
    shareText: text => system.shareText(text),
    // An uncaught error does not end a page, and Node prints it.
    onUncaught: () => {},
    hasReadWrite: async () => system.granted,
    requestReadWrite: () => system.promptForReadWrite(),

    glue: {
      pause,
      hasAllFilesAccess: async () => apiLevel >= 30 && system.granted,
      listVolumes: disk.listVolumes,
      listCacheDirs: disk.listCacheDirs,
      notifyMediaStore: async paths => void mediaStoreLog.push(...paths),
      ...documentPaths,
      contentUriOf: async path => `content://app.storagecleaner.viewer/${encodeURIComponent(path)}`,
    },

    async getDocumentAsync({ copyToCacheDirectory }) {
      const picked = await system.pickFile();
      if (!picked) return { assets: null };
      if (copyToCacheDirectory)
        return { assets: [{ uri: 'file:///copy', name: nameOf(picked.path) }] };
      return documentFor(picked);
    },

    getRandomValues(bytes) {
      for (let start = 0; start < bytes.length; start += RANDOM_BYTES_PER_CALL) {
        crypto.getRandomValues(bytes.subarray(start, start + RANDOM_BYTES_PER_CALL));
      }
    },

    setAwake: async (tag, awake) => void (awake ? awakeTags.add(tag) : awakeTags.delete(tag)),
  };
}
