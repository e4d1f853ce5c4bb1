import type { ReactElement } from 'react';

import { ProgressCard } from '@/components/ui/ProgressCard';
import { useCleanupProgress } from '@/hooks/useReview';
import { formatCount } from '@/services/format/format';

export function CleanupProgressCard(): ReactElement | null {
  const progress = useCleanupProgress();
  if (!progress) return null;
  const { done, total } = progress;
  return (
    <ProgressCard
      title="Removing"
      lines={[`${formatCount(done)} of ${formatCount(total)}`]}
      share={done / total}
    />
  );
}
