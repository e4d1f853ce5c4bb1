import type { ShredTarget } from '@/services/operations/guard/shreddedFile';
import type { Device, PickedDocument } from '@/services/platform/device/gateway';
import { inspectFile } from '@/services/platform/device/inspectFile';
import { isPlainPath, nameOf } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import { volumeHolding } from '@/services/platform/volumes';
import type { Volume } from '@/types/storage';

import { sourceOfDocument } from './documentId';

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
  if (!path || !isPlainPath(path)) return null;
  const volume = volumeHolding(volumes, path);
  if (!volume || volume.isReadOnly) return null;
  if (nameOf(path) !== picked.name) return null;
  const facts = await inspectFile(device, path);
  return facts.sizeBytes === picked.sizeBytes ? { path, ...facts } : null;
}

/** The real file behind a picked document: on a writable volume, with the picked name and size. */
export async function resolveTarget(
  device: Device,
  picked: PickedDocument,
  volumes: Volume[]
): Promise<ShredTarget> {
  const target = await match(device, picked, volumes).catch(() => null);
  if (!target) throw new Refusal('CANNOT_WRITE');
  return target;
}
