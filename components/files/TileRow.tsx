import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BARRIER_ICONS } from '@/components/icons';
import { trashMarkOf } from '@/components/trash/trashMark';
import { TickBox } from '@/components/ui/CheckRow';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { FileSelection } from '@/hooks/useList';
import { usePalette } from '@/hooks/usePalette';
import { useBarrierAt } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { nameOf } from '@/services/platform/device/paths';
import { kindOf } from '@/services/storage/categories/fileKinds';
import { originalNameOf } from '@/services/storage/categories/visibility';
import { corners, MAX_CONTENT_WIDTH, space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

import { Thumbnail } from './Thumbnail';

/** Well over two tick boxes wide, so that a tile's middle is never in its box. */
const LEAST_TILE_SIZE = 104;
const GAP = space.tight;
const LARGEST_LABEL_SCALE = 1.3;

export function useTileLayout(): { columns: number; size: number } {
  const { left, right } = useSafeAreaInsets();
  const width =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - left - right - 2 * space.screen;
  const columns = Math.max(2, Math.floor((width + GAP) / (LEAST_TILE_SIZE + GAP)));
  return { columns, size: (width + GAP) / columns - GAP };
}

interface Props {
  selection: FileSelection;
  focusedPath: string | undefined;
  onView(file: FileEntry): void;
}

/** A tap opens the viewer, and its box or a long press ticks it. */
function Tile({
  file,
  size,
  selection,
  focusedPath,
  onView,
}: Props & { file: FileEntry; size: number }): ReactElement {
  const t = useWords();
  const { card, text, ticked } = usePalette();
  const barrier = useBarrierAt(file.path);
  const isTicked = !barrier && selection.tickOf(file);
  const name = originalNameOf(nameOf(file.path));
  const trashMark = trashMarkOf(file.path, useVolume().mounted);
  const kind = kindOf(name);
  const plate = [styles.plate, { backgroundColor: card }];
  return (
    <View>
      <Tappable
        label={t('files.view', { name: barrier ? t(`files.barriers.${barrier}`, { name }) : name })}
        accessibilityHint={trashMark ?? undefined}
        onPress={() => onView(file)}
        onLongPress={barrier ? undefined : () => selection.toggle(file)}
      >
        <Thumbnail file={file} size={size} />
        {(isTicked || file.path === focusedPath) && (
          <View style={[styles.frame, { borderColor: isTicked ? ticked : text }]} />
        )}
        {barrier && (
          <View style={[plate, styles.mark]}>
            <Icon name={BARRIER_ICONS[barrier]} />
          </View>
        )}
        <View style={[plate, styles.caption]}>
          {trashMark && <Icon name="trash-outline" color={text} size={12} />}
          {kind === 'video' && <Icon name="play" color={text} size={10} />}
          <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
            {kind === 'photo' || kind === 'video' ? formatBytes(file.sizeBytes) : name}
          </Text>
        </View>
      </Tappable>
      {!barrier && (
        <Tappable
          role="checkbox"
          aria-checked={isTicked}
          label={t('files.select', { name })}
          onPress={() => selection.toggle(file)}
          style={styles.corner}
        >
          <View style={[plate, styles.mark]}>
            <TickBox isTicked={isTicked} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

export function TileRow({ files, ...props }: Props & { files: FileEntry[] }): ReactElement {
  const { size } = useTileLayout();
  return (
    <View style={styles.row}>
      {files.map((file, column) => (
        <Tile key={column} file={file} size={size} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  frame: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: corners.icon },
  plate: { position: 'absolute', start: space.snug, borderRadius: space.tight },
  mark: { top: space.snug },
  caption: {
    bottom: space.snug,
    maxWidth: '86%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.tight,
  },
  corner: { position: 'absolute', top: 0, start: 0 },
});
