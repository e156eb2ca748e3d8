import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps, type ReactNode } from 'react';
import type { ColorRole } from '../../constants/colors';
import { useTheme } from '../../store/ThemeContext';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

const ICON_SIZES = { small: 14, medium: 18, large: 22, extraLarge: 40 } as const;

export interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorRole;
}

/** Decorative: the surrounding control carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 'large',
  color = 'muted',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons name={name} size={ICON_SIZES[size]} color={colors[color]} aria-hidden />
  );
});
