import type { ParseResult } from '../../utils/parseResult';
import { roundToTwoDecimals } from '../../utils/rounding';
import {
  calculateNet,
  calculateRoundedNets,
  isExempt,
  type AnswerCounts,
  type AnswerSheet,
} from '../scoring/nets';
import {
  mapSubjects,
  SUBJECT_RULES,
  SUBJECTS,
  type ExemptibleSubject,
  type Subject,
} from '../scoring/subjects';

export const ANSWER_KINDS = ['correct', 'wrong'] as const;
export type AnswerKind = (typeof ANSWER_KINDS)[number];
export type AnswerTexts = Record<AnswerKind, string>;
export type AnswerError = 'notWholeNumber' | 'negative' | 'tooManyAnswers';

export interface AnswerForm {
  texts: Record<Subject, AnswerTexts>;
  exemptSubjects: ExemptibleSubject[];
}

export interface ParsedAnswerForm {
  errors: Record<Subject, AnswerError | null>;
  /** Null for a blank or unparseable row. */
  nets: Record<Subject, number | null>;
  /** Null while the form is blank or a row is unparseable. May exceed the question counts. */
  answerSheet: AnswerSheet | null;
  hasErrors: boolean;
}

interface ParsedRow {
  counts: AnswerCounts | null;
  error: AnswerError | null;
}

/** A larger count yields no net, because the net would not fit its column. */
const MAX_PARSEABLE_COUNT = 99;
const BLANK_ROW: ParsedRow = { counts: null, error: null };

export const BLANK_ANSWER_FORM: AnswerForm = {
  texts: mapSubjects(() => ({ correct: '', wrong: '' })),
  exemptSubjects: [],
};

function parseCount(text: string): ParseResult<number, AnswerError> {
  const trimmedText = text.trim();
  if (/^[-−]\d/.test(trimmedText)) {
    return { value: null, error: 'negative' };
  }
  if (!/^\d*$/.test(trimmedText)) {
    return { value: null, error: 'notWholeNumber' };
  }
  const count = Number(trimmedText);
  return count > MAX_PARSEABLE_COUNT
    ? { value: null, error: 'tooManyAnswers' }
    : { value: count, error: null };
}

function parseRow(texts: AnswerTexts, questionCount: number): ParsedRow {
  if (texts.correct.trim() === '' && texts.wrong.trim() === '') {
    return BLANK_ROW;
  }
  const correct = parseCount(texts.correct);
  const wrong = parseCount(texts.wrong);
  if (correct.error || wrong.error) {
    return { counts: null, error: correct.error ?? wrong.error };
  }
  return {
    counts: { correct: correct.value, wrong: wrong.value },
    error: correct.value + wrong.value > questionCount ? 'tooManyAnswers' : null,
  };
}

export function parseAnswerForm(form: AnswerForm): ParsedAnswerForm {
  const rows = mapSubjects(subject =>
    isExempt(form, subject)
      ? BLANK_ROW
      : parseRow(form.texts[subject], SUBJECT_RULES[subject].questionCount),
  );
  const errors = mapSubjects(subject => rows[subject].error);
  const hasErrors = SUBJECTS.some(subject => errors[subject]);
  const hasUnparseableRow = SUBJECTS.some(subject => errors[subject] && !rows[subject].counts);
  const hasCounts = SUBJECTS.some(subject => rows[subject].counts);
  const answerSheet =
    hasCounts && !hasUnparseableRow
      ? {
          answers: mapSubjects(subject => rows[subject].counts ?? { correct: 0, wrong: 0 }),
          exemptSubjects: form.exemptSubjects,
        }
      : null;
  const nets = mapSubjects(subject => {
    if (answerSheet && isExempt(form, subject)) {
      return calculateRoundedNets(answerSheet)[subject];
    }
    const { counts } = rows[subject];
    return counts && roundToTwoDecimals(calculateNet(counts));
  });
  return { errors, nets, answerSheet, hasErrors };
}

export function createAnswerForm({ answers, exemptSubjects }: AnswerSheet): AnswerForm {
  return {
    texts: mapSubjects(subject => ({
      correct: String(answers[subject].correct),
      wrong: String(answers[subject].wrong),
    })),
    exemptSubjects,
  };
}
