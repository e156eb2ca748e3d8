import { BAND_SCORE_MARGIN } from '../../domain/scoring/percentiles';
import type { Strings } from '../tr';

export const calculate: Strings['calculate'] = {
  subtitle: 'Enter your correct and wrong answers',
  subjects: {
    turkish: 'Turkish',
    mathematics: 'Mathematics',
    science: 'Science',
    history: 'Revolution History',
    religion: 'Religious Culture',
    english: 'English',
  },
  answerKinds: { correct: 'Correct', wrong: 'Wrong' },
  net: 'Net',
  questionCount: count => `${count} questions`,
  answerErrors: {
    notWholeNumber: () => 'Enter a whole number.',
    negative: () => 'An answer count can’t be negative.',
    tooManyAnswers: count => `Correct + wrong can be at most ${count}.`,
  },
  cleared: 'Answers cleared',
  estimatedScore: 'Estimated score',
  enterAnswers: 'Enter your answers to see an estimate.',
  enterOrLoadAnswers: 'Type new answers, or tap a saved set.',
  weightedNet: 'Weighted net',
  percentileBand: 'Percentile band',
  rowsNeedFixing: 'The red rows need fixing before you save.',
  examScaleEstimate: year => `Estimate on the ${year} scale`,
  yearTitle: 'Exam year',
  yearHint: 'Changes only the percentile band and the exam scale on this card.',
  examScalesTitle: 'The same answers by year',
  examScalesBody:
    'The two estimates differ because the basic one uses one simple formula for every year, while the exam scale uses the coefficients that each year’s difficulty produced.',
  methodTitle: 'How this is estimated',
  methodSteps: [
    'In each subject, three wrong answers cancel a correct one: net = correct − wrong ÷ 3.',
    'Turkish, Mathematics and Science count four times, the others once. The weighted net is at most 270.',
    'Estimated score = 100 + 400 × weighted net ÷ 270.',
    `The percentile band runs from ${BAND_SCORE_MARGIN} points above that score to ${BAND_SCORE_MARGIN} below it, in the selected year.`,
  ],
  methodCaveat:
    'The official score is standardised over everyone who sat the exam, so it will differ. The estimate on the exam scale comes closer.',
  exemptionsTitle: 'Exemptions',
  exemptionsHint: 'An exempt subject is filled in at your weighted share of the other subjects.',
  exemptions: {
    religion: 'Exempt from Religious Culture',
    english: 'Exempt from the foreign language',
  },
  exempt: 'Exempt',
};
