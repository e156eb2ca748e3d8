import fc from 'fast-check';
import { classifyChance } from '../../../src/domain/planning/chance';
import { toHundredths } from '../../../src/utils/rounding';

describe('classifyChance', () => {
  it.each([
    [402.59, 'safe'],
    [402.5949, 'safe'],
    [402.595, 'target'],
    [402.6, 'target'],
    [412.59, 'target'],
    [422.59, 'target'],
    [422.5949, 'target'],
    [422.595, 'reach'],
    [422.6, 'reach'],
  ])('classifies base score %d as %s for 412.59', (baseScore, expectedChance) => {
    expect(classifyChance(baseScore, 412.59)).toBe(expectedChance);
  });

  it('compares 331.7650 as 331.77', () => {
    expect(classifyChance(331.765, 341.77)).toBe('safe');
    expect(classifyChance(331.765, 341.76)).toBe('target');
  });

  it('has exact ±10 boundaries at every planning score', () => {
    fc.assert(
      fc.property(fc.integer({ min: 11_000, max: 48_999 }), hundredths => {
        const chances = [-1000, -999, 1000, 1001].map(offset =>
          classifyChance((hundredths + offset) / 100, hundredths / 100),
        );

        expect(chances).toEqual(['safe', 'target', 'target', 'reach']);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('toHundredths', () => {
  it('rounds every decimal half up', () => {
    fc.assert(
      fc.property(fc.nat(50_000), hundredths => {
        const text = (hundredths / 100).toFixed(2);

        expect(toHundredths(Number(`${text}49`))).toBe(hundredths);
        expect(toHundredths(Number(`${text}50`))).toBe(hundredths + 1);
      }),
      { numRuns: 1000 },
    );
  });
});
