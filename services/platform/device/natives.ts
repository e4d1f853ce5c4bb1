import type { SettingsPages, StartActivity } from '@/modules/storage-bridge/src/settingsPages';
import type { AndroidGlue, StorageEngine } from '@/modules/storage-bridge/src/types';

import type { Device, KeyValueStore, PrivateFiles } from './gateway';

/** The part of expo-file-system/legacy that the app uses. */
export interface LegacyFileSystem {
  getInfoAsync(uri: string): Promise<{ exists: boolean }>;
  readAsStringAsync(
    uri: string,
    options: { encoding: 'base64'; position: number; length: number }
  ): Promise<string>;
}

export type PermissionAnswer = 'granted' | 'denied' | 'never_ask_again';

export interface PickerResult {
  assets: { uri: string; name: string; size?: number | null }[] | null;
}

/** The native ends under the gateway: Android's own on a phone, simulated anywhere else. */
export interface Natives {
  apiLevel: number;
  appVersion: string;
  /** As people know it, such as `14`. */
  androidVersion: string;
  engine: StorageEngine;
  glue: AndroidGlue;
  settingsPages: SettingsPages;
  fileSystem: LegacyFileSystem;
  store: KeyValueStore;
  privateFiles: PrivateFiles;
  startActivity: StartActivity;
  /** READ and WRITE_EXTERNAL_STORAGE together, for Android 8 to 10. */
  hasReadWrite(): Promise<boolean>;
  requestReadWrite(): Promise<PermissionAnswer>;
  getDocumentAsync(options: { copyToCacheDirectory: boolean }): Promise<PickerResult>;
  pickDate(): Promise<number | null>;
  pictureUri(path: string): Promise<string | null>;
  playerUri(path: string): Promise<string | null>;
  shareText: Device['shareText'];
  onUncaught: Device['onUncaught'];
  getRandomValues(bytes: Uint8Array): void;
  setAwake(tag: string, awake: boolean): Promise<void>;
}
