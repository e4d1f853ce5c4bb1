import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { KIND_ICONS } from '@/components/icons';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useFileUri } from '@/hooks/useFileUri';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { nameOf } from '@/services/platform/device/paths';
import { kindOf } from '@/services/storage/categories/fileKinds';
import { hasCheapThumbnail } from '@/services/storage/categories/previews';
import { originalNameOf } from '@/services/storage/categories/visibility';
import { corners } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

export const ROW_PICTURE_SIZE = 44;

/** The type's icon, which shows through until, or unless, a picture loads over it. */
export function Thumbnail({
  file,
  size = ROW_PICTURE_SIZE,
}: {
  file: FileEntry;
  size?: number;
}): ReactElement {
  const uri = useFileUri('pictureUri', hasCheapThumbnail(file) ? file.path : null);
  const { tones } = usePalette();
  const { icon, tone } = KIND_ICONS[kindOf(nameOf(file.path))];
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tones[tone].ink} size={ROW_PICTURE_SIZE / 2} />
      {uri && (
        <Image key={uri} source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** A thumbnail in a row, which opens the viewer. */
export function ThumbnailButton({
  file,
  size,
  onPress,
}: {
  file: FileEntry;
  size?: number;
  onPress(): void;
}): ReactElement {
  const t = useWords();
  const name = originalNameOf(nameOf(file.path));
  return (
    <Tappable label={t('files.view', { name })} onPress={() => onPress()} style={styles.button}>
      <Thumbnail file={file} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.icon,
    overflow: 'hidden',
  },
});
