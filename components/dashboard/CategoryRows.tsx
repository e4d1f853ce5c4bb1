import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LIST_ICONS } from '@/components/icons';
import { whyIncomplete } from '@/components/scan/whyIncomplete';
import { Banner } from '@/components/ui/Banner';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useBreakdown, type ShownBreakdown } from '@/hooks/useBreakdown';
import { useScanResults } from '@/hooks/useScan';
import { countOf, formatBytes, formatChange } from '@/services/format/format';
import type { ScanSnapshot } from '@/services/records/schemas';
import { changesBetween, previousComparable } from '@/services/scan/snapshots';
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
  const { snapshots, snapshot } = useScanResults();
  if (!breakdown) {
    return (
      <EmptyState
        icon={{ icon: 'pie-chart-outline', tone: 'green' }}
        title="Run a scan to see storage"
        body="A scan only reads names and sizes. It changes nothing."
      />
    );
  }
  const stored = breakdown.isLive ? undefined : snapshot;
  const previous = stored && previousComparable(snapshots, stored);
  const changes = previous && changesBetween(previous, stored);
  const latest = snapshots.find(({ volumeId }) => volumeId === stored?.volumeId);

  return (
    <Section label="Categories">
      <Banner message={stored && whyIncomplete(stored)} />
      <Banner
        message={
          latest?.status === 'cancelled' &&
          latest !== stored &&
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
                `${formatChange(changes[category])} since the scan before`,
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
