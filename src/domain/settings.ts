import { DEFAULT_SORT, type LocationFilters, type SearchSort } from './search/filters';

export const LANGUAGE_SETTINGS = ['system', 'tr', 'en'] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: (typeof LANGUAGE_SETTINGS)[number];
  appearance: (typeof APPEARANCE_SETTINGS)[number];
  searchLocations: LocationFilters;
  searchSort: SearchSort;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  searchLocations: { cityCodes: [], districts: [] },
  searchSort: DEFAULT_SORT,
};
