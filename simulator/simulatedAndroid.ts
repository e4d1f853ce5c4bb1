import {
  createSettingsPages,
  type StartActivity,
} from '@/modules/storage-bridge/src/settingsPages';
import { DeviceError } from '@/services/device/errors';
import type { KeyValueStore, PrivateFiles } from '@/services/device/gateway';
import type { Natives, PermissionAnswer, PickerResult } from '@/services/device/natives';
import { nameOf, relativeTo } from '@/services/device/paths';

import { callDisk, forwardingDisk, type Disk } from './disk';
import { simulateLegacyFileSystem } from './legacyFileSystem';

/** The parts of Android that a person operates, and what they have allowed. */
export interface SystemUi {
  granted: boolean;
  startActivity: StartActivity;
  promptForReadWrite(): Promise<PermissionAnswer>;
  /** The chosen file's path, or null. */
  pickFile(): Promise<string | null>;
  pickDate(): Promise<number | null>;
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

async function documentFor(disk: Disk, path: string): Promise<PickerResult> {
  const volume = (await disk.listVolumes()).find(({ root }) => relativeTo(root, path) !== null);
  const id = volume && `${volume.uuid ?? 'primary'}:${relativeTo(volume.root, path)}`;
  const uri = `content://com.android.externalstorage.documents/document/${encodeURIComponent(id ?? path)}`;
  return { assets: [{ uri, name: nameOf(path), size: await disk.sizeOf(path) }] };
}

export function simulateAndroid(parts: SimulatorParts): SimulatedAndroid {
  const { system, store, privateFiles, pause, apiLevel = 35 } = parts;
  const disk = behindPermission(parts.disk, system);
  const mediaStoreLog: string[] = [];
  const awakeTags = new Set<string>();
  const startActivity: StartActivity = (action, params) => system.startActivity(action, params);

  return {
    apiLevel,
    store,
    privateFiles,
    mediaStoreLog,
    awakeTags,
    startActivity,
    engine: disk,
    fileSystem: simulateLegacyFileSystem(disk),
    settingsPages: createSettingsPages(startActivity, 'app.storagecleaner'),
    thumbnailUri: disk.thumbnailUri,
    pickDate: () => system.pickDate(),
    hasReadWrite: async () => system.granted,
    requestReadWrite: () => system.promptForReadWrite(),

    glue: {
      pause,
      hasAllFilesAccess: async () => apiLevel >= 30 && system.granted,
      listVolumes: disk.listVolumes,
      listCacheDirs: disk.listCacheDirs,
      notifyMediaStore: async paths => void mediaStoreLog.push(...paths),
      // The simulated picker gives only ids that carry their path.
      pathOfMediaId: async () => null,
      pathOfDescriptor: async () => null,
      contentUriOf: async path => `content://app.storagecleaner.viewer/${encodeURIComponent(path)}`,
    },

    async getDocumentAsync({ copyToCacheDirectory }) {
      const path = await system.pickFile();
      if (path === null) return { assets: null };
      if (copyToCacheDirectory) return { assets: [{ uri: 'file:///copy', name: nameOf(path) }] };
      return documentFor(parts.disk, path);
    },

    getRandomValues(bytes) {
      for (let start = 0; start < bytes.length; start += RANDOM_BYTES_PER_CALL) {
        crypto.getRandomValues(bytes.subarray(start, start + RANDOM_BYTES_PER_CALL));
      }
    },

    setAwake: async (tag, awake) => void (awake ? awakeTags.add(tag) : awakeTags.delete(tag)),
  };
}
