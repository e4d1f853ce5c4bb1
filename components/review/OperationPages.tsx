import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';

import { whyStopped } from '@/components/failureWords';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Row } from '@/components/ui/Row';
import { closeSheet, useOperationProgress } from '@/hooks/useReview';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatCount } from '@/locales/format';
import type { OperationResult } from '@/services/operations/runner/account';

import { SheetPage } from './Sheet';

export function ProgressPage({ onStop }: { onStop(): void }): ReactElement {
  const t = useWords();
  const { done = 0, total = 0, doneBytes = 0, totalBytes = 0 } = useOperationProgress() ?? {};
  const [isStopping, setIsStopping] = useState(false);
  const stop = (): void => {
    setIsStopping(true);
    onStop();
  };
  return (
    <SheetPage
      title={t('review.inProgress')}
      items={[]}
      renderRow={() => <></>}
      buttons={
        <>
          <Button grow kind="soft" title={t('review.hide')} onPress={closeSheet} />
          <Button grow title={t('review.stop')} disabled={isStopping} onPress={stop} />
        </>
      }
    >
      <ProgressCard
        title={isStopping ? t('review.stopping') : t('review.removing')}
        lines={[
          t('common.progress', { done, total }),
          t('review.bytesProgress', {
            done: formatBytes(doneBytes),
            total: formatBytes(totalBytes),
          }),
        ]}
        share={done / Math.max(1, total)}
      />
    </SheetPage>
  );
}

function titleOf(t: TFunction, result: OperationResult): string {
  const { stoppedBy, failures, doneCount, stayedFolders, alreadyGone } = result;
  if (stoppedBy) return t('review.result.stopped');
  if (failures.length > 0)
    return doneCount === 0 ? t('review.result.noneRemoved') : t('review.result.someRemoved');
  if (doneCount === 0 && alreadyGone.length > 0) return t('review.result.allGone');
  return stayedFolders.length > 0
    ? t('review.result.listedRemoved')
    : t('review.result.allRemoved');
}

export function ResultPage({ summary }: { summary: OperationResult }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  const { itemCount, doneCount, freedBytes, failures, alreadyGone, stayedFolders, stoppedBy } =
    summary;
  const untriedCount = itemCount - doneCount - failures.length - alreadyGone.length;
  const lines = [
    ...failures.map(({ path, reason }) => ({ path, note: t(`reasons.${reason}`) })),
    ...stayedFolders.map(({ path, reason }) => ({ path, note: t(`review.folderStays.${reason}`) })),
    ...alreadyGone.map(path => ({ path, note: t('review.result.alreadyGone') })),
  ];
  return (
    <SheetPage
      title={titleOf(t, summary)}
      items={lines}
      renderRow={({ path, note }) => <Row title={formatPath(path)} lines={[note]} />}
      buttons={<Button grow title={t('review.result.done')} onPress={closeSheet} />}
    >
      <Figures
        figures={[
          [t('review.result.removed'), formatCount(doneCount)],
          [t('review.result.freed'), formatBytes(freedBytes)],
          [t('review.result.failed'), formatCount(failures.length)],
        ]}
      />
      <Banner
        message={
          stoppedBy &&
          t(stoppedBy === 'OUTCOME_UNKNOWN' ? 'common.reasonAlone' : 'review.result.untried', {
            reason: whyStopped(stoppedBy),
            count: untriedCount,
          })
        }
      />
      {!stoppedBy && failures.length + stayedFolders.length === 0 && (
        <Banner kind="success" message={t('review.result.upToDate')} />
      )}
    </SheetPage>
  );
}
