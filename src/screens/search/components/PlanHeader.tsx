import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { TintedIconButton } from '../../../components/common/IconButton';
import { RowPressable } from '../../../components/common/RowPressable';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { PageHeader } from '../../../components/layout/PageHeader';
import { ChancesSheet } from '../../../components/planning/ChancesSheet';
import { SPACING } from '../../../constants/layout';
import { getLatestScaleScore } from '../../../domain/planning/plan';
import { describePlanningScore, joinDetails } from '../../../i18n/descriptions';
import { usePlan } from '../../../store/PlanContext';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import type { StackNavigation } from '../../../types/navigation';
import { ActionLine } from './ActionLine';
import { PlanSheet } from './PlanSheet';

/** The page title, with the planning score and the ways to change it. */
export const PlanHeader = memo(function PlanHeader(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { catalog, resultSetService } = useServices();
  const translation = useTranslation();
  const { strings, formatDecimal } = translation;
  const plan = usePlan();
  const runAction = useRunAction();
  const [openSheet, setOpenSheet] = useState<'plan' | 'chances' | null>(null);

  return (
    <>
      <PageHeader
        title={strings.search.title}
        actions={
          <TintedIconButton
            icon="help"
            label={strings.planning.chancesTitle}
            onPress={() => setOpenSheet('chances')}
          />
        }
      >
        <RowPressable
          testID="planning-score"
          onPress={() =>
            plan ? setOpenSheet('plan') : navigation.navigate('tabs', { screen: 'calculate' })
          }
          style={styles.planButton}
        >
          <AppText variant="caption" color="primary" shrink>
            {plan
              ? joinDetails([plan.resultSet.label, describePlanningScore(plan, translation)])
              : strings.search.noPlan}
          </AppText>
          <Icon name={plan ? 'chevron-down' : 'chevron-right'} size="medium" color="primary" />
        </RowPressable>
      </PageHeader>
      {plan?.source === 'estimate' && (
        <ActionLine
          isTinted

          message={strings.planning.examScaleOffer(
            formatDecimal(getLatestScaleScore(catalog, plan.rank)),
          )}
          actionLabel={strings.planning.useExamScale}
          onPress={() =>
            runAction(() => resultSetService.setPlanningSource(plan.resultSet.id, 'examScale'))
          }
        />
      )}
      {openSheet === 'plan' && plan && <PlanSheet plan={plan} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'chances' && <ChancesSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
});

/** Extends one line of caption text to a full touch target without moving it. */
const TOUCH_PADDING = 13;

const styles = StyleSheet.create({
  planButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: TOUCH_PADDING,
    marginTop: -TOUCH_PADDING,
    marginBottom: -SPACING.sm,
  },
});
