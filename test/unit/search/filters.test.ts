import type { Dataset } from '../../../src/domain/dataset/types';
import { classifyChance } from '../../../src/domain/planning/chance';
import {
  changeFilters,
  createPrefilledRange,
  DEFAULT_SORT,
  EMPTY_FILTERS,
  toggleDistrict,
  type FigureRange,
  type SearchFilters,
} from '../../../src/domain/search/filters';
import { miniDataset } from '../../support/miniDataset';
import { SCHOOL_IDS } from '../../support/records';
import { runQuery } from './runQuery';

const { reach, target, lowerTarget, safe, local, talent, girlsOnly, boysOnlyWithoutScore } =
  SCHOOL_IDS;

function runSearch(changes: Partial<SearchFilters>, dataset?: Dataset) {
  return runQuery(
    {
      filters: { ...EMPTY_FILTERS, ...changes },
      sort: DEFAULT_SORT,
      planningScore: 412.59,
    },
    dataset,
  );
}

function findMiniSchoolIds(changes: Partial<SearchFilters>) {
  return runSearch(changes, miniDataset).schools.map(school => school.id);
}

function createScoreRange(min: number, max: number): FigureRange {
  return { metric: 'baseScore', min, max };
}

describe('the real dataset', () => {
  it('lists all 9,309 programmes without a filter', () => {
    expect(runSearch({}).schools).toHaveLength(9309);
  });

  it('has four Anatolian schools in Küçükçekmece between 380 and 430', () => {
    const { schools } = runSearch({
      cityCodes: [34],
      districts: [{ cityCode: 34, name: 'Küçükçekmece' }],
      types: ['anatolian'],
      range: createScoreRange(380, 430),
    });

    expect(schools.map(school => [school.name, classifyChance(school.baseScore!, 412.59)])).toEqual(
      [
        ['Fahreddin Kerim Gökay Anadolu Lisesi', 'reach'],
        ['Gazi Anadolu Lisesi', 'target'],
        ['Prof. Dr. Sabahattin Zaim Anadolu Lisesi', 'target'],
        ['Hacı Bektaş Veli Anadolu Lisesi', 'safe'],
      ],
    );
  });

  it('has 841 programmes in the pre-filled range of 412.59, and counts the rest as hidden', () => {
    const { schools, outOfRangeCount } = runSearch({ range: createPrefilledRange(412.59) });

    expect(schools).toHaveLength(841);
    expect(outOfRangeCount).toBe(9309 - 841);
  });
});

describe('the score range', () => {
  it.each([
    [412.59, 362, 443],
    [400, 350, 430],
    [120, 100, 150],
    [490.5, 440, 500],
  ])('is pre-filled for %d as %d–%d', (score, min, max) => {
    expect(createPrefilledRange(score)).toEqual(createScoreRange(min, max));
  });

  it('is not pre-filled without a planning score', () => {
    expect(createPrefilledRange(null)).toBeNull();
  });

  it('includes both ends, and compares 429.4970 as the displayed 429.50', () => {
    expect(findMiniSchoolIds({ range: createScoreRange(429.5, 429.5) })).toEqual([reach]);
  });

  it.each([local, talent, boysOnlyWithoutScore])(
    'excludes %s, which has no latest base score',
    schoolId => {
      expect(findMiniSchoolIds({ range: createScoreRange(100, 500) })).not.toContain(schoolId);
    },
  );
});

describe('locations', () => {
  const afyonCenter = { cityCode: 3, name: 'Merkez' };
  const tokatCenter = { cityCode: 60, name: 'Merkez' };
  const bothCenters = { cityCodes: [3, 60], districts: [afyonCenter, tokatCenter] };

  it('tie a district to its city', () => {
    const districts = [afyonCenter, { cityCode: 60, name: 'Zile' }];

    expect(findMiniSchoolIds({ cityCodes: [3, 60], districts })).toEqual([local]);
  });

  it('drop the districts of a dropped city', () => {
    const filters = changeFilters({ ...EMPTY_FILTERS, ...bothCenters }, { cityCodes: [60] });

    expect(filters.districts).toEqual([tokatCenter]);
  });

  it('deselect one Merkez and keep the other', () => {
    expect(toggleDistrict(bothCenters, { ...afyonCenter }).districts).toEqual([tokatCenter]);
  });

  it('select the city with its district', () => {
    expect(toggleDistrict(EMPTY_FILTERS, tokatCenter)).toEqual({
      cityCodes: [60],
      districts: [tokatCenter],
    });
  });
});

describe('the other filters', () => {
  it('select by chance', () => {
    expect(findMiniSchoolIds({ chances: ['target'] })).toEqual([target, lowerTarget]);
  });

  it('keep girls-only, mixed and unknown schools for a girl', () => {
    const schoolIds = findMiniSchoolIds({ gender: 'girls' });

    expect(schoolIds).toEqual(expect.arrayContaining([girlsOnly, safe, local]));
    expect(schoolIds).not.toContain(boysOnlyWithoutScore);
  });

  it('require boarding for the selected gender', () => {
    expect(findMiniSchoolIds({ requiresBoarding: true, gender: 'boys' })).toContain(safe);
    expect(findMiniSchoolIds({ requiresBoarding: true, gender: 'girls' })).not.toContain(safe);
  });
});
