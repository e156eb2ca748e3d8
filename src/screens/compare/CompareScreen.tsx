import { useFocusEffect } from '@react-navigation/native';
import compact from 'lodash-es/compact';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { ScalableTable } from '../../components/layout/ScalableTable';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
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

const MIN_COLUMN_WIDTH = 88;

export function CompareScreen({ navigation }: StackScreenProps<'compare'>): ReactNode {
  const { catalog } = useServices();
  const { strings } = useTranslation();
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
      <ScalableTable baseWidth={schools.length * MIN_COLUMN_WIDTH}>
        <ColumnHeaders schools={schools} />
        <ScreenScrollView contentContainerStyle={styles.content}>
          <ListButtonRow schools={schools} />
          {hasHistory ? (
            <HistoryChartCard schools={schools} />
          ) : (
            <Notice message={strings.compare.noFigures} />
          )}
          <YearCards schools={schools} />
          <DifferencesCard schools={schools} />
        </ScreenScrollView>
      </ScalableTable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Narrower than the usual gutter, so that four columns fit.
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xl },
});
