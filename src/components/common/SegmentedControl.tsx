import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { SpringPressable } from '../animations/SpringPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<NoInfer<Value>, string>;
  valueIcons?: Record<NoInfer<Value>, IconName>;
  selectedValue: string;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  valueLabels,
  valueIcons,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.background, borderColor: colors.line }]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'muted';
        return (
          <SpringPressable
            key={value}
            role="radio"
            aria-label={valueLabels[value]}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            {valueIcons && <Icon name={valueIcons[value]} size="small" color={color} />}
            <AppText variant="captionStrong" color={color} align="center" shrink>
              {valueLabels[value]}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADII.control + SPACING.xxs,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
});
