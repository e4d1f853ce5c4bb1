import { whyShredFailed, whyStopped } from '@/components/failureWords';
import { LIST_ICONS, MOVE_ICON } from '@/components/icons';
import { placeNameOf } from '@/components/review/placeNames';
import type { TintedIcon } from '@/components/ui/Icon';
import { formatBytes, formatDateTime, quoteName } from '@/locales/format';
import { t } from '@/locales/i18n';
import { joinFacts, volumeNameOf } from '@/locales/phrases';
import { isRunning } from '@/services/operations/history/history';
import { parentOf } from '@/services/platform/device/paths';
import type { CleanupJob, ShredJob } from '@/services/platform/records/schemas';
import { flagsDamage, isUnfinished } from '@/services/tools/shred/shredHistory';
import { ALL_SUGGESTIONS, CATEGORIES, type Volume } from '@/types/storage';

export interface EntryWords {
  icon: TintedIcon;
  title: string;
  lines: (string | false | null)[];
  flag?: string | false;
  isFinished: boolean;
}

type PathFormat = (path: string) => string;

const STATUS_ICONS = {
  running: { icon: 'hourglass-outline', tone: 'blue' },
  done: { icon: 'checkmark-outline', tone: 'green' },
  partial: { icon: 'remove-outline', tone: 'amber' },
  cancelled: { icon: 'stop-outline', tone: 'amber' },
  failed: { icon: 'alert-outline', tone: 'red' },
} satisfies Record<string, TintedIcon>;

/** Trashing some files and restoring them make two entries of one title. */
const DONE_ICONS: Record<CleanupJob['action'], TintedIcon> = {
  delete: STATUS_ICONS.done,
  trash: LIST_ICONS.trash,
  restore: { icon: 'arrow-undo-outline', tone: 'blue' },
  move: MOVE_ICON,
};

const SHOWN_STATUSES = {
  queued: 'running',
  confirmed: 'running',
  running: 'running',
  overwriting: 'running',
  deleting: 'running',
  done: 'done',
  partial: 'partial',
  cancelled: 'cancelled',
  failed: 'failed',
} as const;

export function shredWordsOf(job: ShredJob, formatPath: PathFormat): EntryWords {
  const status = SHOWN_STATUSES[job.status];
  return {
    icon: STATUS_ICONS[status],
    title: job.fileName || t('history.nameRemoved'),
    lines: [
      joinFacts(
        [
          t(`history.statuses.${status}`),
          t('shred.passes', { count: job.passes }),
          formatBytes(job.sizeBytes),
        ],
        'dot'
      ),
      job.originalPath !== '' &&
        t('common.inFolder', { folder: quoteName(formatPath(parentOf(job.originalPath))) }),
      formatDateTime(job.startedAt),
      whyShredFailed(job),
    ],
    flag: flagsDamage(job) && t('history.partlyOverwritten'),
    isFinished: !isUnfinished(job),
  };
}

function cleanupTitleOf({ tool, subject }: CleanupJob): string {
  if (tool !== 'dashboard') return t(`shell.tools.${tool}`);
  if (subject === 'trash') return t('trash.title');
  if (subject === 'worthALook') return t('suggestions.title');
  const category = CATEGORIES.find(known => known === subject);
  const suggestion = ALL_SUGGESTIONS.find(known => known === subject);
  if (category) return t(`category.names.${category}`);
  if (suggestion) return t(`suggestions.lists.${suggestion}.title`);
  return subject === 'folder' ? t('history.fromFolder') : t('history.fromLists');
}

export function cleanupWordsOf(
  job: CleanupJob,
  formatPath: PathFormat,
  volumes: Volume[]
): EntryWords {
  const { itemCount, doneCount, doneBytes, failedCount, failures, stoppedBy } = job;
  const status = SHOWN_STATUSES[stoppedBy === 'CANCELLED' ? 'cancelled' : job.status];
  // A job that died had last been recorded up to a second before.
  const isAtLeast = stoppedBy === 'APP_CLOSED';
  const count =
    doneCount === null || doneCount === itemCount
      ? t('common.items', { count: itemCount })
      : t(isAtLeast ? 'history.someItemsAtLeast' : 'history.someItems', {
          done: doneCount,
          count: itemCount,
        });
  const { alreadyGoneCount } = job;
  const isAccounted =
    doneCount !== null && alreadyGoneCount !== null && !isAtLeast && !isRunning(job);
  const stayedCount = isAccounted ? itemCount - doneCount - failedCount - alreadyGoneCount : 0;
  const size = t(isAtLeast ? `history.sizesAtLeast.${job.action}` : `history.sizes.${job.action}`, {
    size: formatBytes(doneBytes),
  });
  return {
    icon: status === 'done' ? DONE_ICONS[job.action] : STATUS_ICONS[status],
    title: cleanupTitleOf(job),
    lines: [
      joinFacts([t(`history.statuses.${status}`), count, size], 'dot'),
      formatDateTime(job.createdAt),
      ...job.folders.map(folder =>
        t('review.fromFolder', {
          count: folder.fileCount,
          folder: quoteName(placeNameOf(folder, volumes)),
          size: formatBytes(folder.bytes),
        })
      ),
      job.target ? t('move.movedTo', { volume: volumeNameOf(job.target) }) : null,
      stoppedBy && whyStopped(stoppedBy),
      alreadyGoneCount ? t('history.alreadyGone', { count: alreadyGoneCount }) : null,
      stayedCount > 0 && t('history.stayed', { count: stayedCount }),
      failedCount > 0 &&
        t(failures.length > 0 ? 'history.failedHeading' : 'history.failed', { count: failedCount }),
      ...failures.map(({ path, reason }) =>
        t('history.failure', { path: quoteName(formatPath(path)), reason: t(`reasons.${reason}`) })
      ),
    ],
    isFinished: !isRunning(job),
  };
}
