import { useMemo, type ReactElement } from 'react';

import { FileRow } from '@/components/files/FileRow';
import { FileSelectionBar } from '@/components/files/FileSelectionBar';
import { FOLDER_ICON } from '@/components/icons';
import { ProtectedBadge } from '@/components/protection/ProtectedBadge';
import { ProtectButton, ProtectionNote } from '@/components/protection/ProtectFolder';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Bar } from '@/components/ui/Bar';
import { Footnote } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { useFileSelection } from '@/hooks/useFileSelection';
import { useFolder } from '@/hooks/useFolder';
import { useFolderTrail } from '@/hooks/useFolderTrail';
import { usePalette } from '@/hooks/usePalette';
import { useProtectorOf } from '@/hooks/useProtection';
import { useIndex } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { nameOf } from '@/services/device/paths';
import {
  isFolder,
  listFolder,
  type FolderListing,
  type FolderNode,
} from '@/services/fileIndex/folderListing';
import { countOf, formatBytes } from '@/services/format/format';

import { Breadcrumb } from './Breadcrumb';

const WHY_UNREAD = { refused: 'Closed by Android, so not scanned', tooDeep: 'Past the scan depth' };

function contentsOf({ unread, itemCount }: FolderNode): string {
  return unread ? WHY_UNREAD[unread] : countOf(itemCount, 'item');
}

function NothingToList({ listing }: { listing: FolderListing | null }): ReactElement {
  const unread = listing?.folder.unread;
  const body = !listing
    ? 'This folder was not in the last scan. It may have been moved or removed.'
    : `${unread ? WHY_UNREAD[unread] : 'The scan found nothing to list in this folder'}.`;
  return <EmptyState icon={FOLDER_ICON} title="Nothing to list" body={body} />;
}

/** A folder's children by size. Without a path, the volume's root. */
export function FolderScreen({ path }: { path: string | null }): ReactElement {
  const { green } = usePalette().tones;
  const { volume } = useVolume();
  const trail = useFolderTrail(path ?? volume.root);
  const current = useIndex('shown');
  const folder = useFolder(current, trail.path);
  const listing = useMemo(() => folder && listFolder(folder.index, folder.id), [folder]);
  const protectorOf = useProtectorOf();
  const selection = useFileSelection();

  function renderChild(ref: number): ReactElement {
    if (!listing) return <></>;
    const child = listing.childOf(ref);
    const bar = (
      <Bar
        segments={[
          {
            share: child.sizeBytes / listing.childOf(listing.refs[0]).sizeBytes,
            color: green.solid,
          },
        ]}
      />
    );
    if (!isFolder(child)) {
      return (
        <FileRow isInItsFolder file={child} selection={selection}>
          {bar}
        </FileRow>
      );
    }
    return (
      <Row
        clamp
        icon={FOLDER_ICON}
        title={nameOf(child.path)}
        lines={[contentsOf(child)]}
        value={child.unread ? undefined : formatBytes(child.sizeBytes)}
        onPress={() => trail.open(child.path)}
      >
        {protectorOf(child.path) && <ProtectedBadge />}
        {bar}
      </Row>
    );
  }

  const unnamed = listing?.unnamed;
  return (
    <ListScreen
      title={trail.path === volume.root ? volume.label : nameOf(trail.path)}
      onBack={trail.back}
      action={
        <>
          {listing && <ProtectButton path={trail.path} />}
          <RescanButton />
        </>
      }
      footer={selection.files.length > 0 && <FileSelectionBar selection={selection} />}
      listKey={trail.path}
      items={listing?.refs ?? []}
      keyOf={String}
      renderRow={renderChild}
      below={
        unnamed &&
        unnamed.fileCount > 0 && (
          <Footnote>
            Also here: {countOf(unnamed.fileCount, 'hidden file')}, {formatBytes(unnamed.bytes)}.
          </Footnote>
        )
      }
    >
      <Breadcrumb trail={trail} />
      <ProtectionNote path={trail.path} />
      <ScanStatus isEmpty={!current} />
      {current && !listing?.refs.length && <NothingToList listing={listing} />}
      {listing && listing.refs.length > 0 && (
        <Footnote>
          {formatBytes(listing.folder.sizeBytes)} in {contentsOf(listing.folder)}
        </Footnote>
      )}
    </ListScreen>
  );
}
