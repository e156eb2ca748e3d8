import range from 'lodash-es/range';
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

/** Zero-based: the exam is held in June, so no result of the current year exists before then. */
const EXAM_MONTH_INDEX = 5;

export function getSelectableExamYears(latestYear: number, today: Date): number[] {
  return range(latestYear, Math.max(latestYear, today.getFullYear()) + 1);
}

/** The year of the most recent exam. */
export function getDefaultExamYear(latestYear: number, today: Date): number {
  const isBeforeExam = today.getMonth() < EXAM_MONTH_INDEX;
  return Math.max(latestYear, today.getFullYear() - (isBeforeExam ? 1 : 0));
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
