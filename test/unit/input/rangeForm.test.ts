import { parseRangeForm } from '../../../src/domain/input/rangeForm';
import type { RangeMetric } from '../../../src/domain/search/filters';

describe('parseRangeForm', () => {
  it.each<[RangeMetric, string, string, number, number]>([
    ['baseScore', '380', '430', 380, 430],
    ['baseScore', '400,5', '400.5', 400.5, 400.5],
    ['baseScore', '380', '', 380, 500],
    ['baseScore', '', '430', 100, 430],
    ['percentile', '', '%4', 0, 4],
  ])('reads the %s range from "%s" to "%s"', (metric, minText, maxText, min, max) => {
    expect(parseRangeForm(metric, { min: minText, max: maxText }).range).toEqual({
      metric,
      min,
      max,
    });
  });

  it('reads two blank fields as no range', () => {
    expect(parseRangeForm('baseScore', { min: '', max: ' ' })).toMatchObject({
      range: null,
      isValid: true,
    });
  });

  it.each([
    ['min above max', '430', '380', { min: 'minAboveMax', max: null }],
    ['a half-typed min', '4', '430', { min: 'scoreOutOfRange', max: null }],
    ['a max above 500', '380', '501', { min: null, max: 'scoreOutOfRange' }],
  ])('refuses %s', (_name, min, max, errors) => {
    expect(parseRangeForm('baseScore', { min, max })).toEqual({
      range: null,
      isValid: false,
      errors,
    });
  });
});
