import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { sumOf } from '@/services/platform/sums';
import { reclaimableBytesOf, type DuplicateGroup } from '@/services/tools/duplicates/groups';

/** Explains the groups that free nothing only because the newest copy is kept too. */
export function KeptAsNewestNote({ groups }: { groups: DuplicateGroup[] }): ReactElement | null {
  const t = useWords();
  const held = groups.filter(
    ({ fates }) => fates.newest.spare.length === 0 && fates.original.spare.length > 0
  );
  if (held.length === 0) return null;
  const size = formatBytes(sumOf(held, group => reclaimableBytesOf(group, 'original')));
  const choice = t('duplicates.rules.original');
  return <Banner message={t('duplicates.keptAsNewest', { count: held.length, choice, size })} />;
}
