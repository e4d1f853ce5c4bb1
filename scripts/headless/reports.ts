import { breakdownOf, perCategory } from '@/services/categories/breakdown';
import { relativeTo } from '@/services/device/paths';
import { isKept, reasonsToKeep, reclaimableBytesOf } from '@/services/duplicates/groups';
import { findEmptyFolders } from '@/services/emptyFolders/findEmptyFolders';
import { ENTRY_LIMIT_MESSAGE } from '@/services/fileIndex/walkInto';
import { runAtOnce } from '@/services/tasks/steps';

import type { HostApp } from '../host/hostDevice';
import type { ReadingCommand } from './parseCall';

const PRINTED_FIELDS = [
  'status',
  'fileCount',
  'folderCount',
  'skippedCount',
  'depthUsed',
  'totalBytes',
  'usedBytes',
  'freeBytes',
] as const;

/** Runs one command through the shipped services and shapes its result for printing. */
export async function reportOf(command: ReadingCommand, app: HostApp): Promise<object> {
  const { scanner, duplicates, cache, scans } = app;
  const relative = (path: string): string => relativeTo(scanner.volume.root, path) ?? path;

  if (command === 'duplicates') {
    const { groups, skippedCount } = await duplicates.find();
    const { keepRule } = duplicates.state.getState();
    return {
      groups: groups.map(group => ({
        sizeBytes: group.sizeBytes,
        reclaimableBytes: reclaimableBytesOf(group, keepRule),
        members: group.copies.map(copy => ({
          path: relative(copy.path),
          keep: isKept(copy, keepRule),
          reasons: reasonsToKeep(copy, keepRule),
        })),
      })),
      skippedCount,
    };
  }
  if (command === 'empty') {
    const index = await scanner.requireIndex(true);
    const rows = runAtOnce(
      findEmptyFolders(index, app.protectedFolders.pathsOn(scanner.volume.id))
    );
    return { folders: rows.map(({ path }) => ({ path: relative(path) })) };
  }
  if (command === 'cache') {
    const items = await cache.find();
    return { folders: items.map(({ path, sizeBytes }) => ({ path: relative(path), sizeBytes })) };
  }

  const snapshot = await scanner.scan();
  const lists = scans.details.getState()[snapshot.id]?.lists;
  return {
    ...Object.fromEntries(PRINTED_FIELDS.map(field => [field, snapshot[field]])),
    ...(snapshot.reachedLimit && { message: ENTRY_LIMIT_MESSAGE }),
    unscannedBytes: breakdownOf(snapshot).unscannedBytes,
    categories: perCategory(category => ({
      ...snapshot.totals[category],
      largest: lists?.[category].files.map(({ path, sizeBytes }) => ({
        path: relative(path),
        sizeBytes,
      })),
    })),
  };
}
