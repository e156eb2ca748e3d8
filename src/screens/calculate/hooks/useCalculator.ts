import isEqual from 'lodash-es/isEqual';
import pick from 'lodash-es/pick';
import xor from 'lodash-es/xor';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { showToast } from '../../../components/feedback/showToast';
import type { Undo } from '../../../components/feedback/useUndo';
import {
  BLANK_ANSWER_FORM,
  createAnswerForm,
  parseAnswerForm,
  type AnswerForm,
  type AnswerKind,
  type ParsedAnswerForm,
} from '../../../domain/input/answerForm';
import type { AnswerResultSet } from '../../../domain/resultSets/types';
import type { ExemptibleSubject, Subject } from '../../../domain/scoring/subjects';
import { useTranslation } from '../../../store/TranslationContext';
import { useStoredValue } from '../../../store/useStoredValue';

interface CalculatorState extends AnswerForm {
  /** The set that the form was loaded from or last saved as. */
  loadedSetId: string | null;
}

export interface Calculator extends ParsedAnswerForm {
  form: AnswerForm;
  isBlank: boolean;
  loadedSet: AnswerResultSet | undefined;
  hasUnsavedChanges: boolean;
  setAnswerText(subject: Subject, kind: AnswerKind, text: string): void;
  toggleExemption(subject: ExemptibleSubject): void;
  clearForm(): void;
  loadSet(set: AnswerResultSet): void;
  markSaved(setId: string): void;
}

const BLANK_STATE: CalculatorState = { ...BLANK_ANSWER_FORM, loadedSetId: null };

export function useCalculator(offerUndo: Undo['offerUndo']): Calculator {
  const { strings } = useTranslation();
  const [state, setState] = useState(BLANK_STATE);
  const parsedForm = useMemo(() => parseAnswerForm(state), [state]);
  const answerSets = useStoredValue('resultSets').filter(set => set.kind === 'answers');
  const loadedSet = answerSets.find(set => set.id === state.loadedSetId);
  const isBlank = !parsedForm.answerSheet && !parsedForm.hasErrors;
  const hasUnsavedChanges =
    !isBlank && !isEqual(parsedForm.answerSheet, pick(loadedSet, 'answers', 'exemptSubjects'));

  // Read through a ref, so that a keystroke does not change loadSet and re-render the saved sets.
  const unsavedStateRef = useRef<CalculatorState | null>(null);
  useLayoutEffect(() => {
    unsavedStateRef.current = hasUnsavedChanges ? state : null;
  });

  const loadSet = useCallback(
    (set: AnswerResultSet) => {
      const unsavedState = unsavedStateRef.current;
      const message = strings.resultSets.loaded(set.label);
      setState({ ...createAnswerForm(set), loadedSetId: set.id });
      if (unsavedState) {
        offerUndo({ message, revert: () => setState(unsavedState) });
      } else {
        showToast('success', message);
      }
    },
    [offerUndo, strings],
  );

  const setAnswerText = useCallback((subject: Subject, kind: AnswerKind, text: string) => {
    setState(current => ({
      ...current,
      texts: { ...current.texts, [subject]: { ...current.texts[subject], [kind]: text } },
    }));
  }, []);

  return {
    ...parsedForm,
    form: state,
    isBlank,
    loadedSet,
    hasUnsavedChanges,
    setAnswerText,
    loadSet,
    toggleExemption: subject =>
      setState(current => ({
        ...current,
        exemptSubjects: xor(current.exemptSubjects, [subject]).sort(),
      })),
    clearForm() {
      // Exemptions belong to the pupil, not to one exam.
      setState({ ...BLANK_STATE, exemptSubjects: state.exemptSubjects });
      offerUndo({ message: strings.calculate.cleared, revert: () => setState(state) });
    },
    markSaved: loadedSetId => setState(current => ({ ...current, loadedSetId })),
  };
}
