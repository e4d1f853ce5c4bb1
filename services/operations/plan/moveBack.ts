import { isSameInSomeZone } from '@/services/platform/device/fat32';
import { Refusal } from '@/services/platform/errors/reasons';
import type { PlatformServices } from '@/services/platform/platform';
import { LargeMap, pathSetOf } from '@/services/platform/steps/largeMap';
import { eachInSteps, filterInSteps, mapInSteps, runToEnd } from '@/services/platform/steps/steps';
import { sumOf } from '@/services/platform/sums';
import { volumeHolding } from '@/services/platform/volumes';
import { inspectAll, lookUp } from '@/services/storage/changes/lookUp';
import type { FileEntry } from '@/types/storage';

import { planToMove } from './move';
import type { Plan, PlannedFile } from './plan';
import { requireRoomFor } from './room';

const FILES_PER_STEP = 1000;

/** For files that a move placed, as they are now. One that was edited since keeps its new time. Throws if they cannot fit. */
export async function planToMoveBack(
  services: PlatformServices,
  moved: PlannedFile[],
  subject: Plan['subject']
): Promise<Plan> {
  const { device, volumes } = services;
  await volumes.refresh();
  const [source, target] = [moved[0], moved[0]?.origin].map(
    place => place && volumeHolding(volumes.mounted, place.path)
  );
  if (!source || !target) throw new Refusal('VOLUME_REMOVED');
  const byPath = new LargeMap<FileEntry>();
  const { present } = await inspectAll(device, moved);
  await runToEnd(
    eachInSteps(present, FILES_PER_STEP, file => byPath.set(file.path, file)),
    device
  );
  const files = mapInSteps(moved, FILES_PER_STEP, (file): PlannedFile => {
    const now = byPath.get(file.path);
    if (!now || !file.origin) return file;
    const isAsMoved =
      now.sizeBytes === file.sizeBytes && isSameInSomeZone(now.modifiedAt, file.modifiedAt);
    return {
      ...now,
      origin: isAsMoved ? file.origin : { ...file.origin, modifiedAt: now.modifiedAt },
    };
  });
  const plan = planToMove(await runToEnd(files, device), target, subject);
  await requireRoomFor(
    plan,
    sumOf(present, file => file.sizeBytes),
    services,
    () => {}
  );
  return plan;
}

/** Those on a card that is out count as there. */
export async function stillAtTheirPlaces(
  services: PlatformServices,
  moved: PlannedFile[]
): Promise<PlannedFile[]> {
  if (!moved[0] || !volumeHolding(services.volumes.mounted, moved[0].path)) return moved;
  const gone = await runToEnd(pathSetOf((await lookUp(services, moved)).gone), services.device);
  return runToEnd(
    filterInSteps(moved, FILES_PER_STEP, ({ path }) => !gone.has(path)),
    services.device
  );
}
