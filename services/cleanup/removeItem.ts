import { errorCodeOf } from '@/services/device/errors';
import type { Device } from '@/services/device/gateway';
import { AppError } from '@/services/runs/errors';

import type { PlannedFile, RemovalPlan } from './plan';
import { CHANGED_SINCE_SCAN, requireKeptCopy, requireUnchanged } from './recheck';

function asChange(error: unknown): never {
  const isChange = ['NOT_FOUND', 'NOT_EMPTY', 'WRONG_KIND'].includes(errorCodeOf(error));
  throw isChange ? new AppError(CHANGED_SINCE_SCAN) : error;
}

export async function removeFile(
  device: Device,
  file: PlannedFile,
  tool: RemovalPlan['tool']
): Promise<void> {
  await requireUnchanged(device, file);
  if (tool === 'duplicates') {
    await requireKeptCopy(device, file).catch(asChange);
    // Reading both copies took time.
    await requireUnchanged(device, file);
  }
  await device.engine.unlinkFile(file.path).catch(asChange);
}

/** The system's own refusal to remove a folder that holds anything is the check. */
export function removeFolder(device: Device, path: string): Promise<void> {
  return device.engine.removeEmptyFolder(path).catch(asChange);
}
