import type { ReactNode } from 'react';
import { getLatestScaleScore } from '../../domain/planning/plan';
import { getOfficialRank } from '../../domain/planning/rank';
import type { OfficialResult } from '../../domain/resultSets/types';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';
import { Notice } from '../feedback/Notice';

/** Explains the planning score of an official result that is not from the latest year. */
export function ConversionNotice({ result }: { result: OfficialResult }): ReactNode {
  const { catalog } = useServices();
  const { strings, formatDecimal, formatRank } = useTranslation();
  const { latestYear } = catalog.meta;
  if (result.examYear === latestYear) {
    return null;
  }
  const rank = getOfficialRank(catalog, result);
  const score = formatDecimal(getLatestScaleScore(catalog, rank));
  return (
    <Notice
      message={strings.planning.conversion(
        result.examYear,
        formatRank(rank.percentile),
        latestYear,
        score,
      )}
    />
  );
}
