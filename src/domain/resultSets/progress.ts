import { subtractDisplayedValues } from '../../utils/rounding';
import { calculateRoundedNets, type AnswerSheet } from '../scoring/nets';
import { SUBJECTS, type Subject } from '../scoring/subjects';

export interface NetChange {
  subject: Subject;
  net: number;
  /** Null without a previous sheet. */
  change: number | null;
}

export function calculateNetChanges(sheet: AnswerSheet, previousSheet?: AnswerSheet): NetChange[] {
  const nets = calculateRoundedNets(sheet);
  const previousNets = previousSheet && calculateRoundedNets(previousSheet);
  return SUBJECTS.map(subject => ({
    subject,
    net: nets[subject],
    change: subtractDisplayedValues(nets[subject], previousNets?.[subject] ?? null),
  }));
}
