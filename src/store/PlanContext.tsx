import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { createPlan, type Plan } from '../domain/planning/plan';
import { findActiveSet } from '../domain/resultSets/resultSets';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useStoredValue } from './useStoredValue';

/** The plan is null while no result set is saved. */
const [PlanContext, usePlan] = createRequiredContext<Plan | null>('PlanContext');
export { usePlan };

export function PlanProvider({ children }: PropsWithChildren): ReactNode {
  const { catalog } = useServices();
  const activeSet = findActiveSet(useStoredValue('resultSets'));
  const plan = useMemo(
    () => (activeSet ? createPlan(catalog, activeSet) : null),
    [catalog, activeSet],
  );
  return <PlanContext value={plan}>{children}</PlanContext>;
}
