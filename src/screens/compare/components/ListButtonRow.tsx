import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { AddToListButton } from '../../../components/schools/AddToListButton';
import { getStatusPill } from '../../../components/schools/statusPills';
import { useSchoolActions } from '../../../components/schools/useSchoolActions';
import { TONES } from '../../../constants/colors';
import type { School } from '../../../domain/dataset/types';
import { findChoiceBySchoolId } from '../../../domain/list/choices';
import { useChoices } from '../../../store/ChoicesContext';
import { usePlan } from '../../../store/PlanContext';
import { useTranslation } from '../../../store/TranslationContext';
import { SchoolColumns } from './SchoolColumns';

/** Each column's add-to-list button, with its chance or admission. */
export function ListButtonRow({ schools }: { schools: School[] }): ReactNode {
  const { strings } = useTranslation();
  const { addToList } = useSchoolActions();
  const choices = useChoices();
  const planningScore = usePlan()?.score ?? null;
  return (
    <SchoolColumns
      schools={schools}
      renderCell={school => {
        const status = getStatusPill(school, planningScore, strings);
        return (
          <>
            <AddToListButton
              school={school}
              isListed={findChoiceBySchoolId(choices, school.id) !== undefined}
              onPress={addToList}
            />
            {status && (
              <AppText variant="smallStrong" color={TONES[status.tone].foreground} align="center">
                {status.label}
              </AppText>
            )}
          </>
        );
      }}
    />
  );
}
