import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash-es/isEqual';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TextButton } from '../../../components/common/TextButton';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { SPACING } from '../../../constants/layout';
import { EMPTY_FILTERS } from '../../../domain/search/filters';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import type { SchoolSearch } from '../hooks/useSchoolSearch';
import { getDirectionLabels, getSortKeyLabel } from '../sortLabels';
import { SortSheet } from './SortSheet';

export function ResultSummary({ search }: { search: SchoolSearch }): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const { key, direction } = search.sort;
  const sortLabel = getSortKeyLabel(key, strings);
  const countLabel = strings.search.resultCount(search.schoolIndexes.length);
  useAnnouncement(useIsFocused() ? countLabel : null);
  return (
    <View style={styles.summary}>
      <View style={styles.count}>
        <AppText testID="result-count" variant="captionStrong">
          {countLabel}
        </AppText>
        <AppText variant="small" color="muted">
          {strings.search.figuresYear(catalog.meta.latestYear)}
        </AppText>
      </View>
      {!isEqual(search.filters, EMPTY_FILTERS) && (
        <TextButton label={strings.search.clearAll} onPress={search.clearFilters} />
      )}
      <TextButton
        label={sortLabel}
        accessibleName={`${strings.search.sortTitle}: ${sortLabel}, ${getDirectionLabels(key, strings)[direction]}`}
        trailingIcon={direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
        onPress={() => setIsSortOpen(true)}
      />
      {isSortOpen && <SortSheet search={search} onClose={() => setIsSortOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  count: { flexGrow: 1 },
});
