import range from 'lodash-es/range';
import { getItemsAt } from '../../utils/arrays';
import type { Dataset, School } from '../dataset/types';
import { hasOptionalFactFilter, type SearchFilters, type SearchSort } from './filters';
import { createFilterPredicates, createRangePredicate, hasUnknownFilteredFact } from './predicates';
import { filterByText } from './textSearch';

export interface SearchQuery {
  filters: SearchFilters;
  sort: SearchSort;
  planningScore: number | null;
}

export interface SearchResult {
  schools: School[];
  /** Schools that match every filter except the range. */
  outOfRangeCount: number;
  /** Members of `schools` that match only because a filtered fact is unknown. */
  unknownFactCount: number;
}

function getSortedIndexes(
  { schools, sortOrders }: Dataset,
  { key, direction }: SearchSort,
): number[] {
  if (key === 'name') {
    return direction === 'ascending' ? range(schools.length) : range(schools.length - 1, -1, -1);
  }
  return sortOrders[key][direction];
}

export function searchSchools(dataset: Dataset, query: SearchQuery): SearchResult {
  const { filters, sort, planningScore } = query;
  const isUnknown = (school: School): boolean => hasUnknownFilteredFact(school, filters);

  const indexes = filterByText(dataset.searchIndex, filters.text, getSortedIndexes(dataset, sort));
  let matches = getItemsAt(dataset.schools, indexes);
  for (const predicate of createFilterPredicates(filters, planningScore)) {
    matches = matches.filter(predicate);
  }
  if (filters.excludesUnknown) {
    matches = matches.filter(school => !isUnknown(school));
  }
  const schools = filters.range ? matches.filter(createRangePredicate(filters.range)) : matches;

  return {
    schools,
    outOfRangeCount: matches.length - schools.length,
    unknownFactCount: hasOptionalFactFilter(filters) ? schools.filter(isUnknown).length : 0,
  };
}
