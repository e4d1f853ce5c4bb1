import { nameOf, parentOf } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import type { PlatformServices } from '@/services/platform/platform';
import { eachInSteps, runToEnd } from '@/services/platform/steps/steps';

import { movedPathsOn, targetVolumeOf } from './move';
import type { Plan } from './plan';
import { lookAlikesIn, TargetFolders, type NamedFile } from './targetFolders';

const FILES_PER_STEP = 500;

/** What a move takes on its target. A file that is there by name and size is taken to cost nothing. */
export async function bytesNeededFor(
  plan: Plan,
  folders: TargetFolders,
  { device, volumes }: PlatformServices,
  throwIfStopped: () => void
): Promise<number> {
  const movedPathOf = movedPathsOn(targetVolumeOf(plan), volumes.mounted);
  const runs: { folder: string; files: NamedFile[] }[] = [];
  const grouping = eachInSteps(plan.files, FILES_PER_STEP, file => {
    const path = movedPathOf(file);
    if (runs.at(-1)?.folder !== parentOf(path)) runs.push({ folder: parentOf(path), files: [] });
    runs[runs.length - 1].files.push({ name: nameOf(path), sizeBytes: file.sizeBytes });
  });
  await runToEnd(grouping, device);

  let bytes = 0;
  for (const [position, { folder, files }] of runs.entries()) {
    throwIfStopped();
    // The move itself reports a folder that cannot be read.
    const there = await folders.at(folder).catch(() => null);
    const adding = eachInSteps(files, FILES_PER_STEP, file => {
      if (!there || lookAlikesIn(there, file).length === 0) bytes += file.sizeBytes;
    });
    await runToEnd(adding, device);
    if (position % FILES_PER_STEP === FILES_PER_STEP - 1) await device.pause();
  }
  return bytes;
}

/** Throws for a move of so many bytes that cannot fit. */
export async function requireRoomFor(
  plan: Plan,
  bytes: number,
  services: PlatformServices,
  throwIfStopped: () => void
): Promise<void> {
  const { root, capacity } = await services.volumes.require(targetVolumeOf(plan));
  if (bytes <= capacity.freeBytes) return;
  const folders = new TargetFolders(services.device, root);
  if ((await bytesNeededFor(plan, folders, services, throwIfStopped)) > capacity.freeBytes)
    throw new Refusal('DOES_NOT_FIT');
}
