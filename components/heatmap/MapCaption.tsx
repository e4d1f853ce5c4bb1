import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useScan, useScanProgress } from '@/hooks/useScan';
import { useTextRoom } from '@/hooks/useTextRoom';
import { usePathFormat } from '@/hooks/useVolume';
import { countOf, formatBytes } from '@/locales/format';
import { isFolder } from '@/services/storage/fileIndex/folderNode';
import type { HeatmapTile } from '@/services/tools/heatmap/heatmapLevel';
import { space } from '@/theme/layout';
import { typography } from '@/theme/typography';

import { titleOf } from './Treemap';

const LINE_COUNT = 3;
const LARGEST_SCALE = 1.3;

function detailsOf(tile: HeatmapTile, formatPath: (path: string) => string): [string, string] {
  const { child, sizeBytes, mergedCount } = tile;
  const itemCount = !child ? mergedCount : isFolder(child) ? child.itemCount : 1;
  return [
    child ? formatPath(child.path) : titleOf(tile),
    `${formatBytes(sizeBytes)}, ${countOf(itemCount, 'item')}`,
  ];
}

/** A held tile's details, the scan behind the map, or a hint. Its height never changes, so the map stays still. */
export function MapCaption({ tile }: { tile: HeatmapTile | undefined }): ReactElement {
  const formatPath = usePathFormat();
  const progress = useScanProgress();
  const { waiters, cancel } = useScan();
  const height =
    LINE_COUNT * typography.caption.lineHeight * Math.min(useTextRoom().fontScale, LARGEST_SCALE);
  const idle = progress
    ? ['Scanning. Keep the app open.', countOf(progress.fileCount, 'file')]
    : ['Tap a folder to look inside.', 'Hold anything for its details.'];
  const [first, second] = tile ? detailsOf(tile, formatPath) : idle;
  const text = { variant: 'caption', maxFontSizeMultiplier: LARGEST_SCALE } as const;
  return (
    <View style={[styles.caption, { height }]}>
      <View aria-live={tile ? 'polite' : 'off'} style={styles.words}>
        <Text {...text} variant="chip" numberOfLines={LINE_COUNT - 1} ellipsizeMode="head">
          {first}
        </Text>
        <Text {...text} numberOfLines={1}>
          {second}
        </Text>
      </View>
      {waiters.includes('screens') && <Button kind="soft" title="Cancel" onPress={cancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
});
