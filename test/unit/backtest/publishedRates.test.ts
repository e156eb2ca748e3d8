import { measureChanceRecords } from '../../../scripts/backtest/chanceRecords';
import { formatReport } from '../../../scripts/backtest/formatReport';
import { getSuccessRates, sumCounts } from '../../../scripts/backtest/outcomeCounts';
import {
  getReplayedYears,
  replayYear,
  TOP_RANGE,
  type ScoreBasis,
} from '../../../scripts/backtest/replay';
import { loadBundledDataset } from '../../../src/services/bundledDataset';

const REFERENCE_YEARS = [2022, 2023, 2024, 2025, 2026];

const dataset = loadBundledDataset();
/** Excludes later years, so that adding one does not move the reference figures. */
const referenceHistory = {
  ...dataset,
  yearStats: dataset.yearStats.filter(stat => stat.year <= 2026),
};

function measureTopRates(years: number[], scoreBasis: ScoreBasis) {
  const yearlyCounts = years.map(examYear =>
    replayYear(dataset, { examYear, percentileRange: TOP_RANGE, scoreBasis }),
  );
  return getSuccessRates(sumCounts(yearlyCounts));
}

describe('by rank', () => {
  it('gives Safe 97.8%, Target 46.3% and Reach 2.0% for percentiles 0–30', () => {
    expect(measureChanceRecords(referenceHistory)[0]).toEqual({
      minPercentile: 0,
      maxPercentile: 30,
      firstYear: 2022,
      lastYear: 2026,
      successRates: { safe: 97.8, target: 46.3, reach: 2 },
    });
  });

  it('measures percentiles 30–80 separately', () => {
    expect(measureChanceRecords(referenceHistory)[1]).toMatchObject({
      minPercentile: 30,
      maxPercentile: 80,
      successRates: { safe: 95.1, target: 53.2, reach: 8.3 },
    });
  });

  it.each(getReplayedYears(dataset))('holds Safe at 97%% or more in %i', year => {
    expect(measureTopRates([year], 'rank').safe).toBeGreaterThanOrEqual(97);
  });
});

describe('on raw scores', () => {
  it('gives Safe 86.1% overall', () => {
    expect(measureTopRates(REFERENCE_YEARS, 'raw').safe).toBe(86.1);
  });

  it('gives Safe 74.9% in 2023', () => {
    expect(measureTopRates([2023], 'raw').safe).toBe(74.9);
  });
});

describe('the report', () => {
  const report = formatReport(referenceHistory);

  it('has a table per percentile range and score basis', () => {
    expect(report.match(/^Percentiles.*/gm)).toEqual([
      'Percentiles 0–30, by rank',
      'Percentiles 0–30, on raw scores',
      'Percentiles 30–80, by rank',
      'Percentiles 30–80, on raw scores',
    ]);
  });

  it('prints the rates per year and overall', () => {
    expect(report).toMatch(/^2023 +74\.9%/m);
    expect(report).toMatch(/^Overall +97\.8% \(\d+\) +46\.3% \(\d+\) +2\.0% \(\d+\)$/m);
  });
});
