import isEqual from 'lodash-es/isEqual';
import type { School } from '../dataset/types';
import { classifyChance, type Chance } from '../planning/chance';
import { EMPTY_FILTERS, type District, type SearchFilters } from './filters';

/** The match flag of a school that no known fact rules out, but whose filtered fact is unknown. */
export const UNKNOWN_FACT_FLAG = 2;

type SchoolPredicate = (school: School) => boolean;

const OPPOSITE_GENDERS = { girls: 'boys', boys: 'girls' } as const;

/** Null for no values. On Hermes, reading a property is faster than `Set.has` or `includes`. */
function createLookup(values: string[]): Partial<Record<string, true>> | null {
  return values.length > 0 ? Object.fromEntries(values.map(value => [value, true])) : null;
}

/** A city without a selected district matches as a whole. */
function createDistrictPredicate(districts: District[]): SchoolPredicate {
  const namesByCity = new Map(districts.map(({ cityCode }) => [cityCode, new Set<string>()]));
  districts.forEach(({ cityCode, name }) => namesByCity.get(cityCode)?.add(name));
  return school => namesByCity.get(school.cityCode)?.has(school.district) ?? true;
}

function createChancePredicate(chances: Chance[], planningScore: number): SchoolPredicate {
  return ({ baseScore }) =>
    baseScore !== null && chances.includes(classifyChance(baseScore, planningScore));
}

/** Clears `matchFlags` for the schools that fail a filter other than the text and the range. */
export function applyFactFilters(
  schools: School[],
  filters: SearchFilters,
  planningScore: number | null,
  matchFlags: Uint8Array,
): void {
  if (isEqual({ ...filters, text: '', range: null }, EMPTY_FILTERS)) {
    return;
  }
  const { gender, requiresBoarding, hasPrepYear } = filters;
  const oppositeGender = gender === null ? undefined : OPPOSITE_GENDERS[gender];
  const cities = filters.cityCodes.length > 0 && new Set(filters.cityCodes);
  const isInDistricts = filters.districts.length > 0 && createDistrictPredicate(filters.districts);
  const types = createLookup(filters.types);
  const admissions = createLookup(filters.admissions);
  const languages = createLookup(filters.languages);
  const fields = createLookup(filters.fields);
  const hasChance =
    filters.chances.length > 0 &&
    planningScore !== null &&
    createChancePredicate(filters.chances, planningScore);
  const unknownFactFlag = filters.excludesUnknown ? 0 : UNKNOWN_FACT_FLAG;

  const schoolCount = schools.length;
  for (let index = 0; index < schoolCount; index += 1) {
    if (!matchFlags[index]) {
      continue;
    }
    const school = schools[index] as School;
    const isMismatch =
      (cities && !cities.has(school.cityCode)) ||
      (isInDistricts && !isInDistricts(school)) ||
      (types && !types[school.type]) ||
      (admissions && !admissions[school.admission]) ||
      (languages && school.language !== null && !languages[school.language]) ||
      (fields && !fields[school.field ?? '']) ||
      (hasChance && !hasChance(school)) ||
      school.gender === oppositeGender ||
      (requiresBoarding && (school.boarding === 'none' || school.boarding === oppositeGender)) ||
      (hasPrepYear !== null && school.hasPrepYear === !hasPrepYear);
    const hasUnknownFact =
      (languages !== null && school.language === null) ||
      (gender !== null && school.gender === null) ||
      (requiresBoarding && school.boarding === null) ||
      (hasPrepYear !== null && school.hasPrepYear === null);
    if (isMismatch) {
      matchFlags[index] = 0;
    } else if (hasUnknownFact) {
      matchFlags[index] = unknownFactFlag;
    }
  }
}
