import clamp from 'lodash-es/clamp';
import isEqual from 'lodash-es/isEqual';
import sumBy from 'lodash-es/sumBy';
import { roundToTwoDecimals } from '../../utils/rounding';
import type { ExamScale } from '../dataset/types';
import {
  calculateExactNets,
  calculateRoundedNets,
  FULL_MARK_NETS,
  sumWeightedNets,
  type AnswerSheet,
} from './nets';
import { MAX_SCORE, MIN_SCORE, SUBJECTS } from './subjects';

const MAX_WEIGHTED_NET = sumWeightedNets(FULL_MARK_NETS);

export interface Estimate {
  totalWeightedNet: number;
  estimatedScore: number;
}

/** The headline estimate: linear in the weighted net and independent of the exam year. */
export function calculateEstimate(sheet: AnswerSheet): Estimate {
  const totalWeightedNet = roundToTwoDecimals(sumWeightedNets(calculateRoundedNets(sheet)));
  const share = clamp(totalWeightedNet / MAX_WEIGHTED_NET, 0, 1);
  const estimatedScore = roundToTwoDecimals(MIN_SCORE + (MAX_SCORE - MIN_SCORE) * share);
  return { totalWeightedNet, estimatedScore };
}

export function calculateExamScaleScore(sheet: AnswerSheet, scale: ExamScale): number {
  const nets = calculateExactNets(sheet);
  // The coefficients are rounded, so their sum misses MAX_SCORE by a fraction of a point.
  if (isEqual(nets, FULL_MARK_NETS)) {
    return MAX_SCORE;
  }
  const points = sumBy(SUBJECTS, subject => scale.coefficients[subject] * nets[subject]);
  return clamp(scale.constant + points, MIN_SCORE, MAX_SCORE);
}
