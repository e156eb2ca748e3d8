import type { ChanceRecord } from '../../src/domain/dataset/types';
import { CHANCES } from '../../src/domain/planning/chance';
import { getSuccessRates, sumCounts } from './outcomeCounts';
import { getReplayedYears, PERCENTILE_RANGES, replayYear, type ScoreHistory } from './replay';

/** With fewer pairs, a single pair moves a rate by more than its displayed precision. */
const MIN_PAIR_COUNT = 1000;

/** Measures the by-rank rates, omitting a range in which a chip has under MIN_PAIR_COUNT pairs. */
export function measureChanceRecords(history: ScoreHistory): ChanceRecord[] {
  const years = getReplayedYears(history);
  return PERCENTILE_RANGES.flatMap(percentileRange => {
    const counts = sumCounts(
      years.map(examYear => replayYear(history, { examYear, percentileRange, scoreBasis: 'rank' })),
    );
    if (CHANCES.some(chance => counts[chance].pairCount < MIN_PAIR_COUNT)) {
      return [];
    }
    return {
      ...percentileRange,
      firstYear: Math.min(...years),
      lastYear: Math.max(...years),
      successRates: getSuccessRates(counts),
    };
  });
}
