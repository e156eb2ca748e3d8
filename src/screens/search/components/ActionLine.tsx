import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { RowPressable } from '../../../components/common/RowPressable';
import { Row } from '../../../components/layout/Flex';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/layout';
import { useTheme } from '../../../store/ThemeContext';

interface ActionLineProps {
  icon?: IconName;
  message: string;
  actionLabel: string;
  onPress(): void;
  isTinted?: boolean;
}

/** A one-line message whose whole width performs its action. */
export function ActionLine({
  icon,
  message,
  actionLabel,
  onPress,
  isTinted,
}: ActionLineProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const variantStyle = isTinted
    ? [styles.tinted, { backgroundColor: colors.primaryTint }]
    : [styles.ruled, { borderColor: colors.line }];
  return (
    <RowPressable
      aria-label={`${message}. ${actionLabel}`}
      onPress={() => onPress()}
      style={[styles.line, variantStyle]}
    >
      {icon && <Icon name={icon} size="medium" />}
      <Row fill wrap={isLargeText} spaceBetween gap="xs">
        <AppText variant="caption" color={isTinted ? 'text' : 'muted'} shrink>
          {message}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          {actionLabel}
        </AppText>
      </Row>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  tinted: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  ruled: { borderTopWidth: 1 },
});
