import { isUnchanged } from '@/services/cleanup/recheck';
import type { Device, PickedDocument } from '@/services/device/gateway';
import { nameOf } from '@/services/device/paths';
import { AppError } from '@/services/runs/errors';
import { volumeHolding } from '@/services/volumes/volumes';
import type { FileEntry, Volume } from '@/types/storage';

import { sourceOfDocument } from './documentId';

export const CANNOT_WRITE = 'Cannot write to this file';
const NOT_THE_CHOSEN_FILE = 'The file has changed since you chose it';

export interface ShredTarget extends FileEntry {
  /** Tells this file from another that is later put at its path. */
  identity: string;
}

async function pathOf(device: Device, uri: string, volumes: Volume[]): Promise<string | null> {
  const source = sourceOfDocument(uri, volumes);
  if (source?.by === 'mediaId') return device.pathOfMediaId(source.mediaId);
  if (source?.by === 'descriptor') {
    // From Android 11 a provider may open the file through its own mount of /storage.
    return (
      (await device.pathOfDescriptor(uri))?.replace(/^\/mnt\/user\/\d+\//, '/storage/') ?? null
    );
  }
  return source?.path ?? null;
}

async function match(
  device: Device,
  picked: PickedDocument,
  volumes: Volume[]
): Promise<ShredTarget | null> {
  const path = await pathOf(device, picked.uri, volumes);
  if (!path || /\/\.\.?(\/|$)/.test(path) || !volumeHolding(volumes, path)) return null;
  if (nameOf(path) !== picked.name) return null;
  const identity = await device.engine.identify(path);
  const stat = await device.statFile(path);
  return stat && stat.sizeBytes === picked.sizeBytes ? { path, identity, ...stat } : null;
}

/** The real file behind a picked document: on a known volume, with the picked name and size. */
export async function resolveTarget(
  device: Device,
  picked: PickedDocument,
  volumes: Volume[]
): Promise<ShredTarget> {
  const target = await match(device, picked, volumes).catch(() => null);
  if (!target) throw new AppError(CANNOT_WRITE);
  return target;
}

/** Throws unless the path still leads to the chosen file. Overwriting changes only its time. */
export async function requireSameFile(
  device: Device,
  target: ShredTarget,
  isOverwritten: boolean
): Promise<void> {
  const stat = await device.statFile(target.path);
  const isSame =
    (isOverwritten ? stat?.sizeBytes === target.sizeBytes : isUnchanged(target, stat)) &&
    (await device.engine.identify(target.path)) === target.identity;
  if (!isSame) throw new AppError(NOT_THE_CHOSEN_FILE);
}
