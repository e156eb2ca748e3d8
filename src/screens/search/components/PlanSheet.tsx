import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../../../components/common/Hint';
import { OptionRow } from '../../../components/common/OptionRow';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { LabeledGroup } from '../../../components/forms/LabeledGroup';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { StoredPlanningSource } from '../../../components/planning/StoredPlanningSource';
import { PagedSets } from '../../../components/planning/PagedSets';
import { createPlan, type Plan } from '../../../domain/planning/plan';
import { describePlanningScore, describeRank } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

export function PlanSheet({ plan, onClose }: { plan: Plan; onClose(): void }): ReactNode {
  const { catalog, resultSetService } = useServices();
  const translation = useTranslation();
  const { planning } = translation.strings;
  const runAction = useRunAction();
  return (
    <Sheet title={planning.title} onClose={onClose}>
      <SheetLayout>
        <Hint>{`${planning.hint} ${describeRank(plan.rank, translation)}`}</Hint>
        <StoredPlanningSource resultSet={plan.resultSet} />
        <LabeledGroup label={planning.activeSet}>
          <View role="radiogroup" aria-label={planning.activeSet}>
            <PagedSets
              renderSet={set => (
                <OptionRow
                  key={set.id}
                  role="radio"
                  label={set.label}
                  hint={describePlanningScore(createPlan(catalog, set), translation)}
                  isChecked={set.isActive}
                  onPress={() => runAction(() => resultSetService.activateSet(set.id))}
                />
              )}
            />
          </View>
        </LabeledGroup>
      </SheetLayout>
    </Sheet>
  );
}
