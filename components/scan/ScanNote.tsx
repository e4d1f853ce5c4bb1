import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Footnote } from '@/components/ui/Card';
import { useNow } from '@/hooks/useNow';
import { useScanHistory, useShownScan } from '@/hooks/useScan';
import { useWords } from '@/hooks/useWords';
import { formatAge, joinSentences } from '@/locales/phrases';
import type { ScanSnapshot } from '@/services/platform/records/schemas';

const FRESH_MS = 3_600_000;

function whyIncomplete(t: TFunction, snapshot: ScanSnapshot): string | null {
  const { reachedLimit, status, tooDeepCount, depthUsed } = snapshot;
  if (reachedLimit) return t('scan.reachedLimit');
  if (status === 'cancelled') return t('scan.cancelled');
  return tooDeepCount > 0 && depthUsed !== null ? t('scan.tooDeep', { depth: depthUsed }) : null;
}

/** For every screen that shows something of a scan: the shown one, unless another is given. */
export function IncompleteScanNote({ scan }: { scan?: ScanSnapshot }): ReactElement {
  const t = useWords();
  const shown = useShownScan().snapshot;
  const snapshot = scan ?? shown;
  const [latest] = useScanHistory();
  const later = shown && latest?.order > shown.order && latest.status;
  const message =
    snapshot &&
    joinSentences([
      (later === 'cancelled' || later === 'failed') && t(`scan.laterOne.${later}`),
      whyIncomplete(t, snapshot),
    ]);
  return <Banner message={message} />;
}

export function ScanAgeNote(): ReactElement | null {
  const t = useWords();
  const finishedAt = useShownScan().snapshot?.finishedAt;
  const now = useNow();
  if (!finishedAt || Math.abs(now - finishedAt) <= FRESH_MS) return null;
  return <Footnote>{t('scan.scanned', { age: formatAge(finishedAt, now) })}</Footnote>;
}
