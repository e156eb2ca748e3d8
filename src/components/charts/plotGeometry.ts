import clamp from 'lodash-es/clamp';
import type { Metric } from '../../domain/dataset/types';
import { RANGE_BOUNDS } from '../../domain/search/filters';
import { calculateTicks, type AxisBounds } from '../../utils/axisTicks';

export const CHART_HEIGHT = 184;
export const PLOT_LEFT = 34;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 30;

const AXIS_BOUNDS: Record<Metric, AxisBounds> = {
  baseScore: { ...RANGE_BOUNDS.baseScore, minStep: 1 },
  percentile: { ...RANGE_BOUNDS.percentile, minStep: 0.01 },
  quota: { min: 0, max: Infinity, minStep: 1 },
};

export interface HorizontalScale {
  width: number;
  /** Each point is centered in a band of this width. */
  bandWidth: number;
  getX(index: number): number;
  getIndexAt(x: number): number;
}

export interface VerticalScale {
  ticks: number[];
  getY(value: number): number;
}

export function createHorizontalScale(width: number, pointCount: number): HorizontalScale {
  const bandWidth = (width - PLOT_LEFT) / pointCount;
  return {
    width,
    bandWidth,
    getX: index => PLOT_LEFT + (index + 0.5) * bandWidth,
    getIndexAt: x => clamp(Math.floor((x - PLOT_LEFT) / bandWidth), 0, pointCount - 1),
  };
}

/** The percentile axis is inverted, so that better is up for every metric. */
export function createVerticalScale(metric: Metric, values: number[]): VerticalScale {
  const ticks = calculateTicks(values, AXIS_BOUNDS[metric]);
  const minTick = Math.min(...ticks);
  const maxTick = Math.max(...ticks);
  return {
    ticks,
    getY(value) {
      const distanceFromTop = metric === 'percentile' ? value - minTick : maxTick - value;
      return PLOT_TOP + (distanceFromTop / (maxTick - minTick)) * (PLOT_BOTTOM - PLOT_TOP);
    },
  };
}
