import { useState, type ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { ScanStatus } from '@/components/scan/ScanStatus';
import { WiderScanButton } from '@/components/scan/WiderScanButton';
import { Footnote } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useGrowth } from '@/hooks/useGrowth';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { nameOf } from '@/services/platform/device/paths';
import { NOTABLE_CHANGE_BYTES, type Growth } from '@/services/storage/growth/findGrowth';

import { hiddenPartOf, leftOutOf } from './growthWords';

function NewFileList({ path, grown }: { path: string | null; grown?: Growth }): ReactElement {
  const t = useWords();
  const formatPath = usePathFormat();
  // The list keeps the bounds that it opened with, though a removal may change which folders are named.
  const [opened] = useState(grown);
  const leftOut = opened && leftOutOf(opened);
  const hidden = grown && hiddenPartOf(grown);
  return (
    <FileListScreen
      title={
        path ? t('changes.newIn', { folder: nameOf(formatPath(path)) }) : t('changes.newFiles')
      }
      tone="amber"
      filter={{ isNew: true, ...(path && { beneath: [path], outside: opened?.outside }) }}
      rules={leftOut ? [leftOut] : []}
      intro={
        <>
          {grown && grown.removedBytes >= NOTABLE_CHANGE_BYTES && (
            <Footnote>
              {t('changes.removed', {
                removed: formatBytes(grown.removedBytes),
                size: formatBytes(grown.bytes),
              })}
            </Footnote>
          )}
          {hidden && <Footnote>{hidden}</Footnote>}
          {hidden && <WiderScanButton into="hidden" />}
        </>
      }
      whenEmpty={{ title: t('changes.emptyTitle'), body: t('changes.emptyBody') }}
    />
  );
}

/** The files behind one row of What changed or, without a path, all that are new. */
export function NewFilesScreen({ path }: { path: string | null }): ReactElement {
  const t = useWords();
  const growth = useGrowth();
  return growth ? (
    <NewFileList path={path} grown={growth.folders.find(folder => folder.path === path)} />
  ) : (
    <Screen title={t('changes.newFiles')}>
      <ScanStatus />
    </Screen>
  );
}
