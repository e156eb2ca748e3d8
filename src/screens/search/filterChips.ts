import without from 'lodash-es/without';
import type { City } from '../../domain/dataset/types';
import type { SearchFilters } from '../../domain/search/filters';
import { getLanguageName } from '../../i18n/descriptions';
import type { Translation } from '../../i18n/translations';

/** The sheets that edit filters, in the order of the filter bar. */
export const FILTER_GROUPS = [
  'cities',
  'districts',
  'types',
  'range',
  'languages',
  'fields',
  'more',
] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

export interface FilterChip {
  label: string;
  /** The change that turns this filter off. */
  removal: Partial<SearchFilters>;
}

/** One chip for every filter in force, grouped by the sheet that edits it. */
export function getFilterChips(
  filters: SearchFilters,
  cities: City[],
  { strings, formatRange }: Translation,
): Record<FilterGroup, FilterChip[]> {
  const { search, schoolFacts } = strings;
  const { range, gender, hasPrepYear } = filters;
  const getCityName = (code: number): string =>
    cities.find(city => city.code === code)?.name ?? String(code);

  function createListChips<Value>(
    key: keyof SearchFilters,
    values: Value[],
    getLabel: (value: Value) => string,
  ): FilterChip[] {
    return values.map(value => ({
      label: getLabel(value),
      removal: { [key]: without(values, value) },
    }));
  }

  function createOptionalChip(
    label: string | null | false,
    removal: Partial<SearchFilters>,
  ): FilterChip[] {
    return label ? [{ label, removal }] : [];
  }

  const prepYearLabel = hasPrepYear ? schoolFacts.withPrepYear : search.withoutPrepYear;
  return {
    cities: createListChips('cityCodes', filters.cityCodes, getCityName),
    districts: createListChips('districts', filters.districts, ({ name, cityCode }) =>
      filters.cityCodes.length > 1 ? `${name}, ${getCityName(cityCode)}` : name,
    ),
    types: createListChips('types', filters.types, type => schoolFacts.types[type]),
    range: createOptionalChip(range && formatRange(range), { range: null }),
    languages: createListChips('languages', filters.languages, code =>
      getLanguageName(code, strings),
    ),
    fields: createListChips('fields', filters.fields, String),
    more: [
      ...createListChips('chances', filters.chances, chance => strings.planning.chances[chance]),
      ...createListChips(
        'admissions',
        filters.admissions,
        admission => schoolFacts.admissions[admission],
      ),
      ...createOptionalChip(gender && search.admitsGender[gender], { gender: null }),
      ...createOptionalChip(filters.requiresBoarding && search.withBoarding, {
        requiresBoarding: false,
      }),
      ...createOptionalChip(hasPrepYear !== null && prepYearLabel, { hasPrepYear: null }),
      ...createOptionalChip(filters.excludesUnknown && search.knownOnly, {
        excludesUnknown: false,
      }),
    ],
  };
}
