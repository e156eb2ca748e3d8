import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { FigureRow } from '../../../components/common/FigureRow';
import { Hint } from '../../../components/common/Hint';
import { Pill } from '../../../components/common/Pill';
import { RowPressable } from '../../../components/common/RowPressable';
import { Row } from '../../../components/layout/Flex';
import { AddToListButton } from '../../../components/schools/AddToListButton';
import { getStatusPill } from '../../../components/schools/statusPills';
import type { SchoolActions } from '../../../components/schools/useSchoolActions';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/layout';
import type { School } from '../../../domain/dataset/types';
import {
  describeLocation,
  getLatestFigures,
  getProgrammeDetails,
  joinDetails,
} from '../../../i18n/descriptions';
import { useTranslation } from '../../../store/TranslationContext';

const LONG_PRESS_DELAY_MS = 350;

interface SchoolRowProps {
  school: School;
  planningScore: number | null;
  isListed: boolean;
  isCompared: boolean;
  actions: SchoolActions;
}

export const SchoolRow = memo(function SchoolRow({
  school,
  planningScore,
  isListed,
  isCompared,
  actions,
}: SchoolRowProps): ReactNode {
  const translation = useTranslation();
  const { strings } = translation;
  const statusPill = getStatusPill(school, planningScore, strings);
  const details = [
    describeLocation(school),
    strings.schoolFacts.types[school.type],
    ...getProgrammeDetails(school, strings),
  ];

  return (
    <Card
      testID={`school-${school.id}`}
      padding="none"
      isHighlighted={isCompared}
      style={styles.card}
    >
      <RowPressable
        onPress={() => actions.openSchool(school)}
        onLongPress={() => actions.addToComparison(school)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        accessibilityActions={[{ name: 'compare', label: strings.compare.add }]}
        onAccessibilityAction={() => actions.addToComparison(school)}
        style={styles.content}
      >
        <Row alignTop wrap gap="xs">
          <AppText variant="cardTitle" style={styles.name}>
            {school.name}
          </AppText>
          {statusPill && <Pill {...statusPill} />}
        </Row>
        <Hint>{joinDetails(details)}</Hint>
        {isCompared && (
          <Row>
            <Pill tone="primary" icon="compare-horizontal" label={strings.compare.inComparison} />
          </Row>
        )}
        <View style={styles.figures}>
          <FigureRow figures={getLatestFigures(school, translation)} />
        </View>
      </RowPressable>
      <View style={styles.addButton}>
        <AddToListButton
          testID={`add-${school.id}`}
          school={school}
          isListed={isListed}
          onPress={actions.addToList}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  content: { gap: SPACING.xxs, padding: SPACING.md, paddingLeft: SPACING.lg },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingTop: SPACING.xxs },
  figures: { marginTop: SPACING.sm + SPACING.xxs, marginRight: MIN_TOUCH_SIZE + SPACING.xs },
  addButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
