import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useTranslation } from '../../../store/TranslationContext';
import { useDeleteAllData } from '../hooks/useDeleteAllData';

export function DeleteAllButton(): ReactNode {
  const { settings } = useTranslation().strings;
  const deleteAllData = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        testID="wipe"
        emphasis="destructive"
        icon="trash-can-outline"
        label={settings.deleteAll}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={settings.deleteAllTitle}
          message={settings.deleteAllBody}
          confirmLabel={settings.confirmDeleteAll}
          confirmTestID="confirm-wipe"
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
