import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_ICONS } from '@/components/icons';
import { IncompleteScanNote } from '@/components/scan/ScanNote';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useBreakdown, type ShownBreakdown } from '@/hooks/useBreakdown';
import { useBaseline, useScanHistory, useShownScan } from '@/hooks/useScan';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatChange, formatDay, formatPercent } from '@/locales/format';
import { joinSentences } from '@/locales/phrases';
import { changesBetween, isUsable } from '@/services/storage/scan/snapshots';
import { space } from '@/theme/layout';
import type { Category } from '@/types/storage';

function describe(
  t: TFunction,
  category: Category,
  { totals, unscannedBytes }: ShownBreakdown
): string {
  if (category === 'other' && unscannedBytes > 0)
    return t('dashboard.notScanned', { size: formatBytes(unscannedBytes) });
  return t('common.files', { count: totals[category].fileCount });
}

export function CategoryRows(): ReactElement {
  const t = useWords();
  const breakdown = useBreakdown();
  const { snapshot: stored, index, isLoading } = useShownScan();
  const history = useScanHistory();
  const baseline = useBaseline();
  if (!breakdown) {
    const wasLost = history.some(isUsable);
    return (
      <EmptyState
        icon={{ icon: 'pie-chart-outline', tone: 'green' }}
        title={wasLost ? t('dashboard.lostScanTitle') : t('dashboard.firstScan')}
        body={joinSentences([wasLost && t('dashboard.lostScanBody'), t('scan.harmless')])}
      />
    );
  }
  const changes = baseline && stored && changesBetween(baseline, stored);

  return (
    <>
      <IncompleteScanNote />
      <Banner message={stored && !index && !isLoading && t('dashboard.figuresOnly')} />
      <RowGroup>
        {breakdown.rows.map(({ category, bytes, percent }) => (
          <Row
            key={category}
            icon={LIST_ICONS[category]}
            title={t(`category.names.${category}`)}
            lines={[
              describe(t, category, breakdown),
              changes &&
                changes[category] !== 0 &&
                t('dashboard.changeSince', {
                  change: formatChange(changes[category]),
                  day: formatDay(baseline.startedAt),
                }),
            ]}
            value={formatBytes(bytes)}
            valueNote={formatPercent(percent)}
            style={styles.row}
            onPress={() => router.push(`/category/${category}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.small } });
