import type { ReactNode } from 'react';
import { Hint } from '../../../components/common/Hint';
import { Column } from '../../../components/layout/Flex';
import { useYearFigureFormat } from '../../../components/schools/useYearFigureFormat';
import { METRICS, type School } from '../../../domain/dataset/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { ComparisonCard } from './ComparisonCard';

/** One card for each year that any of `schools` has, newest first. */
export function YearCards({ schools }: { schools: School[] }): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
  const { isInterpolated, formatFigure } = useYearFigureFormat();

  return [...catalog.meta.years].reverse().map(year => {
    const stats = schools.map(school => catalog.findYearStat(school.id, year));
    const rows = METRICS.map(metric => ({
      label: strings.schoolFacts.metrics[metric],
      values: stats.map(stat => formatFigure(stat, metric)),
    }));
    return (
      stats.some(Boolean) && (
        <Column key={year} gap="xs">
          <ComparisonCard title={String(year)} schools={schools} rows={rows} hasFigures />
          {stats.some(isInterpolated) && <Hint>{strings.school.interpolated}</Hint>}
        </Column>
      )
    );
  });
}
