import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTextRoom } from '@/hooks/useTextRoom';
import { joinFacts } from '@/locales/phrases';
import { space } from '@/theme/layout';

import { Icon, IconSquare, type TintedIcon } from './Icon';
import { OneLine } from './OneLine';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface RowProps {
  title: string;
  /** Quiet lines under the title. Empty ones are left out. */
  lines?: (string | false | null | undefined)[];
  icon?: TintedIcon;
  /** In place of the icon square. */
  leading?: ReactNode;
  /** Stands first. With large text on a narrow screen it moves over the title. */
  picture?: ReactNode;
  /** A figure at the end, with a quiet line under it. */
  value?: string;
  valueNote?: string;
  /** In place of the chevron of a row that can be tapped. */
  trailing?: ReactNode;
  /** Cuts a long title or line short. For names and paths that are shown whole elsewhere. */
  clamp?: boolean;
  children?: ReactNode;
  onPress?(): void;
  control?: Omit<TappableProps, 'label' | 'style'> & { label?: string };
  style?: ViewStyle;
}

/** The style of a row inside something that has its own padding. */
export const FLUSH_ROW: ViewStyle = { paddingHorizontal: 0, paddingVertical: 0 };

export function Row(props: RowProps): ReactElement {
  const { title, icon, leading, value, valueNote, trailing, clamp, children, onPress } = props;
  const { picture } = props;
  const { isCramped } = useTextRoom();
  const lines = (props.lines ?? []).filter(line => typeof line === 'string');
  const figure = value !== undefined && (
    <View style={!isCramped && styles.figure}>
      <Text variant="strong">{value}</Text>
      {valueNote !== undefined && <Text variant="caption">{valueNote}</Text>}
    </View>
  );
  const content = (
    <>
      {leading ?? (icon && !isCramped && <IconSquare {...icon} />)}
      {!isCramped && picture}
      <View style={styles.middle}>
        {isCramped && picture}
        <View style={!isCramped && styles.beside}>
          <View style={!isCramped && styles.words}>
            {clamp && !isCramped ? (
              <OneLine variant="strong">{title}</OneLine>
            ) : (
              <Text variant="strong" numberOfLines={clamp ? 3 : undefined}>
                {title}
              </Text>
            )}
            {lines.map((line, position) => (
              <Text
                key={position}
                variant="caption"
                numberOfLines={clamp && !isCramped ? 1 : undefined}
                ellipsizeMode="middle"
              >
                {line}
              </Text>
            ))}
          </View>
          {figure}
        </View>
        {children}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={16} /> : trailing}
    </>
  );

  if (!onPress) return <View style={[styles.row, props.style]}>{content}</View>;
  const label = joinFacts([title, value, valueNote, ...lines]);
  return (
    <Tappable
      label={label}
      {...props.control}
      onPress={() => onPress()}
      style={[styles.row, props.style]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.screen,
    paddingVertical: space.medium,
  },
  middle: { flex: 1, gap: space.snug },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
  figure: { alignItems: 'flex-end' },
});
