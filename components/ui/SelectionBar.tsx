import type { ReactElement, ReactNode } from 'react';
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
  /** More buttons, before the action's. */
  children?: ReactNode;
}

/** A screen's footer that leads to the Review sheet. */
export function SelectionBar({
  summary,
  actionTitle,
  isEmpty,
  onAction,
  onClear,
  children,
}: Props): ReactElement {
  const t = useWords();
  return (
    <View style={styles.bar}>
      <View style={[styles.summary, Boolean(children) && styles.ownLine]}>
        {onClear && (
          <IconButton icon="close" label={t('common.clearSelection')} onPress={onClear} />
        )}
        <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {summary}
        </Text>
      </View>
      {children}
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
  ownLine: { flexBasis: '100%' },
  summary: { flexGrow: 100, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
