import { orderBy, partition } from 'lodash-es';
import type { Dataset, Metric, School, SortDirection } from '../../src/domain/dataset/types';

export const compareTurkish = new Intl.Collator('tr').compare;

/** Name and place, then what distinguishes programmes. The unique id makes the order total. */
const NAME_ORDER_KEYS = [
  'name',
  'cityName',
  'district',
  'field',
  'track',
  'language',
  'hasPrepYear',
  'gender',
  'id',
] as const;

export function compareSchoolNames(first: School, second: School): number {
  for (const key of NAME_ORDER_KEYS) {
    const order = compareTurkish(String(first[key] ?? ''), String(second[key] ?? ''));
    if (order !== 0) {
      return order;
    }
  }
  return 0;
}

/** `schools` must be in name order, which the stable sort keeps for ties and missing figures. */
export function buildSortOrders(schools: School[]): Dataset['sortOrders'] {
  return {
    baseScore: sortIndexes(schools, 'baseScore'),
    percentile: sortIndexes(schools, 'percentile'),
    quota: sortIndexes(schools, 'quota'),
  };
}

function sortIndexes(schools: School[], metric: Metric): Record<SortDirection, number[]> {
  const entries = schools.map((school, index) => ({ index, value: school[metric] }));
  const [known, missing] = partition(entries, entry => entry.value !== null);
  return {
    ascending: [...orderBy(known, 'value', 'asc'), ...missing].map(entry => entry.index),
    descending: [...orderBy(known, 'value', 'desc'), ...missing].map(entry => entry.index),
  };
}
