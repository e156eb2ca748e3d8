import { Fragment, useState, type ReactNode } from 'react';
import { Chip, RemovableChip } from '../../../components/common/Chip';
import { Row } from '../../../components/layout/Flex';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { FILTER_GROUPS, getFilterChips, type FilterGroup } from '../filterChips';
import type { SchoolSearch } from '../hooks/useSchoolSearch';
import { FilterSheet } from './FilterSheet';

export function FilterBar({ search }: { search: SchoolSearch }): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { strings } = translation;
  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);
  const chipsByGroup = getFilterChips(search.filters, catalog.cities, translation);
  // These groups keep a chip in the bar while they are off. The others are reached through More.
  const placeholderLabels: Partial<Record<FilterGroup, string>> = {
    cities: strings.schoolFacts.labels.city,
    districts: chipsByGroup.cities.length > 0 ? strings.schoolFacts.labels.district : undefined,
    types: strings.search.shortLabels.type,
    range: strings.search.shortLabels.range,
  };

  return (
    <Row wrap gap="xs">
      {FILTER_GROUPS.map(group => (
        <Fragment key={group}>
          {chipsByGroup[group].map(({ label, removal }) => (
            <RemovableChip
              key={label}
              label={label}
              removeLabel={strings.search.removeFilter(label)}
              onPress={() => setOpenGroup(group)}
              onRemove={() => search.updateFilters(removal)}
            />
          ))}
          {chipsByGroup[group].length === 0 && placeholderLabels[group] && (
            <Chip
              label={placeholderLabels[group]}
              opensPicker
              onPress={() => setOpenGroup(group)}
            />
          )}
        </Fragment>
      ))}
      <Chip icon="tune-variant" label={strings.search.more} onPress={() => setOpenGroup('more')} />
      {openGroup && (
        <FilterSheet group={openGroup} search={search} onClose={() => setOpenGroup(null)} />
      )}
    </Row>
  );
}
