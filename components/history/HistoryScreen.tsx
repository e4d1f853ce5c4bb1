import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { services } from '@/hooks/appServices';
import { forgetSettled } from '@/hooks/useTask';
import { formatCount } from '@/services/format/format';
import { KEPT_JOBS } from '@/services/records/collection';
import type { ShredJob } from '@/services/records/schemas';
import { reasonOf } from '@/services/tasks/errors';

import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactElement {
  const { items } = useStore(services.shredHistory.jobs.state);
  const { mutate, error, failureCount } = useMutation({
    mutationFn: (entries: ShredJob[]) => services.shredHistory.delete(entries),
    // The Shredder's last result names a file too.
    onSuccess: () => forgetSettled(services.shredder.task.name),
  });

  return (
    <ListScreen
      isTab
      title="History"
      eyebrow="Shred jobs"
      action={
        items.length > 0 && (
          <Button kind="soft" title="Clear history" onPress={() => mutate(items)} />
        )
      }
      items={items}
      keyOf={job => job.id}
      // A new key closes a row that was swiped open: when it is recycled, or was not deleted.
      renderRow={job => (
        <HistoryRow key={`${job.id}/${failureCount}`} job={job} onDelete={() => mutate([job])} />
      )}
      below={
        items.length > 0 && (
          <Footnote>
            Swipe an entry to delete it. The last {formatCount(KEPT_JOBS)} are kept.
          </Footnote>
        )
      }
    >
      <Banner kind="error" message={error && reasonOf(error)} />
      {items.length === 0 && (
        <EmptyState
          icon={{ icon: 'time-outline', tone: 'green' }}
          title="No shred jobs yet"
          body="Files that you destroy with the Shredder are listed here."
        />
      )}
    </ListScreen>
  );
}
