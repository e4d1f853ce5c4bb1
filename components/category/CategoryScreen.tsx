import { useState, type ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useScanResults } from '@/hooks/useScan';
import { breakdownOf } from '@/services/categories/breakdown';
import { FACETS, isSamePart, type PartName } from '@/services/categories/fileClass';
import { formatBytes, formatChange, formatCount } from '@/services/format/format';
import { changesBetween, previousComparable } from '@/services/scan/snapshots';
import type { Category } from '@/types/storage';

import { NotScannedSection } from './NotScannedSection';
import { PartBars } from './PartBars';

function CategoryFigures({ category }: { category: Category }): ReactElement | null {
  const { snapshots, snapshot } = useScanResults();
  if (!snapshot) return null;
  const { bytes, fileCount } = snapshot.totals[category];
  const previous = previousComparable(snapshots, snapshot);
  const figures: [string, string][] =
    category === 'other'
      ? [
          ['Other files', formatBytes(bytes)],
          ['Not scanned', formatBytes(breakdownOf(snapshot).unscannedBytes)],
        ]
      : [
          ['Size', formatBytes(bytes)],
          ['Files', formatCount(fileCount)],
        ];
  if (previous) {
    const change = changesBetween(previous, snapshot)[category];
    figures.push(['Change', change === 0 ? 'None' : formatChange(change)]);
  }
  return (
    <Card>
      <Figures figures={figures} />
      {category === 'apps' && (
        <Text variant="caption">
          Installers, and the app folders that Android lets this app read. Installed apps are
          counted under Other.
        </Text>
      )}
    </Card>
  );
}

export function CategoryScreen({ category }: { category: Category }): ReactElement {
  const { snapshot, details } = useScanResults();
  const [picked, setPicked] = useState<PartName | null>(null);
  const parts = details?.parts.filter(part => part.category === category) ?? [];
  // Once its last file is deleted, a part has no row left to switch its filter off.
  const filter = picked && parts.some(part => isSamePart(part, picked)) ? picked : null;

  return (
    <FileListScreen id={category} part={filter}>
      <CategoryFigures category={category} />
      {category === 'other' && snapshot && (
        <NotScannedSection snapshot={snapshot} refusedFolders={details?.refusedFolders ?? []} />
      )}
      {FACETS.map(facet => (
        <PartBars
          key={facet}
          parts={parts.filter(part => part.facet === facet)}
          filter={filter}
          onFilter={setPicked}
        />
      ))}
    </FileListScreen>
  );
}
