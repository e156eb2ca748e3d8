import { createHash } from 'node:crypto';
import { compact, countBy, orderBy, sortBy, uniq, uniqBy } from 'lodash-es';
import type { Dataset, School } from '../../src/domain/dataset/types';
import { measureChanceRecords } from '../backtest/chanceRecords';
import {
  buildCities,
  buildExamScales,
  buildPercentiles,
  buildSchools,
  buildSearchIndex,
  buildYearStats,
} from './buildRecords';
import { readTables } from './readTables';
import { buildSortOrders, compareTurkish } from './sorting';
import { getLatestYear, validateTables } from './validateTables';

const HASH_LENGTH = 8;

/** Builds the dataset from the tables in `inputDirectory`. Throws a TableError if one is invalid. */
export function buildDataset(inputDirectory: string, builtAt: string): Dataset {
  const tables = readTables(inputDirectory);
  validateTables(tables);

  const latestYear = getLatestYear(tables);
  const interpolatedExams = tables.exams.filter(exam => exam.percentiles_interpolated);
  const interpolatedYears = getDistinctYears(interpolatedExams);
  const schools = buildSchools(tables, latestYear);
  const records = {
    cities: buildCities(tables),
    schools,
    yearStats: buildYearStats(tables),
    percentiles: buildPercentiles(tables),
    examScales: buildExamScales(tables),
  };

  return {
    meta: {
      // Parsed and sorted records are hashed, so CSV formatting and row order have no effect.
      version: `${latestYear}.${hashContent({ ...records, interpolatedYears })}`,
      builtAt,
      years: getDistinctYears(records.yearStats),
      latestYear,
      interpolatedYears,
      institutionCount: countInstitutions(schools),
      programmeCounts: {
        central_exam: 0,
        local: 0,
        talent_exam: 0,
        ...countBy(schools, 'admission'),
      },
    },
    ...records,
    fields: uniq(compact(schools.map(school => school.field))).sort(compareTurkish),
    languages: getLanguagesByFrequency(schools),
    searchIndex: buildSearchIndex(schools),
    sortOrders: buildSortOrders(schools),
    chanceRecords: measureChanceRecords(records),
  };
}

function hashContent(content: object): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, HASH_LENGTH);
}

function getDistinctYears(rows: { year: number }[]): number[] {
  return sortBy(uniq(rows.map(row => row.year)));
}

function countInstitutions(schools: School[]): number {
  return uniqBy(schools, ({ cityCode, district, name }) => `${cityCode}|${district}|${name}`)
    .length;
}

function getLanguagesByFrequency(schools: School[]): string[] {
  const counts = countBy(compact(schools.map(school => school.language)));
  return orderBy(Object.keys(counts).sort(), language => counts[language], 'desc');
}
