import type { ReactNode } from 'react';
import type { ResultSet } from '../../domain/resultSets/types';
import { useServices } from '../../store/ServicesContext';
import { useRunAction } from '../feedback/useRunAction';
import { ConversionNotice } from './ConversionNotice';
import { PlanningSourceOptions } from './PlanningSourceOptions';

/** Changes which estimate a saved set plans with. An official result has only its conversion. */
export function StoredPlanningSource({ resultSet }: { resultSet: ResultSet }): ReactNode {
  const { resultSetService } = useServices();
  const runAction = useRunAction();
  return resultSet.kind === 'official' ? (
    <ConversionNotice result={resultSet} />
  ) : (
    <PlanningSourceOptions
      answerSheet={resultSet}
      selectedSource={resultSet.planningSource}
      onSelect={source => runAction(() => resultSetService.setPlanningSource(resultSet.id, source))}
    />
  );
}
