import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { joinFacts } from '@/locales/phrases';
import { corners, space } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  /** A quiet figure after the title. */
  note?: string;
  icon?: IconName;
  isActive?: boolean;
  isExpanded?: boolean;
  /** For a screen reader, in place of the title and note. */
  label?: string;
  /** Without it the chip only states something. */
  onPress?(): void;
}

/** Compact to the eye. The area that takes a tap is still a thumb high. */
export function Chip({
  title,
  note,
  icon,
  isActive,
  isExpanded,
  label,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const { tint, ink: greenInk } = palette.tones.green;
  const [ground, ink] = !onPress
    ? [tint, greenInk]
    : isActive
      ? [palette.accent, palette.onAccent]
      : [palette.card, palette.text];
  const pill = (
    <View
      style={[
        styles.pill,
        { backgroundColor: ground, borderColor: ground === palette.card ? palette.border : ground },
      ]}
    >
      <Text variant="chip" color={ink} numberOfLines={1}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color={isActive ? ink : undefined}>
          {note}
        </Text>
      )}
      {icon && <Icon name={icon} color={ink} size={14} />}
    </View>
  );
  if (!onPress) return <View style={styles.frame}>{pill}</View>;
  return (
    <Tappable
      label={label ?? joinFacts([title, note])}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.frame}
    >
      {pill}
    </Tappable>
  );
}

/** One line that scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      testID="sideways"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

export function ChipWrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.tight },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.medium,
    paddingVertical: space.snug,
    borderRadius: corners.pill,
    borderWidth: 1,
  },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.screen },
  line: { gap: space.snug, paddingHorizontal: space.screen },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.snug },
});
