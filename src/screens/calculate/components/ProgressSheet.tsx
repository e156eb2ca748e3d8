import { useMemo, useState, type ReactNode } from 'react';
import { LineChart } from '../../../components/charts/LineChart';
import { getSeriesStyle, type ChartSeries } from '../../../components/charts/series';
import { Hint } from '../../../components/common/Hint';
import { TintedIconButton } from '../../../components/common/IconButton';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { createPlan, getLatestScaleScore } from '../../../domain/planning/plan';
import type { ResultSet } from '../../../domain/resultSets/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';
import { NetChanges } from './NetChanges';

export function ProgressSheet({
  sets,
  onClose,
}: {
  sets: ResultSet[];
  onClose(): void;
}): ReactNode {
  const { catalog } = useServices();
  const { resultSets, planning } = useTranslation().strings;
  const [selectedIndex, setSelectedIndex] = useState(sets.length - 1);
  const selectedSet = sets[selectedIndex];
  const earlierAnswerSets = sets.slice(0, selectedIndex).filter(set => set.kind === 'answers');

  const series = useMemo(
    (): ChartSeries[] => [
      {
        label: planning.sourceNames.estimate,
        values: sets.map(set => (set.kind === 'answers' ? set.estimatedScore : null)),
        style: getSeriesStyle(0),
      },
      {
        label: resultSets.progressExamSeries(catalog.meta.latestYear),
        values: sets.map(set => getLatestScaleScore(catalog, createPlan(catalog, set).rank)),
        style: getSeriesStyle(1),
      },
    ],
    [catalog, planning, resultSets, sets],
  );

  return (
    <Sheet title={resultSets.progressTitle} onClose={onClose} isFullHeight>
      <SheetLayout>
        <Hint>{resultSets.progressHint}</Hint>
        <LineChart
          title={resultSets.progressTitle}
          metric="baseScore"
          axisLabels={sets.map((_set, index) => ({
            text: String(index + 1),
            shortText: String(index + 1),
          }))}
          series={series}
          selectedIndex={selectedIndex}
          selectionTitle={`${selectedIndex + 1}. ${selectedSet?.label}`}
          selectionActions={
            <>
              <TintedIconButton
                icon="chevron-left"
                label={resultSets.previousSet}
                disabled={selectedIndex === 0}
                onPress={() => setSelectedIndex(selectedIndex - 1)}
              />
              <TintedIconButton
                icon="chevron-right"
                label={resultSets.nextSet}
                disabled={selectedIndex === sets.length - 1}
                onPress={() => setSelectedIndex(selectedIndex + 1)}
              />
            </>
          }
          onSelectIndex={setSelectedIndex}
        />
        {selectedSet?.kind === 'answers' ? (
          <NetChanges
            set={selectedSet}
            previousSet={earlierAnswerSets[earlierAnswerSets.length - 1]}
          />
        ) : (
          <Hint>{resultSets.noNets}</Hint>
        )}
      </SheetLayout>
    </Sheet>
  );
}
