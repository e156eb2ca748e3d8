import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../store/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Uses tabular numerals. For figures only: Inter also widens hyphens and spaces with them. */
  tabular?: boolean;
  /** In a row, takes the remaining width. */
  fill?: boolean;
  /** In a row, wraps instead of overflowing. */
  shrink?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  fill,
  shrink,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        align && styles[align],
        tabular && styles.tabular,
        fill && styles.fill,
        shrink && styles.shrink,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
