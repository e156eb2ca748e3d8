import isEqual from 'lodash-es/isEqual';
import xor from 'lodash-es/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { SearchablePicker } from '../../../components/modals/SearchablePicker';
import { Sheet } from '../../../components/modals/Sheet';
import { toggleDistrict } from '../../../domain/search/filters';
import { getLanguageName } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import type { SchoolSearch } from '../hooks/useSchoolSearch';

export const MULTI_SELECT_FACTS = {
  cities: 'city',
  districts: 'district',
  languages: 'language',
  fields: 'field',
} as const;
export type MultiSelectGroup = keyof typeof MULTI_SELECT_FACTS;

interface PickerProps {
  search: SchoolSearch;
  footer: ReactNode;
}

function CityPicker({ search: { filters, updateFilters }, footer }: PickerProps): ReactNode {
  const { cities } = useServices().catalog;
  const options = useMemo(
    () => cities.map(city => ({ value: city.code, label: city.name })),
    [cities],
  );
  return (
    <SearchablePicker
      options={options}
      isSelected={code => filters.cityCodes.includes(code)}
      onToggle={code => updateFilters({ cityCodes: xor(filters.cityCodes, [code]) })}
      footer={footer}
    />
  );
}

function DistrictPicker({ search: { filters, updateFilters }, footer }: PickerProps): ReactNode {
  const { cities } = useServices().catalog;
  // Computed once: selecting a district selects its city, which must not shrink the open list.
  const [options] = useState(() =>
    cities
      .filter(city => filters.cityCodes.length === 0 || filters.cityCodes.includes(city.code))
      .flatMap(city =>
        city.districts.map(name => ({
          value: { cityCode: city.code, name },
          label: name,
          hint: city.name,
        })),
      ),
  );
  return (
    <SearchablePicker
      options={options}
      isSelected={district => filters.districts.some(selected => isEqual(selected, district))}
      onToggle={district => updateFilters(toggleDistrict(filters, district))}
      footer={footer}
    />
  );
}

function LanguagePicker({ search: { filters, updateFilters }, footer }: PickerProps): ReactNode {
  const { languages } = useServices().catalog;
  const { strings } = useTranslation();
  const options = useMemo(
    () => languages.map(code => ({ value: code, label: getLanguageName(code, strings) })),
    [languages, strings],
  );
  return (
    <SearchablePicker
      options={options}
      hint={strings.search.languageHint}
      isSelected={code => filters.languages.includes(code)}
      onToggle={code => updateFilters({ languages: xor(filters.languages, [code]) })}
      footer={footer}
    />
  );
}

function FieldPicker({ search: { filters, updateFilters }, footer }: PickerProps): ReactNode {
  const { fields } = useServices().catalog;
  const options = useMemo(() => fields.map(field => ({ value: field, label: field })), [fields]);
  return (
    <SearchablePicker
      options={options}
      isSelected={field => filters.fields.includes(field)}
      onToggle={field => updateFilters({ fields: xor(filters.fields, [field]) })}
      footer={footer}
    />
  );
}

const PICKERS = {
  cities: CityPicker,
  districts: DistrictPicker,
  languages: LanguagePicker,
  fields: FieldPicker,
};

/** A searchable picker for one of the filters with many values. */
export function MultiSelectFilterSheet({
  group,
  onClose,
  ...pickerProps
}: PickerProps & { group: MultiSelectGroup; onClose(): void }): ReactNode {
  const { strings } = useTranslation();
  const Picker = PICKERS[group];
  return (
    <Sheet
      title={strings.schoolFacts.labels[MULTI_SELECT_FACTS[group]]}
      onClose={onClose}
      isFullHeight
    >
      <Picker {...pickerProps} />
    </Sheet>
  );
}
