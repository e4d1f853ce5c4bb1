import { Checkbox } from 'expo-checkbox';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Row, type RowProps } from './Row';

/** Hides a native control from touch, keyboard and screen reader: the row around it is the control. */
export function Inert({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.inert} {...(Platform.OS === 'web' && { inert: true })}>
      {children}
    </View>
  );
}

export function TickBox({ isTicked }: { isTicked: boolean }): ReactElement {
  const { ticked, muted } = usePalette();
  return (
    <Inert>
      <Checkbox value={isTicked} color={isTicked ? ticked : muted} style={styles.box} />
    </Inert>
  );
}

export function CheckRow({
  isTicked,
  control,
  ...row
}: RowProps & { isTicked: boolean }): ReactElement {
  return (
    <Row
      trailing={null}
      {...row}
      leading={<TickBox isTicked={isTicked} />}
      control={{ ...control, role: 'checkbox', 'aria-checked': isTicked }}
    />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  box: { width: 22, height: 22, borderRadius: 4 },
});
