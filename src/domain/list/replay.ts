import type { Catalog } from '../dataset/catalog';
import { clearsCutoff, type Rank } from '../planning/rank';
import { filterByAdmission, type Choice } from './choices';
import { SUBMISSION_RULES } from './submissionRules';

const REPLAY_YEAR_COUNT = 5;

export interface YearReplay {
  year: number;
  /** The first exam-based choice whose cut-off the pupil clears. */
  placement: Choice | null;
  /** Whether `placement` is past the number of exam-based choices that can be submitted. */
  exceedsChoiceLimit: boolean;
  /** The exam-based choices before `placement` that have no cut-off in `year`. */
  skippedChoices: Choice[];
}

function replayYear(catalog: Catalog, examChoices: Choice[], rank: Rank, year: number): YearReplay {
  const skippedChoices: Choice[] = [];
  for (const choice of examChoices) {
    const stat = catalog.findYearStat(choice.entry.schoolId, year);
    const isCleared = stat ? clearsCutoff(catalog, rank, stat) : null;
    if (isCleared) {
      const exceedsChoiceLimit = examChoices.indexOf(choice) >= SUBMISSION_RULES.maxExamChoices;
      return { year, placement: choice, exceedsChoiceLimit, skippedChoices };
    }
    if (isCleared === null) {
      skippedChoices.push(choice);
    }
  }
  return { year, placement: null, exceedsChoiceLimit: false, skippedChoices };
}

/** Replays the list against the most recent years with cut-offs, newest first. */
export function replayList(catalog: Catalog, choices: Choice[], rank: Rank): YearReplay[] {
  const examChoices = filterByAdmission(choices, 'central_exam');
  return catalog.meta.years
    .filter(year => year <= catalog.meta.latestYear)
    .slice(-REPLAY_YEAR_COUNT)
    .reverse()
    .map(year => replayYear(catalog, examChoices, rank, year));
}
