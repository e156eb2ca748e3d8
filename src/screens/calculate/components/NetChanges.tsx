import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { FactRow } from '../../../components/common/FactRow';
import { Hint } from '../../../components/common/Hint';
import { Pill } from '../../../components/common/Pill';
import type { Tone } from '../../../constants/colors';
import { calculateNetChanges } from '../../../domain/resultSets/progress';
import type { AnswerResultSet } from '../../../domain/resultSets/types';
import { useTranslation } from '../../../store/TranslationContext';

interface NetChangesProps {
  set: AnswerResultSet;
  previousSet: AnswerResultSet | undefined;
}

function getChangeTone(change: number): Tone {
  if (change === 0) {
    return 'neutral';
  }
  return change > 0 ? 'positive' : 'negative';
}

export function NetChanges({ set, previousSet }: NetChangesProps): ReactNode {
  const { strings, formatDecimal, formatNetChange } = useTranslation();
  return (
    <Card title={strings.resultSets.netChangesTitle} gap="sm">
      <Hint>{previousSet && strings.resultSets.netChangesSince(previousSet.label)}</Hint>
      <View>
        {calculateNetChanges(set, previousSet).map(({ subject, net, change }) => (
          <FactRow
            key={subject}
            label={strings.calculate.subjects[subject]}
            value={formatDecimal(net)}
          >
            {change !== null && (
              <View style={styles.change}>
                <Pill tone={getChangeTone(change)} label={formatNetChange(change)} />
              </View>
            )}
          </FactRow>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { minWidth: 58, alignItems: 'flex-end' },
});
