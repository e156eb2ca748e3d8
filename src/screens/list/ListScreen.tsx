import { useState, type ReactNode } from 'react';
import { UndoBar } from '../../components/feedback/UndoBar';
import { useUndo } from '../../components/feedback/useUndo';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/modals/Sheet';
import { CompareBar } from '../../components/schools/CompareBar';
import { useChoices } from '../../store/ChoicesContext';
import { EmptyList } from './components/EmptyList';
import { EntryForm } from './components/EntryForm';
import { ListHeader } from './components/ListHeader';
import { ReorderableChoices } from './components/ReorderableChoices';
import { useChoiceFilter } from './hooks/useChoiceFilter';
import { useListActions } from './hooks/useListActions';

export function ListScreen(): ReactNode {
  const choices = useChoices();
  const filter = useChoiceFilter(choices);
  const { offer, offerUndo, acceptOffer } = useUndo();
  const actions = useListActions(offerUndo);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openChoice = choices.find(({ entry }) => entry.id === openEntryId);

  return (
    <Screen
      floatingBars={
        offer ? <UndoBar message={offer.message} onUndo={acceptOffer} /> : <CompareBar />
      }
    >
      <ReorderableChoices
        choices={filter.visibleChoices}
        canReorder={!filter.isFiltered}
        actions={actions}
        onOpenEntry={setOpenEntryId}
        header={<ListHeader choices={choices} filter={filter} />}
        emptyState={
          <EmptyList hasChoices={choices.length > 0} onClearFilter={filter.clearFilter} />
        }
      />
      {openChoice && (
        <Sheet title={openChoice.identity.name} onClose={() => setOpenEntryId(null)}>
          <EntryForm choice={openChoice} entryCount={choices.length} actions={actions} />
        </Sheet>
      )}
    </Screen>
  );
}
