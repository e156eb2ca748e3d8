import * as v from 'valibot';
import { ADMISSIONS, GENDERS, SCHOOL_TYPES, TRACKS } from '../../domain/dataset/types';
import { FAMILY_OPINIONS } from '../../domain/list/types';
import { PLANNING_SOURCES } from '../../domain/resultSets/types';
import { MAX_PERCENTILE, MIN_PERCENTILE } from '../../domain/scoring/percentiles';
import {
  EXEMPTIBLE_SUBJECTS,
  mapSubjects,
  MAX_SCORE,
  MIN_SCORE,
} from '../../domain/scoring/subjects';
import { SORT_DIRECTIONS, SORT_KEYS } from '../../domain/search/filters';
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from '../../domain/settings';

const nonEmptyString = v.pipe(v.string(), v.nonEmpty());
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const wholeNumber = v.pipe(v.number(), v.integer(), v.minValue(0));
const score = v.pipe(v.number(), v.minValue(MIN_SCORE), v.maxValue(MAX_SCORE));
const percentile = v.pipe(v.number(), v.minValue(MIN_PERCENTILE), v.maxValue(MAX_PERCENTILE));

const resultSetHeader = {
  id: nonEmptyString,
  label: nonEmptyString,
  createdAt: timestamp,
  updatedAt: timestamp,
  isActive: v.boolean(),
};

const answerResultSet = v.object({
  ...resultSetHeader,
  kind: v.literal('answers'),
  answers: v.object(mapSubjects(() => v.object({ correct: wholeNumber, wrong: wholeNumber }))),
  exemptSubjects: v.array(v.picklist(EXEMPTIBLE_SUBJECTS)),
  totalWeightedNet: v.number(),
  estimatedScore: score,
  planningSource: v.picklist(PLANNING_SOURCES),
});

const officialResultSet = v.object({
  ...resultSetHeader,
  kind: v.literal('official'),
  examYear: wholeNumber,
  score,
  percentile: v.nullable(percentile),
});

export const resultSetsSchema = v.pipe(
  v.array(v.variant('kind', [answerResultSet, officialResultSet])),
  v.check(sets => sets.length === 0 || sets.filter(set => set.isActive).length === 1),
);

const listEntry = v.object({
  id: nonEmptyString,
  schoolId: nonEmptyString,
  position: wholeNumber,
  note: v.string(),
  familyOpinion: v.picklist(FAMILY_OPINIONS),
  familyNote: v.string(),
  addedAt: timestamp,
  schoolSnapshot: v.object({
    name: v.string(),
    cityName: v.string(),
    district: v.string(),
    type: v.picklist(SCHOOL_TYPES),
    admission: v.picklist(ADMISSIONS),
    field: v.nullable(v.string()),
    track: v.nullable(v.picklist(TRACKS)),
    language: v.nullable(v.string()),
    hasPrepYear: v.nullable(v.boolean()),
    gender: v.nullable(v.picklist(GENDERS)),
  }),
});

export const listEntriesSchema = v.pipe(
  v.array(listEntry),
  v.everyItem((entry, index) => entry.position === index + 1),
);

export const tagsSchema = v.array(
  v.object({ id: nonEmptyString, name: nonEmptyString, color: v.pipe(v.string(), v.hexColor()) }),
);

export const entryTagsSchema = v.array(
  v.object({ entryId: nonEmptyString, tagId: nonEmptyString }),
);

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGE_SETTINGS),
  appearance: v.picklist(APPEARANCE_SETTINGS),
  searchLocations: v.object({
    cityCodes: v.array(wholeNumber),
    districts: v.array(v.object({ cityCode: wholeNumber, name: v.string() })),
  }),
  searchSort: v.object({ key: v.picklist(SORT_KEYS), direction: v.picklist(SORT_DIRECTIONS) }),
});
