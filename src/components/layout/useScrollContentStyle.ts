import { useWindowDimensions, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/layout';

const FLOATING_BAR_CLEARANCE = 84;

/** The padding of a screen's scrolling content: gutters, and room to scroll clear of a floating bar. */
export function useScrollContentStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { paddingHorizontal: SPACING.gutter, paddingBottom: FLOATING_BAR_CLEARANCE * fontScale };
}
