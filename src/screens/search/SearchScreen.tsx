import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { useScrollContentStyle } from '../../components/layout/useScrollContentStyle';
import { CompareBar } from '../../components/schools/CompareBar';
import { useSchoolActions } from '../../components/schools/useSchoolActions';
import type { School } from '../../domain/dataset/types';
import { findChoice } from '../../domain/list/choices';
import { useChoices } from '../../store/ChoicesContext';
import { useComparedSchoolIds } from '../../store/useComparedSchoolIds';
import { NoResults } from './components/NoResults';
import { SchoolRow } from './components/SchoolRow';
import { SearchHeader } from './components/SearchHeader';
import { useSchoolSearch } from './hooks/useSchoolSearch';

function getSchoolId(school: School): string {
  return school.id;
}

export function SearchScreen(): ReactNode {
  const search = useSchoolSearch();
  const actions = useSchoolActions();
  const choices = useChoices();
  const comparedSchoolIds = useComparedSchoolIds();
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlatList<School>>(null);
  useScrollToTop(listRef);

  const renderSchool = useCallback<ListRenderItem<School>>(
    ({ item: school }) => (
      <SchoolRow
        school={school}
        planningScore={search.planningScore}
        isListed={findChoice(choices, school.id) !== undefined}
        isCompared={comparedSchoolIds.includes(school.id)}
        actions={actions}
      />
    ),
    [actions, choices, comparedSchoolIds, search.planningScore],
  );

  return (
    <Screen floatingBars={<CompareBar />}>
      <FlatList
        ref={listRef}
        testID="search-results"
        data={search.schools}
        keyExtractor={getSchoolId}
        renderItem={renderSchool}
        ListHeaderComponent={<SearchHeader search={search} />}
        ListEmptyComponent={<NoResults search={search} />}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
      />
    </Screen>
  );
}
