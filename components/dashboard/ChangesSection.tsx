import type { ReactElement } from 'react';

import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { openFolderList } from '@/hooks/useFolderTrail';
import { useScanResults } from '@/hooks/useScan';
import { usePathFormat } from '@/hooks/useVolume';
import { nameOf, parentOf } from '@/services/device/paths';
import { formatChange, formatDateTime } from '@/services/format/format';
import { previousComparable, usageHistory } from '@/services/scan/snapshots';

import { UsageChart } from './UsageChart';

export function ChangesSection(): ReactElement | null {
  const { snapshots, snapshot, details } = useScanResults();
  const formatPath = usePathFormat();
  const history = snapshot ? usageHistory(snapshots, snapshot.volumeId) : [];
  if (!snapshot || history.length < 2) return null;
  const previous = previousComparable(snapshots, snapshot);
  const since = previous && `since the scan of ${formatDateTime(previous.startedAt)}`;
  const growth = details?.growth ?? [];

  return (
    <Section label="What changed">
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
      {since && details && (
        <Footnote>
          {growth.length > 0
            ? `The folders that grew most ${since}.`
            : `No folder stands out ${since}.`}
        </Footnote>
      )}
      <UsageChart history={history} />
    </Section>
  );
}
