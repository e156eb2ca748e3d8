import { groupBy, max, orderBy, sumBy } from 'lodash-es';
import { MAX_SCORE, SUBJECT_RULES, SUBJECTS } from '../../src/domain/scoring/subjects';
import { foldWords } from '../../src/domain/search/foldWords';
import { TABLE_FILE_NAMES, type Tables } from './readTables';
import { TableError, type TableLocation } from './TableError';

/** The columns of schools.csv that make up a SchoolIdentity. */
const IDENTITY_COLUMNS = [
  'city_code',
  'district',
  'name',
  'type',
  'admission',
  'field',
  'track',
  'language',
  'prep_year',
  'gender',
] as const;
/** Published coefficients are rounded, so full marks miss MAX_SCORE by a fraction of a point. */
const FULL_MARKS_TOLERANCE = 1;

/** Checks the rules that span rows or tables, and throws a TableError for the first violation. */
export function validateTables(tables: Tables): void {
  validateKeys(tables);
  validateCityReferences(tables);
  validateDistrictSpellings(tables);
  validateYearStats(tables);
  validatePercentiles(tables);
  validateExams(tables);
}

/** Returns the last year with base scores. In valid tables that year has a percentile table. */
export function getLatestYear({ yearStats }: Tables): number {
  const latestYear = max(yearStats.filter(row => row.base_score !== null).map(row => row.year));
  if (latestYear === undefined) {
    throw new TableError({ fileName: TABLE_FILE_NAMES.yearStats }, 'no row has a base_score');
  }
  return latestYear;
}

function validateKeys({ cities, schools, yearStats, percentiles, exams }: Tables): void {
  const statsWithCode = yearStats.filter(row => row.preference_code !== null);
  assertUnique(cities, ['code']);
  assertUnique(cities, ['name']);
  assertUnique(schools, ['id']);
  assertUnique(schools, IDENTITY_COLUMNS);
  assertUnique(yearStats, ['school_id', 'year']);
  assertUnique(statsWithCode, ['year', 'preference_code']);
  assertUnique(percentiles, ['year', 'score']);
  assertUnique(exams, ['year']);
}

function assertUnique<Row extends { location: TableLocation }>(
  rows: Row[],
  columns: readonly (keyof Row & string)[],
): void {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = columns.map(column => `${column} "${row[column] ?? ''}"`).join(', ');
    const firstRow = rowsByKey.get(key);
    if (firstRow) {
      throw new TableError(row.location, `row ${firstRow.location.rowNumber} has the same ${key}`);
    }
    rowsByKey.set(key, row);
  }
}

function validateCityReferences({ cities, schools }: Tables): void {
  const cityCodes = new Set(cities.map(city => city.code));
  const orphan = schools.find(school => !cityCodes.has(school.city_code));
  if (orphan) {
    throw new TableError(
      orphan.location,
      `city_code "${orphan.city_code}" is not in ${TABLE_FILE_NAMES.cities}`,
    );
  }
}

/** Two spellings of one district would split its schools between two entries of the picker. */
function validateDistrictSpellings({ schools }: Tables): void {
  const firstSchools = new Map<string, Tables['schools'][number]>();
  for (const school of schools) {
    const key = `${school.city_code} ${foldWords(school.district).join('')}`;
    const firstSchool = firstSchools.get(key) ?? school;
    if (firstSchool.district !== school.district) {
      throw new TableError(
        school.location,
        `district "${school.district}" is spelt "${firstSchool.district}" ` +
          `in row ${firstSchool.location.rowNumber}`,
      );
    }
    firstSchools.set(key, firstSchool);
  }
}

function validateYearStats({ schools, yearStats, percentiles }: Tables): void {
  const admissionsById = new Map(schools.map(school => [school.id, school.admission]));
  const percentileYears = new Set(percentiles.map(row => row.year));
  for (const row of yearStats) {
    const admission = admissionsById.get(row.school_id);
    if (!admission) {
      throw new TableError(
        row.location,
        `school_id "${row.school_id}" is not in ${TABLE_FILE_NAMES.schools}`,
      );
    }
    if (admission !== 'central_exam' && (row.base_score !== null || row.percentile !== null)) {
      throw new TableError(
        row.location,
        `base_score and percentile must be empty: "${row.school_id}" has admission "${admission}"`,
      );
    }
    if (row.base_score !== null && !percentileYears.has(row.year)) {
      throw new TableError(
        row.location,
        `year ${row.year} has a base_score but no rows in ${TABLE_FILE_NAMES.percentiles}`,
      );
    }
  }
}

function validatePercentiles({ percentiles }: Tables): void {
  const tablesByYear = groupBy(orderBy(percentiles, 'score', 'desc'), 'year');
  for (const table of Object.values(tablesByYear)) {
    table.forEach((row, index) => {
      if (table.length < 2) {
        throw new TableError(row.location, `year ${row.year} needs at least two rows`);
      }
      const upperRow = table[index - 1];
      if (upperRow && row.percentile < upperRow.percentile) {
        throw new TableError(
          row.location,
          `percentile ${row.percentile} at score ${row.score} must not be less than ` +
            `${upperRow.percentile} at score ${upperRow.score} in row ${upperRow.location.rowNumber}`,
        );
      }
    });
  }
}

function validateExams(tables: Tables): void {
  for (const exam of tables.exams) {
    const fullMarksScore =
      exam.constant +
      sumBy(SUBJECTS, subject => exam[subject] * SUBJECT_RULES[subject].questionCount);
    if (Math.abs(fullMarksScore - MAX_SCORE) > FULL_MARKS_TOLERANCE) {
      throw new TableError(
        exam.location,
        `the constant and coefficients give ${fullMarksScore.toFixed(2)} for full marks, ` +
          `expected ${MAX_SCORE} ± ${FULL_MARKS_TOLERANCE}`,
      );
    }
  }
  const latestYear = getLatestYear(tables);
  const percentileYears = new Set(tables.percentiles.map(row => row.year));
  if (!tables.exams.some(({ year }) => year <= latestYear && percentileYears.has(year))) {
    throw new TableError(
      { fileName: TABLE_FILE_NAMES.exams },
      `no year up to ${latestYear} has both a row here and rows in ${TABLE_FILE_NAMES.percentiles}`,
    );
  }
}
