import type { SettingsPages } from '@/modules/storage-bridge/src/settingsPages';
import type { StorageEngine } from '@/modules/storage-bridge/src/types';
import type { Capacity, Volume } from '@/types/storage';

export { ENGINE_ERROR_CODES } from '@/modules/storage-bridge/src/types';
export type {
  BatchOutcome,
  EngineErrorCode,
  FileDigest,
  FileFacts,
  FileOutcome,
  FolderFacts,
  FolderOutcome,
  HashOutcome,
} from '@/modules/storage-bridge/src/types';

export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** One folder of the app's own files, which no other app and no backup sees. */
export interface PrivateFiles {
  list(): Promise<string[]>;
  /** Text is stored as UTF-8. */
  write(name: string, content: string | Uint8Array): Promise<void>;
  readText(name: string): Promise<string>;
  /** In a buffer of their own. */
  readBytes(name: string): Promise<Uint8Array>;
  /** Computed natively, since on Hermes any checksum would take longer than the load. */
  md5Of(name: string): Promise<string>;
  /** Succeeds when the file is not there. */
  remove(name: string): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number | null;
}

/** `blocked`: Android no longer shows its prompt. `unavailable`: no settings page would open. */
export type AccessRequest = 'asked' | 'blocked' | 'unavailable';

/** `unavailable`: this phone has no such dialog. */
export type CacheDialogAnswer = 'cleared' | 'cancelled' | 'failed' | 'unavailable';

/** The one way to files, the store, permissions, the picker, intents and random bytes. */
export interface Device {
  readonly engine: StorageEngine;
  readonly store: KeyValueStore;
  readonly privateFiles: PrivateFiles;
  /** Android 11 and later: access is a system setting, and other apps' folders are closed. */
  readonly usesAllFilesAccess: boolean;
  /** From Android 12, MediaStore learns of an unlink or a rename by itself. */
  readonly mediaStoreFollows: boolean;
  readonly versions: { app: string; android: string };

  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<AccessRequest>;
  /** The system page where access is given or taken away. False when none would open. */
  openAccessSettings(): Promise<boolean>;
  openStorageSettings: SettingsPages['openStorageSettings'];
  openAppsBySize: SettingsPages['openAppsBySize'];

  /** The primary volume first. */
  listVolumes(): Promise<Volume[]>;
  capacityOf(volume: Volume): Promise<Capacity>;
  listCacheDirs(): Promise<string[]>;
  /** Android's own dialog for clearing every app's external cache, from Android 11. */
  askToClearAppCaches(): Promise<CacheDialogAnswer>;

  /** Asks expo-file-system, so it is a second opinion on what the engine did. */
  exists(path: string): Promise<boolean>;
  /** Reaches no further than `READABLE_BYTES` into a file. */
  readRange(path: string, position: number, length: number): Promise<Uint8Array>;
  notifyMediaStore(paths: string[]): Promise<void>;
  /** False when no app can show the file. */
  openInViewer(path: string, mimeType: string): Promise<boolean>;
  /** For an `Image`, which shows a video's first frame. */
  pictureUri(path: string): Promise<string | null>;
  playerUri(path: string): Promise<string | null>;

  /** Some moment of the chosen day. Null when the user closes the calendar. */
  pickDate(): Promise<number | null>;
  pickDocument(): Promise<PickedDocument | null>;
  pathOfMediaId(mediaId: string): Promise<string | null>;
  pathOfDescriptor(uri: string): Promise<string | null>;

  /** Opens Android's share sheet, where the user chooses who gets the text. */
  shareText(text: string): Promise<void>;
  /** For errors and rejections that nothing caught. Such an error ends the process only once `save` has resolved. */
  onUncaught(save: (error: unknown) => Promise<void>): void;

  fillRandom(bytes: Uint8Array): void;
  newId(): string;
  setAwake(tag: string, awake: boolean): Promise<void>;
  /** Lets the UI run. Unlike a timer, it works until Android freezes the process. */
  pause(): Promise<void>;
}

/** expo-file-system takes positions as 32-bit integers. */
export const READABLE_BYTES = 2 ** 31 - 1;
