import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Footnote } from '@/components/ui/Card';
import { useNow } from '@/hooks/useNow';
import { useShownScan } from '@/hooks/useScan';
import { formatAge } from '@/locales/format';
import type { ScanSnapshot } from '@/services/platform/records/schemas';
import { ENTRY_LIMIT_MESSAGE } from '@/services/storage/fileIndex/walkInto';

const FRESH_MS = 3_600_000;

function whyIncomplete({
  reachedLimit,
  status,
  tooDeepCount,
  depthUsed,
}: ScanSnapshot): string | null {
  if (reachedLimit) return ENTRY_LIMIT_MESSAGE;
  if (status === 'cancelled')
    return 'This scan was cancelled before it ended, so files are missing here.';
  return tooDeepCount > 0
    ? `This scan stopped at depth ${depthUsed}, so all that lies deeper is missing here.`
    : null;
}

/** For every screen that shows something of a scan: the shown one, unless another is given. */
export function IncompleteScanNote({ scan }: { scan?: ScanSnapshot }): ReactElement {
  const shown = useShownScan().snapshot;
  const snapshot = scan ?? shown;
  return <Banner message={snapshot && whyIncomplete(snapshot)} />;
}

export function ScanAgeNote(): ReactElement | null {
  const finishedAt = useShownScan().snapshot?.finishedAt;
  const now = useNow();
  if (!finishedAt || Math.abs(now - finishedAt) <= FRESH_MS) return null;
  return <Footnote>Scanned {formatAge(finishedAt, now)}.</Footnote>;
}
