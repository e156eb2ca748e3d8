import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { useTranslation } from '../../../store/TranslationContext';
import type { SchoolSearch } from '../hooks/useSchoolSearch';

export function NoResults({ search }: { search: SchoolSearch }): ReactNode {
  const { empty, emptyHint, removeRange, showAllSchools } = useTranslation().strings.search;
  return search.outOfRangeCount > 0 ? (
    <EmptyState
      illustration="search"
      title={empty}
      action={{ label: removeRange, onPress: () => search.updateFilters({ range: null }) }}
    />
  ) : (
    <EmptyState
      illustration="search"
      title={empty}
      hint={emptyHint}
      action={{ label: showAllSchools, onPress: search.clearFilters }}
    />
  );
}
