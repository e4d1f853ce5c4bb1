import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ALL_CLEAR_ICON, TOOL_ICONS } from '@/components/icons';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { ListScreen } from '@/components/ui/Screen';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { services } from '@/hooks/appServices';
import { openReview } from '@/hooks/useReview';
import { useProgress, useTask } from '@/hooks/useTask';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { planForFiles } from '@/services/cleanup/plan';
import { countOf, formatBytes } from '@/services/format/format';
import { bytesOf } from '@/services/sums';

export function CacheScreen(): ReactElement {
  const { cache } = useVolume();
  const { items } = useStore(cache.state);
  const { start, cancel, error, isRunning } = useTask(cache.task, () => cache.find());
  const progress = useProgress(cache.task);
  const formatPath = usePathFormat();
  const [ticked, setTicked] = useState<string[]>([]);
  const selected = items?.filter(({ path }) => ticked.includes(path)) ?? [];

  // Caches change all the time, and the walk is short.
  useEffect(() => start(), [start]);

  return (
    <ListScreen
      title={TOOL_ICONS.cache.title}
      action={<IconButton icon="refresh" label="Scan again" disabled={isRunning} onPress={start} />}
      footer={
        Boolean(items?.length) && (
          <SelectionBar
            summary={`${countOf(selected.length, 'folder')}, ${formatBytes(bytesOf(selected))}`}
            actionTitle="Clear selected"
            isEmpty={selected.length === 0}
            onAction={() =>
              openReview(
                planForFiles(
                  'cache',
                  selected.flatMap(item => item.files)
                )
              )
            }
          />
        )
      }
      items={items ?? []}
      keyOf={item => item.path}
      renderRow={({ path, label, sizeBytes }) => (
        <CheckRow
          title={label}
          lines={[formatPath(path)]}
          value={formatBytes(sizeBytes)}
          isTicked={ticked.includes(path)}
          onPress={() =>
            setTicked(
              ticked.includes(path) ? ticked.filter(other => other !== path) : [...ticked, path]
            )
          }
        />
      )}
      below={
        services.device.usesAllFilesAccess && (
          <Footnote>
            Since Android 11, only an app itself or Android’s Settings can clear its private cache.
          </Footnote>
        )
      }
    >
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
