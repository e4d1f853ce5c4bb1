import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Card';
import { useNow } from '@/hooks/useNow';
import { useShownScan } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatAge, joinSentences, volumeNameOf } from '@/locales/phrases';
import type { ScanSnapshot } from '@/services/platform/records/schemas';

/** A result outlives its screen and later scans, so it says where and when it was found. */
export function ResultAge({ searched }: { searched: ScanSnapshot }): ReactElement {
  const t = useWords();
  const volume = volumeNameOf(useVolume().volume);
  const age = formatAge(searched.finishedAt ?? searched.startedAt, useNow());
  const { snapshot } = useShownScan();
  const isBehind = snapshot && snapshot.order > searched.order;
  return (
    <Footnote>
      {joinSentences([
        t('duplicates.searched', { volume, age }),
        isBehind && t('duplicates.behindScan'),
      ])}
    </Footnote>
  );
}
