import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, type Spacing } from '../../constants/layout';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

interface ColumnProps extends FlexProps {
  /** Like `fill`, but starts from its content's size, so that a wrapping row can break before it. */
  grow?: boolean;
}

interface RowProps extends FlexProps {
  wrap?: boolean;
  alignTop?: boolean;
  spaceBetween?: boolean;
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  alignTop,
  spaceBetween,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: SPACING[gap] },
        fill && styles.fill,
        wrap && styles.wrap,
        alignTop && styles.alignTop,
        spaceBetween && styles.spaceBetween,
        style,
      ]}
    />
  );
}

export function Column({ gap = 'sm', fill, grow, style, ...viewProps }: ColumnProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[{ gap: SPACING[gap] }, fill && styles.fill, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  alignTop: { alignItems: 'flex-start' },
  spaceBetween: { justifyContent: 'space-between' },
});
