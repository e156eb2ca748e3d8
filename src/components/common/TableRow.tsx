import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';

/** A row with a rule above it. A screen reader reads it as one element. */
export function TableRow({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      {...viewProps}
      style={[styles.row, { borderColor: colors.line }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
});
