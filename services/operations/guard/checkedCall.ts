import { DeviceError } from '@/services/platform/device/errors';
import { volumeHolding } from '@/services/platform/volumes';
import { inspectAll, lookUp, reachNow, type LookedUp } from '@/services/storage/changes/lookUp';
import type { FileEntry } from '@/types/storage';

import type { Execution, Outcome } from './executor';

/**
 * Makes a call that takes files from their paths, and checks what it reports. Through FUSE a locked
 * or failing card can answer "done" or "not found" and leave the file, and a call that breaks off
 * answers nothing at all.
 */
export async function checkedCall(
  { services, changes }: Execution,
  files: FileEntry[],
  call: () => Promise<Outcome[]>,
  newPathOf?: (file: FileEntry) => string
): Promise<Outcome[]> {
  const { device, errorLog, volumes } = services;
  let failure: Outcome = '';
  const claims = await call().catch((error: unknown) => {
    failure = errorLog.reasonCodeOf(error);
    const brokeOff = failure === 'IO' || failure === 'UNEXPECTED';
    return files.map((): Outcome => (brokeOff ? 'OUTCOME_UNKNOWN' : failure));
  });
  if (claims.includes('IO')) void errorLog.record(new DeviceError('IO'));

  const isOnCard = ({ path }: FileEntry): boolean =>
    volumeHolding(volumes.mounted, path)?.isPrimary === false;
  const firstDone = claims.indexOf('');
  // On internal storage one file of each call speaks for the others, unless it is still there.
  const lookAt = (all: boolean): Promise<LookedUp<FileEntry>> =>
    inspectAll(
      device,
      files.filter((file, position) => {
        const claim = claims[position];
        if (claim === '') return all || position === firstDone || isOnCard(file);
        return claim === 'NOT_FOUND' || claim === 'OUTCOME_UNKNOWN';
      })
    );
  let found = await lookAt(false);
  if (found.present.length > 0) found = await lookAt(true);
  const present = new Map(found.present.map(file => [file.path, file]));
  const gone = new Set(
    claims.includes('OUTCOME_UNKNOWN') ? (await lookUp(services, found.gone)).gone : []
  );
  // A file that is gone and has not arrived was taken by something else.
  const arrivals = newPathOf ? [...gone].map(file => ({ file, path: newPathOf(file) })) : [];
  const vanished = new Set((await inspectAll(device, arrivals)).gone.map(({ file }) => file));
  // Storage that is in reach and cannot be looked at is failing, so its word counts for nothing.
  const isInReach = found.unknown.length > 0 ? await reachNow(services) : () => true;
  const unseen = new Set(found.unknown.filter(({ path }) => isInReach(path)));

  return claims.map((answer, position) => {
    const file = files[position];
    const claim = unseen.has(file) ? 'OUTCOME_UNKNOWN' : answer;
    const now = present.get(file.path);
    if (claim === 'OUTCOME_UNKNOWN') {
      if (vanished.has(file)) changes.doubtfulFiles.push(file);
      if (gone.has(file)) return vanished.has(file) ? 'NOT_FOUND' : '';
      changes.hasUnknownOutcome ||= !now;
    }
    const isDoubtful =
      now || ['OUTCOME_UNKNOWN', 'NOT_FOUND', 'CHANGED', 'WRONG_KIND'].includes(claim);
    if (isDoubtful) changes.doubtfulFiles.push(file);
    if (!now) return claim === 'WRONG_KIND' ? 'CHANGED' : claim;
    if (claim === 'OUTCOME_UNKNOWN') return failure;
    // An app may make its cache file anew at once.
    return claim === '' && now.modifiedAt !== file.modifiedAt ? '' : 'STILL_THERE';
  });
}
