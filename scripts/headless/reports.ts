import { en } from '@/locales/en';
import { planToMove } from '@/services/operations/plan/move';
import { planTo, planToDelete, type Plan } from '@/services/operations/plan/plan';
import { canBeRestored, trashableTestOn } from '@/services/operations/plan/trashed';
import { subjectOf } from '@/services/operations/selection/listChoices';
import { nameOf, relativeTo } from '@/services/platform/device/paths';
import { CancelledError } from '@/services/platform/errors/reasons';
import { isSameScope } from '@/services/platform/preferences';
import { runAtOnce } from '@/services/platform/steps/steps';
import { breakdownOf, perCategory } from '@/services/storage/categories/breakdown';
import { categoryOf, sourceOf } from '@/services/storage/categories/fileClass';
import { dateOf, UNKNOWN_DATE } from '@/services/storage/dates/fileDate';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { findGrowth } from '@/services/storage/growth/findGrowth';
import type { QueryContext } from '@/services/storage/query/fileFilter';
import { FIRST_ROW_COUNT, firstFiles } from '@/services/storage/query/firstRows';
import { allFiles } from '@/services/storage/query/matches';
import { matchFiles } from '@/services/storage/query/matchFiles';
import { suggestionTotals } from '@/services/storage/query/suggestionTotals';
import { isKept, reasonsToKeep, reclaimableBytesOf } from '@/services/tools/duplicates/groups';
import type { FileEntry } from '@/types/storage';

import type { HostApp } from '../host/hostDevice';
import type { FolderCall } from './parseCall';
import { nameOfSource } from './sourceNames';

// Each runs one command through the shipped services, and shapes its result for printing.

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

const relative = ({ shown }: HostApp, path: string): string =>
  relativeTo(shown.volume.root, path) ?? path;

function shownIndexOf({ shown, protectedFolders }: HostApp): [FileIndex, QueryContext] {
  const { index } = shown.state.getState();
  if (!index) throw new CancelledError();
  return [index, { now: Date.now(), protectedPaths: protectedFolders.pathsOn(shown.volume.id) }];
}

async function scan(app: HostApp): Promise<object> {
  const snapshot = await app.scanner.scan();
  const [index, context] = shownIndexOf(app);
  return {
    ...Object.fromEntries(PRINTED_FIELDS.map(field => [field, snapshot[field]])),
    ...(snapshot.reachedLimit && { message: en.scan.reachedLimit }),
    unscannedBytes: breakdownOf(snapshot).unscannedBytes,
    categories: perCategory(category => {
      const matches = runAtOnce(matchFiles(index, { category }, context));
      const largest = runAtOnce(firstFiles(matches, 'largest', FIRST_ROW_COUNT));
      return {
        ...snapshot.totals[category],
        largest: largest.map(({ path, sizeBytes }) => ({ path: relative(app, path), sizeBytes })),
      };
    }),
    suggestions: runAtOnce(suggestionTotals(index, context)).each,
    growth: runAtOnce(findGrowth(index)).map(({ path, bytes }) => ({
      path: relative(app, path),
      bytes,
    })),
  };
}

/** Resolves to whether it had to scan. */
async function scanUnlessSaved(app: HostApp): Promise<boolean> {
  await app.shown.settled();
  const saved = app.shown.state.getState().index;
  const mustScan = !saved || !isSameScope(saved.scope, app.preferences.scope);
  if (mustScan) await app.scanner.scan();
  return mustScan;
}

async function files(app: HostApp, { filter, sort, limit }: FolderCall['query']): Promise<object> {
  const scanned = await scanUnlessSaved(app);
  const [index, context] = shownIndexOf(app);
  const matches = runAtOnce(matchFiles(index, filter, context));
  return {
    fileCount: matches.fileCount,
    bytes: matches.bytes,
    files: (limit === 0 ? [] : runAtOnce(firstFiles(matches, sort, limit))).map(
      ({ path, sizeBytes, modifiedAt, indexId = 0 }) => {
        const date = dateOf({ path, sizeBytes, modifiedAt });
        const fileClass = index.classOf(indexId);
        return {
          path: relative(app, path),
          sizeBytes,
          modifiedAt,
          date: date === UNKNOWN_DATE ? null : date,
          category: categoryOf(fileClass),
          type: fileClass.kind,
          source: nameOfSource(sourceOf(fileClass)),
        };
      }
    ),
    scanned,
    ...(!index.isComplete && { message: en.scan.reachedLimit }),
  };
}

async function duplicates(app: HostApp): Promise<object> {
  const { groups, skippedCount } = await app.duplicates.find();
  const { keepRule } = app.duplicates.state.getState();
  return {
    groups: groups.map(group => ({
      sizeBytes: group.sizeBytes,
      reclaimableBytes: reclaimableBytesOf(group, keepRule),
      members: group.copies.map(copy => ({
        path: relative(app, copy.path),
        keep: isKept(copy, keepRule),
        reasons: reasonsToKeep(copy, keepRule),
      })),
    })),
    skippedCount,
  };
}

async function empty(app: HostApp): Promise<object> {
  return {
    folders: (await app.emptyFolders.find()).map(({ path }) => ({ path: relative(app, path) })),
  };
}

async function cache(app: HostApp): Promise<object> {
  const items = (await app.cache.find()).filter(({ files }) => files.length > 0);
  return {
    folders: items.map(({ path, sizeBytes }) => ({ path: relative(app, path), sizeBytes })),
  };
}

function operation(planOf: (matches: FileEntry[], app: HostApp) => Plan) {
  return async (app: HostApp, { filter }: FolderCall['query']): Promise<object> => {
    await scanUnlessSaved(app);
    await app.shown.settled();
    const [index, context] = shownIndexOf(app);
    const plan = planOf(runAtOnce(allFiles(runAtOnce(matchFiles(index, filter, context)))), app);
    const start = performance.now();
    const result = await app.runner.confirm({ ...plan, subject: subjectOf({ filter }) });
    const runsMs = [elapsedSince(start)];
    await app.history.receipts.settled();
    const renamed = result.placed.filter(({ hasOtherName }) => hasOtherName);
    const gone = result.alreadyGone.map(path => ({ path, reason: 'NOT_FOUND' }));
    return {
      doneCount: result.doneCount,
      bytes: result.doneBytes,
      failures: [...result.failures, ...gone].map(({ path, reason }) => ({
        path: relative(app, path),
        reason,
      })),
      ...(renamed.length > 0 && {
        renamed: renamed.map(({ from, path }) => ({
          path: relative(app, from),
          name: nameOf(path),
        })),
      }),
      ...(result.stoppedBy && { stoppedBy: result.stoppedBy }),
      runsMs,
    };
  };
}

export function elapsedSince(start: number): number {
  return Math.round((performance.now() - start) * 10) / 10;
}

export const REPORTS = {
  scan,
  files,
  duplicates,
  empty,
  cache,
  delete: operation(matches => planToDelete('dashboard', matches)),
  trash: operation((matches, { volumes }) =>
    planTo('trash', matches.filter(trashableTestOn(volumes.mounted)), null)
  ),
  restore: operation(matches => planTo('restore', matches.filter(canBeRestored), null)),
  move: operation((matches, { volumes }) =>
    planToMove(matches.filter(trashableTestOn(volumes.mounted)), volumes.mounted[1])
  ),
};
