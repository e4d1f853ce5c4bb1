import type { Device, FileOutcome } from '@/services/platform/device/gateway';
import type { PlatformServices } from '@/services/platform/platform';
import { inBatches } from '@/services/platform/steps/inParallel';
import { volumeHolding } from '@/services/platform/volumes';
import type { FileEntry } from '@/types/storage';

export interface LookedUp<Item> {
  /** No ordinary file is there. */
  gone: Item[];
  present: FileEntry[];
  unknown: Item[];
}

const FILES_PER_CALL = 200;
const CALLS_AT_ONCE = 4;

/** What storage answers, which for a file that is out of reach is "gone". It never throws. */
export async function inspectAll<Item extends { path: string }>(
  device: Device,
  items: Item[]
): Promise<LookedUp<Item>> {
  const found: LookedUp<Item> = { gone: [], present: [], unknown: [] };
  await inBatches(items, FILES_PER_CALL, CALLS_AT_ONCE, async batch => {
    const outcomes = await device.engine
      .inspectFiles(batch.map(({ path }) => path))
      .catch(() => batch.map((): FileOutcome => ({ error: 'IO' })));
    batch.forEach((item, position) => {
      const now = outcomes[position];
      if (!('error' in now))
        found.present.push({
          path: item.path,
          sizeBytes: now.sizeBytes,
          modifiedAt: now.modifiedAt,
        });
      else if (now.error === 'NOT_FOUND' || now.error === 'WRONG_KIND') found.gone.push(item);
      else found.unknown.push(item);
    });
  });
  return found;
}

/** Without access, or without its card, any file looks gone. Resolves to a test for paths where that is not why. */
export async function reachNow({
  access,
  volumes,
}: PlatformServices): Promise<(path: string) => boolean> {
  const hasAccess = await volumes
    .refresh()
    .then(() => access.recheck())
    .catch(() => false);
  return path =>
    hasAccess &&
    (volumeHolding(volumes.mounted, path) !== undefined || !volumes.wasOnAVolume(path));
}

/** What is at these paths now. It never throws. */
export async function lookUp<Item extends { path: string }>(
  services: PlatformServices,
  items: Item[]
): Promise<LookedUp<Item>> {
  const found = await inspectAll(services.device, items);
  if (found.gone.length === 0) return found;
  const isInReach = await reachNow(services);
  for (const item of found.gone.splice(0))
    (isInReach(item.path) ? found.gone : found.unknown).push(item);
  return found;
}
