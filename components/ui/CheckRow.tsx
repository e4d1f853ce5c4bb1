import { Checkbox } from 'expo-checkbox';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Tick } from '@/services/operations/selection/selection';

import { Row, type RowProps } from './Row';

/** Hides a native control from touch, keyboard and screen reader: the row around it is the control. */
export function Inert({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.inert} {...(Platform.OS === 'web' && { inert: true })}>
      {children}
    </View>
  );
}

export function TickBox({ isTicked }: { isTicked: Tick }): ReactElement {
  const { ticked, muted } = usePalette();
  return (
    <Inert>
      {/* In a browser an unticked box is always white, so the outline is drawn here. */}
      <View style={[styles.box, styles.outline, { borderColor: isTicked ? ticked : muted }]}>
        {isTicked === 'mixed' && <View style={[styles.dash, { backgroundColor: ticked }]} />}
      </View>
      <Checkbox
        value={isTicked === true}
        color={ticked}
        style={[styles.box, { opacity: isTicked === true ? 1 : 0 }]}
      />
    </Inert>
  );
}

export function CheckRow({
  isTicked,
  isLocked,
  control,
  ...row
}: RowProps & { isTicked: Tick; isLocked?: boolean }): ReactElement {
  if (isLocked) return <Row {...row} onPress={undefined} />;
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
  box: { width: 22, height: 22, borderRadius: 2 },
  outline: { position: 'absolute', borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  dash: { width: 12, height: 3 },
});
