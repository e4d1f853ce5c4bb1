import { useState, type ReactElement } from 'react';

import { Breadcrumb } from '@/components/folders/Breadcrumb';
import { TOOL_ICONS } from '@/components/icons';
import { RescanButton, ScanStatus } from '@/components/scan/ScanStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFolder } from '@/hooks/useFolder';
import { openFolderList, useFolderTrail } from '@/hooks/useFolderTrail';
import { useIndex } from '@/hooks/useScan';
import { usePathFormat, useVolume } from '@/hooks/useVolume';
import { isFolder } from '@/services/fileIndex/folderListing';
import { countOf, formatBytes } from '@/services/format/format';
import type { HeatmapTile } from '@/services/heatmap/heatmapLevel';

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
  const current = useIndex('todays');
  const folder = useFolder(current, trail.path);
  const [inspected, setInspected] = useState<{ tile: HeatmapTile; within: typeof folder } | null>(
    null
  );
  const inspect = (tile: HeatmapTile): void => setInspected({ tile, within: folder });

  function open(tile: HeatmapTile): void {
    if (!tile.child) openFolderList(trail.path);
    else if (isFolder(tile.child)) trail.open(tile.child.path);
    else inspect(tile);
  }

  const footer = folder && (
    <>
      {inspected?.within === folder && <TileDetails tile={inspected.tile} />}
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
      <ScanStatus isEmpty={!current} />
      {current && <Breadcrumb trail={trail} />}
      {folder && folder.index.folders.bytes[folder.id] > 0 ? (
        <>
          <Treemap folder={folder} onPress={open} onLongPress={inspect} />
          <HeatLegend />
          <Text variant="caption">Tap a folder to look inside. Hold anything for its details.</Text>
        </>
      ) : (
        current && (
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
