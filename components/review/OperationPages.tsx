import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Row } from '@/components/ui/Row';
import { closeSheet, useOperationProgress } from '@/hooks/useReview';
import { usePathFormat } from '@/hooks/useVolume';
import { countOf, formatBytes, formatCount } from '@/locales/format';
import type { StayingFolder } from '@/services/operations/plan/plan';
import type { OperationResult } from '@/services/operations/runner/account';
import { REASONS, type ReasonCode } from '@/services/platform/errors/reasons';

import { SheetPage } from './Sheet';

export function ProgressPage({ onStop }: { onStop(): void }): ReactElement {
  const { done, total } = useOperationProgress() ?? { done: 0, total: 0 };
  const [isStopping, setIsStopping] = useState(false);
  const stop = (): void => {
    setIsStopping(true);
    onStop();
  };
  return (
    <SheetPage
      title="Cleanup in progress"
      items={[]}
      renderRow={() => <></>}
      buttons={
        <>
          <Button grow kind="soft" title="Hide" onPress={closeSheet} />
          <Button grow title="Stop" disabled={isStopping} onPress={stop} />
        </>
      }
    >
      <ProgressCard
        title={isStopping ? 'Stopping' : 'Removing'}
        lines={[`${formatCount(done)} of ${formatCount(total)}`]}
        share={done / Math.max(1, total)}
      />
    </SheetPage>
  );
}

export function whyStopped(reason: ReasonCode): string {
  return reason === 'CANCELLED' ? 'You stopped it' : REASONS[reason];
}

const WHY_IT_STAYED: Record<StayingFolder['reason'], string> = {
  standard: 'This folder stays, since Android or a sync app expects it',
  protected: 'This folder stays, since you protected it',
  hidden: 'This folder stays, since it holds hidden items',
  unscanned: 'This folder stays, since the scan could not see all of it',
  filled: 'This folder stays, since something was added after the scan',
};

function titleOf({
  stoppedBy,
  failures,
  doneCount,
  stayedFolders,
  alreadyGone,
}: OperationResult): string {
  if (stoppedBy) return 'Stopped';
  if (failures.length > 0) return doneCount === 0 ? 'Nothing was removed' : 'Some were not removed';
  if (doneCount === 0 && alreadyGone.length > 0) return 'Already gone';
  return stayedFolders.length > 0 ? 'Removed what was listed' : 'All removed';
}

export function ResultPage({ summary }: { summary: OperationResult }): ReactElement {
  const formatPath = usePathFormat();
  const { itemCount, doneCount, freedBytes, failures, alreadyGone, stayedFolders, stoppedBy } =
    summary;
  const untriedCount = itemCount - doneCount - failures.length - alreadyGone.length;
  const lines = [
    ...failures.map(({ path, reason }) => ({ path, note: REASONS[reason] })),
    ...stayedFolders.map(({ path, reason }) => ({ path, note: WHY_IT_STAYED[reason] })),
    ...alreadyGone.map(path => ({ path, note: 'already gone' })),
  ];
  return (
    <SheetPage
      title={titleOf(summary)}
      items={lines}
      renderRow={({ path, note }) => <Row title={formatPath(path)} lines={[note]} />}
      buttons={<Button grow title="Done" onPress={closeSheet} />}
    >
      <Figures
        figures={[
          ['Removed', formatCount(doneCount)],
          ['Freed', formatBytes(freedBytes)],
          ['Failed', formatCount(failures.length)],
        ]}
      />
      <Banner
        message={
          stoppedBy && `${whyStopped(stoppedBy)}, so ${countOf(untriedCount, 'item')} stayed.`
        }
      />
      {!stoppedBy && failures.length + stayedFolders.length === 0 && (
        <Banner kind="success" message="Your storage figures are up to date." />
      )}
    </SheetPage>
  );
}
