import { useEffect, useState, type ReactElement } from 'react';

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
import { MOST_TILES, type HeatmapTile } from '@/services/tools/heatmap/heatmapLevel';

import { HeatLegend } from './HeatLegend';
import { MapCaption } from './MapCaption';
import { Treemap } from './Treemap';

export function HeatmapScreen(): ReactElement {
  const t = useWords();
  const trail = useFolderTrail(useVolume().volume.root);
  const { data: listing } = useIndexQuery(['heatmap', trail.path], (index, context) =>
    listFolder(index, trail.path, MOST_TILES, context)
  );
  const { start } = useScan();
  // The saved scan shows at once, and a new one runs behind it.
  useEffect(() => start(), [start]);
  const [inspected, setInspected] = useState<{ tile: HeatmapTile; within: typeof listing } | null>(
    null
  );
  const inspect = (tile: HeatmapTile): void => setInspected({ tile, within: listing });

  function open(tile: HeatmapTile): void {
    if (!tile.child) openFolderList(trail.path);
    else if (isFolder(tile.child)) trail.open(tile.child.path);
    else inspect(tile);
  }

  const footer = listing && (
    <>
      <MapCaption tile={inspected?.within === listing ? inspected.tile : undefined} />
      <Button
        kind="soft"
        icon="list"
        title={t('heatmap.openInList')}
        onPress={() => openFolderList(trail.path)}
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
          <Treemap listing={listing} onPress={open} onLongPress={inspect} />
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
