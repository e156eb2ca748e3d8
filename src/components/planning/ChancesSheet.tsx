import type { ReactNode } from 'react';
import { CHANCES } from '../../domain/planning/chance';
import { findChanceRecord, getLatestScaleScore } from '../../domain/planning/plan';
import { describeRank } from '../../i18n/descriptions';
import { usePlan } from '../../store/PlanContext';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Hint } from '../common/Hint';
import { Pill } from '../common/Pill';
import { Notice } from '../feedback/Notice';
import { Column, Row } from '../layout/Flex';
import { Sheet } from '../modals/Sheet';
import { SheetLayout } from '../modals/SheetLayout';
import { getChancePill } from '../schools/statusPills';

/** Explains the three chips, with the backtest rates for pupils of a similar rank. */
export function ChancesSheet({ onClose }: { onClose(): void }): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { strings, formatPercentage, formatRange } = translation;
  const { planning } = strings;
  const plan = usePlan();
  // The rates hold for a true rank, which the basic estimate is not.
  const record =
    plan && plan.source !== 'estimate' ? findChanceRecord(catalog, plan.rank) : undefined;

  return (
    <Sheet title={planning.chancesTitle} onClose={onClose}>
      <SheetLayout>
        <Column>
          {CHANCES.map(chance => (
            <Card key={chance} padding="md" gap="sm" accessible>
              <Row wrap spaceBetween>
                <Pill {...getChancePill(chance, strings)} />
                {record && (
                  <AppText variant="caption" color="muted" shrink>
                    <AppText variant="cardTitle">
                      {formatPercentage(record.successRates[chance])}
                    </AppText>{' '}
                    {planning.successRate}
                  </AppText>
                )}
              </Row>
              <AppText>{planning.chanceRules[chance]}</AppText>
            </Card>
          ))}
        </Column>
        {!plan && <Notice message={planning.chancesNeedPlan} />}
        {plan?.source === 'estimate' && (
          <Notice
            message={
              plan.score > getLatestScaleScore(catalog, plan.rank)
                ? planning.optimisticEstimate
                : planning.cautiousEstimate
            }
          />
        )}
        {plan && record && (
          <Column>
            <Hint>
              {planning.recordScope(
                record.firstYear,
                record.lastYear,
                formatRange({
                  metric: 'percentile',
                  min: record.minPercentile,
                  max: record.maxPercentile,
                }),
              )}
            </Hint>
            <Hint>{describeRank(plan.rank, translation)}</Hint>
          </Column>
        )}
        <AppText variant="captionStrong">{planning.noGuarantee}</AppText>
      </SheetLayout>
    </Sheet>
  );
}
