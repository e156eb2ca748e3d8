import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING, type Spacing } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  padding?: Spacing;
  gap?: Spacing;
  isHighlighted?: boolean;
}

export function Card({
  title,
  padding = 'lg',
  gap = 'md',
  isHighlighted,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = {
    padding: SPACING[padding],
    gap: SPACING[gap],
    backgroundColor: colors.surface,
    borderColor: isHighlighted ? colors.primary : colors.line,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };
  return (
    <View {...viewProps} style={[styles.card, cardStyle, style]}>
      {title !== undefined && (
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
});
