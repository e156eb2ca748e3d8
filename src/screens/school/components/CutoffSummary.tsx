import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/feedback/Notice';
import type { School, SchoolYearStat } from '../../../domain/dataset/types';
import { getDifferingExamScaleChance } from '../../../domain/planning/plan';
import { clearsCutoff } from '../../../domain/planning/rank';
import { describeRank } from '../../../i18n/descriptions';
import { usePlan } from '../../../store/PlanContext';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

/** Says in how many years the pupil's rank would have been enough, and where the rank came from. */
export function CutoffSummary({
  school,
  stats,
}: {
  school: School;
  stats: SchoolYearStat[];
}): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { strings } = translation;
  const plan = usePlan();
  if (!plan) {
    return <Notice message={strings.school.historyNeedsPlan} />;
  }
  const outcomes = stats
    .map(stat => clearsCutoff(catalog, plan.rank, stat))
    .filter(isCleared => isCleared !== null);
  const examScaleChance = getDifferingExamScaleChance(catalog, plan, school.baseScore);
  return (
    <Notice
      title={strings.school.clearedSummary(outcomes.filter(Boolean).length, outcomes.length)}
      message={describeRank(plan.rank, translation)}
    >
      {examScaleChance && (
        <AppText variant="caption">
          {strings.school.chanceOnExamScale(strings.planning.chances[examScaleChance])}
        </AppText>
      )}
    </Notice>
  );
}
