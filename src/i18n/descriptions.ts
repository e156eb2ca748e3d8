import compact from 'lodash-es/compact';
import { METRICS, type School, type SchoolIdentity } from '../domain/dataset/types';
import type { Plan } from '../domain/planning/plan';
import type { Rank } from '../domain/planning/rank';
import { MISSING_VALUE } from './formatters';
import type { Strings } from './tr';
import type { Translation } from './translations';

export type SchoolFact = keyof Strings['schoolFacts']['labels'];

export function joinDetails(details: (string | null | undefined | false)[]): string {
  // The no-break space keeps a separator from starting a line.
  return compact(details).join('\u00a0· ');
}

export function getLanguageName(languageCode: string, strings: Strings): string {
  return strings.schoolFacts.languages[languageCode] ?? languageCode;
}

export function describeLocation({ district, cityName }: SchoolIdentity): string {
  return `${district}, ${cityName}`;
}

/** The details that tell the programmes of one school apart. */
export function getProgrammeDetails(school: SchoolIdentity, strings: Strings): string[] {
  const { tracks, genders, withPrepYear } = strings.schoolFacts;
  return compact([
    school.field,
    school.track && tracks[school.track],
    school.language && getLanguageName(school.language, strings),
    school.hasPrepYear && withPrepYear,
    school.gender && school.gender !== 'mixed' && genders[school.gender],
  ]);
}

/** The line that accompanies a school's name wherever it appears. */
export function describeSchool(school: SchoolIdentity, strings: Strings): string {
  return joinDetails([describeLocation(school), ...getProgrammeDetails(school, strings)]);
}

export function getFullSchoolName(school: SchoolIdentity, strings: Strings): string {
  return `${school.name}, ${describeSchool(school, strings)}`;
}

/** Every fact in display order. The value is null when it is unknown or does not apply. */
export function getSchoolFacts(
  school: School,
  strings: Strings,
): { fact: SchoolFact; value: string | null }[] {
  const { types, admissions, tracks, genders, boardingOptions } = strings.schoolFacts;
  const prepYear = school.hasPrepYear ? strings.common.yes : strings.common.no;
  return [
    { fact: 'city', value: school.cityName },
    { fact: 'district', value: school.district },
    { fact: 'type', value: types[school.type] },
    { fact: 'admission', value: admissions[school.admission] },
    { fact: 'field', value: school.field },
    { fact: 'track', value: school.track && tracks[school.track] },
    { fact: 'language', value: school.language && getLanguageName(school.language, strings) },
    { fact: 'prepYear', value: school.hasPrepYear === null ? null : prepYear },
    { fact: 'gender', value: school.gender && genders[school.gender] },
    { fact: 'boarding', value: school.boarding && boardingOptions[school.boarding] },
  ];
}

export function describePlanningScore(plan: Plan, { strings, formatDecimal }: Translation): string {
  return `${strings.planning.scoreKinds[plan.source]} ${formatDecimal(plan.score)}`;
}

export function describeRank(rank: Rank, { strings, formatRank }: Translation): string {
  return strings.planning.rankOrigins[rank.origin](formatRank(rank.percentile), rank.examYear);
}

export function getLatestFigures(
  school: School,
  { strings, formatMetric }: Translation,
): { label: string; value: string }[] {
  return METRICS.map(metric => ({
    label: strings.schoolFacts.metrics[metric],
    value: formatMetric(metric, school[metric]),
  }));
}

/** The known figures of the latest year on one line. Empty if there are none. */
export function describeLatestFigures(school: School, translation: Translation): string {
  return joinDetails(
    getLatestFigures(school, translation).map(
      ({ label, value }) => value !== MISSING_VALUE && `${label} ${value}`,
    ),
  );
}
