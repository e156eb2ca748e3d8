import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/layout/Flex';
import { useSheet } from '../../../components/modals/SheetContext';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { StoredPlanningSource } from '../../../components/planning/StoredPlanningSource';
import type { ResultSet } from '../../../domain/resultSets/types';
import { useTranslation } from '../../../store/TranslationContext';
import { RenameSetForm } from './RenameSetForm';

export function SetMenu({ set, onDelete }: { set: ResultSet; onDelete(): void }): ReactNode {
  const { strings } = useTranslation();
  const { closeSheetThen } = useSheet();
  const [isRenaming, setIsRenaming] = useState(false);
  if (isRenaming) {
    return <RenameSetForm set={set} />;
  }
  return (
    <SheetLayout>
      <StoredPlanningSource resultSet={set} />
      <Column>
        <Button
          icon="pencil-outline"
          emphasis="tinted"
          label={strings.resultSets.rename}
          onPress={() => setIsRenaming(true)}
        />
        <Button
          icon="trash-can-outline"
          emphasis="destructive"
          label={strings.common.delete}
          onPress={() => closeSheetThen(onDelete)}
        />
      </Column>
    </SheetLayout>
  );
}
