import type { ReactElement } from 'react';

import { whyShredFailed } from '@/components/failureWords';
import { TOOL_ICONS } from '@/components/icons';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Screen } from '@/components/ui/Screen';
import { openShredHistory } from '@/hooks/useHistory';
import { useShredder, useShredProgress } from '@/hooks/useShredder';
import { useWords } from '@/hooks/useWords';
import { formatPercent, quoteName } from '@/locales/format';
import type { ShredJob } from '@/services/platform/records/schemas';

import { ShredForm } from './ShredForm';

function ShredProgressCard({ onCancel }: { onCancel(): void }): ReactElement | null {
  const t = useWords();
  const job = useShredProgress();
  if (!job) return null;
  const isOverwriting = job.status === 'queued' || job.status === 'overwriting';
  return (
    <ProgressCard
      title={
        isOverwriting
          ? t('shred.pass', { current: Math.max(1, job.currentPass), total: job.passes })
          : t('shred.finishing')
      }
      lines={[formatPercent(job.progress * 100), job.fileName]}
      share={job.progress}
      onCancel={isOverwriting ? onCancel : undefined}
    />
  );
}

function Outcome({ job }: { job: ShredJob }): ReactElement {
  const t = useWords();
  if (job.status === 'done')
    return <Banner kind="success" message={t('shred.done', { name: quoteName(job.fileName) })} />;
  const reason = whyShredFailed(job) ?? t('reasons.CANCELLED');
  // The file that is there now is not the one that was written to.
  if (job.error === 'REPLACED')
    return <Banner kind="error" message={t('common.reasonAlone', { reason })} />;
  const message = t(job.partlyOverwritten ? 'shred.stoppedDamaged' : 'shred.stoppedUntouched', {
    reason,
  });
  return <Banner kind="error" message={message} />;
}

export function ShredderScreen(): ReactElement {
  const t = useWords();
  const { target, isRunning, finished, error, choose, start, startUnrecorded, cancel } =
    useShredder();
  return (
    <Screen title={t('shell.tools.shredder')}>
      <ProtectionProblem />
      <ShredProgressCard onCancel={cancel} />
      {finished && <Outcome job={finished} />}
      {finished?.error === 'UNRECORDED' && (
        <Button kind="danger" title={t('shred.startAnyway')} onPress={startUnrecorded} />
      )}
      <Banner kind="error" message={error} />
      {/* Each file is confirmed afresh. */}
      {target && <ShredForm key={target.path} target={target} onStart={start} />}
      {!target && !isRunning && (
        <EmptyState
          icon={TOOL_ICONS.shredder}
          title={t('shred.introTitle')}
          body={t('shred.introBody')}
        >
          <Button title={t('shred.choose')} onPress={choose} />
        </EmptyState>
      )}
      <Footnote>{t('shred.bestEffort')}</Footnote>
      <ButtonRow>
        {target && <Button grow kind="soft" title={t('shred.choose')} onPress={choose} />}
        <Button
          grow
          kind="soft"
          icon="time-outline"
          title={t('shell.tabs.history')}
          onPress={openShredHistory}
        />
      </ButtonRow>
    </Screen>
  );
}
