import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { SpringPressable } from '../animations/SpringPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LabeledGroup } from './LabeledGroup';

interface SelectButtonProps {
  label: string;
  value: string;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function SelectButton({ label, value, onPress }: SelectButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LabeledGroup label={label}>
      <SpringPressable
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: colors.background, borderColor: colors.line }]}
      >
        <AppText fill>{value}</AppText>
        <Icon name="chevron-down" size="medium" />
      </SpringPressable>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
