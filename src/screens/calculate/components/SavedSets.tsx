import { memo, useState, type ReactNode } from 'react';
import { StaggeredEntrance } from '../../../components/animations/StaggeredEntrance';
import { EmptyState } from '../../../components/common/EmptyState';
import { LinkCard } from '../../../components/common/LinkCard';
import type { Undo } from '../../../components/feedback/useUndo';
import { Sheet } from '../../../components/modals/Sheet';
import type {
  AnswerResultSet,
  OfficialResultSet,
  ResultSet,
} from '../../../domain/resultSets/types';
import { useTranslation } from '../../../store/TranslationContext';
import { useStoredValue } from '../../../store/useStoredValue';
import { OfficialResultForm } from './OfficialResultForm';
import { SavedSetList } from './SavedSetList';

interface SavedSetsProps extends Pick<Undo, 'offerUndo'> {
  onLoad(set: AnswerResultSet): void;
}

/** Everything below the Save button: the way to an official result, and the saved sets. */
export const SavedSets = memo(function SavedSets({ onLoad, offerUndo }: SavedSetsProps): ReactNode {
  const { resultSets } = useTranslation().strings;
  const sets = useStoredValue('resultSets');
  const [officialSheet, setOfficialSheet] = useState<{ editedSet?: OfficialResultSet } | null>(
    null,
  );

  function openSet(set: ResultSet): void {
    if (set.kind === 'official') {
      setOfficialSheet({ editedSet: set });
    } else {
      onLoad(set);
    }
  }

  return (
    <StaggeredEntrance index={2}>
      <LinkCard
        testID="official-open"
        icon="certificate-outline"
        title={resultSets.officialPrompt}
        subtitle={resultSets.officialPromptHint}
        onPress={() => setOfficialSheet({})}
      />
      {sets.length > 0 ? (
        <SavedSetList sets={sets} onOpen={openSet} offerUndo={offerUndo} />
      ) : (
        <EmptyState illustration="steps" title={resultSets.empty} />
      )}
      {officialSheet && (
        <Sheet title={resultSets.officialTitle} onClose={() => setOfficialSheet(null)}>
          <OfficialResultForm {...officialSheet} />
        </Sheet>
      )}
    </StaggeredEntrance>
  );
});
