import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { Breadcrumb } from '@/components/folders/Breadcrumb';
import { TOOL_ICONS } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { openFolderList, useFolderTrail } from '@/hooks/useFolderTrail';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { useScan } from '@/hooks/useScan';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { isFolder } from '@/services/storage/fileIndex/folderNode';
import { listFolder } from '@/services/storage/query/listFolder';
import { layOutLevel, MOST_TILES, type HeatmapTile } from '@/services/tools/heatmap/heatmapLevel';

import { HeatLegend } from './HeatLegend';
import { MapCaption } from './MapCaption';
import { Treemap } from './Treemap';

/** Names a tile in any scan's map. The one for all that is too small has no path. */
interface HeldTile {
  folder: string;
  path: string | undefined;
}

export function HeatmapScreen(): ReactElement {
  const t = useWords();
  const trail = useFolderTrail(useVolume().volume.root);
  const { data: listing } = useIndexQuery(['heatmap', trail.path], (index, context) =>
    listFolder(index, trail.path, MOST_TILES, context)
  );
  const { start } = useScan();
  // The saved scan shows at once, and a new one runs behind it.
  useEffect(() => start(), [start]);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const tiles = useMemo(
    () => (listing && width > 0 && height > 0 ? layOutLevel(listing, width, height) : []),
    [listing, width, height]
  );
  const [held, setHeld] = useState<HeldTile | null>(null);
  if (held && held.folder !== trail.path) setHeld(null);
  const inspect = ({ child }: HeatmapTile): void =>
    setHeld({ folder: trail.path, path: child?.path });
  const inspected = held ? tiles.find(({ child }) => child?.path === held.path) : undefined;
  const listedPath =
    inspected?.child && isFolder(inspected.child) ? inspected.child.path : trail.path;

  function open(tile: HeatmapTile): void {
    if (!tile.child) openFolderList(trail.path);
    else if (isFolder(tile.child)) trail.open(tile.child.path);
    else inspect(tile);
  }

  const footer = listing && (
    <>
      <MapCaption tile={inspected} />
      <Button
        kind="soft"
        icon="list"
        title={t('heatmap.openInList')}
        onPress={() => openFolderList(listedPath)}
      />
    </>
  );

  return (
    <Screen
      title={t('shell.tools.heatmap')}
      onBack={trail.back}
      action={<RescanButton />}
      footer={footer}
    >
      <ScanStatus hidesProgress={Boolean(listing)} />
      {listing !== undefined && <Breadcrumb trail={trail} />}
      {listing && listing.folder.sizeBytes > 0 ? (
        <>
          <Treemap tiles={tiles} onResize={setSize} onPress={open} onLongPress={inspect} />
          <HeatLegend />
        </>
      ) : (
        listing !== undefined && (
          <EmptyState
            icon={TOOL_ICONS.heatmap}
            title={t('heatmap.emptyTitle')}
            body={t('heatmap.emptyBody')}
          />
        )
      )}
    </Screen>
  );
}
