import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { closeSheet, useOperationProgress } from '@/hooks/useReview';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';

import { SheetPage } from './Sheet';

export function ProgressPage({ onStop }: { onStop(): void }): ReactElement {
  const t = useWords();
  const {
    action = 'delete',
    done = 0,
    total = 0,
    doneBytes = 0,
    totalBytes = 0,
  } = useOperationProgress() ?? {};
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
        ]}
        share={done / Math.max(1, total)}
      />
    </SheetPage>
  );
}
