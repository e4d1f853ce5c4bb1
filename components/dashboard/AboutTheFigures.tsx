import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAccess } from '@/hooks/useAccess';
import { useShownScan } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { countOf } from '@/locales/format';
import type { ScanSnapshot } from '@/services/platform/records/schemas';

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

export function AboutTheFigures(): ReactElement {
  const { isPrimary } = useVolume().volume;
  const { isGranted } = useAccess();
  const { snapshot } = useShownScan();
  return (
    <>
      {snapshot && isGranted && <Text variant="caption">{coverageOf(snapshot)}</Text>}
      <Text variant="caption">
        {isPrimary
          ? 'Installed apps and Android itself cannot be scanned, and count under Other. The total is below the size on the box because Android keeps a part for itself.'
          : 'The total is below the size on the box because formatting takes a part.'}
      </Text>
    </>
  );
}
