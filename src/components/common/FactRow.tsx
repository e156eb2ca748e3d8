import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { TableRow } from './TableRow';

interface FactRowProps {
  label: string;
  value: string;
}

/** A label and its value. `children` follow the value. */
export function FactRow({ label, value, children }: PropsWithChildren<FactRowProps>): ReactNode {
  return (
    <TableRow style={styles.row}>
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" shrink>
        {value}
      </AppText>
      {children}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
