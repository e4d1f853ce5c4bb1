import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { useShredHistory } from '@/hooks/useShredHistory';
import { formatCount } from '@/services/format/format';
import { KEPT_JOBS } from '@/services/records/collection';

import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactElement {
  const { items, remove, error, failureCount } = useShredHistory();

  return (
    <ListScreen
      isTab
      title="History"
      eyebrow="Shred jobs"
      action={
        items.length > 0 && (
          <Button kind="softDanger" title="Clear history" onPress={() => remove(items)} />
        )
      }
      items={items}
      keyOf={job => job.id}
      // A new key closes a row that was swiped open: when it is recycled, or was not deleted.
      renderRow={job => (
        <HistoryRow key={`${job.id}/${failureCount}`} job={job} onDelete={() => remove([job])} />
      )}
      below={
        items.length > 0 && (
          <Footnote>
            Swipe an entry to delete it. The last {formatCount(KEPT_JOBS)} are kept.
          </Footnote>
        )
      }
    >
      <Banner kind="error" message={error} />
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
