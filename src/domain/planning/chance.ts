import { toHundredths } from '../../utils/rounding';

export const CHANCES = ['safe', 'target', 'reach'] as const;
export type Chance = (typeof CHANCES)[number];

export const CHANCE_SCORE_MARGIN = 10;
const MARGIN_HUNDREDTHS = toHundredths(CHANCE_SCORE_MARGIN);

/** A base score exactly one margin below `planningScore` is safe; exactly one above is a target. */
export function classifyChance(baseScore: number, planningScore: number): Chance {
  const difference = toHundredths(baseScore) - toHundredths(planningScore);
  if (difference <= -MARGIN_HUNDREDTHS) {
    return 'safe';
  }
  return difference <= MARGIN_HUNDREDTHS ? 'target' : 'reach';
}
