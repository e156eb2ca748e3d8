import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

interface ScalableTableProps {
  /** The width that the columns need at the default text size. */
  baseWidth: number;
}

/** With large text, widens its content in proportion and scrolls it horizontally. */
export function ScalableTable({
  baseWidth,
  children,
}: PropsWithChildren<ScalableTableProps>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return useIsLargeText() ? (
    <ScrollView horizontal persistentScrollbar>
      <View style={{ width: baseWidth * fontScale }}>{children}</View>
    </ScrollView>
  ) : (
    children
  );
}
