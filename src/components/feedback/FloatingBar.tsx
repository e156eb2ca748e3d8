import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { StaggeredEntrance } from '../animations/StaggeredEntrance';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../layout/Flex';
import { useIsLargeText } from '../layout/useIsLargeText';

interface FloatingBarProps {
  message: string;
  icon?: IconName;
}

/** A dark bar with a message, and its actions as `children`. */
export function FloatingBar({
  message,
  icon,
  children,
}: PropsWithChildren<FloatingBarProps>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const barStyle = {
    backgroundColor: colors.floating,
    boxShadow: `0 6px 16px ${colors.strongShadow}`,
  };
  return (
    <StaggeredEntrance index={0}>
      <Row wrap={isLargeText} style={[styles.bar, barStyle]}>
        {icon && !isLargeText && <Icon name={icon} color="onFloating" />}
        <AppText color="onFloating" fill={!isLargeText} style={isLargeText && styles.fullWidth}>
          {message}
        </AppText>
        {children}
      </Row>
    </StaggeredEntrance>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  fullWidth: { width: '100%' },
});
