import { RANGE_BOUNDS, type FigureRange, type RangeMetric } from '../search/filters';
import { parsePercentile, parseScore, type DecimalError, type DecimalResult } from './decimal';

export const RANGE_ENDS = ['min', 'max'] as const;
export type RangeEnd = (typeof RANGE_ENDS)[number];

export interface ParsedRangeForm {
  /** Null when both fields are blank or `isValid` is false. */
  range: FigureRange | null;
  errors: Record<RangeEnd, DecimalError | null>;
  isValid: boolean;
}

const PARSERS: Record<RangeMetric, (text: string) => DecimalResult> = {
  baseScore: parseScore,
  percentile: parsePercentile,
};

/** A blank field stands for the bound of `metric` at that end. */
export function parseRangeForm(
  metric: RangeMetric,
  texts: Record<RangeEnd, string>,
): ParsedRangeForm {
  const isBlank = (end: RangeEnd): boolean => texts[end].trim() === '';
  const parseEnd = (end: RangeEnd): DecimalResult =>
    isBlank(end) ? { value: RANGE_BOUNDS[metric][end], error: null } : PARSERS[metric](texts[end]);

  const min = parseEnd('min');
  const max = parseEnd('max');
  const errors = { min: min.error, max: max.error };
  if (min.error || max.error) {
    return { range: null, errors, isValid: false };
  }
  if (min.value > max.value) {
    return { range: null, errors: { min: 'minAboveMax', max: null }, isValid: false };
  }
  const range = RANGE_ENDS.every(isBlank) ? null : { metric, min: min.value, max: max.value };
  return { range, errors, isValid: true };
}
