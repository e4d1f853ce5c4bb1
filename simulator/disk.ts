import type { NativeVolume, StorageEngine } from '@/modules/storage-bridge/src/types';

/** What a simulated Android keeps its files on: a tree in memory, or a real folder. */
export interface Disk extends StorageEngine {
  listVolumes(): Promise<NativeVolume[]>;
  listCacheDirs(): Promise<string[]>;
  /** Null when nothing is there. Follows links, as expo-file-system and the picker do. */
  sizeOf(path: string): Promise<number | null>;
  readBase64(path: string, position: number, length: number): Promise<string>;
  pictureUri(path: string): Promise<string | null>;
  playerUri(path: string): Promise<string | null>;
}

type Method = (...args: never[]) => unknown;

/** For each method, the positions of its arguments that are paths. One that it writes to comes first. */
const PATH_ARGUMENTS: Record<keyof Disk, number[]> = {
  startWalk: [1],
  nextBatch: [],
  cancel: [],
  hashFiles: [1],
  compareFiles: [1],
  inspectFiles: [0],
  inspectFolders: [0],
  isWritable: [0],
  unlinkFiles: [1],
  removeEmptyFolder: [0],
  renameFiles: [1],
  makeFolder: [0],
  copyRange: [2, 1],
  compareRange: [1, 2],
  syncPath: [0],
  setModifiedTime: [0],
  openForOverwrite: [1],
  writeAt: [],
  syncFile: [],
  closeFile: [],
  getStats: [0],
  listVolumes: [],
  listCacheDirs: [],
  sizeOf: [0],
  readBase64: [0],
  pictureUri: [0],
  playerUri: [0],
};

export function pathsInCall(method: keyof Disk, args: unknown[]): string[] {
  return PATH_ARGUMENTS[method]
    .map(position => args[position] as string | string[] | string[][])
    .flat(2);
}

/** A disk whose every method goes through one function: a guard, or a way to another process. */
export function forwardingDisk(forward: (method: keyof Disk, args: unknown[]) => unknown): Disk {
  const methods = Object.keys(PATH_ARGUMENTS) as (keyof Disk)[];
  const entries = methods.map(method => [method, (...args: unknown[]) => forward(method, args)]);
  return Object.fromEntries(entries) as Disk;
}

export function callDisk(disk: Partial<Disk>, method: keyof Disk, args: unknown[]): unknown {
  return (disk[method] as Method)(...(args as never[]));
}
