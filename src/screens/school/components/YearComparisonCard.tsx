import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Hint } from '../../../components/common/Hint';
import { TableRow } from '../../../components/common/TableRow';
import { SelectButton } from '../../../components/forms/SelectButton';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { LabeledFigure } from '../../../components/layout/LabeledFigure';
import { SinglePickerSheet } from '../../../components/modals/SinglePickerSheet';
import { useYearFigureFormat } from '../../../components/schools/useYearFigureFormat';
import { METRICS, type SchoolYearStat } from '../../../domain/dataset/types';
import { useTranslation } from '../../../store/TranslationContext';
import { subtractDisplayedValues } from '../../../utils/rounding';

const YEAR_ENDS = ['from', 'to'] as const;
type YearEnd = (typeof YEAR_ENDS)[number];

/** Shows the change between two of `stats`, which has at least two years in ascending order. */
export function YearComparisonCard({ stats }: { stats: SchoolYearStat[] }): ReactNode {
  const { strings, formatChange } = useTranslation();
  const { formatFigure } = useYearFigureFormat();
  const descendingYears = stats.map(stat => stat.year).reverse();
  const [years, setYears] = useState({ from: descendingYears[1], to: descendingYears[0] });
  const [editedEnd, setEditedEnd] = useState<YearEnd | null>(null);
  const fromStat = stats.find(stat => stat.year === years.from);
  const toStat = stats.find(stat => stat.year === years.to);

  return (
    <Card title={strings.school.compareYears}>
      <EqualColumns>
        {YEAR_ENDS.map(end => (
          <SelectButton
            key={end}
            label={strings.school.yearEnds[end]}
            value={String(years[end])}
            onPress={() => setEditedEnd(end)}
          />
        ))}
      </EqualColumns>
      <View>
        {METRICS.map(metric => (
          <TableRow key={metric}>
            <LabeledFigure
              figure={formatChange(
                metric,
                subtractDisplayedValues(toStat?.[metric] ?? null, fromStat?.[metric] ?? null),
              )}
            >
              <Hint>{strings.schoolFacts.metrics[metric]}</Hint>
              <AppText
                tabular
              >{`${formatFigure(fromStat, metric)} → ${formatFigure(toStat, metric)}`}</AppText>
            </LabeledFigure>
          </TableRow>
        ))}
      </View>
      {editedEnd && (
        <SinglePickerSheet
          title={strings.school.yearEnds[editedEnd]}
          values={descendingYears}
          selectedValue={years[editedEnd]}
          getLabel={String}
          onSelect={year => setYears({ ...years, [editedEnd]: year })}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </Card>
  );
}
