import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { OptionRow } from '../../../components/common/OptionRow';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { showToast } from '../../../components/feedback/showToast';
import { TextField } from '../../../components/forms/TextField';
import { useNameField } from '../../../components/forms/useNameField';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { useSheetSubmit } from '../../../components/modals/useSheetSubmit';
import { PlanningSourceOptions } from '../../../components/planning/PlanningSourceOptions';
import { shouldActivateByDefault, suggestLabel } from '../../../domain/resultSets/resultSets';
import {
  MAX_LABEL_LENGTH,
  type AnswerResultSet,
  type PlanningSource,
} from '../../../domain/resultSets/types';
import type { AnswerSheet } from '../../../domain/scoring/nets';
import { calculateEstimate } from '../../../domain/scoring/scores';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

const SAVE_MODES = ['create', 'update'] as const;

export interface SaveRequest {
  answerSheet: AnswerSheet;
  /** The loaded set, if `answerSheet` differs from it. */
  editedSet: AnswerResultSet | undefined;
}

export function SaveSetForm({
  answerSheet,
  editedSet,
  onSaved,
}: SaveRequest & { onSaved(setId: string): void }): ReactNode {
  const { documentStore, resultSetService } = useServices();
  const { strings } = useTranslation();
  const { resultSets } = strings;
  const submitSheet = useSheetSubmit();
  // Read once, so that the defaults do not change while the sheet slides out after saving.
  const [existingSets] = useState(() => documentStore.getSnapshot().resultSets);
  const [mode, setMode] = useState<(typeof SAVE_MODES)[number]>('create');
  const [selectedSource, setSelectedSource] = useState<PlanningSource>();
  const [shouldActivate, setShouldActivate] = useState(shouldActivateByDefault(existingSets));

  const targetSet = mode === 'update' ? editedSet : undefined;
  const planningSource = selectedSource ?? targetSet?.planningSource ?? 'estimate';
  const defaultLabel = targetSet?.label ?? suggestLabel(existingSets, resultSets.suggestedLabel);
  const { name: label, fieldProps } = useNameField(defaultLabel, MAX_LABEL_LENGTH);

  function saveSet(): void {
    if (label === null) {
      return;
    }
    const content = {
      kind: 'answers' as const,
      ...answerSheet,
      ...calculateEstimate(answerSheet),
      planningSource,
    };
    submitSheet(async () => {
      onSaved(await resultSetService.saveSet({ label, content, shouldActivate }, targetSet?.id));
      showToast('success', resultSets.saved(label));
    });
  }

  return (
    <SheetLayout
      footer={
        <Button
          testID="confirm-save"
          label={strings.common.save}
          disabled={label === null}
          onPress={saveSet}
        />
      }
    >
      {editedSet && (
        <SegmentedControl
          label={resultSets.saveModeLabel}
          values={SAVE_MODES}
          valueLabels={resultSets.saveModes}
          selectedValue={mode}
          onSelect={setMode}
        />
      )}
      <TextField
        {...fieldProps}
        testID="set-label"
        label={resultSets.label}
        hint={targetSet && resultSets.updateHint(targetSet.label)}
        selectTextOnFocus
      />
      <PlanningSourceOptions
        answerSheet={answerSheet}
        selectedSource={planningSource}
        onSelect={setSelectedSource}
      />
      {existingSets.length > 0 && !targetSet?.isActive && (
        <OptionRow
          role="switch"
          label={resultSets.makeActive}
          hint={resultSets.makeActiveHint}
          isChecked={shouldActivate}
          onPress={() => setShouldActivate(!shouldActivate)}
        />
      )}
    </SheetLayout>
  );
}
