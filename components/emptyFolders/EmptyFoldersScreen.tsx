import { useState, type ReactElement } from 'react';

import { ALL_CLEAR_ICON, TOOL_ICONS } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { ListScreen, Screen } from '@/components/ui/Screen';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useEmptyFolders } from '@/hooks/useEmptyFolders';
import { openReview } from '@/hooks/useReview';
import { useIndex, type CurrentIndex } from '@/hooks/useScan';
import { usePathFormat } from '@/hooks/useVolume';
import { withRowToggled } from '@/services/emptyFolders/treeSelection';
import { countOf } from '@/services/format/format';
import { reasonOf } from '@/services/tasks/errors';
import { space } from '@/theme/layout';

const { title } = TOOL_ICONS['empty-folders'];
const DEEPEST_INDENT = 4;

function Checklist({ current }: { current: CurrentIndex }): ReactElement {
  const { data: rows = [], error, isPending, isSuccess } = useEmptyFolders(current);
  const formatPath = usePathFormat();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());

  return (
    <ListScreen
      title={title}
      action={<RescanButton />}
      footer={
        rows.length > 0 && (
          <SelectionBar
            summary={countOf(ticked.size, 'folder')}
            actionTitle="Remove selected"
            isEmpty={ticked.size === 0}
            onAction={() =>
              openReview({
                tool: 'emptyFolders',
                files: [],
                folders: rows.map(row => row.path).filter(path => ticked.has(path)),
              })
            }
          />
        )
      }
      items={rows}
      keyOf={row => row.path}
      renderRow={({ path, depth }, position) => (
        <CheckRow
          title={formatPath(path)}
          isTicked={ticked.has(path)}
          onPress={() => setTicked(withRowToggled(rows, ticked, position))}
          style={{ paddingLeft: space.screen * (1 + Math.min(depth, DEEPEST_INDENT)) }}
        />
      )}
    >
      <ScanStatus />
      {isPending && <ProgressCard title="Looking for empty folders" />}
      <Banner kind="error" message={error && reasonOf(error)} />
      {isSuccess && rows.length === 0 && (
        <EmptyState
          icon={ALL_CLEAR_ICON}
          title="No empty folders"
          body="Standard folders such as DCIM and Download are never offered."
        />
      )}
      {rows.length > 0 && (
        <>
          <ButtonRow>
            <Button
              grow
              kind="soft"
              title="Select all"
              onPress={() => setTicked(new Set(rows.map(row => row.path)))}
            />
            <Button grow kind="soft" title="Clear" onPress={() => setTicked(new Set())} />
          </ButtonRow>
          <Footnote>
            {countOf(rows.length, 'empty folder')}. Ticking one also ticks those inside it.
          </Footnote>
        </>
      )}
    </ListScreen>
  );
}

export function EmptyFoldersScreen(): ReactElement {
  const current = useIndex('todays');
  // New rows start unticked.
  if (current) return <Checklist key={current.revision} current={current} />;
  return (
    <Screen title={title}>
      <ScanStatus isEmpty />
    </Screen>
  );
}
