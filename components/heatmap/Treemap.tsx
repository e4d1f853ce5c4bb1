import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { useTextRoom } from '@/hooks/useTextRoom';
import { originalNameOf } from '@/services/categories/visibility';
import { nameOf } from '@/services/device/paths';
import { countOf, formatBytes } from '@/services/format/format';
import { layOutLevel, type HeatmapTile } from '@/services/heatmap/heatmapLevel';
import type { FolderListing } from '@/services/query/listFolder';
import { space } from '@/theme/layout';

const LARGEST_LABEL_SCALE = 1.3;
const LABEL_WIDTH = 50;
const SIZE_WIDTH = 62;
const LABEL_LINE_HEIGHT = 18;
const LABEL_PADDING = 12;

interface Props {
  listing: FolderListing;
  onPress(tile: HeatmapTile): void;
  onLongPress(tile: HeatmapTile): void;
}

export function titleOf({ child, mergedCount }: HeatmapTile): string {
  return child ? originalNameOf(nameOf(child.path)) : countOf(mergedCount, 'other item');
}

export function Treemap({ listing, onPress, onLongPress }: Props): ReactElement {
  const { heat, background } = usePalette();
  const fontScale = Math.min(useTextRoom().fontScale, LARGEST_LABEL_SCALE);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const tiles = useMemo(
    () => (width > 0 && height > 0 ? layOutLevel(listing, width, height) : []),
    [listing, width, height]
  );

  return (
    <View
      testID="treemap"
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {tiles.map(tile => {
        const { fill, ink } = heat[tile.band];
        const lineCount =
          tile.width < LABEL_WIDTH * fontScale
            ? 0
            : (tile.height - LABEL_PADDING) / (LABEL_LINE_HEIGHT * fontScale);
        return (
          <Tappable
            key={tile.child?.path ?? ''}
            label={`${titleOf(tile)}, ${formatBytes(tile.sizeBytes)}`}
            onPress={() => onPress(tile)}
            onLongPress={() => onLongPress(tile)}
            style={[
              styles.tile,
              {
                left: tile.x,
                top: tile.y,
                width: tile.width,
                height: tile.height,
                backgroundColor: fill,
                borderColor: background,
              },
            ]}
          >
            {lineCount >= 1 && (
              <View style={styles.label}>
                <Text
                  variant="badge"
                  color={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
                >
                  {titleOf(tile)}
                </Text>
                {lineCount >= 2 && tile.width >= SIZE_WIDTH * fontScale && (
                  <Text
                    variant="caption"
                    color={ink}
                    numberOfLines={1}
                    maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
                  >
                    {formatBytes(tile.sizeBytes)}
                  </Text>
                )}
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 160, overflow: 'hidden' },
  // Area stands for size, so a tile cannot be stretched to a thumb's width.
  tile: {
    position: 'absolute',
    minWidth: 0,
    minHeight: 0,
    borderWidth: 1.5,
    borderRadius: 8,
    overflow: 'hidden',
  },
  label: { padding: space.tight + 1 },
});
