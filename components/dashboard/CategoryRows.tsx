import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_ICONS } from '@/components/icons';
import { IncompleteScanNote } from '@/components/scan/ScanNote';
import { SCAN_IS_HARMLESS } from '@/components/scan/ScanStatus';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useBreakdown, type ShownBreakdown } from '@/hooks/useBreakdown';
import { useBaseline, useScanHistory, useShownScan } from '@/hooks/useScan';
import { countOf, formatBytes, formatChange, formatDay } from '@/locales/format';
import { changesBetween, isUsable } from '@/services/storage/scan/snapshots';
import { space } from '@/theme/layout';
import type { Category } from '@/types/storage';

function describe(category: Category, { totals, unscannedBytes }: ShownBreakdown): string {
  if (category === 'other' && unscannedBytes > 0)
    return `${formatBytes(unscannedBytes)} not scanned`;
  return countOf(totals[category].fileCount, 'file');
}

export function CategoryRows(): ReactElement {
  const breakdown = useBreakdown();
  const { snapshot: stored, index, isLoading } = useShownScan();
  const history = useScanHistory();
  const baseline = useBaseline();
  if (!breakdown) {
    const wasLost = history.some(isUsable);
    return (
      <EmptyState
        icon={{ icon: 'pie-chart-outline', tone: 'green' }}
        title={wasLost ? 'This needs a new scan' : 'Run a scan to see storage'}
        body={wasLost ? `The last one could not be kept. ${SCAN_IS_HARMLESS}` : SCAN_IS_HARMLESS}
      />
    );
  }
  const changes = baseline && stored && changesBetween(baseline, stored);
  const [latest] = history;

  return (
    <>
      <IncompleteScanNote />
      <Banner
        message={
          latest?.status === 'cancelled' &&
          stored &&
          latest.order > stored.order &&
          'The last scan was cancelled, so these figures are from an earlier one.'
        }
      />
      <Banner
        message={
          stored && !index && !isLoading && 'Scan once to list the files behind these figures.'
        }
      />
      <RowGroup>
        {breakdown.rows.map(({ category, bytes, percent }) => (
          <Row
            key={category}
            icon={LIST_ICONS[category]}
            title={LIST_ICONS[category].title}
            lines={[
              describe(category, breakdown),
              changes &&
                changes[category] !== 0 &&
                `${formatChange(changes[category])} since ${formatDay(baseline.startedAt)}`,
            ]}
            value={formatBytes(bytes)}
            valueNote={`${percent}%`}
            style={styles.row}
            onPress={() => router.push(`/category/${category}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.small } });
