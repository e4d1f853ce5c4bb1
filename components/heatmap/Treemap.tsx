import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { joinFacts } from '@/locales/phrases';
import { nameOf } from '@/services/platform/device/paths';
import { originalNameOf } from '@/services/storage/categories/visibility';
import type { HeatmapTile } from '@/services/tools/heatmap/heatmapLevel';
import { space } from '@/theme/layout';

const LARGEST_LABEL_SCALE = 1.3;
const BORDER = 1.5;
/** Three letters and an ellipsis. */
const LEAST_LABEL_LENGTH = 36;
const SIZE_LENGTH = 58;
const LINE_HEIGHT = 17;

interface Props {
  tiles: HeatmapTile[];
  onResize(size: { width: number; height: number }): void;
  onPress(tile: HeatmapTile): void;
  onLongPress(tile: HeatmapTile): void;
}

export function titleOf(t: TFunction, { child, mergedCount }: HeatmapTile): string {
  return child
    ? originalNameOf(nameOf(child.path))
    : t('heatmap.otherItems', { count: mergedCount });
}

/** In a tall, narrow tile it runs upwards. */
function TileLabel({ tile, ink }: { tile: HeatmapTile; ink: string }): ReactElement | null {
  const t = useWords();
  const scale = Math.min(useTextRoom().fontScale, LARGEST_LABEL_SCALE);
  const [width, height] = [tile.width - 2 * BORDER, tile.height - 2 * BORDER];
  const isTurned = width < SIZE_LENGTH * scale && height > 1.5 * width;
  const [length, thickness] = isTurned ? [height, width] : [width, height];
  const lineCount = Math.floor(thickness / (LINE_HEIGHT * scale));
  if (lineCount < 1 || length < LEAST_LABEL_LENGTH * scale) return null;
  const turned = {
    left: (width - length) / 2,
    top: (height - thickness) / 2,
    transform: [{ rotate: '-90deg' }],
  };
  const text = { color: ink, numberOfLines: 1, maxFontSizeMultiplier: LARGEST_LABEL_SCALE };
  return (
    <View
      style={[
        styles.label,
        { width: length, height: thickness },
        lineCount > 2 ? styles.roomy : styles.snug,
        isTurned && turned,
      ]}
    >
      <Text variant="badge" {...text}>
        {titleOf(t, tile)}
      </Text>
      {lineCount >= 2 && length >= SIZE_LENGTH * scale && (
        <Text variant="caption" {...text}>
          {formatBytes(tile.sizeBytes)}
        </Text>
      )}
    </View>
  );
}

export function Treemap({ tiles, onResize, onPress, onLongPress }: Props): ReactElement {
  const t = useWords();
  const { heat, background } = usePalette();

  return (
    <View
      testID="treemap"
      style={styles.map}
      onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}
    >
      {tiles.map(tile => (
        <Tappable
          key={tile.child?.path ?? ''}
          label={joinFacts([titleOf(t, tile), formatBytes(tile.sizeBytes)])}
          onPress={() => onPress(tile)}
          onLongPress={() => onLongPress(tile)}
          style={[
            styles.tile,
            {
              left: tile.x,
              top: tile.y,
              width: tile.width,
              height: tile.height,
              backgroundColor: heat[tile.band].fill,
              borderColor: background,
            },
          ]}
        >
          <TileLabel tile={tile} ink={heat[tile.band].ink} />
        </Tappable>
      ))}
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
    borderWidth: BORDER,
    borderRadius: space.small,
    overflow: 'hidden',
  },
  label: { position: 'absolute', paddingHorizontal: space.tight },
  roomy: { paddingTop: space.tight },
  snug: { justifyContent: 'center' },
});
