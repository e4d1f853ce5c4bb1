import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { LIST_ICONS } from '@/components/icons';
import { NotScannedRow } from '@/components/notScanned/NotScannedRow';
import { Card, RowGroup } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useBaseline, useShownScan } from '@/hooks/useScan';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatChange, formatCount } from '@/locales/format';
import { breakdownOf } from '@/services/storage/categories/breakdown';
import { changesBetween } from '@/services/storage/scan/snapshots';
import type { Category } from '@/types/storage';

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
  const { snapshot } = useShownScan();
  const { tone } = LIST_ICONS[category];

  return (
    <FileListScreen
      title={t(`category.names.${category}`)}
      tone={tone}
      filter={{ category }}
      whenEmpty={{
        title: t('files.emptyTitle'),
        body: snapshot?.showHidden ? t('category.empty') : t('category.emptyUnlessHidden'),
      }}
      intro={
        (category === 'other' || category === 'apps') && (
          <RowGroup>
            <NotScannedRow
              icon={undefined}
              {...(category === 'apps' && { title: t('category.installedApps'), value: undefined })}
            />
          </RowGroup>
        )
      }
      details={<CategoryFigures category={category} />}
    />
  );
}
