import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_ICONS } from '@/components/icons';
import { Button } from '@/components/ui/Button';
import { IconSquare } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFileUri, useIsMissing } from '@/hooks/useFileUri';
import { useOpenElsewhere } from '@/hooks/useOpenElsewhere';
import { useWords } from '@/hooks/useWords';
import { nameOf } from '@/services/platform/device/paths';
import { kindOf } from '@/services/storage/categories/fileKinds';
import {
  canBeOpened,
  canBePlayed,
  hasCheapThumbnail,
} from '@/services/storage/categories/previews';
import { originalNameOf } from '@/services/storage/categories/visibility';
import { space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

import type { Size } from './Pager';
import { Player } from './Player';
import { ZoomablePicture } from './ZoomablePicture';

interface Props {
  file: FileEntry;
  size: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoom(isZoomed: boolean): void;
}

export function ViewedFile({ file, isCurrent, ...picture }: Props): ReactElement | null {
  const t = useWords();
  const otherApp = useOpenElsewhere();
  const name = originalNameOf(nameOf(file.path));
  const isPlayed = canBePlayed(file);
  const uri = useFileUri(
    isPlayed ? 'playerUri' : 'pictureUri',
    isPlayed || hasCheapThumbnail(file) ? file.path : null
  );
  const isMissing = useIsMissing(file.path);
  const [hasFailed, setHasFailed] = useState(false);
  // In a browser, an image loads again whenever this changes.
  const onError = useCallback(() => setHasFailed(true), []);
  const problem = isMissing ? 'missing' : hasFailed ? 'damaged' : uri === null && 'unsupported';

  if (!problem) {
    if (!uri) return null;
    if (!isPlayed) return <ZoomablePicture uri={uri} name={name} onError={onError} {...picture} />;
    // A phone has few decoders, so only one player exists at a time.
    if (isCurrent) return <Player uri={uri} size={picture.size} onError={onError} />;
  }
  return (
    <View style={styles.standIn}>
      <IconSquare {...KIND_ICONS[kindOf(name)]} size={56} />
      {problem && (
        <Text align="center" maxFontSizeMultiplier={1.3} aria-live="polite">
          {otherApp.problemWith(file.path) ?? t(`viewer.problems.${problem}`)}
        </Text>
      )}
      {isCurrent && !isMissing && canBeOpened(file) && (
        <Button kind="soft" title={t('common.open')} onPress={() => otherApp.open(file.path)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standIn: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    padding: space.section,
  },
});
