import type { ReactElement } from 'react';

import { ALL_CLEAR_ICON } from '@/components/icons';
import { ReadOnlyNote } from '@/components/protection/ReadOnlyNote';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figures } from '@/components/ui/Figures';
import { ListScreen, Screen } from '@/components/ui/Screen';
import { useDuplicates } from '@/hooks/useDuplicates';
import { useVolume } from '@/hooks/useVolume';
import { formatBytes, formatCount } from '@/locales/format';
import { reclaimableBytesOf } from '@/services/tools/duplicates/groups';

import { CopyRow } from './CopyRow';
import { DuplicateSelectionBar } from './DuplicateSelectionBar';

const TITLE = 'Identical copies';

export function DuplicateGroupScreen({ groupId }: { groupId: string }): ReactElement {
  const { result, keepRule, refusal, setMark } = useDuplicates();
  const { isReadOnly } = useVolume().volume;
  const group = result?.groups.find(({ id }) => id === groupId);

  if (!group) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title="No extra copies left"
          body="Go back to see the other groups."
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={TITLE}
      footer={
        !isReadOnly && <DuplicateSelectionBar groups={[group]} groupId={groupId} rule={keepRule} />
      }
      items={group.copies}
      keyOf={copy => copy.path}
      renderRow={copy => (
        <CopyRow
          copy={copy}
          rule={keepRule}
          refusal={refusal?.path === copy.path && refusal.message}
          onMark={isReadOnly ? null : keeps => setMark(groupId, copy.path, keeps)}
        />
      )}
    >
      <ReadOnlyNote />
      <Card>
        <Figures
          figures={[
            ['Copies', formatCount(group.copies.length)],
            ['Each', formatBytes(group.sizeBytes)],
            ['Reclaimable', formatBytes(reclaimableBytesOf(group, keepRule))],
          ]}
        />
      </Card>
      <Banner
        message={
          group.isLeftOut &&
          "You left this group out of the list's selection. Only the button here removes from it."
        }
      />
    </ListScreen>
  );
}
