import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isRightToLeft } from '@/locales/i18n';

export interface Size {
  width: number;
  height: number;
}

interface Props {
  count: number;
  position: number;
  /** A zoomed picture takes all drags for itself. */
  isLocked: boolean;
  canLift: boolean;
  keyOf(position: number): string;
  renderPage(position: number, size: Size): ReactNode;
  /** Past an end, the position is one that does not exist. */
  onTurn(position: number): void;
  /** The page was swiped up. */
  onLift(position: number): void;
}

interface Motion {
  /** In pages. */
  scroll: SharedValue<number>;
  lift: SharedValue<number>;
  liftedPage: SharedValue<number>;
}

const SLIDE = { duration: 180 };
const TURN_DISTANCE = 60;
const LIFT_DISTANCE = 90;
/** A flick counts as far as it would get in this time. */
const COAST_SECONDS = 0.08;

function Page({
  position,
  width,
  motion: { scroll, lift, liftedPage },
  isCurrent,
  children,
}: {
  position: number;
  width: number;
  motion: Motion;
  isCurrent: boolean;
  children: ReactNode;
}): ReactElement {
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: (position - scroll.get()) * width },
      { translateY: liftedPage.get() === position ? lift.get() : 0 },
    ],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, moved]}>
      {children}
    </Animated.View>
  );
}

/** Draws only the current page and its two neighbours. A swipe counts when the finger lifts. */
export function Pager(props: Props): ReactElement {
  const { count, position, canLift, onTurn, onLift } = props;
  const [size, setSize] = useState<Size>();
  // Negative where the next page lies to the left.
  const width = (size?.width ?? 1) * (isRightToLeft() ? -1 : 1);
  const scroll = useSharedValue(position);
  const lift = useSharedValue(0);
  const liftedPage = useSharedValue(-1);
  /** Ahead of `position` while React catches up with a swipe. */
  const target = useSharedValue(position);

  useEffect(() => {
    target.set(position);
    scroll.set(Math.abs(scroll.get() - position) > 1.5 ? position : withTiming(position, SLIDE));
  }, [position, scroll, target]);

  const isEnabled = !props.isLocked;
  const turning = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .onUpdate(({ translationX }) => {
      scroll.set(clamp(target.get() - translationX / width, 0, count - 1));
    })
    .onEnd(({ translationX, velocityX }, isFinished) => {
      const reach = translationX + velocityX * COAST_SECONDS;
      const turns = isFinished && Math.abs(reach) > TURN_DISTANCE ? -Math.sign(reach * width) : 0;
      const page = clamp(target.get() + turns, 0, count - 1);
      if (turns !== 0) scheduleOnRN(onTurn, target.get() + turns);
      target.set(page);
      scroll.set(withTiming(page, SLIDE));
    });
  const lifting = Gesture.Pan()
    .enabled(isEnabled && canLift)
    .maxPointers(1)
    .activeOffsetY(-16)
    .onUpdate(({ translationY }) => {
      liftedPage.set(target.get());
      lift.set(Math.min(0, translationY));
    })
    .onEnd(({ translationX, translationY, velocityY }, isFinished) => {
      const reach = -(translationY + velocityY * COAST_SECONDS);
      const isUpward = -translationY > Math.abs(translationX);
      if (isFinished && isUpward && reach > LIFT_DISTANCE) scheduleOnRN(onLift, target.get());
      lift.set(withTiming(0, SLIDE));
    });

  const motion = { scroll, lift, liftedPage };
  const pages = [position - 1, position, position + 1].filter(page => page >= 0 && page < count);
  return (
    <GestureDetector gesture={Gesture.Race(turning, lifting)}>
      <View
        testID="pager"
        style={styles.stage}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        {size &&
          pages.map(page => (
            <Page
              key={props.keyOf(page)}
              position={page}
              width={width}
              motion={motion}
              isCurrent={page === position}
            >
              {props.renderPage(page, size)}
            </Page>
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
