import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Thumbnail } from '@/components/files/Thumbnail';
import { ALL_CLEAR_LOOK, TOOL_LOOKS } from '@/components/looks';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { useRun } from '@/hooks/useRun';
import { useVolume } from '@/hooks/useVolume';
import { nameOf } from '@/services/device/paths';
import { reclaimableBytesOf, type DuplicateGroup } from '@/services/duplicates/groups';
import { countOf, formatBytes } from '@/services/format/format';

import { DuplicateProgressCard } from './DuplicateProgressCard';
import { DuplicateSelectionBar } from './DuplicateSelectionBar';

function GroupRow({ group }: { group: DuplicateGroup }): ReactElement {
  const { id, members, sizeBytes } = group;
  return (
    <Row
      clamp
      leading={<Thumbnail file={members[0]} />}
      title={nameOf(members[0].path)}
      lines={[
        `${countOf(members.length, 'copy', 'copies')}, ${formatBytes(sizeBytes)} each`,
        `${formatBytes(reclaimableBytesOf(group))} reclaimable`,
      ]}
      onPress={() => router.push(`/duplicates/${id}`)}
    />
  );
}

export function DuplicatesScreen(): ReactElement {
  const { duplicates } = useVolume();
  const { result } = useStore(duplicates.state);
  const search = useRun(duplicates.run, () => duplicates.find());
  const groups = result?.groups ?? [];

  return (
    <ListScreen
      title={TOOL_LOOKS.duplicates.title}
      action={result && <IconButton icon="refresh" label="Scan again" onPress={search.start} />}
      footer={groups.length > 0 && <DuplicateSelectionBar groups={groups} />}
      items={groups}
      keyOf={group => group.id}
      renderRow={group => <GroupRow group={group} />}
    >
      <DuplicateProgressCard />
      <Banner kind="error" message={search.error} />
      {!result && !search.isRunning && (
        <EmptyState
          look={TOOL_LOOKS.duplicates}
          title="Find identical files"
          body="Files are compared by their contents, not their names. One copy of each always stays."
        >
          <Button title="Scan" onPress={search.start} />
        </EmptyState>
      )}
      {result && result.skippedCount > 0 && (
        <Banner
          message={`Skipped ${countOf(result.skippedCount, 'file')} that could not be read or had changed.`}
        />
      )}
      {result?.groups.length === 0 && (
        <EmptyState
          look={ALL_CLEAR_LOOK}
          title="No duplicates"
          body="No two scanned files have the same contents."
        />
      )}
      {groups.length > 0 && (
        <Footnote>
          {countOf(groups.length, 'group')}. Copies not marked Keep are selected for removal. Open a
          group to choose.
        </Footnote>
      )}
    </ListScreen>
  );
}
