import type { ReactNode } from 'react';
import { Button } from '../../../components/common/Button';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { useSchoolActions } from '../../../components/schools/useSchoolActions';
import type { School } from '../../../domain/dataset/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { useComparedSchoolIds } from '../../../store/useComparedSchoolIds';

export function SchoolFooter({
  school,
  isListed,
}: {
  school: School;
  isListed: boolean;
}): ReactNode {
  const { comparisonStore } = useServices();
  const { strings } = useTranslation();
  const { addToList, addToComparison } = useSchoolActions();
  const isCompared = useComparedSchoolIds().includes(school.id);
  return (
    <EqualColumns>
      <Button
        emphasis="tinted"
        icon={isCompared ? 'check' : 'compare-horizontal'}
        label={isCompared ? strings.compare.selected : strings.compare.title}
        onPress={() =>
          isCompared ? comparisonStore.removeSchool(school.id) : addToComparison(school)
        }
      />
      <Button
        icon={isListed ? 'check' : 'plus'}
        label={isListed ? strings.school.onList : strings.school.addToList}
        onPress={() => addToList(school)}
      />
    </EqualColumns>
  );
}
