import { useMemo, useState, type ReactElement } from 'react';

import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useProtection } from '@/hooks/useProtection';
import { closeReview, useCleanup, useIsLockHeld, useReviewedPlan } from '@/hooks/useReview';
import { usePathFormat } from '@/hooks/useVolume';
import type { CleanupSummary } from '@/services/cleanup/cleaner';
import { itemCountOf, type RemovalPlan } from '@/services/cleanup/plan';
import { formatBytes, formatCount } from '@/services/format/format';
import { bytesOf } from '@/services/sums';
import { BUSY } from '@/services/tasks/destructiveLock';

import { CleanupProgressCard } from './CleanupProgressCard';
import { Sheet, type SheetContent, type SheetLine } from './Sheet';

const PATHS_AT_FIRST = 50;

function progressContent(): SheetContent {
  return {
    title: 'Cleanup in progress',
    header: (
      <>
        <CleanupProgressCard />
        <Text variant="caption">This goes on if you close the sheet.</Text>
      </>
    ),
    lines: [],
    buttons: <Button grow kind="soft" title="Hide" onPress={closeReview} />,
  };
}

function summaryContent(
  summary: CleanupSummary,
  formatPath: (path: string) => string
): SheetContent {
  const { removedCount, freedBytes, failures, hasLeftovers } = summary;
  const outcome = removedCount === 0 ? 'Nothing was removed' : 'Some were not removed';
  return {
    title:
      failures.length === 0 ? (hasLeftovers ? 'Removed what was listed' : 'All removed') : outcome,
    header: (
      <>
        <Figures
          figures={[
            ['Removed', formatCount(removedCount)],
            ['Freed', formatBytes(freedBytes)],
            ['Failed', formatCount(failures.length)],
          ]}
        />
        <Banner
          message={
            hasLeftovers &&
            'A folder stayed, because it holds hidden, protected or new items that were not in the list.'
          }
        />
        {failures.length === 0 ? (
          <Banner kind="success" message="Your storage figures are up to date." />
        ) : (
          <Banner message="The items below were left alone. A new scan shows them as they are now." />
        )}
      </>
    ),
    lines: failures.map(({ path, reason }) => ({ text: formatPath(path), note: reason })),
    buttons: <Button grow title="Done" onPress={closeReview} />,
  };
}

function PlanSheet({ plan }: { plan: RemovalPlan }): ReactElement {
  const cleanup = useCleanup(plan);
  const isLockHeld = useIsLockHeld();
  const { problem } = useProtection();
  const formatPath = usePathFormat();
  const [expandedPlan, setExpandedPlan] = useState<RemovalPlan | null>(null);
  const count = itemCountOf(plan);
  const shownCount = expandedPlan === plan ? count : PATHS_AT_FIRST;
  const lines = useMemo(
    (): SheetLine[] => [
      ...plan.files
        .slice(0, shownCount)
        .map(({ path, sizeBytes }) => ({ text: formatPath(path), note: formatBytes(sizeBytes) })),
      ...plan.folders.slice(0, shownCount).map(path => ({
        text: formatPath(path),
        note: plan.wholeFolders ? 'Folder, once it is empty' : 'Empty folder',
      })),
    ],
    [plan, shownCount, formatPath]
  );

  const review: SheetContent = {
    title: 'Review',
    header: (
      <>
        <Figures
          figures={[
            [count === 1 ? 'Item' : 'Items', formatCount(count)],
            ['Size', formatBytes(bytesOf(plan.files))],
          ]}
        />
        <Banner message="Removal is permanent. Nothing goes to a trash, and it cannot be undone." />
        <ProtectionProblem />
        <Banner kind="error" message={cleanup.error ?? (isLockHeld && BUSY)} />
      </>
    ),
    lines,
    below: shownCount < count && (
      <Button
        kind="soft"
        title={`Show all ${formatCount(count)}`}
        onPress={() => setExpandedPlan(plan)}
      />
    ),
    buttons: (
      <>
        <Button grow kind="soft" title="Cancel" onPress={closeReview} />
        <Button
          grow
          kind="danger"
          title="Confirm"
          disabled={isLockHeld || problem === 'unreadable'}
          onPress={cleanup.confirm}
        />
      </>
    ),
  };
  const underWay = cleanup.isRunning ? progressContent() : review;
  return (
    <Sheet
      {...(cleanup.summary ? summaryContent(cleanup.summary, formatPath) : underWay)}
      onClose={closeReview}
    />
  );
}

export function ReviewSheet(): ReactElement | null {
  const plan = useReviewedPlan();
  return plan && <PlanSheet plan={plan} />;
}
