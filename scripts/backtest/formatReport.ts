import { capitalize } from 'lodash-es';
import { CHANCES } from '../../src/domain/planning/chance';
import { getSuccessRates, sumCounts, type OutcomeCounts } from './outcomeCounts';
import {
  getReplayedYears,
  PERCENTILE_RANGES,
  replayYear,
  type PercentileRange,
  type ScoreBasis,
  type ScoreHistory,
} from './replay';

const BASIS_LABELS: Record<ScoreBasis, string> = { rank: 'by rank', raw: 'on raw scores' };
const LABEL_WIDTH = 7;
const CELL_WIDTH = 18;

export function formatReport(history: ScoreHistory): string {
  const tables = PERCENTILE_RANGES.flatMap(percentileRange => [
    formatTable(history, percentileRange, 'rank'),
    formatTable(history, percentileRange, 'raw'),
  ]);
  const title = 'Share of pupil-programme pairs that cleared the cut-off (number of pairs)';
  return [title, ...tables].join('\n\n');
}

function formatTable(
  history: ScoreHistory,
  percentileRange: PercentileRange,
  scoreBasis: ScoreBasis,
): string {
  const { minPercentile, maxPercentile } = percentileRange;
  const results = getReplayedYears(history).map(examYear => ({
    examYear,
    counts: replayYear(history, { examYear, percentileRange, scoreBasis }),
  }));
  return [
    `Percentiles ${minPercentile}–${maxPercentile}, ${BASIS_LABELS[scoreBasis]}`,
    formatRow('Year', CHANCES.map(capitalize)),
    ...results.map(({ examYear, counts }) => formatRow(String(examYear), formatRates(counts))),
    formatRow('Overall', formatRates(sumCounts(results.map(result => result.counts)))),
  ].join('\n');
}

function formatRates(counts: OutcomeCounts): string[] {
  const rates = getSuccessRates(counts);
  return CHANCES.map(chance => {
    const { pairCount } = counts[chance];
    return pairCount === 0 ? '— (0)' : `${rates[chance].toFixed(1)}% (${pairCount})`;
  });
}

function formatRow(label: string, cells: string[]): string {
  return label.padEnd(LABEL_WIDTH) + cells.map(cell => cell.padStart(CELL_WIDTH)).join('');
}
