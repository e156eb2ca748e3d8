import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef, type ReactNode } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { useScrollContentStyle } from '../../components/layout/useScrollContentStyle';
import { CompareBar } from '../../components/schools/CompareBar';
import { useSchoolActions } from '../../components/schools/useSchoolActions';
import type { School } from '../../domain/dataset/types';
import { findChoiceBySchoolId } from '../../domain/list/choices';
import { useChoices } from '../../store/ChoicesContext';
import { useServices } from '../../store/ServicesContext';
import { useComparedSchoolIds } from '../../store/useComparedSchoolIds';
import { NoResults } from './components/NoResults';
import { SchoolRow } from './components/SchoolRow';
import { SearchHeader } from './components/SearchHeader';
import { useSchoolSearch } from './hooks/useSchoolSearch';

/** The rows that fit below the header. */
const FIRST_PAGE_SIZE = 4;

/** The first page is keyed by row, so that a new search updates those rows instead of remounting. */
function getRowKey(schoolIndex: number, rowIndex: number): string {
  return rowIndex < FIRST_PAGE_SIZE ? `row-${rowIndex}` : `school-${schoolIndex}`;
}

export function SearchScreen(): ReactNode {
  const { catalog } = useServices();
  const search = useSchoolSearch();
  const actions = useSchoolActions();
  const choices = useChoices();
  const comparedSchoolIds = useComparedSchoolIds();
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlatList<number>>(null);
  useScrollToTop(listRef);

  const { schoolIndexes, planningScore } = search;
  // A new result renders its first page at once, and the rest after that page is on screen.
  const isNewResult = useDeferredValue(schoolIndexes) !== schoolIndexes;

  const renderSchool = useCallback<ListRenderItem<number>>(
    ({ item: schoolIndex }) => {
      const school = catalog.schools[schoolIndex] as School;
      return (
        <SchoolRow
          school={school}
          planningScore={planningScore}
          isListed={findChoiceBySchoolId(choices, school.id) !== undefined}
          isCompared={comparedSchoolIds.includes(school.id)}
          actions={actions}
        />
      );
    },
    [actions, catalog, choices, comparedSchoolIds, planningScore],
  );

  return (
    <Screen floatingBars={<CompareBar />}>
      <FlatList
        ref={listRef}
        testID="search-results"
        data={isNewResult ? schoolIndexes.subarray(0, FIRST_PAGE_SIZE) : schoolIndexes}
        keyExtractor={getRowKey}
        renderItem={renderSchool}
        ListHeaderComponent={<SearchHeader search={search} />}
        ListEmptyComponent={<NoResults search={search} />}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={FIRST_PAGE_SIZE * 2}
        windowSize={5}
      />
    </Screen>
  );
}
