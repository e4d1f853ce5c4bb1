import type { ReactElement } from 'react';

import { TapShield } from '@/components/ui/TapShield';
import {
  closeSheet,
  useOperation,
  useSheetClosedCount,
  useSheetSubject,
  type SheetSubject,
} from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';
import { itemCountOf } from '@/services/operations/plan/plan';
import { Review } from '@/services/operations/selection/review';

import { ProgressPage } from './ProgressPage';
import { ResultPage } from './ResultPage';
import { ReviewPage } from './ReviewPage';
import { Sheet } from './Sheet';

/** The pictures and places of a result, which opens on its progress and cannot grow later. */
const SUMMARY_ROWS = 1;
/** A move's way, its free space and where it goes. */
const MOVE_ROWS = 2;

function rowCountOf(subject: NonNullable<SheetSubject>): number {
  if (subject === 'progress') return SUMMARY_ROWS;
  if (subject instanceof Review)
    return (
      itemCountOf(subject.offered) +
      (subject.offered.stayingFolders?.length ?? 0) +
      (subject.moveTargets.length > 0 ? MOVE_ROWS : 0)
    );
  return (
    SUMMARY_ROWS +
    subject.failures.length +
    subject.alreadyGone.length +
    subject.stayedFolders.length
  );
}

export function ReviewSheet(): ReactElement | null {
  const t = useWords();
  const subject = useSheetSubject();
  const { error, start, cancel } = useOperation();
  const closedCount = useSheetClosedCount();
  if (!subject) return closedCount > 0 ? <TapShield key={closedCount} /> : null;
  const isReview = subject instanceof Review;
  return (
    // A sheet that was swiped away cannot show the next subject, so each closing makes a new one.
    <Sheet
      key={closedCount}
      label={isReview ? t('review.title') : t('review.cleanup')}
      rowCount={rowCountOf(subject)}
      closesOnOutsideTap={isReview}
      onClose={closeSheet}
    >
      {isReview && <ReviewPage review={subject} error={error} onConfirm={() => start(subject)} />}
      {!isReview &&
        (subject === 'progress' ? (
          <ProgressPage onStop={cancel} />
        ) : (
          <ResultPage result={subject} />
        ))}
    </Sheet>
  );
}
