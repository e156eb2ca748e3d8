import isEqual from 'lodash-es/isEqual';
import pick from 'lodash-es/pick';
import { useMemo, useState } from 'react';
import { useRunAction } from '../../../components/feedback/useRunAction';
import {
  changeFilters,
  createPrefilledRange,
  EMPTY_FILTERS,
  type LocationFilters,
  type SearchFilters,
  type SearchSort,
} from '../../../domain/search/filters';
import {
  searchSchools,
  type SearchQuery,
  type SearchResult,
} from '../../../domain/search/searchSchools';
import type { Settings } from '../../../domain/settings';
import { usePlan } from '../../../store/PlanContext';
import { useServices } from '../../../store/ServicesContext';

export interface SchoolSearch extends SearchQuery, SearchResult {
  updateFilters(changes: Partial<SearchFilters>): void;
  clearFilters(): void;
  setSort(sort: SearchSort): void;
  /** The number of results that `changes` would give. */
  countResults(changes: Partial<SearchFilters>): number;
}

function getLocations(filters: SearchFilters): LocationFilters {
  return pick(filters, 'cityCodes', 'districts');
}

export function useSchoolSearch(): SchoolSearch {
  const { catalog, documentStore, updateSettings } = useServices();
  const planningScore = usePlan()?.score ?? null;
  const runAction = useRunAction();

  const [query, setQuery] = useState((): SearchQuery => {
    const { searchLocations, searchSort } = documentStore.getSnapshot().settings;
    const filters = {
      ...EMPTY_FILTERS,
      ...searchLocations,
      range: createPrefilledRange(planningScore),
    };
    return { filters, sort: searchSort, planningScore };
  });
  if (query.planningScore !== planningScore) {
    const changes = {
      range: createPrefilledRange(planningScore),
      chances: planningScore === null ? [] : query.filters.chances,
    };
    setQuery({ ...query, planningScore, filters: changeFilters(query.filters, changes) });
  }
  const result = useMemo(() => searchSchools(catalog, query), [catalog, query]);

  function storeSettings(changes: Partial<Settings>): void {
    // Unreadable settings are reported by StorageProblemNotice and must not interrupt a search.
    if (!documentStore.getSnapshot().problems.settings) {
      runAction(() => updateSettings(changes));
    }
  }

  function updateFilters(changes: Partial<SearchFilters>): void {
    setQuery(current => ({ ...current, filters: changeFilters(current.filters, changes) }));
    const searchLocations = getLocations(changeFilters(query.filters, changes));
    if (!isEqual(searchLocations, getLocations(query.filters))) {
      storeSettings({ searchLocations });
    }
  }

  return {
    ...query,
    ...result,
    updateFilters,
    clearFilters: () => updateFilters(EMPTY_FILTERS),
    setSort(sort) {
      setQuery(current => ({ ...current, sort }));
      storeSettings({ searchSort: sort });
    },
    countResults: changes =>
      searchSchools(catalog, { ...query, filters: changeFilters(query.filters, changes) })
        .schoolIndexes.length,
  };
}
