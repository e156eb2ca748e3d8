import { useFocusEffect } from '@react-navigation/native';
import compact from 'lodash-es/compact';
import { useCallback, useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { HistoryChartCard } from '../../components/schools/HistoryChartCard';
import { SPACING } from '../../constants/layout';
import { MIN_COMPARISON_SIZE } from '../../domain/comparison';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { useComparedSchoolIds } from '../../store/useComparedSchoolIds';
import type { StackScreenProps } from '../../types/navigation';
import { ColumnHeaders } from './components/ColumnHeaders';
import { DifferencesCard } from './components/DifferencesCard';
import { ListButtonRow } from './components/ListButtonRow';
import { YearCards } from './components/YearCards';

export function CompareScreen({ navigation }: StackScreenProps<'compare'>): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
  const isLargeText = useIsLargeText();
  // The tables are out of view at first, so they render after the chart.
  const isFirstRender = useDeferredValue(false, true);
  const schoolIds = useComparedSchoolIds();
  const schools = useMemo(() => compact(schoolIds.map(catalog.findSchool)), [catalog, schoolIds]);
  const hasHistory = schools.some(
    school => school.admission === 'central_exam' && catalog.getYearStats(school.id).length > 0,
  );

  useFocusEffect(
    useCallback(() => {
      if (schools.length < MIN_COMPARISON_SIZE) {
        navigation.goBack();
      }
    }, [navigation, schools.length]),
  );

  return (
    <Screen>
      <StackHeader title={strings.compare.title} />
      {!isLargeText && <ColumnHeaders schools={schools} />}
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isLargeText && <ColumnHeaders schools={schools} isStacked />}
        <ListButtonRow schools={schools} />
        {hasHistory ? (
          <HistoryChartCard schools={schools} />
        ) : (
          <Notice message={strings.compare.noFigures} />
        )}
        {!isFirstRender && <YearCards schools={schools} />}
        {!isFirstRender && <DifferencesCard schools={schools} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Narrower than the usual gutter, so that four columns fit.
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xl },
});
