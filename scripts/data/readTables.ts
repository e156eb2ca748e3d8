import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {
  ADMISSIONS,
  BOARDING_OPTIONS,
  GENDERS,
  SCHOOL_TYPES,
  TRACKS,
} from '../../src/domain/dataset/types';
import { MAX_PERCENTILE, MIN_PERCENTILE } from '../../src/domain/scoring/percentiles';
import { mapSubjects, MAX_SCORE, MIN_SCORE } from '../../src/domain/scoring/subjects';
import {
  allowEmpty,
  booleanCell,
  createDecimalCell,
  createEnumCell,
  createIntegerCell,
  createPatternCell,
  textCell,
} from './cellSchemas';
import { parseCsv } from './parseCsv';
import { TableError, type TableLocation } from './TableError';

export const TABLE_FILE_NAMES = {
  cities: 'cities.csv',
  schools: 'schools.csv',
  yearStats: 'year_stats.csv',
  percentiles: 'percentiles.csv',
  exams: 'exams.csv',
} as const;

const cityCodeCell = createIntegerCell(1, 99);
const yearCell = createIntegerCell(2000, 2099);
const scoreCell = createDecimalCell(MIN_SCORE, MAX_SCORE);
const percentileCell = createDecimalCell(MIN_PERCENTILE, MAX_PERCENTILE);
const schoolIdCell = createPatternCell(/^[\w-]+$/, 'must have only ASCII letters, digits, _ and -');

const citySchema = v.object({ code: cityCodeCell, name: textCell });

const schoolSchema = v.object({
  id: schoolIdCell,
  city_code: cityCodeCell,
  district: textCell,
  name: textCell,
  type: createEnumCell(SCHOOL_TYPES),
  admission: createEnumCell(ADMISSIONS),
  field: allowEmpty(textCell),
  track: allowEmpty(createEnumCell(TRACKS)),
  language: allowEmpty(createPatternCell(/^[a-z]{2}$/, 'must be an ISO 639-1 code such as en')),
  prep_year: allowEmpty(booleanCell),
  gender: allowEmpty(createEnumCell(GENDERS)),
  boarding: allowEmpty(createEnumCell(BOARDING_OPTIONS)),
});

const yearStatSchema = v.object({
  school_id: schoolIdCell,
  year: yearCell,
  base_score: allowEmpty(scoreCell),
  percentile: allowEmpty(percentileCell),
  quota: allowEmpty(createIntegerCell(1, 9999)),
  preference_code: allowEmpty(createPatternCell(/^\d+$/, 'must have only digits')),
});

const percentileSchema = v.object({ year: yearCell, score: scoreCell, percentile: percentileCell });

const examSchema = v.object({
  year: yearCell,
  constant: createDecimalCell(0, MAX_SCORE),
  ...mapSubjects(() => createDecimalCell(0.1, 10)),
  percentiles_interpolated: booleanCell,
});

type TableRow<Schema extends v.GenericSchema> = v.InferOutput<Schema> & { location: TableLocation };

/** The parsed rows of the source tables, in file order and with the files' column names. */
export interface Tables {
  cities: TableRow<typeof citySchema>[];
  schools: TableRow<typeof schoolSchema>[];
  yearStats: TableRow<typeof yearStatSchema>[];
  percentiles: TableRow<typeof percentileSchema>[];
  exams: TableRow<typeof examSchema>[];
}

/** Throws a TableError for the first invalid file or cell. Rules across rows are not checked. */
export function readTables(inputDirectory: string): Tables {
  return {
    cities: readTable(inputDirectory, TABLE_FILE_NAMES.cities, citySchema),
    schools: readTable(inputDirectory, TABLE_FILE_NAMES.schools, schoolSchema),
    yearStats: readTable(inputDirectory, TABLE_FILE_NAMES.yearStats, yearStatSchema),
    percentiles: readTable(inputDirectory, TABLE_FILE_NAMES.percentiles, percentileSchema),
    exams: readTable(inputDirectory, TABLE_FILE_NAMES.exams, examSchema),
  };
}

function readTable<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  inputDirectory: string,
  fileName: string,
  schema: Schema,
): TableRow<Schema>[] {
  const filePath = path.join(inputDirectory, fileName);
  if (!existsSync(filePath)) {
    throw new TableError({ fileName }, `file not found in ${inputDirectory}`);
  }
  const rows = parseCsv(fileName, readFileSync(filePath), Object.keys(schema.entries));
  if (rows.length === 0) {
    throw new TableError({ fileName }, 'no data rows below the header');
  }
  return rows.map(({ location, cells }) => {
    const result = v.safeParse(schema, cells, { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      const column = String(issue.path?.[0].key);
      throw new TableError(location, `${column} "${cells[column]}" ${issue.message}`);
    }
    return { ...result.output, location };
  });
}
