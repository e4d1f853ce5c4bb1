import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextRoom } from '@/hooks/useTextRoom';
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
  /** A control of its own, between the box and the row. */
  picture?: ReactNode;
  /** A `Row` in the style `BESIDE_TICK`. */
  children: ReactNode;
}

export const BESIDE_TICK = {
  flex: 1,
  gap: space.small,
  paddingStart: 0,
  paddingEnd: space.small,
  paddingVertical: space.small,
};

/** A row with a tick box of its own beside it, so that a tap on the row can do something else. */
export function WithTick({
  label,
  isTicked,
  onToggle,
  instead,
  picture,
  children,
}: Props): ReactElement {
  const { isCramped } = useTextRoom();
  return (
    <View style={styles.line}>
      <View style={[isCramped ? styles.stacked : styles.line, Boolean(picture) && styles.pictured]}>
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
        {picture}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  stacked: { justifyContent: 'center' },
  pictured: { marginEnd: space.small },
  tick: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingStart: space.tight,
  },
});
