import compact from 'lodash-es/compact';
import { toHundredths } from '../../utils/rounding';
import type { School } from '../dataset/types';
import { classifyChance, type Chance } from '../planning/chance';
import type { FigureRange, LocationFilters, PupilGender, SearchFilters } from './filters';

export type SchoolPredicate = (school: School) => boolean;

function createLocationPredicate({ cityCodes, districts }: LocationFilters): SchoolPredicate {
  const districtNamesByCity = new Map(cityCodes.map(code => [code, new Set<string>()]));
  districts.forEach(({ cityCode, name }) => districtNamesByCity.get(cityCode)?.add(name));
  return school => {
    const names = districtNamesByCity.get(school.cityCode);
    return names !== undefined && (names.size === 0 || names.has(school.district));
  };
}

function createMembershipPredicate<Key extends keyof School>(
  key: Key,
  values: School[Key][],
): SchoolPredicate | null {
  return values.length > 0 ? school => values.includes(school[key]) : null;
}

function createChancePredicate(chances: Chance[], planningScore: number): SchoolPredicate {
  return ({ baseScore }) =>
    baseScore !== null && chances.includes(classifyChance(baseScore, planningScore));
}

function createGenderPredicate(pupilGender: PupilGender): SchoolPredicate {
  return ({ gender }) => gender === null || gender === 'mixed' || gender === pupilGender;
}

function createBoardingPredicate(pupilGender: PupilGender | null): SchoolPredicate {
  return pupilGender === null
    ? ({ boarding }) => boarding !== 'none'
    : ({ boarding }) => boarding === null || boarding === 'mixed' || boarding === pupilGender;
}

function createPrepYearPredicate(hasPrepYear: boolean): SchoolPredicate {
  return school => school.hasPrepYear === null || school.hasPrepYear === hasPrepYear;
}

/** One predicate for each active filter other than the text and the range. */
export function createFilterPredicates(
  filters: SearchFilters,
  planningScore: number | null,
): SchoolPredicate[] {
  return compact([
    filters.cityCodes.length > 0 && createLocationPredicate(filters),
    createMembershipPredicate('type', filters.types),
    createMembershipPredicate('admission', filters.admissions),
    createMembershipPredicate('language', filters.languages),
    createMembershipPredicate('field', filters.fields),
    filters.chances.length > 0 &&
      planningScore !== null &&
      createChancePredicate(filters.chances, planningScore),
    filters.gender !== null && createGenderPredicate(filters.gender),
    filters.requiresBoarding && createBoardingPredicate(filters.gender),
    filters.hasPrepYear !== null && createPrepYearPredicate(filters.hasPrepYear),
  ]);
}

/** Compares the displayed two-decimal figures. A missing figure is outside every range. */
export function createRangePredicate({ metric, min, max }: FigureRange): SchoolPredicate {
  const minHundredths = toHundredths(min);
  const maxHundredths = toHundredths(max);
  return school => {
    const figure = school[metric];
    if (figure === null) {
      return false;
    }
    const hundredths = toHundredths(figure);
    return hundredths >= minHundredths && hundredths <= maxHundredths;
  };
}

export function hasUnknownFilteredFact(school: School, filters: SearchFilters): boolean {
  return (
    (filters.gender !== null && school.gender === null) ||
    (filters.requiresBoarding && school.boarding === null) ||
    (filters.hasPrepYear !== null && school.hasPrepYear === null)
  );
}
