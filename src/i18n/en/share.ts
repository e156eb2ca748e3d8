import type { Strings } from '../tr';

export const share: Strings['share'] = {
  title: 'Share list',
  action: 'Share',
  preview: 'Preview',
  options: { notes: 'Notes and tags', opinions: 'Family opinions and notes', score: 'My score' },
  failed: 'Couldn’t open the share sheet. Try again.',
  heading: 'My LGS preference list',
  groups: {
    local: 'Local choices',
    central_exam: 'Exam-based choices',
    talent_exam: 'Talent exam (separate application)',
  },
  footer: 'Made with Basamak. Check the details in this year’s guide.',
};
