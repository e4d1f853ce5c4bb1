import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { NotScannedRow } from '@/components/notScanned/NotScannedRow';
import { FLUSH_ROW } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/hooks/useAccess';
import { useShownScan } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { joinSentences } from '@/locales/phrases';
import type { ScanSnapshot } from '@/services/platform/records/schemas';

function coverageOf(t: TFunction, snapshot: ScanSnapshot): string {
  const { fileCount, folderCount, skippedCount, hiddenFolderCount } = snapshot;
  const folders = t('common.folders', { count: folderCount });
  return joinSentences([
    t('dashboard.scanned', { count: fileCount, folders }),
    skippedCount > 0 && t('dashboard.skipped', { count: skippedCount }),
    hiddenFolderCount > 0 && t('dashboard.hiddenLeftOut', { count: hiddenFolderCount }),
  ]);
}

export function AboutTheFigures(): ReactElement {
  const t = useWords();
  const { isPrimary } = useVolume().volume;
  const { isGranted } = useAccess();
  const { snapshot } = useShownScan();
  return (
    <>
      {snapshot && isGranted && <Text variant="caption">{coverageOf(t, snapshot)}</Text>}
      <Text variant="caption">
        {isPrimary ? t('dashboard.aboutPhone') : t('dashboard.aboutCard')}
      </Text>
      {snapshot && isGranted && <NotScannedRow style={FLUSH_ROW} />}
    </>
  );
}
