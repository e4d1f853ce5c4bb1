import { TOOL_ICONS } from '@/components/icons';
import { folderLineOf } from '@/components/review/folderLines';
import { whyStopped } from '@/components/review/OperationPages';
import type { TintedIcon } from '@/components/ui/Icon';
import { countOf, formatBytes, formatCount, formatDateTime, quoteName } from '@/locales/format';
import { isRunning } from '@/services/operations/history';
import { parentOf } from '@/services/platform/device/paths';
import { REASONS } from '@/services/platform/errors/reasons';
import type { CleanupJob, ShredJob } from '@/services/platform/records/schemas';
import { failureOf, flagsDamage, isUnfinished } from '@/services/tools/shred/shredHistory';

export interface EntryWords {
  icon: TintedIcon;
  title: string;
  lines: (string | false | null)[];
  flag?: string | false;
  isFinished: boolean;
}

type PathFormat = (path: string) => string;

const RUNNING = { title: 'Running', icon: 'hourglass-outline', tone: 'blue' } as const;
const STATUSES: Record<ShredJob['status'] | CleanupJob['status'], TintedIcon & { title: string }> =
  {
    queued: RUNNING,
    confirmed: RUNNING,
    running: RUNNING,
    overwriting: RUNNING,
    deleting: RUNNING,
    done: { title: 'Done', icon: 'checkmark-outline', tone: 'green' },
    partial: { title: 'Partly done', icon: 'remove-outline', tone: 'amber' },
    cancelled: { title: 'Cancelled', icon: 'stop-outline', tone: 'amber' },
    failed: { title: 'Failed', icon: 'alert-outline', tone: 'red' },
  };

const TOOL_TITLES: Record<CleanupJob['tool'], string> = {
  dashboard: 'Files',
  duplicates: TOOL_ICONS.duplicates.title,
  emptyFolders: TOOL_ICONS['empty-folders'].title,
  cache: TOOL_ICONS.cache.title,
};

export function shredWordsOf(job: ShredJob, formatPath: PathFormat): EntryWords {
  const status = STATUSES[job.status];
  return {
    icon: status,
    title: job.fileName || 'Name removed',
    lines: [
      `${status.title} · ${countOf(job.passes, 'pass', 'passes')} · ${formatBytes(job.sizeBytes)}`,
      job.originalPath !== '' && `In ${quoteName(formatPath(parentOf(job.originalPath)))}`,
      formatDateTime(job.startedAt),
      failureOf(job),
    ],
    flag: flagsDamage(job) && 'Partly overwritten',
    isFinished: !isUnfinished(job),
  };
}

export function cleanupWordsOf(job: CleanupJob, formatPath: PathFormat): EntryWords {
  const { itemCount, doneCount, freedBytes, failedCount, failures, stoppedBy } = job;
  const status = STATUSES[stoppedBy === 'CANCELLED' ? 'cancelled' : job.status];
  // A job that died had last been recorded up to a second before.
  const atLeast = stoppedBy === 'APP_CLOSED' ? 'at least ' : '';
  const items = countOf(itemCount, 'item');
  const count =
    doneCount === null || doneCount === itemCount
      ? items
      : `${atLeast}${formatCount(doneCount)} of ${items}`;
  return {
    icon: status,
    title: TOOL_TITLES[job.tool],
    lines: [
      `${status.title} · ${count} · ${atLeast}${formatBytes(freedBytes)} freed`,
      formatDateTime(job.createdAt),
      ...job.folders.map(folder => folderLineOf(folder, formatPath)),
      stoppedBy && whyStopped(stoppedBy),
      failedCount > 0 && `${formatCount(failedCount)} failed${failures.length > 0 ? ':' : ''}`,
      ...failures.map(({ path, reason }) => `${quoteName(formatPath(path))}: ${REASONS[reason]}`),
    ],
    isFinished: !isRunning(job),
  };
}
