import type { ReactElement } from 'react';

import { ScanProgressCard } from '@/components/scan/ScanStatus';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useDuplicateProgress, useDuplicateSearch } from '@/hooks/useDuplicates';
import { countOf, formatCount } from '@/locales/format';

const PHASE_TITLES = { size: 'Size grouping', partial: 'Partial hash', full: 'Full hash' };

export function DuplicateProgressCard(): ReactElement | null {
  const { cancel } = useDuplicateSearch();
  const progress = useDuplicateProgress();
  if (!progress) return null;
  const { phase, done, total } = progress;
  if (phase === 'scan') return <ScanProgressCard onCancel={cancel} />;
  return (
    <ProgressCard
      title={PHASE_TITLES[phase]}
      lines={total > 0 ? [`${formatCount(done)} of ${countOf(total, 'file')}`] : []}
      share={total > 0 ? done / total : undefined}
      onCancel={cancel}
    />
  );
}
