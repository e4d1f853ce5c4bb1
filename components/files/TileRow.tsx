import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BARRIER_ICONS } from '@/components/icons';
import { trashMarkOf } from '@/components/trash/trashMark';
import { Banner } from '@/components/ui/Banner';
import { TickBox } from '@/components/ui/CheckRow';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFileViewer } from '@/hooks/useFileViewer';
import type { FileSelection } from '@/hooks/useList';
import { usePalette } from '@/hooks/usePalette';
import { useBarrierAt } from '@/hooks/useProtection';
import { useVolume } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import { nameOf } from '@/services/platform/device/paths';
import { kindOf } from '@/services/storage/categories/fileKinds';
import { canBeOpened } from '@/services/storage/categories/previews';
import { originalNameOf } from '@/services/storage/categories/visibility';
import { corners, MAX_CONTENT_WIDTH, space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

import { Thumbnail } from './Thumbnail';

const LEAST_TILE_SIZE = 92;
const GAP = space.tight;
const LARGEST_LABEL_SCALE = 1.3;

export function useTileLayout(): { columns: number; size: number } {
  const { left, right } = useSafeAreaInsets();
  const width =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - left - right - 2 * space.screen;
  const columns = Math.max(2, Math.floor((width + GAP) / (LEAST_TILE_SIZE + GAP)));
  return { columns, size: (width + GAP) / columns - GAP };
}

interface TileProps {
  file: FileEntry;
  selection: FileSelection;
  size: number;
  onOpen(): void;
}

/** A tap ticks it, and its corner opens it. */
function Tile({ file, selection, size, onOpen }: TileProps): ReactElement {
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
        {...(!barrier && { role: 'checkbox', 'aria-checked': isTicked })}
        label={barrier ? t(`files.barriers.${barrier}`, { name }) : t('files.select', { name })}
        accessibilityHint={trashMark ?? undefined}
        onPress={() => (barrier ? canBeOpened(file) && onOpen() : selection.toggle(file))}
      >
        <Thumbnail file={file} size={size} />
        {isTicked && <View style={[styles.frame, { borderColor: ticked }]} />}
        <View style={[plate, styles.mark]}>
          {barrier ? <Icon name={BARRIER_ICONS[barrier]} /> : <TickBox isTicked={isTicked} />}
        </View>
        <View style={[plate, styles.caption]}>
          {trashMark && <Icon name="trash-outline" color={text} size={12} />}
          {kind === 'video' && <Icon name="play" color={text} size={10} />}
          <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
            {kind === 'photo' || kind === 'video' ? formatBytes(file.sizeBytes) : name}
          </Text>
        </View>
      </Tappable>
      {canBeOpened(file) && (
        <Tappable label={t('files.openFile', { name })} onPress={onOpen} style={styles.corner}>
          <View style={[styles.round, { backgroundColor: card }]}>
            <Icon name="expand-outline" color={text} size={14} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

export function TileRow({
  files,
  selection,
}: {
  files: FileEntry[];
  selection: FileSelection;
}): ReactElement {
  const { size } = useTileLayout();
  const viewer = useFileViewer();
  return (
    <>
      <View style={styles.row}>
        {files.map((file, column) => (
          <Tile
            key={column}
            file={file}
            selection={selection}
            size={size}
            onOpen={() => viewer.open(file.path)}
          />
        ))}
      </View>
      <Banner message={files.map(({ path }) => viewer.problemWith(path)).find(Boolean)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  frame: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: corners.icon },
  plate: { position: 'absolute', left: space.snug, borderRadius: space.tight },
  mark: { top: space.snug },
  caption: {
    bottom: space.snug,
    maxWidth: '86%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.tight,
  },
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.snug },
  round: { padding: space.tight, borderRadius: corners.pill },
});
