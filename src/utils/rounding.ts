/** Offsets binary floating-point error, so that 331.765 × 100 counts as exactly 33176.5. */
const EPSILON = 1e-7;

/** Rounds `value` half up to whole hundredths, the precision at which figures are displayed. */
export function toHundredths(value: number): number {
  return Math.round(value * 100 + EPSILON);
}

export function roundToTwoDecimals(value: number): number {
  return toHundredths(value) / 100;
}

/** Subtracts the two-decimal forms, so that the result agrees with the displayed operands. */
export function subtractDisplayedValues(
  minuend: number | null,
  subtrahend: number | null,
): number | null {
  if (minuend === null || subtrahend === null) {
    return null;
  }
  return (toHundredths(minuend) - toHundredths(subtrahend)) / 100;
}

/** The half-open interval of the values whose two-decimal form is from `min` to `max`. */
export function getUnroundedInterval(min: number, max: number): { start: number; end: number } {
  return {
    start: (toHundredths(min) - 0.5 - EPSILON) / 100,
    end: (toHundredths(max) + 0.5 - EPSILON) / 100,
  };
}
