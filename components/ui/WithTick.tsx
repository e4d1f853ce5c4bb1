import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tick } from '@/services/operations/selection/selection';
import { space, TOUCH_TARGET } from '@/theme/layout';

import { TickBox } from './CheckRow';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  isTicked: Tick;
  onToggle(): void;
  /** Stands where the box would, on a row that cannot be ticked. */
  instead?: ReactNode;
  /** A `Row` in the style `BESIDE_TICK`. */
  children: ReactNode;
}

export const BESIDE_TICK = { flex: 1, paddingLeft: 0 };

/** A row with a tick box of its own beside it, so that a tap on the row can do something else. */
export function WithTick({ label, isTicked, onToggle, instead, children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      {instead ? (
        <View style={styles.tick}>{instead}</View>
      ) : (
        <Tappable
          role="checkbox"
          aria-checked={isTicked}
          label={label}
          onPress={onToggle}
          style={styles.tick}
        >
          <TickBox isTicked={isTicked} />
        </Tappable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  tick: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.tight,
  },
});
