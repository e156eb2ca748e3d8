import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../store/ThemeContext';

export const OVERLAY_TIMING = { duration: 180 };
const VISIBLE_OPACITY = 0.55;

interface BackdropProps {
  onPress(): void;
  isFadingOut?: boolean;
}

export function Backdrop({ onPress, isFadingOut }: BackdropProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isFadingOut ? 0 : VISIBLE_OPACITY, OVERLAY_TIMING));
  }, [isFadingOut, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, animatedStyle]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
