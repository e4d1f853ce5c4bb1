import type { ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { ProtectButton, ProtectionNote } from '@/components/protection/ProtectFolder';
import { useFolderTrail } from '@/hooks/useFolderTrail';
import { useVolume } from '@/hooks/useVolume';
import { nameOf } from '@/services/device/paths';
import type { Sort } from '@/services/query/firstRows';

import { Breadcrumb } from './Breadcrumb';

/** Without a path, the volume's root. */
export function FolderScreen({ path, sort }: { path: string | null; sort: Sort }): ReactElement {
  const { volume } = useVolume();
  const trail = useFolderTrail(path ?? volume.root);
  return (
    <FileListScreen
      title={trail.path === volume.root ? volume.label : nameOf(trail.path)}
      filter={sort === 'largest' ? { inFolder: trail.path } : { beneath: [trail.path] }}
      sort={sort}
      action={<ProtectButton path={trail.path} />}
    >
      <Breadcrumb trail={trail} />
      <ProtectionNote path={trail.path} />
    </FileListScreen>
  );
}
