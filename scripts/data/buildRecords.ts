import { compact, groupBy, orderBy, sortBy, uniq } from 'lodash-es';
import type {
  City,
  ExamScale,
  PercentileRow,
  School,
  SchoolYearStat,
} from '../../src/domain/dataset/types';
import { mapSubjects } from '../../src/domain/scoring/subjects';
import { createTextIndex, type TextIndex } from '../../src/domain/search/textIndex';
import type { Tables } from './readTables';
import { compareSchoolNames, compareTurkish } from './sorting';

export function buildCities({ cities, schools }: Tables): City[] {
  const schoolsByCity = groupBy(schools, 'city_code');
  return cities
    .map(({ code, name }) => {
      const districts = (schoolsByCity[code] ?? []).map(school => school.district);
      return { code, name, districts: uniq(districts).sort(compareTurkish) };
    })
    .sort((first, second) => compareTurkish(first.name, second.name));
}

export function buildSchools({ cities, schools, yearStats }: Tables, latestYear: number): School[] {
  const schoolsByCity = groupBy(schools, 'city_code');
  const latestStats = new Map(
    yearStats.filter(stat => stat.year === latestYear).map(stat => [stat.school_id, stat]),
  );
  return cities
    .flatMap(({ code, name }) =>
      (schoolsByCity[code] ?? []).map(row => buildSchool(row, name, latestStats.get(row.id))),
    )
    .sort(compareSchoolNames);
}

function buildSchool(
  row: Tables['schools'][number],
  cityName: string,
  latestStat: Tables['yearStats'][number] | undefined,
): School {
  return {
    id: row.id,
    name: row.name,
    cityCode: row.city_code,
    cityName,
    district: row.district,
    type: row.type,
    admission: row.admission,
    field: row.field,
    track: row.track,
    language: row.language,
    hasPrepYear: row.prep_year,
    gender: row.gender,
    boarding: row.boarding,
    baseScore: latestStat?.base_score ?? null,
    percentile: latestStat?.percentile ?? null,
    quota: latestStat?.quota ?? null,
  };
}

export function buildSearchIndex(schools: School[]): TextIndex {
  return createTextIndex(
    schools.map(({ name, district, cityName, field }) =>
      compact([name, district, cityName, field]).join(' '),
    ),
  );
}

export function buildYearStats({ yearStats }: Tables): SchoolYearStat[] {
  return sortBy(yearStats, ['school_id', 'year']).map(row => ({
    schoolId: row.school_id,
    year: row.year,
    baseScore: row.base_score,
    percentile: row.percentile,
    quota: row.quota,
    preferenceCode: row.preference_code,
  }));
}

export function buildPercentiles({ percentiles }: Tables): PercentileRow[] {
  const rows = percentiles.map(({ year, score, percentile }) => ({ year, score, percentile }));
  return orderBy(rows, ['year', 'score'], ['asc', 'desc']);
}

export function buildExamScales({ exams }: Tables): ExamScale[] {
  return sortBy(exams, 'year').map(row => ({
    year: row.year,
    constant: row.constant,
    coefficients: mapSubjects(subject => row[subject]),
  }));
}
