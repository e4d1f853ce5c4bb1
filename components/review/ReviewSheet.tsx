import type { ReactElement } from 'react';

import { TapShield } from '@/components/ui/TapShield';
import { closeSheet, useOperation, useSheetClosedCount, useSheetSubject } from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';
import { itemCountOf } from '@/services/operations/plan/plan';

import { ProgressPage, ResultPage } from './OperationPages';
import { ReviewPage } from './ReviewPage';
import { Sheet } from './Sheet';

export function ReviewSheet(): ReactElement | null {
  const t = useWords();
  const subject = useSheetSubject();
  const { result, error, start, cancel } = useOperation();
  const closedCount = useSheetClosedCount();
  if (!subject) return closedCount > 0 ? <TapShield key={closedCount} /> : null;
  const isReview = subject !== 'operation';
  const rowCount = isReview
    ? itemCountOf(subject.offered) + (subject.offered.stayingFolders?.length ?? 0)
    : result
      ? result.failures.length + result.alreadyGone.length + result.stayedFolders.length
      : 0;
  return (
    <Sheet
      label={isReview ? t('review.title') : t('review.cleanup')}
      rowCount={rowCount}
      closesOnOutsideTap={isReview}
      onClose={closeSheet}
    >
      {isReview && <ReviewPage review={subject} error={error} onConfirm={() => start(subject)} />}
      {!isReview && (result ? <ResultPage summary={result} /> : <ProgressPage onStop={cancel} />)}
    </Sheet>
  );
}
