import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/layout';
import { useIsCoveredByOverlay } from '../modals/OverlayContext';
import { useScrollContentStyle } from './useScrollContentStyle';

/** Keeps the rest of the focused row, including its error message, above the keyboard. */
const KEYBOARD_CLEARANCE = 72;

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  const contentStyle = useScrollContentStyle();
  const isCovered = useIsCoveredByOverlay();
  return (
    <KeyboardAwareScrollView
      enabled={!isCovered}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
