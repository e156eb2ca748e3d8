import range from 'lodash-es/range';
import round from 'lodash-es/round';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

export interface AxisBounds {
  min: number;
  max: number;
  /** A power of ten. */
  minStep: number;
}

/** Returns at least two ascending, evenly spaced round ticks that enclose the non-empty `values`. */
export function calculateTicks(values: number[], bounds: AxisBounds): number[] {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const isFlat = minValue === maxValue;
  const span = isFlat ? maxValue / 10 : maxValue - minValue;
  const step = roundStepUp(Math.max(span / MAX_INTERVAL_COUNT, bounds.minStep));
  const padding = isFlat ? step : 0;
  const firstIndex = Math.floor(round(Math.max(minValue - padding, bounds.min) / step, 6));
  const lastIndex = Math.ceil(round(Math.min(maxValue + padding, bounds.max) / step, 6));
  return range(firstIndex, lastIndex + 1).map(index => round(index * step, 6));
}

function roundStepUp(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return magnitude * (STEP_MULTIPLIERS.find(multiplier => multiplier * magnitude >= step) ?? 10);
}
