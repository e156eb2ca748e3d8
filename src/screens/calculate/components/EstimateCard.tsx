import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { HeroFigureRow } from '../../../components/common/FigureRow';
import { GradientHero } from '../../../components/common/GradientHero';
import { Icon } from '../../../components/common/Icon';
import { RowPressable } from '../../../components/common/RowPressable';
import { Notice } from '../../../components/feedback/Notice';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { SinglePickerSheet } from '../../../components/modals/SinglePickerSheet';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/layout';
import type { AnswerSheet } from '../../../domain/scoring/nets';
import { getPercentileBand } from '../../../domain/scoring/percentiles';
import { calculateEstimate, calculateExamScaleScore } from '../../../domain/scoring/scores';
import { MISSING_VALUE } from '../../../i18n/formatters';
import { useServices } from '../../../store/ServicesContext';
import { useTheme } from '../../../store/ThemeContext';
import { useTranslation } from '../../../store/TranslationContext';
import { useStoredValue } from '../../../store/useStoredValue';
import { ExamScalesSheet } from './ExamScalesSheet';

interface EstimateCardProps {
  answerSheet: AnswerSheet | null;
  hasErrors: boolean;
}

export function EstimateCard({ answerSheet, hasErrors }: EstimateCardProps): ReactNode {
  const { catalog } = useServices();
  const { colors } = useTheme();
  const { strings, formatDecimal, formatBand } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasSavedSets = useStoredValue('resultSets').length > 0;
  const [year, setYear] = useState(catalog.meta.latestYear);
  const [openSheet, setOpenSheet] = useState<'year' | 'examScales' | null>(null);

  const { calculate } = strings;
  const estimate = answerSheet && calculateEstimate(answerSheet);
  const band =
    estimate && getPercentileBand(catalog.getPercentileTable(year), estimate.estimatedScore);
  const scale = catalog.examScales.find(examScale => examScale.year === year);
  const buttonStyle = [styles.button, { backgroundColor: colors.heroTint }];

  return (
    <GradientHero>
      <Row alignTop spaceBetween wrap>
        <Column gap="none" accessible>
          <AppText variant="captionStrong" color="onHero">
            {calculate.estimatedScore}
          </AppText>
          <AppText
            testID="estimate"
            variant={isLargeText ? 'pageTitle' : 'hero'}
            color="onHero"
            tabular
          >
            {estimate ? formatDecimal(estimate.estimatedScore) : MISSING_VALUE}
          </AppText>
        </Column>
        <RowPressable
          aria-label={`${calculate.yearTitle}: ${year}`}
          onPress={() => setOpenSheet('year')}
          style={buttonStyle}
        >
          <AppText variant="captionStrong" color="onHero">
            {year}
          </AppText>
          <Icon name="chevron-down" size="medium" color="onHero" />
        </RowPressable>
      </Row>
      {answerSheet || hasErrors ? (
        <HeroFigureRow
          figures={[
            {
              label: calculate.weightedNet,
              value: formatDecimal(estimate && estimate.totalWeightedNet),
            },
            { label: calculate.percentileBand, value: formatBand(band) },
          ]}
        />
      ) : (
        <AppText color="onHero">
          {hasSavedSets ? calculate.enterOrLoadAnswers : calculate.enterAnswers}
        </AppText>
      )}
      {answerSheet && scale && (
        <RowPressable
          testID="exam-scale"
          onPress={() => setOpenSheet('examScales')}
          style={buttonStyle}
        >
          <Row fill wrap={isLargeText} spaceBetween>
            <AppText variant="caption" color="onHero" shrink>
              {calculate.examScaleEstimate(year)}
            </AppText>
            <AppText variant="cardTitle" color="onHero" tabular>
              {`≈\u00a0${formatDecimal(calculateExamScaleScore(answerSheet, scale))}`}
            </AppText>
          </Row>
          <Icon name="chevron-right" size="medium" color="onHero" />
        </RowPressable>
      )}
      {hasErrors && <Notice tone="negative" message={calculate.rowsNeedFixing} />}
      {openSheet === 'year' && (
        <SinglePickerSheet
          title={calculate.yearTitle}
          hint={calculate.yearHint}
          values={[...catalog.percentileYears].reverse()}
          selectedValue={year}
          getLabel={String}
          onSelect={setYear}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'examScales' && answerSheet && (
        <ExamScalesSheet answerSheet={answerSheet} onClose={() => setOpenSheet(null)} />
      )}
    </GradientHero>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.control,
  },
});
