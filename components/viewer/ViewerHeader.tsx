import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { OneLine } from '@/components/ui/OneLine';
import { Text } from '@/components/ui/Text';
import { useOpenElsewhere } from '@/hooks/useOpenElsewhere';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import { formatBytes, formatMoment } from '@/locales/format';
import { formatFileDate, joinFacts } from '@/locales/phrases';
import { nameOf, parentOf } from '@/services/platform/device/paths';
import { canBeOpened } from '@/services/storage/categories/previews';
import { originalNameOf } from '@/services/storage/categories/visibility';
import { space } from '@/theme/layout';
import type { FileEntry } from '@/types/storage';

/** Larger text would leave no room for the picture. */
const SCALE = { maxFontSizeMultiplier: 1.3 };

export function ViewerHeader({
  file,
  onClose,
}: {
  file: FileEntry;
  onClose(): void;
}): ReactElement {
  const t = useWords();
  const otherApp = useOpenElsewhere();
  const formatPath = usePathFormat();
  const problem = otherApp.problemWith(file.path);
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('viewer.close')} onPress={onClose} />
      <View style={styles.words}>
        <OneLine variant="strong" role="heading" aria-live="polite" {...SCALE}>
          {originalNameOf(nameOf(file.path))}
        </OneLine>
        <Text variant="caption" {...SCALE}>
          {joinFacts([formatFileDate(file, formatMoment), formatBytes(file.sizeBytes)], 'dot')}
        </Text>
        <OneLine variant="caption" {...SCALE}>
          {formatPath(parentOf(file.path))}
        </OneLine>
        {problem && (
          <Text role="alert" {...SCALE}>
            {problem}
          </Text>
        )}
      </View>
      {canBeOpened(file) && (
        <IconButton
          icon="open-outline"
          label={t('viewer.openElsewhere')}
          onPress={() => otherApp.open(file.path)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.tight, padding: space.tight },
  words: { flex: 1 },
});
