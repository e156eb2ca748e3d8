import type { ReactNode } from 'react';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { useTranslation } from '../../../store/TranslationContext';
import type { FilterGroup } from '../filterChips';
import { useRangeForm } from '../hooks/useRangeForm';
import type { SchoolSearch } from '../hooks/useSchoolSearch';
import { AllFiltersForm } from './AllFiltersForm';
import { MultiSelectFilterSheet } from './MultiSelectFilterSheet';
import { RangeFields } from './RangeFields';
import { ShowResultsButton } from './ShowResultsButton';
import { TypeChips } from './ToggleChips';

interface FilterSheetProps {
  group: FilterGroup;
  search: SchoolSearch;
  onClose(): void;
}

function RangeFilterForm({ search }: { search: SchoolSearch }): ReactNode {
  const rangeForm = useRangeForm(search);
  return (
    <SheetLayout footer={<ShowResultsButton search={search} rangeForm={rangeForm} />}>
      <RangeFields form={rangeForm} />
    </SheetLayout>
  );
}

/** The sheet that edits `group`. */
export function FilterSheet({ group, search, onClose }: FilterSheetProps): ReactNode {
  const { strings } = useTranslation();
  switch (group) {
    case 'types':
      return (
        <Sheet title={strings.schoolFacts.labels.type} onClose={onClose}>
          <SheetLayout footer={<ShowResultsButton search={search} />}>
            <TypeChips search={search} />
          </SheetLayout>
        </Sheet>
      );
    case 'range':
      return (
        <Sheet title={strings.search.rangeTitle} onClose={onClose}>
          <RangeFilterForm search={search} />
        </Sheet>
      );
    case 'more':
      return (
        <Sheet title={strings.search.filtersTitle} onClose={onClose}>
          <AllFiltersForm search={search} />
        </Sheet>
      );
    default:
      return (
        <MultiSelectFilterSheet
          group={group}
          search={search}
          onClose={onClose}
          footer={<ShowResultsButton search={search} />}
        />
      );
  }
}
