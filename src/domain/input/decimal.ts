import type { ParseResult } from '../../utils/parseResult';
import { MAX_PERCENTILE, MIN_PERCENTILE } from '../scoring/percentiles';
import { MAX_SCORE, MIN_SCORE } from '../scoring/subjects';

export const MAX_DECIMAL_COUNT = 4;

export type DecimalError =
  | 'required'
  | 'notNumber'
  | 'multipleSeparators'
  | 'tooManyDecimals'
  | 'scoreOutOfRange'
  | 'percentileOutOfRange'
  | 'zeroPercentile'
  | 'minAboveMax';

export type DecimalResult = ParseResult<number, DecimalError>;

/** Accepts a comma or a point as the decimal separator, in either app language. */
function parseDecimal(text: string): DecimalResult {
  const normalizedText = text.trim().replace(/,/g, '.');
  if (normalizedText === '') {
    return { value: null, error: 'required' };
  }
  if (!/^-?[\d.]+$/.test(normalizedText) || !/\d/.test(normalizedText)) {
    return { value: null, error: 'notNumber' };
  }
  const [, fractionDigits = '', ...extraParts] = normalizedText.split('.');
  if (extraParts.length > 0) {
    return { value: null, error: 'multipleSeparators' };
  }
  if (fractionDigits.length > MAX_DECIMAL_COUNT) {
    return { value: null, error: 'tooManyDecimals' };
  }
  return { value: Number(normalizedText), error: null };
}

export function parseScore(text: string): DecimalResult {
  const result = parseDecimal(text);
  if (result.value !== null && (result.value < MIN_SCORE || result.value > MAX_SCORE)) {
    return { value: null, error: 'scoreOutOfRange' };
  }
  return result;
}

/** Also accepts a percent sign before or after the number. */
export function parsePercentile(text: string): DecimalResult {
  const result = parseDecimal(text.trim().replace(/^%|%$/, ''));
  if (result.value !== null && (result.value < MIN_PERCENTILE || result.value > MAX_PERCENTILE)) {
    return { value: null, error: 'percentileOutOfRange' };
  }
  return result;
}
