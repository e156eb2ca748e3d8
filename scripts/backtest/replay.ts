import { range, sortBy, uniq } from 'lodash-es';
import type { ChanceRecord, Dataset } from '../../src/domain/dataset/types';
import { classifyChance } from '../../src/domain/planning/chance';
import { getScoreAtPercentile } from '../../src/domain/scoring/percentiles';
import { createEmptyCounts, type OutcomeCounts } from './outcomeCounts';

export type ScoreHistory = Pick<Dataset, 'yearStats' | 'percentiles'>;
export type PercentileRange = Pick<ChanceRecord, 'minPercentile' | 'maxPercentile'>;
/** A pupil's score comes from the previous year's table (`rank`) or the exam year's (`raw`). */
export type ScoreBasis = 'rank' | 'raw';

export interface ReplayOptions {
  examYear: number;
  percentileRange: PercentileRange;
  scoreBasis: ScoreBasis;
}

interface ProgrammeCutoffs {
  previousBaseScore: number;
  previousPercentile: number;
  actualPercentile: number;
}

export const TOP_RANGE: PercentileRange = { minPercentile: 0, maxPercentile: 30 };
export const MIDDLE_RANGE: PercentileRange = { minPercentile: 30, maxPercentile: 80 };
export const PERCENTILE_RANGES = [TOP_RANGE, MIDDLE_RANGE];

const REPLAYED_YEAR_COUNT = 5;
const PUPIL_PERCENTILE_STEP = 0.5;
/** A pupil considers programmes whose previous percentile is within this factor of their own. */
const CANDIDATE_FACTOR = 2;

/** Returns the last REPLAYED_YEAR_COUNT years that have base scores and follow such a year. */
export function getReplayedYears({ yearStats }: ScoreHistory): number[] {
  const years = uniq(yearStats.filter(stat => stat.baseScore !== null).map(stat => stat.year));
  return sortBy(years.filter(year => years.includes(year - 1))).slice(-REPLAYED_YEAR_COUNT);
}

/**
 * Classifies each pupil-programme pair against the previous year's base score, and counts the
 * pairs in which the pupil's percentile was at or under the cut-off percentile of `examYear`.
 */
export function replayYear(
  history: ScoreHistory,
  { examYear, percentileRange, scoreBasis }: ReplayOptions,
): OutcomeCounts {
  const tableYear = scoreBasis === 'rank' ? examYear - 1 : examYear;
  const table = history.percentiles.filter(row => row.year === tableYear);
  const programmes = getProgrammeCutoffs(history, examYear);
  const counts = createEmptyCounts();

  for (const pupilPercentile of getPupilPercentiles(percentileRange)) {
    const planningScore = getScoreAtPercentile(table, pupilPercentile);
    const candidates = programmes.filter(programme => isCandidate(programme, pupilPercentile));
    for (const { previousBaseScore, actualPercentile } of candidates) {
      const count = counts[classifyChance(previousBaseScore, planningScore)];
      count.pairCount += 1;
      if (pupilPercentile <= actualPercentile) {
        count.clearedCount += 1;
      }
    }
  }
  return counts;
}

/** Returns the midpoint of each step: 0.25, 0.75 … 29.75 for the range 0–30. */
function getPupilPercentiles({ minPercentile, maxPercentile }: PercentileRange): number[] {
  return range(minPercentile + PUPIL_PERCENTILE_STEP / 2, maxPercentile, PUPIL_PERCENTILE_STEP);
}

function isCandidate({ previousPercentile }: ProgrammeCutoffs, pupilPercentile: number): boolean {
  return (
    previousPercentile >= pupilPercentile / CANDIDATE_FACTOR &&
    previousPercentile <= pupilPercentile * CANDIDATE_FACTOR
  );
}

/** Omits programmes for which one of the three figures is unknown. */
function getProgrammeCutoffs({ yearStats }: ScoreHistory, examYear: number): ProgrammeCutoffs[] {
  const actualPercentiles = new Map(
    yearStats.filter(stat => stat.year === examYear).map(stat => [stat.schoolId, stat.percentile]),
  );
  return yearStats
    .filter(stat => stat.year === examYear - 1)
    .flatMap(({ schoolId, baseScore, percentile }) => {
      const actualPercentile = actualPercentiles.get(schoolId) ?? null;
      if (baseScore === null || percentile === null || actualPercentile === null) {
        return [];
      }
      return [{ previousBaseScore: baseScore, previousPercentile: percentile, actualPercentile }];
    });
}
