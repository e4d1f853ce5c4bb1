import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { Card, RowGroup } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useBaseline, useShownScan } from '@/hooks/useScan';
import { formatBytes, formatChange, formatCount } from '@/locales/format';
import { breakdownOf } from '@/services/storage/categories/breakdown';
import { changesBetween } from '@/services/storage/scan/snapshots';
import type { Category } from '@/types/storage';

import { NotScannedSection } from './NotScannedSection';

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
          [fileCount === 1 ? 'File' : 'Files', formatCount(fileCount)],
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
  const { title, tone } = LIST_ICONS[category];
  const ofOther = category === 'other' && snapshot;
  const refusedFolders = index?.refusedFolders.map(id => index.folders.pathOf(id)) ?? [];

  return (
    <FileListScreen
      title={title}
      tone={tone}
      filter={{ category }}
      whenEmpty={{
        title: 'No files here',
        body: snapshot?.showHidden
          ? 'This category is empty.'
          : 'Hidden files are listed only with Show hidden files on.',
      }}
      renderIntro={showBreakdown =>
        ofOther && (
          <RowGroup>
            <Row
              title="Not scanned"
              value={formatBytes(breakdownOf(ofOther).unscannedBytes)}
              onPress={showBreakdown}
            />
          </RowGroup>
        )
      }
      details={
        <>
          <CategoryFigures category={category} />
          {ofOther && <NotScannedSection snapshot={ofOther} refusedFolders={refusedFolders} />}
        </>
      }
    />
  );
}
