import type { ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/forms/TextField';
import { useNameField } from '../../../components/forms/useNameField';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { useSheetSubmit } from '../../../components/modals/useSheetSubmit';
import { MAX_LABEL_LENGTH, type ResultSet } from '../../../domain/resultSets/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

export function RenameSetForm({ set }: { set: ResultSet }): ReactNode {
  const { resultSetService } = useServices();
  const { strings } = useTranslation();
  const submitSheet = useSheetSubmit();
  const { name, fieldProps } = useNameField(set.label, MAX_LABEL_LENGTH);

  function renameSet(): void {
    if (name !== null) {
      submitSheet(() => resultSetService.renameSet(set.id, name));
    }
  }

  return (
    <SheetLayout
      footer={<Button label={strings.common.save} disabled={name === null} onPress={renameSet} />}
    >
      <TextField
        {...fieldProps}
        label={strings.resultSets.label}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={renameSet}
      />
    </SheetLayout>
  );
}
