import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { corners, space, TOUCH_TARGET } from '@/theme/layout';

import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const STYLES = {
  note: { tone: 'amber', icon: 'information-circle-outline' },
  error: { tone: 'red', icon: 'alert-circle-outline' },
  success: { tone: 'green', icon: 'checkmark-circle-outline' },
} as const;

interface Props {
  /** Without one, nothing shows. */
  message: string | false | null | undefined;
  kind?: keyof typeof STYLES;
  action?: { title: string; onPress(): void } | false;
  onDismiss?(): void;
}

export function Banner({ message, kind = 'note', action, onDismiss }: Props): ReactElement | null {
  const t = useWords();
  const { tone, icon } = STYLES[kind];
  const { tint, ink } = usePalette().tones[tone];
  if (!message) return null;
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }, onDismiss && styles.dismissible]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.content}>
        <Text color={ink} style={styles.message}>
          {message}
        </Text>
        {action && <Button kind="outlined" {...action} />}
      </View>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.medium,
    borderRadius: corners.card,
  },
  dismissible: { paddingEnd: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.small,
    paddingVertical: space.tight,
  },
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: space.small },
});
