import fc from 'fast-check';
import { createLinePath, createMarkerPath } from '../../../src/components/charts/paths';
import {
  createHorizontalScale,
  createVerticalScale,
  PLOT_BOTTOM,
  PLOT_TOP,
} from '../../../src/components/charts/plotGeometry';
import { getSeriesStyle } from '../../../src/components/charts/series';
import type { Metric } from '../../../src/domain/dataset/types';
import { calculateTicks } from '../../../src/utils/axisTicks';

const SCORE_BOUNDS = { min: 100, max: 500, minStep: 1 };

describe('calculateTicks', () => {
  it.each([
    [
      [362.04, 452.85],
      [350, 400, 450, 500],
    ],
    [
      [400, 440],
      [400, 410, 420, 430, 440],
    ],
    [
      [459.28, 500],
      [440, 460, 480, 500],
    ],
  ])('encloses %j with %j', (values, expectedTicks) => {
    expect(calculateTicks(values, SCORE_BOUNDS)).toEqual(expectedTicks);
  });

  it('gives small percentiles ticks without floating-point error', () => {
    expect(createVerticalScale('percentile', [0.05, 0.08]).ticks).toEqual([0.05, 0.06, 0.07, 0.08]);
  });

  it('gives quotas whole ticks', () => {
    expect(createVerticalScale('quota', [30, 31]).ticks).toEqual([30, 31]);
  });

  it.each<[Metric, number, number, number]>([
    ['baseScore', 100, 500, 10_000],
    ['percentile', 0, 100, 100],
    ['quota', 0, 2000, 1],
  ])(
    'encloses any %s values with two to six evenly spaced round ticks',
    (metric, min, max, precision) => {
      const valueArbitrary = fc
        .integer({ min: min * precision, max: max * precision })
        .map(value => value / precision);

      fc.assert(
        fc.property(fc.array(valueArbitrary, { minLength: 1, maxLength: 4 }), values => {
          const { ticks } = createVerticalScale(metric, values);
          const steps = ticks.slice(1).map((tick, index) => (tick - ticks[index]).toExponential(3));

          expect([...new Set(steps)]).toEqual([expect.stringMatching(/^[125]\.000e/)]);
          expect(ticks.length).toBeLessThanOrEqual(6);
          expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
          expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
        }),
        { numRuns: 500 },
      );
    },
  );
});

describe('the vertical scale', () => {
  it.each<[Metric, number, number]>([
    ['baseScore', 450, 400],
    ['percentile', 1, 9],
    ['quota', 120, 30],
  ])('draws %s %d above %d', (metric, upperValue, lowerValue) => {
    const { getY } = createVerticalScale(metric, [upperValue, lowerValue]);

    expect(getY(upperValue)).toBeLessThan(getY(lowerValue));
  });

  it('draws a single point clear of both edges', () => {
    const y = createVerticalScale('baseScore', [424.46]).getY(424.46);

    expect(y).toBeGreaterThan(PLOT_TOP);
    expect(y).toBeLessThan(PLOT_BOTTOM);
  });

  it('ends at 500 for a flat line at 500', () => {
    expect(createVerticalScale('baseScore', [500, 500]).getY(500)).toBe(PLOT_TOP);
  });
});

describe('the horizontal scale', () => {
  const { getX, getIndexAt } = createHorizontalScale(248, 9);

  it('selects the point nearest to a touch', () => {
    expect([getIndexAt(getX(4) - 10), getIndexAt(getX(4) + 10), getIndexAt(getX(5))]).toEqual([
      4, 4, 5,
    ]);
  });

  it('selects an end point for a touch outside the plot', () => {
    expect([getIndexAt(-20), getIndexAt(400)]).toEqual([0, 8]);
  });
});

describe('paths', () => {
  const points = [1, 2, 3, 4].map(x => ({ x, y: x * 10 }));

  it('connect consecutive points', () => {
    expect(createLinePath(points)).toBe('M1 10L2 20L3 30L4 40');
  });

  it('leave a gap for a missing year', () => {
    expect(createLinePath([null, points[0], null, points[2], points[3]])).toBe('M1 10M3 30L4 40');
  });

  it('draw one marker at each point', () => {
    expect(createMarkerPath(points, 'circle').match(/M\d+ \d+/g)).toEqual([
      'M1 10',
      'M2 20',
      'M3 30',
      'M4 40',
    ]);
  });

  it('give four series four different markers', () => {
    const markerPaths = [0, 1, 2, 3].map(index =>
      createMarkerPath(points, getSeriesStyle(index).marker),
    );

    expect(new Set(markerPaths).size).toBe(4);
  });
});
