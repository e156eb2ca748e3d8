import isEqual from 'lodash-es/isEqual';
import type { School } from '../dataset/types';
import { classifyChance, type Chance } from '../planning/chance';
import { EMPTY_FILTERS, type LocationFilters, type SearchFilters } from './filters';

/** `unknown`: no known fact rules the school out, but a filtered fact is not known. */
type FactMatch = 'match' | 'unknown' | 'mismatch';
type SchoolPredicate = (school: School) => boolean;

const OPPOSITE_GENDERS = { girls: 'boys', boys: 'girls' } as const;

/** Null for no values. On Hermes, reading a property is faster than `Set.has` or `includes`. */
function createLookup(values: string[]): Partial<Record<string, true>> | null {
  return values.length > 0 ? Object.fromEntries(values.map(value => [value, true])) : null;
}

function createLocationPredicate({ cityCodes, districts }: LocationFilters): SchoolPredicate {
  const districtNamesByCity = new Map(cityCodes.map(code => [code, new Set<string>()]));
  districts.forEach(({ cityCode, name }) => districtNamesByCity.get(cityCode)?.add(name));
  return school => {
    const names = districtNamesByCity.get(school.cityCode);
    return names !== undefined && (names.size === 0 || names.has(school.district));
  };
}

function createChancePredicate(chances: Chance[], planningScore: number): SchoolPredicate {
  return ({ baseScore }) =>
    baseScore !== null && chances.includes(classifyChance(baseScore, planningScore));
}

/** Checks every filter other than the text and the range. Null if all of them are off. */
export function createFactMatcher(
  filters: SearchFilters,
  planningScore: number | null,
): ((school: School) => FactMatch) | null {
  if (isEqual({ ...filters, text: '', range: null }, EMPTY_FILTERS)) {
    return null;
  }
  const { gender, requiresBoarding, hasPrepYear } = filters;
  const oppositeGender = gender === null ? undefined : OPPOSITE_GENDERS[gender];
  const isInLocations = filters.cityCodes.length > 0 && createLocationPredicate(filters);
  const types = createLookup(filters.types);
  const admissions = createLookup(filters.admissions);
  const languages = createLookup(filters.languages);
  const fields = createLookup(filters.fields);
  const hasChance =
    filters.chances.length > 0 &&
    planningScore !== null &&
    createChancePredicate(filters.chances, planningScore);
  const unknownFactResult = filters.excludesUnknown ? 'mismatch' : 'unknown';

  return school => {
    const isMismatch =
      (isInLocations && !isInLocations(school)) ||
      (types && !types[school.type]) ||
      (admissions && !admissions[school.admission]) ||
      (languages && school.language !== null && !languages[school.language]) ||
      (fields && !fields[school.field ?? '']) ||
      (hasChance && !hasChance(school)) ||
      school.gender === oppositeGender ||
      (requiresBoarding && (school.boarding === 'none' || school.boarding === oppositeGender)) ||
      (hasPrepYear !== null && school.hasPrepYear === !hasPrepYear);
    if (isMismatch) {
      return 'mismatch';
    }
    const hasUnknownFact =
      (languages !== null && school.language === null) ||
      (gender !== null && school.gender === null) ||
      (requiresBoarding && school.boarding === null) ||
      (hasPrepYear !== null && school.hasPrepYear === null);
    return hasUnknownFact ? unknownFactResult : 'match';
  };
}
