import groupBy from 'lodash-es/groupBy';
import once from 'lodash-es/once';
import sortedIndexBy from 'lodash-es/sortedIndexBy';
import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';
import type { Dataset, PercentileRow, School, SchoolYearStat } from './types';

/** The dataset with its lookups. Creating one does not read `yearStats`, which may load lazily. */
export interface Catalog extends Omit<Dataset, 'yearStats' | 'percentiles'> {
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
  const getSchoolsById = once(() => {
    const schoolsById = new Map<string, School>();
    dataset.schools.forEach(school => schoolsById.set(school.id, school));
    return schoolsById;
  });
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
    meta: dataset.meta,
    cities: dataset.cities,
    fields: dataset.fields,
    languages: dataset.languages,
    schools: dataset.schools,
    searchIndex: dataset.searchIndex,
    sortOrders: dataset.sortOrders,
    examScales: dataset.examScales,
    chanceRecords: dataset.chanceRecords,
    findSchool: schoolId => getSchoolsById().get(schoolId),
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
