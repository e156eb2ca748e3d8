import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';

export function GradientHero({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const heroStyle = {
    backgroundColor: colors.heroEnd,
    boxShadow: `0 6px 16px ${colors.strongShadow}`,
  };
  return (
    <View style={[styles.hero, heroStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.gradient]} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.hero, padding: SPACING.lg, gap: SPACING.md },
  gradient: { borderRadius: RADII.hero, overflow: 'hidden' },
});
