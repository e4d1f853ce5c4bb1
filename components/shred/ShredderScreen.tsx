import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TOOL_ICONS } from '@/components/icons';
import { ProtectionProblem } from '@/components/protection/ProtectionProblem';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Screen } from '@/components/ui/Screen';
import { useShredder, useShredProgress } from '@/hooks/useShredder';
import { quoteName } from '@/locales/format';
import type { ShredJob } from '@/services/platform/records/schemas';
import { failureOf } from '@/services/tools/shred/shredHistory';

import { ShredForm } from './ShredForm';

function ShredProgressCard({ onCancel }: { onCancel(): void }): ReactElement | null {
  const job = useShredProgress();
  if (!job) return null;
  const isOverwriting = job.status === 'queued' || job.status === 'overwriting';
  return (
    <ProgressCard
      title={isOverwriting ? `Pass ${Math.max(1, job.currentPass)}/${job.passes}` : 'Finishing'}
      lines={[`${Math.floor(job.progress * 100)}%`, job.fileName]}
      share={job.progress}
      onCancel={isOverwriting ? onCancel : undefined}
    />
  );
}

function Outcome({ job }: { job: ShredJob }): ReactElement {
  if (job.status === 'done')
    return (
      <Banner kind="success" message={`${quoteName(job.fileName)} was overwritten and deleted.`} />
    );
  // The file that is there now is not the one that was written to.
  if (job.error === 'REPLACED') return <Banner kind="error" message={`${failureOf(job)}.`} />;
  const state = job.partlyOverwritten
    ? 'The file is partly overwritten.'
    : 'This attempt wrote nothing to it.';
  return <Banner kind="error" message={`${failureOf(job) ?? 'Cancelled'}. ${state}`} />;
}

export function ShredderScreen(): ReactElement {
  const { target, isRunning, finished, error, choose, start, startUnrecorded, cancel } =
    useShredder();
  return (
    <Screen title={TOOL_ICONS.shredder.title}>
      <ProtectionProblem />
      <ShredProgressCard onCancel={cancel} />
      {finished && <Outcome job={finished} />}
      {finished?.error === 'UNRECORDED' && (
        <Button kind="danger" title="Shred anyway" onPress={startUnrecorded} />
      )}
      <Banner kind="error" message={error} />
      {/* Each file is confirmed afresh. */}
      {target && <ShredForm key={target.path} target={target} onStart={start} />}
      {!target && !isRunning && (
        <EmptyState
          icon={TOOL_ICONS.shredder}
          title="Destroy a file"
          body="The shredder overwrites a file’s contents, then deletes it."
        >
          <Button title="Choose file" onPress={choose} />
        </EmptyState>
      )}
      <Footnote>
        Flash storage may keep old copies where no app can reach them, so overwriting is
        best-effort.
      </Footnote>
      <ButtonRow>
        {target && <Button grow kind="soft" title="Choose file" onPress={choose} />}
        <Button
          grow
          kind="soft"
          icon="time-outline"
          title="History"
          onPress={() => router.dismissTo('/history')}
        />
      </ButtonRow>
    </Screen>
  );
}
