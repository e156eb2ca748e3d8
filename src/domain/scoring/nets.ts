import identity from 'lodash-es/identity';
import sumBy from 'lodash-es/sumBy';
import { roundToTwoDecimals } from '../../utils/rounding';
import {
  mapSubjects,
  SUBJECT_RULES,
  SUBJECTS,
  type ExemptibleSubject,
  type Subject,
} from './subjects';

const WRONG_ANSWERS_PER_CORRECT = 3;

export interface AnswerCounts {
  correct: number;
  wrong: number;
}

export interface AnswerSheet {
  answers: Record<Subject, AnswerCounts>;
  exemptSubjects: ExemptibleSubject[];
}

export type Nets = Record<Subject, number>;

export const FULL_MARK_NETS: Nets = mapSubjects(subject => SUBJECT_RULES[subject].questionCount);

export function isExempt(
  { exemptSubjects }: { exemptSubjects: Subject[] },
  subject: Subject,
): boolean {
  return exemptSubjects.includes(subject);
}

export function calculateNet({ correct, wrong }: AnswerCounts): number {
  return correct - wrong / WRONG_ANSWERS_PER_CORRECT;
}

export function sumWeightedNets(nets: Nets, subjects: readonly Subject[] = SUBJECTS): number {
  return sumBy(subjects, subject => nets[subject] * SUBJECT_RULES[subject].weight);
}

/** An exempt subject gets the pupil's weighted share of the other subjects. */
function calculateNets(sheet: AnswerSheet, roundNet: (net: number) => number): Nets {
  const nets = mapSubjects(subject => roundNet(calculateNet(sheet.answers[subject])));
  const answeredSubjects = SUBJECTS.filter(subject => !isExempt(sheet, subject));
  const share =
    sumWeightedNets(nets, answeredSubjects) / sumWeightedNets(FULL_MARK_NETS, answeredSubjects);
  return mapSubjects(subject =>
    isExempt(sheet, subject) ? roundNet(share * FULL_MARK_NETS[subject]) : nets[subject],
  );
}

export function calculateRoundedNets(sheet: AnswerSheet): Nets {
  return calculateNets(sheet, roundToTwoDecimals);
}

export function calculateExactNets(sheet: AnswerSheet): Nets {
  return calculateNets(sheet, identity);
}
