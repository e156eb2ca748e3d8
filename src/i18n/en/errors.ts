import { MAX_COMPARISON_SIZE } from '../../domain/comparison';
import { MAX_DECIMAL_COUNT } from '../../domain/input/decimal';
import { MAX_ENTRY_COUNT, MAX_TAG_COUNT } from '../../domain/list/types';
import { MAX_RESULT_SET_COUNT } from '../../domain/resultSets/types';
import { MAX_SCORE, MIN_SCORE } from '../../domain/scoring/subjects';
import type { Strings } from '../tr';

export const errors: Strings['errors'] = {
  violations: {
    resultSetLimit: `You can keep at most ${MAX_RESULT_SET_COUNT} sets. Delete an old one first.`,
    duplicateEntry: 'Already on your list',
    entryLimit: `Your list holds at most ${MAX_ENTRY_COUNT} schools. Remove one first.`,
    duplicateTagName: 'A tag with this name already exists.',
    tagLimit: `You can have at most ${MAX_TAG_COUNT} tags. Delete one first.`,
    comparisonLimit: `You can compare at most ${MAX_COMPARISON_SIZE} schools. Remove one first.`,
  },
  decimal: {
    required: 'Fill in this field.',
    notNumber: 'Use only digits and one point or comma.',
    multipleSeparators: 'Use only one point or comma.',
    tooManyDecimals: `Use at most ${MAX_DECIMAL_COUNT} decimals.`,
    scoreOutOfRange: `A score is between ${MIN_SCORE} and ${MAX_SCORE}.`,
    percentileOutOfRange: 'A percentile is between 0 and 100.',
    zeroPercentile: 'A percentile is greater than zero.',
    minAboveMax: 'Min can’t be above max.',
  },
  name: {
    required: () => 'Enter a name.',
    tooLong: maxLength => `Use at most ${maxLength} characters.`,
  },
  writeFailed: 'Couldn’t save. Check that the phone has free space and try again.',
  documentNames: {
    resultSets: 'saved sets',
    listEntries: 'your list',
    tags: 'tags',
    entryTags: 'tags on schools',
    settings: 'settings',
  },
  documentBlocked: name => `Not saved, because ${name} can’t be read. See Settings.`,
  unreadableTitle: names => `Couldn’t open: ${names}`,
  unreadableBody: 'Nothing has been overwritten, and the rest of the app works.',
  newerVersionBody:
    'A newer version of Basamak saved this. Nothing has been overwritten; update the app to open it.',
  stillUnreadable: 'It still can’t be opened.',
  reset: 'Start afresh',
  resetTitle: 'Start afresh?',
  resetBody: names => `This permanently deletes: ${names}. Everything else stays.`,
  confirmReset: 'Delete and start afresh',
};
