import xor from 'lodash-es/xor';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/layout/Flex';
import { SCHOOL_TYPES } from '../../../domain/dataset/types';
import { EMPTY_FILTERS, type SearchFilters } from '../../../domain/search/filters';
import { useTranslation } from '../../../store/TranslationContext';
import type { SchoolSearch } from '../hooks/useSchoolSearch';

interface ToggleChipsProps<Value extends string> {
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValues: Value[];
  onChange(values: Value[]): void;
}

export function ToggleChips<Value extends string>({
  values,
  valueLabels,
  selectedValues,
  onChange,
}: ToggleChipsProps<Value>): ReactNode {
  return (
    <Row wrap>
      {values.map(value => (
        <Chip
          key={value}
          role="checkbox"
          label={valueLabels[value]}
          isSelected={selectedValues.includes(value)}
          onPress={() => onChange(xor(selectedValues, [value]))}
        />
      ))}
    </Row>
  );
}

export function TypeChips({ search }: { search: SchoolSearch }): ReactNode {
  const { strings } = useTranslation();
  return (
    <ToggleChips
      values={SCHOOL_TYPES}
      valueLabels={strings.schoolFacts.types}
      selectedValues={search.filters.types}
      onChange={types => search.updateFilters({ types })}
    />
  );
}

/** Chips for the filters that hold a single value. Pressing the selected one turns its filter off. */
export function FactChips({ search }: { search: SchoolSearch }): ReactNode {
  const { strings } = useTranslation();

  function renderChip<Key extends keyof SearchFilters>(
    label: string,
    key: Key,
    value: SearchFilters[Key],
  ): ReactNode {
    const isSelected = search.filters[key] === value;
    return (
      <Chip
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => search.updateFilters({ [key]: isSelected ? EMPTY_FILTERS[key] : value })}
      />
    );
  }

  return (
    <Row wrap>
      {renderChip(strings.search.admitsGender.girls, 'gender', 'girls')}
      {renderChip(strings.search.admitsGender.boys, 'gender', 'boys')}
      {renderChip(strings.search.withBoarding, 'requiresBoarding', true)}
      {renderChip(strings.schoolFacts.withPrepYear, 'hasPrepYear', true)}
      {renderChip(strings.search.withoutPrepYear, 'hasPrepYear', false)}
    </Row>
  );
}
