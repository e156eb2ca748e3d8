import type { ReactNode } from 'react';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Hint } from '../../components/common/Hint';
import { NumberedSteps } from '../../components/common/NumberedSteps';
import { Notice } from '../../components/feedback/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { StackPage } from '../../components/layout/StackPage';
import { checkList } from '../../domain/list/listCheck';
import { useChoices } from '../../store/ChoicesContext';
import { usePlan } from '../../store/PlanContext';
import { useTranslation } from '../../store/TranslationContext';
import { FindingCard } from './components/FindingCard';
import { ReplayCard } from './components/ReplayCard';

export function ListCheckScreen(): ReactNode {
  const { listCheck } = useTranslation().strings;
  const choices = useChoices();
  const plan = usePlan();
  const findings = checkList(choices, plan?.score ?? null);

  return (
    <StackPage title={listCheck.title}>
      {!plan && <Notice message={listCheck.needsPlan} />}
      {findings.length > 0 && <Hint>{listCheck.intro}</Hint>}
      {findings.length === 0 && plan && (
        <EmptyState illustration="list" title={listCheck.noFindings} />
      )}
      {findings.map(finding => (
        <FindingCard key={`${finding.kind} ${finding.choices[0]?.entry.id}`} finding={finding} />
      ))}
      {plan && (
        <>
          <SectionHeader title={listCheck.replayTitle} />
          <ReplayCard choices={choices} rank={plan.rank} />
        </>
      )}
      <SectionHeader title={listCheck.stepsTitle} />
      <Card>
        <NumberedSteps steps={listCheck.steps} />
        <Hint>{listCheck.stepsDate}</Hint>
      </Card>
    </StackPage>
  );
}
