import { errorCodeOf } from '@/services/platform/device/errors';
import { inParallel } from '@/services/platform/steps/inParallel';
import { volumeHolding } from '@/services/platform/volumes';
import type { StorageServices } from '@/services/storage/storage';

const LOOKS_AT_ONCE = 8;

/** The items whose files are surely gone. Without access, or without its card, any file looks so. */
export async function goneAmong<Item>(
  { device, access, volumes }: StorageServices,
  items: Item[],
  pathOf: (item: Item) => string
): Promise<Item[]> {
  const missing: Item[] = [];
  await inParallel(items, LOOKS_AT_ONCE, async item => {
    const error = await device.engine.inspectFile(pathOf(item)).then(() => null, errorCodeOf);
    if (error === 'NOT_FOUND') missing.push(item);
  });
  if (missing.length === 0) return [];
  const canTell = await volumes
    .refresh()
    .then(() => access.recheck())
    .catch(() => false);
  return canTell ? missing.filter(item => volumeHolding(volumes.mounted, pathOf(item))) : [];
}
