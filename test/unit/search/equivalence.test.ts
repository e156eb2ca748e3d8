import fc from 'fast-check';
import { ADMISSIONS, SCHOOL_TYPES, type School } from '../../../src/domain/dataset/types';
import { CHANCES } from '../../../src/domain/planning/chance';
import {
  EMPTY_FILTERS,
  PUPIL_GENDERS,
  SORT_DIRECTIONS,
  SORT_KEYS,
  type RangeMetric,
  type SearchFilters,
} from '../../../src/domain/search/filters';
import type { SearchQuery } from '../../../src/domain/search/searchSchools';
import { catalog } from '../../support/records';
import { runQuery } from './runQuery';
import { getSearchedText, searchNaively } from './naiveSearch';

const SORTS = SORT_KEYS.flatMap(key => SORT_DIRECTIONS.map(direction => ({ key, direction })));
const scoredSchools = catalog.schools.filter(school => school.baseScore !== null);

function pickItem<Item>(items: Item[]) {
  return fc.nat(items.length - 1).map(index => items[index]);
}

function createTextArbitrary(school: School) {
  const text = getSearchedText(school);
  const words = text.split(' ');
  const fragment = fc.oneof(
    fc.shuffledSubarray(words, { maxLength: 3 }).map(selection => selection.join('  ')),
    fc.nat(words.length).map(index => words.slice(index, index + 3).join('')),
    fc
      .tuple(fc.nat(text.length), fc.nat(12))
      .map(([start, length]) => text.slice(start, start + length)),
    fc.string({ maxLength: 3 }),
  );
  return fragment.chain(value =>
    fc.constantFrom(value, value.toUpperCase(), value.toLowerCase(), value.toLocaleUpperCase('tr')),
  );
}

function createRangeArbitrary(metric: RangeMetric, min: number, max: number) {
  const bound = fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
  return fc
    .tuple(bound, bound)
    .map(bounds => ({ metric, min: Math.min(...bounds), max: Math.max(...bounds) }));
}

/** One filter at a time. The values lean towards `school`, so that combinations have results. */
function createFilterArbitrary(school: School): fc.Arbitrary<Partial<SearchFilters>> {
  const { cityCode } = school;
  const excludesUnknown = fc.boolean();
  return fc.oneof(
    { weight: 4, arbitrary: fc.record({ text: createTextArbitrary(school) }) },
    fc.record({
      cityCodes: fc.subarray([3, 6, 34, 60]).map(codes => [...new Set([cityCode, ...codes])]),
      districts: fc.subarray([
        { cityCode, name: school.district },
        { cityCode, name: 'Merkez' },
      ]),
    }),
    fc.record({ types: fc.subarray([...SCHOOL_TYPES]) }),
    fc.record({ range: createRangeArbitrary('baseScore', 100, 500) }),
    fc.record({ range: createRangeArbitrary('percentile', 0, 100) }),
    fc.record({ chances: fc.subarray([...CHANCES]) }),
    fc.record({ admissions: fc.subarray([...ADMISSIONS]) }),
    fc.record({
      gender: fc.constantFrom(...PUPIL_GENDERS),
      requiresBoarding: fc.boolean(),
      excludesUnknown,
    }),
    fc.record({ requiresBoarding: fc.constant(true), excludesUnknown }),
    fc.record({ hasPrepYear: fc.boolean(), excludesUnknown }),
    fc.record({ languages: fc.subarray(catalog.languages) }),
    fc.record({ fields: fc.subarray(catalog.fields) }),
  );
}

const queryArbitrary = fc.record({
  filters: fc
    .oneof(pickItem(catalog.schools), pickItem(scoredSchools))
    .chain(school => fc.array(createFilterArbitrary(school), { minLength: 1, maxLength: 4 }))
    .map((changes): SearchFilters => Object.assign({}, EMPTY_FILTERS, ...changes)),
  sort: fc.constantFrom(...SORTS),
  planningScore: fc.option(
    fc.integer({ min: 1_000_000, max: 5_000_000 }).map(value => value / 10_000),
  ),
});

/** Leaves out the order of ties, which is unspecified. Strings compare faster than long arrays. */
function summarizeResult(result: ReturnType<typeof searchNaively>, { sort }: SearchQuery) {
  return {
    schoolIds: result.schools
      .map(school => school.id)
      .sort()
      .join('\n'),
    sortValues: result.schools.map(school => String(school[sort.key])).join('\n'),
    outOfRangeCount: result.outOfRangeCount,
  };
}

describe('searchSchools equals a naive filter and sort on the real dataset', () => {
  it.each(SORTS)('for every school by $key, $direction', sort => {
    const query = { filters: EMPTY_FILTERS, sort, planningScore: null };

    expect(summarizeResult(runQuery(query), query)).toEqual(
      summarizeResult(searchNaively(query), query),
    );
  });

  it('for random filters, text and sorts', () => {
    const runCount = 300;
    let nonEmptyResultCount = 0;

    fc.assert(
      fc.property(queryArbitrary, query => {
        const expectedResult = searchNaively(query);
        nonEmptyResultCount += Number(expectedResult.schools.length > 0);

        expect(summarizeResult(runQuery(query), query)).toEqual(
          summarizeResult(expectedResult, query),
        );
      }),
      { numRuns: runCount },
    );

    expect(nonEmptyResultCount).toBeGreaterThan(runCount / 2);
  });
});
