import { range } from 'lodash-es';
import type { OfficialResult } from '../resultSets/types';
import { parsePercentile, parseScore, type DecimalError } from './decimal';

export interface OfficialResultForm {
  examYear: number;
  scoreText: string;
  percentileText: string;
}

export interface ParsedOfficialResultForm {
  /** Null while either field has an error. */
  result: OfficialResult | null;
  scoreError: DecimalError | null;
  percentileError: DecimalError | null;
  isPercentileRequired: boolean;
}

export function getSelectableExamYears(latestYear: number, deviceYear: number): number[] {
  return range(latestYear, Math.max(latestYear, deviceYear) + 1);
}

export function parseOfficialResultForm(
  form: OfficialResultForm,
  latestYear: number,
): ParsedOfficialResultForm {
  const score = parseScore(form.scoreText);
  const percentile = parsePercentile(form.percentileText);
  // A year after the dataset has no percentile table, so only the percentile can convert its score.
  const isPercentileRequired = form.examYear > latestYear;

  let percentileError = percentile.error;
  if (percentile.error === 'required' && !isPercentileRequired) {
    percentileError = null;
  } else if (percentile.value === 0) {
    percentileError = 'zeroPercentile';
  }

  const result =
    score.error || percentileError
      ? null
      : { examYear: form.examYear, score: score.value, percentile: percentile.value };
  return { result, scoreError: score.error, percentileError, isPercentileRequired };
}
