import { mapValues, round, sumBy } from 'lodash-es';
import { CHANCES, type Chance } from '../../src/domain/planning/chance';

/** Per chip: how many pupil-programme pairs received it, and how many cleared the cut-off. */
export type OutcomeCounts = Record<Chance, { pairCount: number; clearedCount: number }>;

export function createEmptyCounts(): OutcomeCounts {
  return {
    safe: { pairCount: 0, clearedCount: 0 },
    target: { pairCount: 0, clearedCount: 0 },
    reach: { pairCount: 0, clearedCount: 0 },
  };
}

export function sumCounts(yearlyCounts: OutcomeCounts[]): OutcomeCounts {
  const total = createEmptyCounts();
  for (const chance of CHANCES) {
    total[chance].pairCount = sumBy(yearlyCounts, counts => counts[chance].pairCount);
    total[chance].clearedCount = sumBy(yearlyCounts, counts => counts[chance].clearedCount);
  }
  return total;
}

/** Returns percentages rounded to one decimal. The rate of a chip without pairs is NaN. */
export function getSuccessRates(counts: OutcomeCounts): Record<Chance, number> {
  return mapValues(counts, count => round((100 * count.clearedCount) / count.pairCount, 1));
}
