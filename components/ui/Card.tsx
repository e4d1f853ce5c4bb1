import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { corners, space } from '@/theme/layout';

import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return (
    <View
      {...props}
      style={[styles.card, styles.padded, { backgroundColor: usePalette().card }, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

/** A card of rows with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().card }]}>
      {Children.toArray(children).map((row, position) => (
        <Fragment key={position}>
          {position > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="section" role="heading" style={styles.inset}>
        {label}
      </Text>
      {children}
    </View>
  );
}

/** A quiet line under a card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" style={styles.inset}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corners.card, overflow: 'hidden' },
  padded: { padding: space.screen, gap: space.medium },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: space.screen },
  section: { gap: space.small, marginTop: space.small },
  inset: { marginHorizontal: space.tight },
});
