import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Colors } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { SpringPressable } from '../animations/SpringPressable';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { RowPressable } from './RowPressable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** A checkbox or a radio chip reports `isSelected` as its checked state. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  dotColor?: string;
  opensPicker?: boolean;
  testID?: string;
}

function getChipColors(colors: Colors, isSelected: boolean): ViewStyle {
  return isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.line };
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  dotColor,
  opensPicker,
  testID,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'text';
  const leadingIcon = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.chip, styles.content, getChipColors(colors, isSelected)]}
    >
      {leadingIcon && <Icon name={leadingIcon} size="small" color={color} />}
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color} shrink>
        {label}
      </AppText>
      {opensPicker && <Icon name="chevron-down" size="small" color={color} />}
    </SpringPressable>
  );
}

interface RemovableChipProps {
  label: string;
  removeLabel: string;
  onPress(): void;
  onRemove(): void;
}

export function RemovableChip({
  label,
  removeLabel,
  onPress,
  onRemove,
}: RemovableChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, getChipColors(colors, true)]}>
      <RowPressable onPress={() => onPress()} style={[styles.segment, styles.labelSegment]}>
        <AppText variant="captionStrong" color="primary">
          {label}
        </AppText>
      </RowPressable>
      <RowPressable
        aria-label={removeLabel}
        onPress={() => onRemove()}
        style={[styles.segment, styles.removeSegment]}
      >
        <Icon name="close" size="medium" color="primary" />
      </RowPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  // The negative margin extends the touch target over the border.
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -1,
    justifyContent: 'center',
  },
  labelSegment: { flexShrink: 1, paddingLeft: SPACING.md },
  removeSegment: { alignItems: 'center', marginHorizontal: -SPACING.xs },
});
