import type { ReactNode } from 'react';
import { FigureTable } from '../../../components/common/FigureTable';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { getRankableScales, getRankOnScale } from '../../../domain/planning/rank';
import type { AnswerSheet } from '../../../domain/scoring/nets';
import { calculateEstimate } from '../../../domain/scoring/scores';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

interface ExamScalesSheetProps {
  answerSheet: AnswerSheet;
  onClose(): void;
}

export function ExamScalesSheet({ answerSheet, onClose }: ExamScalesSheetProps): ReactNode {
  const { catalog } = useServices();
  const { strings, formatDecimal, formatRank } = useTranslation();
  const ranks = getRankableScales(catalog).map(scale =>
    getRankOnScale(catalog, answerSheet, scale),
  );
  const { estimatedScore } = calculateEstimate(answerSheet);
  return (
    <Sheet title={strings.calculate.examScalesTitle} onClose={onClose}>
      <SheetLayout>
        <FigureTable
          items={ranks.reverse()}
          columns={[
            {
              title: strings.school.columns.year,
              weight: 0.5,
              getText: rank => String(rank.examYear),
            },
            {
              title: strings.calculate.estimatedScore,
              getText: rank => formatDecimal(rank.examScore),
            },
            {
              title: strings.schoolFacts.metrics.percentile,
              getText: rank => formatRank(rank.percentile),
            },
          ]}
        />
        <Notice
          title={`${strings.planning.sourceNames.estimate}: ${formatDecimal(estimatedScore)}`}
          message={strings.calculate.examScalesBody}
        />
      </SheetLayout>
    </Sheet>
  );
}
