import type { ReactElement } from 'react';

import { Places } from '@/components/review/ReviewOverview';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { useFreeAfterMove } from '@/hooks/useMove';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { volumeNameOf } from '@/locales/phrases';
import { movedFolderOf } from '@/services/operations/plan/move';
import type { ReviewState } from '@/services/operations/selection/review';
import type { Volume } from '@/types/storage';

interface Props {
  state: ReviewState;
  target: Volume;
}

function Room({ state, target }: Props): ReactElement {
  const t = useWords();
  const { volume: source, mounted } = useVolume();
  const freeAfter = useFreeAfterMove(state);
  const volume = volumeNameOf(target);
  if (!mounted.some(({ id }) => id === target.id))
    return <Banner kind="error" message={t('scan.volumeRemoved', { volume })} />;
  if (freeAfter === null) return <Banner message={t('move.measuring', { volume })} />;
  if (freeAfter < 0)
    return (
      <Banner
        kind="error"
        message={t('move.doesNotFit', { volume, size: formatBytes(-freeAfter) })}
      />
    );
  return (
    <Section label={t('move.freeAfterwards')}>
      <Figures
        figures={[
          [
            volumeNameOf(source),
            formatBytes(source.capacity.freeBytes + state.ways.untrashedOverview.bytes),
          ],
          [volume, formatBytes(freeAfter)],
        ]}
      />
    </Section>
  );
}

/** Whether the reviewed move fits, and where its files will lie. */
export function MoveOutlook({ state, target }: Props): ReactElement {
  const t = useWords();
  const { mounted } = useVolume();
  return (
    <>
      <Room state={state} target={target} />
      <Places
        label={t('move.to')}
        folders={state.ways.untrashedOverview.folders}
        shownPathOf={path => movedFolderOf(path, mounted, target)}
      />
    </>
  );
}
