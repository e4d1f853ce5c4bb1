import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ALL_CLEAR_LOOK } from '@/components/looks';
import { Banner } from '@/components/ui/Banner';
import { Card, Section } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figures } from '@/components/ui/Figures';
import { ListScreen, Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { reclaimableBytesOf } from '@/services/duplicates/groups';
import { formatBytes, formatCount, formatDateTime } from '@/services/format/format';

import { DuplicateSelectionBar } from './DuplicateSelectionBar';

const TITLE = 'Identical copies';

export function DuplicateGroupScreen({ groupId }: { groupId: string }): ReactElement {
  const { duplicates } = useVolume();
  const group = useStore(duplicates.state, ({ result }) =>
    result?.groups.find(({ id }) => id === groupId)
  );
  const formatPath = usePathFormat();
  const [lastTap, setLastTap] = useState<{ path: string; refusal: string | null } | null>(null);

  if (!group) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          look={ALL_CLEAR_LOOK}
          title="No extra copies left"
          body="Go back to see the other groups."
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={TITLE}
      footer={<DuplicateSelectionBar groups={[group]} />}
      items={group.members}
      keyOf={member => member.path}
      renderRow={({ path, modifiedAt, keep, risk }) => (
        <CheckRow
          isTicked={keep}
          title={formatPath(path)}
          lines={[
            formatDateTime(modifiedAt),
            risk > 0 && 'In an app, cache or hidden folder, where files can vanish',
          ]}
          control={{ label: `Keep ${formatPath(path)}, ${formatDateTime(modifiedAt)}` }}
          onPress={() => setLastTap({ path, refusal: duplicates.toggleKeep(groupId, path) })}
        >
          <Tag tone={keep ? 'green' : 'red'} title={keep ? 'Keep' : 'Remove'} />
          <Banner message={lastTap?.path === path && lastTap.refusal} />
        </CheckRow>
      )}
    >
      <Card>
        <Figures
          figures={[
            ['Copies', formatCount(group.members.length)],
            ['Each', formatBytes(group.sizeBytes)],
            ['Reclaimable', formatBytes(reclaimableBytesOf(group))],
          ]}
        />
      </Card>
      <Section label="Tick the copies to keep" />
    </ListScreen>
  );
}
