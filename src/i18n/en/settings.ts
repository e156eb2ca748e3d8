import type { Strings } from '../tr';

export const settings: Strings['settings'] = {
  subtitle: 'Everything stays on this phone',
  language: 'Language',
  languages: { system: 'Device', tr: 'Türkçe', en: 'English' },
  appearance: 'Appearance',
  appearances: { system: 'Device', light: 'Light', dark: 'Dark' },
  datasetTitle: 'School data',
  datasetVersion: 'Dataset version',
  datasetBuiltAt: 'Built on',
  datasetYears: 'Years covered',
  institutionCount: 'Schools',
  programmeCount: 'Programmes',
  sourcesTitle: 'Sources and limits',
  sourcesIntro:
    'The Ministry of National Education (MEB) publishes school names, base scores, percentiles and quotas. Basamak compiles them by checking public lists against each other.',
  limitsTitle: 'Good to know',
  limits: [
    'Basamak is not an official MEB product, and its data wasn’t compared with MEB’s site. Always confirm in the year’s guide and e-Okul.',
    'A year is blank where the lists disagree or give no score. Older scores may not be from the first placement round.',
    'The percentile tables are derived from schools’ cut-offs. The exam-scale coefficients are unofficial.',
    'A state high school that isn’t on the exam list counts as local. Some exam schools take local pupils too. Registration areas, local quotas and grade-average cut-offs aren’t included.',
  ],
  interpolatedYears: years =>
    `The ${years} percentiles are interpolated between unofficial points.`,
  creditsTitle: 'Credits',
  creditsHint: 'All are published on GitHub.',
  sourceContents: {
    programmes:
      'Programmes, preference codes and base scores. We restructured and changed the data.',
    history: 'Scores, percentiles and quotas of past years',
    crossCheck: 'A second source for past years, and the oldest scores',
    rescoring: 'Scores recalculated after a court ruling',
    percentiles: 'Percentiles',
    quotas: 'Quotas and percentile points',
    publicSchools: 'The list of state high schools',
    locations: 'City and district names',
    coefficients: 'Exam coefficients',
  },
  privacyTitle: 'Privacy',
  privacyBody:
    'Basamak never goes online and collects no data. Your sets, list and notes stay on this phone only. Nothing is backed up, so share your list with its notes to keep a copy.',
  licensesTitle: 'Licences',
  appVersion: version => `Basamak, version ${version}`,
  deleteAll: 'Delete all my data',
  deleteAllTitle: 'Delete all your data?',
  deleteAllBody:
    'Your sets, list, notes, tags and settings are deleted for good. The school data stays.',
  confirmDeleteAll: 'Delete everything',
  deletedAll: 'All your data is deleted',
  deleteAllFailed: names => `Couldn’t delete: ${names}. Try again.`,
};
