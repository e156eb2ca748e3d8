import { useState, type ReactNode } from 'react';
import { TextButton } from '../../../components/common/TextButton';
import { LabeledGroup } from '../../../components/forms/LabeledGroup';
import { SelectButton } from '../../../components/forms/SelectButton';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { Column, Row } from '../../../components/layout/Flex';
import { CloseSheetButton } from '../../../components/modals/CloseSheetButton';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { ADMISSIONS } from '../../../domain/dataset/types';
import { CHANCES } from '../../../domain/planning/chance';
import { joinDetails } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { getFilterChips } from '../filterChips';
import { useRangeForm } from '../hooks/useRangeForm';
import type { SchoolSearch } from '../hooks/useSchoolSearch';
import {
  MULTI_SELECT_FACTS,
  MultiSelectFilterSheet,
  type MultiSelectGroup,
} from './MultiSelectFilterSheet';
import { RangeFields } from './RangeFields';
import { ShowResultsButton } from './ShowResultsButton';
import { FactChips, ToggleChips, TypeChips } from './ToggleChips';

export function AllFiltersForm({ search }: { search: SchoolSearch }): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { strings } = translation;
  const { labels, admissions: admissionLabels } = strings.schoolFacts;
  const { filters, updateFilters } = search;
  const rangeForm = useRangeForm(search);
  const [openGroup, setOpenGroup] = useState<MultiSelectGroup | null>(null);
  const chipsByGroup = getFilterChips(filters, catalog.cities, translation);

  function renderSelectButton(group: MultiSelectGroup): ReactNode {
    const selection = joinDetails(chipsByGroup[group].map(chip => chip.label));
    return (
      <SelectButton
        label={labels[MULTI_SELECT_FACTS[group]]}
        value={selection || strings.common.all}
        onPress={() => setOpenGroup(group)}
      />
    );
  }

  function clearForm(): void {
    rangeForm.clearTexts();
    search.clearFilters();
  }

  return (
    <SheetLayout
      footer={
        <Row wrap gap="md">
          <TextButton label={strings.search.clearAll} onPress={clearForm} />
          <Column grow>
            <ShowResultsButton search={search} rangeForm={rangeForm} />
          </Column>
        </Row>
      }
    >
      <EqualColumns>
        {renderSelectButton('cities')}
        {renderSelectButton('districts')}
      </EqualColumns>
      <LabeledGroup label={labels.type}>
        <TypeChips search={search} />
      </LabeledGroup>
      <RangeFields form={rangeForm} />
      {search.planningScore !== null && (
        <LabeledGroup label={strings.search.chancesLabel}>
          <ToggleChips
            values={CHANCES}
            valueLabels={strings.planning.chances}
            selectedValues={filters.chances}
            onChange={chances => updateFilters({ chances })}
          />
        </LabeledGroup>
      )}
      <LabeledGroup label={labels.admission}>
        <ToggleChips
          values={ADMISSIONS}
          valueLabels={admissionLabels}
          selectedValues={filters.admissions}
          onChange={admissions => updateFilters({ admissions })}
        />
      </LabeledGroup>
      <LabeledGroup label={strings.search.otherFactsLabel}>
        <FactChips search={search} />
      </LabeledGroup>
      <EqualColumns>
        {renderSelectButton('languages')}
        {renderSelectButton('fields')}
      </EqualColumns>
      {openGroup && (
        <MultiSelectFilterSheet
          group={openGroup}
          search={search}
          footer={<CloseSheetButton />}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </SheetLayout>
  );
}
