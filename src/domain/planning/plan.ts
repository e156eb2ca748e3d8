import type { Catalog } from '../dataset/catalog';
import type { ChanceRecord } from '../dataset/types';
import type { PlanningSource, ResultSet } from '../resultSets/types';
import { classifyChance, type Chance } from './chance';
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

/** The chance on the exam's scale, or null if the planning score gives the same one. */
export function getDifferingExamScaleChance(
  catalog: Catalog,
  plan: Plan,
  baseScore: number | null,
): Chance | null {
  if (baseScore === null) {
    return null;
  }
  const chance = classifyChance(baseScore, getLatestScaleScore(catalog, plan.rank));
  return chance === classifyChance(baseScore, plan.score) ? null : chance;
}
