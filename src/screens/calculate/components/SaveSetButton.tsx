import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/modals/Sheet';
import { useTranslation } from '../../../store/TranslationContext';
import type { Calculator } from '../hooks/useCalculator';
import { SaveSetForm, type SaveRequest } from './SaveSetForm';

export function SaveSetButton({ calculator }: { calculator: Calculator }): ReactNode {
  const { resultSets } = useTranslation().strings;
  const [request, setRequest] = useState<SaveRequest | null>(null);
  const { answerSheet, hasErrors, hasUnsavedChanges, loadedSet } = calculator;
  const editedSet = hasUnsavedChanges ? loadedSet : undefined;
  return (
    <>
      <Button
        testID="save-set"
        icon="content-save-outline"
        label={editedSet ? resultSets.saveEditedAction : resultSets.saveAction}
        disabled={!answerSheet || hasErrors}
        onPress={() => setRequest(answerSheet && { answerSheet, editedSet })}
      />
      {request && (
        <Sheet title={resultSets.saveAction} onClose={() => setRequest(null)}>
          <SaveSetForm {...request} onSaved={calculator.markSaved} />
        </Sheet>
      )}
    </>
  );
}
