import { TAG_COLORS } from '../../../src/constants/colors';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createAnswerSet, createEntries, SCHOOL_IDS } from '../../support/records';

const { reach, target, lowerTarget, safe } = SCHOOL_IDS;

/** One active set, "Mock 1", with the estimate 412.59. */
export const ACTIVE_SET_DOCUMENTS = { resultSets: [createAnswerSet()] };

/** A list of the reach, target and safe schools. Only the target school has annotations. */
export const ANNOTATED_LIST_DOCUMENTS = {
  ...ACTIVE_SET_DOCUMENTS,
  listEntries: createEntries(
    [reach, target, safe],
    [{}, { note: 'Open day on Friday', familyOpinion: 'against', familyNote: 'Too far' }],
  ),
  tags: [{ id: 'tag', name: 'near home', color: TAG_COLORS.teal }],
  entryTags: [{ entryId: target, tagId: 'tag' }],
};

/** Search remembers Küçükçekmece, İstanbul, which has 44 programmes. */
export const DISTRICT_DOCUMENTS = {
  settings: {
    ...DEFAULT_SETTINGS,
    searchLocations: { cityCodes: [34], districts: [{ cityCode: 34, name: 'Küçükçekmece' }] },
  },
};

/** Search opens with eight programmes, led by the four of ANATOLIAN_SCHOOL_IDS. */
export const PLANNED_DISTRICT_DOCUMENTS = { ...ACTIVE_SET_DOCUMENTS, ...DISTRICT_DOCUMENTS };

/** The exam-based Anatolian schools of Küçükçekmece, by descending base score. */
export const ANATOLIAN_SCHOOL_IDS = [reach, target, lowerTarget, safe];
