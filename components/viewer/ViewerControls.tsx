import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHasSettled } from '@/hooks/useHasSettled';
import type { ReelControls } from '@/hooks/useReel';
import { useTextRoom } from '@/hooks/useTextRoom';
import { useWords } from '@/hooks/useWords';
import { formatBytes } from '@/locales/format';
import type { ListedBurst } from '@/services/storage/query/listBursts';
import { space } from '@/theme/layout';
import type { Total } from '@/types/storage';

interface Props extends ReelControls {
  count: number;
  burst: ListedBurst | undefined;
  canMark: boolean;
  marked: Total;
  onReview(): void;
}

export function ViewerControls(props: Props): ReactElement {
  const t = useWords();
  const { isCramped } = useTextRoom();
  const { position, count, burst, canMark, marked, decideAt } = props;
  const hasSeenBurst = useHasSettled(`${burst?.start}`);
  return (
    <View style={styles.controls}>
      <View style={styles.total}>
        <View style={styles.words}>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {burst
              ? t('viewer.shot', { done: position - burst.start + 1, total: burst.fileCount })
              : t('common.progress', { done: position + 1, total: count })}
          </Text>
          <Text
            variant={marked.fileCount > 0 ? 'chip' : 'caption'}
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
          >
            {marked.fileCount > 0
              ? t('viewer.marked', { count: marked.fileCount, size: formatBytes(marked.bytes) })
              : t('viewer.hint')}
          </Text>
        </View>
        <Button
          kind="outlined"
          title={t('viewer.review')}
          disabled={marked.fileCount === 0}
          onPress={props.onReview}
        />
      </View>
      {burst && (
        <Button
          title={t('viewer.keepOnly')}
          label={t('viewer.keepOnlyLabel')}
          disabled={!canMark || !hasSeenBurst}
          onPress={() => decideAt(position, 'keepOnly')}
        />
      )}
      <ButtonRow>
        <IconButton
          icon="arrow-undo-outline"
          label={t('viewer.stepBack')}
          disabled={position === 0 && !props.isAtEnd}
          onPress={props.stepBack}
        />
        <Button
          grow
          kind="softDanger"
          icon={isCramped ? undefined : 'arrow-up'}
          title={t('viewer.mark')}
          disabled={!canMark}
          onPress={() => decideAt(position, 'mark')}
        />
        <Button
          grow
          kind="soft"
          title={t('viewer.keep')}
          onPress={() => decideAt(position, 'keep')}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.small, padding: space.medium },
  total: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
});
