import { use, useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RowAction } from '../task/TaskRow';
import { Icon, type IconName } from '../ui/Icon';
import { PagerGestureContext } from '../ui/SwipePager';
import { Caption } from '../ui/Text';
import { TIMING, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const ACTION_WIDTH = 84;
const ACTIVATION_DISTANCE = 10;
const MIN_OPEN_DISTANCE = 24;
/** Seconds of travel at the release velocity that count towards opening or closing. */
const FLING_SECONDS = 0.05;

export interface SwipeAction extends RowAction {
  icon: IconName;
  isDestructive?: boolean;
}

interface SwipeableRowProps {
  actions: SwipeAction[];
  /** The content must not accept input while the actions are revealed. */
  renderContent: (isRevealed: boolean) => ReactNode;
}

function ActionButton({ action, onPress }: { action: SwipeAction; onPress: () => void }): ReactNode {
  const backgroundColor = useColors()[action.isDestructive ? 'lowText' : 'accent'];
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor }]}>
      <Icon name={action.icon} size={20} color="onAccent" />
      <Caption isBold color="onAccent" maxFontSizeMultiplier={1.1}>
        {action.label}
      </Caption>
    </Touchable>
  );
}

/**
 * Reveals `actions` on a left swipe. Gesture Handler's Swipeable claims both directions, whereas a
 * right swipe on a closed row must fail here so that it changes the day.
 */
export function SwipeableRow({ actions, renderContent }: SwipeableRowProps): ReactNode {
  const { surface } = useColors();
  const pagerGesture = use(PagerGestureContext);
  const [isRevealed, setIsRevealed] = useState(false);
  const translateX = useSharedValue(0);
  const openOffset = -actions.length * ACTION_WIDTH;

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => {
        'worklet';
        scheduleOnRN(setIsRevealed, true);
      })
      .onChange((event) => {
        'worklet';
        translateX.set(Math.max(openOffset, Math.min(0, translateX.get() + event.changeX)));
      })
      .onEnd((event) => {
        'worklet';
        const isLeftward = event.translationX + event.velocityX * FLING_SECONDS < 0;
        const isOpening = isLeftward && translateX.get() < -MIN_OPEN_DISTANCE;
        translateX.set(withTiming(isOpening ? openOffset : 0, TIMING.control));
        if (!isOpening) scheduleOnRN(setIsRevealed, false);
      });
    if (pagerGesture) pan.blocksExternalGesture(pagerGesture);
    return isRevealed
      ? pan.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]).failOffsetX(Number.MAX_SAFE_INTEGER)
      : pan.activeOffsetX([-ACTIVATION_DISTANCE, Number.MAX_SAFE_INTEGER]).failOffsetX(ACTIVATION_DISTANCE);
  }, [isRevealed, openOffset, pagerGesture, translateX]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  function closeRow(): void {
    translateX.set(withTiming(0, TIMING.control));
    setIsRevealed(false);
  }

  function runAction(action: SwipeAction): void {
    closeRow();
    action.onPress();
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isRevealed && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <ActionButton key={action.label} action={action} onPress={() => runAction(action)} />
            ))}
          </View>
        )}
        <Animated.View style={[{ backgroundColor: surface }, slideStyle]}>
          <View aria-hidden={isRevealed} collapsable={false}>
            {renderContent(isRevealed)}
          </View>
          {isRevealed && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
