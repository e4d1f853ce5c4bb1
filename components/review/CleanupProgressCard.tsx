import type { ReactElement } from 'react';

import { ProgressCard } from '@/components/ui/ProgressCard';
import { services } from '@/hooks/appServices';
import { useProgress } from '@/hooks/useTask';
import { formatCount } from '@/services/format/format';

export function CleanupProgressCard(): ReactElement | null {
  const progress = useProgress(services.cleaner.task);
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
