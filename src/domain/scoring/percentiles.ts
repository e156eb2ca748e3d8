import type { PercentileRow } from '../dataset/types';
import { MAX_SCORE, MIN_SCORE } from './subjects';

export const MIN_PERCENTILE = 0;
export const MAX_PERCENTILE = 100;
export const BAND_SCORE_MARGIN = 5;

export interface PercentileBand {
  best: number;
  worst: number;
}

/**
 * Interpolates linearly in `table`, which is sorted by descending score. Returns MIN_PERCENTILE
 * for a score above the table and MAX_PERCENTILE for a score below it.
 */
export function getPercentileAtScore(table: PercentileRow[], score: number): number {
  const lowerIndex = table.findIndex(row => row.score <= score);
  const lower = table[lowerIndex];
  const upper = table[lowerIndex - 1];
  if (!lower) {
    return MAX_PERCENTILE;
  }
  if (!upper) {
    return score === lower.score ? lower.percentile : MIN_PERCENTILE;
  }
  const fraction = (score - lower.score) / (upper.score - lower.score);
  return lower.percentile + fraction * (upper.percentile - lower.percentile);
}

/**
 * The inverse of getPercentileAtScore. Returns the lowest score where the table is flat,
 * MAX_SCORE for a percentile above the table and MIN_SCORE for a percentile below it.
 */
export function getScoreAtPercentile(table: PercentileRow[], percentile: number): number {
  const upperRowCount = table.filter(row => row.percentile <= percentile).length;
  const upper = table[upperRowCount - 1];
  const lower = table[upperRowCount];
  if (!upper) {
    return MAX_SCORE;
  }
  if (!lower) {
    return percentile === upper.percentile ? upper.score : MIN_SCORE;
  }
  const fraction = (percentile - upper.percentile) / (lower.percentile - upper.percentile);
  return upper.score + fraction * (lower.score - upper.score);
}

export function getPercentileBand(table: PercentileRow[], score: number): PercentileBand {
  return {
    best: getPercentileAtScore(table, Math.min(score + BAND_SCORE_MARGIN, MAX_SCORE)),
    worst: getPercentileAtScore(table, Math.max(score - BAND_SCORE_MARGIN, MIN_SCORE)),
  };
}
