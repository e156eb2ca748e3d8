import { RuleViolationError } from './errors';

export const MIN_COMPARISON_SIZE = 2;
export const MAX_COMPARISON_SIZE = 4;

export function addToComparison(schoolIds: string[], schoolId: string): string[] {
  if (schoolIds.includes(schoolId)) {
    return schoolIds;
  }
  if (schoolIds.length >= MAX_COMPARISON_SIZE) {
    throw new RuleViolationError('comparisonLimit');
  }
  return [...schoolIds, schoolId];
}
