import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLatestScaleScore } from '../../domain/planning/plan';
import { getAnswerSheetRank } from '../../domain/planning/rank';
import { PLANNING_SOURCES, type PlanningSource } from '../../domain/resultSets/types';
import type { AnswerSheet } from '../../domain/scoring/nets';
import { calculateEstimate } from '../../domain/scoring/scores';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { OptionRow } from '../common/OptionRow';
import { LabeledGroup } from '../forms/LabeledGroup';

interface PlanningSourceOptionsProps {
  answerSheet: AnswerSheet;
  selectedSource: PlanningSource;
  onSelect(source: PlanningSource): void;
}

/** Shows both estimates of `answerSheet`, and asks which one to plan with. */
export function PlanningSourceOptions({
  answerSheet,
  selectedSource,
  onSelect,
}: PlanningSourceOptionsProps): ReactNode {
  const { catalog } = useServices();
  const { strings, formatDecimal } = useTranslation();
  const { sourceQuestion, sourceNames, estimateHint, examScaleHint } = strings.planning;
  const rank = getAnswerSheetRank(catalog, answerSheet);
  const options: Record<PlanningSource, { score: number; hint: string }> = {
    estimate: { score: calculateEstimate(answerSheet).estimatedScore, hint: estimateHint },
    examScale: { score: getLatestScaleScore(catalog, rank), hint: examScaleHint(rank.examYear) },
  };
  return (
    <LabeledGroup label={sourceQuestion}>
      <View role="radiogroup" aria-label={sourceQuestion}>
        {PLANNING_SOURCES.map(source => (
          <OptionRow
            key={source}
            role="radio"
            label={sourceNames[source]}
            hint={options[source].hint}
            figure={formatDecimal(options[source].score)}
            isChecked={source === selectedSource}
            onPress={() => onSelect(source)}
          />
        ))}
      </View>
    </LabeledGroup>
  );
}
