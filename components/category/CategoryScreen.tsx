import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { Card, RowGroup } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useBaseline, useShownScan } from '@/hooks/useScan';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatChange, formatCount } from '@/locales/format';
import { breakdownOf } from '@/services/storage/categories/breakdown';
import { changesBetween } from '@/services/storage/scan/snapshots';
import type { Category } from '@/types/storage';

import { NotScannedSection } from './NotScannedSection';

function CategoryFigures({ category }: { category: Category }): ReactElement | null {
  const t = useWords();
  const { snapshot } = useShownScan();
  const previous = useBaseline();
  if (!snapshot) return null;
  const { bytes, fileCount } = snapshot.totals[category];
  const figures: [string, string][] =
    category === 'other'
      ? [
          [t('category.otherFiles'), formatBytes(bytes)],
          [t('category.notScanned'), formatBytes(breakdownOf(snapshot).unscannedBytes)],
        ]
      : [
          [t('common.size'), formatBytes(bytes)],
          [t('category.fileCaption', { count: fileCount }), formatCount(fileCount)],
        ];
  if (previous) {
    const change = changesBetween(previous, snapshot)[category];
    figures.push([
      t('category.change'),
      change === 0 ? t('category.noChange') : formatChange(change),
    ]);
  }
  return (
    <Card>
      <Figures figures={figures} />
      {category === 'apps' && <Text variant="caption">{t('category.aboutApps')}</Text>}
    </Card>
  );
}

export function CategoryScreen({ category }: { category: Category }): ReactElement {
  const t = useWords();
  const { snapshot, index } = useShownScan();
  const { tone } = LIST_ICONS[category];
  const ofOther = category === 'other' && snapshot;
  const refusedFolders = index?.refusedFolders.map(id => index.folders.pathOf(id)) ?? [];

  return (
    <FileListScreen
      title={t(`category.names.${category}`)}
      tone={tone}
      filter={{ category }}
      whenEmpty={{
        title: t('files.emptyTitle'),
        body: snapshot?.showHidden ? t('category.empty') : t('category.emptyUnlessHidden'),
      }}
      renderIntro={
        !ofOther
          ? undefined
          : showBreakdown => (
              <RowGroup>
                <Row
                  title={t('category.notScanned')}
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
