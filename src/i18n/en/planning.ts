import { CHANCE_SCORE_MARGIN } from '../../domain/planning/chance';
import type { Strings } from '../tr';

export const planning: Strings['planning'] = {
  title: 'Planning score',
  hint: 'The chips and the pre-filled score range follow this score.',
  activeSet: 'Active set',
  sourceQuestion: 'Which score should we plan with?',
  sourceNames: { estimate: 'Basic estimate', examScale: 'Exam-scale estimate' },
  estimateHint: 'Simple formula, usually cautious',
  examScaleHint: year => `${year} coefficients, closer to the exam`,
  scoreKinds: {
    estimate: 'estimate',
    examScale: 'exam scale',
    official: 'official',
    convertedOfficial: 'official, converted to',
  },
  examScaleOffer: score => `On the exam scale ≈ ${score}`,
  useExamScale: 'Use this',
  conversion: (examYear, percentile, latestYear, score) =>
    `${percentile} in ${examYear} converts to ${score} on the ${latestYear} scale, so that is your planning score.`,
  rankOrigins: {
    officialPercentile: (percentile, year) =>
      `Your rank is ${percentile}, from your official ${year} result.`,
    officialScore: (percentile, year) =>
      `Your rank is ${percentile}, worked out from your official ${year} score.`,
    examScale: (percentile, year) =>
      `Your rank is ${percentile}, estimated from your answers on the ${year} exam scale.`,
  },
  chances: { safe: 'Safe', target: 'Target', reach: 'Reach' },
  chancesTitle: 'What the chips mean',
  chanceRules: {
    safe: `The base score is at least ${CHANCE_SCORE_MARGIN} points below yours.`,
    target: `The base score is within ${CHANCE_SCORE_MARGIN} points of yours.`,
    reach: `The base score is more than ${CHANCE_SCORE_MARGIN} points above yours.`,
  },
  successRate: 'cleared the cut-off',
  recordScope: (firstYear, lastYear, percentiles) =>
    `Measured on the ${firstYear}–${lastYear} cut-offs, for pupils with a true rank of ${percentiles} and programmes whose previous percentile was half to twice theirs.`,
  cautiousEstimate:
    'You are planning with the basic estimate. It runs below the real scale, so the chips err on the cautious side. For measured rates, plan with the exam scale or your official result.',
  optimisticEstimate:
    'You are planning with the basic estimate. For your answers it is above the exam scale, so the chips may be optimistic. Plan with the exam scale or your official result.',
  chancesNeedPlan: 'Save a result in Calculate to see a chip on each school.',
  noGuarantee: 'No chip is a guarantee: cut-offs form anew every year.',
};
