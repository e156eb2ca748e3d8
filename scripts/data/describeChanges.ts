import { differenceBy, isEqual, omit } from 'lodash-es';
import { METRICS, type Dataset, type School } from '../../src/domain/dataset/types';
import { TABLE_FILE_NAMES } from './readTables';

type KeyedRow = [key: string | number, content: unknown];

/** For each source table, the part of a dataset that its rows determine. */
const ROW_SELECTORS: Record<string, (dataset: Dataset) => KeyedRow[]> = {
  [TABLE_FILE_NAMES.cities]: ({ cities }) => cities.map(city => [city.code, city.name]),
  [TABLE_FILE_NAMES.schools]: ({ schools }) =>
    schools.map(school => [school.id, omit(school, [...METRICS, 'cityName'])]),
  [TABLE_FILE_NAMES.yearStats]: ({ yearStats }) =>
    yearStats.map(stat => [`${stat.schoolId} ${stat.year}`, stat]),
  [TABLE_FILE_NAMES.percentiles]: ({ percentiles }) =>
    percentiles.map(row => [`${row.year} ${row.score}`, row.percentile]),
  [TABLE_FILE_NAMES.exams]: ({ examScales, meta }) =>
    examScales.map(scale => [scale.year, [scale, meta.interpolatedYears.includes(scale.year)]]),
};

/** Returns the lines of the build report. */
export function describeChanges(previous: Dataset | null, current: Dataset): string[] {
  const { version, latestYear, years, institutionCount } = current.meta;
  const summary = [
    `Dataset ${version}: ${current.schools.length} programmes of ${institutionCount} schools.`,
    `Years: ${years.join(', ')}. Latest year with scores: ${latestYear}.`,
  ];
  if (!previous) {
    return [...summary, 'No readable previous output to compare with.'];
  }
  if (previous.meta.version === version) {
    return [...summary, 'No changes.'];
  }
  const tableChanges = Object.entries(ROW_SELECTORS).map(
    ([fileName, selectRows]) =>
      `  ${fileName}: ${describeRowChanges(selectRows(previous), selectRows(current))}`,
  );
  return [
    ...summary,
    `Changes since ${previous.meta.version}:`,
    ...tableChanges,
    ...describeRemovedSchools(previous.schools, current.schools),
    ...describeRenamedSchools(previous.schools, current.schools),
  ];
}

function describeRowChanges(previousRows: KeyedRow[], currentRows: KeyedRow[]): string {
  const previousContent = new Map(previousRows);
  const keptRows = currentRows.filter(([key]) => previousContent.has(key));
  const changedRows = keptRows.filter(
    ([key, content]) => !isEqual(content, previousContent.get(key)),
  );
  const addedCount = currentRows.length - keptRows.length;
  const removedCount = previousRows.length - keptRows.length;
  return `${addedCount} added, ${changedRows.length} changed, ${removedCount} removed`;
}

function describeRemovedSchools(previousSchools: School[], currentSchools: School[]): string[] {
  const removedSchools = differenceBy(previousSchools, currentSchools, 'id');
  if (removedSchools.length === 0) {
    return ['No id disappeared.'];
  }
  return [
    'Ids that disappeared (saved lists will show "School no longer listed"):',
    ...removedSchools.map(school => `  ${school.id} ${formatSchool(school)}`),
  ];
}

/** A reused or renumbered id appears here, and would point saved lists at another school. */
function describeRenamedSchools(previousSchools: School[], currentSchools: School[]): string[] {
  const previousLabels = new Map(previousSchools.map(school => [school.id, formatSchool(school)]));
  const lines = currentSchools.flatMap(school => {
    const label = formatSchool(school);
    const previousLabel = previousLabels.get(school.id) ?? label;
    return previousLabel === label ? [] : [`  ${school.id} ${previousLabel} -> ${label}`];
  });
  return lines.length === 0
    ? []
    : ['Ids with a new name or location (each must still be the same school):', ...lines];
}

function formatSchool({ name, district, cityName }: School): string {
  return `${name}, ${district}, ${cityName}`;
}
