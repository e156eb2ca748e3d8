import { measureChanceRecords } from '../../../scripts/backtest/chanceRecords';
import { createEmptyCounts } from '../../../scripts/backtest/outcomeCounts';
import { getReplayedYears, replayYear, type ScoreBasis } from '../../../scripts/backtest/replay';
import type { Figures, SchoolYearStat } from '../../../src/domain/dataset/types';
import { miniDataset } from '../../support/miniDataset';

/** Holds a single pupil, at percentile 10.25, who scores 400 in 2030 and 430 in 2031. */
const SINGLE_PUPIL_RANGE = { minPercentile: 10, maxPercentile: 10.5 };
const PERCENTILES = [
  { year: 2030, score: 400, percentile: 10.25 },
  { year: 2031, score: 430, percentile: 10.25 },
];

function createStat(year: number, figures: Partial<Figures> = {}): SchoolYearStat {
  const defaultFigures = { baseScore: 400, percentile: 10.25, quota: 30 };
  return { schoolId: 's1', year, preferenceCode: null, ...defaultFigures, ...figures };
}

function replaySinglePupil(yearStats: SchoolYearStat[], scoreBasis: ScoreBasis = 'rank') {
  return replayYear(
    { yearStats, percentiles: PERCENTILES },
    { examYear: 2031, percentileRange: SINGLE_PUPIL_RANGE, scoreBasis },
  );
}

describe('replayYear', () => {
  it.each([
    ['rank', 'target'],
    ['raw', 'safe'],
  ] as const)('classifies the %s score of an easier exam as %s', (scoreBasis, expectedChance) => {
    const counts = replaySinglePupil([createStat(2030), createStat(2031)], scoreBasis);

    expect(counts[expectedChance].pairCount).toBe(1);
  });

  it.each([
    [10.25, 1],
    [10.24, 0],
  ])('counts a cut-off percentile of %d as %i cleared', (percentile, clearedCount) => {
    const counts = replaySinglePupil([createStat(2030), createStat(2031, { percentile })]);

    expect(counts.target).toEqual({ pairCount: 1, clearedCount });
  });

  it.each([
    [5.12, 0],
    [5.125, 1],
    [20.5, 1],
    [20.51, 0],
  ])('pairs a previous percentile of %d with the pupil %i times', (percentile, pairCount) => {
    const counts = replaySinglePupil([createStat(2030, { percentile }), createStat(2031)]);

    expect(counts.target.pairCount).toBe(pairCount);
  });

  it('skips a programme whose cut-off percentile is unknown', () => {
    const counts = replaySinglePupil([createStat(2030), createStat(2031, { percentile: null })]);

    expect(counts).toEqual(createEmptyCounts());
  });
});

describe('getReplayedYears', () => {
  it('returns the last five years with base scores', () => {
    const scoredStats = [2030, 2031, 2032, 2033, 2034, 2035, 2036].map(year => createStat(year));
    const yearStats = [...scoredStats, createStat(2037, { baseScore: null, percentile: null })];

    expect(getReplayedYears({ yearStats, percentiles: [] })).toEqual([
      2032, 2033, 2034, 2035, 2036,
    ]);
  });

  it('omits a year without a previous year', () => {
    expect(getReplayedYears(miniDataset)).toEqual([2025, 2026]);
  });
});

describe('measureChanceRecords', () => {
  it('returns no record for a dataset with too few pairs', () => {
    expect(measureChanceRecords(miniDataset)).toEqual([]);
  });
});
