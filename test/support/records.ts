import { createCatalog } from '../../src/domain/dataset/catalog';
import { createChoices } from '../../src/domain/list/choices';
import { appendEntry } from '../../src/domain/list/entries';
import type { ListEntry } from '../../src/domain/list/types';
import type { AnswerResultSet, OfficialResultSet } from '../../src/domain/resultSets/types';
import type { AnswerSheet } from '../../src/domain/scoring/nets';
import { calculateEstimate } from '../../src/domain/scoring/scores';
import { mapSubjects, SUBJECTS, type ExemptibleSubject } from '../../src/domain/scoring/subjects';
import { loadBundledDataset } from '../../src/services/bundledDataset';
import { FORMAT_VERSION, type Documents } from '../../src/services/storage/documents';

export const dataset = loadBundledDataset();
export const catalog = createCatalog(dataset);
export const TIMESTAMP = '2027-01-04T09:00:00.000Z';

/** Correct/wrong per subject. The weighted net is 211.00 and the estimate 412.59. */
export const REFERENCE_ANSWERS = '17/0 14/3 17/3 9/0 9/0 9/0';

/** Real schools by their role in tests. The chances are for REFERENCE_ANSWERS. */
export const SCHOOL_IDS = {
  reach: 's340672',
  target: 's340673',
  lowerTarget: 's340695',
  safe: 's340675',
  nineYears: 's340270',
  nineYearsSibling: 's340271',
  threeYears: 's590092',
  longestName: 's160171',
  girlsOnly: 's340703',
  boysOnlyWithoutScore: 's060063',
  local: 's030083',
  talent: 's340665',
};

export function getSchool(schoolId: string) {
  return catalog.findSchool(schoolId)!;
}

/** Splits text such as REFERENCE_ANSWERS into the two input texts of each subject. */
export function splitAnswers(answers: string) {
  return mapSubjects(subject => {
    const [correct = '', wrong = ''] =
      answers.split(' ')[SUBJECTS.indexOf(subject)]?.split('/') ?? [];
    return { correct, wrong };
  });
}

export function createAnswerSheet(
  answers: string,
  exemptSubjects: ExemptibleSubject[] = [],
): AnswerSheet {
  const texts = splitAnswers(answers);
  return {
    answers: mapSubjects(subject => ({
      correct: Number(texts[subject].correct),
      wrong: Number(texts[subject].wrong),
    })),
    exemptSubjects,
  };
}

const SET_HEADER = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP, isActive: true };

export function createAnswerSet(
  overrides: Partial<AnswerResultSet> = {},
  answers = REFERENCE_ANSWERS,
): AnswerResultSet {
  const sheet = createAnswerSheet(answers, overrides.exemptSubjects);
  const label = overrides.label ?? 'Mock 1';
  return {
    ...SET_HEADER,
    ...sheet,
    ...calculateEstimate(sheet),
    id: label,
    label,
    kind: 'answers',
    planningSource: 'estimate',
    ...overrides,
  };
}

/** The last set is active. */
export function createAnswerSets(setCount: number) {
  return Array.from({ length: setCount }, (_, index) =>
    createAnswerSet({ label: `Mock ${index + 1}`, isActive: index === setCount - 1 }),
  );
}

export function createOfficialSet(overrides: Partial<OfficialResultSet> = {}): OfficialResultSet {
  return {
    ...SET_HEADER,
    id: 'official',
    label: 'LGS',
    kind: 'official',
    examYear: 2026,
    score: 425,
    percentile: null,
    ...overrides,
  };
}

/** The id of each entry is the id of its school. */
export function createEntries(schoolIds: string[], overrides: Partial<ListEntry>[] = []) {
  return schoolIds
    .reduce<ListEntry[]>((entries, id) => appendEntry(entries, id, getSchool(id), TIMESTAMP), [])
    .map((entry, index) => ({ ...entry, ...overrides[index] }));
}

export function createTestChoices(schoolIds: string[], overrides: Partial<ListEntry>[] = []) {
  return createChoices(catalog, createEntries(schoolIds, overrides), [], []);
}

export function getExamSchoolIds(schoolCount: number) {
  return catalog.sortOrders.baseScore.descending
    .slice(0, schoolCount)
    .map(index => catalog.schools[index].id);
}

/** The storage values of `documents`. A string is stored verbatim. */
export function serializeDocuments(documents: {
  [Key in keyof Documents]?: Documents[Key] | string;
}) {
  return Object.fromEntries(
    Object.entries(documents).map(([key, data]) => [
      key,
      typeof data === 'string' ? data : JSON.stringify({ formatVersion: FORMAT_VERSION, data }),
    ]),
  );
}
