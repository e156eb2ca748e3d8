import { useState, type ReactNode } from 'react';
import { TextButton } from '../../../components/common/TextButton';
import { useRunAction } from '../../../components/feedback/useRunAction';
import type { Undo } from '../../../components/feedback/useUndo';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Sheet } from '../../../components/modals/Sheet';
import { PagedSets } from '../../../components/planning/PagedSets';
import type { ResultSet } from '../../../domain/resultSets/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { ProgressSheet } from './ProgressSheet';
import { SavedSetRow } from './SavedSetRow';
import { SetMenu } from './SetMenu';

interface SavedSetListProps extends Pick<Undo, 'offerUndo'> {
  sets: ResultSet[];
  onOpen(set: ResultSet): void;
}

export function SavedSetList({ sets, onOpen, offerUndo }: SavedSetListProps): ReactNode {
  const { resultSetService } = useServices();
  const { resultSets } = useTranslation().strings;
  const runAction = useRunAction();
  const [menuSetId, setMenuSetId] = useState<string | null>(null);
  const [isProgressOpen, setIsProgressOpen] = useState(false);

  const menuSet = sets.find(set => set.id === menuSetId);

  function deleteSet(set: ResultSet): Promise<boolean> {
    return runAction(async () => {
      const deletion = await resultSetService.deleteSet(set.id);
      if (deletion) {
        offerUndo({
          message: resultSets.deleted(set.label),
          revert: () => resultSetService.restoreSet(deletion),
        });
      }
    });
  }

  return (
    <>
      <SectionHeader
        title={resultSets.title}
        action={
          <TextButton
            label={resultSets.progressTitle}
            trailingIcon="chart-line"
            onPress={() => setIsProgressOpen(true)}
          />
        }
      />
      <PagedSets
        renderSet={set => (
          <SavedSetRow
            key={set.id}
            set={set}
            onPress={() => onOpen(set)}
            onActivate={() => runAction(() => resultSetService.activateSet(set.id))}
            onOpenMenu={() => setMenuSetId(set.id)}
            onDelete={() => deleteSet(set)}
          />
        )}
      />
      {menuSet && (
        <Sheet title={menuSet.label} onClose={() => setMenuSetId(null)}>
          <SetMenu set={menuSet} onDelete={() => deleteSet(menuSet)} />
        </Sheet>
      )}
      {isProgressOpen && <ProgressSheet sets={sets} onClose={() => setIsProgressOpen(false)} />}
    </>
  );
}
