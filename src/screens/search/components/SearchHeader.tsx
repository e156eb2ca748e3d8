import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchBox } from '../../../components/forms/SearchBox';
import { Column } from '../../../components/layout/Flex';
import { SPACING } from '../../../constants/layout';
import { useTranslation } from '../../../store/TranslationContext';
import type { SchoolSearch } from '../hooks/useSchoolSearch';
import { ActionLine } from './ActionLine';
import { FilterBar } from './FilterBar';
import { PlanHeader } from './PlanHeader';
import { ResultSummary } from './ResultSummary';

export function SearchHeader({ search }: { search: SchoolSearch }): ReactNode {
  const strings = useTranslation().strings.search;
  const { filters, outOfRangeCount, unknownFactCount, updateFilters } = search;
  return (
    <Column style={styles.header}>
      <PlanHeader />
      <SearchBox
        testID="search-text"
        label={strings.placeholder}
        value={filters.text}
        onChangeText={text => updateFilters({ text })}
      />
      <FilterBar search={search} />
      <Column gap="none">
        <ResultSummary search={search} />
        {outOfRangeCount > 0 && (
          <ActionLine
            icon="eye-off-outline"
            message={strings.outOfRange(outOfRangeCount)}
            actionLabel={strings.showOutOfRange}
            onPress={() => updateFilters({ range: null })}
          />
        )}
        {unknownFactCount > 0 && (
          <ActionLine
            icon="help-circle-outline"
            message={strings.unknownFacts(unknownFactCount)}
            actionLabel={strings.hideUnknown}
            onPress={() => updateFilters({ excludesUnknown: true })}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.xs },
});
