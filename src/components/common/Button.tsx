import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type ColorRole } from '../../constants/colors';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { SpringPressable } from '../animations/SpringPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonEmphasis = 'filled' | 'tinted' | 'destructive';

const EMPHASIS_COLORS: Record<ButtonEmphasis, { foreground: ColorRole; background: ColorRole }> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tinted: TONES.primary,
  destructive: TONES.negative,
};

interface ButtonProps {
  label: string;
  onPress(): void;
  emphasis?: ButtonEmphasis;
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  emphasis = 'filled',
  icon,
  disabled,
  testID,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = EMPHASIS_COLORS[emphasis];
  return (
    <SpringPressable
      onPress={() => onPress()}
      disabled={disabled}
      testID={testID}
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size="medium" color={foreground} />}
      <AppText variant="cardTitle" color={foreground} align="center" shrink>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.sm,
    borderRadius: RADII.control,
  },
});
