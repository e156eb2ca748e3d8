import type { Catalog } from '../dataset/catalog';
import type { ChanceRecord } from '../dataset/types';
import type { PlanningSource, ResultSet } from '../resultSets/types';
import { getAnswerSheetRank, getOfficialRank, getScoreAtRank, type Rank } from './rank';

export type PlanSource = PlanningSource | 'official' | 'convertedOfficial';

/** What the rest of the app reads from the active result set. */
export interface Plan {
  resultSet: ResultSet;
  /** The planning score. Chance chips and the pre-filled range read it. */
  score: number;
  source: PlanSource;
  /** Every "would have been enough" reads it. */
  rank: Rank;
}

export function getLatestScaleScore(catalog: Catalog, rank: Rank): number {
  return getScoreAtRank(catalog, rank, catalog.meta.latestYear);
}

export function createPlan(catalog: Catalog, resultSet: ResultSet): Plan {
  if (resultSet.kind === 'official') {
    const rank = getOfficialRank(catalog, resultSet);
    const source =
      resultSet.examYear === catalog.meta.latestYear ? 'official' : 'convertedOfficial';
    return { resultSet, rank, source, score: getLatestScaleScore(catalog, rank) };
  }
  const rank = getAnswerSheetRank(catalog, resultSet);
  const source = resultSet.planningSource;
  const score =
    source === 'estimate' ? resultSet.estimatedScore : getLatestScaleScore(catalog, rank);
  return { resultSet, rank, source, score };
}

/** The backtest record that covers `rank`, or the last record for a rank beyond all of them. */
export function findChanceRecord(catalog: Catalog, rank: Rank): ChanceRecord | undefined {
  const records = catalog.chanceRecords;
  return (
    records.find(record => rank.percentile <= record.maxPercentile) ?? records[records.length - 1]
  );
}
