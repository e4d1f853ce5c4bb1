import { useMemo, useState, type ReactElement } from 'react';

import { MoveOutlook } from '@/components/move/MoveOutlook';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Viewer } from '@/components/viewer/Viewer';
import { useFreeAfterMove } from '@/hooks/useMove';
import { useProtection } from '@/hooks/useProtection';
import { closeSheet, useHasUnreadResult, useIsLockHeld, useReviewState } from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatCount } from '@/locales/format';
import { reasonAlone } from '@/locales/phrases';
import { itemCountOf } from '@/services/operations/plan/plan';
import { chosenPlanOf, type Review } from '@/services/operations/selection/review';
import type { FileEntry } from '@/types/storage';

import { GroupHeading, GroupTotals } from './GroupRows';
import { reviewItemsOf } from './reviewItems';
import { Pictures, Places } from './ReviewOverview';
import { ReviewRow } from './ReviewRow';
import { ReviewWays } from './ReviewWays';
import { SheetPage } from './Sheet';

const PATHS_AT_FIRST = 50;
/** Fewer rows say it all by themselves. */
const LEAST_FILES_SUMMED_UP = 4;

interface Props {
  review: Review;
  error: string | null;
  onConfirm(): void;
}

export function ReviewPage({ review, error, onConfirm }: Props): ReactElement {
  const t = useWords();
  const isLockHeld = useIsLockHeld();
  const hasUnreadResult = useHasUnreadResult();
  const { problem } = useProtection();
  const state = useReviewState(review);
  const { ways, action, isConfirming } = state;
  const { offered } = review;
  const [shownCount, setShownCount] = useState(PATHS_AT_FIRST);
  const [viewed, setViewed] = useState<FileEntry | null>(null);
  const items = useMemo(() => reviewItemsOf(review, shownCount), [review, shownCount]);
  const isGrouped = review.groupSizes.length > 0;
  const chosen = chosenPlanOf(state);
  const count = itemCountOf(chosen);
  const overview = action === 'delete' ? ways.overview : ways.untrashedOverview;
  const freeAfterMove = useFreeAfterMove(state);
  const lacksRoom = action === 'move' && (freeAfterMove === null || freeAfterMove < 0);
  const isHeldBack =
    isLockHeld || lacksRoom || problem === 'unreadable' || isConfirming || count === 0;

  return (
    <>
      <SheetPage
        title={t('review.title')}
        isCovered={viewed !== null}
        items={items}
        renderRow={item =>
          'heading' in item ? (
            <GroupHeading group={item.heading} />
          ) : (
            <ReviewRow review={review} item={item} onView={setViewed} />
          )
        }
        below={
          shownCount < itemCountOf(offered) && (
            <Button
              kind="soft"
              title={t('common.showAll', { total: itemCountOf(offered) })}
              onPress={() => setShownCount(Infinity)}
            />
          )
        }
        buttons={
          <>
            <Button grow kind="soft" title={t('common.cancel')} onPress={closeSheet} />
            <Button
              grow
              kind={action === 'delete' ? 'danger' : 'primary'}
              title={t('review.confirm')}
              disabled={isHeldBack}
              onPress={onConfirm}
            />
          </>
        }
      >
        <Figures
          figures={[
            [t('review.itemCaption', { count }), formatCount(count)],
            [t('common.size'), formatBytes(overview.bytes)],
          ]}
        />
        <ReviewWays review={review} />
        <ProtectionProblem />
        <Banner kind="error" message={error ?? (isLockHeld && reasonAlone('BUSY'))} />
        <Banner kind="success" message={hasUnreadResult && t('review.resultWaits')} />
        {chosen.target && <MoveOutlook state={state} target={chosen.target} />}
        {isGrouped && <GroupTotals groups={overview.groups} />}
        {!isGrouped && offered.files.length >= LEAST_FILES_SUMMED_UP && (
          <>
            <Pictures files={chosen.files} onView={setViewed} />
            {action !== 'move' && <Places label={t('review.from')} folders={overview.folders} />}
            <Section label={t('review.each')} />
          </>
        )}
      </SheetPage>
      {viewed && (
        <Viewer
          first={viewed}
          reel={{
            files: offered.files,
            isMarked: file => review.selection.tickOf(file) === true,
            mark: (files, isMarked) => files.forEach(file => review.set(file, isMarked)),
          }}
          marked={{ fileCount: ways.delete.files.length, bytes: ways.overview.bytes }}
          onClose={() => setViewed(null)}
        />
      )}
    </>
  );
}
