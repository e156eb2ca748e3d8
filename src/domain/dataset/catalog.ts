import groupBy from 'lodash-es/groupBy';
import sortedIndexBy from 'lodash-es/sortedIndexBy';
import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';
import type { Dataset, PercentileRow, School, SchoolYearStat } from './types';

/** The dataset with its lookups. */
export interface Catalog extends Dataset {
  findSchool(schoolId: string): School | undefined;
  /** The other programmes of the same school. */
  getSiblingProgrammes(school: School): School[];
  /** Sorted by ascending year. */
  getYearStats(schoolId: string): SchoolYearStat[];
  findYearStat(schoolId: string, year: number): SchoolYearStat | undefined;
  /** Sorted by descending score. Empty for a year that is not in `percentileYears`. */
  getPercentileTable(year: number): PercentileRow[];
  /** The years with a percentile table, ascending. */
  percentileYears: number[];
}

export function createCatalog(dataset: Dataset): Catalog {
  const schoolsById = new Map<string, School>();
  dataset.schools.forEach(school => schoolsById.set(school.id, school));
  const percentileTables = groupBy(dataset.percentiles, row => row.year);

  function getYearStats(schoolId: string): SchoolYearStat[] {
    const startIndex = sortedIndexBy<{ schoolId: string }>(
      dataset.yearStats,
      { schoolId },
      'schoolId',
    );
    const endIndex = sortedLastIndexBy<{ schoolId: string }>(
      dataset.yearStats,
      { schoolId },
      'schoolId',
    );
    return dataset.yearStats.slice(startIndex, endIndex);
  }

  return {
    ...dataset,
    findSchool: schoolId => schoolsById.get(schoolId),
    getSiblingProgrammes: ({ id, name, district, cityCode }) =>
      dataset.schools.filter(
        other =>
          other.cityCode === cityCode &&
          other.district === district &&
          other.name === name &&
          other.id !== id,
      ),
    getYearStats,
    findYearStat: (schoolId, year) => getYearStats(schoolId).find(stat => stat.year === year),
    getPercentileTable: year => percentileTables[year] ?? [],
    percentileYears: Object.keys(percentileTables).map(Number),
  };
}
