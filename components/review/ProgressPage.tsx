import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { closeSheet, useOperationProgress } from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { shareDoneOf } from '@/services/operations/runner/account';

import { SheetPage } from './Sheet';

/** In coarse steps, so that it does not flicker. */
function timeLeftOf(t: TFunction, seconds: number): string {
  return seconds < 55
    ? t('move.left.second', { count: 5 * Math.ceil(seconds / 5) })
    : t('move.left.minute', { count: Math.round(seconds / 60) });
}

export function ProgressPage({ onStop }: { onStop(): void }): ReactElement {
  const t = useWords();
  const progress = useOperationProgress();
  const {
    action = 'delete',
    done = 0,
    total = 0,
    doneBytes = 0,
    totalBytes = 0,
    secondsLeft,
  } = progress ?? {};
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
        title={isStopping ? t('review.stopping') : t(`review.running.${action}`)}
        lines={[
          t('common.progress', { done, total }),
          t('review.bytesProgress', {
            done: formatBytes(doneBytes),
            total: formatBytes(totalBytes),
          }),
          ...(secondsLeft ? [timeLeftOf(t, secondsLeft)] : []),
        ]}
        share={progress ? shareDoneOf(progress) : 0}
      />
      {action === 'move' && <Footnote>{t('move.keepItIn')}</Footnote>}
    </SheetPage>
  );
}
