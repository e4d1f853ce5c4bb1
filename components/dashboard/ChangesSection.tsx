import type { ReactElement } from 'react';

import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { openFolderList } from '@/hooks/useFolderTrail';
import { useGrowth } from '@/hooks/useIndexQuery';
import { useBaseline, useScanHistory, useShownScan } from '@/hooks/useScan';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatChange, formatDateTime } from '@/locales/format';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { isUsable } from '@/services/storage/scan/snapshots';

import { UsageChart } from './UsageChart';

export function ChangesSection(): ReactElement | null {
  const t = useWords();
  const { snapshot } = useShownScan();
  const history = useScanHistory().filter(isUsable);
  const baseline = useBaseline();
  const found = useGrowth();
  const formatPath = usePathFormat();
  if (!snapshot || history.length < 2) return null;
  const since = baseline && { time: formatDateTime(baseline.startedAt) };
  const growth = found ?? [];

  return (
    <Section label={t('dashboard.changes.title')}>
      {growth.length > 0 && (
        <RowGroup>
          {growth.map(({ path, bytes }) => (
            <Row
              key={path}
              clamp
              icon={{ icon: 'trending-up-outline', tone: 'amber' }}
              title={nameOf(formatPath(path))}
              lines={[parentOf(formatPath(path)) || null]}
              value={formatChange(bytes)}
              onPress={() => openFolderList(path)}
            />
          ))}
        </RowGroup>
      )}
      {since && found && (
        <Footnote>
          {growth.length > 0
            ? t('dashboard.changes.grewMost', since)
            : t('dashboard.changes.noneGrew', since)}
        </Footnote>
      )}
      <UsageChart scans={history} />
    </Section>
  );
}
