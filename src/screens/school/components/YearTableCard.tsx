import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FigureTable, type TableColumn } from '../../../components/common/FigureTable';
import { Hint } from '../../../components/common/Hint';
import { Icon } from '../../../components/common/Icon';
import { useYearFigureFormat } from '../../../components/schools/useYearFigureFormat';
import type { School, SchoolYearStat } from '../../../domain/dataset/types';
import { clearsCutoff, type Rank } from '../../../domain/planning/rank';
import { MISSING_VALUE } from '../../../i18n/formatters';
import { usePlan } from '../../../store/PlanContext';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { CutoffSummary } from './CutoffSummary';

export function YearTableCard({
  school,
  stats,
}: {
  school: School;
  stats: SchoolYearStat[];
}): ReactNode {
  const { catalog } = useServices();
  const strings = useTranslation().strings.school;
  const { isInterpolated, formatFigure } = useYearFigureFormat();
  const plan = usePlan();

  function createRankColumn(rank: Rank): TableColumn<SchoolYearStat> {
    return {
      title: strings.columns.rank,
      weight: 0.6,
      getText(stat) {
        const isCleared = clearsCutoff(catalog, rank, stat);
        const outcome = isCleared ? strings.cleared : strings.notCleared;
        return isCleared === null ? MISSING_VALUE : outcome;
      },
      renderCell(stat) {
        const isCleared = clearsCutoff(catalog, rank, stat);
        if (isCleared === null) {
          return <AppText>{MISSING_VALUE}</AppText>;
        }
        return isCleared ? (
          <Icon name="check-circle" size="medium" color="positive" />
        ) : (
          <Icon name="close-circle-outline" size="medium" />
        );
      },
    };
  }

  return (
    <Card gap="sm">
      <FigureTable
        testID="year-table"
        items={[...stats].reverse()}
        columns={[
          { title: strings.columns.year, weight: 0.7, getText: stat => String(stat.year) },
          { title: strings.columns.baseScore, getText: stat => formatFigure(stat, 'baseScore') },
          {
            title: strings.columns.percentile,
            weight: 1.3,
            getText: stat => formatFigure(stat, 'percentile'),
          },
          {
            title: strings.columns.quota,
            weight: 0.8,
            getText: stat => formatFigure(stat, 'quota'),
          },
          ...(plan ? [createRankColumn(plan.rank)] : []),
        ]}
      />
      {stats.some(isInterpolated) && <Hint>{strings.interpolated}</Hint>}
      {stats.some(stat => stat.baseScore !== null) && (
        <CutoffSummary school={school} stats={stats} />
      )}
    </Card>
  );
}
