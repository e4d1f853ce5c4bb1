import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { WHY_UNREAD } from '@/components/files/FolderRow';
import { ProtectButton, ProtectionNote } from '@/components/protection/ProtectFolder';
import { useFolderNode } from '@/hooks/useFileList';
import { useFolderTrail } from '@/hooks/useFolderTrail';
import { useVolume } from '@/hooks/useVolume';
import { nameOf } from '@/services/platform/device/paths';
import type { Sort } from '@/services/storage/query/firstRows';

import { Breadcrumb } from './Breadcrumb';

/** Without a path, the volume's root. */
export function FolderScreen({ path, sort }: { path: string | null; sort: Sort }): ReactElement {
  const { volume } = useVolume();
  const trail = useFolderTrail(path ?? volume.root);
  const folder = useFolderNode(trail.path);
  const whyEmpty = !folder
    ? 'This folder is not in the last scan. It may have been moved or removed'
    : folder.unread
      ? WHY_UNREAD[folder.unread]
      : 'There is nothing to list in this folder';
  return (
    <FileListScreen
      title={trail.path === volume.root ? volume.label : nameOf(trail.path)}
      filter={{ beneath: [trail.path] }}
      sort={sort}
      trail={trail}
      action={folder ? <ProtectButton path={trail.path} /> : false}
      whenEmpty={{ title: 'Nothing to list', body: `${whyEmpty}.` }}
      renderIntro={() => (
        <>
          <Breadcrumb trail={trail} />
          <ProtectionNote path={trail.path} />
        </>
      )}
    />
  );
}
