import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { HeroFigureRow } from '../../../components/common/FigureRow';
import { GradientHero } from '../../../components/common/GradientHero';
import { Pill } from '../../../components/common/Pill';
import { RowPressable } from '../../../components/common/RowPressable';
import { Column, Row } from '../../../components/layout/Flex';
import { ChancesSheet } from '../../../components/planning/ChancesSheet';
import { getStatusPill } from '../../../components/schools/statusPills';
import { METRICS, type School } from '../../../domain/dataset/types';
import {
  describeLocation,
  getLatestFigures,
  getProgrammeDetails,
  joinDetails,
} from '../../../i18n/descriptions';
import { usePlan } from '../../../store/PlanContext';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

export function SchoolHero({ school }: { school: School }): ReactNode {
  const { catalog } = useServices();
  const translation = useTranslation();
  const { strings } = translation;
  const [isChancesOpen, setIsChancesOpen] = useState(false);
  const statusPill = getStatusPill(school, usePlan()?.score ?? null, strings);
  const hasFigures = METRICS.some(metric => school[metric] !== null);
  const isExamBased = school.admission === 'central_exam';

  return (
    <GradientHero>
      <Column gap="xxs">
        <AppText variant="section" color="onHero" role="heading">
          {school.name}
        </AppText>
        <AppText variant="caption" color="onHero">
          {joinDetails([
            describeLocation(school),
            hasFigures && strings.search.figuresYear(catalog.meta.latestYear),
          ])}
        </AppText>
      </Column>
      <Row wrap>
        {statusPill && isExamBased && (
          <RowPressable
            aria-label={`${statusPill.label}. ${strings.planning.chancesTitle}`}
            onPress={() => setIsChancesOpen(true)}
            style={styles.chanceButton}
          >
            <Pill {...statusPill} />
          </RowPressable>
        )}
        {statusPill && !isExamBased && <Pill {...statusPill} />}
        <Pill tone="hero" label={strings.schoolFacts.types[school.type]} />
        {getProgrammeDetails(school, strings).map(detail => (
          <Pill key={detail} tone="hero" label={detail} />
        ))}
      </Row>
      {hasFigures && <HeroFigureRow figures={getLatestFigures(school, translation)} />}
      {isChancesOpen && <ChancesSheet onClose={() => setIsChancesOpen(false)} />}
    </GradientHero>
  );
}

/** Extends a pill to a full touch target without moving it. */
const TOUCH_PADDING = 10;

const styles = StyleSheet.create({
  chanceButton: { paddingVertical: TOUCH_PADDING, marginVertical: -TOUCH_PADDING },
});
