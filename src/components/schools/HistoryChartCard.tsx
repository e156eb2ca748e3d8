import range from 'lodash-es/range';
import { memo, useState, type ReactNode } from 'react';
import { METRICS, type Metric, type School } from '../../domain/dataset/types';
import { getScoreAtRank, type Rank } from '../../domain/planning/rank';
import { describeSchool, joinDetails } from '../../i18n/descriptions';
import { usePlan } from '../../store/PlanContext';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { LineChart } from '../charts/LineChart';
import { getSeriesStyle, REFERENCE_SERIES_STYLE, type ChartSeries } from '../charts/series';
import { Card } from '../common/Card';
import { Hint } from '../common/Hint';
import { SegmentedControl } from '../common/SegmentedControl';

interface HistoryChartCardProps {
  /** At least one must have a year of figures. */
  schools: School[];
}

/** Charts one metric of `schools` by year, with the pupil as a dashed line. */
export const HistoryChartCard = memo(function HistoryChartCard({
  schools,
}: HistoryChartCardProps): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
  const plan = usePlan();
  const [metric, setMetric] = useState<Metric>('baseScore');
  const [touchedYear, setTouchedYear] = useState(catalog.meta.latestYear);

  const statYears = schools.flatMap(school =>
    catalog.getYearStats(school.id).map(stat => stat.year),
  );
  const firstYear = Math.min(...statYears);
  const lastYear = Math.max(...statYears);
  const years = range(firstYear, lastYear + 1);
  const selectedYear = years.includes(touchedYear) ? touchedYear : lastYear;
  const metricName = strings.schoolFacts.metrics[metric];

  const schoolSeries = schools.map((school, index): ChartSeries => ({
    label: schools.length > 1 ? school.name : strings.school.title,
    detail: schools.length > 1 ? describeSchool(school, strings) : undefined,
    values: years.map(year => catalog.findYearStat(school.id, year)?.[metric] ?? null),
    style: getSeriesStyle(index),
  }));

  function createPupilSeries(rank: Rank): ChartSeries {
    const getScore = (year: number): number | null =>
      catalog.percentileYears.includes(year) ? getScoreAtRank(catalog, rank, year) : null;
    return {
      label: strings.school.pupilSeries,
      values: years.map(year => (metric === 'percentile' ? rank.percentile : getScore(year))),
      style: REFERENCE_SERIES_STYLE,
    };
  }

  const hasValues = schoolSeries.some(({ values }) => values.some(value => value !== null));
  return (
    <Card title={strings.school.chartTitle}>
      <SegmentedControl
        label={strings.school.chartMetricLabel}
        values={METRICS}
        valueLabels={strings.schoolFacts.metrics}
        selectedValue={metric}
        onSelect={setMetric}
      />
      {hasValues ? (
        <LineChart
          title={metricName}
          metric={metric}
          axisLabels={years.map(year => ({
            text: String(year),
            shortText: `’${String(year).slice(-2)}`,
          }))}
          series={
            plan && metric !== 'quota'
              ? [...schoolSeries, createPupilSeries(plan.rank)]
              : schoolSeries
          }
          selectedIndex={selectedYear - firstYear}
          selectionTitle={joinDetails([String(selectedYear), metricName])}
          onSelectIndex={index => setTouchedYear(firstYear + index)}
        />
      ) : (
        <Hint>{strings.school.chartEmpty}</Hint>
      )}
      {hasValues && metric === 'percentile' && <Hint>{strings.school.percentileAxisHint}</Hint>}
    </Card>
  );
});
