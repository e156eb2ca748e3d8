import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from './AppText';

export function NumberBadge({ value }: { value: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="bodyStrong" color="primary" align="center" tabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADII.small,
  },
});
