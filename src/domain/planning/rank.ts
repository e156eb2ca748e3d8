import findLast from 'lodash-es/findLast';
import { roundToTwoDecimals, toHundredths } from '../../utils/rounding';
import type { Catalog } from '../dataset/catalog';
import type { ExamScale, SchoolYearStat } from '../dataset/types';
import type { OfficialResult } from '../resultSets/types';
import type { AnswerSheet } from '../scoring/nets';
import { getPercentileAtScore, getScoreAtPercentile } from '../scoring/percentiles';
import { calculateExamScaleScore } from '../scoring/scores';
import { MAX_SCORE } from '../scoring/subjects';

export type RankOrigin = 'officialPercentile' | 'officialScore' | 'examScale';

/** The pupil's national percentile. Unlike a score, it is comparable across exam years. */
export interface Rank {
  percentile: number;
  origin: RankOrigin;
  examYear: number;
  /** The pupil's score on the scale of `examYear`. */
  examScore: number;
}

function createRankFromScore(
  catalog: Catalog,
  origin: RankOrigin,
  examYear: number,
  examScore: number,
): Rank {
  const percentile = getPercentileAtScore(catalog.getPercentileTable(examYear), examScore);
  return { percentile: roundToTwoDecimals(percentile), origin, examYear, examScore };
}

/** The exam scales whose year also has a percentile table, by ascending year. */
export function getRankableScales(catalog: Catalog): ExamScale[] {
  return catalog.examScales.filter(scale => catalog.percentileYears.includes(scale.year));
}

export function getRankOnScale(catalog: Catalog, sheet: AnswerSheet, scale: ExamScale): Rank {
  const examScore = calculateExamScaleScore(sheet, scale);
  return createRankFromScore(catalog, 'examScale', scale.year, examScore);
}

/** Uses the most recent exam scale. The headline estimate never yields a rank: it runs too low. */
export function getAnswerSheetRank(catalog: Catalog, sheet: AnswerSheet): Rank {
  const { latestYear } = catalog.meta;
  const scale = findLast(getRankableScales(catalog), ({ year }) => year <= latestYear);
  if (!scale) {
    throw new Error(`No exam scale with a percentile table up to latestYear=${latestYear}`);
  }
  return getRankOnScale(catalog, sheet, scale);
}

export function getOfficialRank(catalog: Catalog, result: OfficialResult): Rank {
  const { examYear, score, percentile } = result;
  return percentile === null
    ? createRankFromScore(catalog, 'officialScore', examYear, score)
    : { percentile, origin: 'officialPercentile', examYear, examScore: score };
}

/** The score that `rank` had in `year`, which must have a percentile table. */
export function getScoreAtRank(catalog: Catalog, rank: Rank, year: number): number {
  if (year === rank.examYear || rank.examScore === MAX_SCORE) {
    return rank.examScore;
  }
  return getScoreAtPercentile(catalog.getPercentileTable(year), rank.percentile);
}

/** Whether `rank` would have been enough in the year of `stat`. Null if it has no cut-off. */
export function clearsCutoff(catalog: Catalog, rank: Rank, stat: SchoolYearStat): boolean | null {
  const { year, baseScore, percentile } = stat;
  if (baseScore !== null && (year === rank.examYear || percentile === null)) {
    const score = getScoreAtRank(catalog, rank, year);
    // Placement compares four decimals, but an exam-scale score is only accurate to two.
    return rank.origin === 'examScale'
      ? toHundredths(score) >= toHundredths(baseScore)
      : score >= baseScore;
  }
  if (percentile !== null) {
    return rank.examScore === MAX_SCORE || rank.percentile <= percentile;
  }
  return null;
}
