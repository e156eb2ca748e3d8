import {
  getDefaultExamYear,
  getSelectableExamYears,
  parseOfficialResultForm,
} from '../../../src/domain/input/officialResultForm';

const LATEST_YEAR = 2026;

function parseForm(examYear: number, scoreText: string, percentileText: string) {
  return parseOfficialResultForm({ examYear, scoreText, percentileText }, LATEST_YEAR);
}

describe('parseOfficialResultForm', () => {
  it('reads decimal commas', () => {
    expect(parseForm(2027, '412,5934', '10,92').result).toEqual({
      examYear: 2027,
      score: 412.5934,
      percentile: 10.92,
    });
  });

  it('needs no percentile for the latest year', () => {
    expect(parseForm(2026, '425', '').result).toEqual({
      examYear: 2026,
      score: 425,
      percentile: null,
    });
  });

  it('requires the percentile for a later year', () => {
    expect(parseForm(2027, '425', '')).toMatchObject({ result: null, percentileError: 'required' });
  });

  it('requires the score', () => {
    expect(parseForm(2026, '', '5')).toMatchObject({ result: null, scoreError: 'required' });
  });

  it.each([
    ['abc', 'notNumber'],
    ['0', 'zeroPercentile'],
  ])('refuses the optional percentile "%s" as %s', (text, percentileError) => {
    expect(parseForm(2026, '425', text)).toMatchObject({ result: null, percentileError });
  });
});

describe('exam years', () => {
  it.each([
    [2020, [2026]],
    [2026, [2026]],
    [2028, [2026, 2027, 2028]],
  ])('on a device in %i are %j', (deviceYear, expectedYears) => {
    expect(getSelectableExamYears(LATEST_YEAR, new Date(deviceYear, 0, 15))).toEqual(expectedYears);
  });

  it.each([
    ['2020-07-15', 2026],
    ['2027-01-15', 2026],
    ['2027-07-15', 2027],
  ])('on %s default to %i', (date, expectedYear) => {
    expect(getDefaultExamYear(LATEST_YEAR, new Date(date))).toBe(expectedYear);
  });
});
