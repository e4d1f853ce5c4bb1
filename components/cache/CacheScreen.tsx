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
import { countOf, formatBytes } from '@/locales/format';

import { OtherAppsCaches } from './OtherAppsCaches';

export function CacheScreen(): ReactElement {
  const { items, selection, progress, start, cancel, error, isRunning } = useCache();
  const { usesAllFilesAccess } = useAccess();
  const { isReadOnly } = useVolume().volume;
  const formatPath = usePathFormat();
  const { folderCount, bytes } = selection.total;

  return (
    <ListScreen
      title={TOOL_ICONS.cache.title}
      action={<IconButton icon="refresh" label="Scan again" disabled={isRunning} onPress={start} />}
      footer={
        Boolean(items?.length) &&
        !isReadOnly && (
          <SelectionBar
            summary={`${countOf(folderCount, 'folder')}, ${formatBytes(bytes)}`}
            actionTitle="Clear selected"
            isEmpty={folderCount === 0}
            onAction={() => openReview(selection)}
          />
        )
      }
      items={items ?? []}
      keyOf={item => item.path}
      renderRow={item => (
        <CheckRow
          title={item.label}
          lines={[
            formatPath(item.path),
            item.protectedCount > 0 &&
              `${countOf(item.protectedCount, 'file')} in a folder that you protected`,
          ]}
          value={item.files.length > 0 ? formatBytes(item.sizeBytes) : undefined}
          isLocked={isReadOnly || item.files.length === 0}
          isTicked={selection.tickOf(item)}
          onPress={() => selection.set([item], selection.tickOf(item) !== true)}
        />
      )}
      below={
        usesAllFilesAccess && (
          <Footnote>
            Only an app itself, or Android’s Settings, can clear its private cache.
          </Footnote>
        )
      }
    >
      <ReadOnlyNote />
      {usesAllFilesAccess && <OtherAppsCaches onCleared={start} />}
      {progress && (
        <ProgressCard
          title="Looking for caches"
          lines={[`${countOf(progress.folderCount, 'folder')} found`]}
          onCancel={cancel}
        />
      )}
      <Banner kind="error" message={error} />
      {!items && !isRunning && (
        <EmptyState
          icon={TOOL_ICONS.cache}
          title="Find cache folders"
          body="Apps make these files again when they need them."
        >
          <Button title="Scan" onPress={start} />
        </EmptyState>
      )}
      {items?.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title="No reachable cache"
          body="The cache folders that this app can reach are empty."
        />
      )}
    </ListScreen>
  );
}
