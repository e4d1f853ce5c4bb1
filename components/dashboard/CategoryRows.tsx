import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LIST_ICONS } from '@/components/icons';
import { IncompleteScanNote } from '@/components/scan/ScanNote';
import { SCAN_IS_HARMLESS } from '@/components/scan/ScanStatus';
import { Banner } from '@/components/ui/Banner';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useBreakdown, type ShownBreakdown } from '@/hooks/useBreakdown';
import { useBaseline, useScanHistory, useShownScan } from '@/hooks/useScan';
import { countOf, formatBytes, formatChange, formatDay } from '@/services/format/format';
import type { ScanSnapshot } from '@/services/records/schemas';
import { changesBetween, isUsable } from '@/services/scan/snapshots';
import type { Category } from '@/types/storage';

function describe(category: Category, { totals, unscannedBytes }: ShownBreakdown): string[] {
  if (category === 'other') {
    return [
      `Other files ${formatBytes(totals.other.bytes)}`,
      `Not scanned ${formatBytes(unscannedBytes)}`,
    ];
  }
  const count = countOf(totals[category].fileCount, 'file');
  return category === 'apps' ? [count, 'Installed apps are counted under Other'] : [count];
}

function coverageOf({
  fileCount,
  folderCount,
  skippedCount,
  hiddenFolderCount,
}: ScanSnapshot): string {
  return [
    `Scanned ${countOf(fileCount, 'file')} in ${countOf(folderCount, 'folder')}.`,
    skippedCount > 0 && `Skipped ${countOf(skippedCount, 'path')} that Android keeps closed.`,
    hiddenFolderCount > 0 && `Left out ${countOf(hiddenFolderCount, 'hidden folder')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function CategoryRows(): ReactElement {
  const breakdown = useBreakdown();
  const { snapshot: stored } = useShownScan();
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
    <Section label="Categories">
      <IncompleteScanNote />
      <Banner
        message={
          latest?.status === 'cancelled' &&
          stored &&
          latest.order > stored.order &&
          'The last scan was cancelled, so these figures are from an earlier one.'
        }
      />
      <RowGroup>
        {breakdown.rows.map(({ category, bytes, percent }) => (
          <Row
            key={category}
            icon={LIST_ICONS[category]}
            title={LIST_ICONS[category].title}
            lines={[
              ...describe(category, breakdown),
              changes &&
                changes[category] !== 0 &&
                `${formatChange(changes[category])} since ${formatDay(baseline.startedAt)}`,
            ]}
            value={formatBytes(bytes)}
            valueNote={`${percent}%`}
            onPress={() => router.push(`/category/${category}`)}
          />
        ))}
      </RowGroup>
      {stored && <Footnote>{coverageOf(stored)}</Footnote>}
    </Section>
  );
}
