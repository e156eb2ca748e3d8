import { getUnroundedInterval } from '../../utils/rounding';
import type { Dataset, School } from '../dataset/types';
import { applyFactFilters, UNKNOWN_FACT_FLAG } from './factFilters';
import type { SearchFilters, SearchSort } from './filters';
import { matchTexts } from './textSearch';

export interface SearchQuery {
  filters: SearchFilters;
  sort: SearchSort;
  planningScore: number | null;
}

export interface SearchResult {
  /** Indexes into the dataset's schools. Hermes fills a typed array four times as fast. */
  schoolIndexes: Uint32Array;
  /** Schools that match every filter except the range. */
  outOfRangeCount: number;
  /** Results that match only because a filtered fact is unknown. */
  unknownFactCount: number;
}

/** Uses plain loops: on Hermes, a callback per school or an intermediate array costs a millisecond. */
export function searchSchools(
  { schools, searchIndex, sortOrders }: Pick<Dataset, 'schools' | 'searchIndex' | 'sortOrders'>,
  { filters, sort, planningScore }: SearchQuery,
): SearchResult {
  const matchFlags = matchTexts(searchIndex, filters.text);
  applyFactFilters(schools, filters, planningScore, matchFlags);
  const interval = filters.range && getUnroundedInterval(filters.range.min, filters.range.max);
  const isPercentileRange = filters.range?.metric === 'percentile';
  // The schools are stored in ascending name order.
  const sortOrder = sort.key === 'name' ? null : sortOrders[sort.key][sort.direction];

  const schoolCount = schools.length;
  const resultBuffer = new Uint32Array(schoolCount);
  let resultCount = 0;
  let outOfRangeCount = 0;
  let unknownFactCount = 0;
  for (let sortPosition = 0; sortPosition < schoolCount; sortPosition += 1) {
    const index = sortOrder?.[sortPosition] ?? sortPosition;
    const matchFlag = matchFlags[index];
    if (!matchFlag) {
      continue;
    }
    const school = schools[index] as School;
    // A missing figure is outside every range.
    const figure = isPercentileRange ? school.percentile : school.baseScore;
    if (interval && (figure === null || figure < interval.start || figure >= interval.end)) {
      outOfRangeCount += 1;
      continue;
    }
    resultBuffer[resultCount] = index;
    resultCount += 1;
    unknownFactCount += matchFlag === UNKNOWN_FACT_FLAG ? 1 : 0;
  }

  const schoolIndexes = resultBuffer.subarray(0, resultCount);
  if (sort.key === 'name' && sort.direction === 'descending') {
    schoolIndexes.reverse();
  }
  return { schoolIndexes, outOfRangeCount, unknownFactCount };
}
