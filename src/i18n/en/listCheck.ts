import { SUBMISSION_RULES as RULES } from '../../domain/list/submissionRules';
import type { Strings } from '../tr';
import { formatCount } from './formatCount';

export const listCheck: Strings['listCheck'] = {
  title: 'List check',
  findingCount: count => `${formatCount(count, 'thing')} to look at`,
  noFindings: 'Nothing stands out',
  incomplete: 'Save a result for the full check',
  intro: 'These are only suggestions; you and your family decide.',
  needsPlan: 'Save a result in Calculate to check for Safe choices and replay past years.',
  findings: {
    noSafeChoice: {
      title: 'No Safe exam-based choice',
      advice: 'Below these schools, add a Safe one that you would be glad to attend.',
    },
    higherBelowSafe: {
      title: 'A higher-scoring school is below a Safe one',
      advice:
        'The first school here would most likely take you first. If you prefer the others, move them above it.',
    },
    tooManyExamChoices: {
      title: `More than ${RULES.maxExamChoices} exam-based choices`,
      advice: 'These are past the limit. Remove them, or let them replace other schools.',
    },
    noLocalChoice: {
      title: 'No local choice',
      advice: 'Local choices are compulsory. Add local schools from your registration area.',
    },
    tooManyLocalChoices: {
      title: `More than ${RULES.maxLocalChoices} local choices`,
      advice: 'These are past the limit. Decide which ones stay.',
    },
    tooManyLocalOfType: {
      title: `More than ${RULES.maxLocalChoicesPerType} local choices of one type`,
      advice: 'Replace the extra ones with schools of another type.',
    },
    girlsAndBoysOnly: {
      title: 'Girls-only and boys-only schools together',
      advice: 'Remove the ones that you can’t apply to.',
    },
    talentSchool: {
      title: 'A talent school takes its own application',
      advice: 'Ask the school for its dates. Enrolling there closes all your other choices.',
    },
    familyAgainst: {
      title: 'Your family is against a choice',
      advice: 'Talk it over before you hand in the list.',
    },
    noLongerListed: {
      title: 'A school is no longer listed',
      advice: 'Look for it in this year’s guide, and remove it if it isn’t there.',
    },
  },
  replayTitle: 'This list in past years',
  replayHint: 'Where would your exam-based choices, in this order, have placed you?',
  noPlacement: 'No exam-based place',
  exceedsChoiceLimit: `This school is past your first ${RULES.maxExamChoices} exam-based choices.`,
  skippedChoices: 'Passed over for lack of figures that year:',
  stepsTitle: 'Handing in',
  stepsDate: `As of the ${RULES.guideYear} guide. This year’s guide has the last word.`,
  steps: [
    `In e-Okul, make your local choices first: up to ${RULES.maxLocalChoices}. The first ${RULES.registrationAreaChoices} must be in your own registration area.`,
    `Then enter up to ${RULES.maxExamChoices} exam-based choices and, if you wish, ${RULES.maxBoardingChoices} boarding choices, in the order you want them.`,
    'Have a middle school’s office approve your choices.',
    'You get the first choice whose cut-off you clear, which cancels your local choices. Ties go by grade average.',
  ],
};
