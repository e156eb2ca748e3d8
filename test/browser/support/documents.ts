import { TAG_COLORS } from '../../../src/constants/colors';
import { createAnswerSet, createEntries, SCHOOL_IDS } from '../../support/records';

const { reach, target, safe } = SCHOOL_IDS;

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
