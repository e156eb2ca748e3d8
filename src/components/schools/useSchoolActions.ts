import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { School } from '../../domain/dataset/types';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import type { StackNavigation } from '../../types/navigation';
import { showToast } from '../feedback/showToast';
import { useRunAction } from '../feedback/useRunAction';

export interface SchoolActions {
  openSchool(school: School): void;
  addToList(school: School): void;
  addToComparison(school: School): void;
}

/** The result keeps its identity between renders, so memoized rows can take it as a prop. */
export function useSchoolActions(): SchoolActions {
  const navigation = useNavigation<StackNavigation>();
  const { listService, comparisonStore } = useServices();
  const { strings } = useTranslation();
  const runAction = useRunAction();

  return useMemo(
    () => ({
      openSchool: school => navigation.navigate('school', { schoolId: school.id }, { pop: true }),
      addToList: school =>
        runAction(async () => {
          await listService.addSchool(school);
          showToast('success', strings.school.added);
        }),
      addToComparison: school =>
        runAction(() => {
          comparisonStore.addSchool(school.id);
          const { schoolIds } = comparisonStore.getSnapshot();
          AccessibilityInfo.announceForAccessibility(
            strings.compare.selectedCount(schoolIds.length),
          );
        }),
    }),
    [navigation, listService, comparisonStore, strings, runAction],
  );
}
