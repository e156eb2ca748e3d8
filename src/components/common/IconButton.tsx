import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { SpringPressable } from '../animations/SpringPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Pick<
  PressableProps,
  'disabled' | 'testID' | 'role' | 'aria-checked'
> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorRole;
  background?: ColorRole;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SpringPressable
      {...pressableProps}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={color} />
    </SpringPressable>
  );
}

export function TintedIconButton(props: IconButtonProps): ReactNode {
  return <IconButton color="primary" background="primaryTint" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
