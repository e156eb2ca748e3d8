import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { Icon } from './Icon';

/** Smaller than the drag and scroll thresholds, so that a diagonal swipe wins over both. */
const ACTIVATION_DISTANCE = 8;
const MAX_VERTICAL_DRIFT = 14;
const DELETE_DISTANCE = 90;
/** Excludes the row's trailing control: a swipe from a drag handle would leave its drag unfinished. */
const HIT_SLOP = { right: -(MIN_TOUCH_SIZE + SPACING.xs) };
const SLIDE_TIMING = { duration: 160 };

interface SwipeToDeleteProps {
  /** Resolves to false if the row was not deleted, which slides it back. */
  onDelete(): Promise<boolean>;
  isEnabled?: boolean;
  /** The row must ignore presses while `isSwiping`, because a mouse swipe ends with a click. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToDelete({
  onDelete,
  isEnabled = true,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { colors } = useTheme();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function slideBack(): void {
    offset.set(withTiming(0, SLIDE_TIMING, () => scheduleOnRN(setIsSwiping, false)));
  }

  async function finishSwipe(shouldDelete: boolean): Promise<void> {
    const isDeleted = shouldDelete && (await onDelete());
    if (!isDeleted) {
      slideBack();
    }
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop(HIT_SLOP)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(event => offset.set(Math.min(event.translationX, 0)))
    .onEnd((event, isCompleted) =>
      scheduleOnRN(finishSwipe, isCompleted && event.translationX < -DELETE_DISTANCE),
    );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.action,
              { backgroundColor: colors.negativeTint },
            ]}
          >
            <Icon name="trash-can-outline" color="negative" />
          </View>
        )}
        <Animated.View style={rowStyle}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    borderRadius: RADII.card,
  },
});
