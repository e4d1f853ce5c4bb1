import { bytesToHex } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';

import { ActivityResult, tryActivity } from '@/modules/storage-bridge/src/settingsPages';

import type { CacheDialogAnswer, Device } from './gateway';
import type { Natives } from './natives';
import { fileUriOf } from './paths';

const ANDROID_11 = 30;
const ANDROID_12 = 31;
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const ID_BYTES = 8;
const CACHE_DIALOG_ANSWERS: Partial<Record<number, CacheDialogAnswer>> = {
  [ActivityResult.ok]: 'cleared',
  [ActivityResult.cancelled]: 'cancelled',
};

/** The phone's adapter. Tests and the desktop host run it too, over simulated native ends. */
export function createDevice(natives: Natives): Device {
  const { engine, glue, fileSystem, settingsPages } = natives;
  const usesAllFilesAccess = natives.apiLevel >= ANDROID_11;

  return {
    engine,
    store: natives.store,
    privateFiles: natives.privateFiles,
    usesAllFilesAccess,
    mediaStoreFollows: natives.apiLevel >= ANDROID_12,
    versions: {
      app: natives.appVersion,
      android: `${natives.androidVersion} (API ${natives.apiLevel})`,
    },

    hasAccess: () => (usesAllFilesAccess ? glue.hasAllFilesAccess() : natives.hasReadWrite()),

    async requestAccess() {
      if (usesAllFilesAccess) {
        return (await settingsPages.openAllFilesSettings()) ? 'asked' : 'unavailable';
      }
      return (await natives.requestReadWrite()) === 'never_ask_again' ? 'blocked' : 'asked';
    },

    openAccessSettings: () =>
      usesAllFilesAccess ? settingsPages.openAllFilesSettings() : settingsPages.openAppSettings(),

    openStorageSettings: () => settingsPages.openStorageSettings(),
    openAppsBySize: () => settingsPages.openAppsBySize(),

    async listVolumes() {
      return (await glue.listVolumes())
        .map(volume => ({
          ...volume,
          id: volume.isPrimary ? 'primary' : (volume.uuid ?? volume.root),
          isReadOnly: !volume.isPrimary && !usesAllFilesAccess,
        }))
        .sort((a, b) => Number(b.isPrimary) - Number(a.isPrimary));
    },

    async capacityOf(volume) {
      // expo-file-system knows only the data partition, and even primary storage may be a card.
      const { totalBytes, freeBytes } = await engine.getStats(volume.root);
      return { totalBytes, freeBytes, usedBytes: totalBytes - freeBytes };
    },

    listCacheDirs: () => glue.listCacheDirs(),

    askToClearAppCaches: () =>
      natives.startActivity('android.os.storage.action.CLEAR_APP_CACHE').then(
        ({ resultCode }) => CACHE_DIALOG_ANSWERS[resultCode] ?? 'failed',
        () => 'unavailable'
      ),

    exists: async path => (await fileSystem.getInfoAsync(fileUriOf(path))).exists,

    async readRange(path, position, length) {
      const options = { encoding: 'base64', position, length } as const;
      return toByteArray(await fileSystem.readAsStringAsync(fileUriOf(path), options));
    },

    notifyMediaStore: paths => glue.notifyMediaStore(paths),

    async openInViewer(path, mimeType) {
      const data = await glue.contentUriOf(path).catch(() => null);
      if (data === null) return false;
      const params = { data, type: mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
      return tryActivity(natives.startActivity, 'android.intent.action.VIEW', params);
    },

    pictureUri: path => natives.pictureUri(path),
    playerUri: path => natives.playerUri(path),

    pickDate: () => natives.pickDate(),

    async pickDocument() {
      // With the default, the app would shred a copy and leave the original.
      const { assets } = await natives.getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
    },

    pathOfMediaId: mediaId => glue.pathOfMediaId(mediaId),
    pathOfDescriptor: uri => glue.pathOfDescriptor(uri),

    shareText: text => natives.shareText(text),
    onUncaught: natives.onUncaught,

    fillRandom: bytes => natives.getRandomValues(bytes),

    newId() {
      const bytes = new Uint8Array(ID_BYTES);
      natives.getRandomValues(bytes);
      return bytesToHex(bytes);
    },

    setAwake: (tag, awake) => natives.setAwake(tag, awake),
    pause: () => glue.pause(),
  };
}
