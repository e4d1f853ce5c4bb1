import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { ProtectButton, ProtectionNote } from '@/components/protection/ProtectFolder';
import { WiderScanButton } from '@/components/scan/WiderScanButton';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useFolderNode } from '@/hooks/useFileList';
import { useFolderTrail } from '@/hooks/useFolderTrail';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { volumeNameOf } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';

import { Breadcrumb } from './Breadcrumb';
import { TickedAboveNote } from './TickedAboveNote';

/** Without a path, the volume's root. */
export function FolderScreen({ path }: { path: string | null }): ReactElement {
  const t = useWords();
  const { volume, lists } = useVolume();
  const trail = useFolderTrail(path ?? volume.root);
  const folder = useFolderNode(trail.path);
  const above = lists.tickedAbove(trail.path);
  const count = folder?.unmeasuredCount ?? 0;
  const whyEmpty = folder ? (folder.unread ?? (count > 0 ? 'hidden' : 'empty')) : 'missing';
  return (
    <FileListScreen
      title={trail.path === volume.root ? volumeNameOf(volume) : nameOf(trail.path)}
      filter={{ beneath: [trail.path] }}
      trail={trail}
      action={folder ? <ProtectButton path={trail.path} /> : false}
      whenEmpty={{ title: t('files.emptyFolderTitle'), body: t(`files.emptyFolder.${whyEmpty}`) }}
      below={
        count > 0 && (
          <RowGroup>
            <Row
              title={t('notScanned.unmeasured', { count })}
              lines={[t('notScanned.turnsOnHidden')]}
            >
              <WiderScanButton into="hidden" />
            </Row>
          </RowGroup>
        )
      }
      pinned={<Breadcrumb trail={trail} />}
      intro={
        <>
          <ProtectionNote path={trail.path} />
          {above && <TickedAboveNote path={trail.path} above={above} />}
        </>
      }
    />
  );
}
