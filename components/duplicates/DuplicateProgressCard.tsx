import type { ReactElement } from 'react';

import { ScanProgressCard } from '@/components/scan/ScanStatus';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useDuplicateProgress, useDuplicateSearch } from '@/hooks/useDuplicates';
import { useWords } from '@/hooks/useWords';

export function DuplicateProgressCard(): ReactElement | null {
  const t = useWords();
  const { cancel } = useDuplicateSearch();
  const progress = useDuplicateProgress();
  if (!progress) return null;
  const { phase, done, total } = progress;
  if (phase === 'scan') return <ScanProgressCard onCancel={cancel} />;
  return (
    <ProgressCard
      title={t(`duplicates.phases.${phase}`)}
      lines={total > 0 ? [t('duplicates.progress', { done, count: total })] : []}
      share={total > 0 ? done / total : undefined}
      onCancel={cancel}
    />
  );
}
