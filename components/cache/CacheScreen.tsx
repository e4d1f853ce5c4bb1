import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { ALL_CLEAR_ICON, TOOL_ICONS } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { ListScreen } from '@/components/ui/Screen';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useAccess } from '@/hooks/useAccess';
import { useCache } from '@/hooks/useCache';
import { openReview } from '@/hooks/useReview';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import type { CacheOwner } from '@/services/tools/cache/cacheRule';

import { OtherAppsCaches } from './OtherAppsCaches';

function titleOf(t: TFunction, owner: CacheOwner): string {
  if (owner.kind === 'thisApp') return t('common.appName');
  if (owner.kind === 'otherApp') return owner.name;
  return owner.folder ? t('cache.thumbnailsOf', { folder: owner.folder }) : t('cache.thumbnails');
}

export function CacheScreen(): ReactElement {
  const t = useWords();
  const { items, selection, progress, start, cancel, error, isRunning } = useCache();
  const { usesAllFilesAccess } = useAccess();
  const { isReadOnly } = useVolume().volume;
  const formatPath = usePathFormat();
  const { folderCount, bytes } = selection.total;

  return (
    <ListScreen
      title={t('shell.tools.cache')}
      action={
        <IconButton icon="refresh" label={t('scan.again')} disabled={isRunning} onPress={start} />
      }
      footer={
        Boolean(items?.length) &&
        !isReadOnly && (
          <SelectionBar
            summary={joinFacts([t('common.folders', { count: folderCount }), formatBytes(bytes)])}
            actionTitle={t('cache.clearSelected')}
            isEmpty={folderCount === 0}
            onAction={() => openReview(selection)}
          />
        )
      }
      items={items ?? []}
      keyOf={item => item.path}
      renderRow={item => (
        <CheckRow
          title={titleOf(t, item.owner)}
          lines={[
            formatPath(item.path),
            item.protectedCount > 0 && t('cache.protectedFiles', { count: item.protectedCount }),
          ]}
          value={item.files.length > 0 ? formatBytes(item.sizeBytes) : undefined}
          isLocked={isReadOnly || item.files.length === 0}
          isTicked={selection.tickOf(item)}
          onPress={() => selection.set([item], selection.tickOf(item) !== true)}
        />
      )}
      below={usesAllFilesAccess && <Footnote>{t('cache.privateCaches')}</Footnote>}
    >
      <ReadOnlyNote />
      {usesAllFilesAccess && <OtherAppsCaches onCleared={start} />}
      {progress && (
        <ProgressCard
          title={t('cache.searching')}
          lines={[t('cache.found', { count: progress.folderCount })]}
          onCancel={cancel}
        />
      )}
      <Banner kind="error" message={error} />
      {!items && !isRunning && (
        <EmptyState
          icon={TOOL_ICONS.cache}
          title={t('cache.introTitle')}
          body={t('cache.introBody')}
        >
          <Button title={t('scan.start')} onPress={start} />
        </EmptyState>
      )}
      {items?.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title={t('cache.emptyTitle')}
          body={t('cache.emptyBody')}
        />
      )}
    </ListScreen>
  );
}
