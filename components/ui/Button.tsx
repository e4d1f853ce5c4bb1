import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { corners, space } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  onPress(): void;
  kind?: 'primary' | 'soft' | 'outlined' | 'danger' | 'softDanger';
  icon?: IconName;
  /** For a screen reader, where the title alone says too little. */
  label?: string;
  disabled?: boolean;
  /** Shares a `ButtonRow`'s width. */
  grow?: boolean;
}

export function Button({
  title,
  onPress,
  kind = 'primary',
  icon,
  label = title,
  disabled,
  grow,
}: Props): ReactElement {
  const palette = usePalette();
  const { tint, ink } = {
    primary: { tint: palette.accent, ink: palette.onAccent },
    soft: palette.tones.green,
    outlined: { tint: 'transparent', ink: palette.tones.green.ink },
    danger: { tint: palette.danger, ink: palette.onDanger },
    softDanger: palette.tones.red,
  }[kind];
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.pill,
        { backgroundColor: tint },
        kind === 'outlined' && { borderWidth: 1.5, borderColor: palette.tones.green.solid },
        grow && styles.grow,
      ]}
    >
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Text variant="strong" color={ink} align="center">
        {title}
      </Text>
    </Tappable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled }: IconButtonProps): ReactElement {
  const { text } = usePalette();
  return (
    <Tappable label={label} onPress={() => onPress()} disabled={disabled} style={styles.centred}>
      <Icon name={icon} color={text} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    maxWidth: '100%',
    paddingHorizontal: space.screen,
    paddingVertical: space.tight,
    borderRadius: corners.pill,
  },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
