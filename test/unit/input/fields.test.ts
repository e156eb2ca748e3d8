import { parsePercentile, parseScore } from '../../../src/domain/input/decimal';
import { parseName } from '../../../src/domain/input/name';
import { MAX_TAG_NAME_LENGTH } from '../../../src/domain/list/types';
import { MAX_LABEL_LENGTH } from '../../../src/domain/resultSets/types';

describe('parseScore', () => {
  it.each([
    ['412,5934', 412.5934],
    ['412.5934', 412.5934],
    [' 425 ', 425],
    ['100', 100],
    ['500,0000', 500],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseScore(text)).toEqual({ value, error: null });
  });

  it.each([
    ['', 'required'],
    ['abc', 'notNumber'],
    [',', 'notNumber'],
    ['4e2', 'notNumber'],
    ['412 59', 'notNumber'],
    ['%412', 'notNumber'],
    ['412,59.3', 'multipleSeparators'],
    ['412.59341', 'tooManyDecimals'],
    ['99.9999', 'scoreOutOfRange'],
    ['500.0001', 'scoreOutOfRange'],
    ['-412', 'scoreOutOfRange'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseScore(text)).toEqual({ value: null, error });
  });
});

describe('parsePercentile', () => {
  it.each(['0,85', '0.85', '%0.85', '% 0,85', '0,85%', ',85'])('reads "%s" as 0.85', text => {
    expect(parsePercentile(text)).toEqual({ value: 0.85, error: null });
  });

  it.each([
    ['100.01', 'percentileOutOfRange'],
    ['-1', 'percentileOutOfRange'],
    ['8%5', 'notNumber'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parsePercentile(text)).toEqual({ value: null, error });
  });
});

describe('parseName', () => {
  it('trims and collapses whitespace', () => {
    expect(parseName('  Mock \n 3 ', MAX_LABEL_LENGTH).value).toBe('Mock 3');
  });

  it('refuses a blank name', () => {
    expect(parseName('   ', MAX_LABEL_LENGTH).error).toBe('required');
  });

  it.each([
    ['label', 40, MAX_LABEL_LENGTH],
    ['tag name', 24, MAX_TAG_NAME_LENGTH],
  ])('limits a %s to %i characters', (_name, expectedLimit, maxLength) => {
    expect(parseName('ş'.repeat(expectedLimit), maxLength).error).toBeNull();
    expect(parseName('ş'.repeat(expectedLimit + 1), maxLength).error).toBe('tooLong');
  });

  it.each(['🏫', 's\u0327'])('counts %s as one character', text => {
    expect(parseName(text, 1).error).toBeNull();
  });
});
