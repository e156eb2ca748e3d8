export type RuleViolation =
  | 'resultSetLimit'
  | 'duplicateEntry'
  | 'entryLimit'
  | 'duplicateTagName'
  | 'tagLimit'
  | 'comparisonLimit';

/** An operation was refused because its result would break a rule of the product. */
export class RuleViolationError extends Error {
  readonly violation: RuleViolation;

  constructor(violation: RuleViolation) {
    super(`Operation refused: violation=${violation}`);
    this.name = 'RuleViolationError';
    this.violation = violation;
  }
}
