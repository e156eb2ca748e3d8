export const SUBJECTS = [
  'turkish',
  'mathematics',
  'science',
  'history',
  'religion',
  'english',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export const EXEMPTIBLE_SUBJECTS = ['religion', 'english'] as const;
export type ExemptibleSubject = (typeof EXEMPTIBLE_SUBJECTS)[number];

export const SUBJECT_RULES: Record<Subject, { questionCount: number; weight: number }> = {
  turkish: { questionCount: 20, weight: 4 },
  mathematics: { questionCount: 20, weight: 4 },
  science: { questionCount: 20, weight: 4 },
  history: { questionCount: 10, weight: 1 },
  religion: { questionCount: 10, weight: 1 },
  english: { questionCount: 10, weight: 1 },
};

export const MIN_SCORE = 100;
export const MAX_SCORE = 500;

export function mapSubjects<Value>(getValue: (subject: Subject) => Value): Record<Subject, Value> {
  const entries = SUBJECTS.map(subject => [subject, getValue(subject)]);
  return Object.fromEntries(entries) as Record<Subject, Value>;
}
