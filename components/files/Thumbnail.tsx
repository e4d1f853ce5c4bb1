import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { KIND_ICONS } from '@/components/icons';
import { IconSquare } from '@/components/ui/Icon';
import { useThumbnail } from '@/hooks/useFileViewer';
import { kindOf } from '@/services/categories/fileKinds';
import { nameOf } from '@/services/device/paths';
import { corners } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

const SIZE = 44;

/** The type's icon, which shows through until, or unless, a picture loads over it. */
export function Thumbnail({ file }: { file: FileEntry }): ReactElement {
  const uri = useThumbnail(file);
  return (
    <View aria-hidden>
      <IconSquare {...KIND_ICONS[kindOf(nameOf(file.path))]} size={SIZE} />
      {uri && <Image key={uri} source={{ uri }} resizeMethod="resize" style={styles.picture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: SIZE, height: SIZE, borderRadius: corners.icon },
});
