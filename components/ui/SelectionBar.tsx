import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '@/hooks/useWords';
import { space } from '@/theme/layout';

import { Button, IconButton } from './Button';
import { Text } from './Text';

interface Props {
  /** The running total. */
  summary: string;
  actionTitle: string;
  isEmpty: boolean;
  onAction(): void;
  onClear?(): void;
}

/** A screen's footer that leads to the Review sheet. */
export function SelectionBar({
  summary,
  actionTitle,
  isEmpty,
  onAction,
  onClear,
}: Props): ReactElement {
  const t = useWords();
  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        {onClear && (
          <IconButton icon="close" label={t('common.clearSelection')} onPress={onClear} />
        )}
        <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {summary}
        </Text>
      </View>
      <Button grow kind="danger" title={actionTitle} disabled={isEmpty} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.small,
    rowGap: space.tight,
  },
  summary: { flexGrow: 100, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
