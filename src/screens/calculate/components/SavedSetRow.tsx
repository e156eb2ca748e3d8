import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Hint } from '../../../components/common/Hint';
import { IconButton } from '../../../components/common/IconButton';
import { RowPressable } from '../../../components/common/RowPressable';
import { SwipeToDelete } from '../../../components/common/SwipeToDelete';
import { Row } from '../../../components/layout/Flex';
import { LabeledFigure } from '../../../components/layout/LabeledFigure';
import { SPACING } from '../../../constants/layout';
import { createPlan } from '../../../domain/planning/plan';
import type { ResultSet } from '../../../domain/resultSets/types';
import { describePlanningScore, joinDetails } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

interface SavedSetRowProps {
  set: ResultSet;
  onPress(): void;
  onActivate(): void;
  onOpenMenu(): void;
  onDelete(): Promise<boolean>;
}

export function SavedSetRow({
  set,
  onPress,
  onActivate,
  onOpenMenu,
  onDelete,
}: SavedSetRowProps): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { strings, formatDecimal, formatRank, formatTimestamp } = translation;
  const { resultSets } = strings;
  const plan = createPlan(catalog, set);
  const details = joinDetails([
    set.isActive && resultSets.active,
    set.kind === 'official' && resultSets.official,
    set.kind === 'official'
      ? formatRank(plan.rank.percentile)
      : resultSets.netSummary(formatDecimal(set.totalWeightedNet)),
    formatTimestamp(set.createdAt).replace(/ /g, '\u00a0'),
  ]);
  const hasOtherPlanningScore = plan.source === 'examScale' || plan.source === 'convertedOfficial';

  return (
    <SwipeToDelete onDelete={onDelete}>
      {isSwiping => (
        <Card padding="none" gap="none" isHighlighted={set.isActive} style={styles.card}>
          <IconButton
            role="radio"
            aria-checked={set.isActive}
            icon={set.isActive ? 'star' : 'star-outline'}
            color={set.isActive ? 'star' : 'muted'}
            label={resultSets.activateLabel(set.label)}
            onPress={onActivate}
          />
          <RowPressable disabled={isSwiping} onPress={() => onPress()} style={styles.content}>
            <Row>
              <LabeledFigure
                figure={formatDecimal(set.kind === 'official' ? set.score : set.estimatedScore)}
              >
                <AppText variant="cardTitle">{set.label}</AppText>
              </LabeledFigure>
            </Row>
            <Hint>{details}</Hint>
            {hasOtherPlanningScore && (
              <Hint>{`${strings.planning.title}: ${describePlanningScore(plan, translation)}`}</Hint>
            )}
          </RowPressable>
          <IconButton
            icon="dots-vertical"
            label={resultSets.menuLabel(set.label)}
            onPress={onOpenMenu}
          />
        </Card>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  content: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md },
});
