import {
  createContext,
  useLayoutEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMING } from './theme';

const ACTIVATION_DISTANCE = 20;
const COMMIT_DISTANCE = 64;
/** Seconds of travel at the release velocity that count towards `COMMIT_DISTANCE`. */
const FLING_SECONDS = 0.1;
const ENTRY_DISTANCE = 56;
/** If `pageKey` has not changed by then, the old page returns. */
const RETURN_DELAY_MS = 600;

/** Lets a swipeable row inside the page take precedence over the page's gesture. */
export const PagerGestureContext = createContext<PanGesture | null>(null);

interface SwipePagerProps extends PropsWithChildren {
  /** Identifies the page on screen. Keys must sort in page order. */
  pageKey: string;
  /** Receives 1 for the next page and -1 for the previous one. */
  onSwipe: (step: number) => void;
  /** Accepts the swipe but does not move. */
  header?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SwipePager({ pageKey, onSwipe, header, style, children }: SwipePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const translateX = useSharedValue(0);
  const previousPageKey = useRef(pageKey);

  useLayoutEffect(() => {
    if (pageKey === previousPageKey.current) return;
    const entryOffset = pageKey > previousPageKey.current ? ENTRY_DISTANCE : -ENTRY_DISTANCE;
    previousPageKey.current = pageKey;
    translateX.set(withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, TIMING.meter)));
  }, [pageKey, translateX]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate((event) => {
          'worklet';
          translateX.set(event.translationX);
        })
        .onEnd((event, isCompleted) => {
          'worklet';
          const distance = event.translationX + event.velocityX * FLING_SECONDS;
          if (!isCompleted || Math.abs(distance) < COMMIT_DISTANCE) {
            translateX.set(withTiming(0, TIMING.control));
            return;
          }
          const exit = withTiming(Math.sign(distance) * width, TIMING.control);
          translateX.set(withSequence(exit, withDelay(RETURN_DELAY_MS, withTiming(0, TIMING.control))));
          scheduleOnRN(onSwipe, -Math.sign(distance));
        }),
    [onSwipe, translateX, width],
  );
  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {header}
        <Animated.View style={[style, pageStyle]}>
          <PagerGestureContext value={gesture}>{children}</PagerGestureContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
