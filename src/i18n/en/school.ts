import type { Strings } from '../tr';
import { formatCount } from './formatCount';

export const school: Strings['school'] = {
  title: 'School',
  addToList: 'Add to list',
  onList: 'On list',
  added: 'Added to your list',
  chartTitle: 'By year',
  chartMetricLabel: 'Figure in the chart',
  chartEmpty: 'This figure isn’t known for any year.',
  pupilSeries: 'You, on the exam scale',
  percentileAxisHint: 'A smaller percentile is better, and is drawn higher.',
  columns: {
    year: 'Year',
    baseScore: 'Base',
    percentile: 'Percentile',
    quota: 'Quota',
    rank: 'You',
  },
  cleared: 'Enough',
  notCleared: 'Not enough',
  clearedSummary: (clearedCount, yearCount) =>
    `On the exam’s scale, enough in ${clearedCount} of ${formatCount(yearCount, 'year')}`,
  chanceOnExamScale: chance => `On that scale this school would be “${chance}”.`,
  interpolated: '≈ This percentile is interpolated, not official.',
  historyNeedsPlan: 'Save a result in Calculate to see in which years it would have been enough.',
  compareYears: 'Compare years',
  yearEnds: { from: 'From', to: 'To' },
  factsTitle: 'About the school',
  codeHint: 'Preference codes change every year. Check the code in that year’s guide.',
  notesTitle: position => `Choice ${position} on your list`,
  otherProgrammes: 'Other programmes of this school',
  admissionTitle: 'How it admits',
  admissionAccounts: {
    local:
      'Local placement goes by your address and grade average. The LGS score plays no part, so there is no base score. e-Okul or your middle school can tell you your registration area.',
    talent_exam:
      'It admits by talent exam and has no LGS base score. You apply separately from your preference list. Enrolling here closes all your other choices.',
  },
};
