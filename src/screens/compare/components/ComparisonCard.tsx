import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TableRow } from '../../../components/common/TableRow';
import { Column } from '../../../components/layout/Flex';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { SPACING } from '../../../constants/layout';
import type { School } from '../../../domain/dataset/types';
import { getFullSchoolName } from '../../../i18n/descriptions';
import { useTranslation } from '../../../store/TranslationContext';
import { SchoolColumns } from './SchoolColumns';

interface ComparisonRow {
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
  const { strings } = useTranslation();
  const isStacked = useIsLargeText();
  const align = isStacked ? undefined : 'center';

  function describeRow({ label, values }: ComparisonRow): string {
    const cells = schools.map(
      (school, index) => `${getFullSchoolName(school, strings)}: ${values[index]}`,
    );
    return `${title}, ${label}. ${cells.join('; ')}`;
  }

  return (
    <Card padding={isStacked ? 'md' : 'none'} gap="none">
      <AppText variant="cardTitle" role="heading" align={align} style={styles.title}>
        {title}
      </AppText>
      {rows.map(row => (
        <TableRow key={row.label} aria-label={describeRow(row)}>
          <Column fill gap="xxs">
            <AppText variant="small" color="muted" align={align}>
              {row.label}
            </AppText>
            <SchoolColumns
              schools={schools}
              renderCell={(_school, index) => (
                <AppText
                  variant={hasFigures ? 'bodyStrong' : 'small'}
                  tabular={hasFigures}
                  align={align}
                >
                  {row.values[index]}
                </AppText>
              )}
            />
          </Column>
        </TableRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.sm },
});
