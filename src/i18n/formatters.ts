import type { Metric } from '../domain/dataset/types';
import { MAX_DECIMAL_COUNT } from '../domain/input/decimal';
import { MAX_PERCENTILE, type PercentileBand } from '../domain/scoring/percentiles';
import type { FigureRange } from '../domain/search/filters';
import { roundToTwoDecimals } from '../utils/rounding';

export type Language = 'tr' | 'en';

export const MISSING_VALUE = '—';
const MIN_DISPLAYED_PERCENTILE = 0.01;
const MAX_DISPLAYED_PERCENTILE = 99;
const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

export interface Formatters {
  formatInteger(value: number | null): string;
  /** Exactly two decimals, for scores and nets. */
  formatDecimal(value: number | null): string;
  /** The decimals that `value` has, as the user would type them. */
  formatExact(value: number): string;
  formatMetric(metric: Metric, value: number | null): string;
  /** A signed difference of two values of `metric`. */
  formatChange(metric: Metric, change: number | null): string;
  formatNetChange(change: number): string;
  /** The pupil's percentile, which may lie outside the percentile table. */
  formatRank(percentile: number): string;
  formatBand(band: PercentileBand | null): string;
  formatRange(range: FigureRange): string;
  formatPercentage(value: number): string;
  formatTimestamp(timestamp: string): string;
  formatIsoDate(isoDate: string): string;
}

function getPlusSign(change: number | null): string {
  return change !== null && change > 0 ? '+' : '';
}

function createFormatters(locale: string, addPercentSign: (text: string) => string): Formatters {
  const integerFormat = new Intl.NumberFormat(locale);
  const decimalFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const exactFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: MAX_DECIMAL_COUNT });
  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const localDateFormat = new Intl.DateTimeFormat(locale, dateOptions);

  function formatInteger(value: number | null): string {
    return value === null ? MISSING_VALUE : integerFormat.format(value).replace('-', '−');
  }

  function formatDecimal(value: number | null): string {
    return value === null
      ? MISSING_VALUE
      : decimalFormat.format(roundToTwoDecimals(value)).replace('-', '−');
  }

  function formatNumber(metric: Metric, value: number | null): string {
    return metric === 'quota' ? formatInteger(value) : formatDecimal(value);
  }

  function addUnit(metric: Metric, text: string): string {
    return metric === 'percentile' && text !== MISSING_VALUE ? addPercentSign(text) : text;
  }

  function formatRank(percentile: number): string {
    if (percentile < MIN_DISPLAYED_PERCENTILE) {
      return `<${addPercentSign(formatDecimal(MIN_DISPLAYED_PERCENTILE))}`;
    }
    if (percentile >= MAX_PERCENTILE) {
      return `>${addPercentSign(formatInteger(MAX_DISPLAYED_PERCENTILE))}`;
    }
    return addPercentSign(formatDecimal(percentile));
  }

  function formatBand({ best, worst }: PercentileBand): string {
    const isOpenEnded = best < MIN_DISPLAYED_PERCENTILE || worst >= MAX_PERCENTILE;
    if (
      formatRank(best) === formatRank(worst) ||
      (isOpenEnded && best > MAX_DISPLAYED_PERCENTILE)
    ) {
      return formatRank(worst);
    }
    return isOpenEnded
      ? `${formatRank(best)} – ${formatRank(worst)}`
      : addPercentSign(`${formatDecimal(best)}–${formatDecimal(worst)}`);
  }

  return {
    formatInteger,
    formatDecimal,
    formatRank,
    formatExact: value => exactFormat.format(value),
    formatMetric: (metric, value) => addUnit(metric, formatNumber(metric, value)),
    formatChange: (metric, change) => getPlusSign(change) + formatNumber(metric, change),
    formatNetChange: change => getPlusSign(change) + formatDecimal(change),
    formatBand: band => (band ? formatBand(band) : MISSING_VALUE),
    formatRange: ({ metric, min, max }) =>
      addUnit(metric, `${exactFormat.format(min)}–${exactFormat.format(max)}`),
    formatPercentage: value => addPercentSign(value.toLocaleString(locale, ONE_DECIMAL)),
    formatTimestamp: timestamp => localDateFormat.format(new Date(timestamp)),
    // A date-time without an offset is parsed as local time, so the day does not shift.
    formatIsoDate: isoDate => localDateFormat.format(new Date(`${isoDate}T12:00:00`)),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  tr: createFormatters('tr-TR', text => `%${text}`),
  en: createFormatters('en-GB', text => `${text}%`),
};
