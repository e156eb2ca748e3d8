import { useState, type ReactNode } from 'react';
import type { ResultSet } from '../../domain/resultSets/types';
import { useTranslation } from '../../store/TranslationContext';
import { useStoredValue } from '../../store/useStoredValue';
import { Button } from '../common/Button';

const PAGE_SIZE = 15;

/** Renders the saved sets newest first, one page at a time. The active set is always included. */
export function PagedSets({ renderSet }: { renderSet(set: ResultSet): ReactNode }): ReactNode {
  const { strings } = useTranslation();
  const sets = useStoredValue('resultSets');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const visibleSets = [...sets].reverse().filter((set, index) => index < rowLimit || set.isActive);
  const hiddenCount = sets.length - visibleSets.length;
  return (
    <>
      {visibleSets.map(set => renderSet(set))}
      {hiddenCount > 0 && (
        <Button
          emphasis="tinted"
          label={strings.resultSets.showMore(hiddenCount)}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
