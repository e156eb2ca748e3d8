import { getUnroundedInterval } from '../../utils/rounding';
import type { Dataset } from '../dataset/types';
import { applyFactFilters, UNKNOWN_FACT_FLAG } from './factFilters';
import type { FigureRange, SearchFilters, SearchSort } from './filters';
import { matchTexts } from './textSearch';

/** A match flag of 0 is a mismatch. This bit and UNKNOWN_FACT_FLAG qualify a match. */
const IN_RANGE_FLAG = 4;

type SearchableDataset = Pick<Dataset, 'schools' | 'searchIndex' | 'sortOrders'>;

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

function flagSchoolsInRange(
  { schools, sortOrders }: SearchableDataset,
  { metric, min, max }: FigureRange,
  matchFlags: Uint8Array,
): void {
  const { start, end } = getUnroundedInterval(min, max);
  for (const index of sortOrders[metric].ascending) {
    // Missing figures are sorted last, and are outside every range.
    const figure = schools[index]?.[metric] ?? Infinity;
    if (figure >= end) {
      return;
    }
    if (figure >= start && matchFlags[index]) {
      matchFlags[index] |= IN_RANGE_FLAG;
    }
  }
}

/** Uses plain loops: on Hermes, a callback per school or an intermediate array costs a millisecond. */
export function searchSchools(
  dataset: SearchableDataset,
  { filters, sort, planningScore }: SearchQuery,
): SearchResult {
  const { range } = filters;
  const matchFlags = matchTexts(dataset.searchIndex, filters.text);
  applyFactFilters(dataset.schools, filters, planningScore, matchFlags);
  if (range) {
    flagSchoolsInRange(dataset, range, matchFlags);
  }
  // The schools are stored in ascending name order.
  const sortOrder = sort.key === 'name' ? null : dataset.sortOrders[sort.key][sort.direction];

  const schoolCount = dataset.schools.length;
  const resultBuffer = new Uint32Array(schoolCount);
  let resultCount = 0;
  let outOfRangeCount = 0;
  let unknownFactCount = 0;
  for (let sortPosition = 0; sortPosition < schoolCount; sortPosition += 1) {
    const index = sortOrder ? (sortOrder[sortPosition] as number) : sortPosition;
    const flags = matchFlags[index];
    if (!flags) {
      continue;
    }
    if (range && !(flags & IN_RANGE_FLAG)) {
      outOfRangeCount += 1;
      continue;
    }
    resultBuffer[resultCount] = index;
    resultCount += 1;
    unknownFactCount += flags & UNKNOWN_FACT_FLAG ? 1 : 0;
  }

  const schoolIndexes = resultBuffer.subarray(0, resultCount);
  if (sort.key === 'name' && sort.direction === 'descending') {
    schoolIndexes.reverse();
  }
  return { schoolIndexes, outOfRangeCount, unknownFactCount };
}
