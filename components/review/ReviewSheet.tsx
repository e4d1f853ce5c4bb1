import type { ReactElement } from 'react';

import { closeSheet, useCleanup, useSheetSubject } from '@/hooks/useReview';
import { itemCountOf } from '@/services/cleanup/plan';

import { ProgressPage, ResultPage } from './CleanupPages';
import { ReviewPage } from './ReviewPage';
import { Sheet } from './Sheet';

export function ReviewSheet(): ReactElement | null {
  const subject = useSheetSubject();
  const { result, error, start, cancel } = useCleanup();
  if (!subject) return null;
  const isReview = subject !== 'cleanup';
  const rowCount = isReview
    ? itemCountOf(subject)
    : (result?.failures.length ?? 0) + (result?.alreadyGone.length ?? 0);
  return (
    <Sheet
      label={isReview ? 'Review' : 'Cleanup'}
      rowCount={rowCount}
      closesOnOutsideTap={isReview}
      onClose={closeSheet}
    >
      {isReview && <ReviewPage plan={subject} error={error} onConfirm={start} />}
      {!isReview && (result ? <ResultPage summary={result} /> : <ProgressPage onStop={cancel} />)}
    </Sheet>
  );
}
