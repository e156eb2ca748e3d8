import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TableRow } from '../../../components/common/TableRow';
import { Column, Row } from '../../../components/layout/Flex';
import { SPACING } from '../../../constants/layout';
import type { School } from '../../../domain/dataset/types';

export interface ComparisonRow {
  label: string;
  /** One value per school. */
  values: string[];
}

interface ComparisonCardProps {
  title: string;
  schools: School[];
  rows: ComparisonRow[];
  hasFigures?: boolean;
}

/** Rows of values that line up with the column headers. */
export function ComparisonCard({
  title,
  schools,
  rows,
  hasFigures,
}: ComparisonCardProps): ReactNode {
  return (
    <Card padding="none" gap="none">
      <AppText variant="cardTitle" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {rows.map(({ label, values }) => (
        <TableRow
          key={label}
          aria-label={`${title}, ${label}. ${schools.map((school, index) => `${school.name}: ${values[index]}`).join('; ')}`}
        >
          <Column fill gap="xxs">
            <AppText variant="small" color="muted" align="center">
              {label}
            </AppText>
            <Row gap="xs" alignTop>
              {schools.map((school, index) => (
                <AppText
                  key={school.id}
                  variant={hasFigures ? 'bodyStrong' : 'smallStrong'}
                  tabular={hasFigures}
                  align="center"
                  fill
                >
                  {values[index]}
                </AppText>
              ))}
            </Row>
          </Column>
        </TableRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.sm },
});
