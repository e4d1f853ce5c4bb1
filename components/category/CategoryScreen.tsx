import { useState, type ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { useBaseline, useShownScan } from '@/hooks/useScan';
import { breakdownOf } from '@/services/categories/breakdown';
import { labelOf } from '@/services/categories/fileClass';
import { formatBytes, formatChange, formatCount } from '@/services/format/format';
import type { FileFilter } from '@/services/query/fileFilter';
import { matchFiles } from '@/services/query/matchFiles';
import { partsOf } from '@/services/query/parts';
import { changesBetween } from '@/services/scan/snapshots';
import type { Category } from '@/types/storage';

import { NotScannedSection } from './NotScannedSection';
import { PartBars } from './PartBars';

function CategoryFigures({ category }: { category: Category }): ReactElement | null {
  const { snapshot } = useShownScan();
  const previous = useBaseline();
  if (!snapshot) return null;
  const { bytes, fileCount } = snapshot.totals[category];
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
  const { snapshot, index } = useShownScan();
  const [picked, setPicked] = useState<Pick<FileFilter, 'type' | 'source'>>({});
  const { data: parts } = useIndexQuery(['parts', category], function* (shown, context) {
    return yield* partsOf(yield* matchFiles(shown, { category }, context));
  });
  const { title, tone } = LIST_ICONS[category];

  return (
    <FileListScreen title={title} filter={{ category, ...picked }}>
      <CategoryFigures category={category} />
      {category === 'other' && snapshot && (
        <NotScannedSection
          snapshot={snapshot}
          refusedFolders={index?.refusedFolders.map(id => index.folders.pathOf(id)) ?? []}
        />
      )}
      <PartBars
        label="What it is made of"
        tone={tone}
        bars={(parts?.types ?? []).map(({ value, ...total }) => ({
          ...total,
          label: labelOf(value),
          onPress: () => setPicked({ ...picked, type: picked.type === value ? undefined : value }),
        }))}
      />
      <PartBars
        label="Where it came from"
        tone={tone}
        bars={(parts?.sources ?? []).map(({ value, ...total }) => ({
          ...total,
          label: value ?? 'Elsewhere',
          onPress: () =>
            setPicked({ ...picked, source: picked.source === value ? undefined : value }),
        }))}
      />
    </FileListScreen>
  );
}
