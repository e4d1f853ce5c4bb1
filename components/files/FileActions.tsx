import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestoreButton } from '@/components/trash/RestoreButton';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOpenElsewhere } from '@/hooks/useOpenElsewhere';
import { useShowInFolder } from '@/hooks/useFolderTrail';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { nameOf, withName } from '@/services/platform/device/paths';
import { canBeOpened } from '@/services/storage/categories/previews';
import { originalNameOf } from '@/services/storage/categories/visibility';
import { space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

export function FileActions({
  file,
  isInItsFolder,
  isInTrash,
  onRestore,
  onDelete,
}: {
  file: FileEntry;
  isInItsFolder: boolean;
  isInTrash: boolean;
  onRestore: (() => void) | null;
  onDelete: (() => void) | null;
}): ReactElement {
  const t = useWords();
  const otherApp = useOpenElsewhere();
  const showInFolder = useShowInFolder();
  const formatPath = usePathFormat();
  return (
    <View style={styles.actions}>
      <Text variant="caption">
        {formatPath(withName(file.path, originalNameOf(nameOf(file.path))))}
      </Text>
      <ButtonRow>
        {canBeOpened(file) && (
          <Button
            grow
            kind="soft"
            title={t('common.open')}
            onPress={() => otherApp.open(file.path)}
          />
        )}
        {!isInItsFolder && (
          <Button
            grow
            kind="soft"
            title={t('files.openFolder')}
            onPress={() => showInFolder(file)}
          />
        )}
        {onRestore && <RestoreButton onPress={onRestore} />}
        {onDelete && (
          <Button
            grow
            kind="softDanger"
            title={isInTrash ? t('review.ways.delete') : t('files.delete')}
            onPress={onDelete}
          />
        )}
      </ButtonRow>
      <Banner message={otherApp.problemWith(file.path)} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.small, paddingHorizontal: space.screen, paddingBottom: space.medium },
});
