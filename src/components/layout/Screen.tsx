import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';

interface ScreenProps {
  /** Bars that float over the bottom of the content. */
  floatingBars?: ReactNode;
  footer?: ReactNode;
}

/** The root of every screen. Owns the background and the safe-area insets. */
export function Screen({
  floatingBars,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar || footer ? 0 : insets.bottom,
  };
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <View style={[styles.fill, screenStyle]}>
      <View style={styles.fill}>
        {children}
        <View style={styles.floatingBars}>{floatingBars}</View>
      </View>
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingBars: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: SPACING.md,
    gap: SPACING.sm,
  },
  footer: { borderTopWidth: 1, paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
});
