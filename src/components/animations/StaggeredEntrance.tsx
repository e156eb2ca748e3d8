import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '../../constants/layout';

const STAGGER_MS = 50;
const DURATION_MS = 220;

/** Fades its children up once. Reanimated skips the animation when the device reduces motion. */
export function StaggeredEntrance({
  index,
  children,
}: PropsWithChildren<{ index: number }>): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);

  return <Animated.View style={[styles.group, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
