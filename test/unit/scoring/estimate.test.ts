import fc from 'fast-check';
import { calculateNetChanges } from '../../../src/domain/resultSets/progress';
import { calculateRoundedNets } from '../../../src/domain/scoring/nets';
import { calculateEstimate, calculateExamScaleScore } from '../../../src/domain/scoring/scores';
import type { ExemptibleSubject } from '../../../src/domain/scoring/subjects';
import { catalog, createAnswerSheet, REFERENCE_ANSWERS } from '../../support/records';

const FULL_MARKS = '20/0 20/0 20/0 10/0 10/0 10/0';
const ALL_WRONG = '0/20 0/20 0/20 0/10 0/10 0/10';
const QUESTION_COUNTS = [20, 20, 20, 10, 10, 10];
const WEIGHTS = [4, 4, 4, 1, 1, 1];

function getScale(year: number) {
  return catalog.examScales.find(scale => scale.year === year)!;
}

describe('the estimate', () => {
  it('gives the net of each subject', () => {
    const nets = calculateRoundedNets(createAnswerSheet('18/3 15/6 17/3 9/0 9/0 9/0'));

    expect(nets).toEqual({
      turkish: 17,
      mathematics: 13,
      science: 16,
      history: 9,
      religion: 9,
      english: 9,
    });
  });

  it.each([
    ['the reference answers', REFERENCE_ANSWERS, 211, 412.59],
    ['rows with too many answers', '18/3 15/6 17/3 9/0 9/0 9/0', 211, 412.59],
    ['nets that are rounded before weighting', '19/1 19/1 19/1 9/1 9/1 9/1', 250.05, 470.44],
    ['one negative net', '20/0 0/15 20/0 10/0 10/0 10/0', 170, 351.85],
    ['a negative total', ALL_WRONG, -90.03, 100],
    ['full marks', FULL_MARKS, 270, 500],
  ])('scores %s', (_name, answers, totalWeightedNet, estimatedScore) => {
    expect(calculateEstimate(createAnswerSheet(answers))).toEqual({
      totalWeightedNet,
      estimatedScore,
    });
  });

  it('equals the formula in integer arithmetic for any valid answers', () => {
    const rowArbitraries = QUESTION_COUNTS.map(questionCount =>
      fc
        .nat(questionCount)
        .chain(correct => fc.tuple(fc.constant(correct), fc.nat(questionCount - correct))),
    );

    fc.assert(
      fc.property(fc.tuple(...rowArbitraries), rows => {
        const netHundredths = rows.reduce(
          (sum, [correct, wrong], index) =>
            sum + WEIGHTS[index] * Math.round((300 * correct - 100 * wrong) / 3),
          0,
        );
        const expectedHundredths = 10_000 + Math.round((400 * Math.max(0, netHundredths)) / 270);
        const sheet = createAnswerSheet(rows.map(row => row.join('/')).join(' '));

        expect(calculateEstimate(sheet).estimatedScore).toBe(expectedHundredths / 100);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('the exam-scale score', () => {
  it.each([
    [2026, 432.02],
    [2025, 431.81],
  ])('of the reference answers in %i is %d', (year, expectedScore) => {
    const score = calculateExamScaleScore(createAnswerSheet(REFERENCE_ANSWERS), getScale(year));

    expect(score).toBeCloseTo(expectedScore, 2);
  });

  it.each([2022, 2023, 2024, 2025, 2026])('is exactly 500 for full marks in %i', year => {
    expect(calculateExamScaleScore(createAnswerSheet(FULL_MARKS), getScale(year))).toBe(500);
  });

  it('is at least 100', () => {
    expect(calculateExamScaleScore(createAnswerSheet(ALL_WRONG), getScale(2026))).toBe(100);
  });
});

describe('an exemption', () => {
  it.each<[ExemptibleSubject[], string]>([
    [['religion'], '20/0 20/0 20/0 10/0 0/0 10/0'],
    [['english'], '20/0 20/0 20/0 10/0 10/0 0/0'],
    [['english', 'religion'], '20/0 20/0 20/0 10/0 0/0 0/0'],
  ])('from %j gives 500 on both scales when the rest is correct', (exemptSubjects, answers) => {
    const sheet = createAnswerSheet(answers, exemptSubjects);

    expect(calculateEstimate(sheet).estimatedScore).toBe(500);
    expect(calculateExamScaleScore(sheet, getScale(2026))).toBe(500);
  });

  it('is filled in at the weighted share of the other subjects', () => {
    // 4 × 30 + 10 = 130 of 260.
    const sheet = createAnswerSheet('20/0 10/0 0/0 10/0 0/0 0/0', ['religion']);
    // 20 of 260, where the unweighted share would be 20 of 80.
    const minorSubjectsSheet = createAnswerSheet('0/0 0/0 0/0 10/0 0/0 10/0', ['religion']);

    expect(calculateRoundedNets(sheet).religion).toBe(5);
    expect(calculateRoundedNets(minorSubjectsSheet).religion).toBe(0.77);
  });

  it('ignores the answers of the exempt subject', () => {
    const sheet = createAnswerSheet('20/0 20/0 20/0 10/0 0/10 10/0', ['religion']);

    expect(calculateEstimate(sheet).estimatedScore).toBe(500);
  });
});

describe('net changes', () => {
  const sheet = createAnswerSheet(REFERENCE_ANSWERS);

  it('compare each subject with the previous set', () => {
    const changes = calculateNetChanges(sheet, createAnswerSheet('15/3 15/0 17/3 9/1 9/2 10/0'));

    expect(changes.map(({ change }) => change)).toEqual([3, -2, 0, 0.33, 0.67, -1]);
  });

  it('are null for the first set', () => {
    expect(calculateNetChanges(sheet).map(({ change }) => change)).toEqual(Array(6).fill(null));
  });
});
