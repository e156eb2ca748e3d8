export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
} as const;
export type Spacing = keyof typeof SPACING;

export const RADII = { small: 8, control: 12, card: 16, hero: 24, sheet: 32, pill: 22 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const DISABLED_OPACITY = 0.45;
