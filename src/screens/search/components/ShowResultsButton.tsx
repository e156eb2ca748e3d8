import type { ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { useSheet } from '../../../components/modals/SheetContext';
import { useTranslation } from '../../../store/TranslationContext';
import type { RangeForm } from '../hooks/useRangeForm';
import type { SchoolSearch } from '../hooks/useSchoolSearch';

interface ShowResultsButtonProps {
  search: SchoolSearch;
  /** An invalid range keeps the sheet open. */
  rangeForm?: RangeForm;
}

export function ShowResultsButton({ search, rangeForm }: ShowResultsButtonProps): ReactNode {
  const { strings } = useTranslation();
  const { closeSheet } = useSheet();

  function showResults(): void {
    if (!rangeForm || rangeForm.commitRange()) {
      closeSheet();
    }
  }

  const label = rangeForm?.isPending
    ? strings.search.showUncountedResults
    : strings.search.showResults(search.schoolIndexes.length);
  return <Button label={label} onPress={showResults} />;
}
