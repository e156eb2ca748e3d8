import { createCatalog } from '../../../src/domain/dataset/catalog';
import {
  createPlan,
  findChanceRecord,
  getDifferingExamScaleChance,
} from '../../../src/domain/planning/plan';
import { clearsCutoff } from '../../../src/domain/planning/rank';
import { PLANNING_SOURCES, type OfficialResult } from '../../../src/domain/resultSets/types';
import { catalog, dataset, createAnswerSet, createOfficialSet } from '../../support/records';

function planOfficialResult(result: Partial<OfficialResult>, planCatalog = catalog) {
  return createPlan(planCatalog, createOfficialSet(result));
}

describe('a set of answers', () => {
  it('plans with the estimate', () => {
    expect(createPlan(catalog, createAnswerSet())).toMatchObject({
      source: 'estimate',
      score: 412.59,
    });
  });

  it('plans with the exam scale when that is selected', () => {
    const plan = createPlan(catalog, createAnswerSet({ planningSource: 'examScale' }));

    expect(plan).toMatchObject({ source: 'examScale', score: expect.closeTo(432.02, 2) });
  });

  it.each(PLANNING_SOURCES)(
    'takes its rank from the exam scale with planningSource=%s',
    planningSource => {
      const { rank } = createPlan(catalog, createAnswerSet({ planningSource }));

      expect(rank).toMatchObject({ percentile: 5.18, origin: 'examScale', examYear: 2026 });
    },
  );

  it.each([
    [429.497, 'target'],
    [413.4038, 'safe'],
    [398.418, null],
    [null, null],
  ])(
    'reports the differing exam-scale chance of base score %s as %s',
    (baseScore, expectedChance) => {
      const plan = createPlan(catalog, createAnswerSet());

      expect(getDifferingExamScaleChance(catalog, plan, baseScore)).toBe(expectedChance);
    },
  );
});

describe('an official result of the latest year', () => {
  it('is used as typed', () => {
    expect(planOfficialResult({ score: 412.5934, percentile: 0.85 })).toMatchObject({
      source: 'official',
      score: 412.5934,
      rank: { percentile: 0.85, origin: 'officialPercentile' },
    });
  });

  it('takes its rank from the table when no percentile is typed', () => {
    expect(planOfficialResult({ score: 425 }).rank).toMatchObject({
      percentile: 6.12,
      origin: 'officialScore',
    });
  });
});

describe('an official result of a later year', () => {
  it.each([
    ['a rank inside the table', 425, 10.92, 395.16],
    ['a rank where the table is flat', 490, 0.05, 497],
    ['a rank above the table', 490, 0.01, 500],
    ['a score of 500', 500, 0.2, 500],
  ])('converts %s', (_name, score, percentile, expectedScore) => {
    const plan = planOfficialResult({ examYear: 2027, score, percentile });

    expect(plan).toMatchObject({
      source: 'convertedOfficial',
      score: expect.closeTo(expectedScore, 2),
    });
  });
});

describe('after an update brings a newer year', () => {
  // In this 2027 table, score = 500 − 10 × percentile.
  const updatedCatalog = createCatalog({
    ...dataset,
    meta: { ...catalog.meta, latestYear: 2027 },
    percentiles: [
      ...dataset.percentiles,
      { year: 2027, score: 490, percentile: 1 },
      { year: 2027, score: 200, percentile: 30 },
    ],
  });

  it('converts an older result by its typed percentile', () => {
    const plan = planOfficialResult({ score: 425, percentile: 7 }, updatedCatalog);

    expect(plan).toMatchObject({ source: 'convertedOfficial', score: expect.closeTo(430, 2) });
  });

  it("converts an older result without a percentile through its own year's table", () => {
    expect(planOfficialResult({ score: 425 }, updatedCatalog).score).toBeCloseTo(500 - 61.2, 2);
  });

  it('converts an exam-scale score by rank while the year has no coefficients', () => {
    const plan = createPlan(updatedCatalog, createAnswerSet({ planningSource: 'examScale' }));

    expect(plan.score).toBeCloseTo(500 - 51.8, 2);
  });
});

describe('clearsCutoff', () => {
  function createStat(year: number, baseScore: number | null, percentile: number | null) {
    return { schoolId: 'school', year, baseScore, percentile, quota: 30, preferenceCode: null };
  }

  it.each([
    ['an equal percentile in another year', createStat(2023, 450, 6), true],
    ['a better percentile in another year', createStat(2022, 400, 5.99), false],
    ["an equal score in the pupil's year", createStat(2026, 425, 1), true],
    ["a higher score in the pupil's year", createStat(2026, 425.01, 20), false],
    ['a year without a cut-off', createStat(2024, null, null), null],
  ])('judges %s', (_name, stat, expectedOutcome) => {
    const { rank } = planOfficialResult({ score: 425, percentile: 6 });

    expect(clearsCutoff(catalog, rank, stat)).toBe(expectedOutcome);
  });

  it('always clears with a score of 500', () => {
    const { rank } = planOfficialResult({ score: 500, percentile: 0.05 });

    expect(clearsCutoff(catalog, rank, createStat(2025, 500, 0.01))).toBe(true);
  });
});

describe('findChanceRecord', () => {
  it.each([
    [5.18, 0, 30],
    [45, 30, 80],
  ])(
    'gives percentile %d the rates measured for %d–%d',
    (percentile, minPercentile, maxPercentile) => {
      const { rank } = planOfficialResult({ percentile });

      expect(findChanceRecord(catalog, rank)).toMatchObject({ minPercentile, maxPercentile });
    },
  );
});
