import { useWindowDimensions } from 'react-native';

/** The narrowest window that the side-by-side layouts fit at the default text size. */
const MIN_EFFECTIVE_WIDTH = 310;

/** Whether the system text size is too large for side-by-side layouts at this window width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_EFFECTIVE_WIDTH;
}
