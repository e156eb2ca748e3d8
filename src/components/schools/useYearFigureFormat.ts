import type { Metric, SchoolYearStat } from '../../domain/dataset/types';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';

interface YearFigureFormat {
  isInterpolated(stat: SchoolYearStat | undefined): boolean;
  /** Marks an interpolated percentile with "≈". */
  formatFigure(stat: SchoolYearStat | undefined, metric: Metric): string;
}

export function useYearFigureFormat(): YearFigureFormat {
  const { interpolatedYears } = useServices().catalog.meta;
  const { formatMetric } = useTranslation();

  function isInterpolated(stat: SchoolYearStat | undefined): boolean {
    return stat !== undefined && stat.percentile !== null && interpolatedYears.includes(stat.year);
  }

  return {
    isInterpolated,
    formatFigure(stat, metric) {
      const text = formatMetric(metric, stat?.[metric] ?? null);
      return metric === 'percentile' && isInterpolated(stat) ? `≈${text}` : text;
    },
  };
}
