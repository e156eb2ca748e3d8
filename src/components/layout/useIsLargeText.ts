import { useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE_LAYOUT_WIDTH = 310;

/**
 * Whether the system text size is too large for a layout that needs a window of `requiredWidth`
 * at the default text size.
 */
export function useIsLargeText(requiredWidth = SIDE_BY_SIDE_LAYOUT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return requiredWidth * fontScale > width;
}
