import type { School } from '../../../src/domain/dataset/types';
import type { FigureRange, SearchFilters, SearchSort } from '../../../src/domain/search/filters';
import type { SearchQuery } from '../../../src/domain/search/searchSchools';
import { catalog } from '../../support/records';

const WORD_SEPARATOR = /[^a-z0-9]+/;
const collator = new Intl.Collator('tr');

function splitWords(text: string) {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}|['’]/gu, '')
    .replace(/ı/g, 'i')
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .filter(Boolean);
}

export function getSearchedText({ name, district, cityName, field }: School) {
  return [name, district, cityName, field ?? ''].join(' ');
}

const wordsBySchool = new Map(
  catalog.schools.map(school => [school, splitWords(getSearchedText(school))]),
);

/** A query word matches inside one word, or from the start of a word across the following ones. */
function matchesText(school: School, queryWords: string[]) {
  const words = wordsBySchool.get(school)!;
  return queryWords.every(queryWord =>
    words.some(
      (word, index) =>
        word.includes(queryWord) ||
        (queryWord.startsWith(word) && words.slice(index).join('').startsWith(queryWord)),
    ),
  );
}

/** Rounds half up through integers. Figures have at most four decimals. */
function roundToHundredths(figure: number) {
  return Math.floor((Math.round(figure * 10_000) + 50) / 100);
}

function getChance(baseScore: number | null, planningScore: number) {
  if (baseScore === null) {
    return null;
  }
  const difference = roundToHundredths(baseScore) - roundToHundredths(planningScore);
  if (difference > 1000) {
    return 'reach';
  }
  return difference > -1000 ? 'target' : 'safe';
}

function isAllowed(selectedValues: unknown[], value: unknown) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

function matchesOptionalFacts(school: School, filters: SearchFilters) {
  const matchesFact = (value: unknown, acceptedValues: unknown[]) =>
    value === null ? !filters.excludesUnknown : acceptedValues.includes(value);
  const genders = filters.gender ? ['mixed', filters.gender] : ['mixed', 'girls', 'boys'];
  return (
    (filters.languages.length === 0 || matchesFact(school.language, filters.languages)) &&
    (filters.gender === null || matchesFact(school.gender, genders)) &&
    (!filters.requiresBoarding || matchesFact(school.boarding, genders)) &&
    (filters.hasPrepYear === null || matchesFact(school.hasPrepYear, [filters.hasPrepYear]))
  );
}

function matchesSelections(school: School, { filters, planningScore }: SearchQuery) {
  const districtNames = filters.districts
    .filter(district => district.cityCode === school.cityCode)
    .map(district => district.name);
  return (
    isAllowed(filters.cityCodes, school.cityCode) &&
    isAllowed(districtNames, school.district) &&
    isAllowed(filters.types, school.type) &&
    isAllowed(filters.admissions, school.admission) &&
    isAllowed(filters.fields, school.field) &&
    (planningScore === null ||
      isAllowed(filters.chances, getChance(school.baseScore, planningScore)))
  );
}

function isInRange(school: School, { metric, min, max }: FigureRange) {
  const figure = school[metric];
  return (
    figure !== null &&
    roundToHundredths(figure) / 100 >= min &&
    roundToHundredths(figure) / 100 <= max
  );
}

function compareSchools(first: School, second: School, { key, direction }: SearchSort) {
  const sign = direction === 'ascending' ? 1 : -1;
  if (key === 'name') {
    return sign * collator.compare(first.name, second.name);
  }
  const [firstFigure, secondFigure] = [first[key], second[key]];
  if (firstFigure === null || secondFigure === null) {
    return Number(firstFigure === null) - Number(secondFigure === null);
  }
  return sign * (firstFigure - secondFigure);
}

/** The reference search over the real dataset. It uses no index and none of the app's functions. */
export function searchNaively(query: SearchQuery) {
  const { filters, sort } = query;
  const queryWords = splitWords(filters.text);
  const matches = catalog.schools.filter(
    school =>
      matchesSelections(school, query) &&
      matchesOptionalFacts(school, filters) &&
      matchesText(school, queryWords),
  );
  const schools = matches
    .filter(school => filters.range === null || isInRange(school, filters.range))
    .sort((first, second) => compareSchools(first, second, sort));
  return { schools, outOfRangeCount: matches.length - schools.length };
}
