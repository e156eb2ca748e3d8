import fc from 'fast-check';
import {
  getPercentileAtScore,
  getPercentileBand,
  getScoreAtPercentile,
} from '../../../src/domain/scoring/percentiles';
import { FORMATTERS } from '../../../src/i18n/formatters';
import { catalog } from '../../support/records';

const TABLE_2026 = catalog.getPercentileTable(2026);
const SHORT_TABLE = [
  [490, 1],
  [480, 1],
  [400, 9],
  [200, 89],
].map(([score, percentile]) => ({ year: 2026, score, percentile }));

describe('getPercentileAtScore', () => {
  it('gives 7.96 for 412.59 in 2026', () => {
    expect(getPercentileAtScore(TABLE_2026, 412.59)).toBeCloseTo(7.96, 2);
  });

  it.each([
    [490, 1],
    [420, 7],
    [400, 9],
    [250, 69],
    [200, 89],
  ])('interpolates score %d to %d', (score, expectedPercentile) => {
    expect(getPercentileAtScore(SHORT_TABLE, score)).toBe(expectedPercentile);
  });

  it.each([
    [490.01, '<0.01%'],
    [199.99, '>99%'],
  ])('displays score %d outside the table as %s', (score, expectedText) => {
    expect(FORMATTERS.en.formatRank(getPercentileAtScore(SHORT_TABLE, score))).toBe(expectedText);
  });

  it('never ranks a higher score worse', () => {
    const scoreArbitrary = fc.integer({ min: 10_000, max: 50_000 }).map(value => value / 100);

    fc.assert(
      fc.property(
        fc.constantFrom(...catalog.percentileYears),
        scoreArbitrary,
        scoreArbitrary,
        (year, first, second) => {
          const table = catalog.getPercentileTable(year);

          expect(getPercentileAtScore(table, Math.max(first, second))).toBeLessThanOrEqual(
            getPercentileAtScore(table, Math.min(first, second)),
          );
        },
      ),
    );
  });
});

describe('getPercentileBand', () => {
  it('gives 7.17–8.80 for 412.59 in 2026', () => {
    expect(getPercentileBand(TABLE_2026, 412.59)).toEqual({
      best: expect.closeTo(7.17, 2),
      worst: expect.closeTo(8.8, 2),
    });
  });

  it('stops at a score of 500', () => {
    expect(getPercentileBand(TABLE_2026, 500)).toEqual({ best: 0.05, worst: 0.07 });
  });

  it('stops at a score of 100', () => {
    const table = [...SHORT_TABLE, { year: 2026, score: 100, percentile: 99 }];

    expect(getPercentileBand(table, 100)).toEqual({ best: 98.5, worst: 99 });
  });
});

describe('getScoreAtPercentile', () => {
  it('gives the lowest score where the table is flat', () => {
    expect(getScoreAtPercentile(SHORT_TABLE, 1)).toBe(480);
  });

  it('gives 500 for a rank above the table', () => {
    expect(getScoreAtPercentile(SHORT_TABLE, 0.99)).toBe(500);
  });

  it('inverts getPercentileAtScore', () => {
    const percentileArbitrary = fc.integer({ min: 5, max: 9900 }).map(value => value / 100);

    fc.assert(
      fc.property(percentileArbitrary, percentile => {
        const score = getScoreAtPercentile(TABLE_2026, percentile);

        expect(getPercentileAtScore(TABLE_2026, score)).toBeCloseTo(percentile, 6);
      }),
    );
  });
});
