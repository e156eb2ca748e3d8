import { SUBMISSION_RULES } from '../../domain/list/submissionRules';
import { MAX_ENTRY_COUNT } from '../../domain/list/types';
import type { Strings } from '../tr';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

function spellNumber(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

const { guideYear } = SUBMISSION_RULES;
const originalLimit = spellNumber(SUBMISSION_RULES.originalMaxExamChoices);
const currentLimit = spellNumber(SUBMISSION_RULES.maxExamChoices);

export const list: Strings['list'] = {
  title: 'My List',
  summary: (count, examCount, localCount) =>
    `${count} of ${MAX_ENTRY_COUNT} · ${examCount} exam-based · ${localCount} local`,
  empty: 'Add schools from Search.',
  emptyHint: 'Then order them with your family, take notes and share the list.',
  findSchools: 'Find schools',
  originalLimitBanner: `You have more than ${originalLimit} exam-based choices. Only ${originalLimit} could be submitted under the original rule; the ${guideYear} guide allows ${currentLimit}. Check this year's guide.`,
  overLimitBanner: excessCount =>
    `The ${guideYear} guide allows ${currentLimit} exam-based choices, and your list is ${excessCount} over. Check this year's guide.`,
  familyFilter: 'Family',
  filteredHint: 'Remove the filter to reorder by dragging.',
  noMatches: 'No school on your list matches this filter.',
  showAll: 'Show the whole list',
  choice: position => `Choice ${position}`,
  reorder: name => `Reorder: ${name}`,
  moveUp: 'Move up',
  moveDown: 'Move down',
  remove: 'Remove from list',
  removed: 'Removed from your list',
  openSchool: 'Open school',
  noteKinds: { note: 'My note', familyNote: 'Family note' },
  notePlaceholders: {
    note: 'Travel, open day, questions…',
    familyNote: 'What does your family think?',
  },
  noteTooLong: (excessCount, maxLength) =>
    `That text wasn’t added: it goes ${excessCount} over the limit of ${maxLength} characters.`,
  notesUnsaved: 'Your text isn’t saved yet.',
  familyOpinion: 'Family opinion',
  clearOpinion: 'Clear opinion',
  opinions: { agree: 'Agree', unsure: 'Unsure', against: 'Against', none: 'No opinion yet' },
};
