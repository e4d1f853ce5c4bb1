import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { KIND_ICONS } from '@/components/icons';
import { Icon } from '@/components/ui/Icon';
import { useThumbnail } from '@/hooks/useFileViewer';
import { usePalette } from '@/hooks/usePalette';
import { nameOf } from '@/services/platform/device/paths';
import { kindOf } from '@/services/storage/categories/fileKinds';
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
  const uri = useThumbnail(file);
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

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.icon,
    overflow: 'hidden',
  },
});
