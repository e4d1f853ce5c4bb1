import { useEffect, useState, type ReactElement } from 'react';

import { Breadcrumb } from '@/components/folders/Breadcrumb';
import { TOOL_ICONS } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { openFolderList, useFolderTrail } from '@/hooks/useFolderTrail';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { useScan } from '@/hooks/useScan';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { isFolder } from '@/services/fileIndex/folderNode';
import { countOf, formatBytes } from '@/services/format/format';
import { MOST_TILES, type HeatmapTile } from '@/services/heatmap/heatmapLevel';
import { listFolder } from '@/services/query/listFolder';

import { HeatLegend } from './HeatLegend';
import { titleOf, Treemap } from './Treemap';

function TileDetails({ tile }: { tile: HeatmapTile }): ReactElement {
  const formatPath = usePathFormat();
  const { child, sizeBytes, mergedCount } = tile;
  const itemCount = !child ? mergedCount : isFolder(child) ? child.itemCount : 1;
  return (
    <Text aria-live="polite">
      {`${child ? formatPath(child.path) : titleOf(tile)}\n${formatBytes(sizeBytes)}, ${countOf(itemCount, 'item')}`}
    </Text>
  );
}

export function HeatmapScreen(): ReactElement {
  const trail = useFolderTrail(useVolume().volume.root);
  const { data: listing } = useIndexQuery(['heatmap', trail.path], (index, context) =>
    listFolder(index, trail.path, MOST_TILES, context)
  );
  const { start } = useScan();
  // The saved scan shows at once, and a new one runs behind it.
  useEffect(() => start(), [start]);
  const [inspected, setInspected] = useState<{ tile: HeatmapTile; within: string } | null>(null);
  const inspect = (tile: HeatmapTile): void => setInspected({ tile, within: trail.path });

  function open(tile: HeatmapTile): void {
    if (!tile.child) openFolderList(trail.path);
    else if (isFolder(tile.child)) trail.open(tile.child.path);
    else inspect(tile);
  }

  const footer = listing && (
    <>
      {inspected?.within === trail.path && <TileDetails tile={inspected.tile} />}
      <Button
        kind="soft"
        icon="list"
        title="Open in list"
        onPress={() => openFolderList(trail.path)}
      />
    </>
  );

  return (
    <Screen
      title={TOOL_ICONS.heatmap.title}
      onBack={trail.back}
      action={<RescanButton />}
      footer={footer}
    >
      <ScanStatus />
      {listing !== undefined && <Breadcrumb trail={trail} />}
      {listing && listing.folder.sizeBytes > 0 ? (
        <>
          <Treemap listing={listing} onPress={open} onLongPress={inspect} />
          <HeatLegend />
          <Text variant="caption">Tap a folder to look inside. Hold anything for its details.</Text>
        </>
      ) : (
        listing !== undefined && (
          <EmptyState
            icon={TOOL_ICONS.heatmap}
            title="Nothing to draw"
            body="The scan found nothing here that takes up space."
          />
        )
      )}
    </Screen>
  );
}
