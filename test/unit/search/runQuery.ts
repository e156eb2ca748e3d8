import { searchSchools, type SearchQuery } from '../../../src/domain/search/searchSchools';
import { dataset as realDataset } from '../../support/records';

/** Runs `query`, and resolves the result's indexes to schools. */
export function runQuery(query: SearchQuery, dataset = realDataset) {
  const { schoolIndexes, ...counts } = searchSchools(dataset, query);
  return { ...counts, schools: Array.from(schoolIndexes, index => dataset.schools[index]) };
}
