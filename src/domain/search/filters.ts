import isEqual from 'lodash-es/isEqual';
import union from 'lodash-es/union';
import xorWith from 'lodash-es/xorWith';
import type { Admission, Metric, SchoolType, SortDirection } from '../dataset/types';
import type { Chance } from '../planning/chance';
import { MAX_PERCENTILE, MIN_PERCENTILE } from '../scoring/percentiles';
import { MAX_SCORE, MIN_SCORE } from '../scoring/subjects';

export const RANGE_METRICS = ['baseScore', 'percentile'] as const;
export type RangeMetric = (typeof RANGE_METRICS)[number];

export const PUPIL_GENDERS = ['girls', 'boys'] as const;
export type PupilGender = (typeof PUPIL_GENDERS)[number];

export type SortKey = Metric | 'name';
export const SORT_KEYS: readonly SortKey[] = ['baseScore', 'percentile', 'quota', 'name'];
export const SORT_DIRECTIONS: readonly SortDirection[] = ['descending', 'ascending'];

export interface SearchSort {
  key: SortKey;
  direction: SortDirection;
}

/** Inclusive at both ends. */
export interface FigureRange {
  metric: RangeMetric;
  min: number;
  max: number;
}

/** A district name is unique only within its city. */
export interface District {
  cityCode: number;
  name: string;
}

export interface LocationFilters {
  cityCodes: number[];
  /** A selected city without a selected district matches as a whole. */
  districts: District[];
}

/** An empty array, null or false means that the filter is off. */
export interface SearchFilters extends LocationFilters {
  text: string;
  types: SchoolType[];
  range: FigureRange | null;
  chances: Chance[];
  admissions: Admission[];
  gender: PupilGender | null;
  requiresBoarding: boolean;
  hasPrepYear: boolean | null;
  /** Drops the schools whose gender, boarding, prep year or language is filtered on but unknown. */
  excludesUnknown: boolean;
  languages: string[];
  fields: string[];
}

export const EMPTY_FILTERS: SearchFilters = {
  text: '',
  cityCodes: [],
  districts: [],
  types: [],
  range: null,
  chances: [],
  admissions: [],
  gender: null,
  requiresBoarding: false,
  hasPrepYear: null,
  excludesUnknown: false,
  languages: [],
  fields: [],
};

export const DEFAULT_SORT_DIRECTIONS: Record<SortKey, SortDirection> = {
  baseScore: 'descending',
  percentile: 'ascending',
  quota: 'descending',
  name: 'ascending',
};

export const DEFAULT_SORT: SearchSort = { key: 'baseScore', direction: 'descending' };

export const RANGE_BOUNDS: Record<RangeMetric, { min: number; max: number }> = {
  baseScore: { min: MIN_SCORE, max: MAX_SCORE },
  percentile: { min: MIN_PERCENTILE, max: MAX_PERCENTILE },
};

const PREFILL_POINTS_BELOW = 50;
const PREFILL_POINTS_ABOVE = 30;

export function createPrefilledRange(planningScore: number | null): FigureRange | null {
  if (planningScore === null) {
    return null;
  }
  return {
    metric: 'baseScore',
    min: Math.max(Math.floor(planningScore - PREFILL_POINTS_BELOW), MIN_SCORE),
    max: Math.min(Math.ceil(planningScore + PREFILL_POINTS_ABOVE), MAX_SCORE),
  };
}

/** Applies `changes`, then drops the filters that depend on one that is now off. */
export function changeFilters(
  filters: SearchFilters,
  changes: Partial<SearchFilters>,
): SearchFilters {
  const changed = { ...filters, ...changes };
  return {
    ...changed,
    districts: changed.districts.filter(({ cityCode }) => changed.cityCodes.includes(cityCode)),
    excludesUnknown: changed.excludesUnknown && hasOptionalFactFilter(changed),
  };
}

/** Whether a filter reads a fact that some schools leave unknown. */
function hasOptionalFactFilter(filters: SearchFilters): boolean {
  return (
    filters.gender !== null ||
    filters.requiresBoarding ||
    filters.hasPrepYear !== null ||
    filters.languages.length > 0
  );
}

/** Selects or deselects `district`. Its city is selected either way. */
export function toggleDistrict(locations: LocationFilters, district: District): LocationFilters {
  return {
    cityCodes: union(locations.cityCodes, [district.cityCode]),
    districts: xorWith(locations.districts, [district], isEqual),
  };
}
